import { DAY_MS, HOUR_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";

const AREA = { ...CAMPUS, radius: 5 };

let server;
let poster;
let scout;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  server.clock.set("2030-01-07T12:00:00Z");
  [poster, scout] = [await server.signIn(), await server.signIn("scout@school.example")];
});

const postAt = (title, degreesNorth, fields, as = poster) =>
  as.postDeal({ title, restaurant: { name: title, ...CAMPUS, lat: CAMPUS.lat + degreesNorth }, ...fields });

test("deals to check are the nearest that are due, on today, and would pay", async () => {
  await postAt("Far", 0.02);
  await postAt("Near", 0.01);
  await postAt("Out of range", 0.2);
  await postAt("Fridays", 0, { hours: { days: [5], from: "10:00", to: "12:00" } });
  await postAt("Own", 0, {}, scout);
  const [hidden, voted] = [await postAt("Hidden", 0), await postAt("Voted", 0)];
  await scout.post("/hides", { dealId: hidden.id }).expect(204);
  const titles = async () => (await scout.read("/me/to-check", AREA)).deals.map(({ title }) => title);
  expect(await titles()).toEqual([]);

  server.clock.advance(14 * DAY_MS);
  await postAt("Fresh", 0);
  await (await server.signIn("scout+2@school.example")).vote(voted, "gone").expect(200);
  expect(await titles()).toEqual(["Near", "Far"]);
  server.clock.advance(12 * HOUR_MS);
  expect(await titles()).toEqual(["Voted", "Near", "Far"]);
});

test("top scouts counts the different people who confirmed this month, here", async () => {
  const [first, second, elsewhere] = [
    await postAt("One", 0),
    await postAt("Two", 0),
    await postAt("Away", 1),
  ];
  const scouts = await postAt("Three", 0, {}, scout);
  const [ann, bob, alias] = await Promise.all(
    ["ann", "bob", "ann+2"].map((name) => server.signIn(`${name}@a.example`)),
  );
  const confirmations = [
    [ann, first],
    [ann, second],
    [alias, first],
    [bob, elsewhere],
    [ann, scouts],
    [bob, scouts],
  ];
  for (const [voter, deal] of confirmations) await voter.vote(deal, "still").expect(200);
  await bob.vote(first, "gone").expect(200);

  const table = async (viewer = server.guest) =>
    (await viewer.read("/top-scouts", AREA)).scouts.map(({ id, confirmations }) => [id, confirmations]);
  expect(await table()).toEqual([
    [scout.id, 2],
    [poster.id, 1],
  ]);
  await ann.post("/blocks", { userId: scout.id }).expect(204);
  expect(await table(ann)).toEqual([[poster.id, 1]]);
  await server.suspend(poster.id);
  server.clock.set("2030-02-01T04:59:00Z");
  expect(await table()).toEqual([[scout.id, 2]]);
  server.clock.set("2030-02-01T05:00:00Z");
  expect(await table()).toEqual([]);
});

test("a poster learns of a confirmation and a removal, and a Gone voter of a reset", async () => {
  const deal = await poster.postDeal();
  const others = await server.signInMany(3);
  const updatesOf = async (user) => (await user.read("/me/updates")).updates;
  await scout.vote(deal, "gone").expect(200);
  expect([await updatesOf(poster), await updatesOf(scout)]).toEqual([[], []]);

  server.clock.advance(HOUR_MS);
  await others[0].vote(deal, "still").expect(200);
  const [confirmed] = await updatesOf(poster);
  expect(confirmed).toMatchObject({ kind: "confirmed", isNew: true, deal: { id: deal.id } });
  expect(await updatesOf(scout)).toMatchObject([{ kind: "voteReset", at: confirmed.at }]);
  expect((await scout.read(`/deals/${deal.id}`)).viewer).toMatchObject({ vote: "gone", voteWasReset: true });
  await poster.post("/me/updates/seen", { upTo: confirmed.at }).expect(204);
  expect(await updatesOf(poster)).toMatchObject([{ isNew: false }]);

  server.clock.advance(HOUR_MS);
  for (const voter of others) await voter.vote(deal, "gone").expect(200);
  expect(await updatesOf(poster)).toMatchObject([{ kind: "removed", isNew: true }]);
});

test("a poster learns how their appeal went, and the account's sync counts what is new", async () => {
  const [deal, moderator] = [await poster.postDeal(), await server.signInModerator()];
  const standing = async () => [
    (await poster.read(`/deals/${deal.id}`)).viewer.appeal,
    (await poster.read("/me/updates")).updates.map(({ kind }) => kind),
    (await poster.read("/me/sync")).newUpdates,
  ];
  for (const voter of await server.signInMany(3)) await voter.vote(deal, "gone").expect(200);
  expect(await standing()).toEqual([null, ["removed"], 1]);
  await poster.post("/me/updates/seen", { upTo: server.clock.now() }).expect(204);
  await poster.post(`/deals/${deal.id}/appeal`, {}).expect(204);
  expect(await standing()).toEqual(["open", ["removed"], 0]);
  expect((await scout.read(`/deals/${deal.id}`)).viewer.appeal).toBeNull();

  server.clock.advance(HOUR_MS);
  const [appeal] = (await moderator.read("/moderation/reports")).reports;
  await moderator.post(`/moderation/reports/${appeal.id}/actions`, { action: "dismiss" }).expect(204);
  expect(await standing()).toEqual(["decided", ["reviewed"], 1]);
});

test("no update brings back a deal by a blocked poster", async () => {
  const deal = await poster.postDeal();
  await scout.vote(deal, "gone").expect(200);
  await (await server.signIn()).vote(deal, "still").expect(200);
  await scout.post("/blocks", { userId: poster.id }).expect(204);
  expect((await scout.read("/me/updates")).updates).toEqual([]);
});
