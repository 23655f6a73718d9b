import { ActivityIndicator } from "react-native";
import { twMerge } from "tailwind-merge";

import { palette } from "@/config";

import { Glyph, type GlyphName } from "./Glyph";
import { Tap, type TapProps } from "./Tap";
import { Words } from "./Words";

const LOOKS = {
  main: { box: "border-action bg-action", color: palette.card },
  danger: { box: "border-danger bg-danger", color: palette.card },
  plain: { box: "border-line bg-card", color: palette.action },
  wary: { box: "border-line bg-card", color: palette.danger },
  bare: { box: "border-transparent", color: palette.action },
};

interface ButtonProps extends Omit<TapProps, "children"> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: GlyphName;
  busy?: boolean;
  /** In a bar that never scrolls away. */
  isCapped?: boolean;
}

export function Button({
  label,
  look = "main",
  icon,
  busy = false,
  isCapped,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const { box, color } = LOOKS[look];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      {...props}
      className={twMerge(
        "min-h-12 max-w-full flex-row items-center gap-2 rounded-xl border px-4 py-2",
        box,
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={color} />
      ) : (
        icon && <Glyph name={icon} color={color} />
      )}
      <Words look="strong" isCapped={isCapped} className="shrink text-center" style={{ color }}>
        {label}
      </Words>
    </Tap>
  );
}

interface GlyphButtonProps extends Omit<TapProps, "children"> {
  label: string;
  icon: GlyphName;
  color?: string;
}

export function GlyphButton({ label, icon, color = palette.muted, className, ...props }: GlyphButtonProps) {
  return (
    <Tap aria-label={label} {...props} className={twMerge("items-center rounded-full", className)}>
      <Glyph name={icon} size={22} color={color} />
    </Tap>
  );
}
