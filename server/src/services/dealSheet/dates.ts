import { DAY_MS } from "@student-deals/shared/rules/time";
import * as chrono from "chrono-node";

import { CellError } from "./problems";

export type DateOrder = "month-first" | "day-first";

/** A wall-clock end. Without a time, the deal lasts through that day's night. */
export interface LastDay {
  /** YYYY-MM-DD. */
  date: string;
  minute?: number;
  /** Set when the text names its own offset from UTC, so that it is one instant everywhere. */
  instant?: number;
}

const IN_NUMBERS = /(?<![\d./-])(\d\d?)[./-](\d\d?)(?![\d:])/;
// A date cell that lost its format counts days from this one.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_DATE = /^[45]\d{4}$/;
const NO_END = /^(?:never|no end(?: date)?|ongoing|indefinite(?:ly)?|always)$/i;
const LEAD_IN = /^(?:ends?|expires?|until|till?|through|thru)\b(?: on)?\s*/i;

/** The order that a date can only be in, such as 5/14/2032. */
export function orderShownBy(text: string): DateOrder | undefined {
  const [, first, second] = IN_NUMBERS.exec(text) ?? [];
  if (Number(first) > 12) return "day-first";
  return Number(second) > 12 ? "month-first" : undefined;
}

/** `order` settles dates such as 5/6/2032. One without a year is in the year of `now`. */
export function readLastDay(cell: string, order: DateOrder | undefined, now: Date): LastDay | null {
  if (SERIAL_DATE.test(cell))
    return { date: new Date(SERIAL_EPOCH_MS + Number(cell) * DAY_MS).toISOString().slice(0, 10) };
  const text = cell.replace(LEAD_IN, "").replace(/\.$/, "");
  if (NO_END.test(text)) return null;
  const [, first, second] = IN_NUMBERS.exec(text) ?? [];
  const knownOrder = orderShownBy(text) ?? order;
  if (first && Number(first) !== Number(second) && !knownOrder)
    throw new CellError(
      "could have the month or the day first. Write the month by name, or run with --month-first or --day-first.",
    );

  const [found] = (knownOrder === "day-first" ? chrono.en.GB : chrono.en.strict).parse(text, now);
  const start = found?.text === text && !found.end ? found.start : undefined;
  if (!start?.isCertain("day") || !start.isCertain("month"))
    throw new CellError(`is no date. Write it as in "2032-05-14" or "May 14, 2032".`);

  const year = start.isCertain("year") ? start.get("year") : now.getFullYear();
  const date = [year, start.get("month"), start.get("day")]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
  if (start.isCertain("timezoneOffset")) return { date, instant: start.date().getTime() };
  const minute = start.isCertain("hour") ? (start.get("hour") ?? 0) * 60 + (start.get("minute") ?? 0) : 0;
  // Spreadsheets add 00:00 to a plain date.
  return minute > 0 ? { date, minute } : { date };
}
