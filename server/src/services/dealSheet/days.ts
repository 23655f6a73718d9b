import { EVERY_DAY } from "@student-deals/shared/rules/hours";

import { CellError } from "./problems";

const NAMES = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];
const INITIALS: Record<string, number> = { su: 0, u: 0, m: 1, tu: 2, t: 2, w: 3, th: 4, r: 4, f: 5, sa: 6 };
const INITIAL = /su|tu|th|sa|[umtwrf]/g;

const WORKING_DAYS = "mon-fri";
const GROUPS: [RegExp, string][] = [
  [
    /\b(?:daily|nightly|every ?(?:day|night)|any ?day|all (?:week(?: long)?|days)|(?:7|seven) days(?: a week)?|^all$|^any$)/g,
    "sun-sat",
  ],
  [/\bweek ?(?:day|night)s?\b|\bwkdays?\b/g, WORKING_DAYS],
  [/\bweek ?ends?\b|\bwknds?\b|\bs ?[-/&] ?s\b/g, "sat-sun"],
];
const FILLER =
  /\b(?:every|each|specials?|on|only|and|or|from|(?:night|evening|morning|afternoon)s?)\b|[.,/&+:()]/g;
const EXCEPT = /\b(?:except(?: for)?|excluding|excl|but(?: not)?|not)\b/;
const RANGE_MARK = / ?(?:-|\b(?:to|through|thru|till?|until)\b) ?/g;

/** The day that a lower-case word names in full or by its start: "tues", "weds", "fridays". */
export function dayNamed(word: string): number | undefined {
  const day = NAMES.findIndex((name) =>
    [word, word.replace(/'?s$/, "")].some((stem) => stem.length > 1 && name.startsWith(stem)),
  );
  return day < 0 ? undefined : day;
}

/** One day, or several run together as on a timetable: "MWF", "TTh". */
function daysOfWord(word: string): number[] {
  const day = dayNamed(word);
  if (day !== undefined) return [day];
  if (word === "s") throw new CellError(`has an "S" that could be Saturday or Sunday. Write Sat or Sun.`);
  const initials = word.match(INITIAL) ?? [];
  if (initials.join("") !== word || new Set(initials).size < initials.length)
    throw new CellError(`has "${word}", which is no day or time. Write them as in "Mon-Fri" and "4-6pm".`);
  return initials.flatMap((initial) => INITIALS[initial] ?? []);
}

function daysOfRange(text: string): number[] {
  const parts = text.split("-").filter(Boolean).map(daysOfWord);
  const [first, last] = [parts[0]?.at(-1), parts[1]?.[0]];
  // "Mon-Wed-Fri" is a list.
  if (parts.length !== 2 || first === undefined || last === undefined) return parts.flat();
  const length = ((last - first + 7) % 7) + 1;
  return [...parts.flat(), ...Array.from({ length }, (_, step) => (first + step) % 7)];
}

const listedDays = (text: string) =>
  GROUPS.reduce((rest, [group, range]) => rest.replace(group, range), text.trim())
    .replace(FILLER, " ")
    .replace(RANGE_MARK, "-")
    .split(" ")
    .flatMap(daysOfRange);

/** The days that lower-case text names, in order. Empty when it has only joining words. */
export function readDays(text: string): number[] {
  const [listed = [], ...excepted] = text.split(EXCEPT).map(listedDays);
  const from = listed.length === 0 && excepted.length > 0 ? EVERY_DAY : listed;
  const days = EVERY_DAY.filter((day) => from.includes(day) && !excepted.flat().includes(day));
  if (from.length > 0 && days.length === 0) throw new CellError("leaves no day.");
  return days;
}
