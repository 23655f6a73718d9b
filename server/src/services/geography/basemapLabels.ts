import { type TownLabel, TILE_PX, type Tile } from "./basemapData";
import { escapeXml, textGroup } from "./basemapText";
import { type Box, overlap } from "./streetData";

// No common sans-serif averages more than this share of its size per letter.
const LETTER_WIDTH = 0.66;
// A search around a town puts a marker on its centre, so close up the label is lifted clear of the marker.
export const LABEL_LIFT = { fromZoom: 8, px: 32 };

function fontSize(population: number): number {
  if (population >= 500_000) return 14;
  if (population >= 80_000) return 13;
  return population >= 15_000 ? 12 : 11;
}

/** Half the width and height, in pixels, that a name needs around its town. */
export function labelHalfSize(name: string, population: number): { across: number; down: number } {
  const size = fontSize(population);
  return { across: (name.length * size * LETTER_WIDTH) / 2 + 4, down: size };
}

const touchesTile = (px: number, reach: number) => px > -reach && px < TILE_PX + reach;

/**
 * Names that reach into the tile from a neighbour are drawn too, so that they are whole across its edges.
 * Those that reach into a `taken` box are left out.
 */
export function townLabels({ z, x, y }: Tile, towns: TownLabel[], taken: Box[]): string {
  const tilesAcross = 2 ** z;
  let names = "";
  for (const [townX, townY, population, name, fromZoom] of towns) {
    const top = (townY * tilesAcross - y) * TILE_PX - (z >= LABEL_LIFT.fromZoom ? LABEL_LIFT.px : 0);
    if (fromZoom > z || !touchesTile(top, TILE_PX)) continue;
    const left = (townX * tilesAcross - x) * TILE_PX;
    const { across, down } = labelHalfSize(name, population);
    if (!touchesTile(left, across) || !touchesTile(top, down)) continue;
    const [worldX, worldY] = [x * TILE_PX + left, y * TILE_PX + top];
    const reach: Box = [worldX - across, worldY - down, worldX + across, worldY + down];
    if (taken.some((box) => overlap(box, reach))) continue;
    const size = fontSize(population);
    const weight = size >= 13 ? 600 : 400;
    names += `<text x="${Math.round(left)}" y="${Math.round(top + size / 3)}" font-size="${size}" font-weight="${weight}">${escapeXml(name)}</text>`;
  }
  return textGroup(names);
}
