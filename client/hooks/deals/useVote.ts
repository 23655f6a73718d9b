import { dealsApi, type VoteKind, WOULD_REMOVE } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isOnAt } from "@student-deals/shared/rules/hours";
import { GONE_VOTES_TO_REMOVE } from "@student-deals/shared/rules/status";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { goSignIn } from "@/actions/account";
import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { refreshDeals, storeDeal } from "@/data/cachedDeals";
import { refresh } from "@/data/queryClient";
import { updateViewer, useViewer } from "@/stores/account";
import { confirmFirst, showFailure, showToast } from "@/stores/overlays";
import { scheduleText } from "@/utils/hoursText";
import { dateTimeText } from "@/utils/timeText";

// The server can answer between the two halves of a double tap.
const DOUBLE_TAP_MS = 700;

async function isReallyGone({ hours, restaurant }: Deal): Promise<boolean> {
  if (!hours || isOnAt(hours, restaurant.timeZone, Date.now())) return true;
  return confirmFirst(
    "Is it really gone?",
    `This deal runs ${scheduleText(hours)}, so it isn't on right now. Vote only if it has stopped for good.`,
    "Yes, it's gone",
  );
}

/** Null when the voter backs out. Only the server knows which vote is the last, so it stops that one for asking. */
async function sendVote(deal: Deal, kind: VoteKind, idempotencyKey: string) {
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
  const ignoreTapsUntil = useRef(0);
  // Kept until the server answers, so that trying again after a lost answer counts once.
  const unanswered = useRef<{ kind: VoteKind; key: string }>(null);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (kind: VoteKind) => {
      if (unanswered.current?.kind !== kind) unanswered.current = { kind, key: randomUUID() };
      return sendVote(deal, kind, unanswered.current.key);
    },
    onSuccess: (result, kind) => {
      unanswered.current = null;
      if (!result || !user) return;
      const { goneCount, status, lastConfirmedAt, earnsAt, points, pointsAwarded } = result;
      const isRemoved = status === "removed";
      storeDeal(
        { ...deal, goneCount, status, lastConfirmedAt, endedBy: isRemoved ? "votes" : null },
        { vote: kind, earnsAt },
      );
      updateViewer({ id: user.id, points });
      const thanks = isRemoved ? "Removed for everyone." : "Vote counted.";
      const paysAgain = `This deal pays again ${dateTimeText(earnsAt, Date.now())}.`;
      showToast({ award: pointsAwarded, message: `${thanks} ${pointsAwarded > 0 ? "Thanks!" : paysAgain}` });
      if (isRemoved) refreshDeals("fewer");
      void refresh("deal", "stats", "points", "stash");
    },
    onError: (error) => {
      showFailure(error);
      if (!isClientError(error)) return;
      unanswered.current = null;
      // A refusal means that the screen was out of date; the fresh answers say why.
      void refresh("deal", "me");
    },
  });

  function vote(kind: VoteKind) {
    if (!user) {
      goSignIn(`/deal/${deal.id}`);
      return;
    }
    const tappedAt = Date.now();
    if (tappedAt < ignoreTapsUntil.current) return;
    ignoreTapsUntil.current = Infinity;
    mutate(kind, { onSettled: () => (ignoreTapsUntil.current = tappedAt + DOUBLE_TAP_MS) });
  }

  return { vote, sending: isPending ? variables : null };
}
