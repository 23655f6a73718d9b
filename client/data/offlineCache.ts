import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { timing } from "@/config";

import { SHALLOW_PAGES } from "./cachedDeals";
import { GUEST_SCOPE, ofKinds, queryClient, type QueryKind } from "./queryClient";

/** Android cannot read back a stored value over 2 MB. */
export const CACHE_BYTES = 1_500_000;

/** How many answers of each kind are kept, in memory and on the device. */
const KEPT: Partial<Record<QueryKind, number>> = {
  appSettings: 1,
  sections: 4,
  pins: 4,
  stats: 1,
  myDeals: 1,
  restaurant: 20,
  deal: 40,
};

type StoredQuery = PersistedClient["clientState"]["queries"][number];

function withFirstPages(query: StoredQuery): StoredQuery {
  const { data } = query.state as { data: { pages?: unknown[]; pageParams?: unknown[] } };
  const firstPages = data.pages && {
    pages: data.pages.slice(0, SHALLOW_PAGES),
    pageParams: data.pageParams?.slice(0, SHALLOW_PAGES),
  };
  const state = { ...query.state, data: firstPages ?? data, error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, status: "success" } };
}

// The cache is saved after every call, and most answers in it have not changed since the last time.
const encodings = new WeakMap<object, { queryHash: string; json: string; bytes: number }>();

function encode(query: StoredQuery) {
  const data = query.state.data as object;
  const known = encodings.get(data);
  if (known?.queryHash === query.queryHash) return known;
  const json = JSON.stringify(withFirstPages(query));
  const encoding = { queryHash: query.queryHash, json, bytes: new TextEncoder().encode(json).length };
  encodings.set(data, encoding);
  return encoding;
}

/** Keeps the latest answer of each kind, then the second latest of each, and so on while they fit. */
export function serializeCache(client: PersistedClient): string {
  const latestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const ranked = Object.entries(KEPT)
    .flatMap(([kind, kept]) =>
      latestFirst
        .filter(({ queryKey }) => queryKey[0] === kind)
        .slice(0, kept)
        .map((query, rank) => ({ ...encode(query), rank })),
    )
    .sort((a, b) => a.rank - b.rank);

  let room = CACHE_BYTES;
  const queries = ranked.flatMap(({ json, bytes }) => {
    if (bytes > room) return [];
    room -= bytes;
    return json;
  });
  const { buster, timestamp } = client;
  const clientState = `{"mutations":[],"queries":[${queries.join(",")}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${clientState}}`;
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "cache",
  serialize: serializeCache,
});

export const persistOptions = {
  persister,
  maxAge: timing.cacheLifetimeMs,
  dehydrateOptions: {
    // A failed refresh leaves the last answer in place, and that is just what an offline start needs.
    shouldDehydrateQuery: ({ state }: { state: { data: unknown } }) => state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

/** Panning makes a new query each time; without this they would pile up for as long as the app runs. */
export function dropSurplusAnswers(): void {
  const cache = queryClient.getQueryCache();
  for (const [kind, kept] of Object.entries(KEPT)) {
    cache
      .findAll({ queryKey: [kind] })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(kept)
      .filter((query) => query.getObserversCount() === 0)
      .forEach((query) => cache.remove(query));
  }
}

/** Erases every answer that was not given to this account. */
export async function keepOnlyAnswersOf(userId: string | undefined): Promise<void> {
  const isShared = ofKinds("appSettings").predicate;
  queryClient.removeQueries({
    predicate: (query) => !isShared(query) && query.queryKey[1] !== (userId ?? GUEST_SCOPE),
  });
  await persister.removeClient();
}
