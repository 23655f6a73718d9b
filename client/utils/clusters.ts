import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import Supercluster from "supercluster";

import { boxInView, type Camera, MAX_ZOOM, MIN_ZOOM, screenOffset, type Size, TILE_POINTS } from "./camera";

export const MAX_MARKERS = 150;
export const MARKER_POINTS = 44;
export const NAME_SIZE = { width: 104, height: 16 };

const CLUSTER_RADIUS_POINTS = MARKER_POINTS;
const OFFSCREEN_MARGINS = [TILE_POINTS / 2, MARKER_POINTS / 2];
const NAMES_FROM_ZOOM = 14;
const NAME_CHARACTER_POINTS = 6.5;

export interface MapMarker extends Point {
  /** Stays the same across pans and refreshes, so that a marker is not drawn again. */
  key: string;
  /** Deals, not restaurants. */
  count: number;
  /** Set when the marker is a single restaurant. */
  pin?: Pin;
  clusterId?: number;
  showsName?: boolean;
}

export type ClusterIndex = Supercluster<Pin | Area, { count: number }>;

/** One point per restaurant rather than per deal: building the index is what costs. */
export function indexPins(points: (Pin | Area)[]): ClusterIndex {
  return new Supercluster<Pin | Area, { count: number }>({
    minZoom: MIN_ZOOM - 1,
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_POINTS,
    map: ({ count }) => ({ count }),
    reduce: (total, { count }) => {
      total.count += count;
    },
  }).load(
    points.map((point) => ({
      type: "Feature",
      properties: point,
      geometry: { type: "Point", coordinates: [point.lng, point.lat] },
    })),
  );
}

export const isPin = (point: object): point is Pin => "restaurantId" in point;

/** Gives up the off-screen margin first, then detail, until the markers are few enough. */
function clustersInView(index: ClusterIndex, camera: Camera, size: Size) {
  // A pinch on a phone can go past MAX_ZOOM, where the index would pile up places that share a coordinate.
  for (let zoom = Math.min(MAX_ZOOM, Math.round(camera.zoom)); zoom >= MIN_ZOOM; zoom--) {
    for (const margin of OFFSCREEN_MARGINS) {
      const clusters = index.getClusters(boxInView(camera, size, margin), zoom);
      if (clusters.length <= MAX_MARKERS) return clusters;
    }
  }
  return index.getClusters(boxInView(camera, size), MIN_ZOOM - 1);
}

/** Names the restaurants whose label would cover no marker and no other label. */
function withNames(markers: MapMarker[], camera: Camera): MapMarker[] {
  const faces = markers.map((marker) => ({ ...screenOffset(camera, marker), width: 36, height: 36, marker }));
  const taken: (Size & { x: number; y: number })[] = [...faces];
  return faces.map(({ x, y, marker }) => {
    if (!marker.pin) return marker;
    const label = {
      x,
      y: y + (MARKER_POINTS + NAME_SIZE.height) / 2,
      width: Math.min(NAME_SIZE.width, marker.pin.name.length * NAME_CHARACTER_POINTS + 8),
      height: NAME_SIZE.height,
    };
    const collides = taken.some(
      (other) =>
        Math.abs(other.x - label.x) * 2 < other.width + label.width &&
        Math.abs(other.y - label.y) * 2 < other.height + label.height,
    );
    if (collides) return marker;
    taken.push(label);
    return { ...marker, showsName: true };
  });
}

export function markersInView(index: ClusterIndex, camera: Camera, size: Size): MapMarker[] {
  const markers = clustersInView(index, camera, size).map(({ geometry, properties }): MapMarker => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const { count } = properties;
    if (isPin(properties)) return { key: properties.restaurantId, lat, lng, count, pin: properties };
    const clusterId = "cluster_id" in properties ? properties.cluster_id : undefined;
    return { key: `${lat.toFixed(6)},${lng.toFixed(6)}`, lat, lng, count, clusterId };
  });
  return camera.zoom >= NAMES_FROM_ZOOM ? withNames(markers, camera) : markers;
}

/** A tap opens a restaurant, zooms into a cluster, or lists a cluster that no zoom would split. */
export function tapOutcome(
  index: ClusterIndex,
  marker: MapMarker,
  zoom: number,
): { pins: Pin[] } | { zoom: number } {
  if (marker.pin) return { pins: [marker.pin] };
  const closer = (target: number) => ({ zoom: Math.min(MAX_ZOOM, Math.max(target, Math.round(zoom) + 1)) });
  if (marker.clusterId === undefined) return closer(Math.round(zoom) + 2);

  const splitsAt = index.getClusterExpansionZoom(marker.clusterId);
  if (splitsAt <= MAX_ZOOM && Math.round(zoom) < MAX_ZOOM) return closer(splitsAt);
  const pins = index.getLeaves(marker.clusterId, Infinity).map(({ properties }) => properties);
  return { pins: pins.filter(isPin).sort((a, b) => a.name.localeCompare(b.name)) };
}
