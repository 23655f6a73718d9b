import {
  type Hours,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  minuteOfDay,
  minuteOfWeek,
  WEEKDAYS,
  weeklyWindows,
} from "@student-deals/shared/rules/hours";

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

/** "Tuesdays 5–8 PM", "Weekdays 11 AM–2 PM", "Fri, Sat 10 PM–2 AM". */
export function scheduleText({ days, from, to }: Hours): string {
  if (from === "00:00" && to === "00:00") return `${daysText(days)}, all day`;
  const [start, end] = [clockText(minuteOfDay(from)), clockText(minuteOfDay(to))];
  const sharesHalfOfDay = from < to && start.slice(-2) === end.slice(-2);
  return `${daysText(days)} ${sharesHalfOfDay ? start.slice(0, -3) : start}–${end}`;
}

/** "On now until 7 PM", "Starts at 5 PM" when it runs later today, or else its schedule. */
export function hoursText(hours: Hours, timeZone: string, now: number): { text: string; isOn: boolean } {
  const minute = minuteOfWeek(now, timeZone);
  const thisWeek = weeklyWindows(hours);
  const nextWeek = thisWeek.map(({ start, end }) => ({
    start: start + MINUTES_PER_WEEK,
    end: end + MINUTES_PER_WEEK,
  }));
  const windows = [...thisWeek, ...nextWeek];

  // Windows that touch run on as one.
  const onUntil = windows.reduce(
    (until, { start, end }) => (start <= until && until < end ? end : until),
    minute,
  );
  if (onUntil - minute > MINUTES_PER_DAY) return { text: "On now", isOn: true };
  if (onUntil > minute) return { text: `On now until ${clockText(onUntil)}`, isOn: true };

  const midnight = minute - (minute % MINUTES_PER_DAY) + MINUTES_PER_DAY;
  const laterToday = windows.find(({ start }) => minute < start && start < midnight);
  return { text: laterToday ? `Starts at ${clockText(laterToday.start)}` : scheduleText(hours), isOn: false };
}
