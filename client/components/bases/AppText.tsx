import { twMerge } from "tailwind-merge";

import { PlainText, type PlainTextProps } from "./PlainText";

/** The most that text with `limitScaling` grows with the device's text size. */
export const MAX_FONT_SCALE = 1.3;

// The web ignores maxFontSizeMultiplier, so each variant has a capped size for it.
const VARIANTS = {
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

interface AppTextProps extends PlainTextProps {
  variant?: keyof typeof VARIANTS;
  /** Makes it a heading of this rank for screen readers. */
  level?: 1 | 2 | 3;
  /** Limits how far large-text settings enlarge it: for fixed bars, and text that is large already. */
  limitScaling?: boolean;
}

export function AppText({
  variant = "body",
  level,
  limitScaling = false,
  className,
  ...props
}: AppTextProps) {
  const heading = level && { role: "heading" as const, "aria-level": level };
  const [style, cappedSize] = VARIANTS[variant];
  return (
    <PlainText
      {...heading}
      maxFontSizeMultiplier={limitScaling ? MAX_FONT_SCALE : undefined}
      {...props}
      // As on a phone, text shrinks only when told to, and then breaks a word that is too long.
      className={twMerge(
        "shrink-0 text-ink web:[overflow-wrap:anywhere]",
        style,
        limitScaling && cappedSize,
        className,
      )}
    />
  );
}
