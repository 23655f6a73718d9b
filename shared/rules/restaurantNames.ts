// When two names are one restaurant, and when they are only alike enough to ask.
import { milesBetween, type Point } from "./geo";
import { NEAR_MATCH_MILES, SAME_RESTAURANT_MILES } from "./limits";
import { isOneSlipApart } from "./search/spelling";
import { nameKey, wordsIn } from "./text";

export interface NamedPoint extends Point {
  name: string;
}

const setOf = (words: string) => new Set(words.split(/\s+/));

const IGNORED = setOf("the restaurant restaurants");
const IGNORED_AT_END = setOf("and inc incorporated llc llp lp ltd limited co company corp corporation");

/** Words that many neighbours share, so they say little about which restaurant is meant. */
const COMMON = setOf(`a and at by da de del di el il in la las le los n new of on original
  bakery bar bistro brewery brewing cafe cafeteria caffe cantina catering club cuisine deli delicatessen diner
  eatery express food foods grill grille house inn kitchen lounge market pizzeria pub restaurante ristorante
  shop store taqueria tavern trattoria
  bagel bagels barbecue bbq burger burgers chicken coffee cream donut donuts ice juice noodle noodles pho pizza
  ramen sandwich sandwiches seafood steak sushi taco tacos tea wine wings
  american asian chinese french greek indian italian japanese korean mediterranean mexican thai vietnamese`);
const COMMON_WEIGHT = 0.25;
/** Shorter words are alike too often by chance, so they must be spelled the same. */
const SHORTEST_LOOSE_WORD = 4;
/** Just under the likeness of two names that have half of their words in common. */
const ALIKE_FROM = 0.44;

/** A name's words without "The", "Restaurant", punctuation or a company suffix, unless nothing else is left. */
function mainWords(name: string): string[] {
  const all = wordsIn(name.replace(/[&+]/g, " and ").replaceAll(".", "")).filter(
    (word) => !/^[\p{P}|~]$/u.test(word),
  );
  const words = all.filter((word) => !IGNORED.has(word));
  while (IGNORED_AT_END.has(words.at(-1) ?? "")) words.pop();
  return words.length > 0 ? words : all;
}

/** The words that tell a name from its neighbours': "joes" in "Joe's Pizza". */
export function tellingWords(name: string): string[] {
  const words = mainWords(name);
  return words.every((word) => COMMON.has(word)) ? words : words.filter((word) => !COMMON.has(word));
}

/** Apostrophes are gone by now, so a possessive reads as a plural. */
function isPluralOf(plural: string, word: string) {
  return (
    plural === `${word}s` ||
    (plural === `${word}es` && /(?:[sxzo]|[cs]h)$/.test(word)) ||
    (word.endsWith("y") && plural === `${word.slice(0, -1)}ies`)
  );
}

const isSameWord = (a: string, b: string) => a === b || isPluralOf(a, b) || isPluralOf(b, a);

/** A name made ready for many comparisons. */
export const parseName = (name: string) => ({ key: nameKey(name), words: mainWords(name) });
export type ParsedName = ReturnType<typeof parseName>;

export function isSameName(a: ParsedName, b: ParsedName): boolean {
  if (a.key === b.key) return true;
  if (a.words.length === 0) return false;
  return (
    a.words.join("") === b.words.join("") ||
    (a.words.length === b.words.length && a.words.every((word, at) => isSameWord(word, b.words[at] ?? "")))
  );
}

/** The duplicate rule: a post at one goes to the other, without a question. */
export const isSameRestaurant = (a: NamedPoint, b: NamedPoint) =>
  milesBetween(a, b) <= SAME_RESTAURANT_MILES && isSameName(parseName(a.name), parseName(b.name));

function isAlikeWord(a: string, b: string) {
  if (isSameWord(a, b)) return true;
  if (Math.min(a.length, b.length) < SHORTEST_LOOSE_WORD) return false;
  return (
    a.startsWith(b) ||
    b.startsWith(a) ||
    (Math.max(a.length, b.length) > SHORTEST_LOOSE_WORD && isOneSlipApart(a, b))
  );
}

/** How much of `words`, from 0 to 1, is also in `others`, joined or split. Common words alone count for nothing. */
function shareFound(words: string[], others: string[]): number {
  const pairs = others.slice(1).map((word, at) => `${others[at]}${word}`);
  const isInOthers = (text: string) =>
    pairs.includes(text) || others.some((other) => isAlikeWord(text, other));
  const found = words.filter(
    (word, at) =>
      isInOthers(word) ||
      others.some((other) =>
        [`${words[at - 1] ?? ""}${word}`, `${word}${words[at + 1] ?? ""}`].includes(other),
      ),
  );
  if (found.length < words.length && found.every((word) => COMMON.has(word))) return 0;
  const weigh = (some: string[]) =>
    some.reduce((sum, word) => sum + (COMMON.has(word) ? COMMON_WEIGHT : 1), 0);
  return weigh(found) / (weigh(words) || 1);
}

/** 1 for the same name, 0 for names that are not alike. Either may have more words: "Mixt" and "Mixt Greens". */
export function nameLikeness(a: ParsedName, b: ParsedName): number {
  if (isSameName(a, b)) return 1;
  const shares = [shareFound(a.words, b.words), shareFound(b.words, a.words)];
  const likeness = 0.6 * Math.max(...shares) + 0.3 * Math.min(...shares);
  return likeness < ALIKE_FROM ? 0 : likeness;
}

/** Those of `restaurants` whose names are like `name`, the most alike first. */
export function withNameLike<Named extends { name: string }>(name: string, restaurants: Named[]): Named[] {
  const wanted = parseName(name);
  return restaurants
    .map((restaurant) => ({ restaurant, likeness: nameLikeness(wanted, parseName(restaurant.name)) }))
    .filter(({ likeness }) => likeness > 0)
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ restaurant }) => restaurant);
}

/** What to ask "Did you mean…?" about before `added` becomes a new restaurant. Empty if it won't be a new one. */
export function nearMatches<Known extends NamedPoint>(added: NamedPoint, known: Known[]): Known[] {
  if (known.some((restaurant) => isSameRestaurant(added, restaurant))) return [];
  return withNameLike(
    added.name,
    known.filter((restaurant) => milesBetween(added, restaurant) <= NEAR_MATCH_MILES),
  );
}
