import { findingApi } from "@student-deals/shared/contracts/finding";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";

import { call } from "@/api/call";
import { storeDeals } from "@/stores/deals";
import { without } from "@/utils/marks";

export const idsOf = (deals: { id: string }[]) => deals.map(({ id }) => id);

/** Learns the true state of these deals: changed, gone, or no longer there at all. */
export async function lookUpDeals(ids: string[], signal?: AbortSignal): Promise<null> {
  for (let start = 0; start < ids.length; start += PAGE_SIZES.lookup) {
    const asked = ids.slice(start, start + PAGE_SIZES.lookup);
    const { deals } = await call(findingApi.lookup, { query: { ids: asked, withHidden: true }, signal });
    storeDeals(deals, without(asked, idsOf(deals)));
  }
  return null;
}
