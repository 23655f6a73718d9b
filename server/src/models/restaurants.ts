import type { NewRestaurant } from "@student-deals/shared/contracts/deals";
import type { Restaurant, User } from "@student-deals/shared/contracts/shapes";
import { SAME_RESTAURANT_MILES } from "@student-deals/shared/rules/limits";
import { nameKey } from "@student-deals/shared/rules/text";
import { and, eq, isNull, notExists, sql } from "drizzle-orm";

import type { Context } from "../context";
import { listings, restaurants } from "../db/schema";
import { lockName, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { notFound, RequestError } from "../errors";
import { nearestTown } from "../services/geography/nearestTown";
import { timeZoneAt } from "../services/geography/timeZones";
import { boxAround, milesFrom, positionInBox, withinMiles } from "./finding/geometry";
import { wordsOf } from "./finding/words";
import { restaurantRecord } from "./records";
import { writeAs } from "./transactions";

export async function readRestaurant(db: Db, id: number): Promise<Restaurant> {
  const statement = sql`select ${restaurantRecord(sql`${id}`)} as restaurant`;
  const { restaurant } = onlyRow(await queryRows<{ restaurant: Restaurant | null }>(db, statement));
  if (!restaurant) throw notFound("restaurant");
  return restaurant;
}

/** The id of the nearest restaurant of the same name within 100 m, or else of a new one. */
export async function findOrAddRestaurant(tx: Db, given: NewRestaurant, now: Date): Promise<number> {
  const { name, lat, lng, address } = given;
  const key = nameKey(name);
  await lockName(tx, "restaurant", key);
  const [match] = await queryRows<{ id: number }>(
    tx,
    sql`select id from restaurants
      where name_key = ${key} and ${positionInBox(boxAround(given, SAME_RESTAURANT_MILES))}
        and ${withinMiles(given, SAME_RESTAURANT_MILES)}
      order by ${milesFrom(given)}, id limit 1`,
  );
  if (match) return match.id;
  const added = await tx
    .insert(restaurants)
    .values({
      name,
      nameKey: key,
      words: wordsOf(name),
      lat,
      lng,
      address: address || nearestTown(given).name,
      timeZone: timeZoneAt(given),
      createdAt: now,
    })
    .returning({ id: restaurants.id });
  return onlyRow(added).id;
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
