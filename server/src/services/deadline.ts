/** The app gives up on a call after 15 seconds and shows Offline, so a service that hangs is reported sooner. */
export const SERVICE_DEADLINE_MS = 10_000;

/** A library's own timeouts cover one step or one try each, and add up to more than that. */
export function withinDeadline<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(Object.assign(new Error("No answer came in time."), { code: "EDEADLINE" }));
    const timer = setTimeout(giveUp, SERVICE_DEADLINE_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
