import { polyline } from "lineclip";

import { type Tile, TILE_PX } from "../services/geography/basemapData";
import {
  type Box,
  encloses,
  type Label,
  overlap,
  STREET_ZOOMS,
  type StreetLayer,
  type StreetTile,
  unitsPerTile,
} from "../services/geography/streetData";
import type { Features } from "./features";
import { boxOf, clipRings, type Line, scaleAt, signedArea, simplify } from "./geometry";

const FIRST_ZOOMS: Record<StreetLayer, number> = {
  campus: 10,
  wood: 10,
  park: 10,
  water: 10,
  highway: 10,
  main: 10,
  avenue: 11,
  street: 12,
  rail: 12,
  stream: 13,
  pier: 13,
  pitch: 14,
  jetty: 14,
  alley: 14,
  hall: 14,
  path: 15,
  plaza: 15,
  building: 15,
};

/** Past the tile's edge, so that a wide road just outside it still shows, and no clipped edge does. */
const OVERHANG_PX = 12;
const TOLERANCE_PX = { enlarged: 0.1, other: 0.4 };
const SMALLEST_AREA_PX = 6;

interface Shape {
  layer: StreetLayer;
  isArea: boolean;
  parts: Line[];
  box: Box;
}

export interface CutStreetTile extends Tile {
  /** A `StreetTile`, as text since that takes less memory. */
  json: string;
}

function reachOf({ z, x, y }: Tile, overhangPx = 0): Box {
  const at = (tiles: number, px: number) => (tiles * TILE_PX + px) / scaleAt(z);
  return [at(x, -overhangPx), at(y, -overhangPx), at(x + 1, overhangPx), at(y + 1, overhangPx)];
}

function clipShapes(shapes: Shape[], reach: Box): Shape[] {
  return shapes
    .filter(({ box }) => overlap(reach, box))
    .map((shape) => {
      if (encloses(reach, shape.box)) return shape;
      const parts = shape.isArea
        ? clipRings(shape.parts, reach)
        : shape.parts.flatMap((line) => polyline(line, reach));
      return { ...shape, parts, box: boxOf(parts) };
    });
}

function pathData(part: Line, isArea: boolean, tile: Tile): string {
  const scale = scaleAt(tile.z);
  const area = isArea ? signedArea(part) * scale ** 2 : Infinity;
  if (Math.abs(area) < SMALLEST_AREA_PX) return "";
  const tolerance = tile.z === STREET_ZOOMS.lastCut ? TOLERANCE_PX.enlarged : TOLERANCE_PX.other;
  // All rings run one way, so that areas that overlap in one path do not cancel out.
  const clockwise = area < 0 ? part.toReversed() : part;
  // Most areas are four-cornered buildings, with nothing to simplify.
  const points = isArea && part.length <= 5 ? clockwise : simplify(clockwise, tolerance / scale);

  const units = unitsPerTile(tile.z);
  const toUnits = (position: number, tiles: number) =>
    Math.round(((position * scale) / TILE_PX - tiles) * units);
  let [data, lastX, lastY] = ["", 0, 0];
  for (const point of points) {
    const x = toUnits(point[0], tile.x);
    const y = toUnits(point[1], tile.y);
    data += data ? `${x < lastX ? "" : " "}${x - lastX}${y < lastY ? "" : " "}${y - lastY}` : `M${x} ${y}l`;
    lastX = x;
    lastY = y;
  }
  return isArea ? `${data}z` : data;
}

function pathsOf(shapes: Shape[], tile: Tile): StreetTile["paths"] {
  const paths: StreetTile["paths"] = {};
  for (const { layer, isArea, parts } of shapes) {
    if (tile.z < FIRST_ZOOMS[layer]) continue;
    const data = parts.map((part) => pathData(part, isArea, tile)).join("");
    if (!data) continue;
    const ofLayer = (paths[layer] ??= [""]);
    if (isArea && parts.length > 1) ofLayer.push(data);
    else ofLayer[0] = `${ofLayer[0] ?? ""}${data}`;
  }
  return paths;
}

/** Every tile with something in it. Each tile hands its own part of the map down to its four quarters. */
export function cutTiles(features: Features, allLabels: Label[], report: (share: number) => void) {
  const tiles: CutStreetTile[] = [];
  const { box } = features;
  const surface = ([left, top, right, bottom]: Box) =>
    (Math.min(right, box[2]) - Math.max(left, box[0])) * (Math.min(bottom, box[3]) - Math.max(top, box[1]));
  let done = 0;

  function cut(tile: Tile, shapesAround: Shape[], labelsAround: Label[]) {
    const reach = reachOf(tile);
    if (!overlap(reach, box)) return;
    const isLast = tile.z === STREET_ZOOMS.lastCut;
    const shapes = clipShapes(shapesAround, reachOf(tile, OVERHANG_PX));
    const labels = labelsAround.filter(({ zoom, box: taken }) => {
      const scale = scaleAt(zoom);
      return (
        zoom >= tile.z &&
        overlap(taken, [reach[0] * scale, reach[1] * scale, reach[2] * scale, reach[3] * scale])
      );
    });
    if (tile.z >= STREET_ZOOMS.first && shapes.length + labels.length > 0) {
      const contents: StreetTile = {
        paths: pathsOf(shapes, tile),
        labels: labels.filter(({ zoom }) => isLast || zoom === tile.z),
      };
      tiles.push({ ...tile, json: JSON.stringify(contents) });
    }
    if (isLast) {
      report((done += surface(reach)) / surface(box));
      return;
    }
    for (const quarter of [0, 1, 2, 3]) {
      cut({ z: tile.z + 1, x: 2 * tile.x + (quarter % 2), y: 2 * tile.y + (quarter >> 1) }, shapes, labels);
    }
  }

  const shape = (layer: StreetLayer, isArea: boolean, parts: Line[]) => ({
    layer,
    isArea,
    parts,
    box: boxOf(parts),
  });
  const shapes = [
    ...features.areas.map(({ layer, rings }) => shape(layer, true, rings)),
    ...features.routes.map(({ layer, lines }) => shape(layer, false, lines)),
  ];
  cut({ z: 0, x: 0, y: 0 }, shapes, allLabels);
  return tiles;
}
