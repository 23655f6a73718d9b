import { VOTE_KINDS } from "@student-deals/shared/contracts/deals";
import { DEAL_CATEGORIES, type DealCategory } from "@student-deals/shared/rules/categories";
import type { Hours } from "@student-deals/shared/rules/hours";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { userReference, users } from "./accounts";
import { instant, tsvector } from "./columns";

export const dealCategory = pgEnum("deal_category", DEAL_CATEGORIES);

export const restaurants = pgTable(
  "restaurants",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    words: tsvector().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    timeZone: text().notNull(),
    /** False once its last deal is deleted or removed by a moderator, until it has another. */
    suggested: boolean().notNull().default(true),
    /** What the owner gave. Both are shown only while the owner is in good standing. */
    ownerAddress: text(),
    menuUrl: text(),
    ownerId: uuid().references(() => users.id),
    ownerConfirmedAt: instant(),
    mergedInto: integer().references((): AnyPgColumn => restaurants.id),
    /** True when `import-map` added it. */
    fromMap: boolean().notNull().default(false),
    /** From an imported map. It stands in for the menu link while there is no owner. */
    website: text(),
    /** When an owner or a moderator last corrected or merged it. No import changes it after that. */
    correctedAt: instant(),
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

export interface SheetContent {
  title: string;
  description: string | null;
  priceCents: number | null;
  category: DealCategory;
  alsoCategory: DealCategory | null;
  hours: Hours | null;
  moreHours: Hours[];
  expiresAt: string | null;
  sourceUrl: string | null;
}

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
    priceCents: integer(),
    category: dealCategory().notNull(),
    alsoCategory: dealCategory(),
    /** Null for an imported deal. */
    photoKey: text(),
    sourceUrl: text(),
    /** An imported deal's restaurant and content as the sheet last gave them, whatever was corrected since. */
    sheetPlace: text(),
    sheetContent: json().$type<SheetContent>(),
    official: boolean().notNull(),
    hours: json().$type<Hours>(),
    moreHours: json().$type<Hours[]>().notNull().default([]),
    expiresAt: instant(),
    endedByPoster: boolean().notNull().default(false),
    removedBy: text({ enum: ["votes", "moderator", "restaurant"] }),
    removedAt: instant(),
    appealedAt: instant(),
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
    index().on(t.lastConfirmedAt),
    index()
      .on(t.removedAt, t.id)
      .where(sql`removed_at is not null`),
  ],
);

export const dealReference = () =>
  integer()
    .notNull()
    .references(() => deals.id, { onDelete: "cascade" });

/** Each user's one standing vote on a deal. */
export const votes = pgTable(
  "votes",
  {
    dealId: dealReference(),
    userId: userReference().notNull(),
    kind: text({ enum: VOTE_KINDS }).notNull(),
    /** True for a Gone vote cast since the deal's last reset. */
    counted: boolean().notNull(),
    resetAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.dealId, t.userId] }), index().on(t.userId)],
);
