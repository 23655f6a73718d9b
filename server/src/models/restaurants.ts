import type { NewRestaurant } from "@student-deals/shared/contracts/deals";
import type { Restaurant, User } from "@student-deals/shared/contracts/shapes";
import { and, eq, isNull, notExists, sql } from "drizzle-orm";

import type { Context } from "../context";
import { listings, restaurants } from "../db/schema";
import { intArrayParam, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { notFound, RequestError } from "../errors";
import { timeZoneAt } from "../services/geography/timeZones";
import { relist } from "./finding/listings";
import { findOrAddRestaurant } from "./findOrAddRestaurants";
import { restaurantRecord } from "./records";
import { writeAs } from "./transactions";

export async function readRestaurant(db: Db, id: number): Promise<Restaurant> {
  const statement = sql`select ${restaurantRecord(sql`${id}`)} as restaurant`;
  const { restaurant } = onlyRow(await queryRows<{ restaurant: Restaurant | null }>(db, statement));
  if (!restaurant) throw notFound("restaurant");
  return restaurant;
}

export async function claimRestaurant(
  tx: Db,
  ownerId: string,
  given: NewRestaurant & { menuUrl?: string | null },
  now: Date,
) {
  const id = await findOrAddRestaurant(tx, given, now);
  const claimed = await tx
    .update(restaurants)
    .set({ ownerId, menuUrl: given.menuUrl, ownerAddress: given.address || null, suggested: true })
    .where(and(eq(restaurants.id, id), isNull(restaurants.ownerId)))
    .returning({ id: restaurants.id });
  if (claimed.length === 0)
    throw new RequestError(409, "restaurant_owned", "That restaurant already has an account.");
}

/** The name or address may be what got its deal removed, so a restaurant with nothing else leaves autocomplete. */
export async function stopSuggestingIfNoDeals(tx: Db, id: number) {
  const listed = tx.select().from(listings).where(eq(listings.restaurantId, id));
  await tx
    .update(restaurants)
    .set({ suggested: false })
    .where(and(eq(restaurants.id, id), notExists(listed)));
}

export function setMenuLink(context: Context, user: User, id: number, menuUrl: string | null) {
  return writeAs(context, user, async (tx) => {
    const restaurant = await readRestaurant(tx, id);
    if (restaurant.id !== user.restaurantId) {
      throw new RequestError(
        403,
        "not_your_restaurant",
        "Only this restaurant's account can change its menu link.",
      );
    }
    await tx.update(restaurants).set({ menuUrl }).where(eq(restaurants.id, id));
    return { restaurant: { ...restaurant, menuUrl } };
  });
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
