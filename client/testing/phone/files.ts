// Replaces expo-file-system and expo-image-manipulator, on real files in a temporary folder.
import { randomUUID } from "node:crypto";
import {
  constants,
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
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
  constructor(parent: string | Directory, name?: string) {
    this.uri = name ? `${parent.uri}/${name}` : parent;
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return existsSync(fileURLToPath(this.uri));
  }
  delete() {
    rmSync(fileURLToPath(this.uri));
  }
  async bytes() {
    return new Uint8Array(readFileSync(fileURLToPath(this.uri)));
  }
  write(bytes: Uint8Array) {
    writeFileSync(fileURLToPath(this.uri), bytes);
  }
  async copy(target: File) {
    if (disk.isFull) {
      target.write(new Uint8Array(1));
      throw new Error("No space left on device");
    }
    copyFileSync(fileURLToPath(this.uri), fileURLToPath(target.uri), constants.COPYFILE_EXCL);
  }
}

class Directory {
  constructor(readonly uri: string) {}
  list() {
    return readdirSync(fileURLToPath(this.uri)).map((name) => new File(this, name));
  }
}

export const disk = { isFull: false };

export const fileSystem = {
  File,
  Paths: {
    get document() {
      return new Directory(folder("documents"));
    },
    get cache() {
      return new Directory(folder("cache"));
    },
  },
};

class ImageRef {
  constructor(private pixels) {}
  get width() {
    return this.pixels.info.width;
  }
  get height() {
    return this.pixels.info.height;
  }
  open() {
    return require("sharp")(this.pixels.data, { raw: { ...this.pixels.info, premultiplied: false } });
  }
  /** As on a phone, it cannot be used afterwards. */
  release() {
    this.pixels = undefined;
  }
  saveAsync({ format, compress = 1 }) {
    const uri = newCacheFile(format);
    // As on Android, a JPEG is black where the picture was transparent.
    const encoder =
      format === "png"
        ? this.open().png()
        : this.open()
            .flatten({ background: "black" })
            .jpeg({ quality: Math.round(compress * 100) });
    return asNativeWork(
      encoder.toBuffer().then((bytes) => {
        writeFileSync(fileURLToPath(uri), bytes);
        return { uri, base64: bytes.toString("base64") };
      }),
    );
  }
}

/** It has no `extent`, which only the web has. */
function manipulate(source: string | ImageRef) {
  const image = typeof source === "string" ? require("sharp")(fileURLToPath(source)).rotate() : source.open();
  const render = async () => new ImageRef(await image.raw().toBuffer({ resolveWithObject: true }));
  const context = {
    resize: (size) => image.resize({ ...size, fit: "fill" }) && context,
    renderAsync: () => asNativeWork(render()),
    release() {},
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
};
