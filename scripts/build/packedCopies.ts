import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress } from "node:zlib";

/** Leaves a Brotli copy beside each script, style sheet and font, for the server to send as it is. */
export async function writePackedCopies(webDir: string) {
  const { glob } = await import("tinyglobby");
  const files = await glob("*/**/*.{js,css,ttf}", { cwd: webDir, absolute: true });
  await Promise.all(
    files.map(async (file) => writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)))),
  );
}
