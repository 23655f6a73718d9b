import { moderationApi, type ReportReason } from "@student-deals/shared/contracts/moderation";
import { useMutation } from "@tanstack/react-query";

import { call } from "@/api/call";
import { refreshAll } from "@/data/queryClient";

export function useReportDeal(dealId: string) {
  return useMutation({
    mutationFn: (report: { reason: ReportReason; note: string }) =>
      call(moderationApi.report, { body: { dealId, ...report } }),
  });
}

export function useAppeal(id: string) {
  return useMutation({
    mutationFn: (note: string) => call(moderationApi.appeal, { path: { id }, body: { note } }),
    // An unanswered request may have got through. A fresh answer tells.
    onError: refreshAll,
  });
}
