import { readdir } from "node:fs/promises";

import { HOUR_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";

let server;
let poster;
let moderator;
let students;
let deal;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  [poster, ...students] = await server.signInMany(6);
  moderator = await server.signInModerator();
  deal = await poster.postDeal({ description: "Rude words" });
});

const queue = async () => (await moderator.read("/moderation/reports")).reports;
const act = (report, action, others = []) =>
  moderator.post(`/moderation/reports/${report.id}/actions`, {
    action,
    reportIds: others.map(({ id }) => id),
  });
const isListed = async () =>
  (await server.guest.read("/deals/pins", { ...CAMPUS, radius: 1 })).pins.length > 0;
const statusesAt = (path) =>
  Promise.all(
    [server.guest, students[0], poster, moderator].map(async (client) => (await client.get(path)).status),
  );

test("the queue is oldest first, flags what is over 24 hours old, and ignores blocks", async () => {
  await students[0].report(deal, "first").expect(204);
  server.clock.advance(HOUR_MS);
  await students[1].report(deal, " ").expect(204);
  await students[0].report(deal, "reworded").expect(204);
  await moderator.post("/blocks", { userId: poster.id }).expect(204);
  server.clock.advance(24 * HOUR_MS);
  expect(await queue()).toMatchObject([
    { note: "reworded", overdue: true, deal: { id: deal.id } },
    { note: null, overdue: false },
  ]);
});

test("five people hold a deal, one cannot, and only dismissing all their reports frees it", async () => {
  await students[0].put(`/favorites/${deal.id}`).expect(204);
  for (let time = 0; time < 5; time++) await students[0].report(deal).expect(204);
  expect(await isListed()).toBe(true);
  await Promise.all(students.slice(1).map((student) => student.report(deal).expect(204)));

  expect(await isListed()).toBe(false);
  expect(await statusesAt(`/deals/${deal.id}`)).toEqual([404, 404, 200, 200]);
  expect(await statusesAt(`/photos/${deal.photoKey}?size=thumb`)).toEqual([404, 404, 200, 200]);
  await students[0].vote(deal, "still").expect(404);
  await students[0].delete(`/deals/${deal.id}`).expect(404);
  await students[0].put(`/favorites/${deal.id}`).expect(204);
  await students[4].post("/hides", { dealId: deal.id }).expect(204);
  for (const path of ["/favorites", `/deals/lookup?ids=${deal.id}`])
    expect((await students[0].read(path)).deals).toEqual([]);
  expect((await poster.patch(`/deals/${deal.id}`, { title: "Edited" }).expect(200)).body.deal.held).toBe(
    true,
  );
  expect(await isListed()).toBe(false);

  const [first, second, ...rest] = await queue();
  await act(first, "dismiss").expect(204);
  expect([(await queue()).length, await isListed()]).toEqual([4, false]);
  await act(second, "dismiss", rest).expect(204);
  await act(rest[0], "remove").expect(409);
  expect([await queue(), await isListed()]).toEqual([[], true]);
});

test("a removed deal keeps its photo and description from outsiders until it is restored", async () => {
  await poster
    .patch(`/deals/${deal.id}`, { expiresAt: new Date(server.clock.now().getTime() + HOUR_MS) })
    .expect(200);
  await students[0].vote(deal, "gone").expect(200);
  for (const student of students.slice(0, 2)) await student.report(deal).expect(204);
  await act((await queue())[0], "remove", await queue()).expect(204);

  const seenBy = async (client) => (await client.read(`/deals/${deal.id}`)).deal;
  expect([await queue(), await isListed()]).toEqual([[], false]);
  expect(await seenBy(students[0])).toMatchObject({
    status: "removed",
    endedBy: "moderator",
    photoKey: null,
    description: null,
  });
  expect(await seenBy(poster)).toMatchObject({ photoKey: deal.photoKey, description: "Rude words" });
  expect(await statusesAt(`/photos/${deal.photoKey}`)).toEqual([404, 404, 200, 200]);
  await poster.get(`/photos/${deal.photoKey}`).expect("Cache-Control", "no-store");
  expect((await poster.read("/me")).user.points).toBe(25);
  expect((await moderator.read("/moderation/deals")).deals).toMatchObject([{ id: deal.id }]);

  server.clock.advance(2 * HOUR_MS);
  await moderator.post(`/moderation/deals/${deal.id}/restore`).expect(204);
  expect(await seenBy(server.guest)).toMatchObject({
    status: "active",
    goneCount: 0,
    expiresAt: null,
    description: "Rude words",
  });
  expect([(await moderator.read("/moderation/deals")).deals, await isListed()]).toEqual([[], true]);
});

