import * as z from "zod";

import type { DealFilters } from "../rules/filters";
import { RADII, roundCoordinate } from "../rules/geo";
import { PAGE_SIZES, TEXT_LIMITS } from "../rules/limits";
import { SECTION_ORDERS, type SectionOrder } from "../rules/ranking";
import { endpoint } from "./endpoint";
import { category, count, id, latitude, lineOfText, longitude, openEnum, weekday } from "./fields";
import { flagParameter, listParameter, nextCursor, numberParameter, paging } from "./parameters";
import { deal, listedDeal, restaurant, shownCategory } from "./shapes";

const queryLatitude = numberParameter(latitude.overwrite(roundCoordinate));
const queryLongitude = numberParameter(longitude.overwrite(roundCoordinate));
const searchText = lineOfText("The search", TEXT_LIMITS.search);
const PRICE_MESSAGE = "Give the highest price in whole cents, such as 800.";

const dealFilters = z.object({
  category: listParameter(z.array(z.string().toLowerCase().pipe(category))).optional(),
  q: searchText.optional(),
  onNow: flagParameter.optional(),
  day: numberParameter(
    z.union([weekday, z.literal("today")], "The day is today, or from 0 (Sunday) to 6 (Saturday)."),
  ).optional(),
  maxPriceCents: numberParameter(z.int32(PRICE_MESSAGE).min(0, PRICE_MESSAGE)).optional(),
  needsCheck: flagParameter.optional(),
  hideAlcohol: flagParameter.optional(),
} satisfies { [Name in keyof Required<DealFilters>]: z.ZodType<DealFilters[Name]> });

export const searchArea = z.object({
  lat: queryLatitude,
  lng: queryLongitude,
  radius: numberParameter(z.literal(RADII, `The radius must be one of ${RADII.join(", ")}.`)),
});

const areaFilters = dealFilters.extend(searchArea.shape);

const BOX_MESSAGE = "Give the box as west,south,east,north.";
const box = listParameter(
  z
    .tuple([queryLongitude, queryLatitude, queryLongitude, queryLatitude], BOX_MESSAGE)
    .refine(([, south, , north]) => south <= north, BOX_MESSAGE),
);

export const PLACE_KINDS = ["restaurant", "city", "zip", "landmark"] as const;

const section = z.object({ restaurant, dealCount: count, deals: z.array(listedDeal) });
const area = z.object({ lat: z.number(), lng: z.number(), count, lowestPriceCents: count.nullable() });
/** From `offer` on, the fields are those of the restaurant's best matching deal: on now first, then cheapest. */
const pin = area.extend({
  restaurantId: id,
  name: z.string(),
  offer: z.string(),
  priceCents: count.nullable(),
  category: shownCategory,
  alsoCategory: shownCategory.nullable(),
  isOnNow: z.boolean(),
  isStale: z.boolean(),
});
const place = z.object({
  kind: openEnum(PLACE_KINDS, "city"),
  /** "Taco Spot", "Ann Arbor, MI" or "47907 West Lafayette, IN". */
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  restaurantId: id.nullable(),
  /** For a landmark, its campus or town. */
  address: z.string().nullable(),
  /** The search is only the start or a part of its name, as "MIT" is of Mitchell. */
  partial: z.boolean().default(false),
});

export type { DealFilters, SectionOrder };
export type AreaFilters = z.output<typeof areaFilters>;
export type Section = z.output<typeof section>;
export type Area = z.output<typeof area>;
export type Pin = z.output<typeof pin>;
export type Place = z.output<typeof place>;

export const findingApi = {
  sections: endpoint({
    method: "get",
    path: "/deals",
    summary: "List visible deals, grouped by restaurant",
    query: areaFilters.extend({
      ...paging.shape,
      sort: z.enum(SECTION_ORDERS, `Sort by one of ${SECTION_ORDERS.join(", ")}.`).default("newest"),
    }),
    response: z.object({ sections: z.array(section), nextCursor }),
    status: 200,
  }),
  pins: endpoint({
    method: "get",
    path: "/deals/pins",
    summary: "One pin per restaurant, or counted areas where there are too many",
    query: areaFilters.extend({ bbox: box.optional() }),
    response: z.object({ pins: z.array(pin), areas: z.array(area) }),
    status: 200,
  }),
  leftOut: endpoint({
    method: "get",
    path: "/deals/left-out",
    summary:
      "Explain an empty result: matches that the viewer hid or blocked, the nearest visible match, and a shorter search that has matches",
    query: areaFilters,
    response: z.object({ hiddenCount: count, nearest: deal.nullable(), partialQuery: z.string().nullable() }),
    status: 200,
  }),
  lookup: endpoint({
    method: "get",
    path: "/deals/lookup",
    summary:
      "Current copies of known deals, in any status; deleted and held ones are left out, as are hidden and blocked ones without `withHidden`",
    query: z.object({
      ids: listParameter(z.array(id).max(PAGE_SIZES.lookup, `Ask for at most ${PAGE_SIZES.lookup} deals.`)),
      withHidden: flagParameter.optional(),
    }),
    response: z.object({ deals: z.array(deal) }),
    status: 200,
  }),
  area: endpoint({
    method: "get",
    path: "/deals/area",
    summary: "The nearest 1,000 live deals, hidden and blocked ones too, for use offline",
    query: z.object({ lat: queryLatitude, lng: queryLongitude }),
    response: z.object({
      deals: z.array(deal),
      /** Every live deal nearer than this is included. Null when there are no others at all. */
      completeWithinMiles: z.number().nullable(),
    }),
    status: 200,
  }),
  atRestaurant: endpoint({
    method: "get",
    path: "/restaurants/:id/deals",
    summary: "A restaurant's visible deals, newest first",
    query: dealFilters.extend(paging.shape),
    response: z.object({ restaurant, deals: z.array(listedDeal), nextCursor }),
    status: 200,
  }),
  timeZone: endpoint({
    method: "get",
    path: "/time-zone",
    summary: "The time zone that a new restaurant at this position would have",
    query: z.object({ lat: queryLatitude, lng: queryLongitude }),
    response: z.object({ timeZone: z.string() }),
    status: 200,
  }),
  places: endpoint({
    method: "get",
    path: "/places",
    summary: "Find restaurants, landmarks, cities and ZIP codes by name; with an empty q, the nearest",
    query: z.object({
      q: searchText,
      lat: queryLatitude.optional(),
      lng: queryLongitude.optional(),
      kind: listParameter(z.array(z.enum(PLACE_KINDS))).optional(),
      /** For a text that may be food or a restaurant: only the towns that it clearly names. */
      strict: flagParameter.optional(),
    }),
    response: z.object({ places: z.array(place) }),
    status: 200,
  }),
};
