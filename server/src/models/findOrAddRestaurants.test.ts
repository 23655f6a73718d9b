import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";
import { findOrAddRestaurants } from "./findOrAddRestaurants";
import { write } from "./transactions";
import { runUpgrades } from "./upgrades";

let server;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => server.reset());
afterAll(() => server.close());

const at = (name, metresNorth = 0) => ({ name, ...CAMPUS, lat: CAMPUS.lat + metresNorth / 111_195 });
const add = (...list) => write(server.context, (tx, now) => findOrAddRestaurants(tx, list, now));
const places = async (query) => (await server.guest.read("/places", { ...CAMPUS, ...query })).places;
const offered = async (q) => (await places({ q, kind: "restaurant" })).map(({ name }) => name);

describe("the duplicate rule", () => {
  test("a batch finds stored restaurants and its own duplicates, and keeps neighbours apart", async () => {
    const [stored] = await add(at("Joe's Pizza"));
    const found = await add(
      at("Joe's Coffee", 5),
      at("THE JOES PIZZA RESTAURANT, INC.", 95),
      at("Joe's Pizza", -105),
      at("Joe Coffee Co", 60),
    );
    expect(found.map(({ isNew }) => isNew)).toEqual([true, false, true, false]);
    expect(found[1].id).toBe(stored.id);
    expect(found[3].id).toBe(found[0].id);
    expect(await server.query("select from restaurants")).toHaveLength(3);
  });

  test("a large batch gives each its own id, and adds nothing the second time", async () => {
    const list = Array.from({ length: 1200 }, (_, number) => at(`Stall ${number}`, number * 10));
    const ids = (await add(...list)).map(({ id }) => id);
    const rows = await server.query("select id, name from restaurants");
    expect(new Map(rows.map(({ id, name }) => [id, name]))).toEqual(
      new Map(ids.map((id, number) => [id, list[number].name])),
    );
    expect(await add(...list)).toEqual(ids.map((id) => ({ id, isNew: false })));
  });

  test("two spellings at the same moment, on either side of a whole degree, share one restaurant", async () => {
    const spellings = ["Nora's", "The Nora", "Nora Restaurant", "Noras LLC"];
    await Promise.all(spellings.map((name, nth) => add({ name, lat: 42.9998 + nth * 0.00015, lng: -83 })));
    expect(await server.query("select from restaurants")).toHaveLength(1);
  });

  test("duplicates that are already stored stay two, each found by its own spelling", async () => {
    const [first, second] = await add(at("Nora's"), at("Other", 50));
    await server.query(`update restaurants set name = 'Nora Restaurant' where id = ${second.id}`);
    expect(await add(at("nora restaurant"), at("Nora's", 50))).toMatchObject([
      { id: second.id },
      { id: first.id },
    ]);
  });
});

describe("autocomplete", () => {
  test("offers a restaurant on the spot under another spelling, before a chain's other branches", async () => {
    const branches = Array.from({ length: 9 }, (_, nth) => at("Nora's Sushi", 1000 + nth * 200));
    await add(at("Nora's", 30), at("Tony's Sushi", 10), at("Sunbowl", 3000), ...branches);
    expect(await offered("NORAS SUSHI")).toEqual(["Nora's", ...Array(7).fill("Nora's Sushi")]);
    expect(await offered("Sun Bowl Kitchen")).toEqual(["Sunbowl"]);
    expect(await offered("Bella Sushi")).toEqual([]);
  });

  test("finds a far restaurant in spite of a suffix or a plural", async () => {
    await add(at("Taco Place", 90_000));
    expect(await places({ q: "The Tacos Place, Inc." })).toMatchObject([
      { name: "Taco Place", partial: false },
    ]);
  });

  test("an empty search gives the nearest restaurants, with or without deals, or else the town", async () => {
    await add(...Array.from({ length: 10 }, (_, nth) => at(`Stall ${nth}`, 1000 - nth * 100)));
    await server.query("update restaurants set suggested = false where name = 'Stall 8'");
    expect((await places({ q: "" })).map(({ name }) => name)).toEqual(
      [9, 7, 6, 5, 4, 3, 2, 1].map((nth) => `Stall ${nth}`),
    );
    expect(await places({ q: "", kind: "city" })).toMatchObject([{ kind: "city", name: "Ann Arbor, MI" }]);
    expect(await places({ q: "", kind: "city", lat: 30, lng: -140 })).toEqual([]);
    expect((await server.guest.read("/places", { q: "" })).places).toEqual([]);
  });
});

describe("time zones", () => {
  const YUMA = { name: "Desert Diner", lat: 32.7253, lng: -114.6244 };

  test.each([
    ["Yuma, AZ", YUMA, "America/Phoenix"],
    ["Columbia, KY", { lat: 37.1028, lng: -85.3064 }, "America/Chicago"],
    ["Columbus, GA", { lat: 32.461, lng: -84.9877 }, "America/New_York"],
  ])("a restaurant in %s keeps that town's time", async (_, point, timeZone) => {
    const deal = await (await server.signIn()).postDeal({ restaurant: { name: "Diner", ...point } });
    expect(deal.restaurant.timeZone).toBe(timeZone);
  });

  test("an upgrade corrects a stored restaurant, and with it On now", async () => {
    // It is 5:00 in Yuma, and 4:00 in California.
    const hours = { days: [1], from: "04:30", to: "06:00" };
    await (await server.signIn()).postDeal({ restaurant: YUMA, hours });
    const onNow = async () =>
      (await server.guest.read("/deals", { lat: YUMA.lat, lng: YUMA.lng, radius: 1, onNow: true })).sections;
    for (const table of ["restaurants", "listings"])
      await server.query(`update ${table} set time_zone = 'America/Los_Angeles'`);
    expect(await onNow()).toEqual([]);

    await server.query("delete from upgrades where name like 'time zones%'");
    await runUpgrades(server.context);
    expect(await onNow()).toMatchObject([{ restaurant: { timeZone: "America/Phoenix" } }]);
  });
});
