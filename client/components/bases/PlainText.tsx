import type { JSXElementConstructor, ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import type { SharedStyle } from "./Box";

export interface PlainTextProps extends Pick<
  TextProps,
  | "className"
  | "role"
  | "aria-live"
  | "numberOfLines"
  | "selectable"
  | "allowFontScaling"
  | "maxFontSizeMultiplier"
> {
  style?: SharedStyle<TextStyle>;
  "aria-level"?: 1 | 2 | 3;
  children?: ReactNode;
}

/** Text with no look of its own. Screens use `AppText`. */
export const PlainText: JSXElementConstructor<PlainTextProps> = Text;
