export interface QueueLimits {
  /** For the log. */
  name: string;
  atOnce: number;
  waitMs: number;
  /** A burst may pass this length. Once the queue has not been empty for a while, newcomers past it are refused. */
  usualLength?: number;
}

const BURST_MS = 1000;

export class Overloaded extends Error {
  constructor(readonly queue: string) {
    super(`The queue of ${queue} is too long.`);
  }
}

/** Runs a few jobs at once, in order. One that waits too long, or whose signal aborts while it waits, never starts. */
export function createQueue({ name, atOnce, waitMs, usualLength = Infinity }: QueueLimits) {
  const waiting = new Set<(refusal?: Error) => void>();
  let running = 0;
  let lastEmptyAt = 0;

  const waitForTurn = (signal?: AbortSignal) =>
    new Promise<void>((start, refuse) => {
      const now = performance.now();
      if (waiting.size === 0) lastEmptyAt = now;
      if (waiting.size >= usualLength && now - lastEmptyAt > BURST_MS) throw new Overloaded(name);
      const leave = (refusal?: Error) => {
        waiting.delete(leave);
        clearTimeout(timer);
        if (refusal) refuse(refusal);
        else start();
      };
      const timer = setTimeout(() => leave(new Overloaded(name)), waitMs);
      signal?.addEventListener("abort", () => leave(signal.reason as Error));
      waiting.add(leave);
    });

  return {
    async run<Result>(job: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
      signal?.throwIfAborted();
      if (running < atOnce) running++;
      else await waitForTurn(signal);
      try {
        return await job();
      } finally {
        const [next] = waiting;
        if (next) next();
        else running--;
      }
    },
    refuseWaiting: (reason: Error) => waiting.forEach((leave) => leave(reason)),
  };
}
