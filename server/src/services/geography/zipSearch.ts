import { sortedIndexBy } from "../../utils/sortedIndexBy";
import { isStreetWord } from "./placeNames";
import { townData, type Zip } from "./townData";

/** "479", "47907", "479072040", or the end of an address. */
const ZIP_AT_END = /^(\d{1,5})$|(?:^| )(\d{5})(?: ?\d{4})?$/;

/** The digits that a text gives as a ZIP code, which may be half typed. */
export function zipDigitsIn(words: string[]): string | undefined {
  const [, alone, atEnd] = ZIP_AT_END.exec(words.join(" ")) ?? [];
  // A result's own name starts with its code, but so does "10900 Euclid Ave" with a house number.
  const atStart = words.some(isStreetWord) ? undefined : /^\d{5}$/.exec(words[0] ?? "")?.[0];
  return alone ?? atEnd ?? atStart;
}

export function zipsStarting(digits: string, limit: number): Zip[] {
  const { zips } = townData();
  const start = sortedIndexBy(zips, digits, ({ code }) => code);
  return zips.slice(start, start + limit).filter(({ code }) => code.startsWith(digits));
}
