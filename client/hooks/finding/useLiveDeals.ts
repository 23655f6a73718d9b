import { findingApi } from "@student-deals/shared/contracts/finding";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { useQuery } from "@tanstack/react-query";

import { call } from "@/api/call";
import { timing } from "@/config";
import { rewriteListedDeals } from "@/data/cachedDeals";
import { useKey } from "@/data/queryClient";

/** Keeps the rows on screen true with one small call, however many pages the list has loaded. */
export function useLiveDeals(shownIds: string[], isShowing: boolean): void {
  const ids = shownIds.slice(0, PAGE_SIZES.lookup);
  useQuery({
    queryKey: useKey("live", ids),
    queryFn: async ({ signal }) => {
      const { deals } = await call(findingApi.lookup, { query: { ids }, signal });
      const fresh = new Map(deals.map((deal) => [deal.id, deal]));
      rewriteListedDeals(
        (deal) => (ids.includes(deal.id) ? (fresh.get(deal.id) ?? null) : deal),
        ["sections", "restaurant"],
      );
      return deals.length;
    },
    enabled: isShowing && ids.length > 0,
    refetchInterval: timing.liveRefreshMs,
    gcTime: 0,
  });
}
