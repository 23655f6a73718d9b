import { type AreaFilters, findingApi } from "@student-deals/shared/contracts/finding";
import { matchesFilters } from "@student-deals/shared/rules/filters";
import { useQuery } from "@tanstack/react-query";

import { call } from "@/api/call";
import { useKey } from "@/data/queryClient";
import { useMarks } from "@/stores/marks";
import { isInRadius } from "@/utils/visibility";

import { useVisibilityContext } from "./useVisibilityContext";

/** Why a search is empty: how many matches are hidden, and the nearest one beyond the radius. */
export function useLeftOut(filters: AreaFilters) {
  const { data } = useQuery({
    queryKey: useKey("leftOut", filters),
    queryFn: ({ signal }) => call(findingApi.leftOut, { query: filters, signal }),
    gcTime: 0,
  });
  const { marks, now } = useVisibilityContext();
  const unsentHides = useMarks((state) => state.marks).filter(
    ({ kind, on, syncedAt, deal }) =>
      kind === "hide" &&
      on &&
      syncedAt === null &&
      deal &&
      isInRadius(deal.restaurant, filters) &&
      matchesFilters(deal, filters, now),
  );
  const nearest = data?.nearest;
  return {
    hiddenCount: (data?.hiddenCount ?? 0) + unsentHides.length,
    nearest:
      nearest && !marks.isHiddenOrBlocked(nearest) && !isInRadius(nearest.restaurant, filters)
        ? nearest
        : null,
  };
}
