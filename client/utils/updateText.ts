import type { DealUpdate } from "@student-deals/shared/contracts/scouts";

import { END_TEXTS } from "./statusText";

export function updateText({ kind, deal }: DealUpdate) {
  const isGone = deal.status === "removed";
  switch (kind) {
    case "confirmed":
      return { text: "Someone confirmed your deal", tone: "good", icon: "checkmark-circle-outline" } as const;
    case "removed":
      return {
        text: `Your deal was removed: ${END_TEXTS[deal.endedBy ?? "votes"]}`,
        tone: "bad",
        icon: "close-circle-outline",
      } as const;
    case "reviewed":
      return {
        text: isGone ? "After a review, your deal stays gone" : "After a review, your deal is back",
        tone: isGone ? "quiet" : "good",
        icon: "shield-checkmark-outline",
      } as const;
    case "voteReset":
      return { text: "Your Gone vote was reset", tone: "warning", icon: "refresh-outline" } as const;
    case "other":
      return { text: "This deal has changed", tone: "quiet", icon: "notifications-outline" } as const;
  }
}
