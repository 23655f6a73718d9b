import type { DealViewer } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { InfiniteData } from "@tanstack/react-query";

import type { DealPage } from "@/utils/visibility";

import { DEAL_LIST_KINDS, ofKinds, queryClient, refresh } from "./queryClient";

export interface DealDetail {
  deal: Deal;
  viewer: DealViewer;
  askedAt: number;
}

/** A list refetches page by page, so one scrolled further than this is not refetched unasked. */
export const SHALLOW_PAGES = 3;

const cachedPages = () =>
  queryClient
    .getQueriesData<InfiniteData<DealPage>>(ofKinds("sections", "restaurant", "myDeals"))
    .flatMap(([, data]) => data?.pages ?? []);

/** The freshest copy of every deal on the device, by id. */
export function knownDeals(): Map<string, { deal: Deal; askedAt: number }> {
  const details = queryClient
    .getQueriesData<DealDetail>(ofKinds("deal"))
    .flatMap(([, detail]) => detail ?? []);
  const listed = cachedPages().flatMap(({ deals, askedAt }) => deals.map((deal) => ({ deal, askedAt })));
  return new Map(
    [...listed, ...details].sort((a, b) => a.askedAt - b.askedAt).map((copy) => [copy.deal.id, copy]),
  );
}

/** Rewrites the deals in every cached list at once. `null` takes a deal out. */
export function rewriteListedDeals(rewrite: (deal: Deal) => Deal | null, kinds = [...DEAL_LIST_KINDS]): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(ofKinds(...kinds))) {
    queryClient.setQueryData<InfiniteData<DealPage>>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            deals: page.deals.flatMap((deal) => rewrite(deal) ?? []),
          })),
        },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

export function storeDeal(fresh: Deal, viewer?: Partial<DealViewer>): void {
  rewriteListedDeals((deal) => (deal.id === fresh.id ? fresh : deal));
  queryClient.setQueriesData<DealDetail>(ofKinds("deal"), (detail) =>
    detail?.deal.id === fresh.id
      ? { ...detail, deal: fresh, viewer: { ...detail.viewer, ...viewer } }
      : undefined,
  );
}

export function isShallow({ state }: { state: { data: unknown } }): boolean {
  return ((state.data as InfiniteData<unknown> | undefined)?.pages.length ?? 0) <= SHALLOW_PAGES;
}

/**
 * Asks again for everything that shows deals. When deals only went away, a long list is left as it is,
 * since the app takes them out by itself.
 */
export function refreshDeals(change: "fewer" | "any"): void {
  // Counts cannot be corrected without the server, so no outdated ones are kept to fall back on.
  queryClient.removeQueries({ ...ofKinds("pins"), type: "inactive" });
  void refresh("pins", "leftOut", "restaurant", "stash", "deal", "myDeals");
  void queryClient.invalidateQueries({
    queryKey: ["sections"],
    predicate: (query) => change === "any" || isShallow(query),
  });
}
