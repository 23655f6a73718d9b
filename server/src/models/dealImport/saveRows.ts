// Rows go to the database as JSON: binding each value apart takes several times as long.
import { CAMPUS_LIST } from "@student-deals/shared/rules/campusList";
import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { type SheetContent, users } from "../../db/schema";
import { inBatches, queryRows, timeParam } from "../../db/sql";
import type { Db } from "../../db/types";
import { relist } from "../finding/listings";
import type { Outcome } from "./outcomes";

interface SavedRow {
  restaurantId: number;
  sheetPlace: string;
  content: SheetContent;
  outcome: Outcome;
}

const COLUMNS = sql`title, description, price_cents, category, also_category, hours, more_hours, expires_at,
  source_url, restaurant_id, sheet_place, sheet_content`;

const toColumns = ({ restaurantId, sheetPlace, content }: SavedRow, fields: Partial<SheetContent>) => ({
  ...Object.fromEntries(Object.entries(fields).map(([field, value]) => [toSnakeCase(field), value])),
  restaurant_id: restaurantId,
  sheet_place: sheetPlace,
  sheet_content: content,
});

const jsonParam = (value: unknown) => sql`${JSON.stringify(value)}::text::json`;

export async function saveRows(tx: Db, rows: SavedRow[], now: Date) {
  // Its email is no address, so nobody can sign in as it.
  await tx
    .insert(users)
    .values({ ...CAMPUS_LIST, email: CAMPUS_LIST.id, role: "student", createdAt: now })
    .onConflictDoNothing();

  const updated = rows.flatMap((row) =>
    row.outcome.kind === "updated"
      ? { id: row.outcome.dealId, changes: toColumns(row, row.outcome.changes) }
      : [],
  );
  await inBatches(updated, (batch) =>
    queryRows(
      tx,
      sql`update deals set edited_at = ${timeParam(now)},
          (${COLUMNS}) = (select ${COLUMNS} from json_populate_record(deals, given.changes))
        from json_to_recordset(${jsonParam(batch)}) given (id int, changes json) where deals.id = given.id`,
    ),
  );

  const changedIds = updated.map(({ id }) => id);
  // Lists put the latest id first, and so keep the sheet's order.
  const added = rows.filter(({ outcome }) => outcome.kind === "added").reverse();
  await inBatches(added, async (batch) => {
    const inserted = await queryRows<{ id: number }>(
      tx,
      sql`insert into deals (${COLUMNS}, poster_id, official, created_at, last_confirmed_at)
        select ${COLUMNS}, ${CAMPUS_LIST.id}::uuid, false, ${timeParam(now)}, ${timeParam(now)}
        from json_populate_recordset(null::deals, ${jsonParam(batch.map((row) => toColumns(row, row.content)))})
        returning id`,
    );
    changedIds.push(...inserted.map(({ id }) => id));
  });

  await relist(tx, changedIds);
  // The embedded database would otherwise plan for empty tables until the server next vacuums.
  await tx.execute(sql`analyze deals, listings, restaurants`);
}
