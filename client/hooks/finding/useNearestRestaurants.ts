import { findingApi, type Place } from "@student-deals/shared/contracts/finding";
import { milesBetween, type Point, roundPoint } from "@student-deals/shared/rules/geo";

import { call } from "@/api/call";

import { useKey, useLiveQuery } from "../useLiveQuery";

// Farther off, the nearest is unlikely to be the one that is meant.
const NEAREST = { count: 4, miles: 5 };

/** The restaurants nearest to a point, with or without deals. */
export function useNearestRestaurants(point: Point | null): Place[] {
  const query = { q: "", kind: ["restaurant" as const], ...(point && roundPoint(point)) };
  const { data } = useLiveQuery({
    queryKey: useKey("places", query),
    queryFn: ({ signal }) => call(findingApi.places, { query, signal }),
    enabled: point !== null,
    staleTime: 0,
  });
  if (!point || !data) return [];
  // The server knows the point only to about a block.
  return data.places
    .filter((place) => milesBetween(point, place) <= NEAREST.miles)
    .sort((a, b) => milesBetween(point, a) - milesBetween(point, b))
    .slice(0, NEAREST.count);
}
