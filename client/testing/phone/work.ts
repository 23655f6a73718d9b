/** What the phone is doing outside JavaScript, so that a test can wait for all of it. */
export const workUnderWay = new Set<Promise<unknown>>();

export function asNativeWork<Result>(work: Promise<Result>): Promise<Result> {
  const done = work.catch(() => undefined).then(() => workUnderWay.delete(done));
  workUnderWay.add(done);
  return work;
}
