import { DAY_MS, HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";

let server;
let poster;
let moderator;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  [poster, moderator] = [await server.signIn(), await server.signInModerator()];
});

const KINDS = { g: "gone", s: "still" };
const pointsOf = async (client) => (await client.read("/me")).user.points;
const detailOf = (deal, client = server.guest) => client.read(`/deals/${deal.id}`);
const fromNow = (ms) => new Date(server.clock.now().getTime() + ms).toISOString();
const restore = (deal) => moderator.post(`/moderation/deals/${deal.id}/restore`).expect(204);

describe("worked sequences", () => {
  // "Ag1" is A voting Gone at hour 1, "!" a vote refused with 409, and "-A" is A deleting their account.
  test.each([
    ["Ag0 Bg1 Cg2", 3, "removed", { A: 10, B: 10, C: 10 }],
    ["Ag0 Bg1 Cs2", 0, "active", { A: 10, B: 10, C: 10 }],
    ["Ag0 Ag1", 1, "active", { A: 10 }],
    ["Ag0 As1", 0, "active", { A: 10 }],
    ["As0 Ag1", 1, "active", { A: 10 }],
    ["Ag0 Ag13 Ag26", 1, "active", { A: 30 }],
    ["Ag0 Bg1 Cs2 Cg3", 1, "active", { A: 10, B: 10, C: 10 }],
    ["Ag0 Bs1 Ag2", 1, "active", { A: 10, B: 10 }],
    ["As0 As11.5 As12.5", 0, "active", { A: 10 }],
    ["As0 As11 As23", 0, "active", { A: 20 }],
    ["Ag0 Bg1 Cg2 Ds3!", 3, "removed", { D: 0 }],
    ["Ag0 Bg1 -A", 1, "active", { B: 10 }],
    ["Ag0 Bg1 Cg2 -C", 2, "removed", { A: 10, B: 10 }],
    ["Ag0 Bg1 Cs2 Dg3 -C", 1, "active", { A: 10, B: 10, D: 10 }],
    ["Ag0 Bg1 Cg2 restore Ag4", 1, "active", { A: 10, B: 10, C: 10 }],
    ["expiry-at-2 Ag0 Bs3!", 1, "expired", { A: 10, B: 0 }],
  ])("%s", async (sequence, goneCount, status, points) => {
    const [A, B, C, D] = await server.signInMany(4);
    const voters = { A, B, C, D };
    const start = server.clock.now().getTime();
    const deal = await poster.postDeal();
    for (const step of sequence.split(" ")) {
      if (step === "restore") await restore(deal);
      else if (step === "expiry-at-2")
        await poster.patch(`/deals/${deal.id}`, { expiresAt: fromNow(2 * HOUR_MS) }).expect(200);
      else if (step.startsWith("-")) await voters[step[1]].delete("/me").expect(204);
      else {
        server.clock.set(new Date(start + parseFloat(step.slice(2)) * HOUR_MS));
        await voters[step[0]].vote(deal, KINDS[step[1]]).expect(step.endsWith("!") ? 409 : 200);
      }
    }
    expect((await detailOf(deal)).deal).toMatchObject({ goneCount, status });
    const { pins } = await server.guest.read("/deals/pins", { ...CAMPUS, radius: 1 });
    expect(pins).toHaveLength(status === "active" ? 1 : 0);
    for (const [name, balance] of Object.entries(points)) expect(await pointsOf(voters[name])).toBe(balance);
    expect(await pointsOf(poster)).toBe(25);
  });

  test("Ag0 with its response lost, Bs1, then A retries", async () => {
    const [A, B] = await server.signInMany(2);
    const deal = await poster.postDeal();
    const first = await A.vote(deal, "gone").set("Idempotency-Key", "tap-1").expect(200);
    server.clock.advance(HOUR_MS);
    await B.vote(deal, "still").set("Idempotency-Key", "tap-1").expect(200);
    await A.vote(deal, "gone").set("Idempotency-Key", "tap-1").expect(200, first.body);
    expect((await detailOf(deal)).deal).toMatchObject({ goneCount: 0, status: "active" });
    expect([await pointsOf(A), await pointsOf(B)]).toEqual([10, 10]);
    expect((await A.read("/me/stats")).votes.left).toBe(49);
  });

  test("As0, then the poster deletes the deal", async () => {
    const A = await server.signIn();
    const deal = await poster.postDeal();
    await A.vote(deal, "still").expect(200);
    await poster.delete(`/deals/${deal.id}`).expect(204);
    await A.get(`/deals/${deal.id}`).expect(404);
    expect([await pointsOf(poster), await pointsOf(A)]).toEqual([0, 10]);
  });
});

