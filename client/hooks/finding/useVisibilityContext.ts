import { useMemo } from "react";

import { useMarks } from "@/stores/marks";
import { indexMarks } from "@/utils/marks";
import type { VisibilityContext } from "@/utils/visibility";

import { useNow } from "../device/useNow";

export function useMarkIndex() {
  const marks = useMarks((state) => state.marks);
  return useMemo(() => indexMarks(marks), [marks]);
}

/** The time and this device's marks: all that decides whether a fetched deal still shows. */
export function useVisibilityContext(): VisibilityContext {
  const marks = useMarkIndex();
  const now = useNow();
  return useMemo(() => ({ marks, now }), [marks, now]);
}
