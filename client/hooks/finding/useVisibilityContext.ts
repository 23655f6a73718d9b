import { useMemo } from "react";

import { usePreferences } from "@/stores/preferences";
import { type VisibilityContext, visibilityOf } from "@/utils/visibility";

import { useNow } from "../device/useNow";
import { useMarks } from "../marks/useMarks";

export function useVisibilityContext(): VisibilityContext {
  const marks = useMarks();
  const now = useNow();
  const hideAlcohol = usePreferences((preferences) => preferences.hideAlcohol);
  return useMemo(() => visibilityOf(marks, now, hideAlcohol), [marks, now, hideAlcohol]);
}
