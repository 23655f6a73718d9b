import type { Deal } from "@student-deals/shared/contracts/shapes";
import { useInfiniteQuery } from "@tanstack/react-query";

import { idsOf } from "@/data/deals";
import { queryClient } from "@/data/queryClient";
import { storeDeals } from "@/stores/deals";

import { useLiveQuery } from "../useLiveQuery";

/**
 * Fills the deal store from a list that the server pages; the rows are then read from the store.
 * Only the first page is polled, however many are loaded.
 */
export function useDealPages<Page extends { deals: Deal[]; nextCursor: string | null }>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>,
  enabled = true,
) {
  async function load(cursor: string | undefined, signal: AbortSignal) {
    const { deals, ...page } = await fetchPage(cursor, signal);
    storeDeals(deals);
    return { ...page, ids: idsOf(deals) };
  }
  const first = useLiveQuery({ queryKey, queryFn: ({ signal }) => load(undefined, signal), enabled });
  const secondCursor: string | null = first.data?.nextCursor ?? null;
  const laterKey = [...queryKey, "later"];
  const later = useInfiniteQuery({
    queryKey: laterKey,
    queryFn: ({ pageParam, signal }) => load(pageParam ?? undefined, signal),
    initialPageParam: secondCursor,
    getNextPageParam: (page): string | null => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
  // A query's result is new at each render, so the pages depend on its data alone.
  const laterPages = later.data?.pages;
  const pages = first.data && [first.data, ...(laterPages ?? [])];
  const hasMore = Boolean(pages?.at(-1)?.nextCursor);
  return {
    pages,
    /** The deals that each poll brings. Any other row on screen needs `useLiveDeals`. */
    polledIds: first.data?.ids,
    error: first.error ?? later.error,
    hasMore,
    reload: () => Promise.all([first.refetch(), queryClient.resetQueries({ queryKey: laterKey })]),
    loadMore: async () => hasMore && later.fetchNextPage({ cancelRefetch: false }),
  };
}
