import { useMemo } from "react";

import { type VisibilityContext, visibilityOf } from "@/utils/visibility";

import { useNow } from "../device/useNow";
import { useMarks } from "../marks/useMarks";

export function useVisibilityContext(): VisibilityContext {
  const marks = useMarks();
  const now = useNow();
  return useMemo(() => visibilityOf(marks, now), [marks, now]);
}
