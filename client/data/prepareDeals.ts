// The rules read each deal's words once, and remember the result. Doing that ahead, in slices, spares a long stall.
import type { Deal } from "@student-deals/shared/contracts/shapes";
import { matchesFilters } from "@student-deals/shared/rules/filters";
import { byRestaurant, toPin } from "@student-deals/shared/rules/ranking";

import { useDealStore } from "@/stores/deals";

const SLICE_MS = 8;

async function inSlices<Item>(items: Item[], work: (item: Item) => unknown) {
  let sliceStart = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStart > SLICE_MS) {
      await new Promise((resume) => setTimeout(resume));
      sliceStart = Date.now();
    }
    work(item);
  }
}

export const preparePins = (deals: Deal[]) =>
  inSlices(byRestaurant(deals), (here) => toPin(here, Date.now()));

/** For when the search field is entered: it runs while the student types, and never for one who only taps. */
export const prepareSearch = () =>
  inSlices([...useDealStore.getState().deals.values()], matchesFilters({ q: "tacos" }, 0));
