import type { BoxProps } from "./Box";

/** One plain element, where a `View` takes two components and a dozen hooks. */
export function Box({ className = "", testID, accessible: _, ...props }: BoxProps) {
  return <div {...props} data-testid={testID} className={`box ${className}`} />;
}
