import type { Area, Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import Supercluster from "supercluster";

import {
  type Box,
  boxInView,
  type Camera,
  MAX_ZOOM,
  MIN_ZOOM,
  screenOffset,
  type Size,
  TILE_POINTS,
} from "./camera";

export const MAX_MARKERS = 150;
export const MARKER_POINTS = 44;
export const NAME_SIZE = { width: 104, height: 16 };

export const CLUSTER_RADIUS_POINTS = 50;
const WHOLE_WORLD: Box = [-180, -90, 180, 90];
const OFFSCREEN_MARGINS = [TILE_POINTS / 2, MARKER_POINTS / 2];
const LARGEST_SHARE_AFTER_TAP = 0.7;
const NAMES_FROM_ZOOM = 14;
const NAME_CHARACTER_POINTS = 6.5;

export interface MapMarker extends Point {
  /** Stays the same across pans and refreshes, so that a marker is not drawn again. */
  key: string;
  /** Deals, not restaurants. */
  count: number;
  /** Set when the marker is a single restaurant. */
  pin?: Pin;
  /** Set when it is a cluster. */
  members?: () => (Pin | Area)[];
  showsName?: boolean;
}

export const isPin = (point: object): point is Pin => "restaurantId" in point;

/** Gives the markers in a box, at a whole zoom. */
type ClusterIndex = (zoom: number, box: Box) => MapMarker[];

function clusterAt(zoom: number, points: (Pin | Area)[]) {
  return new Supercluster<Pin | Area, { count: number }>({
    minZoom: zoom,
    maxZoom: zoom,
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

/** Building an index is the slow part, so each zoom level is clustered only when it is first shown. */
export function indexPins(points: (Pin | Area)[]): ClusterIndex {
  const byZoom: Partial<Record<number, ReturnType<typeof clusterAt>>> = {};
  return (zoom, box) => {
    const clusters = (byZoom[zoom] ??= clusterAt(zoom, points));
    return clusters.getClusters(box, zoom).map(({ geometry, properties }): MapMarker => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const marker = { key: `${lat.toFixed(6)},${lng.toFixed(6)}`, lat, lng, count: properties.count };
      if ("cluster_id" in properties) {
        const members = () =>
          clusters.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
        return { ...marker, members };
      }
      return isPin(properties) ? { ...marker, key: properties.restaurantId, pin: properties } : marker;
    });
  };
}

/** Gives up the off-screen margin first, then detail, until the markers are few enough. */
function fewEnoughMarkers(index: ClusterIndex, camera: Camera, size: Size) {
  // A pinch on a phone can go past MAX_ZOOM.
  for (let zoom = Math.min(MAX_ZOOM, Math.round(camera.zoom)); zoom >= MIN_ZOOM; zoom--) {
    for (const margin of OFFSCREEN_MARGINS) {
      const markers = index(zoom, boxInView(camera, size, margin));
      if (markers.length <= MAX_MARKERS) return markers;
    }
  }
  return index(MIN_ZOOM - 1, boxInView(camera, size));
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
  const markers = fewEnoughMarkers(index, camera, size);
  return camera.zoom >= NAMES_FROM_ZOOM ? withNames(markers, camera) : markers;
}

/** A tap opens a restaurant, zooms into a cluster, or lists a cluster that no zoom would split. */
export function tapOutcome(marker: MapMarker, zoom: number): { pins: Pin[] } | { zoom: number } {
  if (marker.pin) return { pins: [marker.pin] };
  if (!marker.members) return { zoom: Math.min(MAX_ZOOM, Math.round(zoom) + 2) };
  const members = marker.members();
  const index = indexPins(members);
  const largestAt = (closer: number) => Math.max(...index(closer, WHOLE_WORLD).map(({ count }) => count));
  const core = largestAt(MAX_ZOOM);
  // Zooming only until one restaurant splits off would take too many taps.
  const goal = Math.max(core, marker.count * LARGEST_SHARE_AFTER_TAP);
  for (let closer = Math.round(zoom) + 1; closer <= MAX_ZOOM && core < marker.count; closer++) {
    if (largestAt(closer) <= goal) return { zoom: closer };
  }
  return { pins: members.filter(isPin).sort((a, b) => a.name.localeCompare(b.name)) };
}
