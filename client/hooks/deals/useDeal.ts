import { dealsApi, type DealViewer } from "@student-deals/shared/contracts/deals";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { call, withRequestTime } from "@/api/call";
import { isClientError } from "@/api/errors";
import { timing } from "@/config";
import { type DealDetail, knownDeals, rewriteListedDeals } from "@/data/cachedDeals";
import { useKey } from "@/data/queryClient";
import { useStash } from "@/stores/stash";

import { useMarkIndex } from "../finding/useVisibilityContext";

const DEFAULT_VIEWER: DealViewer = {
  vote: null,
  earnsAt: null,
  nextVoteAt: null,
  saved: false,
  hidden: false,
  blocked: false,
};

function copyOnDevice(id: string): DealDetail | undefined {
  const { saved, askedAt } = useStash.getState();
  const stashed = saved.find(({ deal, absent }) => deal.id === id && !absent);
  const copy = knownDeals().get(id) ?? (stashed && { deal: stashed.deal, askedAt });
  return copy && { ...copy, viewer: DEFAULT_VIEWER };
}

/** Opens at once on the copy that a list already holds, which also serves when offline. */
export function useDeal(id: string) {
  "use no memo"; // The copy on the device changes while its id does not.
  const marks = useMarkIndex();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: useKey("deal", id),
    queryFn: async ({ signal }): Promise<DealDetail> => {
      const detail = await withRequestTime(() => call(dealsApi.read, { path: { id }, signal }));
      rewriteListedDeals((listed) => (listed.id === id ? detail.deal : listed));
      return detail;
    },
    refetchInterval: isFocused && timing.liveRefreshMs,
  });

  const isMissing = isClientError(error) && error.status === 404;
  const detail = isMissing ? undefined : (data ?? copyOnDevice(id));
  if (!detail) return { detail, isMissing, error, reload: refetch };

  const { deal, viewer, askedAt } = detail;
  const hidden = marks.newerState("hide", deal.id, askedAt) ?? viewer.hidden;
  const blocked = marks.newerState("block", deal.poster.id, askedAt) ?? viewer.blocked;
  return { detail: { deal, viewer: { ...viewer, hidden, blocked } }, isMissing, error, reload: refetch };
}
