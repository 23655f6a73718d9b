import { levelFor, LEVELS, POINTS } from "@student-deals/shared/rules/points";
import { HOUR_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(() => server.reset());

const setPoints = ({ id }, points) => server.query(`update users set points = ${points} where id = '${id}'`);

/** The listed deals, once each is seen to equal its own page. */
async function listed() {
  const { sections } = await server.guest.read("/deals", { ...CAMPUS, radius: 1 });
  const deals = sections.flatMap(({ restaurant, deals }) => deals.map((deal) => ({ ...deal, restaurant })));
  for (const deal of deals) expect(deal).toEqual((await server.guest.read(`/deals/${deal.id}`)).deal);
  return deals;
}

test("what users write stays text", async () => {
  const text = `"},\\ 'x' </b> %s 🌮`;
  const owner = await server.signInOwner({ name: text, address: text, menuUrl: 'https://a.example/?q=\\"' });
  await owner.patch("/me", { displayName: text }).expect(200);
  await owner.postDeal({ title: text, description: `${text}\n\\n`, restaurantId: owner.user.restaurantId });
  expect(await listed()).toMatchObject([
    {
      title: text,
      description: `${text}\n\\n`,
      poster: { displayName: text },
      restaurant: { name: text, address: text },
    },
  ]);
  const { pins } = await server.guest.read("/deals/pins", { ...CAMPUS, radius: 1 });
  expect(pins).toMatchObject([{ name: text }]);
});

test("the list follows each change to a deal", async () => {
  const [poster, ...voters] = await server.signInMany(5);
  const deal = await poster.postDeal();
  const hours = { days: [1], from: "09:00", to: "17:00" };
  await poster.patch(`/deals/${deal.id}`, { title: "Now nachos", hours }).expect(200);
  expect(await listed()).toMatchObject([{ title: "Now nachos", hours }]);

  server.clock.advance(HOUR_MS);
  await voters[0].vote(deal, "still").expect(200);
  expect(await listed()).toMatchObject([{ lastConfirmedAt: server.clock.now().toISOString() }]);
  await voters[0].vote(deal, "gone").expect(200);
  expect(await listed()).toMatchObject([{ goneCount: 1 }]);
  await voters[0].delete("/me").expect(204);
  expect(await listed()).toMatchObject([{ goneCount: 0 }]);

  for (const voter of voters.slice(1)) await voter.vote(deal, "gone").expect(200);
  expect(await listed()).toEqual([]);
  await poster.patch("/me", { displayName: "Renamed meanwhile" }).expect(200);
  await (await server.signInModerator()).post(`/moderation/deals/${deal.id}/restore`).expect(204);
  expect(await listed()).toMatchObject([
    { status: "active", endedBy: null, goneCount: 0, poster: { displayName: "Renamed meanwhile" } },
  ]);
});

test.each(LEVELS.slice(1))(
  "all of a poster's deals follow them up to $name and back",
  async ({ id, from }) => {
    const poster = await server.signIn();
    await setPoints(poster, from - 2 * POINTS.post);
    await poster.postDeal();
    const second = await poster.postDeal();
    expect((await listed()).map(({ poster }) => poster.level)).toEqual([id, id]);
    await setPoints(poster, from + POINTS.post - 1);
    await poster.delete(`/deals/${second.id}`).expect(204);
    expect(await listed()).toMatchObject([{ poster: { level: levelFor(from - 1).id } }]);
  },
);

test("a deal is Official only while its owner is in good standing", async () => {
  const [owner, moderator] = [await server.signInOwner(), await server.signInModerator()];
  const deal = await owner.postDeal({ restaurantId: owner.user.restaurantId });
  await moderator.report(deal).expect(204);
  const [report] = (await moderator.read("/moderation/reports")).reports;
  await moderator.post(`/moderation/reports/${report.id}/actions`, { action: "suspend" }).expect(204);
  expect(await listed()).toMatchObject([{ official: false }]);
  await moderator.post(`/moderation/users/${owner.id}/unsuspend`).expect(204);
  expect(await listed()).toMatchObject([{ official: true }]);
});

test("posters who level up on each other's deals, and are renamed, all at once, lose no change", async () => {
  const posters = await server.signInMany(8);
  const deals = await Promise.all(posters.map((poster) => poster.postDeal()));
  for (const [round, level] of LEVELS.slice(1).entries()) {
    for (const poster of posters) await setPoints(poster, level.from - 1);
    server.clock.advance(HOUR_MS);
    await Promise.all(
      posters.flatMap((poster, index) => [
        poster.vote(deals[index ^ (round + 1)], "still").expect(200),
        poster.patch("/me", { displayName: level.name }).expect(200),
      ]),
    );
    expect(await listed()).toMatchObject(
      deals.map(() => ({
        lastConfirmedAt: server.clock.now().toISOString(),
        poster: { displayName: level.name, level: level.id },
      })),
    );
  }
});

test("a server whose clock is behind lists a deal that was just ended as still on", async () => {
  const poster = await server.signIn();
  await poster.post(`/deals/${(await poster.postDeal()).id}/end`).expect(200);
  server.clock.advance(-1);
  expect(await listed()).toMatchObject([{ status: "active", endedBy: null }]);
});
