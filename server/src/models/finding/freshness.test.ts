import { DAY_MS, HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";
import fc from "fast-check";

import { CAMPUS } from "../../testing/client";
import { startTestServer } from "../../testing/testServer";
import { changeDeal } from "../dealState";
import { sweep } from "../housekeeping";
import { write } from "../transactions";
import { createPollMemory } from "./pollMemory";

// The clock starts at 7 AM on a Monday, on campus.
const START = "2030-01-07T12:00:00Z";
const FAR_AWAY = { lat: 37.87, lng: -122.27 };
const NEARBY = { ...CAMPUS, radius: 5 };

let server, poster, owner, moderator, student, device, crowd;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  server.clock.set(START);
  server.context.pollMemory.hoursTurned.clear();
  [poster, student, ...crowd] = await server.signInMany(5);
  [owner, moderator, device] = [await server.signInOwner(), await server.signInModerator(), server.device()];
});

const blankMemory = createPollMemory();
const inMs = (ms) => new Date(server.clock.now().getTime() + ms).toISOString();

/** Polls as an app does, and keeps the last answer. */
function openScreen(client, path, query) {
  let last;
  return {
    name: `${path} ${JSON.stringify(query)}`,
    async poll() {
      const before = server.statements.length;
      const response = await client.get(path, query).set(last ? { "If-None-Match": last.headers.etag } : {});
      const statements = server.statements.slice(before);
      const isNew = response.status === 200;
      if (isNew) last = response;
      else expect([response.status, response.headers.etag]).toEqual([304, last.headers.etag]);
      return { body: last.body, isNew, wasRead: !statements.at(-1).includes("isFresh") };
    },
    // With a blank memory, so that it neither uses nor renews what the server remembers.
    async readAfresh() {
      const { pollMemory } = server.context;
      const kept = { ...pollMemory };
      Object.assign(pollMemory, blankMemory);
      const body = await client.read(path, query);
      Object.assign(pollMemory, kept);
      blankMemory.pins.clear();
      return body;
    },
  };
}

const openScreens = () => [
  openScreen(student, "/deals", NEARBY),
  openScreen(student, "/deals/pins", NEARBY),
  openScreen(device, "/deals/pins", NEARBY),
  openScreen(device, "/deals", { ...CAMPUS, radius: "all", q: "tacos today" }),
  openScreen(device, "/deals/pins", { ...NEARBY, onNow: true }),
  openScreen(server.guest, "/deals", { ...NEARBY, needsCheck: true }),
  openScreen(server.guest, "/deals/pins", { ...NEARBY, day: "today" }),
  openScreen(server.guest, "/deals/area", CAMPUS),
];

/** Checks that no screen is stale, and tells whether any of them changed. */
async function pollAll(screens, step) {
  let changed = false;
  for (const { name, poll, readAfresh } of screens) {
    const { body, isNew } = await poll();
    expect({ step, name, body }).toEqual({ step, name, body: await readAfresh() });
    changed ||= isNew;
  }
  return changed;
}

test("the next poll shows every kind of write", async () => {
  const [deal, other] = [await poster.postDeal(), await poster.postDeal()];
  const owned = await poster.postDeal({ restaurantId: owner.user.restaurantId });
  const screens = openScreens();
  const steps = {
    "the first poll": () => undefined,
    "a post": () => crowd[0].postDeal(),
    "an edit": () => poster.patch(`/deals/${deal.id}`, { description: "With salsa" }).expect(200),
    "a Gone vote": () => crowd[0].vote(deal, "gone").expect(200),
    "a Still here vote": () => crowd[1].vote(deal, "still").expect(200),
    "a poster's new name": () => poster.patch("/me", { displayName: "Taco Fan" }).expect(200),
    "a poster's level": () => server.query(`update users set points = 9000 where id = '${poster.id}'`),
    "a hide": () => student.post("/hides", { dealId: deal.id }).expect(204),
    "an unhide": () => student.delete(`/hides/${deal.id}`).expect(204),
    "a guest's hide": () => device.post("/hides", { dealId: deal.id }).expect(204),
    "a guest's unhide": () => device.delete(`/hides/${deal.id}`).expect(204),
    "a block": () => student.post("/blocks", { userId: poster.id }).expect(204),
    "an unblock": () => student.delete(`/blocks/${poster.id}`).expect(204),
    "an owner's menu": () =>
      owner.patch(`/restaurants/${owned.restaurant.id}`, { menuUrl: "https://menu.example" }).expect(200),
    "an owner's suspension": () => server.suspend(owner.id),
    "a restaurant's address": () =>
      moderator.patch(`/restaurants/${deal.restaurant.id}`, { address: "2 Oak St" }).expect(200),
    "a restaurant's move": () => moderator.patch(`/restaurants/${other.restaurant.id}`, FAR_AWAY).expect(200),
    "a removal that the sweep has dropped from the log": async () => {
      for (const voter of crowd) await voter.vote(deal, "gone").expect(200);
      await sweep(server.context);
    },
    "a deleted account": () => poster.delete("/me").expect(204),
  };
  for (const [step, run] of Object.entries(steps)) {
    await run();
    expect([step, await pollAll(screens, step)]).toEqual([step, true]);
  }
});

