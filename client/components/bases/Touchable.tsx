import type { Ref } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type View,
} from "react-native";
import { twMerge } from "tailwind-merge";

import { shieldTap } from "./TapShield";

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => unknown;
  /** For a button that is meant to be tapped several times in a row. */
  isRepeatable?: boolean;
  ref?: Ref<View>;
}

// React Native for Web handles Space only on buttons, and Enter only on links that have an href.
const MISSING_KEYS: Partial<Record<Role, " " | "Enter">> = {
  checkbox: " ",
  radio: " ",
  switch: " ",
  tab: " ",
  link: "Enter",
};

/** Everything that can be tapped: large enough for a thumb, dimmed while pressed, and safe from a double tap. */
export function Touchable({
  role = "button",
  onPress,
  className,
  disabled,
  isRepeatable = role !== "button" && role !== "link",
  ...props
}: TouchableProps) {
  const missingKey = MISSING_KEYS[role];
  const keyboard = Platform.OS === "web" &&
    missingKey && {
      onKeyDown: (event: { key: string; preventDefault(): void }) => {
        if (event.key !== missingKey || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event?: GestureResponderEvent) => {
        if (!isRepeatable) shieldTap(event?.nativeEvent);
        onPress();
      }}
      {...keyboard}
      {...props}
      className={twMerge(
        "min-h-11 min-w-11 justify-center active:opacity-60",
        className,
        disabled && "opacity-40",
      )}
    />
  );
}
