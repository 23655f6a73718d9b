// Cuts the geography packages down to what the server reads, so that it needs none of them at run time.
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { GEO_DIR } from "../src/paths";
import { baseTileFile } from "../src/services/geography/basemapData";
import { allTowns } from "../src/services/geography/townData";
import { buildBaseTiles } from "./geo/baseTiles";
import { buildOutlines } from "./geo/outlines";
import { buildTownLabels } from "./geo/townLabels";
import { buildTownData } from "./geo/towns";

function writeGeoFile(name: string, contents: unknown) {
  const file = path.join(GEO_DIR, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(contents));
}

rmSync(GEO_DIR, { recursive: true, force: true });
writeGeoFile("towns.json", buildTownData());
// The labels are chosen from the towns just written.
const tiles = buildBaseTiles(buildOutlines(), buildTownLabels(allTowns()));
for (const [key, tile] of Object.entries(tiles)) writeGeoFile(baseTileFile(key), tile);
