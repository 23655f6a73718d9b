import { type Deal, deal as dealShape } from "@student-deals/shared/contracts/shapes";
import { milesBetween, type Point } from "@student-deals/shared/rules/geo";
import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

/** The device has every live deal nearer than `miles` to this point. Null means every live deal there is. */
export interface CopiedArea extends Point {
  miles: number | null;
}

export interface StoredDeals {
  /** The device's only copy of each deal, in the order first seen. Hidden and blocked ones are here too. */
  deals: Map<string, Deal>;
  /** Deals that the server no longer gives out, being deleted or held, with their last known title. */
  missing: Map<string, string | null>;
  area: CopiedArea | null;
}

const NO_DEALS: StoredDeals = { deals: new Map(), missing: new Map(), area: null };

export const useDealStore = create(() => NO_DEALS);

export const eraseDeals = () => useDealStore.setState(NO_DEALS);

export const isInArea = (point: Point, area: CopiedArea | null) =>
  area !== null && milesBetween(area, point) < (area.miles ?? Infinity);

/** An unchanged deal keeps its object, so an answer that brings no news renders and writes nothing. */
export function storeDeals(fresh: Deal[]): void {
  const { deals, missing } = useDealStore.getState();
  const changed = fresh.filter((deal) => replaceEqualDeep(deals.get(deal.id), deal) !== deals.get(deal.id));
  if (changed.length === 0) return;
  const next = { deals: new Map(deals), missing: new Map(missing) };
  for (const deal of changed) {
    next.deals.set(deal.id, deal);
    next.missing.delete(deal.id);
  }
  useDealStore.setState(next);
}

export function storeMissing(ids: string[]): void {
  const { deals, missing } = useDealStore.getState();
  const added = ids.filter((id) => !missing.has(id));
  if (added.length === 0) return;
  const next = { deals: new Map(deals), missing: new Map(missing) };
  for (const id of added) {
    next.missing.set(id, deals.get(id)?.title ?? null);
    next.deals.delete(id);
  }
  useDealStore.setState(next);
}

/** Reads deals that an earlier version stored. The contract has a default for each field added since. */
export const upgradeDeals = (stored: unknown[]) =>
  stored.flatMap((old) => dealShape.safeParse(old).data ?? []);
