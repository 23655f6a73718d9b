import type { Deal, ListedDeal } from "@student-deals/shared/contracts/shapes";
import { isOnNow } from "@student-deals/shared/rules/schedule";
import {
  CONFIRMATION_HOLDS_MS,
  GONE_VOTES_TO_REMOVE,
  isStale,
  isUnseen,
  statusAt,
  wasConfirmed,
} from "@student-deals/shared/rules/status";
import { DAY_MS, HOUR_MS } from "@student-deals/shared/rules/time";

import { ageText, durationText } from "./timeText";

export type StatusTone = "new" | "good" | "warning" | "bad" | "quiet";

const ENDING_SOON_MS = 3 * HOUR_MS;
const NEW_FOR_MS = 2 * DAY_MS;

export const EDITED_TEXT = "Edited since last confirmed";

/** Not on now, or long unconfirmed. */
export const isQuietDeal = (deal: Deal, now: number) =>
  statusAt(deal, now) !== "active" || !isOnNow(deal, deal.restaurant.timeZone, now) || isStale(deal, now);

export const editedSinceConfirmed = (deal: ListedDeal) =>
  wasConfirmed(deal) &&
  deal.editedAt !== null &&
  Date.parse(deal.editedAt) > Date.parse(deal.lastConfirmedAt);

/** The one wording of a deal's status. What a student most needs to know before walking there comes first. */
export function statusText(deal: ListedDeal, now: number): { text: string; tone: StatusTone } {
  const status = statusAt(deal, now);
  if (status === "removed") return { text: "Gone", tone: "bad" };
  if (status === "expired") return { text: "Expired", tone: "quiet" };
  if (deal.held) return { text: "Held for review", tone: "warning" };
  if (deal.goneCount > 0)
    return { text: `${deal.goneCount} of ${GONE_VOTES_TO_REMOVE} say gone`, tone: "warning" };

  const timeLeft = deal.expiresAt ? Date.parse(deal.expiresAt) - now : Infinity;
  if (timeLeft < ENDING_SOON_MS) return { text: `Ends in ${durationText(timeLeft)}`, tone: "warning" };
  if (editedSinceConfirmed(deal)) return { text: EDITED_TEXT, tone: "quiet" };

  const unconfirmedFor = now - Date.parse(deal.lastConfirmedAt);
  if (wasConfirmed(deal) && unconfirmedFor < CONFIRMATION_HOLDS_MS) {
    return { text: `Confirmed ${ageText(deal.lastConfirmedAt, now)}`, tone: "good" };
  }
  if (isUnseen(deal)) return { text: "Unconfirmed", tone: "quiet" };
  if (unconfirmedFor < NEW_FOR_MS) return { text: "New", tone: "new" };
  return { text: `Unconfirmed for ${durationText(unconfirmedFor)}`, tone: "quiet" };
}

export const END_TEXTS = {
  votes: `${GONE_VOTES_TO_REMOVE} people voted it gone`,
  moderator: "a moderator removed it",
  restaurant: "the restaurant ended it",
  expiry: "it expired",
  poster: "its poster ended it",
};

/** Null while the deal is on. */
export function whyEndedText(deal: ListedDeal, now: number, isOwn: boolean): string | null {
  if (statusAt(deal, now) === "active") return null;
  const cause = isOwn && deal.endedBy === "poster" ? "you ended it" : END_TEXTS[deal.endedBy ?? "expiry"];
  return `This deal is over: ${cause}.`;
}
