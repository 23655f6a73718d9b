import type { Deal } from "@student-deals/shared/contracts/shapes";
import { HOLDING_LIMITS } from "@student-deals/shared/rules/limits";

import { persistedStore } from "./persistedStore";

export interface SavedDeal {
  deal: Deal;
  /** The account that saved it, so that it is never merged into another; null for a guest. */
  ownerId: string | null;
  /** The server last left it out: deleted, hidden, or held for now. */
  absent?: boolean;
}

interface Stash {
  /** Last saved first. A guest's only copy; a mirror of the server's for an account. */
  saved: SavedDeal[];
  askedAt: number;
}

export const useStash = persistedStore<Stash>("stash", { saved: [], askedAt: 0 });

export const eraseStash = () => useStash.setState({ saved: [], askedAt: 0 });

export const removeFromStash = (dealId: string) =>
  useStash.setState(({ saved }) => ({ saved: saved.filter(({ deal }) => deal.id !== dealId) }));

/** False when the stash is full. */
export function addToStash(added: SavedDeal): boolean {
  const others = useStash.getState().saved.filter(({ deal }) => deal.id !== added.deal.id);
  const kept = others.length < HOLDING_LIMITS.favorites ? others : others.filter(({ absent }) => !absent);
  if (kept.length >= HOLDING_LIMITS.favorites) return false;
  useStash.setState({ saved: [added, ...kept] });
  return true;
}
