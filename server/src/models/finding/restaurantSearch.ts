import type { Place } from "@student-deals/shared/contracts/finding";
import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { conditionFence, inlineNumber, subqueryFence } from "../../db/planner";
import { queryRows } from "../../db/sql";
import { restaurantRecord } from "../records";
import { nearestRestaurants } from "./nearest";
import { areRare, hasWordsStarting } from "./words";

const MAX_RESTAURANTS = 8;

/** Nearest first; with no point to measure from, the shortest and so the closest names. */
export async function searchRestaurants({ db }: Context, query: string, near?: Point): Promise<Place[]> {
  const hasWords = hasWordsStarting(query);
  if (!hasWords) return [];
  const isMatch = conditionFence(hasWords, sql`suggested`);
  const allMatches = (await areRare(db, "restaurants", hasWords))
    ? subqueryFence(sql`select * from restaurants where ${hasWords} and suggested`)
    : null;
  const found = near
    ? sql`${nearestRestaurants({ circle: { ...near, radius: "all" }, limit: MAX_RESTAURANTS, isMatch, allMatches })} found
        order by miles, id`
    : sql`${allMatches ?? sql`restaurants`} found where ${isMatch}
        order by length(name), id limit ${inlineNumber(MAX_RESTAURANTS)}`;
  const rows = await queryRows<{ restaurant: Restaurant }>(
    db,
    sql`select ${restaurantRecord(sql`found.id`)} as restaurant from ${found}`,
  );
  return rows.map(({ restaurant: { id, name, lat, lng, address } }) => ({
    kind: "restaurant",
    name,
    lat,
    lng,
    restaurantId: id,
    address,
    partial: true,
  }));
}
