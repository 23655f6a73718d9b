import type {
  AreaFilters,
  DealFilters,
  Section,
  SectionOrder,
} from "@student-deals/shared/contracts/finding";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { constant, queryRows } from "../../db/sql";
import { cutPage, type Placed, readTimeline } from "../paging";
import {
  type ListedDealRecord,
  listedDealRecord,
  listedDealRow,
  restaurantRecord,
  showListedDeal,
} from "../records";
import { readRestaurant } from "../restaurants";
import type { Viewer } from "../visibility";
import { findMatches, matchingListings } from "./matching";
import { ORDERS } from "./orders";

/** One deal. The first of each section also brings the section's heading. */
interface SectionRow extends ListedDealRecord {
  heading: (Placed & Omit<Section, "deals">) | null;
}

export async function listSections(
  { db, clock }: Context,
  viewer: Viewer,
  query: AreaFilters & { sort: SectionOrder; cursor?: string },
) {
  const now = clock.now();
  const matches = await findMatches(db, viewer, query, now);
  const found = await queryRows<SectionRow>(
    db,
    sql`select deal.*, case when place = 1 then json_build_object(
          'rank', rank, 'tiebreak', tiebreak, 'dealCount', total,
          'restaurant', ${restaurantRecord(sql`shown.restaurant_id`)}) end as heading
      from (
        select * from (${ORDERS[query.sort](matches, query, query.cursor, PAGE_SIZES.sections + 1)}) page,
        lateral (
          select deal_id, row_number() over newest as place, count(*) over newest as total
          from ${matches.all} match where match.restaurant_id = page.restaurant_id
          window newest as (
            order by created_at desc, deal_id desc rows between unbounded preceding and unbounded following)) numbered
        where place = 1
          or position <= ${constant(PAGE_SIZES.sections)} and place <= ${constant(PAGE_SIZES.dealsPerSection)}
        order by position, place) shown,
      lateral ${listedDealRow(sql`(d.restaurant_id, d.id) = (shown.restaurant_id, shown.deal_id)`)} deal
      order by position, place`,
  );

  const placed: (Placed & Section)[] = [];
  for (const row of found) {
    if (row.heading) placed.push({ ...row.heading, deals: [] });
    placed.at(-1)?.deals.push(showListedDeal(row, viewer.user, now));
  }
  const { rows, nextCursor } = cutPage(placed, PAGE_SIZES.sections);
  return {
    sections: rows.map(({ restaurant, dealCount, deals }) => ({ restaurant, dealCount, deals })),
    nextCursor,
  };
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
