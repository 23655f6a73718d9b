import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { allOf, onlyRow, queryRows } from "../../db/sql";
import { type DealRecord, dealRecord, showDeal } from "../records";
import { isLive, isVisible, type Viewer } from "../visibility";
import { cellsAround, inCells, inCircle } from "./geometry";
import { matchingListings, passesFilters } from "./matching";
import { nearestFirst } from "./sections";

/** Why a search found nothing: the matches in the radius that the viewer hid, and the nearest one anywhere. */
export async function explainLeftOut({ db, clock }: Context, viewer: Viewer, filters: AreaFilters) {
  const now = clock.now();
  const matching = matchingListings(viewer, filters, now);
  const inRadius = allOf(
    inCells(cellsAround(filters)),
    inCircle(filters),
    isLive(now),
    passesFilters(filters, now),
  );
  const nearestId = sql`(
    select deal_id from (${nearestFirst(matching, { ...filters, radius: "all" }, undefined, 1)}) page
    join ${matching} match using (restaurant_id) order by created_at desc, deal_id desc limit 1)`;
  const { hiddenCount, nearest } = onlyRow(
    await queryRows<{ hiddenCount: number; nearest: DealRecord | null }>(
      db,
      sql`select ${dealRecord(nearestId)} as nearest,
        (select count(*)::int from listings where ${inRadius} and not ${isVisible(viewer, now)}) as "hiddenCount"`,
    ),
  );
  return { hiddenCount, nearest: nearest && showDeal(nearest, viewer.user, now) };
}
