import { type DealFilters, findingApi } from "@student-deals/shared/contracts/finding";
import { useMemo } from "react";

import { call } from "@/api/call";
import { isRefusal } from "@/api/failure";
import { matchesFilters, visibleDeals } from "@/utils/visibility";

import { knownDeals } from "../cache/cachedDeals";
import { useKey } from "../cache/queryClient";
import { usePages } from "../cache/usePages";
import { useOutlook } from "./useOutlook";

export const ALL_DEALS: DealFilters = {};

/** One restaurant's visible deals. Those already on the device show until the answer is in. */
export function useRestaurantDeals(id: string, filters: DealFilters) {
  const outlook = useOutlook();
  const { pages, ...paging } = usePages(useKey("restaurant", id, filters), async (cursor, signal) => {
    const page = await call(findingApi.atRestaurant, { path: { id }, query: { ...filters, cursor }, signal });
    return { ...page, deals: page.deals.map((deal) => ({ ...deal, restaurant: page.restaurant })) };
  });
  const wasRefused = isRefusal(paging.error);

  const deals = useMemo(() => {
    if (pages) return visibleDeals(pages, outlook);
    const known = [...knownDeals().values()]
      .filter(({ deal }) => deal.restaurant.id === id && matchesFilters(deal, filters, outlook.now))
      .sort((a, b) => Date.parse(b.deal.createdAt) - Date.parse(a.deal.createdAt))
      .map(({ deal, askedAt }) => ({ deals: [deal], askedAt, nextCursor: null }));
    const standIn = visibleDeals(known, outlook);
    return standIn.length > 0 && !wasRefused ? standIn : undefined;
  }, [pages, outlook, id, filters, wasRefused]);

  return { restaurant: pages?.[0]?.restaurant ?? deals?.[0]?.restaurant, deals, ...paging };
}
