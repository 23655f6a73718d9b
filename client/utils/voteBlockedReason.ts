import type { DealViewer } from "@student-deals/shared/contracts/deals";
import type { Deal, User } from "@student-deals/shared/contracts/shapes";
import { DAILY_LIMITS } from "@student-deals/shared/rules/limits";

import { whyEndedText } from "./statusText";
import { dateTimeText } from "./timeText";

interface VoteContext {
  deal: Deal;
  viewer: DealViewer;
  user: User | null;
  isOffline: boolean;
  now: number;
}

/** Why voting is not possible, or null when it is. A guest has no barrier: a tap leads to sign-in. */
export function voteBlockedReason({ deal, viewer, user, isOffline, now }: VoteContext): string | null {
  const isOwn = deal.poster.id === user?.id;
  const ended = whyEndedText(deal, now, isOwn);
  if (ended) return ended;
  if (isOwn) return "This is your deal, so others vote on it.";
  if (user?.suspended) return "Your account is suspended, so you can't vote.";
  if (user?.role === "restaurant") return "Restaurant accounts can't vote.";
  if (viewer.nextVoteAt && Date.parse(viewer.nextVoteAt) > now) {
    return `You've used all ${DAILY_LIMITS.votes} of today's votes. You can vote again ${dateTimeText(viewer.nextVoteAt, now)}.`;
  }
  return isOffline ? "You're offline. Voting is back when you reconnect." : null;
}
