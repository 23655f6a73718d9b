import AsyncStorage from "@react-native-async-storage/async-storage";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type Query, QueryClient } from "@tanstack/react-query";

import { isClientError, isUnreachable } from "@/api/errors";
import { timing } from "@/config";
import { isServerBusy } from "@/stores/connection";

/** The first part of a query's key. The second is its account. */
export type QueryKind =
  | "appSettings"
  | "account"
  | "area"
  | "sections"
  | "pins"
  | "restaurant"
  | "lookup"
  | "nearbyPins"
  | "leftOut"
  | "places"
  | "timeZone"
  | "deal"
  | "stats"
  | "myDeals"
  | "points"
  | "updates"
  | "toCheck"
  | "topScouts"
  | "claim"
  | "claims"
  | "log"
  | "reports"
  | "removedDeals"
  | "suspended";

export const GUEST_SCOPE = "guest";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Calls are always tried: the system's idea of being offline is often wrong, and an answer settles it.
      networkMode: "always",
      // `refreshAll` is the one way that queries stay current.
      refetchOnWindowFocus: false,
      gcTime: MINUTE_MS,
      retry: (failures, error) =>
        failures < 1 && !isClientError(error) && !isUnreachable(error) && !isServerBusy(),
    },
    mutations: { networkMode: "always" },
  },
});

export const ofKinds = (...kinds: QueryKind[]) => ({
  predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => kinds.some((kind) => kind === queryKey[0]),
});

// Deals have a store of their own. These few small answers are all else that an offline start needs.
const PERSISTED: QueryKind[] = ["appSettings", "stats", "claim"];
for (const kind of PERSISTED) queryClient.setQueryDefaults([kind], { gcTime: timing.cacheLifetimeMs });
queryClient.setQueryDefaults(["places"], { staleTime: Infinity });

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "cache" }),
  maxAge: timing.cacheLifetimeMs,
  // The first release stored whole lists here.
  buster: "2",
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query) =>
      ofKinds(...PERSISTED).predicate(query) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

/** Asks again for all that is on screen, but for queries within their `staleTime`. A call under way is left to finish. */
const askAgain = () => queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });

/** Left out until a busy server's `Retry-After` has passed. */
export async function poll(): Promise<void> {
  if (!isServerBusy()) await askAgain();
}

/** For after a write or an absence. Calls under way may be out of date already, so they start over. */
export async function refreshAll(): Promise<void> {
  await queryClient.cancelQueries({ type: "active", stale: true });
  await askAgain();
}

/** Asks again whatever the `staleTime`. */
export const refresh = (...kinds: QueryKind[]) => queryClient.invalidateQueries(ofKinds(...kinds));

/** Erases every answer that was not given to this account. */
export function keepOnlyAnswersOf(userId: string | undefined): void {
  const isShared = ofKinds("appSettings").predicate;
  queryClient.removeQueries({
    predicate: (query) => !isShared(query) && query.queryKey[1] !== (userId ?? GUEST_SCOPE),
  });
}