test("the detail tells a voter their vote and when the deal pays again", async () => {
  const voter = await server.signIn();
  const deal = await poster.postDeal();
  server.clock.advance(MINUTE_MS);
  const [lastConfirmedAt, earnsAt] = [fromNow(0), fromNow(12 * HOUR_MS)];
  await voter
    .vote(deal, "still")
    .expect(200, { goneCount: 0, status: "active", lastConfirmedAt, pointsAwarded: 10, points: 10, earnsAt });
  expect(await detailOf(deal, voter)).toMatchObject({
    deal: { lastConfirmedAt },
    viewer: { vote: "still", earnsAt },
  });
  server.clock.advance(12 * HOUR_MS);
  expect((await detailOf(deal, voter)).viewer).toMatchObject({ vote: "still", earnsAt: null });
  expect((await detailOf(deal, poster)).viewer.vote).toBeNull();
});

test("the vote that would remove a deal can ask first, and its refusal changes nothing", async () => {
  const [A, B, C] = await server.signInMany(3);
  const deal = await poster.postDeal();
  const carefully = (voter) =>
    voter.post(`/deals/${deal.id}/votes`, { kind: "gone", unlessRemoving: true }).set("Idempotency-Key", "k");
  await carefully(A).expect(200);
  await carefully(B).expect(200);
  expect((await carefully(C).expect(409)).body.error.code).toBe("would_remove");
  expect(await detailOf(deal, C)).toMatchObject({ deal: { goneCount: 2 }, viewer: { vote: null } });
  expect(await C.read("/me/stats")).toMatchObject({ votesCast: 0, votes: { left: 50 } });
  await C.vote(deal, "gone").set("Idempotency-Key", "k").expect(200);
  expect((await detailOf(deal)).deal).toMatchObject({ status: "removed", endedBy: "votes" });
});

test("the 51st vote in 24 hours is refused until the first one ages out", async () => {
  const voter = await server.signIn();
  const [deleted, deal] = [await poster.postDeal(), await poster.postDeal()];
  const retryAt = fromNow(DAY_MS);
  await voter.vote(deleted, "still").expect(200);
  await poster.delete(`/deals/${deleted.id}`).expect(204);
  server.clock.advance(HOUR_MS);
  const answers = await Promise.all(Array.from({ length: 52 }, () => voter.vote(deal, "still")));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(49);

  const { body } = await voter
    .vote(deal, "gone")
    .expect(429)
    .expect("Retry-After", String(23 * 3600));
  expect(body.error.retryAt).toBe(retryAt);
  expect((await detailOf(deal, voter)).viewer).toMatchObject({ vote: "still", nextVoteAt: retryAt });
  server.clock.set(retryAt);
  await voter.vote(deal, "gone").expect(200);
  await voter.vote(deal, "gone").expect(429);
});

test("50 simultaneous Gone votes give three accepted, one removal and 30 points", async () => {
  const voters = await server.signInMany(50);
  const deal = await poster.postDeal();
  const answers = await Promise.all(voters.map((voter) => voter.vote(deal, "gone")));
  const accepted = answers
    .filter(({ status }) => status === 200)
    .map(({ body }) => `${body.goneCount} ${body.status}`);
  expect(accepted.sort()).toEqual(["1 active", "2 active", "3 removed"]);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(47);
  expect((await Promise.all(voters.map(pointsOf))).reduce((sum, points) => sum + points)).toBe(30);
});
