import type { AreaFilters, DealFilters } from "@student-deals/shared/contracts/finding";
import { type Point, roundPoint } from "@student-deals/shared/rules/geo";
import { useMemo } from "react";

import { useFilters, useRadius } from "@/stores/filters";

export function useDealFilters(): DealFilters {
  const categories = useFilters((filters) => filters.categories);
  const search = useFilters((filters) => filters.search);
  const onNow = useFilters((filters) => filters.onNow);
  return useMemo(
    () => ({
      category: categories.length > 0 ? categories : undefined,
      q: search || undefined,
      onNow: onNow || undefined,
    }),
    [categories, search, onNow],
  );
}

/** What Map and List both ask for. */
export function useAreaFilters(centre: Point): AreaFilters {
  const dealFilters = useDealFilters();
  const radius = useRadius();
  const { lat, lng } = roundPoint(centre);
  return useMemo(() => ({ lat, lng, radius, ...dealFilters }), [lat, lng, radius, dealFilters]);
}
