// The first pins are asked for before the map is drawn, so that it can open straight on them.
import type { ResponseOf } from "@student-deals/shared/contracts/endpoint";
import type { Area, AreaFilters, findingApi, Pin } from "@student-deals/shared/contracts/finding";
import type { Point } from "@student-deals/shared/rules/geo";
import { useEffect, useEffectEvent, useState } from "react";

import { askForPins, pinsQuery } from "@/data/pins";
import { queryClient } from "@/data/queryClient";

import { useKey } from "../useLiveQuery";
import { useAreaFilters } from "./useAreaFilters";

export function useAskForFirstPins(centre: Point): void {
  const filters = useAreaFilters(centre);
  const key = useKey("pins");
  const ask = useEffectEvent(() => {
    // With no radius the question needs a box, which only a measured map knows.
    if (filters.radius !== "all") askForPins(key, filters);
  });
  useEffect(() => ask(), []);
}

/** Empty unless the answer came before the map's first render. */
export function useFirstPins(filters: AreaFilters): (Pin | Area)[] {
  const key = useKey("pins");
  const [points] = useState(() => {
    const answer = queryClient.getQueryData<ResponseOf<typeof findingApi.pins>>(
      pinsQuery(key, filters).queryKey,
    );
    return answer ? [...answer.pins, ...answer.areas] : [];
  });
  return points;
}
