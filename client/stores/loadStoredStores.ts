import { useAccount } from "./account";
import { useDraft } from "./draft";
import { useMarks } from "./marks";
import { usePreferences } from "./preferences";
import { useStash } from "./stash";
import { useWhereabouts } from "./whereabouts";

// Named here, since a store that only a later download imports would not exist yet at the start.
const STORES = [useAccount, useDraft, useMarks, usePreferences, useStash, useWhereabouts];

/** Nothing may be written before this settles, or it would replace what is stored. */
export async function loadStoredStores(): Promise<void> {
  await Promise.all(STORES.map(async (store) => store.persist.rehydrate()));
}
