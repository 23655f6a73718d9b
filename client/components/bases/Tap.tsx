import { Platform, Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";

export interface TapProps extends Omit<PressableProps, "onPress"> {
  onPress: () => unknown;
}

const TOGGLE_ROLES = ["checkbox", "radio", "switch", "tab"];

/** Everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tap({ role = "button", onPress, className, disabled, ...props }: TapProps) {
  // React Native for Web presses only buttons with the space bar.
  const spaceBar = Platform.OS === "web" &&
    TOGGLE_ROLES.includes(role) && {
      onKeyDown: (event: { key: string; preventDefault(): void }) => {
        if (event.key !== " " || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => void onPress()}
      {...spaceBar}
      {...props}
      className={twMerge(
        "min-h-11 min-w-11 justify-center active:opacity-60",
        className,
        disabled && "opacity-40",
      )}
    />
  );
}
