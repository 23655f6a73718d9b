import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, primaryKey, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userReference } from "./accounts";
import { instant } from "./columns";
import { dealReference } from "./deals";

export const favorites = pgTable(
  "favorites",
  {
    userId: userReference().notNull(),
    /** May name a deal that was deleted, so that the Stash can say so. */
    dealId: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.dealId] })],
);

export const hides = pgTable(
  "hides",
  {
    userId: userReference(),
    deviceId: uuid(),
    dealId: dealReference(),
    createdAt: instant().notNull(),
  },
  (t) => [
    check("hides_have_one_owner", sql`num_nonnulls(user_id, device_id) = 1`),
    uniqueIndex().on(t.userId, t.dealId),
    uniqueIndex().on(t.deviceId, t.dealId),
    index().on(t.dealId),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: userReference().notNull(),
    blockedId: userReference().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.blockerId, t.blockedId] }), index().on(t.blockedId)],
);
