import { minuteOfWeek } from "@student-deals/shared/rules/hours";

import { ofKinds, queryClient } from "@/hooks/cache/queryClient";

import { loadedLater } from "../bases/loadedLater";
import { leaflet } from "../map/MapCanvas.web";
import type { LaterScreenName } from "./laterScreen";

const screens = loadedLater(() => import("./laterScreens"));

export const laterScreen = (name: LaterScreenName) => screens.component<object>((all) => all[name]);

const AFTER_FIRST_PINS_MS = 1000;

/** Fetches the map's code now, and the other screens' once the first pins are up, so that no tap waits for them. */
export function loadScreensAhead() {
  leaflet.preload();
  const stopWaiting = queryClient.getQueryCache().subscribe(({ query }) => {
    if (!ofKinds("pins").predicate(query) || query.state.status !== "success") return;
    stopWaiting();
    setTimeout(() => {
      screens.preload();
      // The first use of a time zone loads the browser's data on all of them.
      minuteOfWeek(Date.now(), "America/New_York");
    }, AFTER_FIRST_PINS_MS);
  });
}
