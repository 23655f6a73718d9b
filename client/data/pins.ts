import { type AreaFilters, findingApi } from "@student-deals/shared/contracts/finding";

import { call } from "@/api/call";
import type { Box } from "@/utils/camera";

import { catchUpArea } from "./area";
import { queryClient } from "./queryClient";

/**
 * The pins in a box, or without one, in the whole radius. Each box has its own query, so a late answer for an
 * earlier view can never replace a newer one.
 */
export const pinsQuery = (key: unknown[], filters: AreaFilters, bbox?: Box) => ({
  queryKey: [...key, filters, bbox],
  queryFn: async ({ signal }: { signal: AbortSignal }) => {
    const answer = await call(findingApi.pins, { query: { ...filters, bbox }, signal });
    if (answer.areas.length === 0) catchUpArea(answer.pins, filters, bbox);
    return answer;
  },
});

/** Ahead of the map's own query, which takes the answer, or shows what went wrong. */
export function askForPins(key: unknown[], filters: AreaFilters, bbox?: Box): void {
  queryClient.query(pinsQuery(key, filters, bbox)).catch(() => undefined);
}
