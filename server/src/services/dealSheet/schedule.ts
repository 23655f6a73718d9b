import { ALL_DAY, EVERY_DAY, type Hours, isAllDay, WEEKDAYS } from "@student-deals/shared/rules/hours";
import { MAX_MORE_HOURS } from "@student-deals/shared/rules/schedule";
import { foldText } from "@student-deals/shared/rules/text";

import { readDays } from "./days";
import { CellError } from "./problems";
import { readSpan, SPAN, type Span } from "./times";

/** Days and the time that goes with them. Either may be missing. */
export interface Entry {
  days: number[];
  span?: Span;
}

function daysIn(text: string): number[] {
  if (/\d/.test(text.replace(/\b7 days/, "")))
    throw new CellError(`needs days by name and times with a start and an end, as in "Mon-Fri" and "4-6pm".`);
  return readDays(text);
}

/** "Mon-Fri 4-6pm, Sat 2-4pm", or with the times first. */
function entriesIn(text: string, isAlcohol: boolean): Entry[] {
  const matches = [...text.matchAll(SPAN)];
  const ends = [0, ...matches.map((match) => match.index + match[0].length)];
  const daysAround = ends.map((end, at) => daysIn(text.slice(end, matches[at]?.index)));
  const [leading = []] = daysAround;
  if (matches.length === 0) return leading.length > 0 ? [{ days: leading }] : [];

  const areDaysFirst = leading.length > 0;
  const hasTrailingDays = (daysAround.at(-1) ?? []).length > 0;
  const hasDays = daysAround.some((days) => days.length > 0);
  if (hasDays && areDaysFirst === hasTrailingDays)
    throw new CellError(
      `does not say which days go with which times. Write it as in "Mon-Fri 4-6pm; Sat 2-4pm".`,
    );
  return matches.map((match, at) => {
    const beside = areDaysFirst ? daysAround.slice(0, at + 1).reverse() : daysAround.slice(at + 1);
    return { days: beside.find((days) => days.length > 0) ?? [], span: readSpan(match, isAlcohol) };
  });
}

/** A cell of days, times or both, as people type them. `isAlcohol` tells that "8:00" may well be the evening. */
export function readEntries(cell: string, isAlcohol: boolean): Entry[] {
  const lines = foldText(cell)
    .replace(/\p{Pd}|[~−]/gu, "-")
    .split(/[;\n|]/);
  const entries = lines.flatMap((line) => entriesIn(line.replace(/\s+/g, " ").trim(), isAlcohol));
  // "Weekdays 4-6pm; 9pm-close" goes on with the same days.
  return entries.map((entry, at) => ({
    ...entry,
    days: entries.slice(0, at + 1).findLast(({ days }) => days.length > 0)?.days ?? [],
  }));
}

/** The windows that a row's entries add up to. Days on their own go with the times that name none. */
export function toWindows(entries: Entry[]): Hours[] {
  const timed = entries.flatMap(({ days, span }) => (span ? [{ days, span }] : []));
  const plainDays = entries.flatMap(({ days, span }) => (span ? [] : days));
  const withDays = timed.filter(({ days }) => days.length > 0);
  if (withDays.length > 0 && withDays.length < timed.length)
    throw new CellError("gives days with some times and not with others. Give days with each.");
  const daysLeft = plainDays.filter((day) => !withDays.some(({ days }) => days.includes(day)));
  if (withDays.length > 0 && daysLeft.length > 0)
    throw new CellError(
      `gives no times for ${daysLeft.map((day) => WEEKDAYS[day]).join(", ")}. Add them, or "all day".`,
    );
  const complete =
    withDays.length > 0
      ? withDays
      : (timed.length > 0 ? timed : [{ span: ALL_DAY }]).map(({ span }) => ({
          days: plainDays.length > 0 ? plainDays : EVERY_DAY,
          span,
        }));

  const windows = new Map<string, Hours>();
  for (const { days, span } of complete) {
    const key = JSON.stringify(span);
    const all = [...days, ...(windows.get(key)?.days ?? [])];
    windows.set(key, { days: EVERY_DAY.filter((day) => all.includes(day)), ...span });
  }
  const found = [...windows.values()];
  if (found.length > MAX_MORE_HOURS + 1)
    throw new CellError(`has more than ${MAX_MORE_HOURS + 1} different times. Split it into two rows.`);
  return found.some((hours) => isAllDay(hours) && hours.days.length === EVERY_DAY.length) ? [] : found;
}
