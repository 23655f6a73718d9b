// Usage: npm test [-- PART... JEST_ARGUMENTS...], such as `npm test -- e2e -t "Gone votes"`.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";

import { ensureBrowser } from "./browser";
import { database } from "./build/database";
import { geography } from "./build/geography";
import { server } from "./build/server";
import type { BuildStep } from "./build/step";
import { web } from "./build/web";
import { exitWithReason, ROOT } from "./run";

interface Part {
  name: string;
  folder: string;
  needs: BuildStep[];
  lane: keyof typeof LANE_WORKERS;
}

const NODE_FLAGS = [
  // Tests make much short-lived garbage, and a larger nursery collects it less often.
  "--max-semi-space-size=64",
  // A test's database is gone before optimizing most of PGlite's WebAssembly would pay.
  "--wasm-tiering-budget=20000000",
];

// Given the cores, a whole run has three lanes side by side. The parts of one lane take turns.
const CORES_FOR_LANES = 4;
const LANE_WORKERS = {
  node: "50%",
  // With an empty cache, each further worker compiles React Native again.
  phone: "25%",
  browser: "50%",
};

const PARTS: Part[] = [
  { name: "shared", folder: "shared", needs: [], lane: "node" },
  { name: "scripts", folder: "scripts", needs: [], lane: "node" },
  // Its few long files go before the server's many short ones, which keep every worker busy to the end.
  { name: "survival", folder: "e2e/survival", needs: [geography, database, server], lane: "node" },
  { name: "server", folder: "server", needs: [geography, database], lane: "node" },
  { name: "client", folder: "client", needs: [geography, database], lane: "phone" },
  { name: "e2e", folder: "e2e", needs: [geography, database, server, web], lane: "browser" },
];

/** With `holdsOutput`, the part prints all at once when it ends. */
async function passes({ name, folder }: Part, jestArguments: string[], holdsOutput = false) {
  const print = (text = "") => console.error(`\nTesting ${name}${text && `\n${text}`}`);
  if (!holdsOutput) print();
  const jest = [...NODE_FLAGS, "node_modules/jest/bin/jest.js"];
  const child = spawn(process.execPath, [...jest, `--config=${folder}/jest.config.js`, ...jestArguments], {
    cwd: ROOT,
    stdio: holdsOutput ? "pipe" : "inherit",
    env: { ...process.env, NODE_ENV: "test" },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding("utf8").on("data", (text: string) => (output += text));
  await once(child, "close");
  if (holdsOutput) print(output);
  return child.exitCode === 0;
}

/** In a process of its own, since a build would hold up the other lanes. */
async function builds({ needs }: Part) {
  if (needs.length === 0) return true;
  const args = ["--import=tsx", "scripts/build.ts", ...needs.map((step) => step.name)];
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: "inherit" });
  await once(child, "close");
  return child.exitCode === 0;
}

async function failuresInTurn(parts: Part[], jestArguments: string[], holdsOutput?: boolean) {
  const failed: string[] = [];
  for (const part of parts)
    if (!((await builds(part)) && (await passes(part, jestArguments, holdsOutput)))) failed.push(part.name);
  return failed;
}

async function failuresInLanes() {
  const lanes = Object.entries(LANE_WORKERS).map(([lane, workers]) =>
    failuresInTurn(
      PARTS.filter((part) => part.lane === lane),
      [`--maxWorkers=${workers}`],
      true,
    ),
  );
  return (await Promise.all(lanes)).flat();
}

async function test(args: string[]) {
  const firstOther = args.findIndex((arg) => !PARTS.some((part) => part.name === arg));
  const named = firstOther === -1 ? args : args.slice(0, firstOther);
  const parts = PARTS.filter((part) => named.length === 0 || named.includes(part.name));
  const jestArguments = args.slice(named.length);
  // A file filter that is given to several parts matches nothing in most of them.
  if (parts.length > 1 && jestArguments.length > 0) jestArguments.push("--passWithNoTests");

  if (parts.some((part) => part.name === "e2e")) ensureBrowser();

  const usesLanes = args.length === 0 && availableParallelism() >= CORES_FOR_LANES;
  const failed = await (usesLanes ? failuresInLanes() : failuresInTurn(parts, jestArguments));
  if (failed.length > 0) throw new Error(`\nFailed: ${failed.join(", ")}`);
  console.error(`\nPassed: ${parts.map((part) => part.name).join(", ")}`);
}

test(process.argv.slice(2)).catch(exitWithReason);
