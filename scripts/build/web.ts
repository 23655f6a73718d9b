import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { swap } from "fs-native-extensions";

import { run } from "../run";
import { writeCompileHints } from "./compileHints";
import { writePackedCopies } from "./packedCopies";
import { writeServiceWorker } from "./serviceWorker";
import { splitEntry } from "./splitEntry";
import { type BuildStep, DIST, WORK_DIR } from "./step";
import { writeWebManifest } from "./webManifest";

const output = join(DIST, "web");

export const web: BuildStep = {
  name: "web",
  inputs: ["client/**", "client/.env*", "!client/{android,ios,dist}/**", "!client/{jest.*,expo-env.d.ts}"],
  // Expo writes these into the bundle.
  settings: Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
  output,
  async make() {
    // Exported aside, so that a running server never serves half a build.
    const aside = join(WORK_DIR, "web");
    run("npm", ["run", "export:web", "--workspace=client", "--global=false", "--", "--output-dir", aside], {
      // Under NODE_ENV=test, Babel would compile the app for Jest.
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
    await splitEntry(aside);
    await writeCompileHints(aside);
    await writeServiceWorker(aside);
    await writeWebManifest(aside);
    await writePackedCopies(aside);
    await mkdir(output, { recursive: true });
    await swap(aside, output);
    await rm(aside, { recursive: true });
  },
};
