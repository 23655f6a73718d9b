import { useSyncExternalStore } from "react";

import { readClock, subscribeToClock } from "@/stores/clock";

/** One ticking clock for every age, countdown and expiry on screen. */
export const useNow = () => useSyncExternalStore(subscribeToClock, readClock);
