import { CAMPUS } from "../../testing/client";
import { addCampus, addRestaurant, at, importMapInto, smallMap, square } from "../../testing/maps";
import { startTestServer } from "../../testing/testServer";
import { findAddress } from "./landmarks";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const find = async (q, query = {}) => (await server.guest.read("/places", { q, ...query })).places;

describe("restaurants", () => {
  beforeEach(() => server.reset());

  const ADDRESS = { "addr:housenumber": "12", "addr:street": "College Avenue" };
  const HERE = at(0.01, -0.01);
  const pick = (name) => find(name, { kind: "restaurant" });
  const read = async (id) => (await server.guest.read(`/restaurants/${id}/deals`)).restaurant;
  function load(...restaurants) {
    const file = smallMap();
    for (const restaurant of restaurants) addRestaurant(file, ...restaurant);
    return importMapInto(server, file);
  }

  test("every named place that sells food can be picked, and has no pin", async () => {
    const file = smallMap();
    addRestaurant(file, "Huron Tacos", { ...ADDRESS, website: "hurontacos.example/menu" });
    addRestaurant(file, "Huron Tap", { amenity: "bar", website: "javascript:alert(1)" });
    file.node(at(0.1, 0), { shop: "bakery", name: "Huron Bread" });
    file.area(square(0.2, 0.1, 0.01), { building: "yes", shop: "supermarket", name: "Huron Foods" });
    file.node(at(0.1, 0.1), { amenity: "bank", name: "Huron Savings" });
    file.node(at(0.1, 0.2), { amenity: "cafe" });
    addRestaurant(file, "Huron Outside", {}, at(2, 2));
    expect(await importMapInto(server, file)).toEqual({ added: 4, known: 0, dropped: 0 });

    const restaurants = await Promise.all(
      (await pick("huron")).map(({ restaurantId }) => read(restaurantId)),
    );
    expect(restaurants.sort((a, b) => a.name.localeCompare(b.name))).toMatchObject([
      { name: "Huron Bread", address: "Ann Arbor, MI", timeZone: "America/Detroit" },
      { name: "Huron Foods", lat: expect.closeTo(at(0.2, 0.1).lat, 4) },
      {
        name: "Huron Tacos",
        ...HERE,
        address: "12 College Avenue",
        menuUrl: "https://hurontacos.example/menu",
      },
      { name: "Huron Tap", menuUrl: null },
    ]);
    expect((await server.guest.read("/deals/pins", { ...CAMPUS, radius: 5 })).pins).toEqual([]);
  });

  test("one joins its duplicate, and fills in only an address that nobody typed", async () => {
    const poster = await server.signIn();
    const bare = await poster.postDeal({ restaurant: { name: "joes pizza", ...at(0, 0) } });
    const typed = await poster.postDeal({
      restaurant: { name: "Pho 9", ...at(0, 0), address: "Behind the bank" },
    });
    expect(await load(["Joe's Pizza", ADDRESS], ["Pho 9", ADDRESS])).toMatchObject({ added: 0, known: 2 });
    expect(await read(bare.restaurant.id)).toEqual({ ...bare.restaurant, address: "12 College Avenue" });
    expect(await read(typed.restaurant.id)).toEqual(typed.restaurant);
  });

  test("what an owner set stays", async () => {
    const set = { address: "1 Owner Way", menuUrl: "https://owner.example/" };
    const { user } = await server.signInOwner({ name: "Taco Spot", ...HERE, ...set });
    await load(["Taco Spot", { ...ADDRESS, website: "https://map.example/" }]);
    expect(await read(user.restaurantId)).toMatchObject(set);
  });

  test("the same file again changes nothing", async () => {
    const restaurants = [["Taco Spot", ADDRESS], ["Taco Spot", {}, at(0.02, 0)], ["Pho 9"]];
    expect(await load(...restaurants)).toMatchObject({ added: 2 });
    const before = await server.query("select * from restaurants order by id");
    expect(await load(...restaurants)).toMatchObject({ added: 0, dropped: 0 });
    expect(await server.query("select * from restaurants order by id")).toEqual(before);
  });

  test("a newer file updates and drops restaurants, but none that has a deal", async () => {
    await load(["Taco Spot"], ["Old Diner"], ["Pho 9"], ["Bagel Barn"]);
    const [{ restaurantId }] = await pick("Taco Spot");
    const deal = await (await server.signIn()).postDeal({ restaurantId });
    await load(["New Diner"], ["Pho 9", ADDRESS], ["Bagel Barn", {}, at(0.2, 0.2)]);

    expect((await server.guest.read(`/deals/${deal.id}`)).deal).toMatchObject({
      status: "active",
      restaurant: deal.restaurant,
    });
    expect(await pick("Diner")).toMatchObject([{ name: "New Diner" }]);
    expect(await pick("Pho")).toMatchObject([{ address: "12 College Avenue" }]);
    expect(await pick("Bagel")).toMatchObject([at(0.2, 0.2)]);
  });

  test("corrections and merges stay, and nothing comes back under its old name", async () => {
    const restaurants = [["Tako Hut"], ["Pho 9"], ["Saigon Nine"]];
    await load(...restaurants);
    const idOf = async (name) => (await pick(name))[0].restaurantId;
    const [hut, kept, merged] = await Promise.all(restaurants.map(([name]) => idOf(name)));
    const moderator = await server.signInModerator();
    await moderator.patch(`/restaurants/${hut}`, { name: "Maya Cantina", ...at(0.2, 0.2) }).expect(200);
    await moderator.post(`/moderation/restaurants/${merged}/merge`, { into: kept }).expect(200);

    const before = await server.query("select * from restaurants order by id");
    await load(...restaurants.map(([name]) => [name, ADDRESS]));
    await load();
    expect(await server.query("select * from restaurants order by id")).toEqual(before);
  });

  test("a name that left autocomplete stays out, even after a file without it", async () => {
    await load(["Rude Name"]);
    await server.query("update restaurants set suggested = false");
    await load();
    await load(["Rude Name"]);
    expect(await pick("Rude Name")).toEqual([]);
  });
});

