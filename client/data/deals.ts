import { type AreaFilters, findingApi, type Pin } from "@student-deals/shared/contracts/finding";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { replaceEqualDeep } from "@tanstack/react-query";

import { call } from "@/api/call";
import { isInArea, storeDeals, useDealStore } from "@/stores/deals";
import { currentMarks } from "@/stores/marks";
import { type Box, isInBox } from "@/utils/camera";
import { groupByRestaurant } from "@/utils/dealGroups";
import { without } from "@/utils/marks";
import { isLive, searchDeals, visibilityOf } from "@/utils/visibility";

import { preparePins } from "./prepareDeals";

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

/** Copies the live deals nearest to a point, and asks what became of those that have left them. */
export async function copyArea(centre: Point, signal: AbortSignal): Promise<null> {
  const { deals, completeWithinMiles } = await call(findingApi.area, { query: centre, signal });
  storeDeals(deals);
  const area = { ...centre, miles: completeWithinMiles };
  const thoughtLive = [...useDealStore.getState().deals.values()].filter(
    (deal) => isInArea(deal.restaurant, area) && isLive(deal, Date.now()),
  );
  await lookUpDeals(without(idsOf(thoughtLive), idsOf(deals)), signal);
  useDealStore.setState((state) => (replaceEqualDeep(state.area, area) === state.area ? state : { area }));
  // The map makes its pins from the copy once this has returned.
  await preparePins([...useDealStore.getState().deals.values()]);
  return null;
}

/** A count alone would miss an edit, or one deal that took the place of another. */
const couldMake = (deals: Deal[], pin?: Pin) =>
  deals.length === pin?.count &&
  deals.some(({ priceCents, category }) => priceCents === pin.priceCents && category === pin.category);

/** Whether the server's pins tell of a change that the area's copy lacks. */
export function isAreaBehind(pins: Pin[], filters: AreaFilters, box?: Box): boolean {
  const { deals, area } = useDealStore.getState();
  const isCompared = (point: Point) => isInArea(point, area) && (!box || isInBox(point, box));
  const matches = searchDeals(deals, filters, visibilityOf(currentMarks(), Date.now()));
  const sent = new Map(pins.filter(isCompared).map((pin) => [pin.restaurantId, pin]));
  const own = groupByRestaurant(matches.filter(({ restaurant }) => isCompared(restaurant)));
  return (
    own.length !== sent.size || own.some((group) => !couldMake(group.deals, sent.get(group.restaurant.id)))
  );
}
