import {
  ALL_DAY,
  type Hours,
  isAllDay,
  MINUTES_PER_DAY,
  minuteOfDay,
  minuteOfWeek,
  WEEKDAYS,
} from "@student-deals/shared/rules/hours";
import {
  type NextStart,
  nextStart,
  type OnUntil,
  onUntil,
  type Schedule,
  windowsOf,
} from "@student-deals/shared/rules/schedule";
import { DAY_MS } from "@student-deals/shared/rules/time";

export const DAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const NAMED_DAY_SETS: Record<string, string> = { "0123456": "Daily", "12345": "Weekdays", "06": "Weekends" };

function clockText(minute: number): string {
  const ofDay = minute % MINUTES_PER_DAY;
  if (ofDay === 0) return "midnight";
  const hour = Math.floor(ofDay / 60);
  const minutes = ofDay % 60 ? `:${String(ofDay % 60).padStart(2, "0")}` : "";
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? "AM" : "PM"}`;
}

function daysText(days: number[]): string {
  const [first = 0] = days;
  const last = days.at(-1) ?? first;
  if (days.length === 1) return `${DAY_NAMES[first]}s`;
  const isRun = days.length > 2 && last - first === days.length - 1;
  return (
    NAMED_DAY_SETS[days.join("")] ??
    (isRun ? `${WEEKDAYS[first]}–${WEEKDAYS[last]}` : days.map((day) => WEEKDAYS[day]).join(", "))
  );
}

/** "Tuesdays 5–8 PM", "Weekdays 11 AM–2 PM", "Fri, Sat 10 PM until close". */
export function scheduleText({ days, from, to, untilClose }: Hours): string {
  if (isAllDay({ from, to })) return `${daysText(days)}, all day`;
  const [start, end] = [clockText(minuteOfDay(from)), clockText(minuteOfDay(to))];
  if (untilClose) return `${daysText(days)} ${start} until close`;
  // From midnight into the day means from opening time.
  if (from === ALL_DAY.from && to > "06:00") return `${daysText(days)} until ${end}`;
  const sharesHalfOfDay = from < to && start.slice(-2) === end.slice(-2);
  return `${daysText(days)} ${sharesHalfOfDay ? start.slice(0, -3) : start}–${end}`;
}

function onNowText({ inMinutes, minute, untilClose }: OnUntil, isAllDayToday: boolean): string {
  if (inMinutes > MINUTES_PER_DAY) return "On now";
  if (isAllDayToday && minute === 0) return "On now, all day";
  return `On now until ${untilClose ? "close" : clockText(minute)}`;
}

function startText({ hours, day, isToday }: Omit<NextStart, "inMinutes">): string {
  const time = clockText(minuteOfDay(hours.from));
  if (isToday) return `Starts at ${time}`;
  return isAllDay(hours) ? `Starts ${DAY_NAMES[day]}` : `Starts ${WEEKDAYS[day]} at ${time}`;
}

/** With this long to go, every window still runs in full once more. */
const WHOLE_WEEK_MS = 8 * DAY_MS;

/**
 * The hours pill: "On now until 7 PM", "Starts at 5 PM" when that is later today, or else the next window.
 * While the student asks about another `day`, it is that day's window. Null for a deal without hours.
 */
export function hoursText(schedule: Schedule, timeZone: string, now: number, day?: number): string | null {
  const windows = windowsOf(schedule);
  if (windows.length === 0) return null;
  const today = Math.floor(minuteOfWeek(now, timeZone) / MINUTES_PER_DAY);
  const endsSoon = !!schedule.expiresAt && new Date(schedule.expiresAt).getTime() - now < WHOLE_WEEK_MS;
  const among = (hours: Hours) =>
    `${scheduleText(hours)}${windows.length > 1 ? ` +${windows.length - 1}` : ""}`;

  const asked = day !== undefined && day !== today && windows.find(({ days }) => days.includes(day));
  if (asked) return endsSoon ? startText({ hours: asked, day, isToday: false }) : among(asked);

  const until = onUntil(schedule, timeZone, now);
  if (until)
    return onNowText(
      until,
      windows.some((hours) => isAllDay(hours) && hours.days.includes(today)),
    );
  const next = nextStart(schedule, timeZone, now);
  if (!next) return "Not on again before it ends";
  return next.isToday || endsSoon ? startText(next) : among(next.hours);
}
