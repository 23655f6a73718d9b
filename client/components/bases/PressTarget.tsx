import type { JSXElementConstructor, Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";

import type { BoxProps } from "./Box";
import type { ScreenPoint } from "./TapShield";

export interface PressTargetProps
  extends BoxProps, Pick<PressableProps, "aria-busy" | "aria-checked" | "aria-expanded" | "aria-selected"> {
  disabled?: boolean;
  onPress: (event?: { nativeEvent: ScreenPoint }) => void;
  ref?: Ref<View>;
}

/** A control with no look of its own. Screens use `Touchable`. */
export const PressTarget: JSXElementConstructor<PressTargetProps> = Pressable;
