import {
  dealsApi,
  type DealViewer,
  type VoteKind,
  WOULD_REMOVE,
} from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isOnNow, windowsOf } from "@student-deals/shared/rules/schedule";
import { scheduleInSentence } from "@student-deals/shared/rules/scheduleText";
import { GONE_VOTES_TO_REMOVE } from "@student-deals/shared/rules/status";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { goSignIn } from "@/actions/account";
import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { queryClient, refreshAll } from "@/data/queryClient";
import { updateViewer, useViewer } from "@/stores/account";
import { storeDeals } from "@/stores/deals";
import { confirmFirst, showFailure, showToast } from "@/stores/overlays";
import { dateTimeText } from "@/utils/timeText";

import { useKey } from "../useLiveQuery";

async function isReallyGone(deal: Deal): Promise<boolean> {
  const windows = windowsOf(deal);
  if (windows.length === 0 || isOnNow(deal, deal.restaurant.timeZone, Date.now())) return true;
  return confirmFirst(
    "Is it really gone?",
    `This deal runs ${windows.map(scheduleInSentence).join(" and ")}, so it isn't on right now. Vote only if it has stopped for good.`,
    "Yes, it's gone",
  );
}

/** Null when the voter backs out. Only the server knows which vote is the last, so it stops that one for asking. */
async function sendVote(deal: Deal, kind: VoteKind) {
  // Each tap is a new vote. Repeating one is harmless: it replaces the first, and pays nothing more.
  const idempotencyKey = randomUUID();
  const send = (unlessRemoving: boolean) =>
    call(dealsApi.vote, { path: { id: deal.id }, body: { kind, unlessRemoving }, idempotencyKey });
  if (kind === "gone" && !(await isReallyGone(deal))) return null;
  try {
    return await send(true);
  } catch (error) {
    if (!isClientError(error) || error.code !== WOULD_REMOVE) throw error;
  }
  const isSure = await confirmFirst(
    "Remove this deal for everyone?",
    `${GONE_VOTES_TO_REMOVE - 1} others say it's gone. Your vote takes it off the map and the list.`,
    "Yes, remove it",
  );
  return isSure ? send(false) : null;
}

export function useVote(deal: Deal) {
  const user = useViewer();
  const viewerKey = useKey("deal", deal.id);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (kind: VoteKind) => sendVote(deal, kind),
    onSuccess: (result, kind) => {
      if (!result || !user) return;
      const { goneCount, status, lastConfirmedAt, earnsAt, points, pointsAwarded } = result;
      const isRemoved = status === "removed";
      storeDeals([{ ...deal, goneCount, status, lastConfirmedAt, endedBy: isRemoved ? "votes" : null }]);
      queryClient.setQueryData<DealViewer>(
        viewerKey,
        (viewer) => viewer && { ...viewer, vote: kind, voteWasReset: false, earnsAt },
      );
      updateViewer({ id: user.id, points });
      const thanks = isRemoved ? "Removed for everyone." : "Vote counted.";
      const paysAgain = `This deal pays again ${dateTimeText(earnsAt, Date.now())}.`;
      showToast({ award: pointsAwarded, message: `${thanks} ${pointsAwarded > 0 ? "Thanks!" : paysAgain}` });
      void refreshAll();
    },
    onError: (error) => {
      showFailure(error);
      // The screen was out of date, or the vote got through unanswered. Fresh answers tell which.
      void refreshAll();
    },
  });

  function vote(kind: VoteKind) {
    if (!user) goSignIn(`/deal/${deal.id}`);
    else if (!isPending) mutate(kind);
  }

  return { vote, sending: isPending ? variables : null };
}
