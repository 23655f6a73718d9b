import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { sql } from "drizzle-orm";

import { listings, restaurants } from "../db/schema";
import { intArrayParam, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { notFound } from "../errors";
import { timeZoneAt } from "../services/geography/timeZones";
import { relist } from "./finding/listings";
import { restaurantRecord } from "./records";
import { lockRestaurant } from "./transactions";

/** The id of a merged restaurant gives the one that it became. */
export async function readRestaurant(db: Db, id: number): Promise<Restaurant> {
  const keptId = sql`(select coalesce(merged_into, id) from restaurants where id = ${id})`;
  const statement = sql`select ${restaurantRecord(keptId)} as restaurant`;
  const { restaurant } = onlyRow(await queryRows<{ restaurant: Restaurant | null }>(db, statement));
  if (!restaurant) throw notFound("restaurant");
  return restaurant;
}

/** Reads a restaurant, and keeps it from being corrected or merged until the transaction ends. */
export async function holdRestaurant(tx: Db, id: number): Promise<Restaurant> {
  await lockRestaurant(tx, id, "key share");
  const restaurant = await readRestaurant(tx, id);
  return Number(restaurant.id) === id ? restaurant : holdRestaurant(tx, Number(restaurant.id));
}

/** The name may have been the abuse, so a restaurant that only posts vouched for leaves autocomplete with them. */
export async function stopSuggestingIfNoDeals(tx: Db, ids: number[]) {
  await tx
    .update(restaurants)
    .set({ suggested: false })
    .where(
      sql`id = any(${intArrayParam(ids)}) and owner_confirmed_at is null and not from_map and not exists (
        select from deals where restaurant_id = restaurants.id and removed_by is distinct from 'moderator')`,
    );
}

/** Gives each restaurant, and its listings, the time zone that the bundled boundaries put it in. */
export async function correctTimeZones(tx: Db) {
  const { id, lat, lng, timeZone } = restaurants;
  const wrongIds = new Map<string, number[]>();
  for (const restaurant of await tx.select({ id, lat, lng, timeZone }).from(restaurants)) {
    const zone = timeZoneAt(restaurant);
    if (zone !== restaurant.timeZone) wrongIds.set(zone, [...(wrongIds.get(zone) ?? []), restaurant.id]);
  }
  for (const [zone, ids] of wrongIds) {
    await tx
      .update(restaurants)
      .set({ timeZone: zone })
      .where(sql`id = any(${intArrayParam(ids)})`);
    const listed = await tx
      .select({ dealId: listings.dealId })
      .from(listings)
      .where(sql`restaurant_id = any(${intArrayParam(ids)})`);
    await relist(
      tx,
      listed.map(({ dealId }) => dealId),
    );
  }
}
