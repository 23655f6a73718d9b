// Hours and the end as the form holds them, by the restaurant's wall clock.
import {
  ALL_DAY,
  EVERY_DAY,
  fromWallMinutes,
  type Hours,
  isAllDay,
  MINUTES_PER_DAY,
  minuteOfDay,
  toWallMinutes,
} from "@student-deals/shared/rules/hours";
import {
  comesBeforeEnd,
  dateOfNight,
  endOfNight,
  endOfTonight,
  NIGHT_END_MINUTE,
  type Schedule,
  toSchedule,
  windowsOf,
} from "@student-deals/shared/rules/schedule";
import { MINUTE_MS } from "@student-deals/shared/rules/time";

export interface End {
  /** As YYYY-MM-DD. Its night counts as part of it. */
  lastDay: string;
  /** As HH:MM. Null ends the deal when that night's hours do, so that the end follows them. */
  time: string | null;
}

export interface ScheduleValues {
  /** At least one. With no day chosen, a window runs every day. */
  windows: Hours[];
  end: End | null;
}

/** The restaurant's time zone, and the present moment. */
export interface LocalTime {
  timeZone: string;
  now: number;
}

export const ANY_TIME: Hours = { days: [], ...ALL_DAY };

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const withDays = (window: Hours): Hours =>
  window.days.length > 0 ? window : { ...window, days: EVERY_DAY };

export const isAnyTime = (windows: Hours[]) =>
  windows.length === 1 && windows.every((window) => window.days.length === 0 && isAllDay(window));

const hoursOf = (windows: Hours[]) => toSchedule(isAnyTime(windows) ? [] : windows.map(withDays));

/** What the wall clock shows, as YYYY-MM-DDTHH:MM. */
export const wallClockAt = (ms: number, timeZone: string) =>
  new Date(toWallMinutes(ms, timeZone) * MINUTE_MS).toISOString().slice(0, 16);

export const exactEnd = (ms: number, timeZone: string): End => ({
  lastDay: dateOfNight(ms - MINUTE_MS, timeZone),
  time: wallClockAt(ms, timeZone).slice(-5),
});

export function endTime({ lastDay, time }: End, windows: Hours[], { timeZone, now }: LocalTime): number {
  if (time !== null) {
    const minute = minuteOfDay(time);
    const intoDay = minute <= NIGHT_END_MINUTE ? minute + MINUTES_PER_DAY : minute;
    return fromWallMinutes(Date.parse(lastDay) / MINUTE_MS + intoDay, timeZone);
  }
  return lastDay === dateOfNight(now, timeZone)
    ? endOfTonight(hoursOf(windows), timeZone, now)
    : endOfNight(hoursOf(windows), lastDay, timeZone);
}

export const scheduleOf = ({ windows, end }: ScheduleValues, local: LocalTime) => ({
  ...hoursOf(windows),
  expiresAt: end && new Date(endTime(end, windows, local)).toISOString(),
});

export function scheduleValuesOf(schedule: Schedule, local: LocalTime): ScheduleValues {
  const given = windowsOf(schedule);
  const windows = given.length > 0 ? given : [ANY_TIME];
  if (!schedule.expiresAt) return { windows, end: null };
  const ms = new Date(schedule.expiresAt).getTime();
  const exact = exactEnd(ms, local.timeZone);
  const withNight = { ...exact, time: null };
  // An end that has passed stays put when the hours are corrected.
  return { windows, end: ms > local.now && endTime(withNight, windows, local) === ms ? withNight : exact };
}

/** `before` is what an edit started from: a deal that has ended can be corrected without a new end. */
export function endProblem(values: ScheduleValues, local: LocalTime, before?: ScheduleValues) {
  const schedule = scheduleOf(values, local);
  const earlier = before && scheduleOf(before, local);
  if (!schedule.expiresAt || JSON.stringify(schedule) === JSON.stringify(earlier)) return undefined;
  if (Date.parse(schedule.expiresAt) <= local.now)
    return schedule.expiresAt === earlier?.expiresAt ? undefined : "Choose an end that is still to come.";
  return comesBeforeEnd(schedule, local.timeZone, local.now)
    ? undefined
    : "The deal would end before its hours come. Choose a later end, or other hours.";
}
