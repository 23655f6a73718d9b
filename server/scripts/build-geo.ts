// Cuts the geography packages down to what the server reads, so that it needs none of them at run time.
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import { GEO_DIR } from "../src/paths";
import { buildBaseTiles } from "./geo/baseTiles";
import { buildOutlines } from "./geo/outlines";
import { buildTownLabels } from "./geo/townLabels";
import { buildTownData } from "./geo/towns";

const townData = buildTownData();
const files = {
  "towns.json": townData,
  "tiles.json": buildBaseTiles(buildOutlines(), buildTownLabels(townData.towns)),
};

mkdirSync(GEO_DIR, { recursive: true });
for (const [name, contents] of Object.entries(files)) {
  // Written aside, so that a running server never reads half a file.
  const file = path.join(GEO_DIR, name);
  writeFileSync(`${file}.${process.pid}`, JSON.stringify(contents));
  renameSync(`${file}.${process.pid}`, file);
}
