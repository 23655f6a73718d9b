import {
  ALL_DAY,
  EVERY_DAY,
  fromWallMinutes,
  type Hours,
  lengthInMinutes,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  minuteOfDay,
  minuteOfWeek,
  toWallMinutes,
  weekMinuteOf,
  type WeekRange,
  wrapWeek,
} from "./hours";
import { MINUTE_MS } from "./time";

/** When a deal runs. Without any window it is on all day, every day. */
export interface Schedule {
  hours: Hours | null;
  moreHours?: readonly Hours[];
  expiresAt?: Date | string | null;
}

export const MAX_MORE_HOURS = 6;

/** The night belongs to the day before until this minute of the day. */
export const NIGHT_END_MINUTE = 4 * 60;
const MORNING_MINUTE = 6 * 60;

export const ALWAYS: Hours = { days: EVERY_DAY, ...ALL_DAY };

export const windowsOf = ({ hours, moreHours = [] }: Schedule): Hours[] =>
  hours ? [hours, ...moreHours] : [...moreHours];

/** Windows in the two fields that a deal keeps them in. */
export const toSchedule = ([hours, ...moreHours]: readonly Hours[]) => ({ hours: hours ?? null, moreHours });

/** One window on one day. */
interface Run extends WeekRange {
  day: number;
  hours: Hours;
}

function runsOf(schedule: Schedule): Run[] {
  const windows = windowsOf(schedule);
  const runs: Run[] = [];
  // A map asks this of every deal, and `flatMap` takes several times as long.
  for (const hours of windows.length > 0 ? windows : [ALWAYS]) {
    const [from, length] = [minuteOfDay(hours.from), lengthInMinutes(hours)];
    for (const day of hours.days) {
      const start = day * MINUTES_PER_DAY + from;
      runs.push({ start, end: start + length, day, hours });
    }
  }
  return runs;
}

const minutesInto = (run: Run, minute: number) => wrapWeek(minute - run.start);
const covers = (run: Run, minute: number) => minutesInto(run, minute) < run.end - run.start;

/**
 * A window that starts in the small hours is part of the night before. But one from midnight into the morning,
 * such as "all day", is not: it counts as starting at 4 AM, or Tuesday evening would show all of Wednesday.
 */
const countedStart = ({ start, end, hours }: Run) =>
  hours.from === ALL_DAY.from && end - start > MORNING_MINUTE ? start + NIGHT_END_MINUTE : start;

/** The minutes of the week at which the day filters count a window as starting, each as a range of one. */
export const weeklyStarts = (schedule: Schedule): WeekRange[] =>
  runsOf(schedule)
    .map(countedStart)
    .sort((a, b) => a - b)
    .map((start) => ({ start, end: start + 1 }));

const endMs = ({ expiresAt }: Schedule) => (expiresAt ? new Date(expiresAt).getTime() : Infinity);

/** How many wall-clock minutes, from this one on, begin before the deal ends. */
function minutesLeft(schedule: Schedule, timeZone: string, nowMs: number): number {
  const end = endMs(schedule);
  if (end === Infinity) return Infinity;
  if (end <= nowMs) return 0;
  // The end can read earlier than now in the hour that daylight saving repeats.
  return Math.max(0, toWallMinutes(end - 1, timeZone) - toWallMinutes(nowMs, timeZone)) + 1;
}

/** From 1 to 1,440. */
const minutesUntilNightEnds = (minute: number) =>
  MINUTES_PER_DAY - (wrapWeek(minute - NIGHT_END_MINUTE) % MINUTES_PER_DAY);

export function isOnNow(schedule: Schedule, timeZone: string, nowMs: number): boolean {
  if (endMs(schedule) <= nowMs) return false;
  if (windowsOf(schedule).length === 0) return true;
  const minute = minuteOfWeek(nowMs, timeZone);
  return runsOf(schedule).some((run) => covers(run, minute));
}

/**
 * The `day` filter. The server mirrors it in SQL from `weeklyWindows` and `weeklyStarts`, where `minute` is the
 * wall clock's minute of the week and a start is *ahead* when (start - minute) mod 10,080 < `minutesLeft`:
 * - Today: on now, or a start is ahead and less than `minutesUntilNightEnds` away.
 * - A weekday: a start in its 1,440 minutes is ahead; or there is such a start, the deal is on now, and now is
 *   within the 28 hours from that weekday's midnight.
 */
