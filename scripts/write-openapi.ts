import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { format, resolveConfig } from "prettier";

import { describeApi } from "./openapi";
import { exitWithReason, ROOT } from "./run";

async function write(filepath: string) {
  writeFileSync(filepath, await format(describeApi(), { ...(await resolveConfig(filepath)), filepath }));
}

write(join(ROOT, "docs/openapi.json")).catch(exitWithReason);
