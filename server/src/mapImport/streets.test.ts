import { gzipSync } from "node:zlib";

import sharp from "sharp";

import { toXml } from "../demo/town/osmFile";
import { project, TILE_PX } from "../services/geography/basemapData";
import { BUILDINGS, GROUNDS, LAND } from "../services/geography/streetStyle";
import { addCampus, addRestaurant, at, importMapInto, smallMap, square, toPbf } from "../testing/maps";
import { startTestServer } from "../testing/testServer";

// Jest cannot require an ES module, and Node can.
jest.mock("osm-pbf-parser-node", () =>
  process.getBuiltinModule("node:module").createRequire(__filename)("osm-pbf-parser-node"),
);

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(() => server.reset());

const load = (map) => importMapInto(server, map);

function locate(point, z) {
  const { x, y } = project(point);
  const [across, down] = [x * 2 ** z, y * 2 ** z];
  const [left, top] = [across, down].map((tiles) => Math.floor((tiles % 1) * TILE_PX));
  return { x: Math.floor(across), y: Math.floor(down), left, top };
}

const readTile = async (z, x, y) =>
  (await server.guest.get(`/basemap/${z}/${x}/${y}`).expect(200)).body.toString();

const SURFACES = new Map([
  [LAND, "land"],
  ["#ffffff", "street"],
  ...[...GROUNDS, ...BUILDINGS]
    .filter(([, { fill }]) => fill !== LAND)
    .map(([layer, { fill }]) => [fill, layer]),
]);

