import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

import { onStoredByOtherTab } from "@/services/browser";

/**
 * A store that lives on the device, once it is listed in `loadPersistedStores`.
 * Each has a key of its own, so none can outgrow the others' room.
 */
export function persistedStore<State extends object>(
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
  onStoredByOtherTab(name, () => void store.persist.rehydrate());
  return store;
}
