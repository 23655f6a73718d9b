import type { OpenReport } from "@student-deals/shared/contracts/moderation";
import { REPORT_REVIEW_MS } from "@student-deals/shared/rules/limits";

import { durationText } from "./timeText";

export const REASON_TEXTS: Record<OpenReport["reason"], string> = {
  fake: "Fake",
  expired: "Expired",
  wrong: "Wrong details",
  offensive: "Offensive",
  spam: "Spam",
  other: "Other",
  appeal: "Its poster asks for a review",
};

/** The review timer. The server's word that a report is overdue outranks this device's clock. */
export function reviewTimer({ createdAt, overdue }: OpenReport, now: number) {
  const timeLeft = Date.parse(createdAt) + REPORT_REVIEW_MS - now;
  if (timeLeft < 0) return { text: `Overdue by ${durationText(-timeLeft)}`, isOverdue: true };
  return overdue
    ? { text: "Overdue", isOverdue: true }
    : { text: `${durationText(timeLeft)} left`, isOverdue: false };
}