test("a suspension leaves the reports open, and can be lifted", async () => {
  const spare = await poster.postDeal();
  await students[0].report(deal).expect(204);
  await act((await queue())[0], "suspend").expect(204);
  expect(await queue()).toMatchObject([{ posterSuspended: true }]);
  expect((await moderator.read("/moderation/users")).users).toMatchObject([{ id: poster.id }]);
  expect((await poster.patch(`/deals/${deal.id}`, { title: "Edited" }).expect(403)).body.error.code).toBe(
    "suspended",
  );
  await poster.delete(`/deals/${spare.id}`).expect(204);

  await moderator.post(`/moderation/users/${poster.id}/unsuspend`).expect(204);
  expect((await poster.read("/me")).user.suspended).toBe(false);
});

test("a moderator cannot lock themself out", async () => {
  await students[0].report(await moderator.postDeal()).expect(204);
  await act((await queue())[0], "suspend").expect(409);
});

test("the settings decide who moderates, on each request", async () => {
  server.context.settings.moderatorEmails = [poster.user.email];
  await moderator.get("/moderation/reports").expect(403);
  expect((await poster.read("/me")).user.role).toBe("moderator");
});

test("a restaurant whose last deal a moderator removed is not suggested until it has one again", async () => {
  const restaurant = { name: "Rude Name", ...CAMPUS };
  const suggestions = async () => (await server.guest.read("/places", { q: "rude name" })).places.length;
  const posted = [await poster.postDeal({ restaurant }), await poster.postDeal({ restaurant })];
  for (const [index, offensive] of posted.entries()) {
    await students[0].report(offensive).expect(204);
    await act((await queue())[0], "remove").expect(204);
    expect(await suggestions()).toBe(1 - index);
  }
  await moderator.post(`/moderation/deals/${posted[0].id}/restore`).expect(204);
  expect(await suggestions()).toBe(1);
});

test("the address from a claim shows only while its owner is in good standing", async () => {
  const { id } = await poster.postDeal({
    restaurant: { name: "Taco Spot", ...CAMPUS, address: "1 Main St" },
  });
  const addresses = async () => [
    (await server.guest.read(`/deals/${id}`)).deal.restaurant.address,
    (await server.guest.read("/places", { q: "taco spot" })).places[0].address,
  ];
  const claimant = await server.signInOwner({ name: "Taco Spot", address: "Closed" });
  expect(await addresses()).toEqual(["Closed", "Closed"]);
  await server.suspend(claimant.id);
  expect(await addresses()).toEqual(["1 Main St", "1 Main St"]);
});

const cards = async () => (await moderator.read("/moderation/queue")).deals;
const logged = async () => (await moderator.read("/moderation/log")).entries;
const isOnDisk = async (photoKey) =>
  (await readdir(server.context.photos.folder)).some((name) => name.startsWith(photoKey));

test("the queue has one card for each deal, and a decision reaches no other deal's reports", async () => {
  const other = await poster.postDeal();
  for (const [student, reported] of [
    [0, deal],
    [1, other],
    [2, deal],
  ]) {
    server.clock.advance(HOUR_MS);
    await students[student].post("/reports", { dealId: reported.id, reason: "wrong" }).expect(204);
  }
  const [first, second] = await cards();
  expect([first, second]).toMatchObject([
    { current: { id: deal.id }, reports: [{ reason: "wrong", asReported: null }, {}] },
    { current: { id: other.id }, reports: [{}] },
  ]);
  await act(first.reports[0], "dismiss", [...first.reports, ...second.reports]).expect(204);
  expect(await cards()).toEqual([second]);
});

test("a decision on a report's old words does not close the report that replaced it", async () => {
  for (const student of students.slice(0, 2)) await student.report(deal, "Old words").expect(204);
  await poster.patch(`/deals/${deal.id}`, { description: "Kind words" }).expect(200);
  const [replaced, other] = await queue();
  await students[0].report(deal, "New words").expect(204);

  await act(replaced, "dismiss", [other]).expect(404);
  await act(other, "dismiss", [replaced]).expect(204);
  expect(await queue()).toMatchObject([{ note: "New words", deal: { description: "Rude words" } }]);
});

