import {
  type Box,
  encloses,
  type Label,
  LABEL_SIZES,
  type LabelKind,
  LINE_HEIGHT,
} from "../services/geography/streetData";
import { distance, type Position, scaleAt } from "./geometry";

const CELL_PX = 8;
/** For the halo, and for fonts wider than `textWidth` reckons. A tile draws a name only if its box reaches in. */
const SLACK = { px: 3, share: 1.2 };

/** The font is the reader's own, so this is a little more than the common ones need. */
export function textWidth(text: string, kind: LabelKind): number {
  const share = (letter: string) =>
    /[ijlrtf .,'-]/.test(letter) ? 0.34 : /[\p{Lu}mw]/u.test(letter) ? 0.74 : letter < "\u2e80" ? 0.59 : 1;
  const tracking = kind === "district" ? text.length : 0;
  return Array.from(text).reduce((sum, letter) => sum + share(letter), 0) * LABEL_SIZES[kind] + tracking;
}

export interface Wish {
  kind: LabelKind;
  lines: string[];
  at: Position;
  degrees?: number;
  /** Clear space around it, in pixels. */
  margin: number;
  /** How far it keeps from another label of the same words, in pixels. */
  repeatPx: number;
}

/** The whole map at one zoom. It takes labels that fit, first come first served. */
export function createLabelSpace(zoom: number, mapBox: Box) {
  const scale = scaleAt(zoom);
  const edge: Box = [mapBox[0] * scale, mapBox[1] * scale, mapBox[2] * scale, mapBox[3] * scale];
  const takenCells = new Set<number>();
  const rows = Math.ceil((edge[3] - edge[1]) / CELL_PX) + 1;
  const placesByText = new Map<string, Position[]>();
  const labels: Label[] = [];

  function place({ kind, lines, at, degrees = 0, margin, repeatPx }: Wish) {
    const [x, y] = [Math.round(at[0] * scale), Math.round(at[1] * scale)];
    const text = lines.join(" ");
    const namesakes = placesByText.get(text) ?? [];
    if (namesakes.some((other) => distance(other, at) * scale < repeatPx)) return;

    const halfWidth = Math.max(...lines.map((line) => textWidth(line, kind))) / 2;
    const halfHeight = (lines.length * LABEL_SIZES[kind] * LINE_HEIGHT) / 2;
    const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
    const [long, short] = [halfWidth * SLACK.share + SLACK.px, halfHeight + SLACK.px];
    const across = Math.ceil(long * Math.abs(cos) + short * Math.abs(sin));
    const down = Math.ceil(long * Math.abs(sin) + short * Math.abs(cos));
    const box: Box = [x - across, y - down, x + across, y + down];
    if (!encloses(edge, box)) return;

    function cellsUnder(extra: number) {
      const cells = [];
      const [reachAlong, reachUp] = [halfWidth + extra, halfHeight + extra];
      const [stepAlong, stepUp] = [stepFor(reachAlong), stepFor(reachUp)];
      for (let along = -reachAlong; along < reachAlong + stepAlong / 2; along += stepAlong) {
        for (let up = -reachUp; up < reachUp + stepUp / 2; up += stepUp) {
          const column = Math.floor((x - edge[0] + along * cos - up * sin) / CELL_PX);
          const row = Math.floor((y - edge[1] + along * sin + up * cos) / CELL_PX);
          cells.push(column * rows + row);
        }
      }
      return cells;
    }
    if (cellsUnder(margin).some((cell) => takenCells.has(cell))) return;
    for (const cell of cellsUnder(0)) takenCells.add(cell);
    namesakes.push(at);
    placesByText.set(text, namesakes);
    labels.push({ zoom, kind, lines, box, degrees });
  }
  return { zoom, scale, labels, place };
}

export type LabelSpace = ReturnType<typeof createLabelSpace>;

/** Divides twice the reach evenly, and finely enough to miss no cell at any angle. */
const stepFor = (reach: number) => (2 * reach) / Math.ceil((2 * reach * Math.SQRT2) / CELL_PX);
