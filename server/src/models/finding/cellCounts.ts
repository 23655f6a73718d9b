// A wide map counts cells rather than listings, so its cost does not grow with the deals in view.
import type { DealFilters } from "@student-deals/shared/contracts/finding";
import { sql } from "drizzle-orm";

import { queryRows, conditionFence } from "../../db/sql";
import type { Db } from "../../db/types";
import { isExpired, isLive, hiddenOrBlockedDealIds, type Viewer } from "../visibility";
import { inStrips, type CellRange } from "./geometry";
import { passesFilters } from "./matching";

/** What the listings that are counted together have in common. */
const KIND = sql`cell, category, time_zone, on_minutes`;

/** Sums up the rows that changes to listings have added. */
export const compactCellCounts = (tx: Db) =>
  queryRows(
    tx,
    sql`with parts as (
        delete from cell_counts where cell in (select cell from cell_counts group by ${KIND} having count(*) > 1)
        returning *)
      insert into cell_counts (${KIND}, deals, lats, lngs)
      select ${KIND}, sum(deals), sum(lats), sum(lngs) from parts group by ${KIND} having sum(deals) <> 0`,
  );

/** The `lats`, `lngs` and `deals` of each cell: all its listings, less those that the viewer cannot see. */
export function countCells(ranges: CellRange[], viewer: Viewer, { category, onNow }: DealFilters, now: Date) {
  const less = sql`union all select ${KIND}, -1, -lat, -lng from listings`;
  return sql`select sum(lats) as lats, sum(lngs) as lngs, sum(deals) as deals
    from (
      select ${KIND}, deals, lats, lngs from cell_counts
      ${less} where ${isExpired(now)}
      ${less} where deal_id = any(array(${hiddenOrBlockedDealIds(viewer)})) and ${conditionFence(isLive(now))}) parts
    where ${conditionFence(inStrips(ranges), passesFilters({ category, onNow }, now))}
    group by cell having sum(deals) > 0`;
}
