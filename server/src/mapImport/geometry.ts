import type { Point } from "@student-deals/shared/rules/geo";
import { polygon } from "lineclip";
import polylabel from "polylabel";
import simplifyPoints from "simplify-js";

import { project, TILE_PX, unproject } from "../services/geography/basemapData";
import { type Box, STREET_ZOOMS } from "../services/geography/streetData";

/** Pixels of the whole world at the deepest cut zoom, which are about a metre each. */
export type Position = [x: number, y: number];
export type Line = Position[];

const WORLD_PX = TILE_PX * 2 ** STREET_ZOOMS.lastCut;

/** How many pixels at zoom `z` one unit of a position is. */
export const scaleAt = (z: number) => 2 ** (z - STREET_ZOOMS.lastCut);

export function toPosition(point: Point): Position {
  const { x, y } = project(point);
  return [x * WORLD_PX, y * WORLD_PX];
}

/** To OpenStreetMap's own seven decimals. */
export function toPoint([x, y]: Position): Point {
  const { lat, lng } = unproject(x / WORLD_PX, y / WORLD_PX);
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}

export const distance = (a: Position, b: Position) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

export const holds = (box: Box, at: Position) =>
  at[0] >= box[0] && at[1] >= box[1] && at[0] <= box[2] && at[1] <= box[3];

export function boxOf(lines: Line[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const [x, y] of line) {
      box[0] = Math.min(box[0], x);
      box[1] = Math.min(box[1], y);
      box[2] = Math.max(box[2], x);
      box[3] = Math.max(box[3], y);
    }
  }
  return box;
}

export const segmentsOf = (line: Line) => line.slice(1).map((to, index) => [line[index] ?? to, to] as const);

/** Positive for a ring that runs clockwise on the screen. */
export function signedArea(ring: Line): number {
  let [twice, previous] = [0, ring.at(-1)];
  for (const point of ring) {
    if (previous) twice += (previous[0] - point[0]) * (previous[1] + point[1]);
    previous = point;
  }
  return twice / 2;
}

/** By the even-odd rule, as areas are drawn. */
export function isInside(rings: Line[], [x, y]: Position): boolean {
  let inside = false;
  for (const ring of rings) {
    let a = ring.at(-1);
    for (const b of ring) {
      if (a && a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]))
        inside = !inside;
      a = b;
    }
  }
  return inside;
}

export function simplify(line: Line, tolerance: number): Line {
  if (line.length <= 2) return line;
  const points = line.map(([x, y]) => ({ x, y }));
  return simplifyPoints(points, tolerance, true).map(({ x, y }) => [x, y]);
}

export const clipRings = (rings: Line[], box: Box) =>
  rings
    .map((ring) => (ring.every((point) => holds(box, point)) ? ring : polygon(ring, box)))
    .filter((ring) => ring.length > 2);

/** The point deepest inside an area, and its distance from the outline. */
export function middleOf(rings: Line[]): { at: Position; radius: number } {
  const [left, top, right, bottom] = boxOf(rings);
  const narrowSide = Math.min(right - left, bottom - top);
  // polylabel starts from squares as wide as the narrow side, which for a sliver are countless.
  if (narrowSide < 1) return { at: [(left + right) / 2, (top + bottom) / 2], radius: 0 };
  const largestFirst = rings.toSorted((a, b) => Math.abs(signedArea(b)) - Math.abs(signedArea(a)));
  const pole = polylabel(largestFirst, Math.max(0.5, narrowSide / 50));
  const [x = left, y = top] = pole;
  return { at: [x, y], radius: pole.distance };
}

export function medianOf(points: Position[]): Position {
  const median = (axis: 0 | 1) =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[points.length >> 1] ?? 0;
  return [median(0), median(1)];
}

/** Joins lines that share an end, in either direction. */
export function joinLines(lines: Line[]): Line[] {
  if (lines.length === 1) return lines;
  const byEnd = new Map<string, Line[]>();
  const keyOf = (end?: Position) => String(end);
  for (const line of lines) {
    for (const key of [keyOf(line[0]), keyOf(line.at(-1))]) byEnd.set(key, [...(byEnd.get(key) ?? []), line]);
  }
  const unused = new Set(lines);

  function extend(joined: Line) {
    while (keyOf(joined[0]) !== keyOf(joined.at(-1))) {
      const end = keyOf(joined.at(-1));
      const next = byEnd.get(end)?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      joined.push(...(keyOf(next[0]) === end ? next : next.toReversed()).slice(1));
    }
    return joined;
  }
  return lines.flatMap((line) => (unused.delete(line) ? [extend(extend([...line]).reverse())] : []));
}
