import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import { type Point, roundPoint } from "@student-deals/shared/rules/geo";
import { useMemo } from "react";

import { useDealFilters, useRadius } from "@/stores/filters";

import { useDelayedWhenCovered } from "../ui/useDelayedWhenCovered";

/** What Map and List both ask for. */
export function useAreaFilters(centre: Point): AreaFilters {
  const dealFilters = useDelayedWhenCovered(useDealFilters());
  const radius = useRadius();
  const { lat, lng } = roundPoint(centre);
  return useMemo(() => ({ lat, lng, radius, ...dealFilters }), [lat, lng, radius, dealFilters]);
}
