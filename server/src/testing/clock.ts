import type { Clock } from "../services/clock";

export interface MovableClock extends Clock {
  advance(ms: number): void;
  set(time: Date | string): void;
}

/** Stands still at `frozenAt` until it is moved. With no argument it runs with the real time, and can be moved too. */
export function movableClock(frozenAt?: string): MovableClock {
  const base = () => (frozenAt ? Date.parse(frozenAt) : Date.now());
  let offsetMs = 0;
  return {
    now: () => new Date(base() + offsetMs),
    advance(ms) {
      offsetMs += ms;
    },
    set(time) {
      offsetMs = new Date(time).getTime() - base();
    },
  };
}
