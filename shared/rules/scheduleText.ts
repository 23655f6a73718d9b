import { ALL_DAY, type Hours, isAllDay, MINUTES_PER_DAY, minuteOfDay, WEEKDAYS } from "./hours";

export const DAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const NAMED_DAY_SETS: Record<string, string> = { "0123456": "Daily", "12345": "Weekdays", "06": "Weekends" };

export function clockText(minute: number): string {
  const ofDay = minute % MINUTES_PER_DAY;
  if (ofDay === 0) return "midnight";
  const hour = Math.floor(ofDay / 60);
  const minutes = ofDay % 60 ? `:${String(ofDay % 60).padStart(2, "0")}` : "";
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? "AM" : "PM"}`;
}

function daysText(days: number[]): string {
  const has = (day: number) => days.includes((day + WEEKDAYS.length) % WEEKDAYS.length);
  // A run of days may pass the week's end, as Thu–Sun does.
  const [first = 0, ...otherStarts] = days.filter((day) => !has(day - 1));
  const last = days.find((day) => !has(day + 1)) ?? first;
  if (days.length === 1) return `${DAY_NAMES[first]}s`;
  const isRun = days.length > 2 && otherStarts.length === 0;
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

/** The same within a sentence, where only the names of days keep their capital. */
export const scheduleInSentence = (hours: Hours) =>
  scheduleText(hours).replace(/^(Daily|Week)/, (start) => start.toLowerCase());
