/** A stretch of a title that speaks of money. */
export interface Figure {
  /** A `bonus` is free with a purchase. An `aside` is an add-on, a minimum or the usual price. */
  kind: "price" | "discount" | "bonus" | "aside";
  /** Of a price. */
  cents: number;
  /** Of a discount: "½ off", "$2 off", "BOGO". */
  label: string;
  start: number;
  end: number;
}

type Reading = Pick<Figure, "kind"> & Partial<Pick<Figure, "cents" | "label">>;

const pattern = (source: string, flags = "") => new RegExp(source, `i${flags}`);
const { raw } = String;

const NUMBER_WORDS = "zero one two three four five six seven eight nine ten eleven twelve".split(" ");
export const COUNT = raw`(?:\d+|${NUMBER_WORDS.join("|")})`;
export const countOf = (text: string) =>
  /\d/.test(text) ? Number(text) : NUMBER_WORDS.indexOf(text.toLowerCase());

const HALF = raw`(?:half|(?<![\d/])1[/⁄]2|½)`;
const UNIT = raw`(?:[ap]\.?m?\b|oz|ounce|lbs?\b|l\b|lit(?:er|re)|mi\b|miles?\b|min|hours?\b|people|guests|star|abv|%|")`;
const DECIMAL = raw`(?:\d{1,3}(?:,\d{3})+(?:\.\d\d)?|\d+(?:\.\d\d?|,\d\d(?![\d]| ?${UNIT}))?|\.\d\d?)`;

const AMOUNT = pattern(
  [
    // ".75¢" and "$0.75c" are slips for 75¢.
    raw`(?:\$ ?)?(?<![\w.])(?:0?\.)?(\d\d?)(?:[ -]?(?:[¢￠]|cents?\b)|c\b)`,
    raw`[$＄] ?(${DECIMAL})`,
    raw`(?<![\w.])(${DECIMAL})(?: ?\$(?! ?\.?\d)|[ -]?(?:dollars?|bucks?)\b)`,
    raw`\b(?:(${NUMBER_WORDS.join("|")})[ -](?:dollars?|bucks?)|(?<!silver |sand |million |top |dining )dollar|a buck|buck(?=[ -]a[ -]))\b(?!')`,
    raw`(?<![\w.:]|[\d.][-–] ?)(\d{0,2}\.\d\d)(?![\d.]| ?${UNIT}| ?[-–] ?[\d.:]+ ?[ap])`,
    raw`(?<=\b(?:[2-5]|two|three|four|five) (?:\w+ )?for )([6-9]|[1-9]\d)(?![\d.:]| ?${UNIT})`,
  ].join("|"),
  "g",
);

function centsOf([, cents, marked, trailing, word, bare, counted]: RegExpExecArray): number {
  if (cents) return Number(cents);
  const digits = marked ?? trailing ?? bare ?? counted;
  if (!digits) return 100 * (word ? countOf(word) : 1);
  return Math.round(100 * Number(digits.replace(/,(?=\d{3})/g, "").replace(",", ".")));
}

/** "Free", "75¢", "$2", "$7.50". */
export function priceText(cents: number): string {
  if (cents === 0) return "Free";
  if (cents < 100) return `${cents}¢`;
  return `$${cents % 100 ? (cents / 100).toFixed(2) : cents / 100}`;
}

// The rest of a range, which shares what follows it: "$1–$2 off", "$5-7 apps".
const RANGE_REST = pattern(raw`^(?:(?:[-–—/]|(?: ?[-–—] ?| to | or )(?=\$))\$?${DECIMAL}(?![\d:]| ?[ap]m))?`);
const OFF_AFTER = /^\+?[ -]?(?:dollars? )?(?:off(?!-menu)|discounts?|savings?|cheaper|less|back)\b/i;
const OFF_BEFORE = /\b(?:sav(?:e|ings of)|(?:discount(?:ed)?|reduced) (?:of|by))(?: up to)? $/i;
const ASIDE_AFTER =
  /^\+?[ -]?(?:(?:or|and|&) (?:more|over)|more|extra(?=$|[,.)]| for)|add[ -]?ons?|to add|up(?:charge|grade)|surcharge|value|min(?:imum)?\b(?!\.? (?:of )?\d)|(?:\w+ )?purchase|spen[dt]|gift|credit|coupon|voucher|(?:\w+ )?prizes?|jackpot|delivery fee)\b/i;
