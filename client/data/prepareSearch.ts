import type { Deal } from "@student-deals/shared/contracts/shapes";
import { matchesFilters } from "@student-deals/shared/rules/filters";

const DEALS_PER_SLICE = 20;
const SLICE_GAP_MS = 30;

/** The search rule reads each deal's words once. Doing that ahead, in slices, spares the first search a long stall. */
export function prepareSearch(deals: Deal[]): void {
  for (const deal of deals.slice(0, DEALS_PER_SLICE)) matchesFilters(deal, { q: "tacos" }, 0);
  if (deals.length > DEALS_PER_SLICE)
    setTimeout(() => prepareSearch(deals.slice(DEALS_PER_SLICE)), SLICE_GAP_MS);
}
