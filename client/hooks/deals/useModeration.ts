import {
  moderationApi,
  type ReportAction,
  type ReportReason,
} from "@student-deals/shared/contracts/moderation";
import { useMutation } from "@tanstack/react-query";

import { call } from "@/api/call";
import { refresh } from "@/data/queryClient";
import { showFailure, showToast } from "@/stores/overlays";

import { useKey } from "../useLiveQuery";
import { usePages } from "../usePages";

export function useReportDeal(dealId: string) {
  return useMutation({
    mutationFn: (report: { reason: ReportReason; note: string }) =>
      call(moderationApi.report, { body: { dealId, ...report } }),
  });
}

export const useOpenReports = () =>
  usePages(useKey("reports"), (cursor, signal) => call(moderationApi.reports, { query: { cursor }, signal }));

export const useRemovedDeals = () =>
  usePages(useKey("removedDeals"), (cursor, signal) =>
    call(moderationApi.removedDeals, { query: { cursor }, signal }),
  );

export const useSuspendedUsers = () =>
  usePages(useKey("suspended"), (cursor, signal) =>
    call(moderationApi.suspendedUsers, { query: { cursor }, signal }),
  );

export type Decision = ReportAction | "restore" | "unsuspend";

const OUTCOMES: Record<Decision, string> = {
  dismiss: "Reports dismissed.",
  remove: "Deal removed.",
  suspend: "Poster suspended. The deal still needs a decision.",
  restore: "Deal restored.",
  unsuspend: "Suspension lifted.",
};

/** `id` is that of the report, deal or user that the decision is about. */
export function useDecide(id: string) {
  return useMutation({
    mutationFn: (decision: Decision) =>
      decision === "restore" || decision === "unsuspend"
        ? call(moderationApi[decision], { path: { id } })
        : call(moderationApi.act, { path: { id }, body: { action: decision } }),
    onSuccess: (_, decision) => showToast({ message: OUTCOMES[decision] }),
    onError: showFailure,
    onSettled: () => refresh("reports", "removedDeals", "suspended"),
  });
}
