import { useWindowDimensions } from "react-native";

import { LEAST_ROOMY_REMS } from "@/config";

const REM = 16;

/** Whether text is so large for this screen that what stands side by side should stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (REM * fontScale) < LEAST_ROOMY_REMS;
}