test("the next poll shows what the clock does, from its very instant", async () => {
  await poster.postDeal({ expiresAt: inMs(1500) });
  await poster.postDeal({ hours: { days: [1], from: "07:07", to: "07:59" } });
  const lasting = await poster.postDeal();
  const screens = openScreens();
  await pollAll(screens);
  const moments = {
    "an expiry": 1500,
    "hours beginning": 7 * MINUTE_MS,
    "hours ending": 59 * MINUTE_MS,
    "a need for checking": 14 * DAY_MS,
    "going stale": 30 * DAY_MS + 1,
  };
  for (const [step, ms] of Object.entries(moments)) {
    server.clock.set(new Date(Date.parse(START) + ms - 1));
    await pollAll(screens, `just before ${step}`);
    server.clock.advance(1);
    expect([step, await pollAll(screens, step)]).toEqual([step, true]);
  }
  await crowd[0].vote(lasting, "still").expect(200);
  expect(await pollAll(screens, "a vote on a stale deal")).toBe(true);
  server.clock.set(START);
  expect(await pollAll(screens, "a clock set back")).toBe(true);
});

test("no mix of writes and waits leaves a screen stale", async () => {
  const deals = [];
  for (const [nth, from] of ["07:05", "08:00", "21:30", "03:00"].entries()) {
    const hours = { days: [nth, 1 + nth], from, to: "09:00" };
    deals.push(
      await poster.postDeal({ hours, expiresAt: nth % 2 ? inMs(nth * DAY_MS + HOUR_MS) : undefined }),
    );
  }
  const actions = {
    wait: (nth) => server.clock.advance([20_000, 7 * MINUTE_MS, 5 * HOUR_MS, 3 * DAY_MS][nth]),
    confirm: (nth) => crowd[nth % 3].vote(deals[nth], "still"),
    doubt: (nth) => crowd[nth % 2].vote(deals[nth], "gone"),
    hide: (nth) => student.post("/hides", { dealId: deals[nth].id }),
  };
  const step = fc.tuple(fc.constantFrom("wait", "wait", ...Object.keys(actions)), fc.nat(3));
  const screens = openScreens();
  for (const steps of fc.sample(fc.array(step, { minLength: 1, maxLength: 3 }), { seed: 20, numRuns: 20 })) {
    for (const [action, nth] of steps) await actions[action](nth);
    await pollAll(screens, steps);
  }
});

test("a poll skips its read while time passes and others write what it does not show", async () => {
  const deal = await poster.postDeal({ hours: { days: [1], from: "16:00", to: "18:00" } });
  const [list, map] = openScreens();
  const reads = async () => [(await list.poll()).wasRead, (await map.poll()).wasRead];
  expect(await reads()).toEqual([true, true]);

  server.clock.advance(2 * MINUTE_MS);
  const distant = await crowd[0].postDeal({ restaurant: { name: "Far Cafe", ...FAR_AWAY } });
  await crowd[1].vote(distant, "still").expect(200);
  await crowd[1].post("/hides", { dealId: deal.id }).expect(204);
  expect(await reads()).toEqual([false, false]);

  await crowd[1].vote(deal, "still").expect(200);
  expect(await reads()).toEqual([true, false]);
  expect(await reads()).toEqual([false, false]);

  server.clock.advance(10 * MINUTE_MS + 1);
  expect(await reads()).toEqual([true, true]);
});

test("maps near each other share one reading of the pins, and each keeps its own hides and blocks", async () => {
  const deal = await poster.postDeal();
  const postBeside = () => poster.postDeal({ restaurantId: deal.restaurant.id });
  await postBeside();
  await crowd[0].postDeal({ restaurant: { name: "Soup Stop", ...CAMPUS } });
  await device.post("/hides", { dealId: deal.id }).expect(204);
  await student.post("/blocks", { userId: poster.id }).expect(204);
  const maps = [device, student, server.guest].map((client, nth) =>
    openScreen(client, "/deals/pins", { ...NEARBY, lat: CAMPUS.lat + nth / 1000 }),
  );
  async function pollMaps() {
    const [before, counts] = [server.statements.length, []];
    for (const { poll } of maps) counts.push((await poll()).body.pins.map(({ count }) => count));
    const scans = server.statements.slice(before).filter((text) => text.includes("cells.first"));
    return { counts, scans: scans.length };
  }
  expect(await pollMaps()).toEqual({ counts: [[1, 1], [1], [2, 1]], scans: 1 });

  await postBeside();
  expect(await pollMaps()).toEqual({ counts: [[2, 1], [1], [3, 1]], scans: 1 });
});

// The embedded database runs one transaction at a time.
if (process.env.TEST_DATABASE_URL) {
  test("a write that began before a poll and commits after it shows in the next", async () => {
    const deal = await poster.postDeal();
    const [, map] = openScreens();
    await write(server.context, async (tx, now) => {
      await changeDeal(tx, Number(deal.id), { removedBy: "moderator", removedAt: now });
      // A later transaction ends first.
      await crowd[0].postDeal({ restaurant: { name: "Far Cafe", ...FAR_AWAY } });
      expect((await map.poll()).body.pins).toHaveLength(1);
      expect((await map.poll()).wasRead).toBe(false);
    });
    expect((await map.poll()).body.pins).toEqual([]);
  });
}
