import type { AreaFilters, DealFilters, SectionOrder } from "@student-deals/shared/contracts/finding";
import { MINUTES_PER_DAY } from "@student-deals/shared/rules/hours";
import { type SQL, sql } from "drizzle-orm";

import { allOf, moment, rowByRow } from "../../db/sql";
import type { Db } from "../../db/types";
import { isVisible, type Viewer } from "../visibility";
import { areRare, hasWordsStarting, listingHasWords } from "./words";

function isOnAt(now: Date): SQL {
  const wallClock = sql`(${moment(now)} at time zone time_zone)`;
  return sql`(on_minutes is null or on_minutes @> (date_part('dow', ${wallClock}) * ${MINUTES_PER_DAY}
    + floor(date_part('epoch', ${wallClock}::time) / 60))::int)`;
}

/** Tests a row of `listings`. */
export const passesFilters = ({ category, q, onNow }: DealFilters, now: Date) =>
  allOf(
    !!category?.length && sql`category = any(${`{${category.join()}}`}::deal_category[])`,
    listingHasWords(q),
    onNow && isOnAt(now),
  );

/** The listings that the viewer can see and the filters let through, as a table. */
export const matchingListings = (viewer: Viewer, filters: DealFilters, now: Date, among = sql`listings`) =>
  sql`(select * from ${among} where ${rowByRow(passesFilters(filters, now), isVisible(viewer, now))})`;

/** The same, fetched from the index of words. Only for filters that have some. */
export const matchingByWords = (viewer: Viewer, { q, ...filters }: DealFilters, now: Date) =>
  matchingListings(
    viewer,
    filters,
    now,
    sql`(select * from listings where ${hasWordsStarting(q)} offset 0) listings`,
  );

/** What an order has to work with. */
export interface Matches {
  /** A table, to be entered by restaurant. */
  all: SQL;
  /** The same, drawn from a table that stands in for `listings`. */
  among: (listings: SQL) => SQL;
  /** The same rows, when rare words make them few enough to be fetched at once. */
  few: SQL | null;
}

type OrderedSearch = AreaFilters & { sort: SectionOrder };

/**
 * The listings that a walk can count on. One by distance costs ten times more a row than one by age, so it must
 * not look for fries under Coffee, nor for hours that are on only in some far time zone.
 */
const endsWalk = ({ sort, category, onNow }: OrderedSearch, now: Date) =>
  sort === "nearest" && allOf(passesFilters({ category }, now), onNow && sql`on_minutes is null`);

/** Within a radius there are only so many deals to look through, so only a search of everywhere needs `few`. */
export async function findMatches(
  db: Db,
  viewer: Viewer,
  filters: OrderedSearch,
  now: Date,
): Promise<Matches> {
  const hasWords = filters.radius === "all" && hasWordsStarting(filters.q);
  const isRare = hasWords && (await areRare(db, "listings", allOf(hasWords, endsWalk(filters, now))));
  const among = (listings: SQL) => matchingListings(viewer, filters, now, listings);
  return { all: among(sql`listings`), among, few: isRare ? matchingByWords(viewer, filters, now) : null };
}
