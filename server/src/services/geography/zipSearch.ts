import { rowAt, sortedIndex } from "./columns";
import { isStreetWord } from "./placeNames";
import { fullName, townAt, townData } from "./townData";

/** "479", "47907", "479072040", or the end of an address. */
const ZIP_AT_END = /^(\d{1,5})$|(?:^| )(\d{5})(?: ?\d{4})?$/;

/** The digits that a text gives as a ZIP code, which may be half typed. */
export function zipDigitsIn(words: string[]): string | undefined {
  const [, alone, atEnd] = ZIP_AT_END.exec(words.join(" ")) ?? [];
  // A result's own name starts with its code, but so does "10900 Euclid Ave" with a house number.
  const atStart = words.some(isStreetWord) ? undefined : /^\d{5}$/.exec(words[0] ?? "")?.[0];
  return alone ?? atEnd ?? atStart;
}

export function zipsStarting(digits: string, limit: number) {
  const { zips } = townData();
  const start = sortedIndex(zips.code, Number(digits.padEnd(5, "0")));
  return Array.from({ length: Math.min(limit, zips.code.length - start) }, (_, nth) =>
    rowAt(zips, start + nth),
  )
    .map((zip) => ({ ...zip, code: String(zip.code).padStart(5, "0"), town: fullName(townAt(zip.town)) }))
    .filter(({ code }) => code.startsWith(digits));
}
