import { useIsFocused } from "expo-router";
import { useDeferredValue } from "react";

/** A screen that is out of sight follows a change in a low-priority render, after the one in sight has shown it. */
export function useDeferredWhenCovered<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const deferred = useDeferredValue(isFocused ? undefined : value);
  return isFocused ? value : (deferred ?? value);
}
