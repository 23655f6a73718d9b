import { useEffect, useState } from "react";

const ROWS_PER_STEP = 3;
/** About what fills a phone, with the rows that FlashList keeps ready below it. */
const ROWS_MOUNTED = 15;

/** Feeds a list its first screenful a few rows at a time. FlashList mounts them in one task, which blocks touches. */
export function useIncrementalRows<Item>(items: Item[] | undefined): Item[] | undefined {
  const [count, setCount] = useState(ROWS_PER_STEP);
  const hasRowsPending = !!items && count < items.length && count <= ROWS_MOUNTED;
  // Only once, or a list that grew would lose its place.
  if (items?.length && !hasRowsPending && count !== Infinity) setCount(Infinity);
  useEffect(() => {
    if (!hasRowsPending) return;
    // Not in a transition: FlashList keeps the rows of a render that React throws away.
    const step = setTimeout(() => setCount(count + ROWS_PER_STEP));
    return () => clearTimeout(step);
  }, [hasRowsPending, count]);
  return hasRowsPending ? items.slice(0, count) : items;
}
