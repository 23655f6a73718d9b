import Ionicons from "@expo/vector-icons/Ionicons";

import { palette } from "@/config";

import type { AppIconProps } from "./AppIcon";

// It gives up waiting on a slow network, but the browser still draws the font when it arrives.
Ionicons.loadFont().catch(() => undefined);

/** One plain element, where the phone's takes five components: a screen holds over a hundred of these. */
export function AppIcon({ name, size = 20, color = palette.ink }: AppIconProps) {
  return (
    <span
      aria-hidden
      className="relative block size-[1em] shrink-0 select-none text-center font-normal leading-none"
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, color }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
