import { randomBytes } from "node:crypto";

import pg from "pg";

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
