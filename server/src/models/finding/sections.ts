import type { AreaFilters, DealFilters, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { allOf, integers, isoTime, queryRows } from "../../db/sql";
import { isSerial } from "../ids";
import { BY_TIME, type CursorForm, cutPage, type Placed, readCursor, readTimeline } from "../paging";
import { type ListedDealRecord, listedDealRecord, restaurantRecord, showListedDeal } from "../records";
import { readRestaurant } from "../restaurants";
import type { Viewer } from "../visibility";
import { cellsAround, type Circle, inCells, inCircle, milesFrom } from "./geometry";
import { matchingListings } from "./matching";

const BY_DISTANCE: CursorForm = {
  isRank: (text) => /^\d{1,5}(\.\d+)?(e-\d\d)?$/.test(text),
  isTiebreak: isSerial,
};

/** Each order gives a page's restaurants as `restaurant_id`, `rank`, `tiebreak` and their `position`. */
type Order = (matching: SQL, circle: Circle, cursor: string | undefined, limit: number) => SQL;

/** A restaurant stands where its newest match does, so each cell is read only until it has filled a page. */
const newestFirst: Order = (matching, circle, cursor, limit) => {
  const last = readCursor(cursor, BY_TIME);
  const heads = (inCell: SQL | null) => sql`
    select restaurant_id, created_at, deal_id from ${matching} head
    where ${allOf(inCell, inCircle(circle), last && sql`(created_at, deal_id) < (${last.rank}::timestamptz, ${last.tiebreak})`)}
      and not exists (select from ${matching} newer where newer.restaurant_id = head.restaurant_id
        and (newer.created_at, newer.deal_id) > (head.created_at, head.deal_id))
    order by created_at desc, deal_id desc limit ${limit}`;
  const cells = cellsAround(circle);
  const candidates = cells
    ? sql`unnest(${integers(cells)}) nearby(number), lateral (${heads(sql`cell = nearby.number`)}) heads`
    : sql`(${heads(null)}) heads`;
  return sql`select restaurant_id, ${isoTime(sql`created_at`)} as rank, deal_id::text as tiebreak,
      row_number() over (order by created_at desc, deal_id desc) as position
    from ${candidates} order by position limit ${limit}`;
};

export const nearestFirst: Order = (matching, circle, cursor, limit) => {
  const last = readCursor(cursor, BY_DISTANCE);
  const miles = milesFrom(circle);
  return sql`select id as restaurant_id, miles::text as rank, id::text as tiebreak,
      row_number() over (order by miles, id) as position
    from (
      select id, ${miles} as miles from restaurants
      where ${allOf(inCells(cellsAround(circle)), inCircle(circle), last && sql`(${miles}, id) > (${last.rank}::float8, ${last.tiebreak})`)}
        and exists (select from ${matching} match where match.restaurant_id = restaurants.id)
      order by miles, id limit ${limit}) nearest`;
};

const ORDERS: Record<SectionOrder, Order> = { newest: newestFirst, nearest: nearestFirst };

interface SectionRow extends Placed {
  restaurant: Restaurant;
  dealCount: number;
  deals: ListedDealRecord[];
}

export async function listSections(
  { db, clock }: Context,
  viewer: Viewer,
  query: AreaFilters & { sort: SectionOrder; cursor?: string },
) {
  const now = clock.now();
  const matching = matchingListings(viewer, query, now);
  const found = await queryRows<SectionRow>(
    db,
    sql`select page.rank, page.tiebreak, ${restaurantRecord(sql`page.restaurant_id`)} as restaurant, section.*
      from (${ORDERS[query.sort](matching, query, query.cursor, PAGE_SIZES.sections + 1)}) page,
      lateral (
        select max(total)::int as "dealCount",
          json_agg(${listedDealRecord(sql`shown.deal_id`)} order by created_at desc, deal_id desc) as deals
        from (
          select deal_id, created_at, count(*) over () as total from ${matching} match
          where match.restaurant_id = page.restaurant_id
          order by created_at desc, deal_id desc limit ${PAGE_SIZES.dealsPerSection}) shown) section
      order by page.position`,
  );
  const { rows, nextCursor } = cutPage(found, PAGE_SIZES.sections);
  const sections = rows.map(({ restaurant, dealCount, deals }) => ({
    restaurant,
    dealCount,
    deals: deals.map((deal) => showListedDeal(deal, viewer.user, now)),
  }));
  return { sections, nextCursor };
}

export async function listRestaurantDeals(
  { db, clock }: Context,
  viewer: Viewer,
  restaurantId: number,
  query: DealFilters & { cursor?: string },
) {
  const now = clock.now();
  const restaurant = await readRestaurant(db, restaurantId);
  const { items, nextCursor } = await readTimeline<ListedDealRecord>(
    db,
    {
      item: listedDealRecord(sql`match.deal_id`),
      from: sql`${matchingListings(viewer, query, now)} match`,
      where: sql`match.restaurant_id = ${restaurantId}`,
      time: sql`match.created_at`,
      id: sql`match.deal_id`,
    },
    query.cursor,
  );
  return { restaurant, deals: items.map((deal) => showListedDeal(deal, viewer.user, now)), nextCursor };
}
