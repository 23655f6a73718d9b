import { Platform, useWindowDimensions } from "react-native";

const REM = 16;
const LEAST_ROOMY_REMS = 17;

/** Whether text is so large for this screen that what stands side by side should stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  // A browser tells its text size only through the root's font.
  const rem =
    Platform.OS === "web" ? parseFloat(getComputedStyle(document.documentElement).fontSize) : REM * fontScale;
  return width / rem < LEAST_ROOMY_REMS;
}
