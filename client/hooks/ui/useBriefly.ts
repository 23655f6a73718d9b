import { useEffect, useState } from "react";

/** True for the first `ms` each time that `condition` holds. */
export function useBriefly(condition: boolean, ms: number): boolean {
  const [isOver, setOver] = useState(false);
  if (isOver && !condition) setOver(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setOver(true), ms);
    return () => clearTimeout(timer);
  }, [condition, ms]);
  return condition && !isOver;
}
