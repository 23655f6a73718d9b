import { open } from "node:fs/promises";

import { type Bounds, milesBetween } from "@student-deals/shared/rules/geo";

import { type Position, toPosition } from "../geometry";
import { BadMap, notAMap, type OsmNode, type OsmRelation, type OsmSink, type OsmWay } from "./elements";
import { createNodeIndex } from "./nodeIndex";
import { readPbf } from "./pbf";
import { readXml } from "./xml";

export const MAP_LIMITS = { pbfMegabytes: 30, xmlMegabytes: 300, milesAcross: 30 };
const SMALLER = "Cut it down to the campus and its town.";
/** Web Mercator ends here. */
const MAX_LATITUDE = 85;

export interface Extract {
  /** The area that the file was cut to, where it says so. */
  bounds: Bounds | null;
  /** Only those with tags. */
  nodes: OsmNode[];
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
  /** Undefined for a node that the cut left out. */
  positionOf: (nodeId: number) => Position | undefined;
}

export function checkArea({ west, south, east, north }: Bounds) {
  const isOnEarth = [west / 180, east / 180, south / MAX_LATITUDE, north / MAX_LATITUDE].every(
    (share) => Math.abs(share) <= 1,
  );
  const lat = (south + north) / 2;
  const miles = Math.max(
    2 * milesBetween({ lat, lng: west }, { lat, lng: (west + east) / 2 }),
    milesBetween({ lat: south, lng: west }, { lat: north, lng: west }),
  );
  if (miles > MAP_LIMITS.milesAcross) {
    throw new BadMap(
      `is ${Math.ceil(miles)} miles across, and the limit is ${MAP_LIMITS.milesAcross}. ${SMALLER}`,
    );
  }
  if (!isOnEarth || west >= east || south >= north) throw new BadMap("has bounds that enclose no area.");
}

/** By the first bytes, since browsers save an export under all sorts of names. */
async function chooseReader(file: string) {
  const handle = await open(file);
  const [{ size }, { buffer }] = await Promise.all([handle.stat(), handle.read(Buffer.alloc(256))]).finally(
    () => handle.close(),
  );
  const start = buffer.toString();
  const isPbf = start.slice(4, 20).includes("OSMHeader");
  if (!isPbf && !/^\s*</.test(start)) {
    const isArchive = /^(1f8b|425a68|504b)/.test(buffer.toString("hex"));
    throw isArchive ? new BadMap("is an archive. Unpack it, and give the .osm file inside.") : notAMap();
  }
  const limit = isPbf ? MAP_LIMITS.pbfMegabytes : MAP_LIMITS.xmlMegabytes;
  if (size > limit * 1e6) {
    const format = isPbf ? ".osm.pbf" : ".osm";
    throw new BadMap(
      `is ${Math.ceil(size / 1e6)} MB, and the limit for ${format} is ${limit} MB. ${SMALLER}`,
    );
  }
  return { read: isPbf ? readPbf : readXml, size };
}

/** `report` is told the share of the file that has been read. */
export async function readExtract(file: string, report: (share: number) => void): Promise<Extract> {
  const { read, size } = await chooseReader(file);
  const positions = createNodeIndex();
  const extract: Extract = {
    bounds: null,
    nodes: [],
    ways: new Map(),
    relations: [],
    positionOf: positions.positionOf,
  };

  const sink: OsmSink = {
    // An editor writes one box for each download.
    bounds(box) {
      const known = extract.bounds ?? box;
      extract.bounds = {
        west: Math.min(known.west, box.west),
        south: Math.min(known.south, box.south),
        east: Math.max(known.east, box.east),
        north: Math.max(known.north, box.north),
      };
      checkArea(extract.bounds);
    },
    element(element) {
      if (element.type === "way") extract.ways.set(element.id, element);
      else if (element.type === "relation") extract.relations.push(element);
      else if (Math.abs(element.lat) <= MAX_LATITUDE && Math.abs(element.lon) <= 180) {
        positions.add(element.id, toPosition({ lat: element.lat, lng: element.lon }));
        if (element.tags) extract.nodes.push(element);
      } else throw new BadMap(`is damaged: node ${element.id} has no position on the map.`);
    },
    progress: (bytes) => report(bytes / size),
  };

  await read(file, sink).catch((cause: unknown) => {
    throw cause instanceof BadMap ? cause : new BadMap("is damaged. Download it again.", { cause });
  });
  return extract;
}
