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

export const needsCheck = (deal: { goneCount: number; lastConfirmedAt: string }, nowMs: number) =>
  deal.goneCount > 0 || nowMs - Date.parse(deal.lastConfirmedAt) >= CONFIRMATION_HOLDS_MS;

export const isStale = (deal: { lastConfirmedAt: string }, nowMs: number) =>
  nowMs - Date.parse(deal.lastConfirmedAt) > STALE_AFTER_MS;
