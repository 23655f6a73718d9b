import { type AreaFilters, findingApi } from "@student-deals/shared/contracts/finding";
import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { useMemo } from "react";

import { call } from "@/api/call";
import { useUnreachable } from "@/stores/connection";
import { isInArea, useDealStore } from "@/stores/deals";
import { useSearch } from "@/stores/filters";
import { sectionsOf } from "@/utils/dealGroups";
import { searchDeals } from "@/utils/visibility";

import { useDealPages } from "../deals/useDealPages";
import { useKey } from "../useLiveQuery";
import { useAreaCopy } from "./useAreaCopy";
import type { KnownDeals } from "./useKnownDeals";

/** Fills the deal store from the list's pages. */
export function useSectionPages(filters: AreaFilters, enabled = true) {
  const order = useSearch((state) => state.order);
  const source = useDealPages(
    useKey("sections", filters, order),
    async (cursor, signal) => {
      const query = { ...filters, sort: order, cursor };
      const { sections, nextCursor } = await call(findingApi.sections, { query, signal });
      return {
        deals: sections.flatMap(({ restaurant, deals }) => deals.map((deal) => ({ ...deal, restaurant }))),
        counts: sections.map(({ restaurant, dealCount }) => [restaurant.id, dealCount] as const),
        nextCursor,
      };
    },
    enabled,
  );
  useAreaCopy(source.pages !== undefined);
  const isOffline = useUnreachable();
  const isCopied = useDealStore(({ area }) => isInArea(filters, area));
  /** Whether no match on the device means that there is none. */
  const isSettled = source.pages !== undefined || (isOffline && isCopied);
  return { ...source, order, isSettled };
}

/** The list's restaurant sections, made from the device's deals whether online or not. */
export function useSections({ deals, area, visibility }: KnownDeals, filters: AreaFilters) {
  const { pages, hasMore, order, isSettled, ...source } = useSectionPages(filters);
  const isOffline = useUnreachable();
  const matches = useMemo(() => searchDeals(deals, filters, visibility), [deals, filters, visibility]);
  const groups = useMemo(() => sectionsOf(matches, order, filters), [matches, order, filters]);

  const counts = new Map(pages?.flatMap((page) => page.counts));
  const isKnown = isSettled || groups.length > 0;
  const isPaging = pages !== undefined && hasMore && !isOffline;
  return {
    ...source,
    groups: isKnown ? groups : undefined,
    order,
    hasMore: isPaging,
    /** Past the loaded pages the device may lack sections, so the list stops there until the next has come. */
    groupLimit: isPaging ? pages.length * PAGE_SIZES.sections : Infinity,
    /** The server's count of a restaurant's deals, where the device may not have them all. */
    dealCountAt: (restaurant: Restaurant) =>
      isOffline || isInArea(restaurant, area) ? 0 : (counts.get(restaurant.id) ?? 0),
  };
}
