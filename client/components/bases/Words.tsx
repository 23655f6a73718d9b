import { Text, type TextProps } from "react-native";
import { twMerge } from "tailwind-merge";

/** How far capped text follows the device's text size. */
export const MOST_GROWTH = 1.3;

// The web ignores maxFontSizeMultiplier, so each look has a capped size for it.
const LOOKS = {
  hero: ["text-3xl font-bold", "web:text-capped-3xl"],
  title: ["text-2xl font-bold", "web:text-capped-2xl"],
  banner: ["text-xl font-bold", "web:text-capped-xl"],
  heading: ["text-lg font-bold", "web:text-capped-lg"],
  body: ["text-base", "web:text-capped-base"],
  strong: ["text-base font-semibold", "web:text-capped-base"],
  label: ["text-sm font-semibold", "web:text-capped-sm"],
  note: ["text-sm text-muted", "web:text-capped-sm"],
  tiny: ["text-xs font-semibold", "web:text-capped-xs"],
};

interface WordsProps extends TextProps {
  look?: keyof typeof LOOKS;
  /** Makes it a heading of this rank for screen readers. */
  level?: 1 | 2 | 3;
  /** For bars that never scroll away, and for text that is large to begin with. */
  isCapped?: boolean;
}

export function Words({ look = "body", level, isCapped = false, className, ...props }: WordsProps) {
  const heading = level && { role: "heading" as const, "aria-level": level };
  const [style, cappedSize] = LOOKS[look];
  return (
    <Text
      {...heading}
      maxFontSizeMultiplier={isCapped ? MOST_GROWTH : undefined}
      {...props}
      // As on a phone, text shrinks only when told to, and then breaks a word that is too long.
      className={twMerge(
        "shrink-0 text-ink web:[overflow-wrap:anywhere]",
        style,
        isCapped && cappedSize,
        className,
      )}
    />
  );
}
