import { DrizzleQueryError, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { PgDialect } from "drizzle-orm/pg-core";
import type pg from "pg";

import { MIGRATIONS_DIR } from "../paths";
import type { Log } from "../services/log";
import { createQueue } from "../utils/queue";
import { isOutage } from "./faults";
import { COSTLY_READS, createPools, POOLS } from "./pools";
import { isFullOfPlans, queryPrepared } from "./prepared";
import { onlyRow, queryRows } from "./sql";
import type { Db, DrizzleOptions, OpenDatabase, ReadCostly } from "./types";

/** Long, since votes on one deal go one at a time, but within the 15 seconds that the app waits. */
const WRITE_WAIT_MS = 10_000;

type Borrow = <Result>(work: (client: pg.PoolClient) => Promise<Result>) => Promise<Result>;

const borrowFrom =
  (pool: pg.Pool): Borrow =>
  async (work) => {
    const client = await pool.connect();
    let isLost = false;
    try {
      return await work(client);
    } catch (error) {
      isLost = isOutage(error);
      throw error;
    } finally {
      client.release(isLost || isFullOfPlans(client));
    }
  };

function borrowForWrites(pool: pg.Pool): Borrow {
  const queue = createQueue({ name: "writes", atOnce: POOLS.writes.size, waitMs: WRITE_WAIT_MS });
  return (work) =>
    queue.run(() =>
      borrowFrom(pool)(work).catch((error: unknown) => {
        // Those that wait would each find this out in turn.
        if (isOutage(error)) queue.refuseWaiting(error as Error);
        throw error;
      }),
    );
}

function createDb(
  source: pg.Pool | pg.PoolClient,
  options: DrizzleOptions,
  forStatement: Borrow,
  forTransaction = forStatement,
): Db {
  const db: Db = drizzle(source, options);
  const dialect = new PgDialect(options);
  db.executePrepared = (statement) => {
    const { sql: text, params: values } = dialect.sqlToQuery(statement);
    options.logger?.logQuery(text, values);
    return forStatement((client) => queryPrepared(client, text, values)).catch((cause: unknown) => {
      throw new DrizzleQueryError(text, values, cause as Error);
    });
  };
  // Drizzle's own version keeps the connection for good when BEGIN fails, as it does during a restart.
  db.transaction = (work, config) =>
    forTransaction((client) => drizzle(client, options).transaction(work, config));
  return db;
}

/** PostgreSQL would finish a statement whose caller has left, so it is told to stop, through `requestDb`. */
function createCostlyReader(pool: pg.Pool, options: DrizzleOptions, requestDb: Db, log: Log): ReadCostly {
  const queue = createQueue({ ...COSTLY_READS, atOnce: POOLS.costlyReads.size });
  return (read, signal) =>
    queue.run(async () => {
      const client = await pool.connect();
      try {
        const db = createDb(client, options, (work) => work(client));
        const { pid } = onlyRow(await queryRows<{ pid: number }>(db, sql`select pg_backend_pid() as pid`));
        signal.throwIfAborted();
        const stop = () => {
          requestDb
            .execute(sql`select pg_terminate_backend(${pid})`)
            .catch((err: unknown) => log.warn({ err }, "could not stop an abandoned read"));
        };
        signal.addEventListener("abort", stop);
        return await read(db).finally(() => signal.removeEventListener("abort", stop));
      } finally {
        client.release(signal.aborted || isFullOfPlans(client));
      }
    }, signal);
}

async function migrateAlone(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string, options: DrizzleOptions, log: Log): Promise<OpenDatabase> {
  const pools = createPools(url, log);
  const close = async () => {
    await Promise.all(Object.values(pools).map((pool) => pool.end()));
  };
  try {
    await migrateAlone(pools.chores);
  } catch (error) {
    await close();
    throw new Error("Could not prepare the database at DATABASE_URL.", { cause: error });
  }

  const requestDb = createDb(pools.reads, options, borrowFrom(pools.reads), borrowForWrites(pools.writes));
  return {
    db: createDb(pools.chores, options, borrowFrom(pools.chores)),
    requestDb,
    readCostly: createCostlyReader(pools.costlyReads, options, requestDb, log),
    close,
  };
}
