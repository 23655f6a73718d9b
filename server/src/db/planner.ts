// Ways to steer PostgreSQL's planner. It cannot know that a list stops after one page, nor how many rows a filter
// lets through, so left alone it often reads and sorts far more than a page needs.
import { type SQL, sql } from "drizzle-orm";

import { allOf } from "./sql";

/** Stops PostgreSQL from merging this subquery into its parent, so it runs as written and keeps its order. */
export const subqueryFence = (query: SQL) => sql`(${query} offset 0)`;

/** Hides conditions from the planner, so it tests them on each row it reaches rather than switching index. */
export const conditionFence = (...conditions: Parameters<typeof allOf>) =>
  sql`coalesce(${allOf(...conditions)}, false)`;

/** Writes a number into the statement's text, since a prepared plan cannot see parameters. Never for input. */
export const inlineNumber = (value: number) => sql.raw(String(value));

/** The first query's rows if they fill a page. The second, costlier query runs only when they do not. */
export const fullPageOr = (first: SQL, pageSize: number, second: SQL) => sql`(
  with first as (${first})
  select * from first where (select count(*) from first) = ${inlineNumber(pageSize)}
  union all select * from (${second}) second where (select count(*) from first) < ${inlineNumber(pageSize)})`;
