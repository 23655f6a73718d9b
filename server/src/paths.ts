import { basename, dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

// This module runs from server/src in a checkout, and from dist once it is bundled.
const here = dirname(fileURLToPath(import.meta.url));
const packageRoot = join(here, basename(here) === "src" ? "../.." : "..");

export const MIGRATIONS_DIR = join(packageRoot, "server/migrations");
export const WEB_DIR = join(packageRoot, "dist/web");
export const EMPTY_DATABASE = join(packageRoot, "dist/empty-database.tar.gz");
export const GEO_DIR = join(packageRoot, "dist/geo");
