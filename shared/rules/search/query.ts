// Days and prices in a search are filters, and only the rest of it is words to look for.
import { memoized } from "./memoized";
import { isOneSlipApart } from "./spelling";

/** The filters that a search can state. */
export interface QueryFilters {
  day?: number | "today";
  maxPriceCents?: number;
  onNow?: boolean;
}

/** One filter, and where it stands in the search. */
export interface QueryChip {
  filter: QueryFilters;
  text: string;
  start: number;
}

export interface ReadQuery {
  words: string;
  filters: QueryFilters;
  /** At most one for each filter, in the order typed. */
  chips: QueryChip[];
}

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];
const SHORT_DAYS: Record<string, number> = {
  mon: 1,
  tue: 2,
  wed: 3,
  weds: 3,
  wensday: 3,
  thu: 4,
  fri: 5,
  sat: 6,
};
const NOT_A_DAY = /^(?:sund(?:a|ae|aes|ry)?|fridas?)$/;
const NAMES_WITH_A_DAY = /\b(?:ruby|fat|t\.?g\.?i\.?) ?$/i;
const DAY = /\b(?:(on|this|every|for) +)?([a-z]+)(?:['’]s)?(?: +nights?\b)?/gi;
const TODAY = /\b(?:for +)?(?:to(?:day|night|nite)(?:['’]?s)?|this +(?:morning|afternoon|evening))\b/i;
const NOW = /\b(?:(?:open|on|happening) +)?(?:right +now|now|rn)\b/i;

const NUMBER_WORDS = "a one two three four five six seven eight nine ten".split(" ");
const NUMBER = String.raw`\d{1,4}(?:\.\d\d?)?|\.\d\d`;
const SPELLED = `(?:${NUMBER_WORDS.join("|")})(?= )`;
const AT_MOST = String.raw`\b(?:under|below|less than|cheaper than|up to|max|at most|no more than) *|<=? *`;
const RANGE_START = String.raw`(?:\bbetween +)?\$(?:${NUMBER}) *(?:-|to|and) *`;
const PRICE = new RegExp(
  [
    String.raw`(?<floor>\b(?:over|above|at least|more than) *)?(?<limit>${AT_MOST}|${RANGE_START})?(?:\bfor +)?`,
    String.raw`(?<![\w.$/])(?<sign>\$ ?)?(?<amount>${NUMBER}|${SPELLED})`,
    String.raw`(?<unit> ?(?:dollars?\b|bucks?\b|cents?\b|[¢$])|c\b)?(?![\w%/]|\.\d)`,
    String.raw`(?<after> +(?:(?:or|and|&) +(?:less|under|below)|max|off)\b)?`,
  ].join(""),
  "gi",
);
/** "Dollar slices", but not "Dollar General". */
const DOLLAR = /\bdollar(?= +(?!general|tree|store|off|menu)[a-z])/i;
/** Without a sign of money, "under 21" is an age. */
const AGES = [18, 21];

function weekdayOf(word: string, isExpected: boolean, isAlone: boolean): number | undefined {
  if (word === "sun") return isExpected ? 0 : undefined;
  // By itself, "fri" is more likely the start of "fries".
  if (Object.hasOwn(SHORT_DAYS, word))
    return isAlone && word.length === 3 && word !== "tue" ? undefined : SHORT_DAYS[word];
  if (word.length < 4 || NOT_A_DAY.test(word)) return undefined;
  const singular = word.replace(/ys$/, "y");
  const day = WEEKDAYS.findIndex((name) => name.startsWith(singular) || isOneSlipApart(singular, name));
  return day < 0 ? undefined : day;
}

const chipOf = (found: RegExpExecArray | null, filter: QueryFilters): QueryChip | undefined =>
  found ? { filter, text: found[0], start: found.index } : undefined;

function dayChip(query: string): QueryChip | undefined {
  for (const found of query.matchAll(DAY)) {
    const [text, lead, word = ""] = found;
    const day = weekdayOf(word.toLowerCase(), !!lead, word === query.trim());
    if (day !== undefined && !NAMES_WITH_A_DAY.test(query.slice(0, found.index)))
      return { filter: { day }, text, start: found.index };
  }
  return chipOf(TODAY.exec(query), { day: "today" });
}

function priceChip(query: string): QueryChip | undefined {
  for (const found of query.matchAll(PRICE)) {
    const { floor, limit, sign, amount = "", unit = "", after = "" } = found.groups ?? {};
    const spelled = NUMBER_WORDS.indexOf(amount.toLowerCase());
    const value = spelled < 0 ? Number(amount) : Math.max(spelled, 1);
    const isMoney = sign || unit || ((limit || after) && spelled !== 0 && !AGES.includes(value));
    if (!isMoney || floor || /off$/i.test(after)) continue;
    return chipOf(found, {
      maxPriceCents: Math.round(/^ ?[c¢]/i.test(unit) && value >= 1 ? value : value * 100),
    });
  }
  return chipOf(DOLLAR.exec(query), { maxPriceCents: 100 });
}

/** The search as it reads once these chips are removed. */
export function withoutChips(query: string, chips: QueryChip[]): string {
  const blanked = chips.reduce(
    (text, { start, text: { length } }) =>
      text.slice(0, start) + " ".repeat(length) + text.slice(start + length),
    query,
  );
  return blanked.replace(/\s+/g, " ").trim();
}

export const readQuery = memoized((query): ReadQuery => {
  const chips = [dayChip(query), priceChip(query), chipOf(NOW.exec(query), { onNow: true })]
    .filter((chip) => !!chip)
    .sort((first, second) => first.start - second.start);
  const filters = chips.reduce<QueryFilters>((all, { filter }) => ({ ...all, ...filter }), {});
  return { words: withoutChips(query, chips), filters, chips };
});
