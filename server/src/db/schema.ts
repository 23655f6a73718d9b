import type { SignUp } from "@student-deals/shared/contracts/account";
import { VOTE_KINDS } from "@student-deals/shared/contracts/deals";
import { REPORT_REASONS } from "@student-deals/shared/contracts/moderation";
import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import type { Hours } from "@student-deals/shared/rules/hours";
import type { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";
import {
  bit,
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

const instant = () => timestamp({ withTimezone: true, precision: 3 });
const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });
const int4multirange = customType<{ data: string }>({ dataType: () => "int4multirange" });
const userReference = () => uuid().references(() => users.id, { onDelete: "cascade" });
const dealReference = () =>
  integer()
    .notNull()
    .references(() => deals.id, { onDelete: "cascade" });

export const dealCategory = pgEnum("deal_category", DEAL_CATEGORIES);

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** Moderators are named in the settings, not here. */
    role: text({ enum: ["student", "restaurant"] }).notNull(),
    displayName: text().notNull(),
    points: integer().notNull().default(0),
    votesCast: integer().notNull().default(0),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    check("users_points_not_negative", sql`points >= 0`),
    index()
      .on(t.suspendedAt, t.id)
      .where(sql`suspended_at is not null`),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: userReference().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

export const signInLinks = pgTable(
  "sign_in_links",
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    signUp: json().$type<SignUp>().notNull(),
    spent: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.email)],
);

export const restaurants = pgTable(
  "restaurants",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    nameKey: text().notNull(),
    words: tsvector().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    timeZone: text().notNull(),
    /** False once a moderator removes its last deal, until it has another. */
    suggested: boolean().notNull().default(true),
    /** What the owner gave. Both are shown only while the owner is in good standing. */
    ownerAddress: text(),
    menuUrl: text(),
    ownerId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  (t) => [
    index("restaurants_by_position").using("gist", sql`point(lng, lat)`),
    index("restaurants_by_name_length").on(sql`length(name)`, t.id),
    index().using("gin", t.words),
    uniqueIndex()
      .on(t.ownerId)
      .where(sql`owner_id is not null`),
  ],
);

export const deals = pgTable(
  "deals",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    restaurantId: integer()
      .notNull()
      .references(() => restaurants.id),
    posterId: userReference().notNull(),
    title: text().notNull(),
    description: text(),
    category: dealCategory().notNull(),
    photoKey: text().notNull(),
    official: boolean().notNull(),
    hours: json().$type<Hours>(),
    expiresAt: instant(),
    endedByPoster: boolean().notNull().default(false),
    removedBy: text({ enum: ["votes", "moderator"] }),
    removedAt: instant(),
    held: boolean().notNull().default(false),
    goneCount: smallint().notNull().default(0),
    lastConfirmedAt: instant().notNull(),
    createdAt: instant().notNull(),
    editedAt: instant(),
  },
  (t) => [
    uniqueIndex().on(t.photoKey),
    index().on(t.restaurantId, t.id),
    index().on(t.posterId, t.createdAt, t.id),
    index()
      .on(t.removedAt, t.id)
      .where(sql`removed_at is not null`),
  ],
);

/** What finding reads: one narrow row for each deal that is neither removed nor held. `relist` writes it. */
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

/** Each user's one standing vote on a deal. */
export const votes = pgTable(
  "votes",
  {
    dealId: dealReference(),
    userId: userReference().notNull(),
    kind: text({ enum: VOTE_KINDS }).notNull(),
    /** True for a Gone vote cast since the deal's last reset. */
    counted: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.dealId, t.userId] }), index().on(t.userId)],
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
export const firstAnswers = pgTable(
  "first_answers",
  {
    userId: userReference().notNull(),
    key: text().notNull(),
    answer: json().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.key] })],
);

export const favorites = pgTable(
  "favorites",
  {
    userId: userReference().notNull(),
    dealId: dealReference(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.dealId] }), index().on(t.dealId)],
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

export const reports = pgTable(
  "reports",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    dealId: dealReference(),
    reporterId: uuid().references(() => users.id),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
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
    index().on(t.reporterId),
  ],
);

/** Photos that no deal has taken yet. */
export const uploads = pgTable(
  "uploads",
  {
    photoKey: text().primaryKey(),
    userId: userReference().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

/** Files to delete. A transaction cannot undo a deletion, so it notes it here and the files go afterwards. */
export const discards = pgTable("discards", {
  name: text().primaryKey(),
  kind: text({ enum: ["photo", "mailbox"] }).notNull(),
  dueAt: instant().notNull(),
});
