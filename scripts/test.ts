// Usage: npm test [-- PART... JEST_ARGUMENTS...], such as `npm test -- e2e -t "Gone votes"`.
import { ensureBrowser } from "./browser";
import { geography } from "./build/geography";
import { server } from "./build/server";
import { type BuildStep, ensureBuilt } from "./build/step";
import { web } from "./build/web";
import { succeeds } from "./run";

interface Part {
  name: string;
  folder: string;
  needs: BuildStep[];
}

// PGlite imports its WebAssembly at run time, which Jest allows only under this flag.
const JEST = [
  "--experimental-vm-modules",
  "--disable-warning=ExperimentalWarning",
  "node_modules/jest/bin/jest.js",
];

const PARTS: Part[] = [
  { name: "shared", folder: "shared", needs: [] },
  { name: "scripts", folder: "scripts", needs: [] },
  { name: "server", folder: "server", needs: [geography] },
  { name: "client", folder: "client", needs: [geography] },
  { name: "e2e", folder: "e2e", needs: [geography, server, web] },
  { name: "survival", folder: "e2e/survival", needs: [geography, server] },
];

const args = process.argv.slice(2);
const firstOther = args.findIndex((arg) => !PARTS.some((part) => part.name === arg));
const named = args.splice(0, firstOther === -1 ? args.length : firstOther);
const parts = PARTS.filter((part) => named.length === 0 || named.includes(part.name));
// A file filter that is given to several parts will match nothing in most of them.
if (parts.length > 1 && args.length > 0) args.push("--passWithNoTests");

const failed: string[] = [];
for (const { name, folder, needs } of parts) {
  for (const step of needs) await ensureBuilt(step);
  if (name === "e2e") ensureBrowser();
  console.error(`\nTesting ${name}`);
  const options = { stdio: "inherit", env: { ...process.env, NODE_ENV: "test" } } as const;
  if (!succeeds(process.execPath, [...JEST, `--config=${folder}/jest.config.js`, ...args], options))
    failed.push(name);
}

if (!process.env.TEST_DATABASE_URL && parts.some(({ name }) => name === "survival")) {
  console.error(
    "\nThe tests that need a PostgreSQL server did not run, because TEST_DATABASE_URL is not set.",
  );
}
console.error(failed.length > 0 ? `\nFailed: ${failed.join(", ")}` : "\nEvery part passed.");
process.exitCode = failed.length > 0 ? 1 : 0;
