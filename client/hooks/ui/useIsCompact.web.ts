import { useSyncExternalStore } from "react";

import { COMPACT_BELOW_REMS } from "@/config";

// In a media query, a rem is the browser's own text size.
const wideEnough = matchMedia(`(min-width: ${COMPACT_BELOW_REMS}rem)`);

function subscribe(onChange: () => void) {
  wideEnough.addEventListener("change", onChange);
  return () => wideEnough.removeEventListener("change", onChange);
}

export const useIsCompact = () => useSyncExternalStore(subscribe, () => !wideEnough.matches);
