import type { PlainTextProps } from "./PlainText";

/** One plain element, as `Box` is. The browser decides what can be selected, and how text scales. */
export function PlainText({
  className = "",
  style,
  numberOfLines,
  selectable: _selectable,
  allowFontScaling: _scales,
  maxFontSizeMultiplier: _limit,
  ...props
}: PlainTextProps) {
  const level = props["aria-level"];
  const Tag = level ? (`h${level}` as const) : "div";
  const cut = numberOfLines === undefined ? "" : numberOfLines > 1 ? "some-lines" : "one-line";
  return (
    <Tag
      dir="auto"
      {...props}
      className={`plain-text ${cut} ${className}`}
      // CSS would take a bare number as a multiple of the font's size.
      style={{
        ...style,
        lineHeight: style?.lineHeight && `${style.lineHeight}px`,
        WebkitLineClamp: numberOfLines,
      }}
    />
  );
}
