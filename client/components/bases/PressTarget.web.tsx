import type { Ref } from "react";

import type { PressTargetProps } from "./PressTarget";

/** The browser's own button, which knows the keys. A `Pressable` renders again at each hover, focus and press. */
export function PressTarget({
  className = "",
  testID,
  accessible: _,
  onPress,
  ref,
  ...props
}: PressTargetProps) {
  return (
    <button
      type="button"
      {...props}
      // On the web, the ref of a `View` is its element too.
      ref={ref as Ref<HTMLButtonElement>}
      // Safari's Tab would otherwise pass over it.
      tabIndex={0}
      data-testid={testID}
      className={`box touch-manipulation ${className}`}
      onClick={onPress}
      // A held Enter would go on to answer the question that it opened.
      onKeyDown={(event) => event.repeat && event.key === "Enter" && event.preventDefault()}
    />
  );
}
