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

/** Runs a read that may take seconds. Few run at once, and one stops, or never starts, when its signal aborts. */
export type ReadCostly = <Result>(read: (db: Db) => Promise<Result>, signal: AbortSignal) => Promise<Result>;

export interface Connection {
  db: Db;
  close: () => Promise<void>;
}

/** Its `db` has no time limits. */
export interface OpenDatabase extends Connection {
  /** With time limits, and with transactions kept apart from reads. */
  requestDb: Db;
  readCostly: ReadCostly;
}

export interface DrizzleOptions {
  casing: "snake_case";
  logger?: Logger;
}
