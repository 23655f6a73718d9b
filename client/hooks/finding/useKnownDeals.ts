import { useMemo } from "react";

import { type StoredDeals, useDealStore } from "@/stores/deals";
import type { VisibilityContext } from "@/utils/visibility";

import { useDelayedWhenCovered } from "../ui/useDelayedWhenCovered";
import { useVisibilityContext } from "./useVisibilityContext";

/** What Map and List are made from. It is one value, so that its parts are never shown out of step. */
export interface KnownDeals extends Pick<StoredDeals, "deals" | "area"> {
  visibility: VisibilityContext;
}

/** Its component renders at each change, even while covered, so it should only hand the value on. */
export function useKnownDeals(): KnownDeals {
  const { deals, area } = useDealStore();
  const visibility = useVisibilityContext();
  return useDelayedWhenCovered(useMemo(() => ({ deals, area, visibility }), [deals, area, visibility]));
}
