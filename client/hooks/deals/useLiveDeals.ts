import { lookUpDeals } from "@/data/deals";
import { without } from "@/utils/marks";

import { useKey, useLiveQuery } from "../useLiveQuery";

/** Keeps these deals current while the screen shows, but for those that its own query brings. */
export function useLiveDeals(shownIds: string[], polledIds: string[] | undefined) {
  // Until that query has answered, it is not known which are left.
  const ids = polledIds ? without(shownIds, polledIds) : [];
  return useLiveQuery({
    queryKey: useKey("lookup", ids),
    queryFn: ({ signal }) => lookUpDeals(ids, signal),
    enabled: ids.length > 0,
    gcTime: 0,
  });
}
