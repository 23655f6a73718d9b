import distance from "damerau-levenshtein";
import { stem as porterStem } from "porter2";

import { memoized } from "./memoized";

export const isLetters = (word: string) => /^[a-z]+$/.test(word);

/** What a word shares with its plural. */
export const stem = memoized((word) => {
  // The stemmer would make "fried" one word with "fries", and sees no plural in "PBRs".
  return /(?:ed|ing)s?$|^[^aeiouy]{3,}$/.test(word) ? word.replace(/s$/, "") : porterStem(word);
});

/** A slip is a letter that is missing, extra, wrong, or swapped with the next. */
export const isOneSlipApart = (first: string, second: string) =>
  Math.abs(first.length - second.length) <= 1 && distance(first, second).steps === 1;

/** The word, and the word without each letter in turn. Two words that are one slip apart share one of these. */
export function slipKeys(word: string): string[] {
  return [word, ...Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1))];
}
