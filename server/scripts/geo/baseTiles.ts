import {
  type BaseTile,
  MAX_BASE_ZOOM,
  type TownLabel,
  type Outlines,
  TILE_PX,
  tileKey,
} from "../../src/services/geography/basemapData";
import { labelHalfSize, LABEL_LIFT } from "../../src/services/geography/basemapLabels";

/** The columns or rows of tiles that lie within some pixels of a place. */
function tilesNear(place: number, px: number, z: number) {
  const tileAt = (offset: number) => Math.floor(place * 2 ** z + offset / TILE_PX);
  return [...new Set([-px, 0, px].map(tileAt))].filter((index) => index >= 0 && index < 2 ** z);
}

/** Every tile that is not empty, by key, with each town whose label can reach into it. */
export function buildBaseTiles(
  outlines: Record<string, Outlines>,
  towns: TownLabel[],
): Record<string, BaseTile> {
  const tiles: Record<string, BaseTile> = structuredClone(outlines);
  for (const town of towns) {
    const [townX, townY, population, name, fromZoom] = town;
    const { across, down } = labelHalfSize(name, population);
    for (let z = Math.min(fromZoom, MAX_BASE_ZOOM); z <= MAX_BASE_ZOOM; z++) {
      for (const x of tilesNear(townX, across, z)) {
        for (const y of tilesNear(townY, down + LABEL_LIFT.px, z)) {
          const tile = (tiles[tileKey({ z, x, y })] ??= {});
          (tile.towns ??= []).push(town);
        }
      }
    }
  }
  return tiles;
}