export function matchesDay(
  schedule: Schedule,
  day: number | "today",
  timeZone: string,
  nowMs: number,
): boolean {
  const minute = minuteOfWeek(nowMs, timeZone);
  const left = minutesLeft(schedule, timeZone, nowMs);
  const runs = runsOf(schedule).filter((run) => day === "today" || run.day === day);
  const startsWithin = (minutes: number) =>
    runs.some((run) => wrapWeek(countedStart(run) - minute) < minutes);
  if (day === "today")
    return startsWithin(Math.min(left, minutesUntilNightEnds(minute))) || isOnNow(schedule, timeZone, nowMs);

  const isThatDay = wrapWeek(minute - day * MINUTES_PER_DAY) < MINUTES_PER_DAY + NIGHT_END_MINUTE;
  return startsWithin(left) || (runs.length > 0 && isThatDay && isOnNow(schedule, timeZone, nowMs));
}

export interface NextStart {
  /** The window that starts, and on which of its days. */
  hours: Hours;
  day: number;
  /** By the wall clock. */
  inMinutes: number;
  /** Whether it starts before tonight is over, as the Today filter counts. */
  isToday: boolean;
}

/** The first window to start after this minute; null when the deal ends before any does. */
export function nextStart(schedule: Schedule, timeZone: string, nowMs: number): NextStart | null {
  const minute = minuteOfWeek(nowMs, timeZone);
  const wait = (run: Run) => MINUTES_PER_WEEK - minutesInto(run, minute);
  const [run] = runsOf(schedule).sort((a, b) => wait(a) - wait(b) || a.end - b.end);
  if (!run || wait(run) >= minutesLeft(schedule, timeZone, nowMs)) return null;
  const isToday = wait(run) + countedStart(run) - run.start < minutesUntilNightEnds(minute);
  return { hours: run.hours, day: run.day, inMinutes: wait(run), isToday };
}

/** False for hours that never come before the deal's end. */
export const comesBeforeEnd = (schedule: Schedule, timeZone: string, nowMs: number) =>
  isOnNow(schedule, timeZone, nowMs) || nextStart(schedule, timeZone, nowMs) !== null;

export interface OnUntil {
  /** By the wall clock. Infinity for a deal that never stops. */
  inMinutes: number;
  /** The minute of the day at which it stops. */
  minute: number;
  untilClose: boolean;
}

/** When a deal that is on now stops, never later than its end; null when it is not on. */
export function onUntil(schedule: Schedule, timeZone: string, nowMs: number): OnUntil | null {
  if (!isOnNow(schedule, timeZone, nowMs)) return null;
  const minute = minuteOfWeek(nowMs, timeZone);
  const runs = runsOf(schedule);
  let [inMinutes, untilClose] = [0, false];
  // Windows that touch or overlap run on as one.
  while (inMinutes < Infinity) {
    const at = minute + inMinutes;
    const run = runs.find((other) => covers(other, at));
    if (!run) break;
    inMinutes += run.end - run.start - minutesInto(run, at);
    untilClose = !!run.hours.untilClose;
    if (inMinutes >= MINUTES_PER_WEEK) [inMinutes, untilClose] = [Infinity, false];
  }
  const left = minutesLeft(schedule, timeZone, nowMs);
  if (left < inMinutes) [inMinutes, untilClose] = [left, false];
  return { inMinutes, minute: inMinutes < Infinity ? (minute + inMinutes) % MINUTES_PER_DAY : 0, untilClose };
}

/** The date, as YYYY-MM-DD, whose day or night it is in `timeZone`. */
export const dateOfNight = (ms: number, timeZone: string) =>
  new Date((toWallMinutes(ms, timeZone) - NIGHT_END_MINUTE) * MINUTE_MS).toISOString().slice(0, 10);

/**
 * The end of a deal whose last day is `date` (YYYY-MM-DD): when the last window of that day and its night
 * stops, but not before midnight. Without hours it is 4 AM.
 */
export function endOfNight(schedule: Schedule, date: string, timeZone: string): number {
  const dayStart = Date.parse(date) / MINUTE_MS + NIGHT_END_MINUTE;
  if (windowsOf(schedule).length === 0) return fromWallMinutes(dayStart + MINUTES_PER_DAY, timeZone);
  const ends = runsOf(schedule).flatMap((run) => {
    const wait = wrapWeek(countedStart(run) - weekMinuteOf(dayStart));
    return wait < MINUTES_PER_DAY ? [wait + run.end - countedStart(run)] : [];
  });
  return fromWallMinutes(dayStart + Math.max(MINUTES_PER_DAY - NIGHT_END_MINUTE, ...ends), timeZone);
}

/** The end that "Tonight" stands for. It is always still to come. */
export function endOfTonight(schedule: Schedule, timeZone: string, nowMs: number): number {
  const date = dateOfNight(nowMs, timeZone);
  const end = endOfNight(schedule, date, timeZone);
  return end > nowMs ? end : endOfNight({ hours: null }, date, timeZone);
}
