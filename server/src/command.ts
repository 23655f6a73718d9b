import type { RunningServer } from "./server";

/** The docs promise an exit within 20 seconds of a signal. */
const STOP_MS = 18_000;

export const explain = (error: unknown): string =>
  error instanceof Error
    ? [error.message, error.cause ? explain(error.cause) : ""].join(" ").trim()
    : String(error);

function fail(error: unknown) {
  console.error(explain(error));
  process.exit(1);
}

/** Runs a server as a command: a failed start prints its reason, and a signal stops it gently. */
export function runUntilStopped(start: () => Promise<RunningServer>) {
  start().then((server) => {
    let closing: Promise<void> | undefined;
    const stop = () => {
      setTimeout(() => fail("Stopped without waiting any longer for the database."), STOP_MS);
      closing ??= server.close().then(() => process.exit(0), fail);
    };
    process.on("SIGTERM", stop).on("SIGINT", stop);
    console.log(`Student Deals is running at ${server.context.publicUrl}`);
  }, fail);
}
