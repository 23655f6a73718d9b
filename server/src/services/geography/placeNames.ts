import { wordsIn } from "@student-deals/shared/rules/text";

const SPELLED_OUT = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
  ["ft", "fort"],
  ["mt", "mount"],
  ["pt", "point"],
  ["hts", "heights"],
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"],
]);

/** The words of a place name, without case, accents or punctuation. */
export const placeWords = (text: string) => wordsIn(text).filter((word) => /[\p{L}\p{N}]/u.test(word));

/** The keys of a name: as written, and spelled out. Keys have no spaces, so "La Crosse" is "LaCrosse". */
export function placeKeys(words: string[]): string[] {
  const spelledOut = words.map((word) => SPELLED_OUT.get(word) ?? word);
  return [...new Set([words.join(""), spelledOut.join("")])];
}

const STREET_WORDS = new Set(
  `st street ave av avenue rd road blvd boulevard dr drive ln lane way ct court pl place pkwy parkway hwy highway
  cir circle ter terrace trl trail pike`.split(/\s+/),
);

export const isStreetWord = (word: string) => STREET_WORDS.has(word);
