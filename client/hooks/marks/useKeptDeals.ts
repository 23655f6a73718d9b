import { useQuery } from "@tanstack/react-query";

import { timing } from "@/config";
import { lookUpDeals } from "@/data/deals";
import { useDealStore } from "@/stores/deals";
import { idsToKeep } from "@/stores/marks";
import { usePreferences } from "@/stores/preferences";

import { useKey } from "../useLiveQuery";
import { useMarks } from "./useMarks";

/** Gets saved and hidden deals onto the device for offline use, and watches the saved ones while notices are on. */
export function useKeptDeals(): void {
  const marks = useMarks();
  const { deals, missing } = useDealStore();
  const noticesOn = usePreferences((preferences) => preferences.noticesOn);
  const lacking = idsToKeep(marks).filter((id) => !deals.has(id) && !missing.has(id));
  const ids = [...new Set([...lacking, ...(noticesOn ? marks.save : [])])];
  useQuery({
    queryKey: useKey("lookup", "kept", ids),
    queryFn: ({ signal }) => lookUpDeals(ids, signal),
    enabled: ids.length > 0,
    staleTime: 2 * timing.liveRefreshMs,
    gcTime: 0,
  });
}
