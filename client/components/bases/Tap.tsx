import type { Ref } from "react";
import { Platform, Pressable, type PressableProps, type Role, type View } from "react-native";
import { twMerge } from "tailwind-merge";

export interface TapProps extends Omit<PressableProps, "onPress"> {
  onPress: () => unknown;
  ref?: Ref<View>;
}

// React Native for Web gives the space bar only to buttons, and leaves a link's Enter to an address that these lack.
const MISSING_KEYS: Partial<Record<Role, " " | "Enter">> = {
  checkbox: " ",
  radio: " ",
  switch: " ",
  tab: " ",
  link: "Enter",
};

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ role = "button", onPress, className, disabled, ...props }: TapProps) {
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
      onPress={() => void onPress()}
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
