// What the words of a search ask of a deal's terms.
import { wordsIn } from "../text";
import { type Concept, isIgnored, onlyStartsIgnored } from "./lexicon";
import { type Mention, mentionsIn, reword } from "./reading";
import { isLetters, stem } from "./spelling";
import { clipped, conceptTerm, slipTerms, startTerm } from "./terms";

/** One word or phrase of a search. A deal meets it with any of the `terms`, or any term that has one of the `starts`. */
export interface Need {
  text: string;
  concept?: Concept;
  terms: string[];
  starts: string[];
}

const PUNCTUATION = /^[.,;:!?()/"\u2013\u2014]$/;
const MIN_SLIP_LENGTH = 5;

function needOfUnknown(word: string): Pick<Need, "terms" | "starts"> {
  return {
    terms: [stem(word), ...(word.length >= MIN_SLIP_LENGTH ? slipTerms(word) : [])],
    starts: [word],
  };
}

function needOf({ words, concept, written }: Mention, isLast: boolean): Need {
  const text = words.join(" ");
  if (!concept) return { text, ...needOfUnknown(text) };
  const asWritten = written ? needOfUnknown(written) : { terms: [], starts: [] };
  const unfinished = isLast && words.length === 1 ? [startTerm(text)] : [];
  return {
    text,
    concept,
    terms: [conceptTerm(concept), ...unfinished, ...asWritten.terms],
    starts: asWritten.starts,
  };
}

/** Two neighbours are also met as one word ("sweet green"), or as two in a row ("joes pizza"). */
function startsOfPair(first?: Mention, second?: Mention): string[] {
  const [left, right] = [first?.words.at(-1), second?.words[0]];
  // Two menu words make no name, and looking for one would double the work of the word index.
  if (!left || !right || !isLetters(left + right) || (first?.concept && second?.concept)) return [];
  return [left + right.replace(/(.)s$/, "$1")];
}

/** The results stay while "near me" or "under $5" is being typed after a dish. */
const isUnfinishedAside = (word: string) => word === "$" || isIgnored(word) || onlyStartsIgnored(word);

const either = (first: Need, second: Need): Need => ({
  ...first,
  text: `${first.text} or ${second.text}`,
  terms: [...first.terms, ...second.terms],
  starts: [...first.starts, ...second.starts],
});

/** "Tacos or pizza" asks for one thing. */
function joinChoices(needs: Need[]): Need[] {
  const at = needs.findIndex(({ text }, index) => text === "or" && index > 0);
  const [first, second] = [needs[at - 1], needs[at + 1]];
  if (!first || !second) return needs;
  return joinChoices([...needs.slice(0, at - 1), either(first, second), ...needs.slice(at + 2)]);
}

/** A deal matches when it meets them all. */
export function needsOf(words: string): Need[] {
  const meaningful = mentionsIn(reword(words)).filter(({ words: [word = ""] }) => !PUNCTUATION.test(word));
  // A search of nothing but "&" or "?" looks for just that.
  const mentions: Mention[] =
    meaningful.length > 0 ? meaningful : wordsIn(words).map((word) => ({ words: [word] }));
  const needs = mentions.flatMap((mention, at) => {
    const isLast = at === mentions.length - 1;
    if (!mention.concept && mention.words.every(isLast && at > 0 ? isUnfinishedAside : isIgnored)) return [];
    const need = needOf(mention, isLast);
    // A pair holds only one word of a phrase, and "off wine" is no answer to "half off".
    const pairs =
      mention.words.length > 1
        ? []
        : [...startsOfPair(mentions[at - 1], mention), ...startsOfPair(mention, mentions[at + 1])];
    return {
      ...need,
      terms: [...new Set(need.terms.map(clipped))],
      starts: [...need.starts, ...pairs].map(clipped),
    };
  });
  return joinChoices(needs);
}
