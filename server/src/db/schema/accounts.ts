import type { SignUp } from "@student-deals/shared/contracts/account";
import type { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";
import { boolean, check, index, integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** The address without its +tag. Gmail also ignores dots, and has a second domain. */
    mailbox: text()
      .notNull()
      .generatedAlwaysAs(
        sql`case when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
          then replace(split_part(split_part(email, '@', 1), '+', 1), '.', '') || '@gmail.com'
          else split_part(split_part(email, '@', 1), '+', 1) || '@' || split_part(email, '@', 2) end`,
      ),
    /** Moderators are named in the settings, not here. */
    role: text({ enum: ["student", "restaurant"] }).notNull(),
    displayName: text().notNull(),
    points: integer().notNull().default(0),
    /** The balance when a level was last celebrated. */
    celebratedPoints: integer().notNull().default(0),
    votesCast: integer().notNull().default(0),
    updatesSeenAt: instant(),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    check("users_points_not_negative", sql`points >= 0`),
    index().on(t.mailbox),
    index()
      .on(t.suspendedAt, t.id)
      .where(sql`suspended_at is not null`),
  ],
);

export const userReference = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: userReference().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

/** The sessions of deleted accounts, tied to nobody, so that their devices learn to erase what they hold. */
export const deletedSessions = pgTable("deleted_sessions", {
  tokenHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const signInLinks = pgTable(
  "sign_in_links",
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    signUp: json().$type<SignUp>().notNull(),
    /** Keyed, since a plain hash of eight digits is undone in seconds. Null until the mail has left. */
    codeHash: text(),
    wrongCodes: integer().notNull().default(0),
    spent: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.email)],
);

/** Append-only, so `dealId` may name a deal that no longer exists. */
export const pointEvents = pgTable(
  "point_events",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference().notNull(),
    amount: integer().notNull(),
    reason: text({ enum: ["post", "vote"] }).notNull(),
    dealId: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId, t.createdAt, t.id)],
);

/** What the daily limits count. It names no deal, so deleting one gives nothing back. */
export const dailyUses = pgTable(
  "daily_uses",
  {
    userId: userReference().notNull(),
    kind: text().$type<keyof typeof DAILY_LIMITS>().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId, t.kind, t.createdAt)],
);

/** The first answer to each request that carried an `Idempotency-Key`. */
export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: userReference().notNull(),
    key: text().notNull(),
    answer: json().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.key] })],
);
