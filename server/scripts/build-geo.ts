// Cuts the geography packages down to what the server reads, so that it needs none of them at run time.
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import { GEO_DIR } from "../src/paths";
import { buildCutTiles } from "./geo/cutTiles";
import { buildMapTowns } from "./geo/mapTowns";
import { buildOutlines } from "./geo/outlines";
import { buildGazetteer, buildZipIndex } from "./geo/towns";

const gazetteer = buildGazetteer();
const tiles = buildCutTiles(buildOutlines(), buildMapTowns(gazetteer.towns));
const files = {
  "gazetteer.json": JSON.stringify(gazetteer),
  "zips.json": JSON.stringify(buildZipIndex()),
  "tiles.jsonl": tiles.map((tile) => JSON.stringify(tile)).join("\n"),
};

mkdirSync(GEO_DIR, { recursive: true });
for (const [name, contents] of Object.entries(files)) {
  // Written aside, so that a running server never reads half a file.
  const file = path.join(GEO_DIR, name);
  writeFileSync(`${file}.${process.pid}`, contents);
  renameSync(`${file}.${process.pid}`, file);
}
