import { minuteOfWeek } from "@student-deals/shared/rules/hours";

import { dateTimeText } from "@/utils/timeText";

import { lazyChunk } from "../bases/lazyChunk";
import type { LazyScreenName } from "./lazyScreen";

const screens = lazyChunk(() => import("./lazyScreens"));

export const lazyScreen = (name: LazyScreenName) => screens.component<object>((all) => all[name]);

const AFTER_FIRST_PINS_MS = 500;

/** For once the first pins are drawn. Fetches the other screens' code, so that no tap waits for it. */
export function preloadScreens(): void {
  setTimeout(() => {
    screens.preload();
    // The first use of a time zone loads the browser's whole zone database, and the first date its library.
    minuteOfWeek(Date.now(), "America/New_York");
    dateTimeText(new Date().toISOString(), Date.now());
  }, AFTER_FIRST_PINS_MS);
}
