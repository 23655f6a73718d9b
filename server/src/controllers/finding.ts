import { type findingApi, PLACE_KINDS } from "@student-deals/shared/contracts/finding";

import { lookUpDeals } from "../models/deals";
import { boundsOfArea, listAreaDeals } from "../models/finding/area";
import { boundsOf } from "../models/finding/geometry";
import { explainLeftOut } from "../models/finding/leftOut";
import { boundsInView, boxOf } from "../models/finding/pins";
import { searchRestaurants } from "../models/finding/restaurantSearch";
import { listRestaurantDeals, listSections } from "../models/finding/sections";
import { listSharedPins } from "../models/finding/sharedPins";
import { parseId, validIds } from "../models/ids";
import { withLandmarks } from "../models/maps/landmarks";
import type { Viewer } from "../models/visibility";
import { timeZoneAt } from "../services/geography/timeZones";
import { searchTowns, townAround } from "../services/geography/townSearch";
import { polled } from "./polled";
import type { Controller } from "./types";

type Api = typeof findingApi;

const idsOf = (deals: { id: string }[]) => deals.map(({ id }) => Number(id));

export const sections = polled<Api["sections"]>(
  ({ context, caller, query }) => listSections(context, caller, query),
  (query, answer) => ({
    bounds: boundsOf(query),
    filters: query,
    dealIds: idsOf(answer.sections.flatMap(({ deals }) => deals)),
    hasPins: false,
  }),
);

export const pins = polled<Api["pins"]>(
  ({ context, caller, query }, moment) => listSharedPins(context, caller, query, moment),
  (query, answer) => ({
    bounds: boundsInView(query, boxOf(query)),
    filters: query,
    dealIds: [],
    hasPins: answer.pins.length > 0,
  }),
);

export const leftOut: Controller<Api["leftOut"], Viewer> = ({ context, caller, query }) =>
  explainLeftOut(context, caller, query);

export const lookup: Controller<Api["lookup"], Viewer> = ({ context, caller, query }) =>
  lookUpDeals(context, caller, validIds(query.ids), query.withHidden);

export const area = polled<Api["area"]>(
  ({ context, query }) => listAreaDeals(context, query),
  (query, { deals, completeWithinMiles }) => ({
    bounds: boundsOfArea(query, completeWithinMiles),
    filters: {},
    dealIds: idsOf(deals),
    hasPins: false,
  }),
);

export const atRestaurant: Controller<Api["atRestaurant"], Viewer> = ({ context, caller, path, query }) =>
  listRestaurantDeals(context, caller, parseId("restaurant", path.id), query);

export const timeZone: Controller<Api["timeZone"]> = ({ query }) => ({ timeZone: timeZoneAt(query) });

export const places: Controller<Api["places"], Viewer> = async ({
  context,
  query: { q, lat, lng, kind, strict },
}) => {
  const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const kinds = new Set(kind?.length ? kind : PLACE_KINDS);
  const restaurants = kinds.has("restaurant") ? await searchRestaurants(context, q, near) : [];
  const towns =
    q === "" && near && kind?.includes("city") ? townAround(near) : searchTowns(q, { near, strict });
  const wanted = towns.filter((town) => kinds.has(town.kind));
  const others = kinds.has("landmark")
    ? await withLandmarks(context.db, wanted, q, { near, strict })
    : wanted;
  return { places: [...restaurants, ...others] };
};
