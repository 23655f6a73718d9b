import { useIsFocused } from "expo-router";
import { startTransition, useEffect, useState } from "react";

const DELAY_MS = 500;

/**
 * A screen that is out of sight follows a change after the one in sight has shown it, or at once if it is uncovered.
 * `useDeferredValue` would put its render in one batch with the markers, which would then wait for it.
 */
export function useDelayedWhenCovered<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(value);
  if (isFocused && shown !== value) setShown(value);
  useEffect(() => {
    if (shown === value) return;
    const timer = setTimeout(() => startTransition(() => setShown(value)), DELAY_MS);
    return () => clearTimeout(timer);
  }, [shown, value]);
  return isFocused ? value : shown;
}
