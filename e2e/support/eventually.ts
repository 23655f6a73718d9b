import { setTimeout as sleep } from "node:timers/promises";

/** Generous, since only a failing test waits it out. */
export const PATIENCE_MS = 20_000;

/** Repeats a check until it stops throwing, and gives its result. */
export async function eventually<Result>(check: () => Result | Promise<Result>, patienceMs = PATIENCE_MS) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
