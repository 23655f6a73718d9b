import { LOGGED_ACTIONS, REPORT_KINDS } from "@student-deals/shared/contracts/moderation";
import { sql } from "drizzle-orm";
import { index, integer, json, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userReference, users } from "./accounts";
import { instant } from "./columns";
import { restaurants } from "./deals";

/** A report outlives its deal, and goes with the poster's account. */
export const reports = pgTable(
  "reports",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    dealId: integer().notNull(),
    posterId: userReference().notNull(),
    reporterId: uuid().references(() => users.id),
    reason: text({ enum: REPORT_KINDS }).notNull(),
    note: text(),
    /** The `DealRecord` as it was reported. Kept from when its poster changes it until the report is closed. */
    reportedDeal: json(),
    state: text({ enum: ["open", "dismissed", "actioned"] })
      .notNull()
      .default("open"),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (t) => [
    uniqueIndex()
      .on(t.dealId, t.reporterId)
      .where(sql`state = 'open'`),
    index()
      .on(t.createdAt, t.id)
      .where(sql`state = 'open'`),
    index().on(t.dealId),
    index().on(t.posterId),
    index().on(t.reporterId),
    index("reports_by_photo")
      .on(sql`(reported_deal ->> 'photoKey')`)
      .where(sql`reported_deal is not null`),
  ],
);

/** One for each restaurant account. Which account holds a restaurant stands on the restaurant. */
export const claims = pgTable(
  "claims",
  {
    userId: userReference().primaryKey(),
    restaurantId: integer()
      .notNull()
      .references(() => restaurants.id, { onDelete: "cascade" }),
    note: text(),
    /** What the account gave, kept for when it comes to hold the restaurant. A holder's stand on the restaurant. */
    ownerAddress: text(),
    menuUrl: text(),
    releasedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.createdAt, t.userId), index().on(t.restaurantId)],
);

const formerUser = () => uuid().references(() => users.id, { onDelete: "set null" });

/** It holds ids alone, so nothing of a deleted deal or account stays here. */
export const moderationLog = pgTable(
  "moderation_log",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    moderatorId: formerUser(),
    action: text({ enum: LOGGED_ACTIONS }).notNull(),
    dealId: integer(),
    restaurantId: integer(),
    userId: formerUser(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.createdAt, t.id), index().on(t.moderatorId), index().on(t.userId)],
);

/** All that is kept of a suspended user who deleted their account. */
export const suspendedMailboxes = pgTable("suspended_mailboxes", {
  keyedHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
