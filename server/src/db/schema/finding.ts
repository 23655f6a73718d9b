import { NO_PRICE } from "@student-deals/shared/rules/ranking";
import { sql } from "drizzle-orm";
import { doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, int4multirange, tsvector } from "./columns";
import { dealCategory, dealReference } from "./deals";

/** What Map and List search: one narrow row for each deal that is neither removed nor held. `relist` writes it. */
export const listings = pgTable(
  "listings",
  {
    dealId: dealReference().primaryKey(),
    restaurantId: integer().notNull(),
    posterId: uuid().notNull(),
    category: dealCategory().notNull(),
    alsoCategory: dealCategory(),
    priceCents: integer(),
    /** Highest for the cheapest, so that one scan serves both this order and `createdAt`'s. */
    priceRank: integer()
      .notNull()
      .generatedAlwaysAs(sql.raw(`-coalesce(price_cents, ${NO_PRICE})`)),
    /** A few words for the deal's pin. */
    offer: text().notNull().default(""),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cell: integer().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant(),
    timeZone: text().notNull(),
    /** Minutes of the local week when the deal is on; null when it always is. */
    onMinutes: int4multirange(),
    /** The minutes of that week at which its windows start. */
    startMinutes: int4multirange().notNull().default("{}"),
    words: tsvector().notNull(),
  },
  (t) => [
    // The trailing columns let the common filters be answered from the index alone.
    index("listings_by_cell").on(
      t.cell,
      t.createdAt,
      t.dealId,
      t.restaurantId,
      t.lat,
      t.lng,
      t.category,
      t.alsoCategory,
      t.priceCents,
      t.expiresAt,
      t.posterId,
    ),
    index("listings_by_restaurant").on(
      t.restaurantId,
      t.createdAt,
      t.dealId,
      t.category,
      t.alsoCategory,
      t.priceCents,
      t.expiresAt,
      t.posterId,
    ),
    index("listings_by_age").on(t.createdAt, t.dealId),
    index("listings_by_cell_and_price").on(t.cell, t.priceRank, t.dealId),
    index("listings_by_price").on(t.priceRank, t.dealId),
    index("listings_by_expiry")
      .on(t.expiresAt)
      .where(sql`expires_at is not null`),
    index().using("gin", t.words),
  ],
);
