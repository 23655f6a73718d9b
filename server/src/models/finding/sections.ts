import type { AreaFilters, DealFilters, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Restaurant } from "@student-deals/shared/contracts/shapes";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { constant, queryRows } from "../../db/sql";
import { cutPage, type Placed, readTimeline } from "../paging";
import { type ListedDealRecord, listedDealRecord, restaurantRecord, showListedDeal } from "../records";
import { readRestaurant } from "../restaurants";
import type { Viewer } from "../visibility";
import { findMatches, matchingListings } from "./matching";
import { ORDERS } from "./orders";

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
  const matches = await findMatches(db, viewer, query, now);
  const found = await queryRows<SectionRow>(
    db,
    sql`select page.rank, page.tiebreak, ${restaurantRecord(sql`page.restaurant_id`)} as restaurant, section.*
      from (${ORDERS[query.sort](matches, query, query.cursor, PAGE_SIZES.sections + 1)}) page,
      lateral (
        select max(total)::int as "dealCount",
          json_agg(${listedDealRecord(sql`shown.deal_id`)} order by created_at desc, deal_id desc) as deals
        from (
          select deal_id, created_at, count(*) over () as total from ${matches.all} match
          where match.restaurant_id = page.restaurant_id and page.position <= ${constant(PAGE_SIZES.sections)}
          order by created_at desc, deal_id desc limit ${constant(PAGE_SIZES.dealsPerSection)}) shown) section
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
