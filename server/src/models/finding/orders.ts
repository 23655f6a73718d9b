// The orders of the list. Neither reads much more than the page that it fills.
import type { SectionOrder } from "@student-deals/shared/contracts/finding";
import { type SQL, sql } from "drizzle-orm";

import { inlineNumber, isoTime, conditionFence } from "../../db/sql";
import { isSerial } from "../ids";
import { BY_TIME, type CursorFormat, readCursor } from "../paging";
import { boundsOf, type Circle, inCircle, inEachBatch } from "./geometry";
import type { Matches } from "./matching";
import { nearestRestaurants } from "./nearest";
import { LONGEST_WALK } from "./words";

const BY_DISTANCE: CursorFormat = {
  isRank: (text) => /^\d{1,5}(\.\d+)?(e-\d\d)?$/.test(text),
  isTiebreak: isSerial,
};

/** Gives a page's restaurants as `restaurant_id`, `rank`, `tiebreak` and their `position`. */
export type Order = (matches: Matches, circle: Circle, cursor: string | undefined, limit: number) => SQL;

/** The tried query's rows if they fill a page. Only if they do not is the other query run, in its place. */
const fullPageOr = (tried: SQL, limit: number, other: SQL) => sql`(
  with tried as (${tried})
  select * from tried where (select count(*) from tried) = ${inlineNumber(limit)}
  union all select * from (${other}) other where (select count(*) from tried) < ${inlineNumber(limit)})`;

/** A restaurant stands where its newest match does, so listings are read only until they have filled a page. */
const newestFirst: Order = ({ all, among, byWords, isRare }, circle, cursor, limit) => {
  const last = readCursor(cursor, BY_TIME);
  const isOnPage = last
    ? sql`(created_at, deal_id) < (${last.rank}::timestamptz, ${last.tiebreak})`
    : sql`true`;
  const isNewestHere = sql`not exists (
    select from ${all} newer where newer.restaurant_id = head.restaurant_id
      and (newer.created_at, newer.deal_id) > (head.created_at, head.deal_id))`;
  const heads = (matches: SQL) => sql`
    select restaurant_id, created_at, deal_id
    from (
      select restaurant_id, created_at, deal_id, lat, lng from ${matches} match where ${isOnPage}
      order by created_at desc, deal_id desc offset 0) head
    where ${conditionFence(inCircle(circle), isNewestHere)} limit ${inlineNumber(limit)}`;
  const nextByAge = sql`(
    select * from listings where ${isOnPage}
    order by created_at desc, deal_id desc limit ${inlineNumber(isRare ? 0 : LONGEST_WALK)}) listings`;
  const found = byWords
    ? fullPageOr(heads(among(nextByAge)), limit, heads(byWords))
    : inEachBatch(boundsOf(circle), (listings) => heads(among(listings)));
  return sql`select restaurant_id, ${isoTime(sql`created_at`)} as rank, deal_id::text as tiebreak,
      row_number() over (order by created_at desc, deal_id desc) as position
    from (select * from ${found} heads order by created_at desc, deal_id desc limit ${inlineNumber(limit)}) page`;
};

const nearestFirst: Order = ({ all, byWords, isRare }, circle, cursor, limit) => {
  const nearest = nearestRestaurants({
    circle,
    limit,
    last: readCursor(cursor, BY_DISTANCE),
    isWanted: sql`exists (select from ${all} match where match.restaurant_id = restaurants.id offset 0)`,
    few: isRare ? sql`(select distinct restaurant_id as id, lat, lng from ${byWords} match)` : null,
  });
  return sql`select id as restaurant_id, miles::text as rank, id::text as tiebreak,
      row_number() over (order by miles, id) as position
    from ${nearest} nearest`;
};

export const ORDERS: Record<SectionOrder, Order> = { newest: newestFirst, nearest: nearestFirst };
