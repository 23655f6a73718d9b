import type { Deal, Person } from "@student-deals/shared/contracts/shapes";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { useMemo, useState } from "react";

import { useDealStore } from "@/stores/deals";
import { useMarkStore } from "@/stores/marks";
import { usePreferences } from "@/stores/preferences";
import { todayFirst } from "@/utils/stashOrder";
import { isHiddenOrBlocked, visibilityOf } from "@/utils/visibility";

import { useLiveDeals } from "../deals/useLiveDeals";
import { useNow } from "../device/useNow";
import { useAccountSync, useMarks } from "./useMarks";

/** A saved or hidden deal. With no `deal` it is either missing from the server, or not yet on the device. */
export interface MarkedDeal {
  id: string;
  deal?: Deal;
  isMissing: boolean;
  lastTitle?: string | null;
}

function useMarkedDeals(ids: string[]): MarkedDeal[] {
  const { deals, missing } = useDealStore();
  return useMemo(
    () =>
      ids.map((id) => ({ id, deal: deals.get(id), isMissing: missing.has(id), lastTitle: missing.get(id) })),
    [ids, deals, missing],
  );
}

/** For a screen that lists marked deals. Its rows are undefined until there is something to say. */
function useLiveRows(rows: MarkedDeal[], ids: string[]) {
  const account = useAccountSync();
  const lookup = useLiveDeals(ids, []);
  const known = rows.filter(({ deal, isMissing }) => deal !== undefined || isMissing || lookup.isError);
  return {
    rows: known.length === 0 && (account.isLoading || rows.length > 0) ? undefined : known,
    error: account.error ?? lookup.error,
    reload: () => Promise.all([account.reload(), lookup.refetch()]),
  };
}

/** Last saved first, without those that are hidden or blocked. */
export function useSavedDeals() {
  const marks = useMarks();
  const saved = useMarkedDeals(marks.save);
  const hideAlcohol = usePreferences((preferences) => preferences.hideAlcohol);
  return useMemo(() => {
    const visibility = visibilityOf(marks, 0, hideAlcohol);
    const rows = saved.filter(({ deal }) => !deal || !isHiddenOrBlocked(deal, visibility));
    return { rows, ids: marks.save, hiddenCount: saved.length - rows.length };
  }, [saved, marks, hideAlcohol]);
}

export function useStash() {
  const { rows, ids, hiddenCount } = useSavedDeals();
  const now = useNow();
  return { ...useLiveRows(todayFirst(rows, now), ids), hiddenCount };
}

export function useHiddenDeals() {
  const { hide } = useMarks();
  const [limit, setLimit] = useState<number>(PAGE_SIZES.lookup);
  const ids = useMemo(() => hide.slice(0, limit), [hide, limit]);
  const rows = useMarkedDeals(ids).filter(({ isMissing }) => !isMissing);
  return {
    // The latest page is the one on screen.
    ...useLiveRows(rows, ids.slice(-2 * PAGE_SIZES.lookup)),
    hasMore: hide.length > limit,
    loadMore: () => hide.length > limit && setLimit(limit + PAGE_SIZES.lookup),
  };
}

export function useBlockedPosters() {
  const { isLoading, ...source } = useAccountSync();
  const names = useMarkStore((state) => state.names);
  const posters = useMarks().block.map((id): Person => ({ id, displayName: names[id] ?? "A poster" }));
  return { posters: isLoading && posters.length === 0 ? undefined : posters, ...source };
}
