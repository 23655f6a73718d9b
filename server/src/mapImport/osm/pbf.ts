// The format is described at https://wiki.openstreetmap.org/wiki/PBF_Format. The parser's own stream throws
// where nothing can catch it and refuses uncompressed blocks, so the blocks are split here and only decoded there.
import { readFile } from "node:fs/promises";
import { inflateSync } from "node:zlib";

import type { Bounds } from "@student-deals/shared/rules/geo";
import Pbf from "pbf";

import { BadMap, cutShort, type OsmElement, type OsmSink } from "./elements";

const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

/** Reads a message's fields by their numbers, and skips the others. */
function readFields(bytes: Uint8Array, readers: Record<number, (pbf: Pbf) => unknown>) {
  const pbf = new Pbf(bytes);
  pbf.readFields((field) => void readers[field]?.(pbf));
}

function unpack(blob: Uint8Array): Buffer {
  let block: Buffer | undefined;
  readFields(blob, {
    1: (pbf) => (block = Buffer.from(pbf.readBytes())),
    3: (pbf) => (block = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES })),
  });
  if (!block)
    throw new BadMap("is compressed with something other than zlib. Save it again with `osmium cat`.");
  return block;
}

function readBounds(box: Uint8Array): Bounds {
  const bounds = { west: 0, east: 0, north: 0, south: 0 };
  const side = (name: keyof Bounds) => (pbf: Pbf) => (bounds[name] = pbf.readSVarint() / 1e9);
  readFields(box, { 1: side("west"), 2: side("east"), 3: side("north"), 4: side("south") });
  return bounds;
}

function requireFeature(feature: string) {
  if (KNOWN_FEATURES.includes(feature)) return;
  throw new BadMap(`needs the feature ${feature}. Give a plain extract of the present map.`);
}

export async function readPbf(file: string, sink: OsmSink) {
  // Loaded here because Jest cannot require an ES module, and tests of other things import this file.
  const { parse } = await import("osm-pbf-parser-node");
  const bytes = await readFile(file);
  let offset = 0;
  const take = (length: number) => {
    if (offset + length > bytes.length) throw cutShort();
    return bytes.subarray(offset, (offset += length));
  };

  // All blocks are found before any is decoded, so that a cut file is refused at once.
  const blocks = [];
  while (offset < bytes.length) {
    let [type, size] = ["", 0];
    readFields(take(take(4).readUInt32BE()), {
      1: (pbf) => (type = pbf.readString()),
      3: (pbf) => (size = pbf.readVarint()),
    });
    blocks.push({ type, blob: take(size), end: offset });
  }

  for (const { type, blob, end } of blocks) {
    if (type === "OSMHeader") {
      readFields(unpack(blob), {
        1: (pbf) => sink.bounds(readBounds(pbf.readBytes())),
        4: (pbf) => requireFeature(pbf.readString()),
      });
    } else if (type === "OSMData") {
      (parse(unpack(blob), {}) as OsmElement[]).forEach(sink.element);
    }
    sink.progress(end);
  }
}
