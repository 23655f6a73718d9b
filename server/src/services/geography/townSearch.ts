import type { Place } from "@student-deals/shared/contracts/finding";
import { milesBetween, type Point } from "@student-deals/shared/rules/geo";
import { conceptOf, startsMenuWord } from "@student-deals/shared/rules/search/lexicon";

import { nearestTown } from "./nearestTown";
import { placeWords } from "./placeNames";
import { fullName, regionOf } from "./townData";
import { type Match, matchInside, matchWholeText, SIZES } from "./townMatches";
import { zipDigitsIn, zipsStarting } from "./zipSearch";

const MAX_RESULTS = 8;
const NEARBY_MILES = 50;
const SHORTEST_CLEAR_START = 4;

const COUNTRY_AT_END = / (usa?|united states( of america)?)$/;
const DIGITS_AT_END = / \d{1,5}( \d{1,4})?$/;

/** Best first. Towns abroad come after all of these. */
const RANKS = { whole: 1, start: 2, laterWord: 3, slip: 4, inside: 5 } as const;
const ABROAD = 6;
const NEARBY_BONUS = 0.5;

interface Ranked extends Match {
  rank: number;
  isNearby: boolean;
}

export interface TownSearchOptions {
  /** Of towns with the very name typed, those close to here come first. */
  near?: Point;
  /** The text may well be food or a restaurant, so give only the towns that it clearly names. */
  strict?: boolean;
}

/** Cities, or ZIP codes for digits. */
export function searchTowns(query: string, { near, strict = false }: TownSearchOptions = {}): Place[] {
  // "$5" is no ZIP code.
  if (/[$%¢]/.test(query)) return [];
  const text = placeWords(query).join(" ").replace(COUNTRY_AT_END, "");
  const digits = zipDigitsIn(placeWords(text));
  const zips = (digits ? zipsStarting(digits, MAX_RESULTS) : [])
    .map((zip) => townPlace("zip", `${zip.code} ${zip.town}`, zip, zip.code !== digits))
    .filter(({ partial }) => !(strict && partial));
  if (zips.length > 0) return zips;

  const words = placeWords(text.replace(DIGITS_AT_END, ""));
  const ranked = (matches: Match[]) => matches.map((match) => rankOf(match, near)).filter(isLikely);
  let matches = ranked(matchWholeText(words));
  if (!matches.some(({ rank }) => rank < ABROAD))
    matches = [...matches, ...fullest(ranked(matchInside(words)))];
  if (strict) matches = matches.filter(clearlyNamedBy(words));
  return bestMatches(matches).map(({ town, kind }) =>
    townPlace("city", fullName(town), town, kind === "start" || kind === "laterWord"),
  );
}

/** The town that a point is in or by. There is none out at sea or in the wild. */
export function townAround(point: Point): Place[] {
  const town = nearestTown(point);
  return town.miles <= NEARBY_MILES ? [townPlace("city", town.name, town)] : [];
}

function rankOf({ town, kind, hasRegion, wordCount }: Match, near?: Point): Ranked {
  const isNearby = !!near && milesBetween(near, town) <= NEARBY_MILES;
  const rank = RANKS[kind] - (isNearby && (kind === "whole" || kind === "inside") ? NEARBY_BONUS : 0);
  const isWellKnown =
    regionOf(town).isUs || (kind === "whole" && (hasRegion || town.population >= SIZES.worldCity));
  return { town, kind, hasRegion, wordCount, isNearby, rank: isWellKnown ? rank : ABROAD + rank };
}

function isLikely({ town, kind, hasRegion, wordCount, isNearby }: Ranked): boolean {
  if (hasRegion || (kind !== "slip" && kind !== "inside")) return true;
  if (!regionOf(town).isUs && !isNearby) return town.population >= SIZES.worldCity;
  return town.population >= (isNearby || wordCount > 1 ? SIZES.village : SIZES.town);
}

/** "Sandwich" and "taco" are food, while "Sandwich, MA" and "Tacoma" are towns. */
function clearlyNamedBy(words: string[]) {
  const text = words.join("");
  const isFood = startsMenuWord(text);
  const hasFood = isFood || words.some(conceptOf);
  return ({ town, kind, hasRegion, wordCount, isNearby }: Ranked) => {
    const isAtLeast = (size: number) => regionOf(town).isUs && town.population >= size;
    const isKnown = hasRegion || isNearby || isAtLeast(SIZES.town);
    switch (kind) {
      case "whole":
        // "Buffalo" is a city too.
        return hasRegion || (isFood ? text.length > 2 && isAtLeast(SIZES.largeCity) : isKnown);
      case "inside":
        return isKnown && !hasFood && (hasRegion || !startsMenuWord(words.at(-1) ?? ""));
      default:
        if (hasFood || wordCount > 1) return isKnown && !hasFood;
        if (isNearby && isAtLeast(SIZES.city)) return text.length > 2;
        // A word of its own, such as the "Cherry" of Cherry Hill, may be meant as it stands.
        return (
          text.length >= SHORTEST_CLEAR_START &&
          isAtLeast(SIZES.city) &&
          !placeWords(town.name).includes(text)
        );
    }
  };
}

/** Inside a text, a town with its state wins over one without, and then "Chapel Hill" over "Hill". */
function fullest(matches: Ranked[]): Ranked[] {
  const fullness = ({ hasRegion, wordCount }: Ranked) => (hasRegion ? 10 : 0) + wordCount;
  const most = Math.max(...matches.map(fullness));
  return matches.filter((match) => fullness(match) === most);
}

function bestMatches(matches: Ranked[]): Ranked[] {
  matches.sort((a, b) => a.rank - b.rank || b.town.population - a.town.population);
  const best: Ranked[] = [];
  for (const match of matches) {
    if (
      best.length < MAX_RESULTS &&
      !best.some(({ town }) => town.name === match.town.name && town.lat === match.town.lat)
    )
      best.push(match);
  }
  // Eight small American namesakes must not crowd Oxford or Manchester out altogether.
  const abroad = matches.find(({ rank, kind }) => rank >= ABROAD && kind === "whole");
  if (abroad && best.every(({ town }) => town.population < abroad.town.population))
    best[MAX_RESULTS - 1] = abroad;
  return best;
}

function townPlace(kind: Place["kind"], name: string, { lat, lng }: Point, partial = false): Place {
  return { kind, name, lat, lng, restaurantId: null, address: null, partial };
}
