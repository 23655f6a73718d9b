// The orders of the list. None reads much more than the page that it fills.
import type { SectionOrder } from "@student-deals/shared/contracts/finding";
import { type SQL, sql } from "drizzle-orm";

import { conditionFence, fullPageOr, inlineNumber, subqueryFence } from "../../db/planner";
import { isoTime } from "../../db/sql";
import { isSerial } from "../ids";
import { BY_TIME, type CursorFormat, readCursor } from "../paging";
import { inEachCellBatch } from "./cells";
import { boundsOf, type Circle, inCircle } from "./geometry";
import type { Matches } from "./matching";
import { nearestRestaurants } from "./nearest";
import { LONGEST_SCAN } from "./words";

const BY_DISTANCE: CursorFormat = {
  isRank: (text) => /^\d{1,5}(\.\d+)?(e-\d\d)?$/.test(text),
  isTiebreak: isSerial,
};

/** Gives a page's restaurants as `restaurant_id`, `rank`, `tiebreak` and their `position`. */
export type Order = (matches: Matches, circle: Circle, cursor: string | undefined, limit: number) => SQL;

/** Scans listings from the newest, and keeps each that is its restaurant's newest match, until the page is full. */
const newestFirst: Order = ({ all, among, byWords, isRare }, circle, cursor, limit) => {
  const last = readCursor(cursor, BY_TIME);
  const isOnPage = last
    ? sql`(created_at, deal_id) < (${last.rank}::timestamptz, ${last.tiebreak})`
    : sql`true`;
  const leadsItsSection = sql`not exists (
    select from ${all} newer where newer.restaurant_id = candidate.restaurant_id
      and (newer.created_at, newer.deal_id) > (candidate.created_at, candidate.deal_id))`;
  const candidates = (matches: SQL) =>
    subqueryFence(sql`
      select restaurant_id, created_at, deal_id, lat, lng from ${matches} match where ${isOnPage}
      order by created_at desc, deal_id desc`);
  const leaders = (matches: SQL) => sql`
    select restaurant_id, created_at, deal_id from ${candidates(matches)} candidate
    where ${conditionFence(inCircle(circle), leadsItsSection)} limit ${inlineNumber(limit)}`;
  const boundedScan = sql`(
    select * from listings where ${isOnPage}
    order by created_at desc, deal_id desc limit ${inlineNumber(isRare ? 0 : LONGEST_SCAN)}) listings`;
  const found = byWords
    ? fullPageOr(leaders(among(boundedScan)), limit, leaders(byWords))
    : inEachCellBatch(boundsOf(circle), (listings) => leaders(among(listings)));
  return sql`select restaurant_id, ${isoTime(sql`created_at`)} as rank, deal_id::text as tiebreak,
      row_number() over (order by created_at desc, deal_id desc) as position
    from (select * from ${found} found order by created_at desc, deal_id desc limit ${inlineNumber(limit)}) page`;
};

const nearestFirst: Order = ({ all, byWords, isRare }, circle, cursor, limit) => {
  const nearest = nearestRestaurants({
    circle,
    limit,
    last: readCursor(cursor, BY_DISTANCE),
    isMatch: sql`exists ${subqueryFence(sql`select from ${all} match where match.restaurant_id = restaurants.id`)}`,
    allMatches: isRare ? sql`(select distinct restaurant_id as id, lat, lng from ${byWords} match)` : null,
  });
  return sql`select id as restaurant_id, miles::text as rank, id::text as tiebreak,
      row_number() over (order by miles, id) as position
    from ${nearest} nearest`;
};

export const ORDERS: Record<SectionOrder, Order> = { newest: newestFirst, nearest: nearestFirst };