describe("landmarks", () => {
  const UNIVERSITY = "University of Michigan, Huron Valley";
  const addHouse = (file, number, street, point) =>
    file.node(point, { "addr:housenumber": number, "addr:street": street });

  beforeAll(async () => {
    await server.reset();
    const file = smallMap();
    addCampus(file, UNIVERSITY, { short_name: "Michigan-Huron", alt_name: "Big Blue;The Valley" });
    file.area(square(0.05, 0.1, 0.01), { building: "yes", name: "Davis Hall" });
    file.area(square(0.2, -0.1, 0.01), { building: "yes", name: "Davis Motors" });
    file.area(square(-0.05, 0.1, 0.01), { building: "yes", name: "Bacon Hall" });
    file.area(square(0.2, 0.2, 0.01), { building: "dormitory", name: "Unit 1" });
    file.node(at(-0.2, -0.2), { amenity: "college", name: "Acme Barber College" });
    addHouse(file, "210;212", "College Avenue", at(0.1, -0.01));
    addHouse(file, "40", "North Fourth Street", at(-0.1, 0.01));
    addHouse(file, "40", "South Fourth Street", at(-0.1, -0.01));
    await importMapInto(server, file);

    const second = smallMap({ east: 8, street: "Cross Street" });
    addCampus(second, "Rice University", {}, [8, 0.15]);
    await importMapInto(server, second);
  });

  test.each([
    [UNIVERSITY, UNIVERSITY],
    ["michigan huron", UNIVERSITY],
    ["big blue", UNIVERSITY],
    ["UMHV", UNIVERSITY],
    ["U.M. Huron Valley", UNIVERSITY],
    ["rice", "Rice University"],
    ["acme barber", "Acme Barber College"],
    ["davis hall", "Davis Hall"],
    ["Davis Hall, UMHV", "Davis Hall"],
    ["davis hall ann arbor", "Davis Hall"],
    ["unit 1", "Unit 1"],
    ["college ave", "College Avenue"],
    ["212 College Ave.", "212 College Avenue"],
    ["210 college avenue, Suite 4, Ann Arbor, Michigan 48104", "210 College Avenue"],
    ["210 college av ann arbor mi 48104", "210 College Avenue"],
    ["40 N 4th St", "40 North Fourth Street"],
  ])("%s is %s", async (q, name) => {
    expect((await find(q))[0]).toMatchObject({ kind: "landmark", name, partial: false });
  });

  test.each([
    ["univ of mich", UNIVERSITY],
    ["u of m", UNIVERSITY],
    ["900 College Ave", "College Avenue"],
    ["230 College Ave", "212 College Avenue"],
  ])("%s suggests %s", async (q, name) => {
    expect(await find(q, { kind: "landmark" })).toMatchObject([{ name, partial: true }]);
  });

  test.each(["Ann Arbor", "Davis Motors", "210", "210 College Ave, Lansing", "'&!:*"])(
    "%s is none",
    async (q) => expect(await find(q, { kind: "landmark" })).toEqual([]),
  );

  test("a town comes before a hall of its name, and other kinds can leave landmarks out", async () => {
    expect((await find("davis")).slice(0, 2)).toMatchObject([
      { name: "Davis, CA" },
      { name: "Davis Hall", address: UNIVERSITY, lat: expect.closeTo(at(0.05, 0.1).lat, 4) },
    ]);
    expect(await find("UMHV", { kind: "city,zip" })).toEqual([]);
  });

  test("in a search that may be for food, only a whole name is a landmark", async () => {
    const strictly = async (q) => (await find(q, { kind: "landmark", strict: true })).map(({ name }) => name);
    expect(await strictly("bacon")).toEqual([]);
    expect(await strictly("bacon hall")).toEqual(["Bacon Hall"]);
    expect(await strictly("davis")).toEqual(["Davis Hall"]);
  });

  test("the app is told of each map's largest campus", async () => {
    const { campuses } = await server.guest.read("/app-settings");
    expect(campuses.map(({ name }) => name)).toEqual(["Rice University", UNIVERSITY]);
  });

  test.each([
    ["212 College Ave, Ann Arbor, MI", ["212 College Avenue"]],
    ["Davis Hall", ["Davis Hall"]],
    ["40 Fourth St", ["40 North Fourth Street", "40 South Fourth Street"]],
    ["214 College Ave", []],
    ["212 Coll", []],
    ["College Avenue", []],
  ])("the address %s is exactly %j", async (text, names) => {
    expect((await findAddress(server.context.db, text)).map(({ name }) => name)).toEqual(names);
  });

  test("an overlapping file repeats none", async () => {
    const file = smallMap({ east: 0.1 });
    addCampus(file, UNIVERSITY);
    addHouse(file, "210", "College Avenue", at(0.1, -0.01));
    await importMapInto(server, file);
    expect(await find("UMHV", { kind: "landmark" })).toHaveLength(1);
    expect(await find("210 College Ave", { kind: "landmark" })).toHaveLength(1);
    expect(await find("Davis Hall", { kind: "landmark" })).toEqual([]);
  });
});
