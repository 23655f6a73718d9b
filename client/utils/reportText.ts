import type { QueuedDeal } from "@student-deals/shared/contracts/moderation";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { REPORT_REVIEW_MS } from "@student-deals/shared/rules/limits";

import { pluralize } from "./countText";
import { durationText } from "./timeText";

type Report = QueuedDeal["reports"][number];

export const REASON_TEXTS: Record<Report["reason"], string> = {
  fake: "Fake",
  expired: "Expired",
  wrong: "Wrong details",
  offensive: "Offensive",
  spam: "Spam",
  other: "Other",
  appeal: "Its poster asks for a review",
};

/** The review timer. The server's word that a report is overdue outranks this device's clock. */
export function reviewTimer({ createdAt, overdue }: Report, now: number) {
  const timeLeft = Date.parse(createdAt) + REPORT_REVIEW_MS - now;
  if (timeLeft < 0) return { text: `Overdue by ${durationText(-timeLeft)}`, isOverdue: true };
  return overdue
    ? { text: "Overdue", isOverdue: true }
    : { text: `${durationText(timeLeft)} left`, isOverdue: false };
}

const versionOf = (deal: Deal | null) =>
  deal && `${deal.editedAt} ${deal.restaurant.name} ${deal.restaurant.address}`;

/** Each version of the deal that was reported, and that its poster has changed since. */
export function reportedCopies({ reports }: QueuedDeal): Deal[] {
  const copies = reports.flatMap(({ asReported }) => asReported ?? []);
  return [...new Map(copies.map((copy) => [versionOf(copy), copy])).values()];
}

/** What a moderator would learn by showing a card afresh, if anything. */
export function changeText(shown: QueuedDeal, latest: QueuedDeal | undefined): string | null {
  if (!latest) return "Already decided";
  const isShown = ({ id }: Report) => shown.reports.some((report) => report.id === id);
  const added = latest.reports.filter((report) => !isShown(report)).length;
  if (added > 0) return `Show ${pluralize(added, "new report")}`;
  const isSame =
    latest.reports.length === shown.reports.length &&
    latest.posterSuspended === shown.posterSuspended &&
    versionOf(latest.current) === versionOf(shown.current);
  return isSame ? null : "Show what changed";
}
