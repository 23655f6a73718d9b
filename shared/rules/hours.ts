/** Wall-clock hours in the restaurant's time zone. A `to` not after `from` runs into the next day. */
export interface Hours {
  /** Sunday is 0. */
  days: number[];
  from: string;
  to: string;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"] as const;

export const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The stretches of the week when a deal is on, in minutes from Sunday 00:00: sorted, `end` excluded. */
export function weeklyWindows({ days, from, to }: Hours): { start: number; end: number }[] {
  const length = (minuteOfDay(to) - minuteOfDay(from) + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
  return days
    .flatMap((day) => {
      const start = day * MINUTES_PER_DAY + minuteOfDay(from);
      const end = start + length;
      if (end <= MINUTES_PER_WEEK) return [{ start, end }];
      return [
        { start, end: MINUTES_PER_WEEK },
        { start: 0, end: end - MINUTES_PER_WEEK },
      ];
    })
    .sort((a, b) => a.start - b.start);
}

// Making a formatter costs about a hundred times more than using one.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** What the wall clock in `timeZone` shows, in minutes from Sunday 00:00. */
export function minuteOfWeek(nowMs: number, timeZone: string): number {
  const wallClock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      weekday: "short",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  wallClocks.set(timeZone, wallClock);
  const shown = wallClock.format(nowMs);
  // Hermes leaves the pattern to the phone, so neither the order nor the hour cycle is relied on.
  const [, hour, minute] = /(\d+):(\d+)/.exec(shown) ?? [];
  const hourOfDay = /[AP]M/.test(shown)
    ? (Number(hour) % 12) + (shown.includes("PM") ? 12 : 0)
    : Number(hour) % 24;
  return WEEKDAYS.findIndex((day) => shown.includes(day)) * MINUTES_PER_DAY + hourOfDay * 60 + Number(minute);
}

/** A deal with no hours is always on. */
export function isOnAt(hours: Hours | null, timeZone: string, nowMs: number): boolean {
  if (!hours) return true;
  const minute = minuteOfWeek(nowMs, timeZone);
  return weeklyWindows(hours).some(({ start, end }) => start <= minute && minute < end);
}
