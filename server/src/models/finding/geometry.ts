// Places in SQL. The fragments read the columns `lat`, `lng` and `cell` of the nearest table that has them.
import {
  type Bounds,
  boundsAround,
  EARTH_RADIUS_MILES,
  type Point,
  type Radius,
} from "@student-deals/shared/rules/geo";
import { type SQL, sql } from "drizzle-orm";

import { inlineNumber, intArrayParam } from "../../db/sql";

export const CELLS_PER_DEGREE = 10;
const COLUMNS = 360 * CELLS_PER_DEGREE;
/** Past this, visiting each cell costs more than it saves. */
const MAX_CELLS = 2000;
/** All that a 5-mile search touches, in most places. */
const CELLS_PER_BATCH = 9;
/** Keeps the very edge of a radius inside it, whichever way the arithmetic rounds. */
const SLACK_MILES = 1e-9;

const rowOf = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number) => Math.min(COLUMNS - 1, Math.floor((lng + 180) * CELLS_PER_DEGREE));

/** The number of the 0.1° square that holds a point. */
export const cellOf = ({ lat, lng }: Point) => rowOf(lat) * COLUMNS + columnOf(lng);

export interface Circle extends Point {
  radius: Radius;
}

const GLOBE: Bounds = { west: -180, south: -90, east: 180, north: 90 };

export const boundsOf = (circle: Circle) =>
  circle.radius === "all" ? GLOBE : boundsAround(circle, circle.radius + SLACK_MILES);

const upTo = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** A run of cells with consecutive numbers. */
export interface CellRange {
  first: number;
  last: number;
}

/** The cells that a box touches: a strip for each row, or two at the date line. */
export function cellRangesIn({ west, south, east, north }: Bounds): CellRange[] {
  const [from, to] = [columnOf(west), columnOf(east)];
  const wrapped =
    from > to + 1 ? [[from, COLUMNS - 1] as const, [0, to] as const] : [[0, COLUMNS - 1] as const];
  const spans = west > east ? wrapped : [[from, to] as const];
  return upTo(rowOf(south), rowOf(north)).flatMap((row) =>
    spans.map(([first, last]) => ({ first: row * COLUMNS + first, last: row * COLUMNS + last })),
  );
}

const countCellsIn = (box: Bounds) =>
  cellRangesIn(box).reduce((sum, { first, last }) => sum + last - first + 1, 0);

/** Splits a box's cells into those that its sides run through, and those that lie wholly inside it. */
export function rimAndCore(box: Bounds) {
  const [rim, core]: [CellRange[], CellRange[]] = [[], []];
  for (const { first, last } of cellRangesIn(box)) {
    const row = Math.floor(first / COLUMNS);
    const between = row === rowOf(box.south) || row === rowOf(box.north) ? rim : core;
    const sides = [box.west, box.east].map((lng) => row * COLUMNS + columnOf(lng)).sort((a, b) => a - b);
    let next = first;
    for (const side of sides) {
      if (side < next || side > last) continue;
      if (side > next) between.push({ first: next, last: side - 1 });
      rim.push({ first: side, last: side });
      next = side + 1;
    }
    if (next <= last) between.push({ first: next, last });
  }
  return { rim, core };
}

export const inStrips = (ranges: CellRange[]) =>
  sql`cell <@ ${`{${ranges.map(({ first, last }) => `[${first},${last}]`).join()}}`}::int4multirange`;

/** Runs a query once for each strip, and gives all the rows as a table. */
export function inEachCellRange(ranges: CellRange[], query: (inRange: SQL) => SQL) {
  return sql`(
    select found.*
    from unnest(${intArrayParam(ranges.map(({ first }) => first))}, ${intArrayParam(ranges.map(({ last }) => last))})
      strip(first, last),
    lateral (${query(sql`cell between strip.first and strip.last`)} offset 0) found)`;
}

const byAge = (listings: string) => `select * from ${listings} order by created_at desc, deal_id desc`;
const CELLS = upTo(1, CELLS_PER_BATCH).map(
  (nth) => `(${byAge(`listings where cell = cells[skipped + ${nth}]`)})`,
);
const BATCH = sql.raw(`(${byAge(`(${CELLS.join(" union all ")}) merged`)} offset 0) listings`);

/**
 * Runs a query on the listings of each batch of a box's cells, and gives all the rows as a table. PostgreSQL
 * merges a batch's cells as it reads them, so a query for the newest reads only as far as it needs.
 * A box with too many cells gets one run, on all listings.
 */
export function inEachBatch(box: Bounds, query: (listings: SQL) => SQL) {
  if (box === GLOBE || countCellsIn(box) > MAX_CELLS) return sql`(${query(sql`listings`)})`;
  const cells = cellRangesIn(box).flatMap(({ first, last }) => upTo(first, last));
  return sql`(
    select found.* from (select ${intArrayParam(cells)} as cells) nearby,
    generate_series(0, ${cells.length - 1}, ${inlineNumber(CELLS_PER_BATCH)}) skipped, lateral (${query(BATCH)}) found)`;
}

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
