import { type SQL, sql } from "drizzle-orm";

import { allOf, inlineNumber, conditionFence } from "../../db/sql";
import type { SortKey } from "../paging";
import { type Circle, inCircle, milesFrom } from "./geometry";
import { inEachRing } from "./rings";

export interface NearestSearch {
  circle: Circle;
  limit: number;
  last?: SortKey | null;
  /** Tests a row of `restaurants`. */
  isWanted: SQL;
  /** A table of the wanted restaurants' `id`, `lat` and `lng`, when they are few enough to measure them all. */
  few: SQL | null;
}

/** The `id` and `miles` of the nearest wanted restaurants, as a table. */
export function nearestRestaurants({ circle, limit, last, isWanted, few }: NearestSearch) {
  const isOnPage = last && sql`(miles, id) > (${last.rank}::float8, ${last.tiebreak})`;
  const byDistance = (places: SQL, inRing?: SQL) => sql`(
    select * from (select *, ${milesFrom(circle)} as miles from ${places} offset 0) measured
    where ${allOf(inRing, isOnPage, inCircle(circle))} order by miles, id offset 0) restaurants`;
  if (few) return sql`(select id, miles from ${byDistance(sql`${few} few`)} limit ${inlineNumber(limit)})`;

  const wanted = inEachRing(
    circle,
    Number(last?.rank ?? 0),
    (places, inRing) =>
      sql`select id, miles from ${byDistance(places, inRing)} where ${conditionFence(isWanted)}`,
  );
  return sql`(select * from ${wanted} wanted limit ${inlineNumber(limit)})`;
}
