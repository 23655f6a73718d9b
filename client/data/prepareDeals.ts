// The rules read each deal's words once, and remember the result. Doing that ahead, in slices, spares a long stall.
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { matchesFilters } from "@student-deals/shared/rules/filters";
import { byRestaurant, toPin } from "@student-deals/shared/rules/ranking";

const SLICE_MS = 8;
/** The first search is seconds away at least, so its work leaves most of the time to taps. */
const SEARCH_GAP_MS = 40;

async function inSlices<Item>(items: Item[], work: (item: Item) => unknown, gapMs: number) {
  let sliceStart = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStart > SLICE_MS) {
      await new Promise((resume) => setTimeout(resume, gapMs));
      sliceStart = Date.now();
    }
    work(item);
  }
}

export const preparePins = (deals: Deal[]) =>
  inSlices(byRestaurant(deals), (here) => toPin(here, Date.now()), 0);

export const prepareSearch = (deals: Deal[]) =>
  inSlices(deals, (deal) => matchesFilters(deal, { q: "tacos" }, 0), SEARCH_GAP_MS);
