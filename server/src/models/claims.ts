// The first account to claim a restaurant holds it, unconfirmed. Later ones can dispute that, and a moderator decides.
import type { SignUp } from "@student-deals/shared/contracts/account";
import {
  type Claim,
  type ClaimAction,
  type OwnClaim,
  RESTAURANT_OWNED,
} from "@student-deals/shared/contracts/restaurants";
import type { User } from "@student-deals/shared/contracts/shapes";
import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";

import type { Context } from "../context";
import { claims, deals, restaurants } from "../db/schema";
import { isoTime, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { notFound, RequestError } from "../errors";
import { findOrAddRestaurant, findRestaurant } from "./findOrAddRestaurants";
import { isUuid, parseId } from "./ids";
import { logAction } from "./moderationLog";
import { readPageByTime } from "./paging";
import { restaurantRecord } from "./records";
import { holdRestaurant, readRestaurant, stopSuggestingIfNoDeals } from "./restaurants";
import { lockRestaurant, writeRestaurants } from "./transactions";

export const NO_OWNER = { ownerId: null, ownerAddress: null, menuUrl: null, ownerConfirmedAt: null };

const alreadyOwned = () =>
  new RequestError(409, RESTAURANT_OWNED, "That restaurant already has an account.", { field: "restaurant" });

/** The restaurant that a sign-up means, if it is on the map: the one picked, or else the one of that name there. */
export async function findClaimed(db: Db, { restaurant }: SignUp) {
  if (!restaurant?.id) return restaurant && findRestaurant(db, restaurant);
  return Number((await readRestaurant(db, parseId("restaurant", restaurant.id))).id);
}

/** Tells a second claimant before any mail is sent. It ignores who asks, or it would confirm a guess at the holder. */
export async function checkUnclaimed(db: Db, id: number) {
  const isHeld = and(eq(restaurants.id, id), isNotNull(restaurants.ownerId));
  if ((await db.$count(restaurants, isHeld)) > 0) throw alreadyOwned();
}

export async function hasClaimed(db: Db, userId: string, signUp: SignUp) {
  const id = await findClaimed(db, signUp);
  if (!id) return false;
  return (await db.$count(claims, and(eq(claims.userId, userId), eq(claims.restaurantId, id)))) > 0;
}

export async function claimRestaurant(tx: Db, userId: string, { restaurant, dispute }: SignUp, now: Date) {
  if (!restaurant) return;
  const meantId = (await findClaimed(tx, { restaurant })) ?? (await findOrAddRestaurant(tx, restaurant, now));
  const restaurantId = Number((await holdRestaurant(tx, meantId)).id);
  const given = { menuUrl: restaurant.menuUrl, ownerAddress: restaurant.address || null };
  const held = await tx
    .update(restaurants)
    .set({ ownerId: userId, ...given, suggested: true })
    .where(and(eq(restaurants.id, restaurantId), isNull(restaurants.ownerId)))
    .returning({ id: restaurants.id });
  const isTaken = held.length === 0;
  if (isTaken && !dispute) throw alreadyOwned();
  await tx
    .insert(claims)
    .values({ userId, restaurantId, note: dispute, createdAt: now, ...(isTaken && given) });
}

export async function isConfirmedOwner(db: Db, user: User, restaurantId: number) {
  const isTheirs = and(eq(restaurants.id, restaurantId), eq(restaurants.ownerId, user.id));
  return (await db.$count(restaurants, and(isTheirs, isNotNull(restaurants.ownerConfirmedAt)))) > 0;
}

const CLAIMS = sql`claims join restaurants claimed on claimed.id = claims.restaurant_id`;
const HOLDS = sql`claimed.owner_id = claims.user_id`;
const STATE = sql`case
  when ${HOLDS}
    then case when claimed.owner_confirmed_at is null then 'pending' else 'confirmed' end
  when claims.released_at is null then 'disputed' else 'released' end`;
const CLAIM_FIELDS = sql`'restaurant', ${restaurantRecord(sql`claimed.id`)}, 'state', ${STATE},
  'createdAt', ${isoTime(sql`claims.created_at`)}`;

export async function readOwnClaim({ db }: Context, user: User) {
  const [row] = await queryRows<{ claim: OwnClaim }>(
    db,
    sql`select json_build_object(${CLAIM_FIELDS}) as claim from ${CLAIMS} where claims.user_id = ${user.id}`,
  );
  return row ?? { claim: null };
}

export async function listClaims({ db }: Context, show: "undecided" | "all", cursor?: string) {
  const { items, nextCursor } = await readPageByTime<Claim>(
    db,
    {
      item: sql`json_build_object(${CLAIM_FIELDS}, 'note', claims.note,
        'address', case when ${HOLDS} then claimed.owner_address else claims.owner_address end,
        'menuUrl', case when ${HOLDS} then claimed.menu_url else claims.menu_url end,
        'claimant', json_build_object('id', users.id, 'displayName', users.display_name, 'email', users.email))`,
      from: sql`${CLAIMS} join users on users.id = claims.user_id`,
      where: show === "all" ? sql`true` : sql`${STATE} in ('pending', 'disputed')`,
      time: sql`claims.created_at`,
      id: sql`claims.user_id`,
      isId: isUuid,
    },
    cursor,
  );
  return { claims: items, nextCursor };
}

/** What the account gave goes with it, and so does a name in autocomplete that nothing else vouches for. */
export async function disown(tx: Db, userId: string) {
  const held = await tx
    .update(restaurants)
    .set(NO_OWNER)
    .where(eq(restaurants.ownerId, userId))
    .returning({ id: restaurants.id });
  await stopSuggestingIfNoDeals(
    tx,
    held.map(({ id }) => id),
  );
}

async function release(tx: Db, userId: string, now: Date) {
  const [given] = await tx
    .select({ ownerAddress: restaurants.ownerAddress, menuUrl: restaurants.menuUrl })
    .from(restaurants)
    .where(eq(restaurants.ownerId, userId));
  await disown(tx, userId);
  await tx
    .update(claims)
    .set({ releasedAt: now, ...given })
    .where(eq(claims.userId, userId));
  await tx.update(deals).set({ official: false }).where(eq(deals.posterId, userId));
}

export function decideClaim(context: Context, moderator: User, userId: string, action: ClaimAction) {
  return writeRestaurants(context, async (tx, now) => {
    const [claim] = await tx.select().from(claims).where(eq(claims.userId, userId));
    if (!claim) throw notFound("claim");
    const { restaurantId, ownerAddress, menuUrl } = claim;
    await lockRestaurant(tx, restaurantId, "update");
    const { holderId } = onlyRow(
      await tx
        .select({ holderId: restaurants.ownerId })
        .from(restaurants)
        .where(eq(restaurants.id, restaurantId)),
    );
    await logAction(tx, moderator, `${action}Claim`, { restaurantId, userId }, now);
    if (action === "release") return release(tx, userId, now);

    const changesHands = holderId !== userId;
    if (holderId && changesHands) await release(tx, holderId, now);
    await tx
      .update(restaurants)
      .set({
        ownerId: userId,
        ownerConfirmedAt: now,
        suggested: true,
        ...(changesHands && { ownerAddress, menuUrl }),
      })
      .where(eq(restaurants.id, restaurantId));
    await tx
      .update(claims)
      .set({ releasedAt: null, ownerAddress: null, menuUrl: null })
      .where(eq(claims.userId, userId));
    await tx.update(deals).set({ official: true }).where(eq(deals.posterId, userId));
  });
}
