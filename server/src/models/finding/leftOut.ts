import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import { shorterQueries } from "@student-deals/shared/rules/search/partial";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { conditionFence } from "../../db/planner";
import { onlyRow, queryRows } from "../../db/sql";
import type { Db } from "../../db/types";
import { type DealRecord, dealRecord, showDeal } from "../records";
import { isLive, hiddenOrBlockedDealIds, type Viewer } from "../visibility";
import { passesFilters } from "./filters";
import { inCircle } from "./geometry";
import { findMatches } from "./matching";
import { ORDERS } from "./orders";

async function hasMatch(db: Db, viewer: Viewer, filters: AreaFilters, now: Date) {
  const matches = await findMatches(db, viewer, { ...filters, sort: "newest" }, now);
  return (await queryRows(db, ORDERS.newest(matches, filters, undefined, 1))).length > 0;
}

/** The best shorter search that has matches in the radius, when the whole one has none. */
async function findPartialQuery(db: Db, viewer: Viewer, filters: AreaFilters, now: Date) {
  const shorter = shorterQueries(filters.q ?? "");
  if (shorter.length === 0 || (await hasMatch(db, viewer, filters, now))) return null;
  for (const q of shorter) if (await hasMatch(db, viewer, { ...filters, q }, now)) return q;
  return null;
}

/** Why a search found nothing, and what would help: hidden matches, the nearest one anywhere, and fewer words. */
export async function explainLeftOut({ db, clock }: Context, viewer: Viewer, filters: AreaFilters) {
  const now = clock.now();
  const anywhere = { ...filters, radius: "all", sort: "nearest" } as const;
  const matches = await findMatches(db, viewer, anywhere, now);
  const nearestId = sql`(
    select deal_id from ${matches.all} match
    where restaurant_id = (select restaurant_id from (${ORDERS.nearest(matches, anywhere, undefined, 1)}) page)
    order by created_at desc, deal_id desc limit 1)`;
  const hidden = sql`listings where deal_id = any(array(${hiddenOrBlockedDealIds(viewer)}))
    and ${conditionFence(inCircle(filters), isLive(now), passesFilters(filters, now))}`;
  const { hiddenCount, nearest } = onlyRow(
    await queryRows<{ hiddenCount: number; nearest: DealRecord | null }>(
      db,
      sql`select ${dealRecord(nearestId)} as nearest, (select count(*)::int from ${hidden}) as "hiddenCount"`,
    ),
  );
  const partialQuery = await findPartialQuery(db, viewer, filters, now);
  return { hiddenCount, nearest: nearest && showDeal(nearest, viewer.user, now), partialQuery };
}
