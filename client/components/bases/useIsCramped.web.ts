import { useSyncExternalStore } from "react";

import { LEAST_ROOMY_REMS } from "@/config";

// In a media query, a rem is the browser's own text size.
const roomy = matchMedia(`(min-width: ${LEAST_ROOMY_REMS}rem)`);

function subscribe(onChange: () => void) {
  roomy.addEventListener("change", onChange);
  return () => roomy.removeEventListener("change", onChange);
}

export const useIsCramped = () => useSyncExternalStore(subscribe, () => !roomy.matches);
