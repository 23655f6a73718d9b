// Places in SQL. The fragments read the columns `lat`, `lng` and `cell` of the nearest table that has them.
import {
  type Bounds,
  boundsAround,
  EARTH_RADIUS_MILES,
  type Point,
  type Radius,
} from "@student-deals/shared/rules/geo";
import { type SQL, sql } from "drizzle-orm";

import { integers } from "../../db/sql";

const CELLS_PER_DEGREE = 10;
const COLUMNS = 360 * CELLS_PER_DEGREE;
/** Past this, visiting each cell costs more than it saves. */
const MAX_CELLS = 2000;
/** Keeps the very edge of a radius inside it, whichever way the arithmetic rounds. */
const SLACK_MILES = 1e-9;

const rowOf = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number) => Math.floor((lng + 180) * CELLS_PER_DEGREE);

/** The number of the 0.1° square that holds a point. */
export const cellOf = ({ lat, lng }: Point) => rowOf(lat) * COLUMNS + (columnOf(lng) % COLUMNS);

/** The cells that a box touches, or null when they are too many to be of use. */
export function cellsIn({ west, south, east, north }: Bounds): number[] | null {
  const rows = rowOf(north) - rowOf(south) + 1;
  const columns = columnOf(east) - columnOf(west) + 1 + (west > east ? COLUMNS : 0);
  if (rows * columns > MAX_CELLS) return null;
  return Array.from({ length: rows * columns }, (_, index) => {
    const row = rowOf(south) + Math.floor(index / columns);
    return row * COLUMNS + ((columnOf(west) + (index % columns)) % COLUMNS);
  });
}

export interface Circle extends Point {
  radius: Radius;
}

export const cellsAround = (circle: Circle) =>
  circle.radius === "all" ? null : cellsIn(boundsAround(circle, circle.radius + SLACK_MILES));

export const inCells = (cells: number[] | null) => (cells ? sql`cell = any(${integers(cells)})` : sql`true`);

/** The same haversine as `milesBetween`. */
export const milesFrom = ({ lat, lng }: Point) => sql`(${2 * EARTH_RADIUS_MILES}::float8 * asin(least(1, sqrt(
  sin(radians(lat - ${lat}) / 2) ^ 2 + cos(radians(${lat})) * cos(radians(lat)) * sin(radians(lng - ${lng}) / 2) ^ 2))))`;

export const withinMiles = (centre: Point, miles: number) =>
  sql`${milesFrom(centre)} <= ${miles + SLACK_MILES}`;

export const inCircle = (circle: Circle): SQL =>
  circle.radius === "all" ? sql`true` : withinMiles(circle, circle.radius);

export const inBox = ({ west, south, east, north }: Bounds) =>
  sql`(lat between ${south} and ${north} and (lng >= ${west} ${west > east ? sql`or` : sql`and`} lng <= ${east}))`;
