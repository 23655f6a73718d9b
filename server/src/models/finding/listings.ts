import { type Hours, weeklyWindows } from "@student-deals/shared/rules/hours";
import { eq } from "drizzle-orm";

import { deals, listings, restaurants } from "../../db/schema";
import { onlyRow } from "../../db/sql";
import type { Db } from "../../db/types";
import { noteChangedDeals } from "../rendering";
import { cellOf } from "./geometry";
import { wordsOf } from "./words";

export const toMultirange = (hours: Hours) =>
  `{${weeklyWindows(hours)
    .map(({ start, end }) => `[${start},${end})`)
    .join()}}`;

export function listingOf(
  deal: typeof deals.$inferSelect,
  restaurant: typeof restaurants.$inferSelect,
): typeof listings.$inferInsert {
  const { restaurantId, posterId, category, createdAt, expiresAt } = deal;
  const { lat, lng, timeZone } = restaurant;
  return {
    dealId: deal.id,
    restaurantId,
    posterId,
    category,
    createdAt,
    expiresAt,
    lat,
    lng,
    cell: cellOf(restaurant),
    timeZone,
    onMinutes: deal.hours && toMultirange(deal.hours),
    words: wordsOf([deal.title, deal.description, restaurant.name].join("\n")),
  };
}

/** Makes what finding reads of a deal agree with the deal. */
export async function relist(tx: Db, dealId: number) {
  noteChangedDeals(tx, [dealId]);
  const { deals: deal, restaurants: restaurant } = onlyRow(
    await tx
      .select()
      .from(deals)
      .innerJoin(restaurants, eq(restaurants.id, deals.restaurantId))
      .where(eq(deals.id, dealId)),
  );
  await tx.delete(listings).where(eq(listings.dealId, dealId));
  if (deal.removedBy || deal.held) return;
  await tx.insert(listings).values(listingOf(deal, restaurant));
  if (!restaurant.suggested)
    await tx.update(restaurants).set({ suggested: true }).where(eq(restaurants.id, restaurant.id));
}
