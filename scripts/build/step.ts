import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { waitForLock } from "fs-native-extensions";
import { glob } from "tinyglobby";

import { ROOT } from "../run";

export interface BuildStep {
  name: string;
  /** Patterns from the project's root. Every step also depends on the lock file, shared/ and this folder. */
  inputs: string[];
  /** Anything else that changes the output. */
  settings?: unknown;
  output: string;
  make: () => Promise<void> | void;
}

export const DIST = join(ROOT, "dist");
/** Fingerprints, locks and unfinished output. */
export const WORK_DIR = join(DIST, ".build");

async function fingerprint({ inputs, settings }: BuildStep) {
  const files = await glob([...inputs, "package-lock.json", "shared/**/*.ts", "scripts/build/*"], {
    cwd: ROOT,
    ignore: ["**/node_modules/**", "**/*.test.*", "**/testing/**"],
  });
  const hash = createHash("sha256").update(JSON.stringify({ settings }));
  for (const file of files.sort()) hash.update(`\0${file}\0`).update(await readFile(join(ROOT, file)));
  return hash.digest("hex");
}

/** Makes the step's output unless it is current. A second process waits, and then finds it current. */
export async function ensureBuilt(step: BuildStep) {
  await mkdir(WORK_DIR, { recursive: true });
  const lock = await open(join(WORK_DIR, `${step.name}.lock`), "a+");
  try {
    await waitForLock(lock.fd);
    const stamp = join(WORK_DIR, `${step.name}.sha256`);
    const wanted = await fingerprint(step);
    if (existsSync(step.output) && existsSync(stamp) && (await readFile(stamp, "utf8")) === wanted) return;

    console.error(`Building ${step.name}...`);
    await rm(stamp, { force: true });
    await step.make();
    await writeFile(stamp, wanted);
  } finally {
    await lock.close();
  }
}
