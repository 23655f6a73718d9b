import type { AreaFilters, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { DealFilters } from "@student-deals/shared/rules/filters";
import { type SQL, sql } from "drizzle-orm";

import { conditionFence, subqueryFence } from "../../db/planner";
import { allOf } from "../../db/sql";
import type { Db } from "../../db/types";
import { isVisible, type Viewer } from "../visibility";
import { isFiltered, passesFilters } from "./filters";
import { areRare, hasSearchWords, isOneWord, LONGEST_SCAN } from "./words";

/** The listings that the viewer can see and the filters let through, as a table. */
export const matchingListings = (viewer: Viewer, filters: DealFilters, now: Date, among = sql`listings`) =>
  sql`(select * from ${among} where ${conditionFence(passesFilters(filters, now), isVisible(viewer, now))})`;

/** The same rows, fetched at once: through the word index, or with no words, in the table's own order. */
export function matchingAtOnce(viewer: Viewer, filters: DealFilters, now: Date) {
  const withWords = subqueryFence(sql`select * from listings where ${allOf(hasSearchWords(filters.q))}`);
  return matchingListings(viewer, filters, now, sql`${withWords} listings`);
}

/** A search's matching listings, as tables for each way that an order may read them. */
export interface Matches {
  /** For looking up one restaurant's matches. */
  all: SQL;
  /** The matches among some listings, given as a table that is named `listings`. */
  among: (listings: SQL) => SQL;
  /** All of them, in no order. Null where a scan in page order costs less. */
  atOnce: SQL | null;
  /** Whether a scan in page order is unlikely to fill a page soon. */
  isRare: boolean;
  /** How many listings to scan in page order before turning to `atOnce`. */
  longestScan: number;
}

type OrderedSearch = AreaFilters & { sort: SectionOrder };

/**
 * What to count in the sample that chooses between `atOnce` and a scan. A scan by distance has no limit,
 * so it needs matches to be common at any hour.
 */
const sampleCondition = ({ sort, onNow, ...filters }: OrderedSearch, now: Date) =>
  allOf(passesFilters(filters, now), sort === "nearest" && onNow && sql`on_minutes is null`);

export async function findMatches(
  db: Db,
  viewer: Viewer,
  filters: OrderedSearch,
  now: Date,
): Promise<Matches> {
  const hasWords = hasSearchWords(filters.q);
  const isAnywhere = filters.radius === "all" && isFiltered(filters, now);
  // A radius is quick to scan, and the index beats that only for one rare word: it reads common ones nationwide.
  const isRare = isAnywhere
    ? await areRare(db, "listings", sampleCondition(filters, now))
    : !!hasWords && isOneWord(filters.q) && (await areRare(db, "listings", hasWords));
  return {
    all: matchingListings(viewer, filters, now),
    among: (listings) => matchingListings(viewer, filters, now, listings),
    atOnce: isRare || (isAnywhere && hasWords) ? matchingAtOnce(viewer, filters, now) : null,
    isRare,
    longestScan: isRare && hasWords ? 0 : LONGEST_SCAN,
  };
}
