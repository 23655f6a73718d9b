import { type ReactNode, useDeferredValue } from "react";

/** Mounts its children in a low-priority render, which a touch can interrupt. */
export function DeferredMount({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
