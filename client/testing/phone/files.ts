// Replaces expo-file-system and expo-image-manipulator, on real files in a temporary folder.
import { randomUUID } from "node:crypto";
import { constants, copyFileSync, existsSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { asNativeWork } from "./work";

const root = join(tmpdir(), `student-deals-phone-${randomUUID()}`);

function folder(name: string) {
  mkdirSync(join(root, name), { recursive: true });
  return pathToFileURL(join(root, name)).href;
}

export const eraseFiles = (name = "") => rmSync(join(root, name), { recursive: true, force: true });

export const newCacheFile = (extension: string) => `${folder("cache")}/${randomUUID()}.${extension}`;

class File {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join("/");
  }
  get exists() {
    return existsSync(fileURLToPath(this.uri));
  }
  delete() {
    rmSync(fileURLToPath(this.uri));
  }
  async copy(target: File) {
    copyFileSync(fileURLToPath(this.uri), fileURLToPath(target.uri), constants.COPYFILE_EXCL);
  }
}

export const fileSystem = {
  File,
  Paths: {
    get document() {
      return folder("documents");
    },
  },
};

function manipulate(uri: string) {
  const sharp = require("sharp");
  const image = sharp(fileURLToPath(uri)).rotate();
  async function render() {
    const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
    async function save({ format, compress }) {
      const saved = newCacheFile(format);
      const bytes = await sharp(data, { raw: info })
        .toFormat(format, { quality: Math.round(compress * 100) })
        .toBuffer();
      writeFileSync(fileURLToPath(saved), bytes);
      return { uri: saved, base64: bytes.toString("base64") };
    }
    return { width: info.width, height: info.height, saveAsync: (options) => asNativeWork(save(options)) };
  }
  const context = {
    resize: (size) => image.resize(size) && context,
    renderAsync: () => asNativeWork(render()),
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
