import { minuteOfWeek } from "@student-deals/shared/rules/hours";

import { ofKinds, queryClient } from "@/data/queryClient";

import { lazyChunk } from "../bases/lazyChunk";
import { leaflet } from "../map/MapCanvas.web";
import type { LazyScreenName } from "./lazyScreen";

const screens = lazyChunk(() => import("./lazyScreens"));

export const lazyScreen = (name: LazyScreenName) => screens.component<object>((all) => all[name]);

const AFTER_FIRST_PINS_MS = 1000;

/** Fetches the map's code now, and the other screens' once the first pins are up, so that no tap waits for them. */
export function preloadScreens() {
  leaflet.preload();
  const stopWaiting = queryClient.getQueryCache().subscribe(({ query }) => {
    if (!ofKinds("pins").predicate(query) || query.state.status !== "success") return;
    stopWaiting();
    setTimeout(() => {
      screens.preload();
      // Warms up Intl: the first use of a time zone loads the browser's whole zone database.
      minuteOfWeek(Date.now(), "America/New_York");
    }, AFTER_FIRST_PINS_MS);
  });
}
