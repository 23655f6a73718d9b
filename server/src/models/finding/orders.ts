// The orders of the list. None reads much more than the page that it fills.
import type { SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Circle } from "@student-deals/shared/rules/geo";
import { type SQL, sql } from "drizzle-orm";

import { conditionFence, fullPageOr, inlineNumber, subqueryFence } from "../../db/planner";
import { isoTime } from "../../db/sql";
import { isSerial } from "../ids";
import { BY_TIME, type CursorFormat, readCursor } from "../paging";
import { inEachCellBatch } from "./cells";
import { boundsOf, inCircle } from "./geometry";
import type { Matches } from "./matching";
import { nearestRestaurants } from "./nearest";

const BY_DISTANCE: CursorFormat = {
  isRank: (text) => /^\d{1,5}(\.\d+)?(e-\d\d)?$/.test(text),
  isTiebreak: isSerial,
};

/** Gives a page's restaurants as `restaurant_id`, `rank`, `tiebreak` and their `position`. */
export type Order = (matches: Matches, circle: Circle, cursor: string | undefined, limit: number) => SQL;

/** An indexed column of `listings` that deals are ordered by, highest first, and how a cursor holds its value. */
interface Ranking {
  column: "created_at" | "price_rank";
  cursor: CursorFormat;
  text: SQL;
}

const BY_AGE: Ranking = { column: "created_at", cursor: BY_TIME, text: isoTime(sql`created_at`) };
const BY_PRICE: Ranking = {
  column: "price_rank",
  cursor: {
    isRank: (text) => text === "0" || (text.startsWith("-") && isSerial(text.slice(1))),
    isTiebreak: isSerial,
  },
  text: sql`price_rank::text`,
};

const highestFirst = ({ column }: Ranking) => sql.raw(`order by ${column} desc, deal_id desc`);

/** The order of the deals within a section. */
export const dealOrder = (sort: SectionOrder) => highestFirst(sort === "cheapest" ? BY_PRICE : BY_AGE);

/** Scans listings by rank, and keeps each that is its restaurant's first match, until the page is full. */
function byFirstDeal(ranking: Ranking): Order {
  const [rank, inOrder] = [sql.raw(ranking.column), highestFirst(ranking)];
  return ({ all, among, atOnce, longestScan }, circle, cursor, limit) => {
    const last = readCursor(cursor, ranking.cursor);
    const isOnPage = last ? sql`(${rank}, deal_id) < (${last.rank}, ${last.tiebreak})` : sql`true`;
    const leadsItsSection = sql`not exists (
      select from ${all} other where other.restaurant_id = candidate.restaurant_id
        and (other.${rank}, other.deal_id) > (candidate.${rank}, candidate.deal_id))`;
    const candidates = (matches: SQL) =>
      subqueryFence(sql`select restaurant_id, ${rank}, deal_id, lat, lng from ${matches} match
        where ${isOnPage} ${inOrder}`);
    const leaders = (matches: SQL) => sql`
      select restaurant_id, ${rank}, deal_id from ${candidates(matches)} candidate
      where ${conditionFence(inCircle(circle), leadsItsSection)} limit ${inlineNumber(limit)}`;
    const boundedScan = sql`(
      select * from listings where ${isOnPage} ${inOrder} limit ${inlineNumber(longestScan)}) listings`;
    const found = atOnce
      ? fullPageOr(leaders(among(boundedScan)), limit, leaders(atOnce))
      : inEachCellBatch(boundsOf(circle), ranking.column, (listings) => leaders(among(listings)));
    return sql`select restaurant_id, ${ranking.text} as rank, deal_id::text as tiebreak,
        row_number() over (${inOrder}) as position
      from (select * from ${found} found ${inOrder} limit ${inlineNumber(limit)}) page`;
  };
}

const nearestFirst: Order = ({ all, atOnce, isRare }, circle, cursor, limit) => {
  const nearest = nearestRestaurants({
    circle,
    limit,
    last: readCursor(cursor, BY_DISTANCE),
    isMatch: sql`exists ${subqueryFence(sql`select from ${all} match where match.restaurant_id = restaurants.id`)}`,
    allMatches: isRare ? sql`(select distinct restaurant_id as id, lat, lng from ${atOnce} match)` : null,
  });
  return sql`select id as restaurant_id, miles::text as rank, id::text as tiebreak,
      row_number() over (order by miles, id) as position
    from ${nearest} nearest`;
};

export const ORDERS: Record<SectionOrder, Order> = {
  newest: byFirstDeal(BY_AGE),
  nearest: nearestFirst,
  cheapest: byFirstDeal(BY_PRICE),
};
