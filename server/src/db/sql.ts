import { hash } from "node:crypto";

import { SQL, sql, type SQLChunk, StringChunk } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";

import type { Db } from "./types";

const dialect = new PgDialect({ casing: "snake_case" });

/** Drizzle is slow over each fragment, and a list's statement has hundreds, so all that is plain text is joined first. */
function flatten(statement: SQL) {
  const chunks: SQLChunk[] = [];
  let text = "";
  (function add({ queryChunks }: SQL) {
    for (const chunk of queryChunks) {
      if (chunk instanceof SQL) add(chunk);
      else if (chunk instanceof StringChunk) text += chunk.value.join("");
      else {
        chunks.push(new StringChunk(text), chunk);
        text = "";
      }
    }
  })(statement);
  return new SQL([...chunks, new StringChunk(text)]);
}

/**
 * Planning costs as much as running, so each connection keeps the statement and its plan. Its text must
 * therefore not grow with its input: pass a list as one array.
 * The two drivers read bigint and timestamps differently, so select counts as `::int` and times with `isoTime`.
 */
export async function queryRows<Row>(db: Db, statement: SQL): Promise<Row[]> {
  const query = dialect.sqlToQuery(flatten(statement));
  const name = hash("sha1", query.sql);
  const { rows } = (await db._.session.prepareQuery(query, undefined, name, false).execute()) as {
    rows: Row[];
  };
  return rows;
}

/** Changes whenever a statement's text does. */
export const digestOf = (statement: SQL) => hash("sha1", dialect.sqlToQuery(statement).sql);

/** A number of the code's own, written into the statement where a kept plan can see it. */
export const inlineNumber = (value: number) => sql.raw(String(value));

/** The row of a statement that always gives one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("A statement gave no row.");
  return row;
}

export const timeParam = (time: Date) => sql`${time.toISOString()}::timestamptz`;

export const isoTime = (time: SQL) =>
  sql`to_char((${time}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const intArrayParam = (values: number[]) => sql`${sql.param(values)}::int[]`;

export const allOf = (...conditions: (SQL | false | null | undefined)[]) =>
  sql`(${sql.join([sql`true`, ...conditions.filter((condition) => !!condition)], sql` and `)})`;

/**
 * Tests each row that the rest of the statement reaches. The planner cannot see into it, so it neither
 * reaches for another index nor guesses how few rows will pass.
 */
export const conditionFence = (...conditions: Parameters<typeof allOf>) =>
  sql`coalesce(${allOf(...conditions)}, false)`;

/** Makes transactions that name the same thing take turns, in every server process. */
export async function lockName(tx: Db, kind: "email" | "restaurant" | "device" | "chore", name: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${kind}), hashtext(${name}))`);
}
