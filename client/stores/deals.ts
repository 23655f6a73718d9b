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
export function storeDeals(fresh: Deal[], missingIds: string[] = []): void {
  const before = useDealStore.getState();
  const changed = fresh.filter(
    (deal) => replaceEqualDeep(before.deals.get(deal.id), deal) !== before.deals.get(deal.id),
  );
  const lost = missingIds.filter((id) => !before.missing.has(id));
  if (changed.length + lost.length === 0) return;
  const [deals, missing] = [new Map(before.deals), new Map(before.missing)];
  for (const deal of changed) {
    deals.set(deal.id, deal);
    missing.delete(deal.id);
  }
  for (const id of lost) {
    missing.set(id, deals.get(id)?.title ?? null);
    deals.delete(id);
  }
  useDealStore.setState({ deals, missing });
}

export const storeMissing = (ids: string[]) => storeDeals([], ids);

/** Reads deals that an earlier version stored. The contract has a default for each field added since. */
export const upgradeDeals = (stored: unknown[]) =>
  stored.flatMap((old) => dealShape.safeParse(old).data ?? []);
