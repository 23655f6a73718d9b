import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { type BuildStep, DIST } from "./step";

const output = join(DIST, "empty-database.tar.gz");

/** Making an embedded database takes seconds and 800 MB, so a first start unpacks this one. */
export const database: BuildStep = {
  name: "database",
  inputs: [],
  output,
  async make() {
    const { PGlite } = await import("@electric-sql/pglite");
    const client = await PGlite.create();
    const archive = await client.dumpDataDir("gzip");
    await client.close();
    await writeFile(output, archive.stream());
  },
};
