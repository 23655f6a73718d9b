import { type AreaFilters, findingApi } from "@student-deals/shared/contracts/finding";
import type { FilterName } from "@student-deals/shared/rules/filters";
import { isInRadius } from "@student-deals/shared/rules/geo";

import { call } from "@/api/call";
import { storeDeals, useDealStore } from "@/stores/deals";
import { sectionsOf } from "@/utils/dealGroups";
import { NO_MARKS } from "@/utils/marks";
import { isHiddenOrBlocked, searchDeals, visibilityOf } from "@/utils/visibility";

import { useKey, useLiveQuery } from "../useLiveQuery";
import { useVisibilityContext } from "./useVisibilityContext";

export function useLeftOutQuery(filters: AreaFilters, enabled = true) {
  return useLiveQuery({
    queryKey: useKey("leftOut", filters),
    queryFn: async ({ signal }) => {
      const { nearest, ...answer } = await call(findingApi.leftOut, { query: filters, signal });
      if (nearest) storeDeals([nearest]);
      return answer;
    },
    enabled,
    gcTime: 0,
  });
}

/** Why a search is empty: how many matches are hidden, the nearest one beyond the radius, and what each filter costs. */
export function useLeftOut(filters: AreaFilters) {
  const serverCount = useLeftOutQuery(filters).data?.hiddenCount ?? 0;
  const deals = useDealStore((state) => state.deals);
  const visibility = useVisibilityContext();
  const matches = searchDeals(
    deals,
    { ...filters, radius: "all", hideAlcohol: false },
    visibilityOf(NO_MARKS, visibility.now),
  );
  const hidden = matches.filter(
    (deal) => isHiddenOrBlocked(deal, visibility) && isInRadius(deal.restaurant, filters),
  );
  const beyond = matches.filter(
    (deal) => !isHiddenOrBlocked(deal, visibility) && !isInRadius(deal.restaurant, filters),
  );
  return {
    hiddenCount: Math.max(serverCount, hidden.length),
    nearest: sectionsOf(beyond, "nearest", filters)[0]?.deals[0] ?? null,
    countWithout: (name: FilterName) =>
      searchDeals(deals, { ...filters, [name]: undefined }, visibility).length,
  };
}
