import { twMerge } from "tailwind-merge";

import { PressTarget, type PressTargetProps } from "./PressTarget";
import { shieldTap } from "./TapShield";

export interface TouchableProps extends Omit<PressTargetProps, "onPress"> {
  onPress: () => unknown;
  /** For a button that is meant to be tapped several times in a row. */
  isRepeatable?: boolean;
}

/** Everything that can be tapped: large enough for a thumb, dimmed while pressed, and safe from a double tap. */
export function Touchable({ role = "button", onPress, className, isRepeatable, ...props }: TouchableProps) {
  const isShielded = !isRepeatable && (role === "button" || role === "link");
  return (
    <PressTarget
      role={role}
      onPress={(event) => {
        if (isShielded) shieldTap(event?.nativeEvent);
        onPress();
      }}
      {...props}
      className={twMerge(
        "min-h-11 min-w-11 justify-center active:opacity-60",
        className,
        props.disabled && "opacity-40",
      )}
    />
  );
}
