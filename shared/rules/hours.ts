import { DAY_MS, MINUTE_MS } from "./time";

/** Wall-clock hours in the restaurant's time zone. A `to` not after `from` runs into the next day. */
export interface Hours {
  /** The days on which the window starts. Sunday is 0. */
  days: number[];
  from: string;
  to: string;
  /** Shown as "until close". `to` is then `CLOSING_TIME`. */
  untilClose?: boolean;
}

/** Minutes from Sunday 00:00, `end` excluded. */
export interface WeekRange {
  start: number;
  end: number;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"] as const;
export const EVERY_DAY = [...WEEKDAYS.keys()];

export const CLOSING_TIME = "02:00";
export const ALL_DAY = { from: "00:00", to: "00:00" } as const;
export const UNTIL_CLOSE = { to: CLOSING_TIME, untilClose: true } as const;

export const isAllDay = ({ from, to }: Pick<Hours, "from" | "to">) =>
  from === ALL_DAY.from && to === ALL_DAY.to;

export const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Any count of minutes as a minute of the week. */
export const wrapWeek = (minutes: number) =>
  ((minutes % MINUTES_PER_WEEK) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;

export const lengthInMinutes = ({ from, to }: Hours) =>
  (minuteOfDay(to) - minuteOfDay(from) + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;

/** The stretches of the week that the windows cover, sorted by start. Those of different windows may overlap. */
export function weeklyWindows(...windows: Hours[]): WeekRange[] {
  return windows
    .flatMap((hours) =>
      hours.days.flatMap((day) => {
        const start = day * MINUTES_PER_DAY + minuteOfDay(hours.from);
        const end = start + lengthInMinutes(hours);
        if (end <= MINUTES_PER_WEEK) return [{ start, end }];
        return [
          { start, end: MINUTES_PER_WEEK },
          { start: 0, end: end - MINUTES_PER_WEEK },
        ];
      }),
    )
    .sort((a, b) => a.start - b.start);
}

// Making a formatter costs about a hundred times more than using one.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function readWallClock(nowMs: number, timeZone: string): number {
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

// Every deal on a map asks about the same moment, and nearly always the same zone.
let lastReading = { nowMs: NaN, timeZone: "", minute: 0 };

/** What the wall clock in `timeZone` shows, in minutes from Sunday 00:00. */
export function minuteOfWeek(nowMs: number, timeZone: string): number {
  if (nowMs !== lastReading.nowMs || timeZone !== lastReading.timeZone)
    lastReading = { nowMs, timeZone, minute: readWallClock(nowMs, timeZone) };
  return lastReading.minute;
}

// 1 January 1970 was a Thursday.
const EPOCH_MINUTE_OF_WEEK = 4 * MINUTES_PER_DAY;

/** A wall-clock time, counted in minutes from 1970-01-01 00:00 on that clock, as a minute of the week. */
export const weekMinuteOf = (wallMinutes: number) => wrapWeek(wallMinutes + EPOCH_MINUTE_OF_WEEK);

/** Minutes ahead of UTC. Taken from the weekday and time alone, which is all that Hermes formats reliably. */
function utcOffset(ms: number, timeZone: string): number {
  const halfWeek = MINUTES_PER_WEEK / 2;
  return (
    wrapWeek(minuteOfWeek(ms, timeZone) - weekMinuteOf(Math.floor(ms / MINUTE_MS)) + halfWeek) - halfWeek
  );
}

/** What the wall clock in `timeZone` shows, in minutes from 1970-01-01 00:00. */
export const toWallMinutes = (ms: number, timeZone: string) =>
  Math.floor(ms / MINUTE_MS) + utcOffset(ms, timeZone);

/** When the wall clock shows that time. A repeated time is its first coming, and a skipped one is moved later. */
export function fromWallMinutes(wallMinutes: number, timeZone: string): number {
  const withOffsetOf = (days: number) =>
    (wallMinutes - utcOffset(wallMinutes * MINUTE_MS + days * DAY_MS, timeZone)) * MINUTE_MS;
  const [before, after] = [withOffsetOf(-1), withOffsetOf(1)];
  return [before, after].find((ms) => toWallMinutes(ms, timeZone) === wallMinutes) ?? before;
}
