import { isImported } from "./campusList";
import { DAY_MS } from "./time";

export const GONE_VOTES_TO_REMOVE = 3;

/** How long a post or a Still here vote vouches for a deal. */
export const CONFIRMATION_HOLDS_MS = 14 * DAY_MS;
/** Past this without one, the deal is shown more quietly. */
export const STALE_AFTER_MS = 30 * DAY_MS;

export const DEAL_STATUSES = ["active", "removed", "expired"] as const;
export type DealStatus = (typeof DEAL_STATUSES)[number];

/** A deal's status at a moment. It is expired from the very instant of `expiresAt`; removal outranks expiry. */
export function statusAt(
  deal: { status: DealStatus; expiresAt: Date | string | null },
  nowMs: number,
): DealStatus {
  const lapsed = deal.expiresAt !== null && new Date(deal.expiresAt).getTime() <= nowMs;
  return deal.status === "active" && lapsed ? "expired" : deal.status;
}

/** What tells whether anyone vouches for a deal. */
export interface VouchedDeal {
  goneCount: number;
  createdAt: string;
  lastConfirmedAt: string;
  poster: { id: string };
}

export const wasConfirmed = (deal: VouchedDeal) =>
  Date.parse(deal.lastConfirmedAt) > Date.parse(deal.createdAt);

/** A poster has seen their deal, while nobody has seen an imported one until it is confirmed. */
export const isUnseen = (deal: VouchedDeal) => isImported(deal) && !wasConfirmed(deal);

export const needsCheck = (deal: VouchedDeal, nowMs: number) =>
  deal.goneCount > 0 || isUnseen(deal) || nowMs - Date.parse(deal.lastConfirmedAt) >= CONFIRMATION_HOLDS_MS;

export const isStale = (deal: { lastConfirmedAt: string }, nowMs: number) =>
  nowMs - Date.parse(deal.lastConfirmedAt) > STALE_AFTER_MS;
