import type { AreaFilters, Section, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { DealFilters } from "@student-deals/shared/rules/filters";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { inlineNumber, subqueryFence } from "../../db/planner";
import { queryRows } from "../../db/sql";
import { cutPage, readPageByTime, type SortKey } from "../paging";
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
import { dealOrder, ORDERS } from "./orders";

/** One deal. The first of each section also brings the section's heading. */
interface SectionRow extends ListedDealRecord {
  heading: (SortKey & Omit<Section, "deals">) | null;
}

export async function listSections(
  { db, clock }: Context,
  viewer: Viewer,
  query: AreaFilters & { sort: SectionOrder; cursor?: string },
) {
  const now = clock.now();
  const matches = await findMatches(db, viewer, query, now);
  const page = ORDERS[query.sort](matches, query, query.cursor, PAGE_SIZES.sections + 1);
  const dealIds = subqueryFence(sql`select array(
    select deal_id from ${matches.all} match where match.restaurant_id = page.restaurant_id
    ${dealOrder(query.sort)}) as deal_ids`);
  // Sorted while the rows are narrow. The section past the page needs only its heading, for the cursor.
  const shown = subqueryFence(sql`
    select page.*, cardinality(deal_ids) as deal_count, deal_id, nth from (${page}) page, lateral ${dealIds} matched,
      unnest(deal_ids[:${inlineNumber(PAGE_SIZES.dealsPerSection)}]) with ordinality listed(deal_id, nth)
    where position <= ${inlineNumber(PAGE_SIZES.sections)} or nth = 1 order by position, nth`);
  // By restaurant too, as that index has a section's deals on one page, where the primary key has each on another.
  const isShown = sql`(d.restaurant_id, d.id) = (shown.restaurant_id, shown.deal_id)`;
  const found = await queryRows<SectionRow>(
    db,
    sql`select deal.*, case when nth = 1 then json_build_object(
          'rank', rank, 'tiebreak', tiebreak, 'dealCount', deal_count,
          'restaurant', ${restaurantRecord(sql`shown.restaurant_id`)}) end as heading
      from ${shown} shown, lateral ${listedDealRow(isShown)} deal order by position, nth`,
  );

  const sections: (SortKey & Section)[] = [];
  for (const row of found) {
    if (row.heading) sections.push({ ...row.heading, deals: [] });
    sections.at(-1)?.deals.push(showListedDeal(row, viewer.user, now));
  }
  const { rows, nextCursor } = cutPage(sections, PAGE_SIZES.sections);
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
  const { items, nextCursor } = await readPageByTime<ListedDealRecord>(
    db,
    {
      item: listedDealRecord(sql`match.deal_id`),
      from: sql`${matchingListings(viewer, query, now)} match`,
      where: sql`match.restaurant_id = ${restaurant.id}`,
      time: sql`match.created_at`,
      id: sql`match.deal_id`,
    },
    query.cursor,
  );
  return { restaurant, deals: items.map((deal) => showListedDeal(deal, viewer.user, now)), nextCursor };
}
