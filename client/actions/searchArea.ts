import { findingApi } from "@student-deals/shared/contracts/finding";
import { type Point, roundPoint } from "@student-deals/shared/rules/geo";

import { call } from "@/api/call";
import { searchAround, useSearchLocation } from "@/stores/searchLocation";

/** Moves the search centre at once, and names it by its town when the server says which that is. */
export async function searchArea(point: Point): Promise<void> {
  searchAround({ ...point, name: "this area" });
  const unnamed = useSearchLocation.getState().place;
  const answer = await call(findingApi.places, {
    query: { q: "", kind: ["city"], ...roundPoint(point) },
  }).catch(
    // Offline, the centre simply stays unnamed.
    () => undefined,
  );
  const town = answer?.places[0];
  if (town && useSearchLocation.getState().place === unnamed) searchAround({ ...point, name: town.name });
}
