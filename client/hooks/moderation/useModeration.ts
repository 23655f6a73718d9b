import {
  moderationApi,
  type QueuedDeal,
  type ReportAction,
} from "@student-deals/shared/contracts/moderation";
import { type ClaimAction, restaurantsApi } from "@student-deals/shared/contracts/restaurants";
import { useMutation } from "@tanstack/react-query";

import { call } from "@/api/call";
import { idsOf } from "@/data/deals";
import { refresh } from "@/data/queryClient";
import { showFailure, showToast } from "@/stores/overlays";

import { useKey } from "../useLiveQuery";
import { usePages } from "../usePages";

export const useRemovedDeals = () =>
  usePages(useKey("removedDeals"), (cursor, signal) =>
    call(moderationApi.removedDeals, { query: { cursor }, signal }),
  );

export const useSuspendedUsers = () =>
  usePages(useKey("suspended"), (cursor, signal) =>
    call(moderationApi.suspendedUsers, { query: { cursor }, signal }),
  );

export const useClaims = (show: "undecided" | "all") =>
  usePages(useKey("claims", show), (cursor, signal) =>
    call(restaurantsApi.claims, { query: { show, cursor }, signal }),
  );

export const useLog = () =>
  usePages(useKey("log"), (cursor, signal) => call(moderationApi.log, { query: { cursor }, signal }));

const OUTCOMES = {
  dismiss: "Reports dismissed.",
  keepRemoved: "The deal stays removed.",
  remove: "Deal removed.",
  suspend: "Poster suspended. The deal still needs a decision.",
  restore: "Deal restored.",
  unsuspend: "Suspension lifted.",
  confirm: "Claim confirmed.",
  release: "Claim released.",
};

export type QueueDecision = ReportAction | "keepRemoved" | "restore";

function useDecision<Decision extends keyof typeof OUTCOMES>(
  send: (decision: Decision) => Promise<unknown>,
  onDone?: () => void,
) {
  return useMutation({
    mutationFn: send,
    onSuccess: (_, decision) => showToast({ message: OUTCOMES[decision] }),
    onError: showFailure,
    onSettled: () => refresh("reports", "removedDeals", "suspended", "claims", "log").then(onDone),
  });
}

/** `id` is that of the deal or the user. */
export const useReversal = (id: string) =>
  useDecision((decision: "restore" | "unsuspend") => call(moderationApi[decision], { path: { id } }));

export const useClaimDecision = (userId: string) =>
  useDecision((action: ClaimAction) =>
    call(restaurantsApi.decideClaim, { path: { userId }, body: { action } }),
  );

/** A decision covers the reports of this very card, and none that came since. */
export const useQueueDecision = ({ dealId, reports }: QueuedDeal, onDone: () => void) =>
  useDecision((decision: QueueDecision) => {
    if (decision === "restore") return call(moderationApi.restore, { path: { id: dealId } });
    const reportIds = idsOf(reports);
    const action = decision === "keepRemoved" ? "dismiss" : decision;
    return call(moderationApi.act, { path: { id: reportIds[0] ?? "" }, body: { action, reportIds } });
  }, onDone);
