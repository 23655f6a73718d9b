import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist, type PersistOptions, type StateStorage } from "zustand/middleware";

import { onStoredByOtherTab } from "@/services/browser";

interface Options<State> extends Pick<PersistOptions<State, Partial<State>>, "partialize" | "merge"> {
  storage?: StateStorage;
  /** The first turns version 1 into version 2, and so on. A field that is only added needs none. */
  migrations?: ((stored: never) => object)[];
}

/** A store that lives on the device under its own key and version, once it is listed in `loadPersistedStores`. */
export function persistedStore<State extends object>(
  name: string,
  initial: State,
  { storage = AsyncStorage, migrations = [], ...options }: Options<State> = {},
) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: migrations.length + 1,
      migrate: (stored, version) =>
        migrations.slice(version - 1).reduce((state, step) => step(state as never), stored) as Partial<State>,
      skipHydration: true,
      storage: createJSONStorage<Partial<State>>(() => storage),
      ...options,
    }),
  );
  onStoredByOtherTab(name, () => void store.persist.rehydrate());
  return store;
}
