import { readFileSync } from "node:fs";
import path from "node:path";

import type { Point } from "@student-deals/shared/rules/geo";

import { GEO_DIR } from "../../paths";
import { lazyGeoRows } from "./geoRows";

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

export type Spot = [name: string, lat: number, lng: number];

export interface Gazetteer {
  regions: Region[];
  wholeNames: NameIndex;
  /** Names from their second word on, so that "vegas" finds Las Vegas. */
  laterWords: NameIndex;
}

let loaded: Gazetteer | undefined;

export const gazetteer = () =>
  (loaded ??= JSON.parse(readFileSync(path.join(GEO_DIR, "gazetteer.json"), "utf8")) as Gazetteer);

/** Largest first. */
export const towns = lazyGeoRows<Town>("towns.jsonl");
/** Sorted by their names, such as "47907 West Lafayette, IN". */
export const zips = lazyGeoRows<Spot>("zips.jsonl");
/** The centres of cities and of their ZIP codes, from south to north. */
export const cityCentres = lazyGeoRows<Spot>("city-centres.jsonl");
