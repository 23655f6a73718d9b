import type { Logger } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

interface Rows extends PgQueryResultHKT {
  type: { rows: unknown[] };
}

/** Either database, or a transaction on it. */
export type Db = PgDatabase<Rows>;

export interface OpenDatabase {
  db: Db;
  close: () => Promise<void>;
}

export interface DrizzleOptions {
  casing: "snake_case";
  logger?: Logger;
}
