import type { Area, AreaFilters, Pin } from "@student-deals/shared/contracts/finding";
import type { Bounds } from "@student-deals/shared/rules/geo";
import { MAX_PINS } from "@student-deals/shared/rules/limits";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { jsonArray, jsonNumber, jsonObject, jsonText, jsonToken, jsonValue } from "../../db/json";
import { inlineNumber, onlyRow, queryRows, conditionFence } from "../../db/sql";
import { WrittenJson } from "../../services/writtenJson";
import type { Viewer } from "../visibility";
import { countCells } from "./cellCounts";
import {
  boundsOf,
  CELLS_PER_DEGREE,
  inBox,
  inCircle,
  inEachCellRange,
  rimAndCore,
  cellRangesIn,
} from "./geometry";
import { matchingByWords, matchingListings } from "./matching";
import { hasWordsStarting } from "./words";

const AREAS_ACROSS = 64;
/** Past this, a search's matches in the whole country are likely fewer than the deals in view. */
const WIDE_VIEW_DEGREES = 4;

const degreesAcross = ({ west, south, east, north }: Bounds) =>
  Math.max(north - south, east - west + (west > east ? 360 : 0));

/** The matching listings in the map's box, whether or not in the radius. No restaurant is split between two parts. */
function viewOf(viewer: Viewer, filters: AreaFilters, box: Bounds | undefined, now: Date) {
  const circle = boundsOf(filters);
  const bounds = box && degreesAcross(box) < degreesAcross(circle) ? box : circle;
  const degrees = degreesAcross(bounds);
  const hasWords = degrees > WIDE_VIEW_DEGREES && hasWordsStarting(filters.q);
  const matching = (hasWords ? matchingByWords : matchingListings)(viewer, filters, now);
  const part = (inPart: SQL) =>
    sql`${matching} match where ${inPart} and ${conditionFence(box && inBox(box))}`;
  const inEachPart = (query: (listings: SQL) => SQL, ranges = cellRangesIn(bounds)) =>
    hasWords ? sql`(${query(part(sql`true`))})` : inEachCellRange(ranges, (inRange) => query(part(inRange)));
  return { viewer, filters, now, box: box ?? circle, degrees, inEachPart };
}

type View = ReturnType<typeof viewOf>;

const PIN = jsonText(
  jsonObject<Pin>({
    restaurantId: jsonToken(sql`restaurant_id`),
    name: jsonValue(sql`(select name from restaurants where id = restaurant_id)`),
    lat: jsonNumber(sql`lat`),
    lng: jsonNumber(sql`lng`),
    count: jsonNumber(sql`count`),
    category: jsonToken(sql`category`),
  }),
);

/** Gives `pins` as JSON text, or as null once it has met more than `most` restaurants. */
function pinsIn({ inEachPart, filters }: View, most: number) {
  const counted = inEachPart(
    (listings) => sql`
      select distinct on (restaurant_id) restaurant_id, lat, lng, category, count(*) over here
      from ${listings}
      window here as (partition by restaurant_id order by created_at desc, deal_id desc
        rows between unbounded preceding and unbounded following)
      order by restaurant_id, created_at desc, deal_id desc`,
  );
  return sql`with found as (
      select * from ${counted} counted where ${inCircle(filters)} limit ${inlineNumber(most + 1)})
    select case when count(*) <= ${inlineNumber(most)}
      then ${jsonText(jsonArray(sql`select ${PIN} from found order by restaurant_id`))} end as pins
    from found`;
}

function areasIn({ viewer, filters, now, box, degrees, inEachPart }: View) {
  // A power of two, so that areas stay put while the map pans.
  const side = 2 ** Math.ceil(Math.log2(Math.max(degrees, 0.001) / AREAS_ACROSS));
  const areaOf = (lat: SQL, lng: SQL) => sql`floor(${lat} / ${side}), floor(${lng} / ${side})`;
  // Listings come ordered by cell, so large areas are quickest summed from whole cells.
  const isByCell = side > 1 / CELLS_PER_DEGREE;
  const sum = (listings: SQL) => sql`
    select sum(lat) as lats, sum(lng) as lngs, count(*) as deals from ${listings} and ${conditionFence(inCircle(filters))}
    group by ${isByCell ? sql`cell` : areaOf(sql`lat`, sql`lng`)}`;
  const { rim, core } = rimAndCore(box);
  const summed =
    isByCell && filters.radius === "all" && !hasWordsStarting(filters.q)
      ? sql`(${inEachPart(sum, rim)} union all ${countCells(core, viewer, filters, now)})`
      : inEachPart(sum);
  const middle = (sums: SQL) => sql`round(sum(${sums}) / sum(deals) * 1e5) / 1e5`;
  return sql`select ${middle(sql`lats`)} as lat, ${middle(sql`lngs`)} as lng, sum(deals)::int as count
    from ${summed} summed group by ${areaOf(sql`lats / deals`, sql`lngs / deals`)} order by 1, 2`;
}

export async function listPins(
  { db, clock }: Context,
  viewer: Viewer,
  filters: AreaFilters,
  box?: Bounds,
  mostPins = MAX_PINS,
) {
  const view = viewOf(viewer, filters, box, clock.now());
  const { pins } = onlyRow(await queryRows<{ pins: string | null }>(db, pinsIn(view, mostPins)));
  const areas = pins ? [] : await queryRows<Area>(db, areasIn(view));
  return new WrittenJson<{ pins: Pin[]; areas: Area[] }>(
    `{"pins":${pins ?? "[]"},"areas":${JSON.stringify(areas)}}`,
  );
}
