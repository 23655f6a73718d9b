// Circles and boxes in SQL. The fragments read the columns `lat` and `lng` of the nearest table that has them.
import {
  type Bounds,
  boundsAround,
  type Circle,
  EARTH_RADIUS_MILES,
  type Point,
} from "@student-deals/shared/rules/geo";
import { type SQL, sql } from "drizzle-orm";

/** Keeps the very edge of a radius inside it, whichever way the arithmetic rounds. */
const SLACK_MILES = 1e-9;

export const GLOBE: Bounds = { west: -180, south: -90, east: 180, north: 90 };

export const degreesAcross = ({ west, south, east, north }: Bounds) =>
  Math.max(north - south, east - west + (west > east ? 360 : 0));

export const boundsOf = (circle: Circle) =>
  circle.radius === "all" ? GLOBE : boundsAround(circle, circle.radius + SLACK_MILES);

/** A PostgreSQL `box`, which cannot wrap: across the date line it takes every longitude. */
export function boxAround(centre: Point, miles: number) {
  const { west, south, east, north } = boundsAround(centre, miles + SLACK_MILES);
  return west > east ? `(-180,${south}),(180,${north})` : `(${west},${south}),(${east},${north})`;
}

/** For a row of `restaurants`, whose index answers it. */
export const positionInBox = (box: SQL | string) => sql`point(lng, lat) <@ ${box}::box`;

/** The same haversine as `milesBetween`. */
export const milesFrom = ({ lat, lng }: Point) => sql`(${2 * EARTH_RADIUS_MILES}::float8 * asin(least(1, sqrt(
  sin(radians(lat - ${lat}) / 2) ^ 2 + cos(radians(${lat})) * cos(radians(lat)) * sin(radians(lng - ${lng}) / 2) ^ 2))))`;

export const withinMiles = (centre: Point, miles: number) =>
  sql`${milesFrom(centre)} <= ${miles + SLACK_MILES}`;

export const inCircle = (circle: Circle): SQL =>
  circle.radius === "all" ? sql`true` : withinMiles(circle, circle.radius);

export const inBox = ({ west, south, east, north }: Bounds) =>
  sql`(lat between ${south} and ${north} and (lng >= ${west} ${west > east ? sql`or` : sql`and`} lng <= ${east}))`;
