import sharp from "sharp";

import { basemapTile, isTile } from "./basemap";
import { MAX_BASE_ZOOM, project, readBaseTile, TILE_PX } from "./basemapData";
import { labelHalfSize } from "./basemapLabels";

function locate(lat, lng, z) {
  const { x, y } = project({ lat, lng });
  const [across, down] = [x * 2 ** z, y * 2 ** z];
  const [left, top] = [across, down].map((tiles) => Math.floor((tiles % 1) * TILE_PX));
  return { x: Math.floor(across), y: Math.floor(down), left, top };
}

function tileAt(lat, lng, z) {
  const { x, y } = locate(lat, lng, z);
  return basemapTile({ z, x, y });
}

async function surfaceAt(lat, lng, z) {
  const { left, top } = locate(lat, lng, z);
  const unlabelled = tileAt(lat, lng, z).replace(/<text.*<\/text>/, "");
  const [red, , blue] = await sharp(Buffer.from(unlabelled))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return blue > red ? "water" : "land";
}

const namesIn = (svg) =>
  [...svg.matchAll(/<text x="(-?\d+)" y="(-?\d+)"[^>]*>([^<]*)/g)].map(([, x, y, name]) => ({
    name,
    x: Number(x),
    y: Number(y),
  }));

test.each([
  [-1, 0, 0],
  [19, 0, 0],
  [0, 1, 0],
  [3, 0, 8],
  [3, -1, 0],
  [2.5, 0, 0],
  [NaN, 0, 0],
])("there is no tile %d/%d/%d", (z, x, y) => {
  expect(isTile({ z, x, y })).toBe(false);
});

test.each([
  ["Kansas", 38.5, -98.3, 3, "land"],
  ["Ann Arbor", 42.28, -83.74, 11, "land"],
  ["Paris", 48.86, 2.35, 9, "land"],
  ["Chukotka, past the date line", 67, -177, 4, "land"],
  ["the border with Canada", 49.002, -105, 10, "land"],
  ["the Atlantic, level with Chukotka", 67, -5, 2, "water"],
  ["the Pacific", 30, -140, 10, "water"],
  ["Lake Michigan", 43.5, -87.1, 6, "water"],
  ["Canada's half of Lake Huron", 44.6, -81.9, 6, "water"],
])("%s is drawn as it should be", async (_, lat, lng, z, surface) => {
  expect(await surfaceAt(lat, lng, z)).toBe(surface);
});

test.each([10, 11, 12, 13, 14, 16, 18])("a waterfront restaurant is on land at zoom %d", async (z) => {
  expect(await surfaceAt(37.778382, -122.391151, z)).toBe("land");
});

test("small towns are named only close up", () => {
  expect(tileAt(42.17, -83.78, 4)).not.toContain(">Saline<");
  expect(tileAt(42.17, -83.78, 9)).toContain(">Saline<");
});

test("names are escaped", () => {
  expect(tileAt(47.678, -116.78, 8)).toContain(">Coeur d&#39;Alene<");
});

test("a name on an edge is drawn in the same place by both tiles", () => {
  const { x, y } = locate(41.88, -87.63, 7);
  const column = (across) =>
    [0, 1, 2, 3, 4].flatMap((down) => namesIn(basemapTile({ z: 7, x: across, y: y + down })));
  const onEdge = column(x).filter((name) => Math.abs(name.x - TILE_PX) < 15);
  expect(onEdge).not.toEqual([]);
  const shifted = onEdge.map((name) => ({ ...name, x: name.x - TILE_PX }));
  expect(column(x + 1)).toEqual(expect.arrayContaining(shifted));
});

test.each([3, 6, 9, 12])("no names overlap around New York at zoom %d", (z) => {
  const centre = project({ lat: 40.7, lng: -74 });
  const worldPx = TILE_PX * 2 ** z;
  const baseZoom = Math.min(z, MAX_BASE_ZOOM);
  const around = (place) => [-2, -1, 0, 1, 2].map((step) => Math.floor(place * 2 ** baseZoom) + step);
  const towns = around(centre.x).flatMap((x) =>
    around(centre.y).flatMap((y) => readBaseTile({ z: baseZoom, x, y }).towns ?? []),
  );
  const names = [...new Map(towns.map((town) => [town.join(), town])).values()]
    .filter(([x, y, , , from]) => from <= z && Math.hypot(x - centre.x, y - centre.y) * worldPx < 900)
    .map(([x, y, population, name]) => ({
      x: x * worldPx,
      y: y * worldPx,
      ...labelHalfSize(name, population),
    }));
  const overlap = (a, b) =>
    a !== b && Math.abs(a.x - b.x) < a.across + b.across && Math.abs(a.y - b.y) < a.down + b.down;
  expect(names.length).toBeGreaterThan(3);
  expect(names.filter((a) => names.some((b) => overlap(a, b)))).toEqual([]);
});
