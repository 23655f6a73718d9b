import { type SQL, sql } from "drizzle-orm";

import type { Db } from "./types";

/** The two drivers read bigint and timestamps differently, so select counts as `::int` and times with `isoTime`. */
export async function queryRows<Row>(db: Db, statement: SQL): Promise<Row[]> {
  const { rows } = await db.execute(statement);
  return rows as Row[];
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("A statement gave no row.");
  return row;
}

export const moment = (time: Date) => sql`${time.toISOString()}::timestamptz`;

export const isoTime = (time: SQL) =>
  sql`to_char((${time}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const integers = (values: number[]) => sql`${sql.param(values)}::int[]`;

export const allOf = (...conditions: (SQL | false | null | undefined)[]) =>
  sql`(${sql.join([sql`true`, ...conditions.filter((condition) => !!condition)], sql` and `)})`;

/** Makes transactions that name the same thing take turns, in every server process. */
export async function lockName(tx: Db, kind: "email" | "restaurant" | "device", name: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${kind}), hashtext(${name}))`);
}
