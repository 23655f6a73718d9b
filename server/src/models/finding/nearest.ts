import type { Circle } from "@student-deals/shared/rules/geo";
import { type SQL, sql } from "drizzle-orm";

import { conditionFence, inlineNumber, subqueryFence } from "../../db/planner";
import { allOf } from "../../db/sql";
import type { SortKey } from "../paging";
import { inCircle, milesFrom } from "./geometry";
import { inEachRing } from "./rings";

export interface NearestSearch {
  circle: Circle;
  limit: number;
  /** Where the previous page ended. */
  last?: SortKey | null;
  /** A condition on a row of `restaurants`. */
  isMatch: SQL;
  /** A table of every match's `id`, `lat` and `lng`, given when they are few enough to measure them all. */
  allMatches: SQL | null;
}

/** The `id` and `miles` of the nearest matching restaurants, as a table. */
export function nearestRestaurants({ circle, limit, last, isMatch, allMatches }: NearestSearch) {
  const isOnPage = last && sql`(miles, id) > (${last.rank}::float8, ${last.tiebreak})`;
  // Sorted before `isMatch` is tested, so that it is tested only until the page is full.
  const byDistance = (places: SQL, inRing?: SQL) =>
    subqueryFence(sql`
      select * from ${subqueryFence(sql`select *, ${milesFrom(circle)} as miles from ${places}`)} measured
      where ${allOf(inRing, isOnPage, inCircle(circle))} order by miles, id`);
  const matches = allMatches
    ? byDistance(sql`${allMatches} matches`)
    : inEachRing(
        circle,
        Number(last?.rank ?? 0),
        (places, inRing) =>
          sql`select id, miles from ${byDistance(places, inRing)} restaurants where ${conditionFence(isMatch)}`,
      );
  return sql`(select id, miles from ${matches} nearest limit ${inlineNumber(limit)})`;
}
