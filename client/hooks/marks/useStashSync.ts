import { findingApi } from "@student-deals/shared/contracts/finding";
import { marksApi } from "@student-deals/shared/contracts/marks";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { call } from "@/api/call";
import { useKey } from "@/data/queryClient";
import { useViewer } from "@/stores/account";
import { useMarks } from "@/stores/marks";
import { usePreferences } from "@/stores/preferences";
import { useStash } from "@/stores/stash";
import { isNewerThan } from "@/utils/marks";

import { useMarkIndex } from "../finding/useVisibilityContext";

/** Resolves with how many more favorites the server holds back as hidden or blocked. */
async function mirrorFavorites(ownerId: string, signal: AbortSignal): Promise<number> {
  const askedAt = Date.now();
  let page = await call(marksApi.favorites, { signal });
  const { hiddenCount, deals } = page;
  while (page.nextCursor) {
    page = await call(marksApi.favorites, { query: { cursor: page.nextCursor }, signal });
    deals.push(...page.deals);
  }
  // A save that this answer may not reflect is followed by a refresh of its own.
  const isOutdated = useMarks
    .getState()
    .marks.some((mark) => mark.kind === "save" && isNewerThan(mark, askedAt));
  if (!isOutdated) useStash.setState({ saved: deals.map((deal) => ({ deal, ownerId })), askedAt });
  return hiddenCount;
}

async function refreshGuestFavorites(signal: AbortSignal): Promise<number> {
  const askedAt = Date.now();
  const asked = useStash.getState().saved.map(({ deal }) => deal.id);
  const fresh = new Map<string, Deal>();
  for (let start = 0; start < asked.length; start += PAGE_SIZES.lookup) {
    const { deals } = await call(findingApi.lookup, {
      query: { ids: asked.slice(start, start + PAGE_SIZES.lookup) },
      signal,
    });
    deals.forEach((deal) => fresh.set(deal.id, deal));
  }
  useStash.setState(({ saved }) => ({
    askedAt,
    saved: saved.map((entry) => {
      const deal = fresh.get(entry.deal.id);
      return asked.includes(entry.deal.id) ? { ...entry, deal: deal ?? entry.deal, absent: !deal } : entry;
    }),
  }));
  return 0;
}

/** Brings the saved deals on this device up to date. */
export function useStashSync() {
  const ownerId = useViewer()?.id;
  const noticesOn = usePreferences((preferences) => preferences.noticesOn);
  return useQuery({
    queryKey: useKey("stash"),
    queryFn: ({ signal }) => (ownerId ? mirrorFavorites(ownerId, signal) : refreshGuestFavorites(signal)),
    refetchInterval: noticesOn && MINUTE_MS,
  });
}

/** The saved deals that are not hidden or blocked, and how many on this device are. */
export function useSavedDeals() {
  const { saved, askedAt } = useStash();
  const marks = useMarkIndex();
  return useMemo(() => {
    const isExcluded = (deal: Deal) => marks.excludes(deal, askedAt);
    return {
      deals: saved.filter(({ deal, absent }) => !absent && !isExcluded(deal)).map(({ deal }) => deal),
      hiddenCount: saved.filter(({ deal, absent }) =>
        absent ? marks.isHiddenOrBlocked(deal) : isExcluded(deal),
      ).length,
    };
  }, [saved, askedAt, marks]);
}
