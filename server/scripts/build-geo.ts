// Cuts the geography packages down to what the server reads, so that it needs none of them at run time.
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import { GEO_DIR } from "../src/paths";
import { buildCutTiles } from "./geo/cutTiles";
import { buildMapTowns } from "./geo/mapTowns";
import { buildOutlines } from "./geo/outlines";
import { buildCityCentres, buildGazetteer, buildZips } from "./geo/towns";

const asLines = (rows: unknown[]) => rows.map((row) => JSON.stringify(row)).join("\n");

const { towns, ...gazetteer } = buildGazetteer();
const zips = buildZips();
const files = {
  "gazetteer.json": JSON.stringify(gazetteer),
  "towns.jsonl": asLines(towns),
  "zips.jsonl": asLines(zips),
  "city-centres.jsonl": asLines(buildCityCentres(towns, gazetteer.regions, zips)),
  "tiles.jsonl": asLines(buildCutTiles(buildOutlines(), buildMapTowns(towns))),
};

mkdirSync(GEO_DIR, { recursive: true });
for (const [name, contents] of Object.entries(files)) {
  // Written aside, so that a running server never reads half a file.
  const file = path.join(GEO_DIR, name);
  writeFileSync(`${file}.${process.pid}`, contents);
  renameSync(`${file}.${process.pid}`, file);
}
