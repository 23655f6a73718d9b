// A new deal, or hours that begin, change every open map of a campus at once. So the pins of a neighbourhood are read
// once for all its viewers, and each asks only for the restaurants where they have hidden or blocked a deal.
import type { QueryOf } from "@student-deals/shared/contracts/endpoint";
import type { AreaFilters, findingApi, Pin } from "@student-deals/shared/contracts/finding";
import { type Bounds, isInBox, isInRadius } from "@student-deals/shared/rules/geo";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { conditionFence } from "../../db/planner";
import { queryRows } from "../../db/sql";
import { hiddenOrBlockedDealIds, type Viewer } from "../visibility";
import { checkFreshness } from "./freshness";
import { degreesAcross, inBox } from "./geometry";
import { boundsInView, boxOf, listPins, readPins, readPinsAt } from "./pins";
import type { Moment } from "./pollScope";

const NOBODY: Viewer = { user: null, deviceId: null };
/** Few look at the same wider view, and reading past its edges would cost each of them more. */
const WIDEST_SHARED_DEGREES = 1;
const FEWEST_STEPS_ACROSS = 4;

/** Grows a view to a grid, so that views near each other become one. A step is a power of two, which rounds exactly. */
function neighbourhoodOf(view: Bounds): Bounds {
  const step = 2 ** Math.floor(Math.log2(Math.max(degreesAcross(view), 0.001) / FEWEST_STEPS_ACROSS));
  const down = (degrees: number) => Math.floor(degrees / step) * step;
  const up = (degrees: number) => Math.ceil(degrees / step) * step;
  return { west: down(view.west), south: down(view.south), east: up(view.east), north: up(view.north) };
}

/** What a viewer with no hides or blocks sees there. It is read again once anything in it has changed. */
async function everyonesPins(context: Context, asked: AreaFilters, bounds: Bounds, moment: Moment) {
  // Without the viewer's own circle, which would make each key another.
  const filters = { ...asked, lat: 0, lng: 0, radius: "all" } as const;
  const key = JSON.stringify([bounds, filters]);
  const kept = context.pollMemory.pins.get(key);
  if (kept && (await checkFreshness(context, NOBODY, kept)).isFresh) return kept.pins;

  const pins = await readPins(context, NOBODY, filters, bounds);
  const scope = { bounds, filters, dealIds: [], hasPins: true };
  context.pollMemory.pins.set(key, { pins, scope, readAt: moment.time, moment });
  return pins;
}

async function withoutMarkedDeals(
  context: Context,
  viewer: Viewer,
  filters: AreaFilters,
  view: Bounds,
  pins: Pin[],
) {
  // From the deals, since one that was removed a moment ago may still be in the pins.
  const marked = await queryRows<{ id: number }>(
    context.db,
    sql`select distinct restaurants.id from deals join restaurants on restaurants.id = restaurant_id
      where deals.id = any(array(${hiddenOrBlockedDealIds(viewer)})) and ${conditionFence(inBox(view))}`,
  );
  if (marked.length === 0) return pins;
  const ids = new Set(marked.map(({ id }) => id));
  const unmarked = pins.filter(({ restaurantId }) => !ids.has(Number(restaurantId)));
  const own = await readPinsAt(context, viewer, filters, [...ids]);
  return [...unmarked, ...own].sort((a, b) => Number(a.restaurantId) - Number(b.restaurantId));
}

/** The same answer as `listPins`. The moment is from before this read, and the context's clock stands at it. */
export async function listSharedPins(
  context: Context,
  viewer: Viewer,
  query: QueryOf<typeof findingApi.pins>,
  moment: Moment,
) {
  const { bbox, ...filters } = query;
  const view = boundsInView(filters, boxOf(query));
  const readAlone = () => listPins(context, viewer, filters, boxOf(query));
  // Searches seldom match one another.
  if (filters.q || degreesAcross(view) > WIDEST_SHARED_DEGREES) return readAlone();
  const around = await everyonesPins(context, filters, neighbourhoodOf(view), moment);
  // There may be too many, and then the view needs areas.
  if (around.length === 0) return readAlone();
  const pins = await withoutMarkedDeals(context, viewer, filters, view, around);
  return { pins: pins.filter((pin) => isInRadius(pin, filters) && (!bbox || isInBox(pin, bbox))), areas: [] };
}
