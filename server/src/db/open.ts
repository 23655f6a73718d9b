import { setTimeout as sleep } from "node:timers/promises";

import type { Settings } from "../config";
import type { Log } from "../services/log";
import { createQueue } from "../utils/queue";
import { openEmbedded } from "./embedded";
import { COSTLY_READS } from "./pools";
import { openPostgres } from "./postgres";
import type { Db, DrizzleOptions, OpenDatabase, ReadCostly } from "./types";

const NOTICE_LEAVERS_MS = 10;

/** An embedded read holds the thread and cannot be stopped, so the server first sees whose callers have left. */
function readOneAtATime(db: Db): ReadCostly {
  const queue = createQueue({ ...COSTLY_READS, atOnce: 1 });
  return (read, signal) => queue.run(() => sleep(NOTICE_LEAVERS_MS, db, { signal }).then(read), signal);
}

/** PostgreSQL when the settings name one, and otherwise the embedded database. */
export async function openDatabase(
  { databaseUrl, dataDir }: Settings,
  log: Log,
  onStatement?: (statement: string) => void,
): Promise<OpenDatabase> {
  const options: DrizzleOptions = { casing: "snake_case", logger: onStatement && { logQuery: onStatement } };
  if (databaseUrl) return openPostgres(databaseUrl, options, log);
  const embedded = await openEmbedded(dataDir, options, log);
  return { ...embedded, requestDb: embedded.db, readCostly: readOneAtATime(embedded.db) };
}
