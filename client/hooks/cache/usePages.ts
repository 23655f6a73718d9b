import { useInfiniteQuery } from "@tanstack/react-query";

import { stamped } from "@/api/call";

import { isShallow } from "./cachedDeals";

/** Any list that the server pages by cursor. */
export function usePages<Page extends { nextCursor: string | null }>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => stamped(() => fetchPage(pageParam ?? undefined, signal)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: isShallow,
  });
  return {
    pages: query.data?.pages,
    error: query.error,
    hasMore: query.hasNextPage,
    reload: () => query.refetch(),
    reloadIfShallow: () => {
      if (isShallow({ state: query })) void query.refetch({ cancelRefetch: false });
    },
    /** Waits for a running refresh rather than cancelling it. */
    loadMore: async () => {
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
