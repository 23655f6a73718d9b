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
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cell: integer().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant(),
    timeZone: text().notNull(),
    /** Minutes of the local week when the deal is on; null when it always is. */
    onMinutes: int4multirange(),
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
      t.expiresAt,
      t.posterId,
    ),
    index("listings_by_restaurant").on(
      t.restaurantId,
      t.createdAt,
      t.dealId,
      t.category,
      t.expiresAt,
      t.posterId,
    ),
    index("listings_by_age").on(t.createdAt, t.dealId),
    index().using("gin", t.words),
  ],
);
