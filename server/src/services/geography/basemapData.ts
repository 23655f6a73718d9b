import type { Point } from "@student-deals/shared/rules/geo";

import { hasGeoFile, readGeoFile } from "./dataFiles";

export const TILE_PX = 512;
/** Base tiles are made at build time, down to this zoom. A deeper tile enlarges a part of one. */
export const MAX_BASE_ZOOM = 7;
/** The side of a base tile, in the units of its paths. */
export const BASE_TILE_EXTENT = 4096;

export type Layer =
  "worldLand" | "usBorder" | "greatLakes" | "usLand" | "lakes" | "counties" | "states" | "countries";

/** SVG path data by layer. */
export type Outlines = Partial<Record<Layer, string>>;

/** `x` and `y` run from 0 to 1 across the world. A town is named from `fromZoom` on. */
export type TownLabel = [x: number, y: number, population: number, name: string, fromZoom: number];

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** The outlines and town labels of one tile. Labels come largest town first. */
export type BaseTile = Outlines & { towns?: TownLabel[] };

export const tileKey = ({ z, x, y }: Tile) => `${z}/${x}/${y}`;

/** Web Mercator, from 0 to 1 across the world. */
export function project({ lat, lng }: Point): { x: number; y: number } {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function unproject(x: number, y: number): Point {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

const EQUATOR_METRES = 40_075_017;

/** The scale at zoom `z`, at a height `y` from 0 to 1 down the world. */
export function pixelsPerMetre(z: number, y: number): number {
  return (TILE_PX * 2 ** z * Math.cosh((0.5 - y) * 2 * Math.PI)) / EQUATOR_METRES;
}

export const baseTileFile = (key: string) => `tiles/${key}.json`;

/** Read for each request, as keeping them all would add 60 MB to the server's peak. Open sea has no file. */
export function readBaseTile(tile: Tile): BaseTile {
  const file = baseTileFile(tileKey(tile));
  return hasGeoFile(file) ? (readGeoFile(file) as BaseTile) : {};
}
