// Usage: npm run build [-- STEP...]
import { geography } from "./build/geography";
import { server } from "./build/server";
import { ensureBuilt } from "./build/step";
import { web } from "./build/web";

const STEPS = [geography, server, web];
const names = STEPS.map((step) => step.name);
const wanted = process.argv.length > 2 ? process.argv.slice(2) : names;

const unknown = wanted.find((name) => !names.includes(name));
if (unknown) throw new Error(`There is no build step "${unknown}". The steps are ${names.join(", ")}.`);

for (const step of STEPS) if (wanted.includes(step.name)) await ensureBuilt(step);
