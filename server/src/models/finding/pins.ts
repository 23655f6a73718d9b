import type { QueryOf } from "@student-deals/shared/contracts/endpoint";
import type { Area, AreaFilters, findingApi, Pin } from "@student-deals/shared/contracts/finding";
import type { Bounds } from "@student-deals/shared/rules/geo";
import { MAX_PINS } from "@student-deals/shared/rules/limits";
import { STALE_AFTER_MS } from "@student-deals/shared/rules/status";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { conditionFence, inlineNumber } from "../../db/planner";
import { intArrayParam, queryRows, selectList, timeParam } from "../../db/sql";
import { after } from "../../services/clock";
import type { Viewer } from "../visibility";
import { CELLS_PER_DEGREE, inEachCellRange } from "./cells";
import { boundsOf, degreesAcross, inBox, inCircle } from "./geometry";
import { matchingAtOnce, matchingListings } from "./matching";
import { isOnNow } from "./schedule";
import { hasSearchWords } from "./words";

const AREAS_ACROSS = 64;
/** Past this, a search's matches in the whole country are likely fewer than the deals in view. */
const WIDE_VIEW_DEGREES = 4;

export const boxOf = ({ bbox }: QueryOf<typeof findingApi.pins>): Bounds | undefined =>
  bbox && { west: bbox[0], south: bbox[1], east: bbox[2], north: bbox[3] };

/** The map's box, or the radius if that is smaller. */
export function boundsInView(filters: AreaFilters, box?: Bounds) {
  const circle = boundsOf(filters);
  return box && degreesAcross(box) < degreesAcross(circle) ? box : circle;
}

/** Such a view may hold most of the country's listings, and take seconds. */
export const isWideView = (filters: AreaFilters, box?: Bounds) =>
  degreesAcross(boundsInView(filters, box)) > WIDE_VIEW_DEGREES;

/** A way to read the view's matching listings. */
function viewOf(viewer: Viewer, filters: AreaFilters, box: Bounds | undefined, now: Date) {
  const bounds = boundsInView(filters, box);
  const degrees = degreesAcross(bounds);
  const usesWordIndex = degrees > WIDE_VIEW_DEGREES && hasSearchWords(filters.q);
  const matching = (usesWordIndex ? matchingAtOnce : matchingListings)(viewer, filters, now);
  const part = (inPart: SQL) =>
    sql`${matching} match where ${inPart} and ${conditionFence(box && inBox(box))}`;
  /** Runs a query on each part of the view. A restaurant's listings are all in one part. */
  const inEachPart = (query: (listings: SQL) => SQL) =>
    usesWordIndex
      ? sql`(${query(part(sql`true`))})`
      : inEachCellRange(bounds, (inRange) => query(part(inRange)));
  return { degrees, isInRadius: inCircle(filters), inEachPart };
}

type View = ReturnType<typeof viewOf>;

/** `toPin` of shared/rules/ranking.ts, for each restaurant. Gives no rows at all when there are more than `most`. */
function pinsIn({ inEachPart, isInRadius }: Omit<View, "degrees">, most: number, now: Date) {
  const bestFirst = sql`is_on desc, price_rank desc, deal_id desc`;
  const best = inEachPart(
    (listings) => sql`
      select distinct on (restaurant_id) *, count(*) over here, min(price_cents) over here as lowest_price
      from (
        select restaurant_id, deal_id, lat, lng, offer, price_cents, price_rank, category, also_category,
          ${isOnNow(now)} as is_on
        from ${listings}) matches
      window here as (partition by restaurant_id order by ${bestFirst}
        rows between unbounded preceding and unbounded following)
      order by restaurant_id, ${bestFirst}`,
  );
  const columns = selectList<Pin>({
    restaurantId: sql`restaurant_id::text`,
    name: sql`(select name from restaurants where id = restaurant_id)`,
    lat: sql`lat`,
    lng: sql`lng`,
    count: sql`count::int`,
    lowestPriceCents: sql`lowest_price`,
    offer: sql`offer`,
    priceCents: sql`price_cents`,
    category: sql`category`,
    alsoCategory: sql`also_category`,
    isOnNow: sql`is_on`,
    isStale: sql`(select last_confirmed_at from deals where id = deal_id) < ${timeParam(after(now, -STALE_AFTER_MS))}`,
  });
  return sql`with found as (select * from ${best} best where ${isInRadius} limit ${inlineNumber(most + 1)})
    select ${columns} from found where (select count(*) from found) <= ${inlineNumber(most)} order by restaurant_id`;
}

function areasIn({ degrees, isInRadius, inEachPart }: View) {
  // A power of two, so that areas stay put while the map pans.
  const side = 2 ** Math.ceil(Math.log2(Math.max(degrees, 0.001) / AREAS_ACROSS));
  const areaOf = (lat: SQL, lng: SQL) => sql`floor(${lat} / ${side}), floor(${lng} / ${side})`;
  // Listings come ordered by cell, so large areas are quickest summed from whole cells.
  const group = side > 1 / CELLS_PER_DEGREE ? sql`cell` : areaOf(sql`lat`, sql`lng`);
  const summed = inEachPart(
    (listings) => sql`select sum(lat) as lats, sum(lng) as lngs, count(*) as deals, min(price_cents) as price
      from ${listings} and ${conditionFence(isInRadius)} group by ${group}`,
  );
  const middle = (sums: SQL) => sql`round(sum(${sums}) / sum(deals) * 1e5) / 1e5`;
  return sql`select ${middle(sql`lats`)} as lat, ${middle(sql`lngs`)} as lng, sum(deals)::int as count,
      min(price) as "lowestPriceCents"
    from ${summed} summed group by ${areaOf(sql`lats / deals`, sql`lngs / deals`)} order by 1, 2`;
}

/** The pins in a box, or none if there are more than a map may have. */
export function readPins({ db, clock }: Context, viewer: Viewer, filters: AreaFilters, box: Bounds) {
  const now = clock.now();
  return queryRows<Pin>(db, pinsIn(viewOf(viewer, filters, box, now), MAX_PINS, now));
}

export function readPinsAt({ db, clock }: Context, viewer: Viewer, filters: AreaFilters, ids: number[]) {
  const now = clock.now();
  const listings = sql`${matchingListings(viewer, filters, now)} match where restaurant_id = any(${intArrayParam(ids)})`;
  const inEachPart = (query: (listings: SQL) => SQL) => sql`(${query(listings)})`;
  return queryRows<Pin>(db, pinsIn({ inEachPart, isInRadius: sql`true` }, MAX_PINS, now));
}

export async function listPins(
  { db, clock }: Context,
  viewer: Viewer,
  filters: AreaFilters,
  box?: Bounds,
  mostPins = MAX_PINS,
) {
  const now = clock.now();
  const view = viewOf(viewer, filters, box, now);
  const pins = await queryRows<Pin>(db, pinsIn(view, mostPins, now));
  return { pins, areas: pins.length > 0 ? [] : await queryRows<Area>(db, areasIn(view)) };
}
