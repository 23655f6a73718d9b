import { type Point, roundPoint } from "@student-deals/shared/rules/geo";
import { shorterQueries } from "@student-deals/shared/rules/search/partial";
import { useLayoutEffect, useMemo } from "react";

import { isInArea, useDealStore } from "@/stores/deals";
import { showPartialMatch, useAskedFilters, useRadius } from "@/stores/filters";
import { searchDeals } from "@/utils/visibility";

import { useLeftOutQuery } from "./useLeftOut";
import { useVisibilityContext } from "./useVisibilityContext";

/** When nothing in the radius matches the whole search, puts the most of it that does in its place. */
export function usePartialMatch(centre: Point) {
  const dealFilters = useAskedFilters();
  const radius = useRadius();
  const { lat, lng } = roundPoint(centre);
  const filters = useMemo(() => ({ lat, lng, radius, ...dealFilters }), [lat, lng, radius, dealFilters]);
  const deals = useDealStore((state) => state.deals);
  const hasCopy = useDealStore(({ area }) => isInArea(filters, area));
  const visibility = useVisibilityContext();

  const asked = filters.q;
  const { findsNothing, onDevice } = useMemo(() => {
    const finds = (q: string) => searchDeals(deals, { ...filters, q }, visibility).length > 0;
    const isEmpty = asked !== undefined && !finds(asked);
    return {
      findsNothing: isEmpty,
      onDevice: isEmpty && hasCopy ? shorterQueries(asked).find(finds) : undefined,
    };
  }, [asked, deals, filters, hasCopy, visibility]);
  // The server also knows of deals beyond the device's copy.
  const fromServer = useLeftOutQuery(filters, findsNothing).data?.partialQuery ?? undefined;

  const shown = findsNothing ? (onDevice ?? fromServer) : undefined;
  useLayoutEffect(() => showPartialMatch(asked, shown), [asked, shown]);
  return { asked, shown };
}
