// The copies that Map and List read.
import { sql } from "drizzle-orm";
import { bit, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant, int4multirange, tsvector } from "./columns";
import { dealCategory, dealReference } from "./deals";

/** One narrow row for each deal that is neither removed nor held. `relist` writes it. */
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
    /** A Bloom filter of how the words start. Unlike the words, it fits in an index. */
    wordStarts: bit({ dimensions: 256 })
      .notNull()
      .generatedAlwaysAs(sql`word_starts(words)`),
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
      t.wordStarts,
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
    index("listings_by_expiry")
      .on(t.expiresAt, t.cell, t.category, t.lat, t.lng, t.timeZone, t.onMinutes)
      .where(sql`expires_at is not null`),
    index().using("gin", t.words),
  ],
);

/**
 * Rows that add up to each cell's listings and the sums of their positions. A trigger adds one for each change,
 * so no write waits for another's cell.
 */
export const cellCounts = pgTable("cell_counts", {
  cell: integer().notNull(),
  category: dealCategory().notNull(),
  timeZone: text().notNull(),
  onMinutes: int4multirange(),
  deals: integer().notNull(),
  lats: doublePrecision().notNull(),
  lngs: doublePrecision().notNull(),
});

/** Each deal as lists send it. `renderChanges` writes it. */
export const renderedDeals = pgTable(
  "rendered_deals",
  { dealId: dealReference().primaryKey(), restaurantId: integer().notNull(), json: text().notNull() },
  // Finds all of a section's deals on one page, where the primary key has each on another.
  (t) => [uniqueIndex().on(t.restaurantId, t.dealId)],
);

/** One row, which names the statement that `rendered_deals` was written by. */
export const renderers = pgTable("renderers", { digest: text().primaryKey() });
