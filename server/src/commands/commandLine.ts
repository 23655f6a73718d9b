import { stat } from "node:fs/promises";
import { parseArgs } from "node:util";

import { DrizzleQueryError } from "drizzle-orm";

import { explain } from "../command";
import { readSettings, type Settings } from "../config";
import { DatabaseInUse } from "../db/embedded";
import { openDatabase } from "../db/open";
import { systemClock } from "../services/clock";
import { createLog } from "../services/log";
import type { Command, Store } from "./command";

type Env = Record<string, string | undefined>;

const EXIT = { done: 0, failed: 1, misused: 2 };

const SETTINGS_NOTE = `It reads the server's settings, so give it the same DATABASE_URL or DATA_DIR. On PostgreSQL
the server can keep running. On the embedded database, stop the server first.`;

const usageOf = (name: string, { flags = [] }: Command) =>
  [`student-deals ${name} FILE`, ...flags.map((flag) => `[--${flag}]`)].join(" ");

function overview(commands: Record<string, Command>) {
  const entries = Object.entries(commands).map(
    ([name, command]) => `  ${usageOf(name, command)}\n      ${command.summary}`,
  );
  const server = "  student-deals\n      Run the server. Its settings are environment variables.";
  return ["Usage:", server, ...entries, "", "Add --help to a command to learn more."].join("\n");
}

function readArguments({ flags = [] }: Command, args: string[], env: Env) {
  const options = Object.fromEntries(flags.map((flag) => [flag, { type: "boolean" } as const]));
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [file, extra] = positionals;
  if (file === undefined) throw new Error("Name the file to import.");
  if (extra !== undefined) throw new Error("Give one file at a time, in quotes if its name has spaces.");
  // Without `--` before it, `npm run` keeps a flag for itself, and a dry run would be a real one.
  const keptByNpm = flags.filter((flag) => env[`npm_config_${flag.replaceAll("-", "_")}`] === "true");
  return { file, flags: new Set([...Object.keys(values), ...keptByNpm]) };
}

async function checkFile(file: string) {
  const found = await stat(file).catch(() => null);
  if (!found) throw new Error(`There is no file at ${file}.`);
  if (!found.isFile()) throw new Error(`${file} is not a file.`);
  if (found.size === 0) throw new Error(`${file} is empty.`);
}

async function withDatabase<Result>(settings: Settings, work: (store: Store) => Promise<Result>) {
  const { db, close } = await openDatabase(settings, createLog()).catch((error: unknown) => {
    if (!(error instanceof DatabaseInUse)) throw error;
    throw new Error(
      `The embedded database in ${settings.dataDir} is in use. Stop the server, run this again, and then start it.`,
    );
  });
  try {
    return await work({ db, clock: systemClock });
  } catch (error) {
    // Its message quotes every value of the statement.
    if (error instanceof DrizzleQueryError) throw new Error("The database failed:", { cause: error.cause });
    throw error;
  } finally {
    await close();
  }
}

/** Gives the exit code. */
export async function runCommandLine(commands: Record<string, Command>, argv: string[], env: Env) {
  const [name = "", ...args] = argv;
  const wantsHelp = name === "help" || argv.includes("--help") || argv.includes("-h");
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  const usage = command ? `Usage: ${usageOf(name, command)}` : overview(commands);
  if (wantsHelp) {
    console.log(command ? [usage, command.summary, command.help, SETTINGS_NOTE].join("\n\n") : usage);
    return EXIT.done;
  }

  let given;
  try {
    if (!command) throw new Error(`There is no command "${name}".`);
    given = readArguments(command, args, env);
  } catch (error) {
    console.error(`${explain(error)}\n\n${usage}`);
    return EXIT.misused;
  }

  try {
    const settings = readSettings(env);
    await checkFile(given.file);
    await command.run({ ...given, withDatabase: (work) => withDatabase(settings, work) });
    return EXIT.done;
  } catch (error) {
    console.error(explain(error));
    return EXIT.failed;
  }
}
