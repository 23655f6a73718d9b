import type { DealFilters } from "@student-deals/shared/rules/filters";
import { useMemo } from "react";

import { isUnreachable } from "@/api/errors";
import { fetchDealsAt } from "@/data/deals";
import { useDealStore } from "@/stores/deals";
import { newestFirst } from "@/utils/dealGroups";
import { visibleMatches } from "@/utils/visibility";

import { useDealPages } from "../deals/useDealPages";
import { useKey } from "../useLiveQuery";
import { useVisibilityContext } from "./useVisibilityContext";

/** One restaurant's visible deals, newest first. Undefined until the device or the server has anything to say. */
export function useRestaurantDeals(id: string, filters: DealFilters) {
  const { pages, ...source } = useDealPages(useKey("restaurant", id, filters), (cursor, signal) =>
    fetchDealsAt(id, { ...filters, cursor }, signal),
  );
  const answered = pages?.[0]?.restaurant;
  // The server's id wins, since the link of a restaurant that was merged leads to the other one.
  const restaurantId = answered?.id ?? id;
  const stored = useDealStore((state) => state.deals);
  const visibility = useVisibilityContext();
  const here = useMemo(
    () => [...stored.values()].filter((deal) => deal.restaurant.id === restaurantId),
    [stored, restaurantId],
  );
  const deals = useMemo(
    () => newestFirst(visibleMatches(here, filters, visibility)),
    [here, filters, visibility],
  );
  const isKnown =
    answered !== undefined || deals.length > 0 || (here.length > 0 && isUnreachable(source.error));
  return { restaurant: answered ?? here[0]?.restaurant, deals: isKnown ? deals : undefined, ...source };
}
