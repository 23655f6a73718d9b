import assert from "node:assert";

import type { Point } from "@student-deals/shared/rules/geo";

import { type Columns, packNumbers, rowAt } from "./columns";
import { readGeoFile } from "./dataFiles";

/** A US state or territory, or another country. */
export interface Region {
  /** What follows the comma: "MI" or "Canada". */
  label: string;
  /** Search keys of its full name and its code. */
  keys: string[];
  isUs: boolean;
}

export interface Town extends Point {
  name: string;
  /** An index into `regions`. */
  region: number;
  population: number;
  /** A neighbourhood or a post office's name: it can be searched for, but is nobody's nearest town. */
  isMinor: boolean;
}

/** The tables below refer to a town by its index in `towns`. */
interface InTown {
  town: number;
}

export type NameIndex = Columns<InTown & { key: string }>;

export interface TownData {
  regions: Region[];
  /** Largest first. */
  towns: Columns<Town>;
  /** Sorted by code. The town is the post office's. */
  zips: Columns<InTown & Point & { code: number }>;
  /** The centres of towns and of their ZIP codes, from south to north. */
  centres: Columns<InTown & Point>;
  /** Sorted by key. */
  wholeNames: NameIndex;
  /** Names from their second word on, so that "vegas" finds Las Vegas. */
  laterWords: NameIndex;
}

let loaded: TownData | undefined;

/** Read on first use, and then kept. */
export function townData(): TownData {
  if (!loaded) {
    loaded = readGeoFile("towns.json") as TownData;
    const { towns, zips, centres, wholeNames, laterWords } = loaded;
    [towns, zips, centres, wholeNames, laterWords].forEach(packNumbers);
  }
  return loaded;
}

export const townAt = (index: number) => rowAt(townData().towns, index);

export const allTowns = () => Array.from(townData().towns.name, (_, index) => townAt(index));

export function regionOf(town: Town): Region {
  return townData().regions[town.region] ?? assert.fail(`${town.name} has no region.`);
}

/** "Ann Arbor, MI" or "Toronto, Canada". */
export const fullName = (town: Town) => `${town.name}, ${regionOf(town).label}`;
