import { roundPoint } from "@student-deals/shared/rules/geo";
import { skipToken } from "@tanstack/react-query";

import { timing } from "@/config";
import { copyArea } from "@/data/area";
import { useCentre } from "@/stores/searchLocation";

import { useBriefly } from "../ui/useBriefly";
import { useKey, useLiveQuery } from "../useLiveQuery";

/** Leaves time to draw the first pins or rows. */
const START_DELAY_MS = 400;

/** Keeps the deals around the search centre on the device, whatever the filters are. */
export function useAreaCopy(isWanted: boolean, staleTime = timing.areaRefreshMs) {
  const exact = useCentre();
  const centre = exact && roundPoint(exact);
  const isWaiting = useBriefly(isWanted, START_DELAY_MS);
  return useLiveQuery({
    queryKey: useKey("area", centre),
    queryFn: centre ? ({ signal }) => copyArea(centre, signal) : skipToken,
    enabled: isWanted && !isWaiting && centre !== null,
    staleTime,
    gcTime: 0,
  });
}
