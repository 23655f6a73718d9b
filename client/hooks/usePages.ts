import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

/** A refresh asks for every loaded page, so a list scrolled further than this is not polled. */
const MAX_POLLED_PAGES = 3;

/** A list that the server pages by cursor, and whose rows are not the device's deals. */
export function usePages<Page extends { nextCursor: string | null }>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>,
) {
  const { data, error, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > MAX_POLLED_PAGES ? Infinity : 0),
  });
  return {
    pages: data?.pages,
    error,
    hasMore: hasNextPage,
    reload: () => refetch(),
    loadMore: async () => hasNextPage && fetchNextPage(),
  };
}
