import { loadedLater } from "../bases/loadedLater";
import type { LaterScreenName } from "./laterScreen";

const screens = loadedLater(() => import("./laterScreens"));

// Fetched once the map is up, so that the first tap on another screen does not wait for it.
const PRELOAD_AFTER_MS = 2000;
setTimeout(screens.preload, PRELOAD_AFTER_MS);

export const laterScreen = (name: LaterScreenName) => screens.component<object>((all) => all[name]);
