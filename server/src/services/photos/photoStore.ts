import { randomBytes } from "node:crypto";
import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Renditions } from "./images";

const SIZES = ["full", "thumb"] as const;

export const newPhotoKey = () => randomBytes(12).toString("hex");
export const isPhotoKey = (text: string) => /^[\da-f]{24}$/.test(text);
export const photoFileName = (key: string, size: keyof Renditions) => `${key}.${size}.jpg`;

/** A new file survives a power cut only once its folder is flushed too. Windows has no such call. */
async function flushFolder(folder: string) {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function createPhotoStore(dataDir: string) {
  const folder = join(dataDir, "photos");
  const pathOf = (key: string, size: keyof Renditions) => join(folder, photoFileName(key, size));
  return {
    folder,
    async save(key: string, renditions: Renditions) {
      await mkdir(folder, { recursive: true });
      await Promise.all(SIZES.map((size) => writeFile(pathOf(key, size), renditions[size], { flush: true })));
      await flushFolder(folder);
    },
    async remove(key: string) {
      await Promise.all(SIZES.map((size) => rm(pathOf(key, size), { force: true })));
    },
  };
}

export type PhotoStore = ReturnType<typeof createPhotoStore>;
