import type { QueryOf } from "@student-deals/shared/contracts/endpoint";
import { findingApi } from "@student-deals/shared/contracts/finding";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";

import { call } from "@/api/call";
import { storeDeals } from "@/stores/deals";
import { without } from "@/utils/marks";

export const idsOf = (deals: { id: string }[]) => deals.map(({ id }) => id);

/** A page of one restaurant's deals, each with its restaurant, as the store keeps them. */
export async function fetchDealsAt(
  id: string,
  query: QueryOf<typeof findingApi.atRestaurant>,
  signal: AbortSignal,
) {
  const page = await call(findingApi.atRestaurant, { path: { id }, query, signal });
  return { ...page, deals: page.deals.map((deal) => ({ ...deal, restaurant: page.restaurant })) };
}

/** Learns the true state of these deals: changed, gone, or no longer there at all. */
export async function lookUpDeals(ids: string[], signal?: AbortSignal): Promise<null> {
  for (let start = 0; start < ids.length; start += PAGE_SIZES.lookup) {
    const asked = ids.slice(start, start + PAGE_SIZES.lookup);
    const { deals } = await call(findingApi.lookup, { query: { ids: asked, withHidden: true }, signal });
    storeDeals(deals, without(asked, idsOf(deals)));
  }
  return null;
}
