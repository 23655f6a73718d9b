import type { JSXElementConstructor, CSSProperties, ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

/** The properties that a phone and a browser both know. */
export type SharedStyle<Style> = Pick<Style & CSSProperties, keyof Style & keyof CSSProperties>;

export interface BoxProps extends Pick<
  ViewProps,
  "className" | "testID" | "role" | "aria-label" | "aria-hidden" | "aria-live"
> {
  style?: SharedStyle<ViewStyle>;
  /** Makes it one stop for a phone's screen reader. */
  accessible?: boolean;
  children?: ReactNode;
}

/** A `View` that only lays out. One that is measured, focused or touched must be a `View`. */
export const Box: JSXElementConstructor<BoxProps> = View;
