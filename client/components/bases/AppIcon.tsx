import Ionicons from "@expo/vector-icons/Ionicons";

import { palette } from "@/config";

import { Box } from "./Box";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the words or the label beside it carry the meaning. */
export function AppIcon({ name, size = 20, color = palette.ink }: AppIconProps) {
  // The box holds the space while the font loads.
  return (
    <Box aria-hidden style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}>
      <Ionicons name={name} size={size} color={color} />
    </Box>
  );
}
