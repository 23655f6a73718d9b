import assert from "node:assert";

import type { Point } from "@student-deals/shared/rules/geo";

import { geoFile } from "./dataFiles";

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

/** Parallel lists, sorted by key. They take a third of the memory of an object per entry. */
export interface NameIndex {
  keys: string[];
  /** Indexes into `towns`. */
  towns: number[];
}

export interface Zip extends Point {
  code: string;
  /** Its post office's: "West Lafayette, IN". */
  town: string;
}

export interface TownData {
  regions: Region[];
  /** Largest first. */
  towns: Town[];
  /** Sorted by code. */
  zips: Zip[];
  wholeNames: NameIndex;
  /** Names from their second word on, so that "vegas" finds Las Vegas. */
  laterWords: NameIndex;
}

export const townData = () => geoFile("towns.json") as TownData;

export function regionOf(town: Town): Region {
  return townData().regions[town.region] ?? assert.fail(`${town.name} has no region.`);
}

/** "Ann Arbor, MI" or "Toronto, Canada". */
export const fullName = (town: Town) => `${town.name}, ${regionOf(town).label}`;
