import { chmod, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";

import manifest from "../../package.json";
import { ROOT } from "../run";
import { type BuildStep, DIST, WORK_DIR } from "./step";

const BUNDLES = { "commands.mjs": "server/src/commands/main.ts", "server.mjs": "server/src/main.ts" };

// The bundled CommonJS packages call `require`, which an ES module lacks.
const PREAMBLE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

/** One wider character doubles the text's size in V8. esbuild leaves them only in patterns, where an escape means the same. */
const toLatin1 = (code: string) =>
  code.replace(/[\u0100-\uffff]/g, (wide) => `\\u${wide.charCodeAt(0).toString(16).padStart(4, "0")}`);

export async function bundleServer(entry: string, outfile: string) {
  const { build } = await import("esbuild");
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    // V8 keeps the text in its heap, and lets garbage grow to four times what the heap holds.
    minifyWhitespace: true,
    lineLimit: 200,
    banner: { js: PREAMBLE },
    // These carry native code, WebAssembly or data files, so they are installed beside the bundle.
    external: Object.keys(manifest.dependencies),
  });
  await writeFile(outfile, toLatin1(await readFile(outfile, "utf8")));
}

export const server: BuildStep = {
  name: "server",
  inputs: ["server/src/**", "package.json"],
  output: join(DIST, "server.mjs"),
  async make() {
    for (const [name, entry] of Object.entries(BUNDLES)) {
      const aside = join(WORK_DIR, name);
      await bundleServer(entry, aside);
      await chmod(aside, 0o755);
      await rename(aside, join(DIST, name));
    }
  },
};
