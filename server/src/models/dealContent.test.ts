import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";

let server;
let scout;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  scout = await server.signIn();
});

const edit = async ({ id }, changes) => (await scout.patch(`/deals/${id}`, changes).expect(200)).body.deal;

async function titles(query) {
  const { sections } = await server.guest.read("/deals", { ...CAMPUS, radius: 5, ...query });
  return sections.flatMap(({ deals }) => deals.map(({ title }) => title));
}

test("a price follows the title until its poster corrects it", async () => {
  const deal = await scout.postDeal({ title: "2 for $6 tacos" });
  expect(deal.priceCents).toBe(600);
  expect((await edit(deal, { title: "75¢ wings" })).priceCents).toBe(75);
  expect((await edit(deal, { priceCents: 750 })).priceCents).toBe(750);
  expect((await edit(deal, { title: "80¢ wings" })).priceCents).toBe(750);
  expect((await edit(deal, { priceCents: null })).priceCents).toBeNull();
  expect((await scout.postDeal({ title: "$5 cover waived", priceCents: null })).priceCents).toBeNull();
});

test("windows and categories are stored in one form", async () => {
  const late = { days: [5], from: "21:00", to: "23:00", untilClose: true };
  const early = { days: [1], from: "16:00", to: "18:00" };
  const deal = await scout.postDeal({ category: "food", alsoCategory: "food", moreHours: [late, early] });
  expect(deal).toMatchObject({ alsoCategory: null, hours: { ...late, to: "02:00" }, moreHours: [early] });
  expect(await edit(deal, { hours: null })).toMatchObject({ hours: null, moreHours: [] });
});

test("hours that never come before the end are refused, in a post and in an edit", async () => {
  const hours = { days: [4], from: "17:00", to: "19:00" };
  const wednesday = "2030-01-09T20:00:00Z";
  const deal = await scout.postDeal({ hours });
  const draft = {
    photoKey: deal.photoKey,
    title: "Tacos",
    category: "food",
    restaurantId: deal.restaurant.id,
  };
  for (const request of [
    scout.post("/deals", { ...draft, hours, expiresAt: wednesday }),
    scout.patch(`/deals/${deal.id}`, { expiresAt: wednesday }),
  ]) {
    expect((await request.expect(400)).body.error.field).toBe("hours");
  }
});

test("what $8 buys on Thursday, cheapest first, and what its pin says", async () => {
  const restaurant = { name: "The Brass Oak", ...CAMPUS };
  const on = (day) => ({ days: [day], from: "17:00", to: "19:00" });
  await scout.postDeal({ restaurant, title: "$2 tacos", hours: on(2), moreHours: [on(4)] });
  await scout.postDeal({ restaurant, title: "$8 burger" });
  await scout.postDeal({ restaurant, title: "$9 steak", hours: on(4) });
  await scout.postDeal({ restaurant, title: "$1 wings", hours: on(3) });
  await scout.postDeal({ restaurant, title: "$3 drafts", category: "alcohol" });
  await scout.postDeal({
    restaurant,
    title: "Half off apps and pints",
    category: "alcohol",
    alsoCategory: "food",
  });

  const query = { day: 4, maxPriceCents: 800, sort: "cheapest" };
  expect(await titles(query)).toEqual(["$2 tacos", "$3 drafts", "$8 burger"]);
  expect(await titles({ day: 4, hideAlcohol: true, sort: "cheapest" })).toEqual([
    "$2 tacos",
    "$8 burger",
    "$9 steak",
    "Half off apps and pints",
  ]);
  expect(await titles({ category: "food" })).toContain("Half off apps and pints");
  const { pins } = await server.guest.read("/deals/pins", { ...CAMPUS, radius: 5 });
  expect(pins).toMatchObject([
    { offer: "$3 drafts", category: "alcohol", isOnNow: true, lowestPriceCents: 100 },
  ]);
});
