import type { NewMap } from "../models/maps/saveMap";
import { cutTiles } from "./cutTiles";
import { findFeatures } from "./features";
import { placeLabels } from "./labels";
import { BadMap } from "./osm/elements";
import { readExtract } from "./osm/readExtract";
import { listLandmarks, listRestaurants } from "./places";

/** Turns an OpenStreetMap extract into what `saveMap` stores. It reports its progress from 0 to 1. */
export async function prepareMap(
  file: string,
  report?: (step: string, share: number) => void,
): Promise<NewMap> {
  function step(name: string, from: number, to: number) {
    report?.(name, from);
    return (share: number) => report?.(name, from + (to - from) * share);
  }
  try {
    // No variable holds the extract, so its memory is free for the steps that follow.
    const features = await readExtract(file, step("Reading the file", 0, 0.3)).then((extract) => {
      step("Tracing streets and buildings", 0.3, 0.55);
      return findFeatures(extract);
    });
    const labels = placeLabels(features, step("Placing names", 0.55, 0.8));
    const tiles = cutTiles(features, labels, step("Cutting tiles", 0.8, 1));
    return {
      bounds: features.bounds,
      tiles,
      landmarks: listLandmarks(features),
      restaurants: listRestaurants(features),
    };
  } catch (error) {
    throw error instanceof BadMap ? new Error(`${file} ${error.message}`, { cause: error.cause }) : error;
  }
}
