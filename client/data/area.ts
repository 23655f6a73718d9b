// Fills the device's copy of the deals around the search, and keeps it in step with the server's pins.
import { type AreaFilters, findingApi, type Pin } from "@student-deals/shared/contracts/finding";
import type { Deal, Restaurant } from "@student-deals/shared/contracts/shapes";
import { isInBox, type Point } from "@student-deals/shared/rules/geo";
import { replaceEqualDeep } from "@tanstack/react-query";

import { call } from "@/api/call";
import { isInArea, storeDeals, useDealStore } from "@/stores/deals";
import { currentMarks } from "@/stores/marks";
import type { Box } from "@/utils/camera";
import { groupByRestaurant } from "@/utils/dealGroups";
import { without } from "@/utils/marks";
import { isLive, searchDeals, visibilityOf } from "@/utils/visibility";

import { fetchDealsAt, idsOf, lookUpDeals } from "./deals";
import { preparePins } from "./prepareDeals";
import { ofKinds, queryClient, refresh } from "./queryClient";

/** As many calls as a browser makes at once. Past that, the whole area is asked for. */
const MOST_RESTAURANTS_ASKED = 6;

/** Stores the deals of some restaurants, and asks what became of the others that were live there. */
async function replaceDeals(isAt: (restaurant: Restaurant) => boolean, deals: Deal[], signal: AbortSignal) {
  storeDeals(deals);
  const thoughtLive = [...useDealStore.getState().deals.values()].filter(
    (deal) => isAt(deal.restaurant) && isLive(deal, Date.now()),
  );
  await lookUpDeals(without(idsOf(thoughtLive), idsOf(deals)), signal);
}

/** Copies the live deals nearest to a point. */
export async function copyArea(centre: Point, signal: AbortSignal): Promise<null> {
  const { deals, completeWithinMiles } = await call(findingApi.area, { query: centre, signal });
  const area = { ...centre, miles: completeWithinMiles };
  await replaceDeals((restaurant) => isInArea(restaurant, area), deals, signal);
  useDealStore.setState((state) => (replaceEqualDeep(state.area, area) === state.area ? state : { area }));
  // The map makes its pins from the copy once this has returned.
  await preparePins([...useDealStore.getState().deals.values()]);
  return null;
}

/** A count alone would miss an edit, or one deal that took the place of another. */
const couldMake = (deals: Deal[] = [], pin?: Pin) =>
  deals.length === pin?.count &&
  deals.some(({ priceCents, category }) => priceCents === pin.priceCents && category === pin.category);

/** The restaurants where the server's pins tell of a change that the copy lacks. */
function changedRestaurants(pins: Pin[], filters: AreaFilters, box?: Box) {
  const { deals, area } = useDealStore.getState();
  const isCompared = (point: Point) => isInArea(point, area) && (!box || isInBox(point, box));
  const matches = searchDeals(deals, filters, visibilityOf(currentMarks(), Date.now()));
  const sent = new Map(pins.filter(isCompared).map((pin) => [pin.restaurantId, pin]));
  const groups = groupByRestaurant(matches.filter(({ restaurant }) => isCompared(restaurant)));
  const own = new Map(groups.map((group) => [group.restaurant.id, group.deals]));
  return [...new Set([...sent.keys(), ...own.keys()])]
    .filter((id) => !couldMake(own.get(id), sent.get(id)))
    .map((id) => ({ id, hasPin: sent.has(id) }));
}

async function copyRestaurants(changed: ReturnType<typeof changedRestaurants>, signal: AbortSignal) {
  const pages = await Promise.all(
    changed.filter(({ hasPin }) => hasPin).map(({ id }) => fetchDealsAt(id, {}, signal)),
  );
  const fresh = pages.flatMap(({ deals }) => deals);
  await replaceDeals((restaurant) => idsOf(changed).includes(restaurant.id), fresh, signal);
  return null;
}

/**
 * One new deal reaches every open map on a campus, so a few changes must not each cost a whole area. After a
 * failure, the next poll compares again.
 */
export function catchUpArea(pins: Pin[], filters: AreaFilters, box?: Box): void {
  const copies = queryClient.getQueryCache().findAll(ofKinds("area"));
  // Otherwise the copy is being fetched anyway, or is about to be.
  const copy = copies.find(({ state }) => state.data !== undefined && state.fetchStatus === "idle");
  if (!copy) return;
  const changed = changedRestaurants(pins, filters, box);
  if (changed.length > MOST_RESTAURANTS_ASKED) void refresh("area");
  else if (changed.length > 0) {
    // As a query of the copy's account, which a change of account stops.
    const [, account] = copy.queryKey;
    queryClient
      .query({
        queryKey: ["restaurant", account, changed],
        queryFn: ({ signal }) => copyRestaurants(changed, signal),
        gcTime: 0,
      })
      .catch(() => undefined);
  }
}
