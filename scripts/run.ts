import { spawnSync, type SpawnSyncOptions } from "node:child_process";
import { join } from "node:path";

export const ROOT = join(__dirname, "..");

/** Runs a command in the project's root. Its output goes to stderr, which leaves stdout for results. */
export function succeeds(command: string, args: string[], options: SpawnSyncOptions = {}) {
  const shell = command === "npm" && process.platform === "win32";
  return spawnSync(command, args, { cwd: ROOT, stdio: ["ignore", 2, 2], shell, ...options }).status === 0;
}

export function run(command: string, args: string[], options?: SpawnSyncOptions) {
  if (!succeeds(command, args, options)) throw new Error(`This failed: ${[command, ...args].join(" ")}`);
}

/** A failure has already printed its details, so a stack would only bury them. */
export function exitWithReason(error: unknown) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
