import { findingApi } from "@student-deals/shared/contracts/finding";
import { roundPoint } from "@student-deals/shared/rules/geo";
import { keepPreviousData, queryOptions, useQuery } from "@tanstack/react-query";

import { call } from "@/api/call";
import { queryClient } from "@/data/queryClient";
import { useCentre } from "@/stores/searchLocation";
import type { RestaurantChoice } from "@/utils/dealForm";
import { deviceTimeZone } from "@/utils/scheduleForm";

import { useKey } from "../useLiveQuery";

/**
 * The time zone of the restaurant being chosen. Until the server has said, `timeZone` is a guess that is good
 * enough to show, and `confirmTimeZone` waits for the answer.
 */
export function useTimeZone({ id, position }: RestaurantChoice, known?: string) {
  const centre = useCentre();
  const point = position ?? centre;
  const query = point && roundPoint(point);
  const options = queryOptions({
    queryKey: useKey("timeZone", id ?? query),
    queryFn: async ({ signal }) => {
      if (id) return (await call(findingApi.atRestaurant, { path: { id }, signal })).restaurant.timeZone;
      return query ? (await call(findingApi.timeZone, { query, signal })).timeZone : deviceTimeZone();
    },
    staleTime: "static",
  });
  const { data } = useQuery({ ...options, enabled: !known, placeholderData: keepPreviousData });
  return {
    timeZone: known ?? data ?? deviceTimeZone(),
    confirmTimeZone: async () => known ?? queryClient.query(options),
  };
}
