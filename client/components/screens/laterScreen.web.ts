import { ofKinds, queryClient } from "@/hooks/cache/queryClient";

import { loadedLater } from "../bases/loadedLater";
import type { LaterScreenName } from "./laterScreen";

const screens = loadedLater(() => import("./laterScreens"));

// Fetched once the first pins are up, so that the first tap on another screen does not wait for it.
const PRELOAD_AFTER_MS = 1000;
const stopWaiting = queryClient.getQueryCache().subscribe(({ query }) => {
  if (!ofKinds("pins").predicate(query) || query.state.status !== "success") return;
  stopWaiting();
  setTimeout(screens.preload, PRELOAD_AFTER_MS);
});

export const laterScreen = (name: LaterScreenName) => screens.component<object>((all) => all[name]);
