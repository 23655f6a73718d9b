import type { Bounds } from "@student-deals/shared/rules/geo";

import { type Tile, TILE_PX } from "./basemapData";
import { escapeXml, textGroup } from "./basemapText";
import {
  type Box,
  type Label,
  LABEL_SIZES,
  LINE_HEIGHT,
  overlap,
  pixelBox,
  STREET_ZOOMS,
  type StreetTile,
  unitsPerTile,
} from "./streetData";
import {
  BUILDINGS,
  CASING,
  GROUNDS,
  LABEL_LOOKS,
  LAND,
  type LineStyle,
  MAP_EDGE,
  OUTLINE,
  ROADS,
  TRAILS,
} from "./streetStyle";

/** An imported map at or near a tile, with what it stored for that tile. */
export interface MapSheet {
  bounds: Bounds;
  contents: StreetTile | null;
}

const round = (value: number) => Number(value.toFixed(3));

const tileBox = ({ x, y }: Tile): Box => [x * TILE_PX, y * TILE_PX, (x + 1) * TILE_PX, (y + 1) * TILE_PX];

/** Maps come oldest first, and each covers those before it. */
export function drawStreets(tile: Tile, sheets: MapSheet[]): string {
  const [left, top] = tileBox(tile);
  const boxes = sheets.map(({ bounds }) => pixelBox(bounds, tile.z));
  // On whole pixels, or a sheet's rim would show as a hairline across the one below.
  const rect = (box: Box, attributes = "") => {
    const near = (px: number) => Math.round(Math.min(Math.max(px, -TILE_PX), 2 * TILE_PX));
    const [x, y] = [near(box[0] - left), near(box[1] - top)];
    return `<rect x="${x}" y="${y}" width="${near(box[2] - left) - x}" height="${near(box[3] - top) - y}" ${attributes}/>`;
  };

  // The edges go under all the sheets, which leaves only the outline of the whole.
  const edges = boxes.map((box) => rect(box, `fill="none" stroke="${MAP_EDGE}" stroke-width="2"`));
  const drawings = boxes.map((box, index) => {
    const id = `map${index}`;
    const shapes = drawShapes(tile, sheets[index]?.contents?.paths ?? {}, id);
    return `<clipPath id="${id}">${rect(box)}</clipPath>${rect(box, `fill="${LAND}"`)}<g clip-path="url(#${id})">${shapes}</g>`;
  });
  const labels = sheets.flatMap(({ contents }, index) =>
    (contents?.labels ?? [])
      .filter(({ zoom, box }) => zoom === tile.z && overlap(box, tileBox(tile)))
      .filter(({ box }) => !boxes.slice(index + 1).some((newer) => overlap(box, newer)))
      .map((label) => drawLabel(label, left, top)),
  );
  return [...edges, ...drawings, textGroup(labels.join(""))].join("");
}

function drawShapes({ z, x, y }: Tile, paths: StreetTile["paths"], idPrefix: string): string {
  const cutZoom = Math.min(z, STREET_ZOOMS.lastCut);
  const parts = 2 ** (z - cutZoom);
  const scale = (parts * TILE_PX) / unitsPerTile(cutZoom);
  const stroke = (colour: string, px: number) => `stroke="${colour}" stroke-width="${round(px / scale)}"`;
  const widthOf = ({ widths }: LineStyle) => widths[z - STREET_ZOOMS.first] ?? 0;

  const areas = (styles: typeof GROUNDS) =>
    styles.flatMap(([layer, { fill, outline }]) => {
      const edge = outline && z >= OUTLINE.fromZoom ? stroke(outline, OUTLINE.px) : "";
      return (paths[layer] ?? []).map(
        (path, index) =>
          `<path fill="${fill}" ${index > 0 ? 'fill-rule="evenodd"' : ""} ${edge} d="${path}"/>`,
      );
    });
  const present = (styles: typeof ROADS) => styles.filter(([layer]) => paths[layer]);
  const line = (layer: string, paint: string) => `<use href="#${idPrefix}${layer}" ${paint}/>`;
  const lines = (styles: typeof ROADS) =>
    present(styles).map(([layer, style]) => line(layer, stroke(style.colour, widthOf(style))));
  // All casings go under all roads, so that junctions are open.
  const casings = present(ROADS).map(([layer, style]) =>
    style.casing && widthOf(style) >= CASING.fromWidth
      ? line(layer, stroke(style.casing, widthOf(style) + 2 * CASING.px))
      : "",
  );
  const definitions = present([...TRAILS, ...ROADS]).map(
    ([layer]) => `<path id="${idPrefix}${layer}" d="${paths[layer]?.join("") ?? ""}"/>`,
  );

  const transform = `translate(${-(x % parts) * TILE_PX} ${-(y % parts) * TILE_PX}) scale(${scale})`;
  return [
    `<g transform="${transform}" fill="none" stroke-linecap="round" stroke-linejoin="round">`,
    `<defs>${definitions.join("")}</defs>`,
    ...areas(GROUNDS),
    ...lines(TRAILS),
    ...areas(BUILDINGS),
    ...casings,
    ...lines(ROADS),
    "</g>",
  ].join("");
}

function drawLabel({ kind, lines, box, degrees }: Label, left: number, top: number): string {
  const size = LABEL_SIZES[kind];
  const [x, y] = [(box[0] + box[2]) / 2 - left, (box[1] + box[3]) / 2 - top];
  const texts = lines.map((line, index) => {
    const baseline = size * (0.35 + (index - (lines.length - 1) / 2) * LINE_HEIGHT);
    return `<text y="${baseline.toFixed(1)}">${escapeXml(line)}</text>`;
  });
  const transform = `translate(${x} ${y})${degrees ? ` rotate(${degrees})` : ""}`;
  return `<g transform="${transform}" font-size="${size}" ${LABEL_LOOKS[kind]}>${texts.join("")}</g>`;
}
