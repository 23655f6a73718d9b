import { readFileSync } from "node:fs";
import path from "node:path";

import { GEO_DIR } from "../../paths";

const parsed = new Map<string, unknown>();

/** A JSON file that scripts/build-geo.ts wrote. It is read on first use, and then kept. */
export function geoFile(name: string): unknown {
  if (!parsed.has(name)) parsed.set(name, JSON.parse(readFileSync(path.join(GEO_DIR, name), "utf8")));
  return parsed.get(name);
}
