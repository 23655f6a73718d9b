// A wide map counts cells rather than listings, so its cost does not grow with the deals in view.
import type { DealFilters } from "@student-deals/shared/contracts/finding";
import { sql } from "drizzle-orm";

import { queryRows, rowByRow } from "../../db/sql";
import type { Db } from "../../db/types";
import { isExpired, isLive, unwantedDealIds, type Viewer } from "../visibility";
import { inStrips, type Strip } from "./geometry";
import { inCategories } from "./matching";

/** Sums up the rows that changes to listings have added. */
export const compactCellCounts = (tx: Db) =>
  queryRows(
    tx,
    sql`with parts as (
        delete from cell_counts
        where (cell, category) in (select cell, category from cell_counts group by 1, 2 having count(*) > 1)
        returning *)
      insert into cell_counts (cell, category, deals, lats, lngs)
      select cell, category, sum(deals), sum(lats), sum(lngs) from parts group by 1, 2 having sum(deals) <> 0`,
  );

/** The `lats`, `lngs` and `deals` of each cell: all its listings, less those that the viewer cannot see. */
export function countCells(strips: Strip[], viewer: Viewer, categories: DealFilters["category"], now: Date) {
  const less = sql`union all select cell, category, -1, -lat, -lng from listings`;
  return sql`select sum(lats) as lats, sum(lngs) as lngs, sum(deals) as deals
    from (
      select cell, category, deals, lats, lngs from cell_counts
      ${less} where ${isExpired(now)}
      ${less} where deal_id = any(array(${unwantedDealIds(viewer)})) and ${rowByRow(isLive(now))}) parts
    where ${rowByRow(inStrips(strips), inCategories(categories))}
    group by cell having sum(deals) > 0`;
}
