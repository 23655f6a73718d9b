import { randomBytes } from "node:crypto";
import { access, constants, mkdir, open, rm, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { RequestError } from "../../errors";
import { asRecord } from "../../utils/asRecord";
import type { Renditions } from "./images";

const SIZES = ["full", "thumb"] as const;
/** With less room than this, the folder counts as full. */
const LEAST_FREE_BYTES = 10 * 2 ** 20;

export const newPhotoKey = () => randomBytes(12).toString("hex");
export const isPhotoKey = (text: string) => /^[\da-f]{24}$/.test(text);
export const photoFileName = (key: string, size: keyof Renditions) => `${key}.${size}.jpg`;

/** A new file survives a power cut only once its folder is flushed too. Windows has no such call. */
async function flushFolder(folder: string) {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

function unusable(cause: unknown): never {
  const problem = /^(ENOSPC|EDQUOT)$/.test(String(asRecord(cause).code)) ? "is full" : "can't be written to";
  const message = `Photos can't be saved right now: the server's photo folder ${problem}. Try again later.`;
  throw new RequestError(503, "photo_storage_down", message, { cause });
}

export function createPhotoStore(dataDir: string) {
  const folder = join(dataDir, "photos");
  const pathOf = (key: string, size: keyof Renditions) => join(folder, photoFileName(key, size));

  async function checkFolder() {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
    const { bavail, bsize } = await statfs(folder);
    if (bavail * bsize < LEAST_FREE_BYTES)
      throw Object.assign(new Error("No room is left."), { code: "ENOSPC" });
  }

  async function writeFiles(key: string, renditions: Renditions) {
    await checkFolder();
    await Promise.all(SIZES.map((size) => writeFile(pathOf(key, size), renditions[size], { flush: true })));
    await flushFolder(folder);
  }

  return {
    folder,
    /** Throws as `save` would, without writing. */
    check: () => checkFolder().catch(unusable),
    save: (key: string, renditions: Renditions) => writeFiles(key, renditions).catch(unusable),
    async remove(key: string) {
      await Promise.all(SIZES.map((size) => rm(pathOf(key, size), { force: true })));
    },
  };
}

export type PhotoStore = ReturnType<typeof createPhotoStore>;
