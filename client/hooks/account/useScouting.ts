import { scoutsApi } from "@student-deals/shared/contracts/scouts";
import type { Point } from "@student-deals/shared/rules/geo";

import { call } from "@/api/call";
import { idsOf } from "@/data/deals";
import { storeDeals, useDealStore } from "@/stores/deals";
import { isVisible } from "@/utils/visibility";

import { useAreaFilters } from "../finding/useAreaFilters";
import { useVisibilityContext } from "../finding/useVisibilityContext";
import { useKey, useLiveQuery } from "../useLiveQuery";

/** Undefined until the server has answered. */
export function useDealsToCheck(centre: Point) {
  const { lat, lng, radius, hideAlcohol } = useAreaFilters(centre);
  const query = { lat, lng, radius, hideAlcohol };
  const { data: ids } = useLiveQuery({
    queryKey: useKey("toCheck", query),
    queryFn: async ({ signal }) => {
      const { deals } = await call(scoutsApi.toCheck, { query, signal });
      storeDeals(deals);
      return idsOf(deals);
    },
  });
  const stored = useDealStore(({ deals }) => deals);
  const visibility = useVisibilityContext();
  return ids?.flatMap((id) => stored.get(id) ?? []).filter((deal) => isVisible(deal, visibility));
}

/** Undefined until the server has answered. */
export function useTopScouts(centre: Point) {
  const { lat, lng, radius } = useAreaFilters(centre);
  const query = { lat, lng, radius };
  const { data } = useLiveQuery({
    queryKey: useKey("topScouts", query),
    queryFn: ({ signal }) => call(scoutsApi.top, { query, signal }),
  });
  const { blocked } = useVisibilityContext();
  return data?.scouts.filter(({ id }) => !blocked.has(id));
}
