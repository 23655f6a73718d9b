import { findingApi } from "@student-deals/shared/contracts/finding";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { call } from "@/api/call";
import { boxToQuery, type Camera, type Size } from "@/utils/camera";
import { indexPins } from "@/utils/clusters";
import { markersInView } from "@/utils/markers";

import { useKey } from "../useLiveQuery";

/** The restaurants in view, to judge a position by where the map has no streets. */
export function useNearbyPins(camera: Camera, size: Size) {
  const bbox = boxToQuery(camera, size);
  const [lng, lat] = bbox;
  const { data } = useQuery({
    queryKey: useKey("nearbyPins", bbox),
    queryFn: ({ signal }) => call(findingApi.pins, { query: { lat, lng, radius: "all", bbox }, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return useMemo(
    () => markersInView(indexPins(data?.pins ?? []), { camera, size }).filter(({ places }) => places === 1),
    [data, camera, size],
  );
}
