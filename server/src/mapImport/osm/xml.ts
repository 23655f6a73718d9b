import { createReadStream } from "node:fs";

import { SaxesParser } from "saxes";

import { BadMap, cutShort, notAMap, type OsmElement, type OsmSink } from "./elements";

type Attributes = Partial<Record<string, string>>;

function startElement(type: string, { id, lat, lon, action, visible }: Attributes): OsmElement | null {
  // An editor's file keeps what was deleted.
  if (action === "delete" || visible === "false") return null;
  if (type === "node") return { type, id: Number(id), lat: Number(lat), lon: Number(lon) };
  if (type === "way") return { type, id: Number(id), refs: [] };
  return type === "relation" ? { type, id: Number(id), members: [] } : null;
}

function addChild(element: OsmElement, name: string, { k, v, ref, role, type = "" }: Attributes) {
  if (name === "tag" && k) (element.tags ??= {})[k] = v;
  else if (name === "nd" && element.type === "way") element.refs.push(Number(ref));
  else if (name === "member" && element.type === "relation")
    element.members.push({ type, ref: Number(ref), role });
}

export async function readXml(file: string, sink: OsmSink) {
  const parser = new SaxesParser();
  let depth = 0;
  let element: OsmElement | null = null;

  parser.on("opentag", ({ name, attributes }) => {
    depth++;
    if (depth === 1 && name !== "osm") throw notAMap();
    if (depth === 3 && element) addChild(element, name, attributes);
    if (depth !== 2) return;
    // Overpass closes the file properly after it runs out of time or memory, and says so in a remark.
    if (name === "remark")
      throw new BadMap("is incomplete: the server that made it gave up. Try a smaller area.");
    if (name === "bounds") {
      const { minlon, minlat, maxlon, maxlat } = attributes;
      sink.bounds({
        west: Number(minlon),
        south: Number(minlat),
        east: Number(maxlon),
        north: Number(maxlat),
      });
    }
    element = startElement(name, attributes);
  });
  parser.on("closetag", () => {
    if (depth-- === 2 && element) sink.element(element);
  });

  const stream = createReadStream(file, "utf8");
  for await (const text of stream) {
    parser.write(text as string);
    sink.progress(stream.bytesRead);
  }
  if (depth > 0) throw cutShort();
  parser.close();
}
