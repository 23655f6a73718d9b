import { Text, type TextProps } from "react-native";
import { twMerge } from "tailwind-merge";

const STYLES = {
  hero: "text-3xl font-bold",
  title: "text-2xl font-bold",
  heading: "text-lg font-bold",
  body: "text-base",
  strong: "text-base font-semibold",
  label: "text-sm font-semibold",
  note: "text-sm text-muted",
  tiny: "text-xs font-semibold",
};

interface WordsProps extends TextProps {
  look?: keyof typeof STYLES;
  /** Makes it a heading of this rank for screen readers. */
  level?: 1 | 2 | 3;
}

export function Words({ look = "body", level, className, ...props }: WordsProps) {
  const heading = level && { role: "heading" as const, "aria-level": level };
  return <Text {...heading} {...props} className={twMerge("text-ink", STYLES[look], className)} />;
}
