import { useInfiniteQuery } from "@tanstack/react-query";

import { withRequestTime } from "@/api/call";
import { isShallow } from "@/data/cachedDeals";

/** Any list that the server pages by cursor. */
export function usePages<Page extends { nextCursor: string | null }>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>,
) {
  const { data, error, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => withRequestTime(() => fetchPage(pageParam ?? undefined, signal)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: isShallow,
  });
  const pages = data?.pages;
  return {
    pages,
    error,
    hasMore: hasNextPage,
    reload: () => refetch(),
    reloadIfShallow: () => {
      if (isShallow({ state: { data } })) void refetch({ cancelRefetch: false });
    },
    loadMore: async () => {
      if (!hasNextPage) return;
      // During a refresh, the first call only waits for it.
      const first = await fetchNextPage({ cancelRefetch: false });
      const gotNoMore = (first.data?.pages.length ?? 0) <= (pages?.length ?? 0);
      if (gotNoMore && first.hasNextPage && !first.isFetchNextPageError)
        await fetchNextPage({ cancelRefetch: false });
    },
  };
}
