import type { Point } from "@student-deals/shared/rules/geo";

import { lazyGeoRows } from "./geoRows";

export const TILE_PX = 512;
/** Outlines are cut into tiles down to this zoom. Deeper tiles enlarge a part of one. */
export const DEEPEST_CUT = 7;
/** The side of a cut tile, in the units of its paths. */
export const CUT_EXTENT = 4096;

export type Layer =
  "worldLand" | "usBorder" | "greatLakes" | "usLand" | "lakes" | "counties" | "states" | "countries";

/** SVG path data by layer. */
export type Outlines = Partial<Record<Layer, string>>;

/** `x` and `y` run from 0 to 1 across the world. A town is named from `fromZoom` on. */
export type MapTown = [x: number, y: number, population: number, name: string, fromZoom: number];

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Its towns come largest first. */
export type CutTile = Outlines & { towns?: MapTown[] };

/** Counts through every zoom in turn, row by row. */
export const tileNumber = ({ z, x, y }: Tile) => (4 ** z - 1) / 3 + y * 2 ** z + x;

/** Web Mercator, from 0 to 1 across the world. */
export function project({ lat, lng }: Point): { x: number; y: number } {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

const EQUATOR_METRES = 40_075_017;

/** The scale at zoom `z`, at a height `y` from 0 to 1 down the world. */
export function pixelsPerMetre(z: number, y: number): number {
  return (TILE_PX * 2 ** z * Math.cosh((0.5 - y) * 2 * Math.PI)) / EQUATOR_METRES;
}

const cutTiles = lazyGeoRows<CutTile>("tiles.jsonl");

export const readCutTile = (tile: Tile) => cutTiles().at(tileNumber(tile)) ?? {};