/** What a tile shows at a point, once it is drawn without its names and dots. */
async function surfaceAt(point, z = 15) {
  const { x, y, left, top } = locate(point, z);
  const svg = (await readTile(z, x, y)).replace(/<text.*?<\/text>|<circle.*?\/>/g, "");
  const pixel = await sharp(Buffer.from(svg))
    .extract({ left, top, width: 1, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  return SURFACES.get(`#${pixel.toString("hex")}`) ?? pixel.toString("hex");
}

/** The names in the tiles around a point, placed in the whole world's pixels. */
async function labelsAround(point, z, reach = 1) {
  const middle = locate(point, z);
  const labels = [];
  for (let x = middle.x - reach; x <= middle.x + reach; x++) {
    for (let y = middle.y - reach; y <= middle.y + reach; y++) {
      const found = (await readTile(z, x, y)).matchAll(
        /translate\((\S+) ([^)]+)\)[^>]*font-size[^>]*>(.*?)<\/g>/g,
      );
      for (const [, left, top, lines] of found) {
        const text = lines.replace(/(<[^>]*>)+/g, " ").trim();
        labels.push({ text, x: x * TILE_PX + Number(left), y: y * TILE_PX + Number(top), column: x });
      }
    }
  }
  return labels;
}

const namesAround = async (...args) => new Set((await labelsAround(...args)).map(({ text }) => text));

function town() {
  const file = smallMap();
  addCampus(file, "Huron State University");
  file.area(square(0.06, 0.1, 0.02), { building: "yes", name: "Angell Hall" });
  file.area(square(0.1, -0.1, 0.01), { building: "house" });
  file.area(square(-0.15, -0.15, 0.08), { leisure: "park", name: "West Park" });
  file.area(square(-0.18, -0.15, 0.03), { landuse: "grass" });
  const pond = [square(0.2, -0.2, 0.06), square(0.2, -0.2, 0.02)].map((ring) => file.area(ring));
  file.multipolygon(pond, { natural: "water" });
  return file;
}

describe("a map", () => {
  test.each([
    ["XML", toXml],
    ["XML with a byte order mark", (file) => `\ufeff${toXml(file)}`],
    ["XML with its nodes last", (file) => toXml({ ...file, nodes: file.ways, ways: file.nodes })],
    ["PBF", toPbf],
    ["uncompressed PBF", (file) => toPbf(file, { isCompressed: false })],
  ])("in %s is drawn and named", async (_, encode) => {
    await load(encode(town()));
    const surfaces = {
      street: at(-0.1, 0),
      campus: at(-0.08, 0.2),
      hall: at(0.06, 0.1),
      building: at(0.1, -0.1),
      park: at(-0.18, -0.15),
      water: at(0.24, -0.2),
      land: at(0.2, -0.2),
    };
    for (const [surface, point] of Object.entries(surfaces)) expect(await surfaceAt(point)).toBe(surface);
    expect(await namesAround(at(0, 0), 15)).toEqual(
      new Set(["College Ave", "Huron State University", "Angell Hall", "West Park"]),
    );
  });

  test.each([13, 16, 17, 18])("has things in their places at zoom %d", async (z) => {
    await load(town());
    expect(await surfaceAt(at(-0.1, 0), z)).toBe("street");
    expect(await surfaceAt(at(-0.1, -0.03), z)).toBe("land");
    expect(await surfaceAt(at(0.24, -0.2), z)).toBe("water");
  });

  test("that names no box covers its streets", async () => {
    await load({ ...town(), bounds: null });
    expect(await surfaceAt(at(0.29, 0))).toBe("street");
  });

  test("has a name that lies on a seam in both tiles, at one place", async () => {
    await load(smallMap({ reach: 1, street: "Doctor Martin Luther King Junior Memorial Boulevard" }));
    const labels = await labelsAround(at(0, 0), 16, 2);
    const columns = labels.map(({ column }) => column);
    const seamOf = ({ x }) => Math.round(x / TILE_PX);
    const onSeams = labels.filter(
      (label) =>
        Math.abs(label.x - seamOf(label) * TILE_PX) < 120 &&
        seamOf(label) > Math.min(...columns) &&
        seamOf(label) <= Math.max(...columns),
    );
    expect(onSeams).not.toEqual([]);
    for (const label of onSeams) {
      for (const column of [seamOf(label) - 1, seamOf(label)])
        expect(labels).toContainEqual({ ...label, column });
    }
  });

  test("shows its names as text", async () => {
    await load(toPbf(smallMap({ street: '<a href="x">R&D\u0000\uffff</a>' })));
    expect(await namesAround(at(0, 0), 15)).toEqual(
      new Set(["&#60;a href=&#34;x&#34;&#62;R&#38;D &#60;/a&#62;"]),
    );
    expect(await surfaceAt(at(0, 0))).toBe("street");
  });
});

describe("an outline that the cut left open", () => {
  // It leaves most of the box to the water, so the smaller side would be the wrong one.
  const shore = [at(-0.5, 0.1), at(0, 0.08), at(0.5, 0.1)].map(({ lat, lng }) => ({ lat, lng }));
  const seaside = () => {
    const file = smallMap();
    file.bounds.north = at(0, 0.9).lat;
    return file;
  };

  test.each([
    ["a coast", (file, line) => file.way(line, { natural: "coastline" })],
    ["a lake", (file, line) => file.multipolygon([file.way(line), 999], { natural: "water" })],
  ])("of %s has water on the side without streets, whichever way it runs", async (_, add) => {
    for (const line of [shore, shore.toReversed()]) {
      const file = seaside();
      add(file, line);
      await load(file);
      expect([await surfaceAt(at(0.2, 0.5)), await surfaceAt(at(0.2, -0.1))]).toEqual(["water", "land"]);
    }
  });

  test("of a channel between two coasts leaves land on both sides, and on its island", async () => {
    const file = seaside();
    file.way(shore, { natural: "coastline" });
    file.way([at(0.5, 0.7), at(-0.5, 0.7)], { natural: "coastline" });
    file.area(square(0, 0.4, 0.05), { natural: "coastline" });
    await load(file);
    const across = await Promise.all([-0.1, 0.2, 0.4, 0.6, 0.8].map((north) => surfaceAt(at(0, north))));
    expect(across).toEqual(["land", "water", "land", "water", "land"]);
  });

  test("of a lake with only its island in the file has water all around", async () => {
    const file = seaside();
    file.multipolygon([999, file.area(square(0, 0, 0.2))], { natural: "water" });
    file.way(square(0, 0, 0.1), { highway: "residential" });
    await load(file);
    expect([await surfaceAt(at(0.2, 0.5)), await surfaceAt(at(0.15, -0.15))]).toEqual(["water", "land"]);
  });

  test("of a campus has its grounds where its halls are", async () => {
    const file = seaside();
    file.way([at(-0.29, 0.1), at(0, 0.08), at(0.29, 0.1)], { amenity: "university", name: "Huron Tech" });
    file.area(square(0, 0.2, 0.02), { building: "university" });
    await load(file);
    expect([await surfaceAt(at(0.2, 0.5)), await surfaceAt(at(0.2, -0.1))]).toEqual(["campus", "land"]);
  });
});

describe("a later file", () => {
  test("of the same area replaces it, under a new version", async () => {
    await load(town());
    const before = await server.guest.read("/app-settings");
    await load(toPbf(smallMap({ street: "Huron Street" })));
    const after = await server.guest.read("/app-settings");
    expect(after.mapVersion).not.toBe(before.mapVersion);
    expect(after.streetAreas).toHaveLength(1);
    expect(await namesAround(at(0, 0), 15)).toEqual(new Set(["Huron St"]));
    expect(await surfaceAt(at(-0.15, -0.15))).toBe("land");
  });

  test("that overlaps replaces only its own box", async () => {
    await load(town());
    await load(smallMap({ east: -0.3, north: -0.3, reach: 0.25, street: "Huron Street" }));
    expect(await surfaceAt(at(-0.15, -0.15))).toBe("land");
    expect(await surfaceAt(at(0.24, -0.2))).toBe("water");
    expect(await namesAround(at(0, 0), 15)).toEqual(
      new Set(["College Ave", "Huron St", "Huron State University", "Angell Hall"]),
    );
  });
});

test("a tile may be kept only under a version", async () => {
  await server.guest.get("/basemap/15/1/1").expect("Cache-Control", "public, no-cache");
  await server.guest.get("/basemap/15/1/1?v=0").expect("Cache-Control", "public, max-age=604800");
});

describe("a bad file changes nothing", () => {
  const other = smallMap({ street: "Huron Street" });
  addRestaurant(other, "Taco Spot");
  const [xml, pbf] = [toXml(other), toPbf(other)];
  const flipped = Buffer.from(pbf.map((byte, index) => (index === pbf.length - 9 ? ~byte : byte)));

  test.each([
    ["cut XML", xml.slice(0, -40), /is cut short/],
    ["cut PBF", pbf.subarray(0, -5), /is cut short/],
    ["PBF cut between blocks", toPbf({ ...other, ways: [] }), /has no streets/],
    ["damaged PBF", flipped, /is damaged/],
    ["damaged XML", xml.replace("</way>", "</node>"), /is damaged/],
    ["a node with no position", xml.replace(/ lat="[^"]*"/, ""), /node 1 has no position/],
    ["a query that timed out", xml.replace("</osm>", "<remark>timed out</remark></osm>"), /is incomplete/],
    ["an empty area", '<osm version="0.6"/>', /has no streets/],
    [
      "an error page",
      "<!DOCTYPE html><html><body>Too many nodes</body></html>",
      /not an OpenStreetMap extract/,
    ],
    ["a sheet", "restaurant,deal\n", /not an OpenStreetMap extract/],
    ["an archive", gzipSync(xml), /Unpack it/],
    ["a whole county", toPbf(smallMap({ reach: 20 })), /is 4\d miles across, and the limit is 30/],
    ["one with no box", { ...smallMap({ reach: 20 }), bounds: null }, /is 4\d miles across/],
    [
      "one too heavy",
      Buffer.concat([pbf, Buffer.alloc(30e6)]),
      /is 31 MB, and the limit for .osm.pbf is 30 MB/,
    ],
  ])("%s", async (_, contents, reason) => {
    await load(smallMap());
    const before = await server.guest.read("/app-settings");
    await expect(load(contents)).rejects.toThrow(reason);
    expect(await server.guest.read("/app-settings")).toEqual(before);
    expect((await server.guest.read("/places", { q: "Taco Spot", kind: "restaurant" })).places).toEqual([]);
  });
});
