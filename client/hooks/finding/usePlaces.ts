import { findingApi, type Place } from "@student-deals/shared/contracts/finding";
import { type Point, roundPoint } from "@student-deals/shared/rules/geo";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { call } from "@/api/call";
import { timing } from "@/config";
import { useCentre } from "@/stores/searchLocation";
import { cleanSearch } from "@/utils/cleanSearch";

import { useKey } from "../useLiveQuery";

export const TOWN_KINDS: Place["kind"][] = ["landmark", "city", "zip"];

const SHORTEST_QUERY = 2;

/** Suggestions for what is being typed. Leave `strict` on where that may be food or a restaurant, not only a town. */
export function usePlaces(
  typed: string,
  kind?: Place["kind"][],
  { strict = true, near }: { strict?: boolean; near?: Point | null } = {},
) {
  const text = cleanSearch(typed);
  const [q] = useDebounce(text, timing.typingSettleMs);
  const searchCentre = useCentre();
  const centre = near ?? searchCentre;
  const query = { q, kind, strict, ...(centre && roundPoint(centre)) };
  const isAsking = text.length >= SHORTEST_QUERY;
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: useKey("places", query),
    queryFn: ({ signal }) => call(findingApi.places, { query, signal }),
    enabled: q.length >= SHORTEST_QUERY,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    places: (isAsking && data?.places) || [],
    /** The suggestions belong to exactly what is typed now. */
    isSettled: isAsking && q === text && data !== undefined && !isPlaceholderData,
    error: isAsking ? error : null,
    reload: refetch,
  };
}
