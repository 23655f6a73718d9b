import { EARTH_RADIUS_MILES } from "@student-deals/shared/rules/geo";
import { DAY_MS } from "@student-deals/shared/rules/time";

import { CAMPUS, readAllPages } from "../../testing/client";
import { startTestServer } from "../../testing/testServer";

let server;
let scout;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  scout = await server.signIn();
});

const north = (miles) => ({
  lat: CAMPUS.lat + ((miles / EARTH_RADIUS_MILES) * 180) / Math.PI,
  lng: CAMPUS.lng,
});
const postAt = (title, point, fields) =>
  scout.postDeal({ title, restaurant: { name: `${title} place`, ...point }, ...fields });

async function titles(query) {
  const { sections } = await server.guest.read("/deals", { ...CAMPUS, radius: "all", ...query });
  return sections.flatMap(({ deals }) => deals.map(({ title }) => title)).sort();
}

test("the radius is measured from the rounded point, edge included", async () => {
  await postAt("three", north(3));
  await postAt("edge", north(5));
  await postAt("past", north(5.001));
  expect(await titles({ radius: 5, lat: CAMPUS.lat + 0.0004 })).toEqual(["edge", "three"]);
  expect(await titles({ radius: 5, lat: CAMPUS.lat - 0.0004 })).toEqual(["edge", "three"]);
  expect(await titles({ radius: "all" })).toEqual(["edge", "past", "three"]);
});

test("the poles and both names of the date line can be searched", async () => {
  await postAt("east", { lat: 0, lng: 180 });
  await postAt("west", { lat: 0, lng: -180 });
  await postAt("pole", { lat: -90, lng: 45 });
  expect(await titles({ radius: 1, lat: 0, lng: 179.995 })).toEqual(["east", "west"]);
  expect(await titles({ radius: 1, lat: 0, lng: -180 })).toEqual(["east", "west"]);
  expect(await titles({ radius: 1, lat: -89.999, lng: -135 })).toEqual(["pole"]);
});

test("search matches the starts of words, and treats symbols as text", async () => {
  await postAt("50% off Crêpes", CAMPUS);
  await postAt("Noodles", CAMPUS, { description: "㌀".repeat(500) });
  await scout.postDeal({ title: "Slice", restaurant: { name: "Joe’s Pizza", ...CAMPUS } });
  expect(await titles({ q: " CREP " })).toEqual(["50% off Crêpes"]);
  expect(await titles({ q: "%" })).toEqual(["50% off Crêpes"]);
  expect(await titles({ q: "joe's sli" })).toEqual(["Slice"]);
  expect(await titles({ q: "㌀" })).toEqual(["Noodles"]);
  for (const q of ["oodles", "_", "'", "\\", "' or 1=1 --"]) expect(await titles({ q })).toEqual([]);
  expect(await titles({ q: "", category: "" })).toHaveLength(3);
});

test.each([
  ["2030-11-02T04:59:00Z", []],
  ["2030-11-03T02:59:00Z", []],
  ["2030-11-03T03:00:00Z", ["Detroit"]],
  ["2030-11-03T06:59:00Z", ["Detroit", "Phoenix"]],
  ["2030-11-03T07:00:00Z", ["Phoenix"]],
  ["2030-11-03T09:00:00Z", []],
])(
  "Saturday 11 PM to 2 AM, on the night that the clocks go back: at %s it is on in %j",
  async (now, expected) => {
    const hours = { days: [6], from: "23:00", to: "02:00" };
    await postAt("Detroit", CAMPUS, { hours });
    await postAt("Phoenix", { lat: 33.45, lng: -112.07 }, { hours });
    server.clock.set(now);
    expect(await titles({ onNow: true })).toEqual(expected);
  },
);

test("a restaurant's deals are paged, also when they share a creation time", async () => {
  const ids = [];
  for (let day = 0; day < 6; day++) {
    server.clock.advance(DAY_MS);
    for (let post = 0; post < 9; post++) ids.unshift((await postAt("Same", CAMPUS)).id);
  }
  const [{ restaurant, dealCount }] = (await scout.read("/deals", { ...CAMPUS, radius: 1 })).sections;
  expect(dealCount).toBe(54);
  for (const path of [`/restaurants/${restaurant.id}/deals`, "/me/deals"]) {
    const pages = await readAllPages(scout, path);
    expect(pages.map(({ deals }) => deals.length)).toEqual([50, 4]);
    expect(pages.flatMap(({ deals }) => deals.map(({ id }) => id))).toEqual(ids);
  }
});

test("places lists restaurants, nearest first, before towns", async () => {
  await postAt("Ann Far", north(9));
  await postAt("Annex near", north(1));
  const { places } = await server.guest.read("/places", { q: "ann", ...CAMPUS });
  expect(places.slice(0, 2).map(({ name }) => name)).toEqual(["Annex near place", "Ann Far place"]);
  expect(places.slice(2).map(({ name }) => name)).toContain("Ann Arbor, MI");
  const towns = (await server.guest.read("/places", { q: "ann", kind: "city,zip" })).places;
  expect(new Set(towns.map(({ kind }) => kind))).toEqual(new Set(["city"]));
});

test("from far away, nearest first meets each restaurant once, on whole degrees and at the globe's edges too", async () => {
  const points = [
    { lat: 10, lng: 10 },
    { lat: -21, lng: -3 },
    { lat: 90, lng: 0 },
    { lat: -90, lng: 0 },
    { lat: 40, lng: 180 },
    { lat: -1, lng: -180 },
  ];
  for (const point of points.toReversed()) await postAt(`At ${point.lat}`, point);
  const { sections } = await server.guest.read("/deals", { lat: 1, lng: 0, radius: "all", sort: "nearest" });
  expect(sections.map(({ restaurant }) => restaurant.lat)).toEqual(points.map(({ lat }) => lat));
});

test.each([
  [{ lat: undefined }, "lat"],
  [{ lat: "" }, "lat"],
  [{ lng: 181 }, "lng"],
  [{ radius: 7 }, "radius"],
  [{ category: "food,cars" }, "category.1"],
  [{ q: "a\0b" }, "q"],
  [{ onNow: "maybe" }, "onNow"],
  [{ day: 7 }, "day"],
  [{ maxPriceCents: 7.5 }, "maxPriceCents"],
  [{ bbox: "1,5,3,4" }, "bbox"],
])("the filter %j is refused by name", async (query, field) => {
  const { body } = await server.guest.get("/deals/pins", { ...CAMPUS, radius: 5, ...query }).expect(400);
  expect(body.error.field).toBe(field);
});

test("an unchanged answer costs a 304, and a changed one does not", async () => {
  const ask = () => server.guest.get("/deals/pins", { ...CAMPUS, radius: 5 });
  const { headers } = await ask().expect("Cache-Control", "private, no-cache");
  await ask().set("If-None-Match", headers.etag).expect(304);
  await postAt("New", CAMPUS);
  await ask().set("If-None-Match", headers.etag).expect(200);
});
