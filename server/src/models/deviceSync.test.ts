// What a device needs to keep its own copy true.
import { MILES_PER_DEGREE } from "@student-deals/shared/rules/geo";
import { MINUTE_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";
import { listAreaDeals } from "./finding/area";

let server;
let poster;
let student;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  [poster, student] = await server.signInMany(2);
});

const idsOf = (items) => items.map(({ id }) => id);
const postAt = (miles, fields = {}) =>
  poster.postDeal({
    restaurant: { name: `Mile ${miles}`, ...CAMPUS, lat: CAMPUS.lat + miles / MILES_PER_DEGREE },
    ...fields,
  });

test("the area has the nearest live deals, hidden and blocked ones too, and says how far it is complete", async () => {
  const [far, near, middle, alsoMiddle] = [
    await postAt(400),
    await postAt(1),
    await postAt(3),
    await postAt(3),
  ];
  await postAt(0, { expiresAt: new Date(server.clock.now().getTime() + MINUTE_MS) });
  server.clock.advance(MINUTE_MS);
  await student.post("/hides", { dealId: near.id }).expect(204);
  await student.post("/blocks", { userId: poster.id }).expect(204);

  const whole = await student.get("/deals/area", CAMPUS).expect(200);
  expect(idsOf(whole.body.deals)).toEqual(idsOf([near, alsoMiddle, middle, far]));
  expect(whole.body.completeWithinMiles).toBeNull();
  await student.get("/deals/area", CAMPUS).set("If-None-Match", whole.headers.etag).expect(304);

  const cut = await listAreaDeals(server.context, CAMPUS, 2);
  expect(idsOf(cut.deals)).toEqual(idsOf([near, alsoMiddle]));
  expect(cut.completeWithinMiles).toBeLessThan(3);
  expect(cut.completeWithinMiles).toBeCloseTo(3, 4);
});

test("a lookup gives hidden deals only when asked to, and never a held one", async () => {
  const [hidden, held] = [await postAt(1), await postAt(2)];
  await student.post("/hides", { dealId: hidden.id }).expect(204);
  for (const reporter of await server.signInMany(5)) await reporter.report(held).expect(204);
  const ids = `${hidden.id},${held.id}`;
  expect((await student.read("/deals/lookup", { ids })).deals).toEqual([]);
  expect(idsOf((await student.read("/deals/lookup", { ids, withHidden: true })).deals)).toEqual([hidden.id]);
});

test("an account's marks come latest first, a guest's in the order made, and a save outlasts its deal", async () => {
  const [a, b, c, d] = idsOf([await postAt(1), await postAt(2), await postAt(3), await postAt(4)]);
  await student.put(`/favorites/${d}`).expect(204);
  server.clock.advance(MINUTE_MS);
  await student.post("/me/guest-marks", { favorites: [b, c, a], hides: [c, b] }).expect(204);
  await student.post("/blocks", { userId: poster.id }).expect(204);
  await poster.delete(`/deals/${c}`).expect(204);
  expect(await student.read("/me/sync")).toEqual({
    user: student.user,
    saved: [a, c, b, d],
    hidden: [b],
    blocked: [{ id: poster.id, displayName: poster.user.displayName }],
    newUpdates: 0,
  });

  await student.delete(`/favorites/${c}`).expect(204);
  expect((await student.read("/me/sync")).saved).toEqual([a, b, d]);
});

test("each level is celebrated once, however many devices ask and however often it is crossed", async () => {
  const firstsAt = async (points) => {
    await server.query(`update users set points = ${points}`);
    const answers = await Promise.all([1, 2, 3].map(() => student.post("/me/celebrations").expect(200)));
    return answers.filter(({ body }) => body.isFirst).length;
  };
  const firsts = [];
  for (const points of [99, 105, 80, 100, 499, 500]) firsts.push(await firstsAt(points));
  expect(firsts).toEqual([0, 1, 0, 0, 0, 1]);
});

test("every token of a deleted account is told so, unlike one that was signed out", async () => {
  const [other, signedOut] = [
    await server.signIn(student.user.email),
    await server.signIn(student.user.email),
  ];
  await signedOut.post("/auth/sign-out").expect(204);
  await student.delete("/me").expect(204);
  const codeFor = async (client) => (await client.get("/me/sync").expect(401)).body.error.code;
  expect(await Promise.all([student, other, signedOut].map(codeFor))).toEqual([
    "account_deleted",
    "account_deleted",
    "session_ended",
  ]);
});
