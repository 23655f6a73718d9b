// The vocabulary, arranged for looking words up.
import { LOOKALIKES } from "./lookalikes";
import { memoized } from "./memoized";
import { isLetters, isOneSlipApart, slipKeys, stem } from "./spelling";
import { GENERAL, IGNORED, MENU, OTHER_WORDS } from "./vocabulary";

/** One thing of the vocabulary, however it is spelled. */
export interface Concept {
  /** Its first spelling. */
  name: string;
  /** The words that cover it directly. */
  parents: Concept[];
  /** The same, for a word that can mean something else: a "slice" is usually pizza. */
  usualParents: Concept[];
  /** The table where it heads an entry, as "pizza" does and "calzone" does not. */
  heads?: typeof MENU;
}

const MIN_SLIP_LENGTH = 4;
/** In shorter words, another first letter mostly makes another word. */
const MIN_LENGTH_FOR_FIRST_LETTER = 7;
const MIN_PART_LENGTH = 4;
/** Endings that make a dish of whatever they are joined to, as in "smashburger" and "appletini". */
const DISH_ENDING = /^(.{3,})((?:burger|tini|rita|mosa|steak|fish|taco)s?)$/;

const OFTEN_MISTYPED = ["cheap", "deals", "specials", "discount"];

const itemsOf = (list: string) => list.split(",").flatMap((item) => item.trim() || []);
const joined = (phrase: string) => phrase.replaceAll(" ", "");

const concepts = new Map<string, Concept>();
const spellings = new Set<string>();

function define(entry: string): Concept {
  const [name = "", ...synonyms] = entry.replace("?", "").split(/\s*=\s*/);
  const concept = concepts.get(stem(joined(name))) ?? {
    name,
    parents: [],
    usualParents: [],
  };
  for (const spelling of [name, ...synonyms].map(joined)) {
    concepts.set(stem(spelling), concept);
    spellings.add(spelling);
  }
  return concept;
}

for (const table of [MENU, GENERAL]) {
  for (const [entry, kinds] of Object.entries(table)) {
    const general = define(entry);
    general.heads ??= table;
    for (const kind of itemsOf(kinds))
      define(kind)[kind.endsWith("?") ? "usualParents" : "parents"].push(general);
  }
}
itemsOf(OTHER_WORDS).forEach(define);

export const headsMenu = (concept?: Concept) => concept?.heads === MENU;

const ignored = new Set(itemsOf(IGNORED));
const lookalikes = new Set(LOOKALIKES.split(/\s+/));
const starts = new Set([...spellings].flatMap((word) => Array.from(word, (_, at) => word.slice(0, at + 1))));

/** For a word, or for the words of a phrase joined into one. */
export const conceptOf = memoized((word) => (lookalikes.has(word) ? undefined : concepts.get(stem(word))));

const isMainWord = (word: string) =>
  headsMenu(conceptOf(word)) && word.startsWith(conceptOf(word)?.name ?? "");

/** Short words are a slip away from too many names ("marg", Mary), so of those only the main ones are offered. */
const isCorrection = (word: string) => word.length >= MIN_SLIP_LENGTH + (isMainWord(word) ? 0 : 1);
const inBothNumbers = (word: string) => [word, word.endsWith("s") ? word.slice(0, -1) : `${word}s`];

const bySlipKey = new Map<string, string[]>();
for (const word of [...[...spellings].filter(isCorrection).flatMap(inBothNumbers), ...OFTEN_MISTYPED]) {
  for (const key of slipKeys(word)) bySlipKey.set(key, [...(bySlipKey.get(key) ?? []), word]);
}

export const isIgnored = (word: string) => ignored.has(word);

/** As "nea" and "chea" do, and no dish. */
export const onlyStartsIgnored = (word: string) =>
  !starts.has(word) && [...ignored].some((whole) => whole.startsWith(word));

/** Whether a folded word is in the vocabulary, or could be once it is typed to the end. */
export const startsMenuWord = (word: string) => starts.has(word) || !!conceptOf(word);

function correct(word: string): string | undefined {
  const candidates = slipKeys(word)
    .flatMap((key) => bySlipKey.get(key) ?? [])
    .filter((known) => known[0] === word[0] || known.length >= MIN_LENGTH_FOR_FIRST_LETTER)
    // What could be half typed is only ever completed.
    .filter((known) => isOneSlipApart(word, known) && (!starts.has(word) || known.startsWith(word)));
  // "Margerita" is more likely the drink than the pizza.
  return candidates.find(isMainWord) ?? candidates[0];
}

function splitCompound(word: string): string[] | undefined {
  for (let at = MIN_PART_LENGTH; at <= word.length - MIN_PART_LENGTH; at++) {
    const parts = [word.slice(0, at), word.slice(at)];
    if (spellings.has(word.slice(0, at)) && parts.every(conceptOf)) return parts;
  }
  return DISH_ENDING.exec(word)?.slice(1);
}

/** The known words that an unknown one stands for, by a slip or as a compound. Any other word stands for itself. */
export const respell = memoized((word): string[] => {
  if (word.length < MIN_SLIP_LENGTH || !isLetters(word)) return [word];
  const singular = word.replace(/s$/, "");
  if (conceptOf(word) || isIgnored(word) || lookalikes.has(word) || lookalikes.has(singular)) return [word];
  const corrected = correct(word);
  return corrected ? [corrected] : (splitCompound(word) ?? [word]);
});

/** A concept and all that cover it. */
export function withAncestors(concept: Concept, inUsualSense: boolean): Concept[] {
  const parents = inUsualSense ? [...concept.parents, ...concept.usualParents] : concept.parents;
  return [concept, ...parents.flatMap((parent) => withAncestors(parent, inUsualSense))];
}

const isUnder = (names: string[], concepts: Concept[]) => concepts.some(({ name }) => names.includes(name));

/** Whether it is surely a dish or a drink, as "calzone" is, and "Italian" and "slice" are not. */
export const isOnMenu = (concept: Concept) =>
  concept.heads !== GENERAL &&
  isUnder(["food", "dessert", "drinks", "coffee"], withAncestors(concept, false));

export const isDrink = (concept: Concept) => isUnder(["drinks", "coffee"], withAncestors(concept, true));
