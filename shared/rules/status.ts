export const GONE_VOTES_TO_REMOVE = 3;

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