test("an owner goes by the restaurant's name in blocks, the queue, suspensions and the log", async () => {
  const owner = await server.signInOwner({ name: "Corner Diner" });
  await students[0].report(await owner.postDeal({ restaurant: null })).expect(204);
  await students[0].post("/blocks", { userId: owner.id }).expect(204);
  await act((await queue())[0], "suspend").expect(204);

  const named = { id: owner.id, displayName: "Corner Diner" };
  expect((await students[0].read("/blocks")).users).toEqual([named]);
  expect((await moderator.read("/moderation/users")).users).toEqual([named]);
  expect(await cards()).toMatchObject([{ posterName: "Corner Diner" }]);
  await moderator.post(`/moderation/claims/${owner.id}/actions`, { action: "confirm" }).expect(204);
  expect(await logged()).toMatchObject([
    { action: "confirmClaim", claimantEmail: owner.user.email },
    { action: "suspend", user: named, claimantEmail: null },
  ]);
});

test("moderators see a deal as it was reported, after an edit and after its deletion", async () => {
  await students[0].report(deal).expect(204);
  const photoKey = await poster.newPhotoKey();
  await poster.patch(`/deals/${deal.id}`, { description: "Kind words", photoKey }).expect(200);
  expect(await cards()).toMatchObject([
    { current: { photoKey }, reports: [{ asReported: { description: "Rude words" } }] },
  ]);
  await poster.delete(`/deals/${deal.id}`).expect(204);

  expect(await cards()).toMatchObject([{ dealId: deal.id, current: null }]);
  const [report] = await queue();
  expect(report.deal).toMatchObject({ id: deal.id, description: "Rude words", photoKey: deal.photoKey });
  expect(await statusesAt(`/photos/${deal.photoKey}`)).toEqual([404, 404, 404, 200]);
  expect(await isOnDisk(photoKey)).toBe(false);
  await act(report, "suspend").expect(204);
  expect((await poster.read("/me")).user.suspended).toBe(true);
  await act(report, "remove").expect(204);
  expect([await queue(), await isOnDisk(deal.photoKey)]).toEqual([[], false]);
});

test("deleting an account removes its reported copies too", async () => {
  await students[0].report(deal).expect(204);
  await poster.delete(`/deals/${deal.id}`).expect(204);
  await poster.delete("/me").expect(204);
  expect([await server.query("select from reports"), await isOnDisk(deal.photoKey)]).toEqual([[], false]);
});

test("a poster can appeal a removal once, and a restore grants it", async () => {
  const appeal = () => poster.post(`/deals/${deal.id}/appeal`, { note: "It runs on Tuesdays" });
  const canAppeal = async () => (await poster.read(`/deals/${deal.id}`)).viewer.canAppeal;
  const voteOut = () =>
    Promise.all(students.slice(0, 3).map((voter) => voter.vote(deal, "gone").expect(200)));
  await voteOut();
  expect(await canAppeal()).toBe(true);
  await appeal().expect(204);
  expect(await queue()).toMatchObject([{ reason: "appeal", note: "It runs on Tuesdays" }]);
  await moderator.post(`/moderation/deals/${deal.id}/restore`).expect(204);
  expect([await queue(), await isListed()]).toEqual([[], true]);
  await voteOut();
  expect([await canAppeal(), (await appeal().expect(409)).body.error.code]).toEqual([
    false,
    "already_appealed",
  ]);
});

test("each of a moderator's actions is recorded, and keeps nothing of a deleted account", async () => {
  await students[0].report(deal).expect(204);
  const [report] = await queue();
  await moderator.patch(`/deals/${deal.id}`, { title: "$4 tacos" }).expect(200);
  await act(report, "suspend").expect(204);
  await act(report, "remove").expect(204);
  await act(report, "remove").expect(409);
  await moderator.post(`/moderation/deals/${deal.id}/restore`).expect(204);
  await moderator.post(`/moderation/users/${poster.id}/unsuspend`).expect(204);

  const entries = (await logged()).toReversed();
  expect(entries.map(({ action }) => action)).toEqual([
    "correctDeal",
    "suspend",
    "remove",
    "restore",
    "unsuspend",
  ]);
  expect(entries[0]).toMatchObject({
    moderator: { id: moderator.id },
    createdAt: server.clock.now().toISOString(),
    deal: { title: "$4 tacos" },
    user: { id: poster.id },
  });
  await poster.delete("/me").expect(204);
  expect(await logged()).toMatchObject(entries.map(() => ({ deal: null, user: null })));
});
