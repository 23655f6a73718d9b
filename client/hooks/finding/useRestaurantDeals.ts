import { findingApi } from "@student-deals/shared/contracts/finding";
import { type DealFilters, matchesFilters } from "@student-deals/shared/rules/filters";
import { useMemo } from "react";

import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { knownDeals } from "@/data/cachedDeals";
import { useKey } from "@/data/queryClient";
import { visibleDeals } from "@/utils/visibility";

import { usePages } from "../usePages";
import { useVisibilityContext } from "./useVisibilityContext";

/** One restaurant's visible deals. Those already on the device show until the answer is in. */
export function useRestaurantDeals(id: string, filters: DealFilters) {
  const visibility = useVisibilityContext();
  const { pages, ...paging } = usePages(useKey("restaurant", id, filters), async (cursor, signal) => {
    const page = await call(findingApi.atRestaurant, { path: { id }, query: { ...filters, cursor }, signal });
    return { ...page, deals: page.deals.map((deal) => ({ ...deal, restaurant: page.restaurant })) };
  });
  const wasRefused = isClientError(paging.error);

  const deals = useMemo(() => {
    if (pages) return visibleDeals(pages, visibility);
    const known = [...knownDeals().values()]
      .filter(({ deal }) => deal.restaurant.id === id && matchesFilters(deal, filters, visibility.now))
      .sort((a, b) => Date.parse(b.deal.createdAt) - Date.parse(a.deal.createdAt))
      .map(({ deal, askedAt }) => ({ deals: [deal], askedAt, nextCursor: null }));
    const standIn = visibleDeals(known, visibility);
    return standIn.length > 0 && !wasRefused ? standIn : undefined;
  }, [pages, visibility, id, filters, wasRefused]);

  return { restaurant: pages?.[0]?.restaurant ?? deals?.[0]?.restaurant, deals, ...paging };
}
