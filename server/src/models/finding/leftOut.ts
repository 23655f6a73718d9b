import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { conditionFence } from "../../db/planner";
import { onlyRow, queryRows } from "../../db/sql";
import { type DealRecord, dealRecord, showDeal } from "../records";
import { isLive, hiddenOrBlockedDealIds, type Viewer } from "../visibility";
import { passesFilters } from "./filters";
import { inCircle } from "./geometry";
import { findMatches } from "./matching";
import { ORDERS } from "./orders";

/** Why a search found nothing: the matches in the radius that the viewer hid, and the nearest one anywhere. */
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
  return { hiddenCount, nearest: nearest && showDeal(nearest, viewer.user, now) };
}
