// Usage: npm run build [-- STEP...]
import { database } from "./build/database";
import { geography } from "./build/geography";
import { server } from "./build/server";
import { ensureBuilt } from "./build/step";
import { web } from "./build/web";
import { exitWithReason } from "./run";

const STEPS = [geography, database, server, web];
const NAMES = STEPS.map((step) => step.name);

async function build(names: string[]) {
  const unknown = names.find((name) => !NAMES.includes(name));
  if (unknown) throw new Error(`There is no build step "${unknown}". The steps are ${NAMES.join(", ")}.`);
  for (const step of STEPS) if (names.includes(step.name)) await ensureBuilt(step);
}

build(process.argv.length > 2 ? process.argv.slice(2) : NAMES).catch(exitWithReason);
