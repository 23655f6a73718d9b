import { itemsAmong } from "./menuItems";
import { pricesAmong, priceText } from "./price";
import { COUNT, countOf, type Figure, figuresIn } from "./priceFigures";

export const OFFER_MAX_LENGTH = 18;

/** The figure that speaks for a deal: the price that it has, or else its first discount. */
function mainFigure(figures: Figure[], priceCents: number | null): Figure | undefined {
  const first = (kind: Figure["kind"]) => figures.find((figure) => figure.kind === kind);
  if (priceCents === null) return first("discount") ?? first("bonus");
  const prices = pricesAmong(figures);
  return prices.find(({ cents }) => cents === priceCents) ?? prices[0];
}

/** What a card leads with: the price, or else the discount, such as "½ off", "$2 off" or "BOGO". */
export function headlineOf(title: string, priceCents: number | null): string | null {
  if (priceCents !== null) return priceText(priceCents);
  const figure = mainFigure(figuresIn(title), null);
  return figure?.kind === "bonus" ? "Freebie" : (figure?.label ?? null);
}

const { raw } = String;
const DAY = raw`(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?|week(?:day|end|night)s?|daily)`;
const TIME = raw`\d\d?(?::\d\d)? ?(?:[ap]m?\b)?`;

/** Says when, how big or which, and not what. */
const NOISE = new RegExp(
  [
    raw`\([^)]*\)?`,
    raw`\b(\w+) ${DAY} (?=\1)|\bof the \w+|\b(?:build|make) your own\b|\ba (?:pound|piece)\b`,
    raw`\b(?:${TIME}|open) ?(?:[-–—]|to) ?(?:${TIME}|close)|\b\d\d?(?::\d\d)? ?[ap]m\b`,
    raw`\/(?:lb|oz)\b|\bfor (?:all )?(?:students|members)\b`,
    raw`\b\d+[ -]?(?:oz\b\.?|ounces?\b|inch\b|["”])`,
    raw`\b${DAY}\b(?:[-–]${DAY}\b)?`,
    raw`\b(?:all[ -](?:day|night)(?: long)?|happy hour|hh|late[ -]night|(?<!date )nights?|every|(?:select(?:ed)?|featured|rotating|assorted|various))\b`,
    raw`\b(?:all(?![ -]you|-)|any|an?(?![-'’])|the|our|your|only|just|each|ea|specials?|deals?|prices?|get|enjoy|is|are)\b(?![-'’])`,
  ].join("|"),
  "gi",
);
const CLAUSE_BREAK = /[,;:!?|•·]|\/$|\.(?!\w)| [-–—]+ |[–—]/;
const DETAIL =
  /(?:^| )(?:with|w\/\S*|for|on|at|in|after|before|until|till?|from|during|while|when|per|by|over|under|if|starting|including|to|or less|[&+] up)(?= |$)/i;
const LIST_JOINT = / (?:and|or|plus|[&+/]) |\/(?=\D)/i;
const MODIFIER =
  /\b(?:small|medium|large|mini|personal|house|classic|signature|specialty|bottomless|\w+-free) /gi;
const LEADING_COUNT = new RegExp(raw`^(?!zero|\d{3})(${COUNT})(?:[ -]?(?:pcs?|pieces?)\b)?(?: |$)`, "i");

