// Correcting and merging restaurants. Both lock the restaurant and its deals, so that none is listed with the old details.
import type { NewRestaurant } from "@student-deals/shared/contracts/deals";
import type { RestaurantCorrection } from "@student-deals/shared/contracts/restaurants";
import type { User } from "@student-deals/shared/contracts/shapes";
import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { claims, deals, restaurants } from "../db/schema";
import { onlyRow } from "../db/sql";
import type { Db } from "../db/types";
import { badInput, RequestError } from "../errors";
import { nearestTown } from "../services/geography/nearestTown";
import { NO_OWNER } from "./claims";
import { relist } from "./finding/listings";
import { findRestaurant, lockAround, restaurantColumns } from "./findOrAddRestaurants";
import { logAction } from "./moderationLog";
import { keepReportedCopy } from "./reports";
import { readRestaurant } from "./restaurants";
import { lockDeals, lockRestaurant, writeRestaurants } from "./transactions";

type RestaurantRow = typeof restaurants.$inferSelect;

/** For a row of `restaurants`. A restaurant that a post added was created at the same instant as that deal. */
export function mayCorrect(user: User | null): SQL {
  if (!user) return sql`false`;
  if (user.role === "moderator") return sql`true`;
  const itsDeals = sql`deals posted where posted.restaurant_id = restaurants.id`;
  return sql`case when restaurants.owner_id is not null
    then restaurants.owner_id = ${user.id} and restaurants.owner_confirmed_at is not null
    else restaurants.corrected_at is null
      and exists (select from ${itsDeals} and posted.created_at = restaurants.created_at)
      and not exists (select from ${itsDeals} and posted.poster_id <> ${user.id}) end`;
}

async function readRow(tx: Db, id: number) {
  const survivorId = Number((await readRestaurant(tx, id)).id);
  return onlyRow(await tx.select().from(restaurants).where(eq(restaurants.id, survivorId)));
}

async function lockRow(tx: Db, id: number) {
  await lockRestaurant(tx, (await readRow(tx, id)).id, "update");
  return readRow(tx, id);
}

/** Without a typed address, a restaurant has the name of its town. */
export const hasAddress = (restaurant: RestaurantRow) => restaurant.address !== nearestTown(restaurant).name;

export async function fillMissingAddress(tx: Db, id: number, address: string) {
  const stored = await readRow(tx, id);
  if (!hasAddress(stored) && !stored.correctedAt)
    await tx.update(restaurants).set({ address }).where(eq(restaurants.id, stored.id));
}

async function correctDetails(
  tx: Db,
  user: User,
  stored: RestaurantRow,
  given: Partial<NewRestaurant>,
  now: Date,
) {
  const isThis = eq(restaurants.id, stored.id);
  if ((await tx.$count(restaurants, and(isThis, mayCorrect(user)))) === 0) {
    const message =
      "Only a moderator or its confirmed owner can correct this restaurant. You can report a deal there.";
    throw new RequestError(403, "not_your_restaurant", message);
  }
  if ((given.lat === undefined) !== (given.lng === undefined))
    throw badInput(given.lat === undefined ? "lat" : "lng", "Give both lat and lng to move a restaurant.");

  const details = { ...stored, address: hasAddress(stored) ? stored.address : null, ...given };
  const isRenamedOrMoved = (["name", "lat", "lng"] as const).some(
    (field) => details[field] !== stored[field],
  );
  if (isRenamedOrMoved && (await findRestaurant(tx, details, stored.id))) {
    const message = "A restaurant of that name is already there. A moderator can merge the two.";
    throw new RequestError(409, "same_restaurant", message, { field: "name" });
  }
  const dealIds = await lockDeals(tx, eq(deals.restaurantId, stored.id));
  if (user.role !== "moderator") await keepReportedCopy(tx, dealIds);
  await tx
    .update(restaurants)
    .set({
      ...restaurantColumns(details),
      ownerAddress: given.address === undefined ? undefined : null,
      // The poster who added it can correct it again, and so can an import.
      correctedAt: user.role === "student" ? undefined : now,
    })
    .where(isThis);
  await relist(tx, dealIds);
}

export function correctRestaurant(
  context: Context,
  user: User,
  id: number,
  correction: RestaurantCorrection,
) {
  const { menuUrl, ...details } = correction;
  return writeRestaurants(context, async (tx, now) => {
    // No post may add the same name at the new position meanwhile.
    await lockAround(tx, [{ ...(await readRow(tx, id)), ...details }]);
    const stored = await lockRow(tx, id);
    const isModerator = user.role === "moderator";
    if (menuUrl !== undefined) {
      if (stored.ownerId !== user.id && !isModerator) {
        const message = "Only this restaurant's account can change its menu link.";
        throw new RequestError(403, "not_your_restaurant", message);
      }
      const link = stored.ownerId ? { menuUrl } : { website: menuUrl, correctedAt: now };
      await tx.update(restaurants).set(link).where(eq(restaurants.id, stored.id));
    }
    if (menuUrl === undefined || Object.keys(details).length > 0)
      await correctDetails(tx, user, stored, details, now);
    if (isModerator) await logAction(tx, user, "correctRestaurant", { restaurantId: stored.id }, now);
    return { restaurant: await readRestaurant(tx, stored.id) };
  });
}

/** The merged row stays, so that its links, and posts under its name, lead to the one that is kept. */
export function mergeRestaurants(context: Context, moderator: User, id: number, intoId: number) {
  return writeRestaurants(context, async (tx, now) => {
    const [merged, kept] = [await lockRow(tx, id), await lockRow(tx, intoId)];
    if (merged.id === kept.id) throw badInput("into", "Those two are already one restaurant.");
    if (merged.ownerId && kept.ownerId)
      throw new RequestError(409, "both_owned", "Each has an account. Release one of the claims first.");

    const dealIds = await lockDeals(tx, inArray(deals.restaurantId, [merged.id, kept.id]));
    await tx
      .update(restaurants)
      .set({ ...NO_OWNER, mergedInto: kept.id, suggested: false, correctedAt: now })
      .where(or(eq(restaurants.id, merged.id), eq(restaurants.mergedInto, merged.id)));
    const { ownerId, ownerAddress, menuUrl, ownerConfirmedAt } = merged.ownerId ? merged : kept;
    const address = hasAddress(kept) || !hasAddress(merged) ? kept.address : merged.address;
    await tx
      .update(restaurants)
      .set({ ownerId, ownerAddress, menuUrl, ownerConfirmedAt, address, correctedAt: now })
      .where(eq(restaurants.id, kept.id));
    await tx.update(claims).set({ restaurantId: kept.id }).where(eq(claims.restaurantId, merged.id));
    await tx.update(deals).set({ restaurantId: kept.id }).where(eq(deals.restaurantId, merged.id));
    await relist(tx, dealIds);
    await logAction(tx, moderator, "mergeRestaurant", { restaurantId: merged.id }, now);
    return { restaurant: await readRestaurant(tx, kept.id) };
  });
}
