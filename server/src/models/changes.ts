// Reads the log of changes. A snapshot names the transactions that had ended at some moment, in any process.
import { type SQL, sql } from "drizzle-orm";

import { conditionFence } from "../db/planner";
import { changes } from "../db/schema";
import type { Db } from "../db/types";

export const CURRENT_SNAPSHOT = sql`pg_current_snapshot()::text`;

/** Whether a row of `changes` that meets the condition has been committed since the snapshot. */
export const hasChangedSince = (snapshot: string, condition: SQL) => sql`(
  select count(*) > 0 from changes
  where transaction_id between pg_snapshot_xmin(${snapshot}::pg_snapshot) and pg_snapshot_xmax(pg_current_snapshot())
    and ${conditionFence(
      sql`not pg_visible_in_snapshot(transaction_id, ${snapshot}::pg_snapshot)`,
      sql`(${condition} or lat is null and person_id is null)`,
    )})`;

/** Leaves one row that stands for all that it deletes. */
export async function forgetChanges(tx: Db) {
  await tx.delete(changes);
  await tx.insert(changes).values({});
}
