import { type Area, type AreaFilters, findingApi, type Pin } from "@student-deals/shared/contracts/finding";
import { hashKey, replaceEqualDeep, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { call, withRequestTime } from "@/api/call";
import { isUnreachable } from "@/api/errors";
import { timing } from "@/config";
import { knownDeals } from "@/data/cachedDeals";
import { cachedAnswers, queryClient, useKey } from "@/data/queryClient";
import { useMarks } from "@/stores/marks";
import type { Box } from "@/utils/camera";
import { discountPins, isInRadius, pinsOfGroups } from "@/utils/visibility";

import { useOnRefocus } from "../device/useForeground";
import { useSections } from "./useSections";
import { useVisibilityContext } from "./useVisibilityContext";

interface PinsAnswer {
  pins: Pin[];
  areas: Area[];
  askedAt: number;
}

const kindOfDeal = ({ lat, lng, radius, ...dealFilters }: AreaFilters) => hashKey([dealFilters]);

/** While loading, the last pins stay. Offline, the fullest answer for the same kind of deal does. */
function standInFor(prefix: unknown[], filters: AreaFilters, isOffline: boolean): PinsAnswer | undefined {
  const answers = cachedAnswers<PinsAnswer>(prefix);
  if (!isOffline) return answers[0]?.data;
  const usefulPins = ({ pins }: PinsAnswer) => pins.filter((pin) => isInRadius(pin, filters)).length;
  return answers
    .filter(({ key }) => kindOfDeal(key[2] as AreaFilters) === kindOfDeal(filters))
    .map(({ data }) => data)
    .sort((a, b) => usefulPins(b) - usefulPins(a))[0];
}

/** Keeps the same array for as long as its contents are the same, so that nothing is built again. */
function useStableValue<Value>(value: Value): Value {
  const [steady, setSteady] = useState(value);
  const next = useMemo(() => replaceEqualDeep(steady, value), [steady, value]);
  if (next !== steady) setSteady(next);
  return next;
}

/** Each box has its own query, so a late answer for an earlier view can never replace a newer one. */
export function usePins(filters: AreaFilters, bbox: Box) {
  "use no memo"; // It reads the cache, which the compiler cannot see change.
  const prefix = useKey("pins");
  const queryKey = [...prefix, filters, bbox];
  const reload = () => void queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
  const isFocused = useOnRefocus(reload);
  const { data, error, isFetching } = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      withRequestTime(() => call(findingApi.pins, { query: { ...filters, bbox }, signal })),
    refetchInterval: isFocused && timing.liveRefreshMs,
  });
  const isOffline = isUnreachable(error);
  const answer = data ?? standInFor(prefix, filters, isOffline);

  // Fetching the list now makes its tab instant, and gives the pins their deals when offline.
  const { groups } = useSections(filters);
  const visibility = useVisibilityContext();
  const marks = useMarks((state) => state.marks);

  const current = useMemo((): (Pin | Area)[] => {
    if (!answer) return isOffline ? pinsOfGroups(groups ?? []) : [];
    const known = new Map(marks.flatMap(({ deal }) => (deal ? [[deal.id, deal] as const] : [])));
    knownDeals().forEach(({ deal }) => known.set(deal.id, deal));
    const points = [...discountPins(answer, [...known.values()], filters, visibility), ...answer.areas];
    return answer === data ? points : points.filter((point) => isInRadius(point, filters));
  }, [answer, data, isOffline, groups, marks, filters, visibility]);

  return {
    points: useStableValue(current),
    /** False while the pins on show belong to an earlier query. */
    isCurrent: data !== undefined,
    hasNoDeals: groups?.length === 0,
    error,
    isFetching,
    reload,
  };
}
