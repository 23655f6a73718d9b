// The filters of shared/rules/filters.ts, as conditions on a row of `listings`.
import { CAMPUS_LIST } from "@student-deals/shared/rules/campusList";
import type { DealCategory } from "@student-deals/shared/rules/categories";
import { type DealFilters, mapFilters } from "@student-deals/shared/rules/filters";
import { readQuery } from "@student-deals/shared/rules/search/query";
import { CONFIRMATION_HOLDS_MS } from "@student-deals/shared/rules/status";
import { type SQL, sql } from "drizzle-orm";

import { subqueryFence } from "../../db/planner";
import { allOf, timeParam } from "../../db/sql";
import { after } from "../../services/clock";
import { isOnNow, matchesDay } from "./schedule";
import { hasSearchWords } from "./words";

/** Votes are kept on the deal, so that voting never rewrites a listing. */
const needsCheck = (now: Date) =>
  sql`exists ${subqueryFence(sql`select from deals where deals.id = deal_id
    and (gone_count > 0 or last_confirmed_at <= ${timeParam(after(now, -CONFIRMATION_HOLDS_MS))}
      or (deals.poster_id = ${CAMPUS_LIST.id} and last_confirmed_at <= deals.created_at))`)}`;

function hasCategory(categories: DealCategory[]) {
  const chosen = sql`${`{${categories.join()}}`}::deal_category[]`;
  return sql`(category = any(${chosen}) or also_category = any(${chosen}))`;
}

const conditionsOf = (filters: DealFilters, now: Date): SQL[] =>
  mapFilters(filters, {
    category: hasCategory,
    q: (query) => allOf(passesFilters(readQuery(query).filters, now), hasSearchWords(query)),
    onNow: () => isOnNow(now),
    day: (day) => matchesDay(day, now),
    maxPriceCents: (most) => sql`price_cents <= ${most}`,
    needsCheck: () => needsCheck(now),
    hideAlcohol: () => sql`(category <> 'alcohol' or also_category is not null)`,
  });

// `and` stops at false but not at null, which a deal with no price or second category gives.
export const passesFilters = (filters: DealFilters, now: Date) =>
  allOf(...conditionsOf(filters, now).map((condition) => sql`(${condition}) is true`));

export const isFiltered = (filters: DealFilters, now: Date) => conditionsOf(filters, now).length > 0;
