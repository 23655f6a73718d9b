import { MINUTE_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";

const TACO_SPOT = { name: "Taco Spot", ...CAMPUS };
const PHOENIX = { lat: 33.45, lng: -112.07 };

let server;
let poster;
let student;
let moderator;
let deal;
let path;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  [poster, student] = await server.signInMany(2);
  moderator = await server.signInModerator();
  deal = await poster.postDeal({ title: "$2 special", restaurant: TACO_SPOT });
  path = `/restaurants/${deal.restaurant.id}`;
  server.clock.advance(MINUTE_MS);
});

const pinsAt = async (point, q) => (await server.guest.read("/deals/pins", { ...point, radius: 1, q })).pins;
const suggested = async (q) =>
  (await server.guest.read("/places", { q, kind: "restaurant" })).places.map(({ name }) => name);
const shown = async ({ id }) => (await server.guest.read(`/deals/${id}`)).deal;
const decide = ({ id }, action) => moderator.post(`/moderation/claims/${id}/actions`, { action }).expect(204);
const stateOf = async (owner) => (await owner.read("/me/claim")).claim.state;
const merge = (from, into) => moderator.post(`/moderation/restaurants/${from.id}/merge`, { into: into.id });

test("pins, search, autocomplete, town and time zone follow a moderator's correction", async () => {
  const { body } = await moderator.patch(path, { name: "Burrito Barn", ...PHOENIX }).expect(200);
  expect(body.restaurant).toMatchObject({ address: "Phoenix, AZ", timeZone: "America/Phoenix" });
  expect(await pinsAt(CAMPUS)).toEqual([]);
  expect(await pinsAt(PHOENIX, "barn")).toMatchObject([{ name: "Burrito Barn", ...PHOENIX }]);
  expect([await suggested("taco spot"), await suggested("burrito")]).toEqual([[], ["Burrito Barn"]]);
  expect((await moderator.patch(path, { lat: 1 }).expect(400)).body.error.field).toBe("lng");
});

test("a poster corrects a restaurant that they added, until someone else posts there", async () => {
  const canCorrect = async () => (await poster.read(`/deals/${deal.id}`)).viewer.canCorrectRestaurant;
  await student.patch(path, { name: "Mine" }).expect(403);
  await poster.patch(path, { name: "Taco Stop" }).expect(200);
  await poster.patch(path, { menuUrl: "spam.example" }).expect(403);
  expect(await canCorrect()).toBe(true);

  await student.postDeal({ restaurantId: deal.restaurant.id });
  expect(await canCorrect()).toBe(false);
  await poster.patch(path, { name: "Taco Top" }).expect(403);
  await poster.delete(`/deals/${deal.id}`).expect(204);
  await student.patch(path, { name: "Mine" }).expect(403);
});

test("a correction never makes a second copy of a restaurant", async () => {
  await student.postDeal({ restaurant: { name: "Noodle Den", ...CAMPUS } });
  expect((await poster.patch(path, { name: "The Noodle Den" }).expect(409)).body.error.code).toBe(
    "same_restaurant",
  );
});

test("a typed address fills in for a missing one, and replaces no other", async () => {
  for (const address of ["1 Main St", "2 Elm St"])
    await student.postDeal({ restaurant: { ...TACO_SPOT, address } });
  expect((await shown(deal)).restaurant.address).toBe("1 Main St");
});

test("a name leaves autocomplete with its only deal, whether that or its poster's account is deleted", async () => {
  await student.postDeal({ restaurant: { name: "Rude Name", ...CAMPUS } });
  await poster.delete(`/deals/${deal.id}`).expect(204);
  await student.delete("/me").expect(204);
  expect([await suggested("taco spot"), await suggested("rude name")]).toEqual([[], []]);
});

test("a merge moves the deals, and old links, ids and names lead to the kept restaurant", async () => {
  const kept = (await student.postDeal({ restaurant: { name: "Taqueria", ...PHOENIX } })).restaurant;
  const first = (await student.postDeal({ restaurant: { name: "Tako Spot", lat: 42, lng: -83 } })).restaurant;
  await merge(first, deal.restaurant).expect(200);
  await merge(deal.restaurant, kept).expect(200);
  await merge(kept, first).expect(400);

  await student.postDeal({ restaurantId: first.id });
  await student.postDeal({ restaurant: TACO_SPOT });
  expect(await pinsAt(CAMPUS)).toEqual([]);
  expect(await pinsAt(PHOENIX, "taqueria")).toMatchObject([{ restaurantId: kept.id, count: 5 }]);
  const linked = await server.guest.read(`/restaurants/${first.id}/deals`);
  expect([linked.restaurant, linked.deals.length, await suggested("taco spot")]).toEqual([kept, 5, []]);
});

