import { type findingApi, PLACE_KINDS } from "@student-deals/shared/contracts/finding";

import { lookUpDeals } from "../models/deals";
import { listAreaDeals } from "../models/finding/area";
import { explainLeftOut } from "../models/finding/leftOut";
import { listPins } from "../models/finding/pins";
import { searchRestaurants } from "../models/finding/restaurantSearch";
import { listRestaurantDeals, listSections } from "../models/finding/sections";
import { parseId, validIds } from "../models/ids";
import { withLandmarks } from "../models/maps/landmarks";
import type { Viewer } from "../models/visibility";
import { timeZoneAt } from "../services/geography/timeZones";
import { searchTowns, townAround } from "../services/geography/townSearch";
import type { Controller } from "./types";

type Api = typeof findingApi;

export const sections: Controller<Api["sections"], Viewer> = ({ context, caller, query }) =>
  listSections(context, caller, query);

export const pins: Controller<Api["pins"], Viewer> = ({ context, caller, query: { bbox, ...filters } }) =>
  listPins(
    context,
    caller,
    filters,
    bbox && { west: bbox[0], south: bbox[1], east: bbox[2], north: bbox[3] },
  );

export const leftOut: Controller<Api["leftOut"], Viewer> = ({ context, caller, query }) =>
  explainLeftOut(context, caller, query);

export const lookup: Controller<Api["lookup"], Viewer> = ({ context, caller, query }) =>
  lookUpDeals(context, caller, validIds(query.ids), query.withHidden);

export const area: Controller<Api["area"], Viewer> = ({ context, query }) => listAreaDeals(context, query);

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
