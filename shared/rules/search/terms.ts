// What a deal can be found by. The server stores these terms, and the device works them out for the deals it holds.
import type { DealCategory } from "../categories";
import { nameKey, searchableWords, wordsIn } from "../text";
import {
  type Concept,
  conceptOf,
  headsMenu,
  isDrink,
  isIgnored,
  isOnMenu,
  startsMenuWord,
  withAncestors,
} from "./lexicon";
import { memoized } from "./memoized";
import { type Mention, mentionsIn, reword } from "./reading";
import { isLetters, slipKeys, stem } from "./spelling";
import { EXCLUSION } from "./vocabulary";

export interface SearchableDeal {
  title: string;
  description: string | null;
  category: DealCategory;
  alsoCategory?: DealCategory | null;
  restaurant: { name: string };
}

const CLAUSE_END = /[.,;:!?()$|·•—\n]/;
const MAX_TERM_LENGTH = 30;
/** "Tea" and "gin" start too many other words. */
const MIN_START_LENGTH = 4;
const HANGUL = /[\uac00-\ud7a3]/;
/** In shorter words, a slip too often makes another real word. */
const MIN_RARE_WORD_LENGTH = 6;

/** Terms and searches are cut alike, far below what the database can index. */
export const clipped = (term: string) =>
  term.length > MAX_TERM_LENGTH ? Array.from(term).slice(0, MAX_TERM_LENGTH).join("") : term;

/** A menu word that starts a longer one, so that "chip" finds Chipotle. No folded word has the capital that marks it. */
export const startTerm = (word: string) => `W${word}`;

export const conceptTerm = ({ name }: Concept) => name.replaceAll(" ", "");

/** For words outside the vocabulary, such as names. Two that are one slip apart share one of these. */
export const slipTerms = (word: string) =>
  isLetters(word) ? slipKeys(word.slice(1)).map((key) => `S${word[0]}${key}`) : [];

const plainWords = (text: string) => searchableWords(text).filter((word) => !conceptOf(word));

function startTerms(word: string): string[] {
  const starts = [];
  for (let end = MIN_START_LENGTH; end < word.length && startsMenuWord(word.slice(0, end)); end++)
    starts.push(word.slice(0, end));
  return starts.filter((start) => conceptOf(start) && conceptOf(start) !== conceptOf(word)).map(startTerm);
}

/** Korean names are written without spaces, so a word can start at any syllable. */
const wordTerms = memoized((word) =>
  HANGUL.test(word)
    ? Array.from(word).map((_, at, letters) => letters.slice(at, at + MAX_TERM_LENGTH).join(""))
    : [word, ...(conceptOf(word) ? [] : [stem(word)]), ...startTerms(word)],
);

/** A mention by its concepts, and by its own spelling for those who have typed half of that. */
const mentionTerms = ({ words }: Mention, concepts: Concept[]) => [
  ...concepts.map(conceptTerm),
  ...(words.length > 1 ? [words.join("")] : words.flatMap(wordTerms)),
];

const dishesOf = (mentions: Mention[]) =>
  mentions.flatMap(({ concept }) => (concept && isOnMenu(concept) ? concept : []));

/** A drink is another drink's rival, and a dish another dish's. */
const areRivals = (first: Concept, second: Concept) => isDrink(first) === isDrink(second);

/** "Pints" are beer in "PBR pints" and "a burger and a pint", but not in "cider pints" or "a pint of ice cream". */
function hasUsualSense(concept: Concept, clause: Mention[], at: number): boolean {
  const sense = withAncestors(concept, true).filter(headsMenu);
  const contents = clause[at + 1]?.words[0] === "of" ? dishesOf(clause.slice(at + 2, at + 3)) : [];
  return [...contents, ...dishesOf(clause).filter((dish) => areRivals(dish, concept))].every((dish) =>
    withAncestors(dish, false).some((general) => sense.includes(general)),
  );
}

function offerTerms(clause: Mention[]): string[] {
  return clause.flatMap((mention, at) => {
    const { concept } = mention;
    if (!concept) return [];
    const isUsual = concept.usualParents.length > 0 && hasUsualSense(concept, clause, at);
    return mentionTerms(mention, withAncestors(concept, isUsual));
  });
}

/** Gino's is no slip for "gin", though Smashburger is a compound of "burger". */
const isSlip = ({ words, written }: Mention) => !!written && !written.endsWith(words.join(""));

/** "10% off" at Joe's Pizza is a deal on pizza, while "$2 wells" and "50c wings" there are not. */
function restaurantTerms(name: Mention[], categories: Concept[], offer: Mention[]): string[] {
  return name.flatMap((mention) => {
    const { concept } = mention;
    if (!concept || isSlip(mention)) return [];
    const concepts = withAncestors(concept, false);
    if (
      categories.some((category) => concepts.includes(category)) &&
      !dishesOf(offer).some((dish) => areRivals(dish, concept))
    )
      return mentionTerms(mention, concepts);
    return headsMenu(concept) && name.length > 1 ? [] : mentionTerms(mention, [concept]);
  });
}

/** Each word with the next, so that "wingstop" finds "Wing Stop", and "joes pizza" all that is at Joe's Pizza. */
function pairTerms(words: string[]): string[] {
  const pairs = words.slice(1).map((word, at) => `${words[at] ?? ""}${word}`);
  return pairs.filter(isLetters);
}

/** Words outside the vocabulary, as written and as read. */
const plainTerms = (text: string, mentions: Mention[]) =>
  [...plainWords(text), ...mentions.flatMap(({ concept, words }) => (concept ? [] : words))].flatMap(
    wordTerms,
  );

const rareWordTerms = (text: string) =>
  plainWords(text)
    .filter((word) => word.length >= MIN_RARE_WORD_LENGTH && !isIgnored(word))
    .flatMap(slipTerms);

/** A restaurant's mentions, and the terms that all its deals have. */
const readName = memoized((name) => {
  const mentions = mentionsIn(reword(name));
  const terms = [
    ...plainTerms(name, mentions),
    ...pairTerms(mentions.flatMap(({ words }) => words)),
    ...rareWordTerms(name),
    nameKey(name),
  ];
  return { mentions, terms };
});

export function dealTerms(deal: SearchableDeal): string[] {
  const offer = `${deal.title}\n${deal.description ?? ""}`;
  const clauses = reword(offer).replace(EXCLUSION, "").split(CLAUSE_END).filter(Boolean).map(mentionsIn);
  const name = readName(deal.restaurant.name);
  const categories = [deal.category, deal.alsoCategory].flatMap((word) => (word && conceptOf(word)) || []);
  const terms = [
    ...categories.flatMap((concept) => withAncestors(concept, false)).map(conceptTerm),
    ...clauses.flatMap(offerTerms),
    ...plainTerms(offer, clauses.flat()),
    ...pairTerms(wordsIn(deal.title)),
    ...rareWordTerms(deal.title),
    ...name.terms,
    ...restaurantTerms(name.mentions, categories, clauses.flat()),
  ];
  return [...new Set(terms)].map(clipped);
}
