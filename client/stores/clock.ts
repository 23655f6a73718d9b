const TICK_MS = 10_000;

const listeners = new Set<() => void>();
let now = Date.now();
let timer: ReturnType<typeof setInterval> | undefined;

/** For when the clock matters at once: a return to the app, or a deal that was just ended. */
export function tickNow(): void {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

export function subscribeToClock(listener: () => void) {
  if (listeners.size === 0) {
    now = Date.now();
    timer = setInterval(tickNow, TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

export const readClock = () => now;
