import type { Settings } from "../config";
import type { Log } from "../services/log";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";
import type { DrizzleOptions } from "./types";

/** PostgreSQL when the settings name one, and otherwise the embedded database. */
export function openDatabase(
  { databaseUrl, dataDir }: Settings,
  log: Log,
  onStatement?: (statement: string) => void,
) {
  const options: DrizzleOptions = { casing: "snake_case", logger: onStatement && { logQuery: onStatement } };
  return databaseUrl ? openPostgres(databaseUrl, options, log) : openEmbedded(dataDir, options, log);
}
