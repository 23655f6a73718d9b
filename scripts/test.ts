// Usage: npm test [-- PART... JEST_ARGUMENTS...], such as `npm test -- e2e -t "Gone votes"`.
import { ensureBrowser } from "./browser";
import { geography } from "./build/geography";
import { server } from "./build/server";
import { type BuildStep, ensureBuilt } from "./build/step";
import { web } from "./build/web";
import { exitWithReason, succeeds } from "./run";

interface Part {
  name: string;
  folder: string;
  needs: BuildStep[];
}

// PGlite imports its WebAssembly at run time, which Jest allows only under this flag.
// The client goes without, or Jest would refuse the ES modules that Babel has converted.
const VM_MODULES = ["--experimental-vm-modules", "--disable-warning=ExperimentalWarning"];

const PARTS: Part[] = [
  { name: "shared", folder: "shared", needs: [] },
  { name: "scripts", folder: "scripts", needs: [] },
  { name: "server", folder: "server", needs: [geography] },
  { name: "client", folder: "client", needs: [geography] },
  { name: "e2e", folder: "e2e", needs: [geography, server, web] },
  { name: "survival", folder: "e2e/survival", needs: [geography, server] },
];

async function passes({ name, folder, needs }: Part, jestArguments: string[]) {
  for (const step of needs) await ensureBuilt(step);
  if (name === "e2e") ensureBrowser();
  console.error(`\nTesting ${name}`);
  const jest = [...(name === "client" ? [] : VM_MODULES), "node_modules/jest/bin/jest.js"];
  return succeeds(process.execPath, [...jest, `--config=${folder}/jest.config.js`, ...jestArguments], {
    stdio: "inherit",
    env: { ...process.env, NODE_ENV: "test" },
  });
}

async function test(args: string[]) {
  const firstOther = args.findIndex((arg) => !PARTS.some((part) => part.name === arg));
  const named = firstOther === -1 ? args : args.slice(0, firstOther);
  const parts = PARTS.filter((part) => named.length === 0 || named.includes(part.name));
  const jestArguments = args.slice(named.length);
  // A file filter that is given to several parts matches nothing in most of them.
  if (parts.length > 1 && jestArguments.length > 0) jestArguments.push("--passWithNoTests");

  const failed: string[] = [];
  for (const part of parts) if (!(await passes(part, jestArguments))) failed.push(part.name);
  if (failed.length > 0) throw new Error(`\nFailed: ${failed.join(", ")}`);
  console.error(`\nPassed: ${parts.map((part) => part.name).join(", ")}`);
}

test(process.argv.slice(2)).catch(exitWithReason);
