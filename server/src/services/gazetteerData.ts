import { readFileSync } from "node:fs";
import path from "node:path";

import type { Point } from "@student-deals/shared/rules/geo";

import { GEO_DIR } from "../paths";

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
  /** A neighbourhood or a post office's name: it can be searched for, but is nobody's nearest city. */
  isMinor: boolean;
}

/** Parallel lists, sorted by key. They take a third of the memory of an object per entry. */
export interface NameIndex {
  keys: string[];
  /** Indexes into `towns`. */
  towns: number[];
}

export interface ZipIndex {
  /** "47907 West Lafayette, IN", sorted. */
  names: string[];
  /** Latitude, then longitude, of each name in turn. */
  coordinates: number[];
}

export interface Gazetteer {
  regions: Region[];
  /** Largest first. */
  towns: Town[];
  wholeNames: NameIndex;
  /** Names from their second word on, so that "vegas" finds Las Vegas. */
  laterWords: NameIndex;
}

/** Returns a function that reads a file written by scripts/build-geo.ts on first use, and keeps it. */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- the build vouches for the shape
export function lazyGeoFile<Contents>(name: string): () => Contents {
  let contents: Contents | undefined;
  return () => (contents ??= JSON.parse(readFileSync(path.join(GEO_DIR, name), "utf8")) as Contents);
}

export const gazetteer = lazyGeoFile<Gazetteer>("gazetteer.json");
export const zipIndex = lazyGeoFile<ZipIndex>("zips.json");
