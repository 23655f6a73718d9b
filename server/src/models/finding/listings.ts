import { type WeekRange, weeklyWindows } from "@student-deals/shared/rules/hours";
import { offerText } from "@student-deals/shared/rules/offer";
import { type Schedule, weeklyStarts, windowsOf } from "@student-deals/shared/rules/schedule";
import { dealTerms } from "@student-deals/shared/rules/search/terms";
import { eq, inArray, sql } from "drizzle-orm";

import { deals, listings, restaurants } from "../../db/schema";
import { inBatches, intArrayParam } from "../../db/sql";
import type { Db } from "../../db/types";
import { cellOf } from "./cells";
import { toTsvector } from "./words";

const toMultirange = (ranges: WeekRange[]) =>
  `{${ranges.map(({ start, end }) => `[${start},${end})`).join()}}`;

/** The columns that follow from a deal's title, price and hours alone. */
export const offerColumns = (deal: Schedule & { title: string; priceCents: number | null }) => ({
  priceCents: deal.priceCents,
  offer: offerText(deal.title, deal.priceCents),
  onMinutes: deal.hours && toMultirange(weeklyWindows(...windowsOf(deal))),
  startMinutes: toMultirange(weeklyStarts(deal)),
});

export function listingOf(
  deal: typeof deals.$inferSelect,
  restaurant: typeof restaurants.$inferSelect,
): typeof listings.$inferInsert {
  const { restaurantId, posterId, category, alsoCategory, createdAt, expiresAt } = deal;
  const { lat, lng, timeZone } = restaurant;
  return {
    dealId: deal.id,
    restaurantId,
    posterId,
    category,
    alsoCategory,
    createdAt,
    expiresAt,
    lat,
    lng,
    cell: cellOf(restaurant),
    timeZone,
    ...offerColumns(deal),
    words: toTsvector(dealTerms({ ...deal, restaurant })),
  };
}

/** Makes the deals' listings agree with the deals and their restaurants. */
export function relist(tx: Db, dealIds: number[]) {
  return inBatches(dealIds, async (batch) => {
    const ids = intArrayParam(batch);
    const listed = await tx
      .select({ deal: deals, restaurant: restaurants })
      .from(deals)
      .innerJoin(restaurants, eq(restaurants.id, deals.restaurantId))
      .where(sql`deals.id = any(${ids}) and deals.removed_by is null and not deals.held`);
    await tx.delete(listings).where(sql`deal_id = any(${ids})`);
    if (listed.length > 0)
      await tx.insert(listings).values(listed.map(({ deal, restaurant }) => listingOf(deal, restaurant)));
    // A restaurant that left autocomplete with its last deal returns with its next.
    const returning = listed.flatMap(({ restaurant }) => (restaurant.suggested ? [] : restaurant.id));
    if (returning.length > 0)
      await tx.update(restaurants).set({ suggested: true }).where(inArray(restaurants.id, returning));
  });
}

export async function relistAll(tx: Db) {
  const listed = await tx.select({ dealId: listings.dealId }).from(listings).orderBy(listings.dealId);
  await relist(
    tx,
    listed.map(({ dealId }) => dealId),
  );
}
