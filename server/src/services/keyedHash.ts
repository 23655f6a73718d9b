import { createHmac, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { link, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { newToken } from "../utils/secrets";

/** A link appears whole and replaces nothing, so all who race to make the key end up with the same one. */
async function makeKey(keyFile: string) {
  const candidate = `${keyFile}.${randomUUID()}`;
  await writeFile(candidate, newToken(), { mode: 0o600, flush: true });
  try {
    await link(candidate, keyFile);
  } catch (error) {
    if (!existsSync(keyFile)) throw error;
  } finally {
    await rm(candidate);
  }
}

/** The key is made on first use. It stays outside the database, so a dump alone cannot test a guess. */
export async function keyedHash(dataDir: string, text: string): Promise<string> {
  const keyFile = join(dataDir, "hash.key");
  if (!existsSync(keyFile)) {
    await mkdir(dataDir, { recursive: true });
    await makeKey(keyFile);
  }
  return createHmac("sha256", await readFile(keyFile))
    .update(text)
    .digest("hex");
}