const ASIDE_BEFORE =
  /(?:\b(?:was|reg(?:\.|ularly|ular price)?|normally|usually|orig(?:\.|inally)?|instead of|down from|valued? at|worth|over|above|spend(?:ing)?|win(?: an?)?|min(?:\.|imum)?(?: of| order| spend)?|(?:purchases?|orders) of|additional|(?:extra|additional|most) toppings?|an extra|off(?: an?| any| your| of)?|with(?: an?| any| every)?):? |\(regular |(?:^|[(,;] ?| )\+|\(\+ |\b(?:add|upgrade|sub|make it)\b[^,;()$]*)$/i;
// "Buy one, get one for $1" costs the first one too.
const SECOND_ITEM = /\b(?:buy\b[^$]*\bget|bogo)\b[^,;$]*$/i;
const LIMIT_BEFORE = /(?:\boff|\bpriced?)\b[^,;$]*\b(?:under|below|up to|max(?:imum)?|less than) $/i;
const LIMIT_AFTER = /^(?:\+| (?:or|and|&) (?:less|under|up))/i;

function readAmountIn(before: string, after: string, cents: number): Reading {
  if (OFF_AFTER.test(after) || OFF_BEFORE.test(before))
    return { kind: "discount", label: `${priceText(cents)} off` };
  const isCondition = /\b(?:off|priced?(?! at)|free|with)\b[^,;$]*$/i.test(before) && LIMIT_AFTER.test(after);
  const isAside = [ASIDE_BEFORE, SECOND_ITEM, LIMIT_BEFORE].some((context) => context.test(before));
  return isAside || isCondition || ASIDE_AFTER.test(after) ? { kind: "aside" } : { kind: "price", cents };
}

const FREE = /\b(?:free|complimentary|on the house)\b/gi;
const FREE_OF =
  /\b(?:gluten|dairy|sugar|alcohol|spirit|booze|nut|soy|lactose|fat|caffeine|cage|guilt|meat|grain|smoke|feel)[ -]$|\w[-‑]$/i;
const FREE_IN_NAME = /^[ -](?:range|throw|flow|spirit)/i;
const NEEDS_PURCHASE = pattern(
  raw`\b(?:buy|bogo|purchas|spend|when you (?:order|get)|orders?\b(?! of)|over \$|kids?\b|child|second|2nd|third|fifth|tenth|refill|delivery|shipping|corkage|upgrade|topping|extra\b|add[ -]?on)`,
);
const WITH_SOMETHING =
  /(?:\bwith\b|\bw\/)(?![^,;]*\b(?:id|i\.d|card|app|code|coupon|flyer|sign[ -]?up|rsvp|proof)s?\b)/i;
const COMES_WITH = /(?:\+|\bplus|\bwith|\bw\/|\bincludes?) ?(?:an? )?$/i;

function readFree(before: string, after: string): Reading | null {
  if (FREE_OF.test(before) || FREE_IN_NAME.test(after)) return null;
  const needsPurchase =
    NEEDS_PURCHASE.test(before + after) || WITH_SOMETHING.test(after) || COMES_WITH.test(before);
  return { kind: needsPurchase ? "bonus" : "price" };
}

const percentOff = (percent = "") => (percent === "50" ? "½ off" : `${percent}% off`);

/** In order of precedence: each skips what an earlier one has taken. */
const DISCOUNTS: [RegExp, (match: RegExpExecArray) => string][] = [
  [
    pattern(
      raw`\b(?:bogo|b1g1|buy (?:one|1)\b[^$]*?\bget (?:one|1))[ :,]*(?:at |for )?(?:${HALF}|50%)(?:[ -](?:off|price))?`,
      "g",
    ),
    () => "BOGO ½ off",
  ],
  [
    pattern(raw`\bbuy (${COUNT})(?:[ ,&-]|and)*get (${COUNT})(?: free)?\b`, "g"),
    ([, paid = "", free = ""]) =>
      countOf(paid) === 1 && countOf(free) === 1 ? "BOGO" : `Buy ${countOf(paid)} get ${countOf(free)}`,
  ],
  [
    /\b(?:bogof?|b1g1)(?: free)?\b|\bbuy (?:one|1)\b(?=.*\bget (?:on|1|a second|the second|another))/gi,
    () => "BOGO",
  ],
  [/\b(?:(?:2|two)[ -]?for[ -]?(?:the price of )?(?:1|one)|2-4-1|2x1)s?\b(?![.\d])/gi, () => "2 for 1"],
  [/\b(?:2|two) (?=(?:\w+ ){1,3}for the price of (?:1|one)\b)/gi, () => "2 for 1"],
  [pattern(raw`${HALF}[ -]?(?:off|priced?)\b`, "g"), () => "½ off"],
  [
    /\b(\d+)(?: ?[-–] ?\d+|%[-–]\d+)? ?(?:%|percent)[ -]?(?:off|(?:\w+ )?discount)\b/gi,
    ([, percent]) => percentOff(percent),
  ],
  [/\bsave (\d+) ?%|^(\d[05])% (?!abv|agave|beef|cacao)/gi, ([, saved, bare]) => percentOff(saved ?? bare)],
];

/** Every price and discount in a title, in the order written. */
export function figuresIn(title: string): Figure[] {
  const figures: Figure[] = [];
  const add = (start: number, end: number, reading: Reading | null) => {
    if (reading && !figures.some((other) => other.start < end && start < other.end))
      figures.push({ cents: 0, label: "", ...reading, start, end });
  };

  for (const match of title.matchAll(AMOUNT)) {
    let end = match.index + match[0].length;
    end += RANGE_REST.exec(title.slice(end))?.[0].length ?? 0;
    const [before, after] = [title.slice(0, match.index), title.slice(end)];
    const start = match.index - (OFF_BEFORE.exec(before)?.[0].length ?? 0);
    add(start, end + (OFF_AFTER.exec(after)?.[0].length ?? 0), readAmountIn(before, after, centsOf(match)));
  }
  for (const [discount, labelOf] of DISCOUNTS)
    for (const match of title.matchAll(discount))
      add(match.index, match.index + match[0].length, { kind: "discount", label: labelOf(match) });
  for (const { index, 0: word } of title.matchAll(FREE))
    add(index, index + word.length, readFree(title.slice(0, index), title.slice(index + word.length)));

  return figures.sort((a, b) => a.start - b.start);
}
