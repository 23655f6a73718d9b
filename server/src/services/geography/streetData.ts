// What an import stores for each tile. It holds no colours or widths, so a release can restyle old imports.
import type { Bounds } from "@student-deals/shared/rules/geo";

import { project, TILE_PX } from "./basemapData";

/** Streets are cut into tiles from `first` to `lastCut`. Deeper tiles enlarge a part of one. */
export const STREET_ZOOMS = { first: 10, firstNamed: 12, lastCut: 16, last: 18 } as const;

/** The side of a cut tile, in the units of its paths. */
export const unitsPerTile = (z: number) => (z === STREET_ZOOMS.lastCut ? 4096 : 1024);

export type AreaLayer =
  "campus" | "wood" | "park" | "pitch" | "water" | "pier" | "plaza" | "building" | "hall";
export type LineLayer =
  "stream" | "jetty" | "rail" | "path" | "alley" | "street" | "avenue" | "main" | "highway";
export type StreetLayer = AreaLayer | LineLayer;

/** Font sizes in pixels, by the kind of thing named. */
export const LABEL_SIZES = {
  town: 14,
  campus: 13,
  district: 10,
  water: 12,
  park: 11,
  main: 12,
  street: 11,
  hall: 11,
  building: 10,
  number: 9,
} as const;
export type LabelKind = keyof typeof LABEL_SIZES;

export const LINE_HEIGHT = 1.2;

export type Box = [left: number, top: number, right: number, bottom: number];

/** Measured in pixels of the whole world at its zoom, so that each tile that it touches draws it alike. */
export interface Label {
  zoom: number;
  kind: LabelKind;
  lines: string[];
  box: Box;
  degrees: number;
}

export interface StreetTile {
  /** SVG path data. The first path holds all that is without holes, and the others are filled even-odd. */
  paths: Partial<Record<StreetLayer, string[]>>;
  labels: Label[];
}

/** In pixels of the whole world at zoom `z`. */
export function pixelBox({ west, south, east, north }: Bounds, z: number): Box {
  const [from, to] = [project({ lat: north, lng: west }), project({ lat: south, lng: east })];
  const size = TILE_PX * 2 ** z;
  return [from.x * size, from.y * size, to.x * size, to.y * size];
}

export const overlap = (a: Box, b: Box) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

export const encloses = (a: Box, b: Box) => a[0] <= b[0] && a[1] <= b[1] && a[2] >= b[2] && a[3] >= b[3];
