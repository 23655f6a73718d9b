import { type ReactNode, useDeferredValue } from "react";

/** Mounts its children in the background, in slices that give way to the next touch. */
export function Unhurried({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
