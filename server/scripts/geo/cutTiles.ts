import {
  type CutTile,
  DEEPEST_CUT,
  type MapTown,
  type Outlines,
  TILE_PX,
  tileNumber,
} from "../../src/services/geography/basemapData";
import { nameReach, RAISED } from "../../src/services/geography/basemapTowns";

/** The columns or rows of tiles that lie within some pixels of a place. */
function tilesNear(place: number, px: number, z: number) {
  const tileAt = (offset: number) => Math.floor(place * 2 ** z + offset / TILE_PX);
  return [...new Set([-px, 0, px].map(tileAt))].filter((index) => index >= 0 && index < 2 ** z);
}

/** Every cut tile, in order of number, with each town whose name can reach into it. */
export function buildCutTiles(outlines: Record<number, Outlines>, towns: MapTown[]): CutTile[] {
  const length = tileNumber({ z: DEEPEST_CUT + 1, x: 0, y: 0 });
  const tiles = Array.from({ length }, (_, number): CutTile => ({ ...outlines[number] }));
  for (const town of towns) {
    const [townX, townY, population, name, fromZoom] = town;
    const { across, down } = nameReach(name, population);
    for (let z = Math.min(fromZoom, DEEPEST_CUT); z <= DEEPEST_CUT; z++) {
      for (const x of tilesNear(townX, across, z)) {
        for (const y of tilesNear(townY, down + RAISED.px, z)) {
          const tile = tiles[tileNumber({ z, x, y })];
          if (tile) (tile.towns ??= []).push(town);
        }
      }
    }
  }
  return tiles;
}
