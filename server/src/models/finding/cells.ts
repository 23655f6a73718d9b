// The globe is cut into numbered 0.1° squares, called cells, and listings are indexed by cell and then by age or price.
import type { Bounds, Point } from "@student-deals/shared/rules/geo";
import { type SQL, sql } from "drizzle-orm";

import { inlineNumber, subqueryFence } from "../../db/planner";
import { intArrayParam } from "../../db/sql";
import { GLOBE } from "./geometry";

export const CELLS_PER_DEGREE = 10;
const COLUMNS = 360 * CELLS_PER_DEGREE;
/** Past this, visiting each cell costs more than it saves. */
const MAX_CELLS = 2000;
/** All that a 5-mile search touches, in most places. */
const CELLS_PER_BATCH = 9;

const rowOf = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number) => Math.min(COLUMNS - 1, Math.floor((lng + 180) * CELLS_PER_DEGREE));

export const cellOf = ({ lat, lng }: Point) => rowOf(lat) * COLUMNS + columnOf(lng);

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The cells that a box touches: a range of numbers for each row, or two at the date line. */
export function cellRangesIn({ west, south, east, north }: Bounds) {
  const [from, to] = [columnOf(west), columnOf(east)];
  const wrapped =
    from > to + 1 ? [[from, COLUMNS - 1] as const, [0, to] as const] : [[0, COLUMNS - 1] as const];
  const spans = west > east ? wrapped : [[from, to] as const];
  return range(rowOf(south), rowOf(north)).flatMap((row) =>
    spans.map(([first, last]) => ({ first: row * COLUMNS + first, last: row * COLUMNS + last })),
  );
}

const countCellsIn = (box: Bounds) =>
  cellRangesIn(box).reduce((sum, { first, last }) => sum + last - first + 1, 0);

/** Runs a query once for each of a box's ranges of cells, and gives all the rows as a table. */
export function inEachCellRange(box: Bounds, query: (inRange: SQL) => SQL) {
  const ranges = cellRangesIn(box);
  const [firsts, lasts] = [ranges.map(({ first }) => first), ranges.map(({ last }) => last)];
  return sql`(
    select found.* from unnest(${intArrayParam(firsts)}, ${intArrayParam(lasts)}) cells(first, last),
    lateral ${subqueryFence(query(sql`cell between cells.first and cells.last`))} found)`;
}

/** One ordered index scan for each cell. PostgreSQL merges these as it reads them, where `= any` would sort all. */
function mergedCells(rankColumn: string) {
  const inOrder = (listings: string) => `select * from ${listings} order by ${rankColumn} desc, deal_id desc`;
  const scans = range(1, CELLS_PER_BATCH).map(
    (nth) => `(${inOrder(`listings where cell = cells[skipped + ${nth}]`)})`,
  );
  return sql`${subqueryFence(sql.raw(inOrder(`(${scans.join(" union all ")}) merged`)))} listings`;
}

/**
 * Runs a query on the listings of each batch of a box's cells, highest rank first, and gives all the rows as a
 * table. A box with too many cells gets one run, on all listings.
 */
export function inEachCellBatch(box: Bounds, rankColumn: string, query: (listings: SQL) => SQL) {
  if (box === GLOBE || countCellsIn(box) > MAX_CELLS) return sql`(${query(sql`listings`)})`;
  const cells = cellRangesIn(box).flatMap(({ first, last }) => range(first, last));
  return sql`(
    select found.* from (select ${intArrayParam(cells)} as cells) nearby,
    generate_series(0, ${cells.length - 1}, ${inlineNumber(CELLS_PER_BATCH)}) skipped,
    lateral (${query(mergedCells(rankColumn))}) found)`;
}
