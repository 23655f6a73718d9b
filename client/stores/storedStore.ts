import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

import { onStoredByOtherTab } from "@/services/browser";

const loaders: (() => Promise<void> | void)[] = [];

/** A store that lives on the device. Each has a key of its own, so none can outgrow the others' room. */
export function storedStore<State extends object>(
  name: string,
  initial: State,
  storage: StateStorage = AsyncStorage,
) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => storage),
    }),
  );
  loaders.push(() => store.persist.rehydrate());
  onStoredByOtherTab(name, () => void store.persist.rehydrate());
  return store;
}

/** Nothing may be written before this settles, or it would replace what is stored. */
export async function loadStoredStores(): Promise<void> {
  await Promise.all(loaders.map(async (load) => load()));
}
