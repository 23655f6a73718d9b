import type { Place } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { queryRows } from "../../db/sql";
import { milesFrom } from "./geometry";
import { hasWordsStarting } from "./words";

const MAX_RESTAURANTS = 8;

/** Nearest first; with no point to measure from, the shortest and so the closest names. */
export async function searchRestaurants({ db }: Context, query: string, near?: Point): Promise<Place[]> {
  const matches = hasWordsStarting(query);
  if (!matches) return [];
  return queryRows<Place>(
    db,
    sql`select 'restaurant' as kind, name, lat, lng, id::text as "restaurantId", address
      from restaurants where ${matches}
      order by ${near ? milesFrom(near) : sql`length(name)`}, id limit ${MAX_RESTAURANTS}`,
  );
}
