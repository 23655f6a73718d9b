import type { Context } from "../context";

export type Store = Pick<Context, "db" | "clock">;

export interface CommandCall {
  /** A file that exists and is not empty. */
  file: string;
  flags: Set<string>;
  /** Opens the server's database for the length of the work. Call it once the file is known to be good. */
  withDatabase: <Result>(work: (store: Store) => Promise<Result>) => Promise<Result>;
}

/** `student-deals NAME FILE`. An error that `run` throws is printed, and the exit code is 1. */
export interface Command {
  summary: string;
  /** What `--help` says below the summary. */
  help: string;
  /** Options without a value, such as "dry-run". */
  flags?: string[];
  run: (call: CommandCall) => Promise<void>;
}
