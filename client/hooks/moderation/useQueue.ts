import { moderationApi, type QueuedDeal } from "@student-deals/shared/contracts/moderation";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { call } from "@/api/call";

import { useKey } from "../useLiveQuery";
import { usePages } from "../usePages";

export interface QueueCard {
  shown: QueuedDeal;
  /** What the server says now. Undefined once the deal has left the queue. */
  latest: QueuedDeal | undefined;
}

/**
 * New deals join at the end. A card stays as it was first shown until `catchUp`, so that nothing moves under a
 * finger, and no report slips into a decision unread.
 */
export function useQueue() {
  const { pages, reload, ...source } = usePages(useKey("reports"), (cursor, signal) =>
    call(moderationApi.queue, { query: { cursor }, signal }),
  );
  const [shownDeals, setShownDeals] = useState<QueuedDeal[]>([]);
  const latest = new Map(pages?.flatMap(({ deals }) => deals).map((deal) => [deal.dealId, deal]));
  const added = [...latest.values()].filter(
    ({ dealId }) => !shownDeals.some((shown) => shown.dealId === dealId),
  );
  if (added.length > 0) setShownDeals([...shownDeals, ...added]);

  const catchUp = () => setShownDeals([]);
  const renew = () => reload().then(catchUp);

  const isFocused = useIsFocused();
  const onFocus = useEffectEvent(() => pages && void renew());
  useEffect(() => {
    if (isFocused) onFocus();
  }, [isFocused]);

  return {
    cards: pages && shownDeals.map((shown): QueueCard => ({ shown, latest: latest.get(shown.dealId) })),
    catchUp,
    source: { ...source, reload: renew },
  };
}
