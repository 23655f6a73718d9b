import type { Logger, SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

interface Rows extends PgQueryResultHKT {
  type: { rows: unknown[] };
}

/** Either database, or a transaction on it. */
export type Db = PgDatabase<Rows> & {
  /** PostgreSQL's pool has this. Each connection keeps the plan, as planning a list costs as much as running it. */
  executePrepared?: (statement: SQL) => Promise<Rows["type"]>;
};

export interface OpenDatabase {
  db: Db;
  close: () => Promise<void>;
}

export interface DrizzleOptions {
  casing: "snake_case";
  logger?: Logger;
}
