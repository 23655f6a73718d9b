import AsyncStorage from "@react-native-async-storage/async-storage";

import { useAccount } from "./account";
import { storeDeals, storeMissing, upgradeDeals, useDealStore } from "./deals";
import { loadDeals, writeDeals } from "./dealStorage";
import { useDraft } from "./draft";
import { useSearch } from "./filters";
import type { FirstStash } from "./firstRelease";
import { useMarkStore } from "./marks";
import { usePreferences } from "./preferences";
import { useSearchLocation } from "./searchLocation";

// Named here, since a store that only a later download imports would not exist yet at the start.
const STORES = [useAccount, useDraft, useMarkStore, usePreferences, useSearch, useSearchLocation];

/** The first release kept saved deals whole, under a key of their own. */
function adoptFirstStash(stored: string): void {
  const { saved } = (JSON.parse(stored) as { state: FirstStash }).state;
  const idsOf = (entries: typeof saved) => entries.map(({ deal }) => deal.id);
  const { confirmed, signedOut } = useMarkStore.getState();
  const owned = useAccount.getState().user ? [] : saved.filter(({ ownerId }) => ownerId !== null);
  const accountId = owned[0]?.ownerId;
  storeDeals(upgradeDeals(saved.map(({ deal }) => deal)));
  storeMissing(idsOf(saved.filter(({ deal, absent }) => absent && !confirmed.hide.includes(deal.id))));
  useMarkStore.setState({
    confirmed: { ...confirmed, save: idsOf(saved) },
    signedOut: accountId ? { outbox: [], ...signedOut, accountId, saved: idsOf(owned) } : signedOut,
  });
}

/** Nothing may be written before this settles, or it would replace what is stored. */
export async function loadPersistedStores(): Promise<void> {
  // Deals that cannot be read are fetched again.
  await loadDeals().catch(() => undefined);
  const loaded = useDealStore.getState();
  await Promise.all(STORES.map(async (store) => store.persist.rehydrate()));
  const firstStash = await AsyncStorage.getItem("stash");
  if (firstStash) adoptFirstStash(firstStash);
  // An upgrade moves deals from other stores into this one.
  if (useDealStore.getState() !== loaded) await writeDeals();
  if (firstStash) await AsyncStorage.removeItem("stash");
}
