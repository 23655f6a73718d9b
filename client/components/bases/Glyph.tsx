import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { palette } from "@/config";

export type GlyphName = keyof typeof Ionicons.glyphMap;

export interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** Always decorative: the words or the label beside it carry the meaning. */
export function Glyph({ name, size = 20, color = palette.ink }: GlyphProps) {
  // The box holds the space while the font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
