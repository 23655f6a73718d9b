import type {
  AreaFilters,
  DealFilters,
  Section,
  SectionOrder,
} from "@student-deals/shared/contracts/finding";
import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { jsonArray, jsonNumber, jsonObject, jsonText } from "../../db/json";
import { inlineNumber, queryRows } from "../../db/sql";
import { WrittenJson } from "../../services/writtenJson";
import { cutPage, type SortKey, readPageByTime } from "../paging";
import { restaurantText } from "../records";
import { renderedDeal } from "../rendering";
import { readRestaurant } from "../restaurants";
import type { Viewer } from "../visibility";
import { findMatches, matchingListings } from "./matching";
import { ORDERS } from "./orders";

/** For a row of `page`, beside the `deal_ids` of its matches. */
const SECTION = jsonText(
  jsonObject<Section>({
    restaurant: [restaurantText(sql`page.restaurant_id`)],
    dealCount: jsonNumber(sql`cardinality(deal_ids)`),
    deals: jsonArray(sql`
      select ${renderedDeal(sql`page.restaurant_id`, sql`shown.id`)}
      from unnest(deal_ids[:${inlineNumber(PAGE_SIZES.dealsPerSection)}]) with ordinality shown(id, place) order by place`),
  }),
);

export async function listSections(
  { db, clock }: Context,
  viewer: Viewer,
  query: AreaFilters & { sort: SectionOrder; cursor?: string },
) {
  const matches = await findMatches(db, viewer, query, clock.now());
  const found = await queryRows<SortKey & { section: string }>(
    db,
    sql`select rank, tiebreak, case when position <= ${inlineNumber(PAGE_SIZES.sections)} then (
        select ${SECTION} from (
          select array(
            select deal_id from ${matches.all} match where match.restaurant_id = page.restaurant_id
            order by created_at desc, deal_id desc) as deal_ids offset 0) matched) end as section
      from (${ORDERS[query.sort](matches, query, query.cursor, PAGE_SIZES.sections + 1)}) page
      order by position`,
  );
  const { rows, nextCursor } = cutPage(found, PAGE_SIZES.sections);
  return new WrittenJson<{ sections: Section[]; nextCursor: string | null }>(
    `{"sections":[${rows.map(({ section }) => section).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
  );
}

export async function listRestaurantDeals(
  { db, clock }: Context,
  viewer: Viewer,
  restaurantId: number,
  query: DealFilters & { cursor?: string },
) {
  const restaurant = await readRestaurant(db, restaurantId);
  const { items, nextCursor } = await readPageByTime<ListedDeal>(
    db,
    {
      item: sql`${renderedDeal(sql`match.restaurant_id`, sql`match.deal_id`)}::json`,
      from: sql`${matchingListings(viewer, query, clock.now())} match`,
      where: sql`match.restaurant_id = ${restaurantId}`,
      time: sql`match.created_at`,
      id: sql`match.deal_id`,
    },
    query.cursor,
  );
  return { restaurant, deals: items, nextCursor };
}
