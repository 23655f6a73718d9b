import { useState } from "react";

import { idsOf } from "@/data/deals";
import { type DealGroup, groupByRestaurant } from "@/utils/dealGroups";

const dealsIn = (groups: DealGroup[]) => groups.flatMap(({ deals }) => deals);

/**
 * While a list is scrolled, its rows keep their order. Deals still leave, and later pages join at the end,
 * but a deal that belongs further up is only counted.
 */
export function useSteadyGroups(groups: DealGroup[] | undefined, limit: number, isScrolled: boolean) {
  const [order, setOrder] = useState<string[] | null>(null);
  const loaded = groups?.slice(0, limit);
  if (!groups || !loaded || !isScrolled) {
    if (order) setOrder(null);
    return { groups: loaded, newCount: 0 };
  }

  const placed = new Set(order);
  const fresh = idsOf(dealsIn(loaded));
  const end = fresh.findLastIndex((id) => placed.has(id)) + 1;
  const extended = [...placed, ...fresh.slice(end)];
  if (end < fresh.length) setOrder(extended);

  const current = new Map(dealsIn(groups).map((deal) => [deal.id, deal]));
  return {
    groups: groupByRestaurant(extended.flatMap((id) => current.get(id) ?? [])),
    newCount: fresh.slice(0, end).filter((id) => !placed.has(id)).length,
  };
}
