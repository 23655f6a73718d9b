import { dealsApi, type DealViewer } from "@student-deals/shared/contracts/deals";

import { call } from "@/api/call";
import { isNotFound } from "@/api/errors";
import { storeDeals, storeMissing, useDealStore } from "@/stores/deals";
import { useMarkStore } from "@/stores/marks";

import { useMarks } from "../marks/useMarks";
import { useKey, useLiveQuery } from "../useLiveQuery";

const DEFAULT_VIEWER: DealViewer = {
  vote: null,
  earnsAt: null,
  nextVoteAt: null,
  voteWasReset: false,
  canAppeal: false,
  appeal: null,
  canCorrectRestaurant: false,
  saved: false,
  hidden: false,
  blocked: false,
};

async function fetchDeal(id: string, signal: AbortSignal): Promise<DealViewer> {
  try {
    const { deal, viewer } = await call(dealsApi.read, { path: { id }, signal });
    storeDeals([deal]);
    return viewer;
  } catch (error) {
    if (isNotFound(error)) storeMissing([id]);
    throw error;
  }
}

/** One deal from the device's store, kept current, with how the user stands to it. */
export function useDeal(id: string) {
  const {
    data: answer = DEFAULT_VIEWER,
    error,
    refetch,
  } = useLiveQuery({
    queryKey: useKey("deal", id),
    queryFn: ({ signal }) => fetchDeal(id, signal),
  });
  const deal = useDealStore(({ deals }) => deals.get(id));
  const isMissing = useDealStore(({ missing }) => missing.has(id));
  const { hide, block } = useMarks();
  // A link can open on a new device before the account's marks have arrived.
  const awaitsMarks = useMarkStore(({ isLoaded, deviceId }) => !isLoaded && !deviceId);
  const detail = deal && {
    deal,
    viewer: {
      ...answer,
      hidden: hide.includes(id) || (awaitsMarks && answer.hidden),
      blocked: block.includes(deal.poster.id) || (awaitsMarks && answer.blocked),
    },
  };
  return { detail, isMissing, error, reload: refetch };
}
