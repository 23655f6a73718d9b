import { type SQL, sql } from "drizzle-orm";

import { allOf, constant, rowByRow } from "../../db/sql";
import type { Placed } from "../paging";
import { boxAround, type Circle, inCircle, milesFrom, standsIn } from "./geometry";

/** How far past its start each ring of a search reaches. The last holds the whole globe. */
const RING_MILES = [0.1, 0.3, 1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 1024, 2048, 13_000];

function ringsOf(circle: Circle, startMiles: number) {
  const radius = circle.radius === "all" ? Infinity : circle.radius;
  const reaches = RING_MILES.map((miles) => startMiles + miles);
  return reaches
    .map((within, index) => ({ beyond: reaches[index - 1] ?? -1, within }))
    .filter(({ beyond }) => beyond <= radius)
    .map((ring) => ({ ...ring, box: boxAround(circle, Math.min(ring.within, radius)) }));
}

export interface NearestSearch {
  circle: Circle;
  limit: number;
  last?: Placed | null;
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
  if (few) return sql`(select id, miles from ${byDistance(sql`${few} few`)} limit ${constant(limit)})`;

  // A lateral join takes the rings in their order, so an outer one is read only while rows are lacking.
  const rings = JSON.stringify(ringsOf(circle, Number(last?.rank ?? 0)));
  const ring = byDistance(
    sql`restaurants where ${standsIn(sql`ring.box`)}`,
    sql`miles > ring.beyond and miles <= ring.within`,
  );
  return sql`(
    select id, miles from json_to_recordset(${rings}::text::json) ring(beyond float8, within float8, box box),
    lateral ${ring} where ${rowByRow(isWanted)} limit ${constant(limit)})`;
}
