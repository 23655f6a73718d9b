import { Platform, type ScaledSize, useWindowDimensions } from "react-native";

const REM = 16;
const LEAST_ROOMY_REMS = 17;

// A browser tells its text size only through the root's font. Asking restyles the page, so it is asked once a resize.
const browserRems = new WeakMap<ScaledSize, number>();

function remIn(window: ScaledSize): number {
  if (Platform.OS !== "web") return REM * window.fontScale;
  const rem = browserRems.get(window) ?? parseFloat(getComputedStyle(document.documentElement).fontSize);
  browserRems.set(window, rem);
  return rem;
}

/** Whether text is so large for this screen that what stands side by side should stack. */
export function useIsCramped(): boolean {
  const window = useWindowDimensions();
  return window.width / remIn(window) < LEAST_ROOMY_REMS;
}
