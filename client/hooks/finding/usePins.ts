import type { Area, AreaFilters, Pin } from "@student-deals/shared/contracts/finding";
import { keepPreviousData } from "@tanstack/react-query";
import { useDeferredValue, useMemo } from "react";

import { pinsQuery } from "@/data/pins";
import { useUnreachable } from "@/stores/connection";
import { isInArea } from "@/stores/deals";
import type { Box } from "@/utils/camera";
import { pinsOf } from "@/utils/dealGroups";
import { withAskedCategory } from "@/utils/pinCategory";
import { searchDeals } from "@/utils/visibility";

import { useBriefly } from "../ui/useBriefly";
import { useKey, useLiveQuery } from "../useLiveQuery";
import { useStableValue } from "../useStableValue";
import { useAreaCopy } from "./useAreaCopy";
import type { KnownDeals } from "./useKnownDeals";
import { useSectionPages } from "./useSections";

const NO_PINS: Pin[] = [];
/** At the start, a quick answer beats making hundreds of pins on the device, which would only hold it up. */
const ANSWER_WAIT_MS = 150;

/** Within the copied area, and everywhere when offline, pins come from the device's deals. The rest are the server's. */
export function usePins(known: KnownDeals, filters: AreaFilters, bbox: Box | undefined) {
  const { data, error, isPlaceholderData, refetch } = useLiveQuery({
    ...pinsQuery(useKey("pins"), filters, bbox),
    placeholderData: keepPreviousData,
    // An answer that is there already was asked for a moment ago, by `useAskForFirstPins`.
    refetchOnMount: false,
  });
  const isAnswered = data !== undefined && !isPlaceholderData;
  const isCopyCurrent = useAreaCopy(data !== undefined).isSuccess;
  const { now } = known.visibility;
  const isCopied = isInArea(filters, known.area);
  const matches = useMemo(() => searchDeals(known.deals, filters, known.visibility), [known, filters]);
  // Offline with no deals to go by, the last answer is still the best there is.
  const isCopyOnly = useUnreachable() && (isCopied || matches.length > 0);
  const answer = isCopyOnly ? undefined : data;
  const isWaiting = useBriefly(!data && !isCopyOnly, ANSWER_WAIT_MS);
  const area = isCopyCurrent ? known.area : null;

  const current = useMemo((): (Pin | Area)[] => {
    if (answer?.areas.length) return answer.areas;
    const inCopy = matches.filter(({ restaurant }) => (answer ? isInArea(restaurant, area) : !isWaiting));
    const beyond = answer?.pins.filter((pin) => !isInArea(pin, area)) ?? [];
    return [...pinsOf(inCopy, now, answer?.pins), ...beyond]
      .map((pin) => withAskedCategory(pin, filters))
      .sort((a, b) => (a.restaurantId < b.restaurantId ? -1 : 1));
  }, [matches, answer, area, now, isWaiting, filters]);

  const points = useStableValue(current);
  const isCurrent = isAnswered || isCopyOnly;
  // An empty view may still have deals outside it, which the list's first page tells.
  const { isSettled } = useSectionPages(filters, isCurrent && points.length === 0);
  const elsewhere = useMemo(
    () => (isCurrent && points.length === 0 ? pinsOf(matches, now) : NO_PINS),
    [isCurrent, points, matches, now],
  );
  // That page's deals reach `known` in a background render.
  const isPageKnown = useDeferredValue(isSettled) && isSettled;
  return {
    points,
    /** While there are no points, the matches that the device knows of outside the view. */
    elsewhere,
    /** False while the server's answer for this view is awaited. */
    isCurrent,
    hasNoDeals: isPageKnown && matches.length === 0,
    error,
    reload: () => void refetch({ cancelRefetch: false }),
  };
}
