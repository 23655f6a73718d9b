// The ways in which a text can name a town.
import { isOneSlipApart } from "@student-deals/shared/rules/search/spelling";

import { rowAt, sortedIndex } from "./columns";
import { isStreetWord, placeKeys } from "./placeNames";
import { type NameIndex, type Region, regionOf, type Town, townAt, townData } from "./townData";

export interface Match {
  town: Town;
  /** For Ann Arbor: "ann arbor", "ann ar", "arbor", "ann arbour" and "downtown ann arbor". */
  kind: "whole" | "start" | "laterWord" | "slip" | "inside";
  /** The text also gives the town's state or country. */
  hasRegion: boolean;
  /** How many of the text's words are the town's name. */
  wordCount: number;
}

/** Populations. Nearly any word is the name of some hamlet, so the looser a match, the larger its town must be. */
export const SIZES = { village: 1000, town: 5000, city: 50_000, largeCity: 250_000, worldCity: 1_000_000 };

/** In shorter names, a slip mostly makes another name. */
const SHORTEST_SLIP = 5;
/** "Baylor" does not mean Taylor. */
const SHORTEST_FIRST_LETTER_SLIP = 7;
const LONGEST_NAME_WORDS = 5;
const LONGEST_REGION_WORDS = 3;

/** "UMass", "UNC" and "IU" hold the start of their state's name, or its code. */
const STATE_UNIVERSITY = /^u([a-z]{1,4})$|^([a-z])s?u$/;

/** Each is some town's name, but in a longer text it is only a word. */
const ORDINARY_WORDS = new Set(
  `airport bay beach campus center centre central city college commons downtown east hall hill institute lake
  main mall midtown north oldtown park south square state station tech town union university uptown valley village
  west`.split(/\s+/),
);

/** The towns whose key begins with `start`, and passes `accepts` if that is given. */
function townsStarting(index: NameIndex, start: string, accepts?: (key: string) => boolean) {
  const found: { key: string; town: Town }[] = [];
  for (let at = sortedIndex(index.key, start); ; at++) {
    const key = index.key[at];
    if (!key?.startsWith(start)) return found;
    if (!accepts || accepts(key)) found.push({ key, town: townAt(rowAt(index, at).town) });
  }
}

/** A half-typed region counts only after a whole name, or "san f" would offer Sanford, Florida. */
const answersTo = (region: Region, typed: string, mayBeHalfTyped = false) =>
  region.keys.some((key) => (mayBeHalfTyped ? key.startsWith(typed) : key === typed));

const townsNamed = (key: string) =>
  townsStarting(townData().wholeNames, key, (other) => other === key).map(({ town }) => town);

function townsOneSlipFrom(key: string): Town[] {
  if (key.length < SHORTEST_SLIP) return [];
  const [head, tail] = [key.slice(0, 2), key.slice(-2)];
  // A slip spares one end of the name, which is far quicker to test than the edit distance.
  const isSlip = (other: string) =>
    Math.abs(other.length - key.length) <= 1 &&
    (other.startsWith(head) || other.endsWith(tail)) &&
    isOneSlipApart(key, other);
  const start = key.length < SHORTEST_FIRST_LETTER_SLIP ? key.charAt(0) : "";
  return townsStarting(townData().wholeNames, start, isSlip).map(({ town }) => town);
}

/** Reads the whole text as a town's name and then, perhaps, a state or country, splitting it every way. */
export function matchWholeText(words: string[]): Match[] {
  const { regions, wholeNames, laterWords } = townData();
  const matches: Match[] = [];
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const typedRegion = words.slice(wordCount).join("");
    if (typedRegion && !regions.some((region) => answersTo(region, typedRegion, true))) continue;
    const add = (town: Town, kind: Match["kind"]) => {
      const hasRegion = answersTo(regionOf(town), typedRegion);
      if (!typedRegion || hasRegion || (kind === "whole" && answersTo(regionOf(town), typedRegion, true)))
        matches.push({ town, kind, hasRegion, wordCount });
    };
    for (const typed of placeKeys(words.slice(0, wordCount))) {
      for (const { key, town } of townsStarting(wholeNames, typed))
        add(town, key === typed ? "whole" : "start");
      for (const { town } of townsStarting(laterWords, typed)) add(town, "laterWord");
      for (const town of townsOneSlipFrom(typed)) add(town, "slip");
    }
  }
  return matches;
}

/** Each run of up to `longest` words. */
function runsOf(words: string[], longest: number) {
  return words.flatMap((_, start) =>
    Array.from({ length: Math.min(longest, words.length - start) }, (_, more) => {
      const run = words.slice(start, start + more + 1);
      return { start, end: start + run.length, run, key: run.join("") };
    }),
  );
}

/** Finds towns among other words, as in "UC Berkeley" or a street address. */
export function matchInside(words: string[]): Match[] {
  const exact = mentionsIn(words, (run) => placeKeys(run).flatMap(townsNamed));
  if (exact.some(({ hasRegion }) => hasRegion)) return exact;
  // Some word of a long text is always a slip away from a town, so one counts only just before its state.
  return [
    ...exact,
    ...mentionsIn(words, (run, isBeforeState) => (isBeforeState ? townsOneSlipFrom(run.join("")) : [])),
  ];
}

function mentionsIn(words: string[], townsFor: (run: string[], isBeforeState: boolean) => Town[]): Match[] {
  const { regions } = townData();
  const states = runsOf(words, LONGEST_REGION_WORDS).flatMap((run) =>
    regions
      // "In", "or" and the "UT" of "UT Austin" are states' codes only by chance.
      .filter((region) => answersTo(region, run.key) && (run.key.length > 2 || run.end === words.length))
      .map((region) => ({ ...run, region })),
  );
  const stateHint = STATE_UNIVERSITY.exec(words[0] ?? "")
    ?.slice(1)
    .join("");
  return runsOf(words, LONGEST_NAME_WORDS).flatMap(({ start, end, run, key }) => {
    const next = states.filter((state) => state.start === end);
    const endsText = next.some((state) => state.end === words.length);
    if (!endsText && (ORDINARY_WORDS.has(key) || isStreetWord(words[end] ?? ""))) return [];
    // "University of Washington" names a state and not the capital.
    const within = states.filter((state) => state.start <= start && end <= state.end);
    return townsFor(run, endsText).flatMap((town): Match[] => {
      const isIn = ({ region }: { region: Region }) => region === regionOf(town);
      const isInNamedState =
        states.some((state) => isIn(state) && !within.includes(state)) ||
        (!!stateHint && regionOf(town).isUs && answersTo(regionOf(town), stateHint, true));
      // Only an address places a small town: "George Washington University" is not in George, Washington.
      const hasRegion = endsText || (isInNamedState && town.population >= SIZES.town);
      const isElsewhere = endsText ? !next.some(isIn) : within.length > 0 && !hasRegion && !within.some(isIn);
      return isElsewhere ? [] : [{ town, kind: "inside", hasRegion, wordCount: run.length }];
    });
  });
}
