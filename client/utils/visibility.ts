import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isOnlyAlcohol } from "@student-deals/shared/rules/categories";
import { type DealFilters, matchesFilters } from "@student-deals/shared/rules/filters";
import { isInRadius } from "@student-deals/shared/rules/geo";
import { statusAt } from "@student-deals/shared/rules/status";

import type { Marks } from "./marks";

export interface VisibilityContext {
  hidden: ReadonlySet<string>;
  blocked: ReadonlySet<string>;
  hidesAlcohol: boolean;
  now: number;
}

export const visibilityOf = (
  { hide, block }: Marks,
  now: number,
  hidesAlcohol = false,
): VisibilityContext => ({
  hidden: new Set(hide),
  blocked: new Set(block),
  hidesAlcohol,
  now,
});

export const isLive = (deal: Deal, now: number) => statusAt(deal, now) === "active" && !deal.held;

export const isHiddenOrBlocked = (deal: Deal, { hidden, blocked, hidesAlcohol }: VisibilityContext) =>
  hidden.has(deal.id) || blocked.has(deal.poster.id) || (hidesAlcohol && isOnlyAlcohol(deal));

/** The one test of whether a deal shows on the map and in lists. */
export const isVisible = (deal: Deal, visibility: VisibilityContext) =>
  isLive(deal, visibility.now) && !isHiddenOrBlocked(deal, visibility);

export const visibleMatches = (deals: Deal[], filters: DealFilters, visibility: VisibilityContext) =>
  deals.filter(matchesFilters(filters, visibility.now)).filter((deal) => isVisible(deal, visibility));

/** What Map and List show of the device's deals. */
export function searchDeals(deals: Map<string, Deal>, filters: AreaFilters, visibility: VisibilityContext) {
  const matches = visibleMatches([...deals.values()], filters, visibility);
  return matches.filter(({ restaurant }) => isInRadius(restaurant, filters));
}
