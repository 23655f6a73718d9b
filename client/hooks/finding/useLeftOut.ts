import { type AreaFilters, findingApi } from "@student-deals/shared/contracts/finding";

import { call } from "@/api/call";
import { storeDeals, useDealStore } from "@/stores/deals";
import { sectionsOf } from "@/utils/dealGroups";
import { NO_MARKS } from "@/utils/marks";
import { isHiddenOrBlocked, isInRadius, searchDeals, visibilityOf } from "@/utils/visibility";

import { useKey, useLiveQuery } from "../useLiveQuery";
import { useVisibilityContext } from "./useVisibilityContext";

/** Why a search is empty: how many matches are hidden, and the nearest one beyond the radius. */
export function useLeftOut(filters: AreaFilters) {
  const { data: serverCount = 0 } = useLiveQuery({
    queryKey: useKey("leftOut", filters),
    queryFn: async ({ signal }) => {
      const { hiddenCount, nearest } = await call(findingApi.leftOut, { query: filters, signal });
      if (nearest) storeDeals([nearest]);
      return hiddenCount;
    },
    gcTime: 0,
  });
  const deals = useDealStore((state) => state.deals);
  const visibility = useVisibilityContext();
  const matches = searchDeals(deals, { ...filters, radius: "all" }, visibilityOf(NO_MARKS, visibility.now));
  const hidden = matches.filter(
    (deal) => isHiddenOrBlocked(deal, visibility) && isInRadius(deal.restaurant, filters),
  );
  const beyond = matches.filter(
    (deal) => !isHiddenOrBlocked(deal, visibility) && !isInRadius(deal.restaurant, filters),
  );
  return {
    hiddenCount: Math.max(serverCount, hidden.length),
    nearest: sectionsOf(beyond, "nearest", filters)[0]?.deals[0] ?? null,
  };
}
