import { type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";

import type { Db } from "./types";

/**
 * On PostgreSQL the statement is prepared, so its text must not grow with its input: pass a list as one array.
 * The two drivers read bigint and timestamps differently, so select counts as `::int` and times with `isoTime`.
 */
export async function queryRows<Row>(db: Db, statement: SQL): Promise<Row[]> {
  const { rows } = await (db.executePrepared?.(statement) ?? db.execute(statement));
  return rows as Row[];
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("A statement gave no row.");
  return row;
}

/** A select list with an expression for each of a row's fields, so that leaving one out is a type error. */
export const selectList = <Row>(columns: Record<keyof Row, SQL>) =>
  sql.join(
    Object.entries<SQL>(columns).map(([field, expression]) => sql`${expression} as ${sql.identifier(field)}`),
    sql`, `,
  );

/** Renders a fragment that has no parameters once, rather than piece by piece for each request. */
export const toFixedText = (fragment: SQL) => sql.raw(new PgDialect().sqlToQuery(fragment).sql);

export const timeParam = (time: Date) => sql`${time.toISOString()}::timestamptz`;

export const intArrayParam = (values: number[]) => sql`${`{${values.join()}}`}::int[]`;

export const isoTime = (time: SQL) =>
  sql`to_char((${time}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

type Conditions = (SQL | false | null | undefined)[];

export const allOf = (...conditions: Conditions) =>
  sql`(${sql.join([sql`true`, ...conditions.filter((condition) => !!condition)], sql` and `)})`;

export const anyOf = (...conditions: Conditions) =>
  sql`(${sql.join([sql`false`, ...conditions.filter((condition) => !!condition)], sql` or `)})`;

/** A statement takes at most 65,535 values, and a large one takes much memory. */
export async function inBatches<Row>(rows: Row[], write: (batch: Row[]) => PromiseLike<unknown>, size = 500) {
  for (let start = 0; start < rows.length; start += size) await write(rows.slice(start, start + size));
}

/** Makes transactions that name the same thing take turns, in every server process. */
export async function lockName(tx: Db, kind: "email" | "restaurant" | "device" | "chore", name: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${kind}), hashtext(${name}))`);
}
