import { boundsAround, type Point } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { inlineNumber, subqueryFence } from "../../db/planner";
import { queryRows } from "../../db/sql";
import { type DealRecord, dealRecord, showDeal } from "../records";
import { isLive } from "../visibility";
import { GLOBE } from "./geometry";
import { nearestRestaurants } from "./nearest";

// The server and a device may differ in the last digits of a distance.
const ROUNDING_MILES = 1e-6;

/** Holds the area's deals, and the first that is left out. */
export const boundsOfArea = (centre: Point, completeWithinMiles: number | null) =>
  completeWithinMiles === null ? GLOBE : boundsAround(centre, completeWithinMiles + 2 * ROUNDING_MILES);

/** The nearest live deals. It is the same for every viewer, so that a device can undo a hide or block offline. */
export async function listAreaDeals({ db, clock }: Context, centre: Point, size: number = PAGE_SIZES.area) {
  const now = clock.now();
  const liveAt = (restaurantId: SQL) =>
    subqueryFence(sql`select deal_id from listings where restaurant_id = ${restaurantId} and ${isLive(now)}`);
  const nearest = nearestRestaurants({
    circle: { ...centre, radius: "all" },
    limit: size + 1,
    isMatch: sql`exists ${liveAt(sql`restaurants.id`)}`,
    allMatches: null,
  });
  const rows = await queryRows<{ deal: DealRecord; miles: number }>(
    db,
    sql`select ${dealRecord(sql`found.deal_id`)} as deal, miles from (
        select deal_id, miles from ${nearest} place, lateral ${liveAt(sql`place.id`)} here
        order by miles, deal_id desc limit ${inlineNumber(size + 1)}) found
      order by miles, deal_id desc`,
  );
  const firstLeftOut = rows[size];
  return {
    deals: rows.slice(0, size).map(({ deal }) => showDeal(deal, null, now)),
    completeWithinMiles: firstLeftOut ? Math.max(0, firstLeftOut.miles - ROUNDING_MILES) : null,
  };
}
