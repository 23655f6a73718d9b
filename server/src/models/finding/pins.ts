import type { Area, AreaFilters, Pin } from "@student-deals/shared/contracts/finding";
import type { Bounds } from "@student-deals/shared/rules/geo";
import { MAX_PINS } from "@student-deals/shared/rules/limits";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { constant, queryRows, rowByRow } from "../../db/sql";
import type { Viewer } from "../visibility";
import { boundsOf, CELLS_PER_DEGREE, inBox, inCircle, inEachStrip } from "./geometry";
import { listingsWith, matchingListings } from "./matching";
import { hasWordsStarting } from "./words";

const AREAS_ACROSS = 64;
/** Past this, a search's matches in the whole country are likely fewer than the deals in view. */
const WIDE_VIEW_DEGREES = 4;

const degreesAcross = ({ west, south, east, north }: Bounds) =>
  Math.max(north - south, east - west + (west > east ? 360 : 0));

/** The matching listings that the map shows. No restaurant is split between two of its parts. */
export function viewOf(viewer: Viewer, filters: AreaFilters, box: Bounds | undefined, now: Date) {
  const circle = boundsOf(filters);
  const bounds = box && degreesAcross(box) < degreesAcross(circle) ? box : circle;
  const degrees = degreesAcross(bounds);
  const inView = rowByRow(box && inBox(box), inCircle(filters));
  const hasWords = degrees > WIDE_VIEW_DEGREES && hasWordsStarting(filters.q);
  const matching = matchingListings(viewer, filters, now, hasWords ? listingsWith(hasWords) : undefined);
  const part = (inPart: SQL) => sql`${matching} match where ${inPart} and ${inView}`;
  return {
    degrees,
    inEachPart: (query: (listings: SQL) => SQL) =>
      hasWords ? sql`(${query(part(sql`true`))})` : inEachStrip(bounds, (inStrip) => query(part(inStrip))),
  };
}

type View = ReturnType<typeof viewOf>;

/** Stops reading once it has `limit` restaurants. */
export function pinsIn({ inEachPart }: View, limit: number) {
  const counted = inEachPart(
    (listings) => sql`
      select distinct on (restaurant_id) restaurant_id, lat, lng, category,
        count(*) over (partition by restaurant_id)::int
      from ${listings} order by restaurant_id, created_at desc, deal_id desc`,
  );
  return sql`select restaurant_id::text as "restaurantId",
      (select name from restaurants where id = restaurant_id), lat, lng, count, category
    from (select * from ${counted} counted limit ${constant(limit)}) pins order by restaurant_id`;
}

function areasIn({ inEachPart, degrees }: View) {
  // A power of two, so that areas stay put while the map pans.
  const side = 2 ** Math.ceil(Math.log2(Math.max(degrees, 0.001) / AREAS_ACROSS));
  const areaOf = (lat: SQL, lng: SQL) => sql`floor(${lat} / ${side}), floor(${lng} / ${side})`;
  // Listings come ordered by cell, so large areas are quickest summed from whole cells.
  const part = side > 1 / CELLS_PER_DEGREE ? sql`cell` : areaOf(sql`lat`, sql`lng`);
  const summed = inEachPart(
    (listings) =>
      sql`select sum(lat) as lats, sum(lng) as lngs, count(*) as deals from ${listings} group by ${part}`,
  );
  const middle = (sums: SQL) => sql`round(sum(${sums}) / sum(deals) * 1e5) / 1e5`;
  return sql`select ${middle(sql`lats`)} as lat, ${middle(sql`lngs`)} as lng, sum(deals)::int as count
    from ${summed} summed group by ${areaOf(sql`lats / deals`, sql`lngs / deals`)} order by 1, 2`;
}

export async function listPins({ db, clock }: Context, viewer: Viewer, filters: AreaFilters, box?: Bounds) {
  const view = viewOf(viewer, filters, box, clock.now());
  const pins = await queryRows<Pin>(db, pinsIn(view, MAX_PINS + 1));
  if (pins.length <= MAX_PINS) return { pins, areas: [] };
  return { pins: [], areas: await queryRows<Area>(db, areasIn(view)) };
}
