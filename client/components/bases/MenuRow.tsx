import { View } from "react-native";

import { palette } from "@/config";

import { Glyph, type GlyphName } from "./Glyph";
import { Tap, type TapProps } from "./Tap";
import { Words } from "./Words";

interface MenuRowProps extends Omit<TapProps, "children"> {
  icon: GlyphName;
  label: string;
  detail?: string | null;
  color?: string;
  iconColor?: string;
}

export function MenuRow({
  icon,
  label,
  detail,
  color = palette.ink,
  iconColor = color,
  ...props
}: MenuRowProps) {
  return (
    <Tap
      aria-label={detail ? `${label}, ${detail}` : label}
      {...props}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2"
    >
      <Glyph name={icon} color={iconColor} />
      <View className="flex-1">
        <Words style={{ color }}>{label}</Words>
        {detail ? <Words look="note">{detail}</Words> : null}
      </View>
      <Glyph name="chevron-forward" size={16} color={palette.muted} />
    </Tap>
  );
}
