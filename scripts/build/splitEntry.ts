import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join, posix } from "node:path";

const PARTS = 3;
const ENTRY_TAG = /<script src="([^"]+\/entry-[^"]+)" defer><\/script>/;
/** Metro writes each module as one statement, on a new line. */
const MODULE_START = "\n__d(";

/** Cuts the first script into parts. The browser compiles them side by side, and runs them in order. */
export async function splitEntry(webDir: string) {
  const pageFile = join(webDir, "index.html");
  const page = await readFile(pageFile, "utf8");
  const [tag, path = ""] = ENTRY_TAG.exec(page) ?? assert.fail("The page has no entry script.");
  const code = await readFile(join(webDir, path), "utf8");
  const cutAt = (part: number) => {
    if (part === 0 || part === PARTS) return part && code.length;
    const at = code.indexOf(MODULE_START, (code.length * part) / PARTS);
    return at > 0 ? at : assert.fail("The entry script has no modules to cut between.");
  };

  let tags = "";
  for (let part = 0; part < PARTS; part++) {
    const partCode = code.slice(cutAt(part), cutAt(part + 1));
    const partPath = posix.join(posix.dirname(path), `entry${part + 1}-${hash("md5", partCode)}.js`);
    await writeFile(join(webDir, partPath), partCode);
    tags += tag.replace(path, partPath);
  }
  await rm(join(webDir, path));
  await writeFile(pageFile, page.replace(tag, tags));
}
