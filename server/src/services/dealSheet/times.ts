import { ALL_DAY, type Hours, MINUTES_PER_DAY, UNTIL_CLOSE } from "@student-deals/shared/rules/hours";

import { CellError } from "./problems";

/** A window without its days. */
export type Span = Omit<Hours, "days">;

const { raw } = String;
const CLOCK = raw`(?:\d\d?(?:[:.]?\d\d)?(?::00)? ?(?:[ap]\.?m\b\.?|[ap]\b)?|(?:12 )?(?:noon|midday|midnight|midnite))`;
const CLOSE = raw`(?:clos(?:e|ing)(?: time)?|cl\b|late\b|last call)`;
const UNTIL = raw`(?:until|'?till?|through|thru|to)`;

/** A stretch of time in lower-case text. */
export const SPAN = new RegExp(
  [
    raw`(?<allDay>all[ -]?day(?: long)?|any ?time|always|24 ?(?:/ ?7|h(?:ou)?rs?\b|h\b)|open(?:ing)? ?(?:-|${UNTIL}) ?${CLOSE})`,
    raw`between (?<first>${CLOCK}) ?(?:and|&|-) ?(?<last>${CLOCK})`,
    raw`(?:from )?(?<from>${CLOCK}) ?(?:-|${UNTIL}) ?(?:(?<to>${CLOCK})|${CLOSE})`,
    raw`(?:after|from|starting(?: at)?|starts(?: at)?) (?<after>${CLOCK})|(?<onwards>${CLOCK}) ?(?:\+(?! ?\d)|on(?:wards?)?$)`,
    raw`(?:open(?:ing)? ?(?:-|${UNTIL})|before|until|'?till?) ?(?<before>${CLOCK})`,
  ].join("|"),
  "g",
);

const NOON = 12 * 60;

interface Clock {
  /** Of the day. Without AM or PM, the earlier of its two readings. */
  minute: number;
  isCertain: boolean;
  hasMinutes: boolean;
}

function readClock(text: string): Clock {
  if (/noon|mid/.test(text))
    return { minute: text.includes("midni") ? 0 : NOON, isCertain: true, hasMinutes: false };
  const [, digits = "", minutes, seconds, half] =
    /^(\d\d??)(?:[:.]?(\d\d))?(:00)? ?([ap])?[.m]*$/.exec(text.trim()) ?? [];
  const [hour, minute] = [Number(digits), Number(minutes ?? 0)];
  if (!digits || hour > 24 || minute > 59 || (half === "a" && hour > 12))
    throw new CellError(`has "${text.trim()}", which is no time of day.`);
  const is24Hour = hour > 12 || digits.startsWith("0") || seconds !== undefined;
  const hours = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour % (is24Hour ? 24 : 12);
  return { minute: hours * 60 + minute, isCertain: is24Hour || !!half, hasMinutes: minutes !== undefined };
}

const timeText = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, "0")).join(":");

const minutesBetween = (from: number, to: number) =>
  (to - from + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;

/** Of the ways to read a time, the one that makes the shortest window. */
function nearest({ minute, isCertain }: Clock, lengthWith: (minute: number) => number) {
  return isCertain || lengthWith(minute) <= lengthWith(minute + NOON) ? minute : minute + NOON;
}

const unsure = () => new CellError(`could be morning or evening. Add "am" or "pm".`);

/** A start when no time of the window says AM or PM. Only readings that leave no real doubt are taken. */
function guessStart(from: Clock, to: Clock | undefined, isAlcohol: boolean): number {
  const hour = Math.floor(from.minute / 60);
  if (hour === 0 ? to : hour <= 5) return from.minute + NOON;
  if (!to) {
    if (hour === 0 || hour === 11) throw unsure();
    return from.minute + NOON;
  }
  // "11-2" is lunch and "7:00-10:30" is breakfast, though not at a bar.
  const is24HourForm = from.hasMinutes && to.hasMinutes && (to.minute === 0 || to.minute >= 3 * 60);
  if (isAlcohol || !(hour === 11 || is24HourForm)) throw unsure();
  return from.minute;
}

function readRange(fromText: string, toText: string | undefined, isAlcohol: boolean): Span {
  const from = readClock(fromText);
  const to = toText === undefined ? undefined : readClock(toText);
  const start = from.isCertain
    ? from.minute
    : to?.isCertain
      ? // An end such as 22:00 puts the start on the 24-hour clock too.
        from.hasMinutes && !/[a-z]/.test(toText ?? "") && to.minute >= NOON
        ? from.minute || NOON
        : nearest(from, (minute) => minutesBetween(minute, to.minute))
      : guessStart(from, to, isAlcohol);
  if (!to) return { from: timeText(start), ...UNTIL_CLOSE };

  const end = nearest(to, (minute) => minutesBetween(start, minute));
  if (end <= start && end >= NOON) throw new CellError(`ends before it starts. Midnight is "12am".`);
  return { from: timeText(start), to: timeText(end) };
}

/** The opening time is not known, so it counts from midnight, as "all day" does. */
function readUntil(text: string): Span {
  const { minute, isCertain } = readClock(text);
  if (!isCertain && minute >= 8 * 60) throw unsure();
  const end = isCertain ? minute : minute + NOON;
  if (end > 0 && end <= 6 * 60) throw new CellError("needs the time when it starts.");
  return { from: ALL_DAY.from, to: timeText(end) };
}

/** Reads a match of `SPAN`. */
export function readSpan({ groups = {} }: RegExpExecArray, isAlcohol: boolean): Span {
  const { first, last, from, to, after, onwards, before } = groups;
  const start = first ?? from ?? after ?? onwards;
  if (start) return readRange(start, last ?? to, isAlcohol);
  return before ? readUntil(before) : ALL_DAY;
}
