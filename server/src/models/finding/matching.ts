import type { AreaFilters, DealFilters, SectionOrder } from "@student-deals/shared/contracts/finding";
import { MINUTES_PER_DAY } from "@student-deals/shared/rules/hours";
import { type SQL, sql } from "drizzle-orm";

import { allOf, timeParam, conditionFence } from "../../db/sql";
import type { Db } from "../../db/types";
import { isVisible, type Tested, type Viewer } from "../visibility";
import { areRare, hasWordsStarting, listingHasWords } from "./words";

function isOnAt(now: Date): SQL {
  const wallClock = sql`(${timeParam(now)} at time zone time_zone)`;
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
export const matchingListings = (
  viewer: Viewer,
  filters: DealFilters,
  now: Date,
  among = sql`listings`,
  tested: Tested = "many",
) =>
  sql`(select * from ${among} where ${conditionFence(passesFilters(filters, now), isVisible(viewer, now, tested))})`;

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
  /** The same rows from the index of words. Null within a radius, which has only so many deals to look through. */
  byWords: SQL | null;
  /** Whether `byWords` is likely to cost less than a walk through the wanted order. */
  isRare: boolean;
}

type OrderedSearch = AreaFilters & { sort: SectionOrder };

/**
 * Tests for the listings that speak for a walk. By age, one word is enough, since the index reads every listing
 * that has any. A walk by distance costs ten times more a row and has no limit, so it must not look for fries
 * under Coffee, nor for hours that are on only in some far time zone.
 */
const favoursWalk = ({ sort, q, category, onNow }: OrderedSearch, now: Date) =>
  sort === "newest"
    ? allOf(hasWordsStarting(q, "some"))
    : allOf(hasWordsStarting(q), passesFilters({ category }, now), onNow && sql`on_minutes is null`);

export async function findMatches(
  db: Db,
  viewer: Viewer,
  filters: OrderedSearch,
  now: Date,
): Promise<Matches> {
  const usesIndex = filters.radius === "all" && !!hasWordsStarting(filters.q);
  return {
    all: matchingListings(viewer, filters, now, sql`listings`, "few"),
    among: (listings) => matchingListings(viewer, filters, now, listings),
    byWords: usesIndex ? matchingByWords(viewer, filters, now) : null,
    isRare: usesIndex && (await areRare(db, "listings", favoursWalk(filters, now))),
  };
}