const wordsOf = (text: string) => text.match(/[\p{L}\p{N}&+][^\s*]*|\//gu) ?? [];
const namesItem = (phrase: string) => itemsAmong(wordsOf(phrase)).length > 0;

/** A clause without its details: "on burgers with fries" is "burgers". */
function phraseOf(clause: string): string {
  const parts = clause.split(DETAIL).map((part) => wordsOf(part).join(" "));
  const [first = "", second = ""] = parts;
  const phrase = first || (/^\s*(?:for|on)\b/i.test(clause) ? second : "");
  return phrase.replace(/^(?:(?:and|or|of|[&+/])(?: |$))+|(?: (?:and|or|of|[&+/]))+$/gi, "");
}

/** A phrase without its count, which one of `places` may start with. */
function counted(phrase: string, ...places: string[]) {
  const count = places.map((place) => LEADING_COUNT.exec(place)?.[1]).find(Boolean);
  if (!count || (phrase && !namesItem(phrase))) return { phrase, count: 0 };
  return { phrase: phrase.replace(LEADING_COUNT, ""), count: countOf(count) };
}

/** What a figure is for, and how many of it. The words beside it come first, unless only others name an item. */
function subjectOf(title: string, figures: Figure[], main: Figure | undefined) {
  const clausesOf = (start: number, end?: number) =>
    title.slice(start, end).replace(NOISE, " ").split(CLAUSE_BREAK).map(phraseOf);
  if (!main) {
    const phrases = [...title.replace(/\(.*/, "").split(CLAUSE_BREAK).map(phraseOf), ...clausesOf(0)];
    const phrase = phrases.find(namesItem) ?? phrases.find(Boolean) ?? "";
    return counted(phrase, phrase);
  }
  const others = figures.filter((figure) => figure !== main);
  const [after = "", ...later] = clausesOf(main.end, others.find(({ start }) => start >= main.end)?.start);
  const earlier = clausesOf(others.findLast(({ end }) => end <= main.start)?.end ?? 0, main.start).reverse();
  const [before = ""] = earlier;

  const followsItem = /\b(?:for|at) (?:only |just )?$/i.test(title.slice(0, main.start));
  const beside = followsItem ? [before, after] : [after, before];
  const phrases = [...beside, ...earlier, ...later].map((phrase) => phrase.replace(LEADING_COUNT, ""));
  const isOwn = (phrase: string, index: number) => namesItem(phrase) || (index === 0 && phrase !== "");
  return counted(phrases.find(isOwn) ?? phrases.find(Boolean) ?? "", ...beside);
}

/** Ever shorter ways to say a phrase. Its last item is what it is: "chicken tacos" are tacos. */
function shortForms(phrase: string): string[] {
  const entries = phrase.split(LIST_JOINT);
  // "Beef or fish tacos" share their last word.
  const entry =
    (/ or /i.test(phrase) ? entries.findLast(namesItem) : entries.find(namesItem)) ?? entries[0] ?? "";
  const words = wordsOf(entry.replace(MODIFIER, ""));
  const [item, previous] = itemsAmong(words).reverse();
  const named = item ? [previous?.end === item.start ? previous.start : item.start, item.start] : [];
  const starts = words.map((_, dropped) => words.slice(0, words.length - dropped));
  const ends = words.map((_, dropped) => words.slice(dropped));
  // A name is known by its start, and anything else by its last word.
  const rest = item ? ends.slice(-1) : /s$| of /i.test(entry) ? ends : starts;
  const parts = [...named.map((start) => words.slice(start, item?.end)), ...rest].map((part) =>
    part.join(" "),
  );
  return [
    phrase.replace(/ and /gi, " & "),
    entry,
    words.join(" "),
    ...parts.filter((part) => !/^of /i.test(part)),
  ];
}

/** Common nouns go to lower case, while names and initials such as "Shock Top" and "PBR" stay. */
function inPlainCase(text: string, title: string): string {
  if (/^\P{Ll}{4,}$/u.test(text)) return text.toLowerCase();
  const words = text.split(" ");
  const items = itemsAmong(words);
  if (items.length === 0 && !title.startsWith(text)) return text;
  const brands = items.filter(({ category, isKind }) => category === "alcohol" && !isKind);
  const isName = (word: string, at: number) =>
    /^[A-Z]{2,3}s?$/.test(word) || brands.some(({ start, end }) => start <= at && at < end);
  return words.map((word, at) => (isName(word, at) ? word : word.toLowerCase())).join(" ");
}

const fits = (text: string) => text.length <= OFFER_MAX_LENGTH;
const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function cut(text: string): string {
  const characters = Array.from(text);
  return characters.length > OFFER_MAX_LENGTH
    ? `${characters
        .slice(0, OFFER_MAX_LENGTH - 1)
        .join("")
        .trimEnd()}…`
    : text;
}

/** A few words for a pin: "$2 tacos", "½ off wings", "Free popcorn", "3 tacos for $5". */
export function offerText(title: string, priceCents: number | null): string {
  const figures = figuresIn(title);
  const main = mainFigure(figures, priceCents);
  const { phrase, count } = subjectOf(title, figures, main ?? figures[0]);
  const subjects = shortForms(phrase)
    .filter(Boolean)
    .map((form) => inPlainCase(form, title));
  const byWeight = /^\/(?:lb|oz)\b/i.exec(title.slice(main?.end))?.[0].toLowerCase() ?? "";
  const lead =
    priceCents !== null ? priceText(priceCents) + byWeight : main?.kind === "bonus" ? "Free" : main?.label;

  // A price that the poster cleared is not repeated.
  if (!lead)
    return cut(capitalised([...(figures.length > 0 ? [] : [title]), ...subjects].find(fits) ?? title));
  const [, who, verb] =
    (lead === "Free" && /\b(kids|ladies|students)\b.*\b(eat|drink) free/i.exec(title)) || [];
  if (who) return capitalised(`${who} ${verb ?? ""} free`.toLowerCase());
  const wordings =
    count > 1 && priceCents
      ? [
          ...subjects.flatMap((what) => [`${count} ${what} for ${lead}`, `${count} ${what} ${lead}`]),
          `${count} for ${lead}`,
        ]
      : subjects.map((what) => `${lead} ${what}`);
  // A long lead leaves no room for even the start of a word.
  return wordings.find(fits) ?? (lead.length > OFFER_MAX_LENGTH / 2 ? lead : cut(wordings.at(-1) ?? lead));
}
