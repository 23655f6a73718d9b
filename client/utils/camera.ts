// Web Mercator, which both maps use: at zoom z the world is 256 × 2^z points wide.
import { EARTH_RADIUS_MILES, type Point, wrapLongitude } from "@student-deals/shared/rules/geo";

export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** West, south, east, north. West is greater than east across the date line. */
export type Box = [number, number, number, number];

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
export const TILE_POINTS = 256;

const RADIANS_PER_DEGREE = Math.PI / 180;

const worldPoints = (zoom: number) => TILE_POINTS * 2 ** zoom;
const mercatorY = (lat: number) => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
const latitudeAt = (y: number) => Math.atan(Math.sinh(2 * Math.PI * y)) / RADIANS_PER_DEGREE;

export const withinZooms = (zoom: number) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

export const pointsPerMile = ({ lat, zoom }: Camera) =>
  worldPoints(zoom) / (2 * Math.PI * EARTH_RADIUS_MILES * Math.cos(lat * RADIANS_PER_DEGREE));

export const degreesAcross = (width: number, zoom: number) => (360 * width) / worldPoints(zoom);

export const zoomShowing = (degrees: number, width: number) => Math.log2(degreesAcross(width, 0) / degrees);

/** Where a point is drawn, measured from the middle of the map. */
export function screenOffset(camera: Camera, { lat, lng }: Point) {
  const world = worldPoints(camera.zoom);
  return {
    x: (wrapLongitude(lng - camera.lng) / 360) * world,
    y: (mercatorY(camera.lat) - mercatorY(lat)) * world,
  };
}

export function pointsApart(camera: Camera, point: Point): number {
  const { x, y } = screenOffset(camera, point);
  return Math.hypot(x, y);
}

/** The camera that looks this many points to the right and down. */
export const cameraMovedBy = ({ lat, lng, zoom }: Camera, x: number, y: number): Camera => ({
  lat: latitudeAt(mercatorY(lat) - y / worldPoints(zoom)),
  lng: wrapLongitude(lng + degreesAcross(x, zoom)),
  zoom,
});

/** The closest whole zoom that shows everything within `miles` of the centre. */
export function cameraAround({ lat, lng }: Point, miles: number, { width, height }: Size): Camera {
  const zoom = Math.floor(
    Math.log2(Math.min(width, height) / (2 * miles * pointsPerMile({ lat, lng, zoom: 0 }))),
  );
  return { lat, lng, zoom: withinZooms(zoom) };
}

/** What the camera shows, with `margin` points more on every side. */
export function boxInView(camera: Camera, { width, height }: Size, margin = 0): Box {
  const reach = degreesAcross(width / 2 + margin, camera.zoom);
  const rise = (height / 2 + margin) / worldPoints(camera.zoom);
  const [south, north] = [latitudeAt(mercatorY(camera.lat) - rise), latitudeAt(mercatorY(camera.lat) + rise)];
  if (reach >= 180) return [-180, south, 180, north];
  return [wrapLongitude(camera.lng - reach), south, wrapLongitude(camera.lng + reach), north];
}

/** The view with a margin, grown to a grid so that a small pan asks for the same box again. */
export function boxToQuery(camera: Camera, size: Size): Box {
  const [west, south, east, north] = boxInView(camera, size, TILE_POINTS / 2);
  // In thousandths of a degree, the precision that a query may have.
  const step = Math.ceil(degreesAcross(TILE_POINTS / 2, Math.round(camera.zoom)) * 1000);
  const down = (degrees: number, floor: number) =>
    Math.max(floor, (Math.floor((degrees * 1000) / step) * step) / 1000);
  const up = (degrees: number, ceiling: number) => -down(-degrees, -ceiling);
  const [boxWest, boxEast] = [down(west, -180), up(east, 180)];
  const grewAroundTheWorld = west > east && boxWest <= boxEast;
  return [
    grewAroundTheWorld ? -180 : boxWest,
    down(south, -90),
    grewAroundTheWorld ? 180 : boxEast,
    up(north, 90),
  ];
}
