import { replaceEqualDeep } from "@tanstack/react-query";
import { useMemo, useState } from "react";

/** Keeps the same array for as long as its contents are the same, so that nothing is built again. */
export function useStableValue<Value>(value: Value): Value {
  const [stable, setStable] = useState(value);
  const next = useMemo(() => replaceEqualDeep(stable, value), [stable, value]);
  if (next !== stable) setStable(next);
  return next;
}
