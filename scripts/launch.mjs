// Usage: node scripts/launch.mjs [--build[=STEP,STEP]] ENTRY [ARGUMENTS...]
// Installs what is missing, builds if asked, then runs ENTRY in this same process, so that signals and
// the exit code need no relaying. It is plain JavaScript because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const root = new URL("..", import.meta.url);

function run(command, args) {
  // Progress goes to stderr, since `npm pack` and the benchmark give their results on stdout.
  const { status, error } = spawnSync(command, args, {
    cwd: fileURLToPath(root),
    stdio: ["ignore", 2, 2],
    shell: command === "npm" && process.platform === "win32",
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

function packagesIn(lockfile) {
  const file = new URL(lockfile, root);
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")).packages : {};
}

// npm would link its temporary clone, delete it, and fail with an unrelated message after the whole build.
const { npm_config_global, npm_config_install_links, _PACOTE_NO_PREPARE_: gitUrl } = process.env;
if (gitUrl && npm_config_global === "true" && npm_config_install_links !== "true") {
  console.error("To install from a git URL with --global, add --install-links.");
  process.exit(1);
}

const installed = packagesIn("node_modules/.package-lock.json");
const isCurrent = Object.entries(packagesIn("package-lock.json"))
  .filter(([path, { optional }]) => path.includes("node_modules/") && !optional)
  .every(([path, { version }]) => path in installed && installed[path].version === version);

if (!isCurrent) {
  console.error("Installing packages...");
  run("npm", [
    existsSync(new URL("node_modules", root)) ? "install" : "ci",
    // NODE_ENV=production would leave out the build tools.
    "--include=dev",
    // No package here needs its install script, and our own `prepare` would come back to this file.
    "--ignore-scripts",
    // Both keep the user waiting for the registry.
    "--no-audit",
    "--no-fund",
    // `npm install --global GIT_URL` passes its settings down to us.
    "--global=false",
    "--location=project",
    "--prefix=.",
  ]);
}

process.argv.splice(1, 1);
if (process.argv[1].startsWith("--build")) {
  const [, ...steps] = process.argv.splice(1, 1)[0].split(/[=,]/);
  run(process.execPath, ["--import=tsx", "scripts/build.ts", ...steps]);
}

const entry = new URL(process.argv[1], root);
const isTypeScript = entry.pathname.endsWith(".ts");
process.argv[1] = fileURLToPath(entry);
if (isTypeScript) await import("tsx");
// npm moved to the package's folder, but paths such as DATA_DIR are meant from where the user stands.
process.chdir(process.env.INIT_CWD ?? ".");
if (isTypeScript) createRequire(root)(process.argv[1]);
else await import(entry.href);
