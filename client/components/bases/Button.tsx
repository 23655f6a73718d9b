import { ActivityIndicator } from "react-native";
import { twMerge } from "tailwind-merge";

import { palette } from "@/config";
import { useBriefly } from "@/hooks/ui/useBriefly";

import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { box: "border-action bg-action", color: palette.card },
  danger: { box: "border-danger bg-danger", color: palette.card },
  outline: { box: "border-line bg-card", color: palette.action },
  dangerOutline: { box: "border-line bg-card", color: palette.danger },
  text: { box: "border-transparent", color: palette.action },
};

/** For an answer quicker than this, a spinner would only flicker. */
const SPINNER_AFTER_MS = 150;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  /** Limits how far large-text settings enlarge the label, as a fixed bar needs. */
  limitScaling?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy = false,
  limitScaling,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const { box, color } = VARIANTS[variant];
  const isJustPressed = useBriefly(busy, SPINNER_AFTER_MS);
  return (
    <Touchable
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
      {busy && !isJustPressed ? (
        <ActivityIndicator aria-hidden size={20} color={color} />
      ) : (
        icon && <AppIcon name={icon} color={color} />
      )}
      <AppText variant="strong" limitScaling={limitScaling} className="shrink text-center" style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon: IconName;
  color?: string;
}

export function IconButton({ label, icon, color = palette.muted, className, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} className={twMerge("items-center rounded-full", className)}>
      <AppIcon name={icon} size={22} color={color} />
    </Touchable>
  );
}
