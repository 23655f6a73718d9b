import { useAccount } from "./account";
import { useDraft } from "./draft";
import { useMarks } from "./marks";
import { usePreferences } from "./preferences";
import { useSearchLocation } from "./searchLocation";
import { useStash } from "./stash";

// Named here, since a store that only a later download imports would not exist yet at the start.
const STORES = [useAccount, useDraft, useMarks, usePreferences, useStash, useSearchLocation];

/** Nothing may be written before this settles, or it would replace what is stored. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(STORES.map(async (store) => store.persist.rehydrate()));
}
