import { createHmac } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { newToken } from "../utils/secrets";

/** The key is made on first use. It stays outside the database, so a dump alone cannot test a guess. */
export async function keyedHash(dataDir: string, text: string): Promise<string> {
  const keyFile = join(dataDir, "hash.key");
  if (!existsSync(keyFile)) {
    await mkdir(dataDir, { recursive: true });
    await writeFile(keyFile, newToken(), { mode: 0o600, flush: true });
  }
  return createHmac("sha256", await readFile(keyFile))
    .update(text)
    .digest("hex");
}
