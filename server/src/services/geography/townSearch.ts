import type { Place } from "@student-deals/shared/contracts/finding";
import { milesBetween, type Point } from "@student-deals/shared/rules/geo";

import { placeKeys, placeWords } from "./placeNames";
import { fullName, type NameIndex, type Region, type Town, townData } from "./townData";

const MAX_RESULTS = 8;
const NEARBY_MILES = 50;
/** A city abroad of this size ranks with its American namesakes. */
const WORLD_CITY = 1_000_000;

// "479", "47907-2040", a result's own name ("47907 West Lafayette, IN"), or the end of an address.
const ZIP_QUERY = /^(?:\d{1,4}$|.* (\d{5})(?: \d{4})?(?: usa?| united states.*)?$|\d{5})/;
// What follows the state in a pasted address.
const ADDRESS_TAIL = /( \d{1,5}( \d{1,4})?)?( usa?| united states( of america)?)?$/;

/** How well a town answers a query, best first. Abroad comes after all of these. */
const FIT = { nearbyNamesake: 0, wholeName: 1, startOfName: 2, laterWord: 3 } as const;
const ABROAD = 4;

interface Match {
  town: Town;
  townNumber: number;
  rank: number;
}

/** Cities, or ZIP codes for digits. Of towns with the very name typed, those close to `near` come first. */
export function searchTowns(query: string, near?: Point): Place[] {
  const text = placeWords(query).join(" ");
  const [whole, zip = whole] = ZIP_QUERY.exec(text) ?? [];
  if (zip) return searchZips(zip);
  const words = placeWords(text.replace(ADDRESS_TAIL, ""));
  return bestTowns(findMatches(words, near)).map((town) => place("city", fullName(town), town));
}

function searchZips(digits: string): Place[] {
  const { zips } = townData();
  const start = sortedIndexBy(zips, digits, ({ code }) => code);
  return zips
    .slice(start, start + MAX_RESULTS)
    .filter(({ code }) => code.startsWith(digits))
    .map((zip) => place("zip", `${zip.code} ${zip.town}`, zip));
}

/** Binary search: the first position in `sorted` whose key is not before `key`. */
function sortedIndexBy<Item>(sorted: Item[], key: string, keyOf: (item: Item) => string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const item = sorted[middle];
    if (item !== undefined && keyOf(item) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Reads the words every way that they split into a town's name and, after it, a state or country. */
function findMatches(words: string[], near?: Point): Match[] {
  const { regions, towns, wholeNames, laterWords } = townData();
  const matches: Match[] = [];

  function collect(index: NameIndex, key: string, regionKey: string) {
    const start = sortedIndexBy(index.keys, key, (other) => other);
    for (let entry = start; index.keys[entry]?.startsWith(key); entry++) {
      const townNumber = index.towns[entry] ?? -1;
      const town = towns[townNumber];
      const region = town && regions[town.region];
      if (!town || !region) continue;
      const isWhole = index === wholeNames && index.keys[entry] === key;
      if (regionKey && !answersTo(region, regionKey, isWhole)) continue;
      let fit: number = index === wholeNames ? FIT.startOfName : FIT.laterWord;
      if (isWhole)
        fit = near && milesBetween(near, town) <= NEARBY_MILES ? FIT.nearbyNamesake : FIT.wholeName;
      const isWellKnown = region.isUs || (isWhole && town.population >= WORLD_CITY);
      matches.push({ town, townNumber, rank: isWellKnown ? fit : ABROAD + fit });
    }
  }

  for (let nameLength = words.length; nameLength > 0; nameLength--) {
    const regionKey = words.slice(nameLength).join("");
    if (regionKey && !regions.some((region) => answersTo(region, regionKey, true))) continue;
    for (const key of placeKeys(words.slice(0, nameLength))) {
      collect(wholeNames, key, regionKey);
      collect(laterWords, key, regionKey);
    }
  }
  return matches;
}

/** A half-typed region counts only after a whole name, or "san f" would offer Sanford, Florida. */
function answersTo(region: Region, typed: string, mayBeHalfTyped: boolean): boolean {
  return region.keys.some((key) => (mayBeHalfTyped ? key.startsWith(typed) : key === typed));
}

const byRankThenSize = (a: Match, b: Match) => a.rank - b.rank || b.town.population - a.town.population;

function bestTowns(matches: Match[]): Town[] {
  const best = topMatches(matches).map(({ town }) => town);
  // Eight small American namesakes must not crowd Oxford or Manchester out altogether.
  const [abroad] = topMatches(matches.filter(({ rank }) => rank >= ABROAD && rank <= ABROAD + FIT.wholeName));
  if (abroad && best.every((town) => town.population < abroad.town.population)) {
    best[MAX_RESULTS - 1] = abroad.town;
  }
  return best;
}

/** Keeps a short list in order, as sorting the thousands of matches for one letter would be slow. */
function topMatches(matches: Match[]): Match[] {
  let top: Match[] = [];
  for (const match of matches) {
    const last = top[MAX_RESULTS - 1];
    if (last && byRankThenSize(match, last) >= 0) continue;
    if (top.some(({ townNumber, rank }) => townNumber === match.townNumber && rank <= match.rank)) continue;
    top = [...top.filter(({ townNumber }) => townNumber !== match.townNumber), match]
      .sort(byRankThenSize)
      .slice(0, MAX_RESULTS);
  }
  return top;
}

function place(kind: Place["kind"], name: string, { lat, lng }: Point): Place {
  return { kind, name, lat, lng, restaurantId: null, address: null };
}
