import { QueryClient } from "@tanstack/react-query";

import { isClientError, isUnreachable } from "@/api/errors";
import { timing } from "@/config";
import { useAccount } from "@/stores/account";

/** Kinds whose data is pages of deals. */
export const DEAL_LIST_KINDS = ["sections", "restaurant", "myDeals", "removedDeals"] as const;

export type QueryKind =
  | (typeof DEAL_LIST_KINDS)[number]
  | "appSettings"
  | "pins"
  | "nearbyPins"
  | "leftOut"
  | "live"
  | "places"
  | "deal"
  | "stash"
  | "me"
  | "stats"
  | "points"
  | "hiddenDeals"
  | "blocked"
  | "reports"
  | "suspended";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Calls are always tried: the system's idea of being offline is often wrong, and an answer settles it.
      networkMode: "always",
      gcTime: timing.cacheLifetimeMs,
      retry: (failures, error) => failures < 1 && !isClientError(error) && !isUnreachable(error),
    },
    mutations: { networkMode: "always" },
  },
});

export const GUEST_SCOPE = "guest";

/** Every key starts with its kind and its account, so that one account never reads another's answers. */
export function useKey(kind: QueryKind, ...rest: unknown[]): unknown[] {
  return [kind, useAccount(({ user }) => user?.id ?? GUEST_SCOPE), ...rest];
}

export const ofKinds = (...kinds: QueryKind[]) => ({
  predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => kinds.some((kind) => kind === queryKey[0]),
});

export const refresh = (...kinds: QueryKind[]) => queryClient.invalidateQueries(ofKinds(...kinds));

/** Cached answers under a key prefix, the latest first. */
export function cachedAnswers<Data>(prefix: unknown[]): { key: readonly unknown[]; data: Data }[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: prefix, predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ queryKey, state }) => ({ key: queryKey, data: state.data as Data }));
}
