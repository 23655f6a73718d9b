import { accountApi } from "@student-deals/shared/contracts/account";
import { restaurantsApi } from "@student-deals/shared/contracts/restaurants";

import { call } from "@/api/call";
import { idsOf } from "@/data/deals";
import { useDealStore } from "@/stores/deals";
import { newestFirst } from "@/utils/dealGroups";

import { useDealPages } from "../deals/useDealPages";
import { useLiveDeals } from "../deals/useLiveDeals";
import { useKey, useLiveQuery } from "../useLiveQuery";
import { usePages } from "../usePages";

export const useMyStats = () =>
  useLiveQuery({ queryKey: useKey("stats"), queryFn: ({ signal }) => call(accountApi.stats, { signal }) });

export const useMyClaim = () =>
  useLiveQuery({
    queryKey: useKey("claim"),
    queryFn: ({ signal }) => call(restaurantsApi.ownClaim, { signal }),
  });

/** The user's own deals in any status, newest first. */
export function useMyDeals(userId: string) {
  const { pages, polledIds, ...source } = useDealPages(useKey("myDeals"), (cursor, signal) =>
    call(accountApi.deals, { query: { cursor }, signal }),
  );
  const stored = useDealStore((state) => state.deals);
  const own = newestFirst([...stored.values()].filter(({ poster }) => poster.id === userId));
  useLiveDeals(idsOf(own), polledIds);
  return { deals: pages || own.length > 0 ? own : undefined, ...source };
}

export const usePointEvents = () =>
  usePages(useKey("points"), (cursor, signal) => call(accountApi.points, { query: { cursor }, signal }));
