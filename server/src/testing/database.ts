import { randomBytes } from "node:crypto";

import { getTableName, is, sql } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import pg from "pg";

import * as schema from "../db/schema";
import type { Db } from "../db/types";

async function administer(adminUrl: string, statement: string) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the PostgreSQL at `TEST_DATABASE_URL`, or null when that is not set. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) return null;
  const name = `test_${randomBytes(8).toString("hex")}`;
  await administer(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(adminUrl, `drop database ${name} with (force)`) };
}

/** One statement, so the order of tables is free. `truncate` would replace every file, which takes far longer. */
export async function deleteAllRows(db: Db) {
  const deletions = Object.values(schema)
    .filter((exported) => is(exported, PgTable))
    .filter((table) => table !== schema.upgrades)
    .map((table) => sql`${sql.identifier(`from_${getTableName(table)}`)} as (delete from ${table})`);
  await db.execute(sql`with ${sql.join(deletions, sql`, `)} select`);
}
