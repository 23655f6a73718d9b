import { MINUTE_MS } from "@student-deals/shared/rules/time";

import { CAMPUS, readAllPages } from "../testing/client";
import { startTestServer } from "../testing/testServer";

jest.mock("@student-deals/shared/rules/limits", () => {
  const limits = jest.requireActual("@student-deals/shared/rules/limits");
  return {
    ...limits,
    HOLDING_LIMITS: { hides: 3, blocks: 3, favorites: 3 },
    PAGE_SIZES: { ...limits.PAGE_SIZES, items: 2 },
  };
});

let server;
let poster;
let student;
let deals;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  [poster, student] = await server.signInMany(2);
  deals = [];
  for (let index = 0; index < 4; index++) deals.push((await poster.postDeal()).id);
});

const idsIn = async (client, path) =>
  (await readAllPages(client, path)).flatMap((page) => page.deals ?? page.users).map(({ id }) => id);
const shownTo = async (client) => (await client.read("/deals/pins", { ...CAMPUS, radius: 1 })).pins.length;
const hide = (client, dealId) => client.post("/hides", { dealId });
const save = (dealId) => student.put(`/favorites/${dealId}`);

test("favorites sync across devices, last saved first, and keep a removed deal", async () => {
  for (const dealId of [deals[2], deals[0], deals[1], deals[2]]) {
    server.clock.advance(MINUTE_MS);
    await save(dealId).expect(204);
  }
  for (const voter of await server.signInMany(3)) await voter.vote({ id: deals[1] }, "gone").expect(200);
  const otherDevice = await server.signIn(student.user.email);
  expect(await idsIn(otherDevice, "/favorites")).toEqual([deals[1], deals[0], deals[2]]);
  expect((await otherDevice.read("/favorites")).deals[0].status).toBe("removed");
  for (let time = 0; time < 2; time++) await otherDevice.delete(`/favorites/${deals[0]}`).expect(204);
  expect(await idsIn(student, "/favorites")).toEqual([deals[1], deals[2]]);
});

test("a hidden deal leaves Stash and lookups, its link says so, and it comes back", async () => {
  await save(deals[0]).expect(204);
  for (let time = 0; time < 2; time++) await hide(student, deals[0]).expect(204);
  expect(await student.read("/favorites")).toMatchObject({ deals: [], hiddenCount: 1 });
  expect(await idsIn(student, `/deals/lookup?ids=${deals[2]},${deals[0]},junk,${deals[1]}`)).toEqual([
    deals[2],
    deals[1],
  ]);
  expect((await student.read(`/deals/${deals[0]}`)).viewer).toMatchObject({
    saved: true,
    hidden: true,
    blocked: false,
  });
  expect([await shownTo(student), await shownTo(poster)]).toEqual([3, 4]);
  await student.delete(`/hides/${deals[0]}`).expect(204);
  expect(await student.read("/favorites")).toMatchObject({ deals: [{ id: deals[0] }], hiddenCount: 0 });
});

test("a block is one-way and silent, covers future deals, and cancels no votes", async () => {
  const own = await student.postDeal();
  await student.vote({ id: deals[0] }, "gone").expect(200);
  const postersView = () =>
    Promise.all(
      ["/me", "/blocks", `/deals/${own.id}`, `/deals/${deals[0]}`].map((path) => poster.read(path)),
    );
  const before = await postersView();
  for (let time = 0; time < 2; time++) await student.post("/blocks", { userId: poster.id }).expect(204);
  expect(await postersView()).toEqual(before);

  await poster.postDeal();
  await poster.vote(own, "still").expect(200);
  expect([await shownTo(student), await shownTo(poster)]).toEqual([1, 6]);
  expect((await student.read(`/deals/${deals[0]}`)).viewer.blocked).toBe(true);
  expect((await student.read("/blocks")).users).toEqual([
    { id: poster.id, displayName: poster.user.displayName },
  ]);
  await student.delete(`/blocks/${poster.id}`).expect(204);
  expect(await shownTo(student)).toBe(6);
});

test("a device's hides are its own, and a user's id is no key to theirs", async () => {
  const device = server.device();
  await hide(device, deals[0]).expect(204);
  await hide(student, deals[1]).expect(204);
  expect(await idsIn(server.device(device.id.toUpperCase()), "/hides")).toEqual([deals[0]]);
  expect(await idsIn(server.device(student.id), "/hides")).toEqual([]);
  await server.device("not-a-uuid").get("/hides").expect(400);
  await device.delete(`/hides/${deals[0]}`).expect(204);
  expect(await shownTo(device)).toBe(4);
});

test("sign-in moves a guest's marks into the account, and can be repeated", async () => {
  const device = server.device();
  await hide(device, deals[0]).expect(204);
  const marks = { deviceId: device.id, favorites: [deals[2], "987654", "junk"], hides: [deals[1], deals[1]] };
  for (let time = 0; time < 2; time++) await student.post("/me/guest-marks", marks).expect(204);
  expect(await idsIn(student, "/hides")).toEqual([deals[1], deals[0]]);
  expect(await idsIn(student, "/favorites")).toEqual([deals[2]]);
  expect(await idsIn(device, "/hides")).toEqual([]);
});

test("a move that is refused loses nothing", async () => {
  const device = server.device();
  await hide(device, deals[0]).expect(204);
  await student
    .post("/me/guest-marks", { deviceId: device.id, favorites: [deals[0]], hides: deals.slice(1) })
    .expect(409);
  expect([await idsIn(device, "/hides"), await idsIn(student, "/favorites")]).toEqual([[deals[0]], []]);
});

test("the caps hold under simultaneous requests, and say what to do", async () => {
  const device = server.device();
  const others = (await server.signInMany(4)).map(({ id }) => id);
  const attempts = [
    [student, "/favorites", deals.map(save)],
    [student, "/hides", deals.map((id) => hide(student, id))],
    [device, "/hides", deals.map((id) => hide(device, id))],
    [student, "/blocks", others.map((userId) => student.post("/blocks", { userId }))],
  ];
  for (const [client, path, requests] of attempts) {
    const refused = (await Promise.all(requests)).filter(({ ok }) => !ok);
    expect(refused).toMatchObject([
      { status: 409, body: { error: { message: expect.stringContaining("at most 3") } } },
    ]);
    expect(new Set(await idsIn(client, path)).size).toBe(3);
  }
});
