import { DAY_MS, HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";
import dayjs from "dayjs";

import { pluralize } from "./countText";

/** "40 min", "2 h", "3 days", "5 weeks". */
export function durationText(ms: number): string {
  if (ms < HOUR_MS) return `${Math.max(1, Math.floor(ms / MINUTE_MS))} min`;
  if (ms < DAY_MS) return `${Math.floor(ms / HOUR_MS)} h`;
  const days = Math.floor(ms / DAY_MS);
  if (days < 14) return pluralize(days, "day");
  if (days < 63) return pluralize(Math.floor(days / 7), "week");
  return days < 365 ? pluralize(Math.floor(days / 30), "month") : pluralize(Math.floor(days / 365), "year");
}

export function ageText(instant: string, now: number): string {
  const age = now - Date.parse(instant);
  return age < MINUTE_MS ? "just now" : `${durationText(age)} ago`;
}

/** "at 3:05 PM", "tomorrow at 9:00 AM", "on Jan 12 at midnight", in the device's time zone. */
export function dateTimeText(instant: string, now: number): string {
  const exact = dayjs(instant);
  // Midnight ends its day, so a deal whose last day is the 12th does not seem to run on the 13th.
  const isMidnight = exact.isSame(exact.startOf("day"));
  const moment = isMidnight ? exact.subtract(1, "day") : exact;
  const time = isMidnight ? "at midnight" : exact.format("[at] h:mm A");
  if (moment.isSame(now, "day")) return time;
  if (moment.isSame(dayjs(now).add(1, "day"), "day")) return `tomorrow ${time}`;
  return `on ${moment.format(moment.isSame(now, "year") ? "MMM D" : "MMM D, YYYY")} ${time}`;
}
