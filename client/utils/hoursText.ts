import {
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
import { clockText, DAY_NAMES, scheduleText } from "@student-deals/shared/rules/scheduleText";
import { DAY_MS } from "@student-deals/shared/rules/time";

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