test("a merge brings the owner along, and refuses to choose between two", async () => {
  const [owner, rival] = [await server.signInOwner(), await server.signInOwner()];
  await merge({ id: owner.user.restaurantId }, deal.restaurant).expect(200);
  expect((await owner.read("/me/claim")).claim).toMatchObject({ state: "pending", restaurant: TACO_SPOT });
  await merge({ id: rival.user.restaurantId }, deal.restaurant).expect(409);
});

test("only a confirmed owner corrects their restaurant and ends others' deals there", async () => {
  const owner = await server.signInOwner(TACO_SPOT);
  const elsewhere = await poster.postDeal();
  await owner.patch(path, { address: "1 Main St" }).expect(403);
  await owner.post(`/deals/${deal.id}/end`).expect(403);

  await decide(owner, "confirm");
  await owner.patch(path, { address: "1 Main St" }).expect(200);
  await owner.post(`/deals/${elsewhere.id}/end`).expect(403);
  await owner.post(`/deals/${deal.id}/end`).expect(200);
  await poster.patch(`/deals/${deal.id}`, { expiresAt: "2031-01-01T00:00:00Z" }).expect(200);
  expect(await shown(deal)).toMatchObject({
    status: "removed",
    endedBy: "restaurant",
    restaurant: { address: "1 Main St", ownerConfirmed: true },
  });
});

test("a second claimant learns before any mail that it is taken, disputes it, and can be given it", async () => {
  const impostor = await server.signInOwner({ ...TACO_SPOT, menuUrl: "https://scam.example/" });
  const official = await impostor.postDeal({ restaurantId: deal.restaurant.id });
  const given = { address: "1 Main St", menuUrl: "https://taco.example/menu" };
  const signUp = { email: "real@taco.example", role: "restaurant", restaurant: { ...TACO_SPOT, ...given } };
  expect((await server.guest.post("/auth/email-link", signUp).expect(409)).body.error.code).toBe(
    "restaurant_owned",
  );
  expect(await server.query("select from sign_in_links")).toEqual([]);

  server.clock.advance(MINUTE_MS);
  await server.guest.post("/auth/email-link", { ...signUp, dispute: "I own it" }).expect(202);
  const token = (await server.newestLink(signUp.email)).searchParams.get("token");
  const session = (await server.guest.post("/auth/email-link/verify", { token }).expect(200)).body;
  const real = server.withToken(session.token);
  await real.post("/deals", await real.draft({ restaurantId: deal.restaurant.id })).expect(403);
  expect((await moderator.read("/moderation/claims", { show: "undecided" })).claims).toMatchObject([
    { state: "disputed", note: "I own it", claimant: { email: signUp.email }, ...given },
    { state: "pending", claimant: { id: impostor.id }, menuUrl: "https://scam.example/" },
  ]);

  await decide(session.user, "confirm");
  expect([await stateOf(real), await stateOf(impostor)]).toEqual(["confirmed", "released"]);
  expect(await shown(official)).toMatchObject({ official: false, restaurant: given });
  expect((await real.postDeal({ restaurantId: deal.restaurant.id })).official).toBe(true);
  await decide(session.user, "release");
  expect((await real.read("/me")).user.restaurantId).toBeNull();
  expect((await shown(official)).restaurant.menuUrl).toBeNull();
  await decide(session.user, "confirm");
  await real.patch(path, { menuUrl: "https://taco.example/new" }).expect(200);
  await decide(session.user, "confirm");
  expect((await shown(official)).restaurant).toMatchObject({ ...given, menuUrl: "https://taco.example/new" });
});

test("a name that only a claim vouched for leaves autocomplete with that claim", async () => {
  const owner = await server.signInOwner({ name: "Rude Name" });
  await decide(owner, "release");
  expect(await suggested("rude")).toEqual([]);
  await decide(owner, "confirm");
  expect(await suggested("rude")).toEqual(["Rude Name"]);
  await owner.delete("/me").expect(204);
  expect(await suggested("rude")).toEqual([]);
});

test("moderators see the restaurant's name as it was reported, after its poster changes it", async () => {
  await student.report(deal).expect(204);
  await poster.patch(path, { name: "Nice Name" }).expect(200);
  expect((await moderator.read("/moderation/queue")).deals).toMatchObject([
    { current: { restaurant: { name: "Nice Name" } }, reports: [{ asReported: { restaurant: TACO_SPOT } }] },
  ]);
});
