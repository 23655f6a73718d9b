import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { GEO_DIR } from "../../paths";

export const hasGeoFile = (name: string) => existsSync(path.join(GEO_DIR, name));

/** A JSON file that scripts/build-geo.ts wrote. */
export const readGeoFile = (name: string): unknown =>
  JSON.parse(readFileSync(path.join(GEO_DIR, name), "utf8"));
