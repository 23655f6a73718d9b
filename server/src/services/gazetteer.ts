import type { Place } from "@student-deals/shared/contracts/finding";
import { MILES_PER_DEGREE, milesBetween, type Point } from "@student-deals/shared/rules/geo";

import { gazetteer, zipIndex, type NameIndex, type Region, type Town } from "./gazetteerData";
import { placeKeys, placeWords } from "./gazetteerKeys";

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

/**
 * "Ann Arbor, MI" or "Toronto, Canada": the town with the closest centre or ZIP code. By centres alone,
 * Times Square would be in New Jersey.
 */
export function nearestCity(point: Point): string {
  let nearest = { miles: Infinity, name: "" };
  const consider = (lat: number, lng: number, name: () => string) => {
    if (Math.abs(lat - point.lat) * MILES_PER_DEGREE >= nearest.miles) return;
    const miles = milesBetween(point, { lat, lng });
    if (miles < nearest.miles) nearest = { miles, name: name() };
  };
  for (const town of gazetteer().towns) if (!town.isMinor) consider(town.lat, town.lng, () => fullName(town));
  const { names, coordinates } = zipIndex();
  names.forEach((name, index) =>
    consider(coordinates[2 * index] ?? NaN, coordinates[2 * index + 1] ?? NaN, () =>
      name.replace(/^\d+ /, ""),
    ),
  );
  return nearest.name;
}

function searchZips(digits: string): Place[] {
  const { names, coordinates } = zipIndex();
  const [start, end] = rangeStartingWith(names, digits);
  return names.slice(start, Math.min(end, start + MAX_RESULTS)).map((name, offset) => {
    const [lat = 0, lng = 0] = coordinates.slice(2 * (start + offset), 2 * (start + offset + 1));
    return place("zip", name, { lat, lng });
  });
}

/** Reads the words every way that they split into a town's name and, after it, a state or country. */
function findMatches(words: string[], near?: Point): Match[] {
  const { regions, towns, wholeNames, laterWords } = gazetteer();
  const matches: Match[] = [];

  function collect(index: NameIndex, key: string, regionKey: string) {
    const [start, end] = rangeStartingWith(index.keys, key);
    for (let entry = start; entry < end; entry++) {
      const town = towns[index.towns[entry] ?? -1];
      const region = town && regions[town.region];
      if (!town || !region) continue;
      const isWhole = index === wholeNames && index.keys[entry] === key;
      if (regionKey && !answersTo(region, regionKey, isWhole)) continue;
      let fit: number = index === wholeNames ? FIT.startOfName : FIT.laterWord;
      if (isWhole)
        fit = near && milesBetween(near, town) <= NEARBY_MILES ? FIT.nearbyNamesake : FIT.wholeName;
      const isWellKnown = region.isUs || (isWhole && town.population >= WORLD_CITY);
      matches.push({ town, rank: isWellKnown ? fit : ABROAD + fit });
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
    if (top.some(({ town, rank }) => town === match.town && rank <= match.rank)) continue;
    top = [...top.filter(({ town }) => town !== match.town), match]
      .sort(byRankThenSize)
      .slice(0, MAX_RESULTS);
  }
  return top;
}

function rangeStartingWith(sorted: string[], prefix: string): [start: number, end: number] {
  return [firstNotBefore(sorted, prefix), firstNotBefore(sorted, `${prefix}\uffff`)];
}

function firstNotBefore(sorted: string[], text: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? text) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

const fullName = (town: Town) => [town.name, gazetteer().regions[town.region]?.label].join(", ");

function place(kind: Place["kind"], name: string, { lat, lng }: Point): Place {
  return { kind, name, lat, lng, restaurantId: null, address: null };
}
