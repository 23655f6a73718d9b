import { useWindowDimensions } from "react-native";

import { COMPACT_BELOW_REMS } from "@/config";

const REM = 16;

/** Whether text is so large for this screen that what stands side by side should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (REM * fontScale) < COMPACT_BELOW_REMS;
}
