import { type AreaFilters, findingApi, type SectionOrder } from "@student-deals/shared/contracts/finding";
import type { InfiniteData } from "@tanstack/react-query";
import { useMemo } from "react";

import { call } from "@/api/call";
import { isUnreachable } from "@/api/errors";
import { cachedAnswers, useKey } from "@/data/queryClient";
import { useSearch } from "@/stores/filters";
import { type DealPage, groupDeals, narrowPages, stillOn } from "@/utils/visibility";

import { usePages } from "../usePages";
import { useVisibilityContext } from "./useVisibilityContext";

async function fetchSections(
  filters: AreaFilters,
  sort: SectionOrder,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  const { sections, nextCursor } = await call(findingApi.sections, {
    query: { ...filters, sort, cursor },
    signal,
  });
  return {
    deals: sections.flatMap(({ restaurant, deals }) => deals.map((deal) => ({ ...deal, restaurant }))),
    unlisted: Object.fromEntries(
      sections.map(({ restaurant, dealCount, deals }) => [restaurant.id, dealCount - deals.length]),
    ),
    nextCursor,
  };
}

/** The list's restaurant sections. Until its own answer is in, it shows what matches from an earlier one. */
export function useSections(filters: AreaFilters) {
  const order = useSearch((state) => state.order);
  const visibility = useVisibilityContext();
  const prefix = useKey("sections");
  const [kind, account] = prefix;
  const { pages, ...paging } = usePages([...prefix, filters, order], (cursor, signal) =>
    fetchSections(filters, order, cursor, signal),
  );
  const mayStandIn = !paging.error || isUnreachable(paging.error);

  const groups = useMemo(() => {
    if (pages)
      return groupDeals(filters.onNow ? stillOn(pages, visibility.now) : pages, visibility, order, filters);
    if (!mayStandIn) return undefined;
    return cachedAnswers<InfiniteData<DealPage>>([kind, account])
      .map(({ data }) =>
        groupDeals(narrowPages(data.pages, filters, visibility.now), visibility, order, filters),
      )
      .find((standIn) => standIn.length > 0);
  }, [pages, visibility, order, filters, mayStandIn, kind, account]);

  return { groups, order, ...paging };
}
