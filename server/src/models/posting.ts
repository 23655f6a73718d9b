import type { DealContent, dealsApi } from "@student-deals/shared/contracts/deals";
import type { BodyOf } from "@student-deals/shared/contracts/endpoint";
import type { User } from "@student-deals/shared/contracts/shapes";
import { POINTS } from "@student-deals/shared/rules/points";
import { eq } from "drizzle-orm";

import type { Context } from "../context";
import { deals } from "../db/schema";
import { onlyRow } from "../db/sql";
import type { Db } from "../db/types";
import { badInput, RequestError } from "../errors";
import { spendAllowance } from "./allowances";
import { isConfirmedOwner } from "./claims";
import { applyEdit, changedFields, checkExpiry, checkHours, toStoredContent } from "./dealContent";
import { changeDeal, statusOf } from "./dealState";
import { deleteDueFiles, scheduleDeletion } from "./fileDeletions";
import { relist } from "./finding/listings";
import { findOrAddRestaurant } from "./findOrAddRestaurants";
import { closeIdempotencyKey, withIdempotencyKey } from "./idempotency";
import { parseId } from "./ids";
import { logAction } from "./moderationLog";
import { claimUpload } from "./photos";
import { addPoints } from "./points";
import { showWrittenDeal } from "./records";
import { keepReportedCopy } from "./reports";
import { fillMissingAddress } from "./restaurantCorrections";
import { holdRestaurant, readRestaurant, stopSuggestingIfNoDeals } from "./restaurants";
import { type DealRow, lockDeal, writeAs } from "./transactions";

export type NewDeal = BodyOf<typeof dealsApi.post>;

async function chooseRestaurant(tx: Db, user: User, { restaurantId, restaurant }: NewDeal, now: Date) {
  if (restaurantId && restaurant)
    throw badInput("restaurant", "Give either restaurantId or restaurant, not both.");
  const ownId = user.role === "restaurant" ? user.restaurantId : null;
  const chosenId = restaurant
    ? String(await findOrAddRestaurant(tx, restaurant, now))
    : (restaurantId ?? ownId);
  if (!chosenId) throw badInput("restaurant", "Choose a restaurant.");
  if (user.role === "restaurant" && chosenId !== ownId) {
    throw new RequestError(
      403,
      "not_your_restaurant",
      "A restaurant account can post only for its own restaurant.",
    );
  }
  const chosen = await holdRestaurant(tx, parseId("restaurant", chosenId));
  if (restaurant?.address) await fillMissingAddress(tx, Number(chosen.id), restaurant.address);
  return chosen;
}

export function postDeal(context: Context, user: User, draft: NewDeal, idempotencyKey?: string) {
  return writeAs(context, user, (tx, now) =>
    withIdempotencyKey(tx, { userId: user.id, action: "post", idempotencyKey, now }, async () => {
      const content = toStoredContent(draft);
      checkExpiry(content, now);
      const restaurant = await chooseRestaurant(tx, user, draft, now);
      checkHours(content, restaurant.timeZone, now);
      await spendAllowance(tx, user.id, "posts", now);
      await claimUpload(tx, user, draft.photoKey);

      const row = {
        ...content,
        restaurantId: Number(restaurant.id),
        posterId: user.id,
        official: user.role === "restaurant",
        lastConfirmedAt: now,
        createdAt: now,
      };
      const { dealId } = onlyRow(await tx.insert(deals).values(row).returning({ dealId: deals.id }));
      await relist(tx, [dealId]);
      const points = await addPoints(tx, {
        userId: user.id,
        amount: POINTS.post,
        reason: "post",
        dealId,
        createdAt: now,
      });
      return { deal: await showWrittenDeal(tx, dealId, user, now), pointsAwarded: POINTS.post, points };
    }),
  );
}

/** The deal that a post with this key made, as it is now. Null if there was none, or it has been deleted. */
export function settlePost(context: Context, user: User, idempotencyKey: string) {
  return writeAs(context, user, async (tx, now) => {
    const attempt = { userId: user.id, action: "post", idempotencyKey, now };
    const answer = await closeIdempotencyKey<{ deal: { id: string } }>(tx, attempt);
    const dealId = answer && Number(answer.deal.id);
    const exists = dealId !== null && (await tx.$count(deals, eq(deals.id, dealId))) > 0;
    return { deal: exists ? await showWrittenDeal(tx, dealId, user, now) : null };
  });
}

function checkIsPoster(user: User, deal: DealRow) {
  if (deal.posterId !== user.id)
    throw new RequestError(403, "not_your_deal", "Only its poster can change this deal.");
}

export async function editDeal(context: Context, user: User, dealId: number, edit: Partial<DealContent>) {
  const deal = await writeAs(context, user, async (tx, now) => {
    const stored = await lockDeal(tx, user, dealId);
    const isCorrection = user.role === "moderator" && stored.posterId !== user.id;
    if (!isCorrection) checkIsPoster(user, stored);
    const content = applyEdit(stored, edit);
    // A form sends back the fields that were not touched, an expiry that has passed among them.
    const changed = new Set(changedFields(stored, content));

    if (changed.has("expiresAt")) checkExpiry(content, now);
    if (changed.has("expiresAt") || changed.has("hours") || changed.has("moreHours"))
      checkHours(content, (await readRestaurant(tx, stored.restaurantId)).timeZone, now);
    if (edit.photoKey && changed.has("photoKey")) {
      await claimUpload(tx, user, edit.photoKey);
      await scheduleDeletion(tx, "photo", [stored.photoKey], now);
    }
    if (changed.size > 0) {
      if (isCorrection) await logAction(tx, user, "correctDeal", { dealId, userId: stored.posterId }, now);
      else await keepReportedCopy(tx, [dealId]);
      const endedByPoster = stored.endedByPoster && !changed.has("expiresAt");
      await changeDeal(tx, dealId, { ...content, endedByPoster, editedAt: now });
    }
    return showWrittenDeal(tx, dealId, user, now);
  });
  if (edit.photoKey) await deleteDueFiles(context);
  return { deal };
}

export function endDeal(context: Context, user: User, dealId: number) {
  return writeAs(context, user, async (tx, now) => {
    const deal = await lockDeal(tx, user, dealId);
    const isAnothers = deal.posterId !== user.id;
    if (!(isAnothers && (await isConfirmedOwner(tx, user, deal.restaurantId)))) checkIsPoster(user, deal);
    const status = statusOf(deal, now);
    if (status === "removed")
      throw new RequestError(409, "deal_removed", "This deal has already been removed.");
    // A poster could bring an expired deal back, so the restaurant's word removes it.
    if (isAnothers) await changeDeal(tx, dealId, { removedBy: "restaurant", removedAt: now });
    else if (status === "active") await changeDeal(tx, dealId, { expiresAt: now, endedByPoster: true });
    return { deal: await showWrittenDeal(tx, dealId, user, now) };
  });
}

export async function deleteDeal(context: Context, user: User, dealId: number) {
  await writeAs(context, user, async (tx, now) => {
    const deal = await lockDeal(tx, user, dealId);
    checkIsPoster(user, deal);
    await keepReportedCopy(tx, [dealId]);
    await tx.delete(deals).where(eq(deals.id, dealId));
    await stopSuggestingIfNoDeals(tx, [deal.restaurantId]);
    await scheduleDeletion(tx, "photo", [deal.photoKey], now);
    await addPoints(tx, { userId: user.id, amount: -POINTS.post, reason: "post", dealId, createdAt: now });
  });
  await deleteDueFiles(context);
}
