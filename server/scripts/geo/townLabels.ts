import { project, TILE_PX, type TownLabel } from "../../src/services/geography/basemapData";
import { labelHalfSize } from "../../src/services/geography/basemapLabels";
import type { Town } from "../../src/services/geography/townData";

/** The smallest population named at each zoom, from 0. Past the end, every town that fits. */
const SMALLEST_NAMED = [Infinity, 7e6, 1.4e6, 5e5, 2e5, 8e4, 3e4, 12_000, 4000, 1500];
const NEIGHBOURHOODS_FROM_ZOOM = 11;
const LAST_ZOOM = 15;
/** Clear space on each side of a name, which keeps the map quiet under the pins. */
const MARGIN_PX = { across: 7, down: 8 };
const CELL_PX = 128;

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/**
 * Gives each town the first zoom at which its name fits. Names only move apart on zooming in, so each zoom
 * keeps the names of the one before and fills the gaps, largest town first.
 */
export function buildTownLabels(largestFirst: Town[]): TownLabel[] {
  const candidates = largestFirst.filter(({ population }) => population > 0);
  const firstZooms = new Map<Town, number>();
  for (let zoom = 0; zoom <= LAST_ZOOM; zoom++) {
    const claim = collisionGrid();
    for (const town of firstZooms.keys()) claim(nameBox(town, zoom));
    for (const town of candidates) {
      if (town.population < (SMALLEST_NAMED[zoom] ?? 0)) break;
      if (firstZooms.has(town) || (town.isMinor && zoom < NEIGHBOURHOODS_FROM_ZOOM)) continue;
      if (claim(nameBox(town, zoom))) firstZooms.set(town, zoom);
    }
  }
  return candidates.flatMap((town): TownLabel[] => {
    const { x, y } = project(town);
    const zoom = firstZooms.get(town);
    return zoom === undefined ? [] : [[+x.toFixed(8), +y.toFixed(8), town.population, town.name, zoom]];
  });
}

function nameBox(town: Town, zoom: number): Box {
  const { x, y } = project(town);
  const worldPx = TILE_PX * 2 ** zoom;
  const reach = labelHalfSize(town.name, town.population);
  const across = reach.across + MARGIN_PX.across;
  const down = reach.down + MARGIN_PX.down;
  return {
    left: x * worldPx - across,
    top: y * worldPx - down,
    right: x * worldPx + across,
    bottom: y * worldPx + down,
  };
}

/** Returns a function that takes a box's space and answers true, unless part of it is already taken. */
function collisionGrid(): (box: Box) => boolean {
  const cells = new Map<number, Box[]>();
  return (box) => {
    const keys: number[] = [];
    for (let column = Math.floor(box.left / CELL_PX); column <= box.right / CELL_PX; column++) {
      for (let row = Math.floor(box.top / CELL_PX); row <= box.bottom / CELL_PX; row++) {
        keys.push(column * 2 ** 20 + row);
      }
    }
    const overlaps = (other: Box) =>
      other.left < box.right && box.left < other.right && other.top < box.bottom && box.top < other.bottom;
    if (keys.some((key) => cells.get(key)?.some(overlaps))) return false;
    for (const key of keys) cells.set(key, [...(cells.get(key) ?? []), box]);
    return true;
  };
}
