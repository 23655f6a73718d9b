export interface Point {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the date line. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const RADII = [1, 5, 10, 25, "all"] as const;
export type Radius = (typeof RADII)[number];

export interface Circle extends Point {
  radius: Radius;
}

export const EARTH_RADIUS_MILES = 3958.7613;
export const MILES_PER_DEGREE = (EARTH_RADIUS_MILES * Math.PI) / 180;
export const METRES_PER_MILE = 1609.344;
const WALKING_MINUTES_PER_MILE = 20;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Great-circle (haversine) distance. */
export function milesBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isInRadius = (point: Point, circle: Circle) =>
  circle.radius === "all" || milesBetween(circle, point) <= circle.radius;

/** The box is west, south, east and north, as in a query. */
export const isInBox = ({ lat, lng }: Point, [west, south, east, north]: [number, number, number, number]) =>
  south <= lat && lat <= north && (west <= east ? west <= lng && lng <= east : west <= lng || lng <= east);

export const walkingMinutes = (miles: number) => Math.max(1, Math.round(miles * WALKING_MINUTES_PER_MILE));

/** Three decimals, about a city block: all that a query may tell of where someone is. */
export const roundCoordinate = (degrees: number) => Math.round(degrees * 1000) / 1000;

export const roundPoint = ({ lat, lng }: Point): Point => ({
  lat: roundCoordinate(lat),
  lng: roundCoordinate(lng),
});

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** The smallest box that holds every point within `miles` of `centre`. */
export function boundsAround(centre: Point, miles: number): Bounds {
  const arc = miles / EARTH_RADIUS_MILES;
  const south = Math.max(-90, centre.lat - toDegrees(arc));
  const north = Math.min(90, centre.lat + toDegrees(arc));
  if (south === -90 || north === 90) return { west: -180, south, east: 180, north };
  const reach = toDegrees(Math.asin(Math.sin(arc) / Math.cos(toRadians(centre.lat))));
  return { west: wrapLongitude(centre.lng - reach), south, east: wrapLongitude(centre.lng + reach), north };
}
