import { useEffect, useState } from "react";

const ROWS_PER_STEP = 3;
const ROWS_ON_A_SCREEN = 12;

/** Gives a list its first screenful a few rows at a time, since it mounts all that it is given without a pause. */
export function useTrickle<Item>(items: Item[] | undefined): Item[] | undefined {
  const [count, setCount] = useState(ROWS_PER_STEP);
  const isHoldingBack = !!items && count < items.length && count <= ROWS_ON_A_SCREEN;
  // Only once, or a list that grew would lose its place.
  if (items?.length && !isHoldingBack && count !== Infinity) setCount(Infinity);
  useEffect(() => {
    if (!isHoldingBack) return;
    // Not in a transition: FlashList keeps the rows of a render that React throws away.
    const step = setTimeout(() => setCount(count + ROWS_PER_STEP));
    return () => clearTimeout(step);
  }, [isHoldingBack, count]);
  return isHoldingBack ? items.slice(0, count) : items;
}
