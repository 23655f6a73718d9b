import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { deflateSync } from "node:zlib";

import type { Point } from "@student-deals/shared/rules/geo";
import Pbf from "pbf";

import { shift } from "../demo/town/grid";
import { createOsmFile, type OsmFile, toXml } from "../demo/town/osmFile";
import type { OsmElement } from "../mapImport/osm/elements";
import { prepareMap } from "../mapImport/prepareMap";
import { saveMap } from "../models/maps/saveMap";
import { CAMPUS } from "./client";
import type { TestServer } from "./testServer";

/** The point so many miles east and north of `CAMPUS`. */
export const at = (east: number, north: number) => shift(CAMPUS, east, north);

export const square = (east: number, north: number, reach: number) => [
  at(east - reach, north - reach),
  at(east + reach, north - reach),
  at(east + reach, north + reach),
  at(east - reach, north + reach),
];

/** A square map with one street across its middle. */
export function smallMap({ east = 0, north = 0, reach = 0.3, street = "College Avenue" } = {}) {
  const [from, to] = [at(east - reach, north - reach), at(east + reach, north + reach)];
  const file = createOsmFile({ west: from.lng, south: from.lat, east: to.lng, north: to.lat });
  file.way([at(east - reach, north), at(east, north), at(east + reach, north)], {
    highway: "primary",
    name: street,
  });
  return file;
}

export function addCampus(file: OsmFile, name: string, tags = {}, middle: [number, number] = [0, 0.15]) {
  file.area(square(...middle, 0.12), { amenity: "university", name, ...tags });
}

export const addRestaurant = (file: OsmFile, name: string, tags = {}, point: Point = at(0.01, -0.01)) =>
  file.node(point, { amenity: "restaurant", name, ...tags });

function message(write: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
}

const deltas = (ids: number[]) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function dataBlock(elements: OsmElement[]) {
  const strings = [""];
  const stringId = (text = "") => strings.push(text) - 1;
  const encode = (element: OsmElement) =>
    message((pbf) => {
      if (element.type === "node") {
        pbf.writeSVarintField(1, element.id);
        pbf.writeSVarintField(8, Math.round(element.lat * 1e7));
        pbf.writeSVarintField(9, Math.round(element.lon * 1e7));
      } else pbf.writeVarintField(1, element.id);
      pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(stringId));
      pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(stringId));
      if (element.type === "way") pbf.writePackedSVarint(8, deltas(element.refs));
      if (element.type === "relation") {
        pbf.writePackedVarint(
          8,
          element.members.map(({ role }) => stringId(role)),
        );
        pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
        pbf.writePackedVarint(
          10,
          element.members.map(() => 1),
        );
      }
    });
  const group = message((pbf) =>
    elements.forEach((element) =>
      pbf.writeBytesField({ node: 1, way: 3, relation: 4 }[element.type], encode(element)),
    ),
  );
  const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  return message((pbf) => [table, group].forEach((bytes, index) => pbf.writeBytesField(index + 1, bytes)));
}

export function toPbf({ bounds, nodes, ways, relations }: OsmFile, { isCompressed = true } = {}) {
  function frame(type: string, block: Buffer) {
    const blob = message((pbf) =>
      isCompressed ? pbf.writeBytesField(3, deflateSync(block)) : pbf.writeBytesField(1, block),
    );
    const header = message((pbf) => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
  }
  const sides = bounds && [bounds.west, bounds.east, bounds.north, bounds.south];
  const header = message((pbf) => {
    if (sides)
      pbf.writeBytesField(
        1,
        message((box) =>
          sides.forEach((side, index) => box.writeSVarintField(index + 1, Math.round(side * 1e9))),
        ),
      );
    pbf.writeStringField(4, "OsmSchema-V0.6");
  });
  const blocks = [nodes, ways, relations].filter((some) => some.length > 0).map(dataBlock);
  return Buffer.concat([frame("OSMHeader", header), ...blocks.map((block) => frame("OSMData", block))]);
}

export async function importMapInto({ context, dataDir }: TestServer, map: OsmFile | Buffer | string) {
  const file = join(dataDir, `${randomUUID()}.osm`);
  await writeFile(file, typeof map === "string" || Buffer.isBuffer(map) ? map : toXml(map));
  return saveMap(context, await prepareMap(file));
}
