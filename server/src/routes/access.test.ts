import { ENDPOINTS } from "@student-deals/shared/contracts/everyEndpoint";

import { blankImage, CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";

const CALLERS = ["guest", "poster", "student", "owner", "suspended", "moderator"];
const AREA = `lat=${CAMPUS.lat}&lng=${CAMPUS.lng}&radius=5`;

const open = (status) => Array(6).fill(status);
const members = (status) => [401, status, status, status, status, status];
const unsuspended = (status) => [401, status, status, status, 403, status];
const posterOnly = (status) => [401, status, 403, 403, 403, 403];
const moderators = (status) => [401, 403, 403, 403, 403, status];

// Each route: the status for each of CALLERS, and a valid request. The deal in `scene` is the poster's.
const TABLE = {
  "get /deals": [open(200), (as) => as.get(`/deals?${AREA}`)],
  "get /deals/pins": [open(200), (as) => as.get(`/deals/pins?${AREA}`)],
  "get /deals/left-out": [open(200), (as) => as.get(`/deals/left-out?${AREA}`)],
  "get /deals/lookup": [open(200), (as, { deal }) => as.get(`/deals/lookup?ids=${deal.id}`)],
  "get /deals/area": [open(200), (as) => as.get(`/deals/area?${AREA}`)],
  "get /restaurants/:id/deals": [
    open(200),
    (as, { deal }) => as.get(`/restaurants/${deal.restaurant.id}/deals`),
  ],
  "get /places": [open(200), (as) => as.get("/places?q=place")],
  "get /time-zone": [members(200), (as) => as.get(`/time-zone?lat=${CAMPUS.lat}&lng=${CAMPUS.lng}`)],
  "post /deals/settle": [members(200), (as) => as.post("/deals/settle", { idempotencyKey: "unused" })],
  "get /deals/:id": [open(200), (as, { deal }) => as.get(`/deals/${deal.id}`)],
  "post /deals": [
    unsuspended(201),
    async (as, { owner }) => {
      const photoKey = await as.newPhotoKey().catch(() => "none");
      return as.post("/deals", {
        photoKey,
        title: "Soup",
        category: "food",
        restaurantId: owner.user.restaurantId,
      });
    },
  ],
  "patch /deals/:id": [
    [401, 200, 403, 403, 403, 200],
    (as, { deal }) => as.patch(`/deals/${deal.id}`, { title: "Edited" }),
  ],
  "post /deals/:id/end": [posterOnly(200), (as, { deal }) => as.post(`/deals/${deal.id}/end`)],
  "delete /deals/:id": [posterOnly(204), (as, { deal }) => as.delete(`/deals/${deal.id}`)],
  "post /deals/:id/votes": [[401, 403, 200, 403, 403, 200], (as, { deal }) => as.vote(deal, "still")],
  "post /photos": [unsuspended(201), async (as) => as.upload(await blankImage().jpeg().toBuffer())],
  "get /photos/:photoKey": [open(200), (as, { deal }) => as.get(`/photos/${deal.photoKey}`)],
  "put /favorites/:dealId": [members(204), (as, { deal }) => as.put(`/favorites/${deal.id}`)],
  "delete /favorites/:dealId": [members(204), (as, { deal }) => as.delete(`/favorites/${deal.id}`)],
  "get /favorites": [members(200), (as) => as.get("/favorites")],
  "post /hides": [members(204), (as, { deal }) => as.post("/hides", { dealId: deal.id })],
  "delete /hides/:dealId": [members(204), (as, { deal }) => as.delete(`/hides/${deal.id}`)],
  "get /hides": [members(200), (as) => as.get("/hides")],
  "post /blocks": [
    [401, 400, 204, 204, 204, 204],
    (as, { poster }) => as.post("/blocks", { userId: poster.id }),
  ],
  "delete /blocks/:userId": [members(204), (as, { poster }) => as.delete(`/blocks/${poster.id}`)],
  "get /blocks": [members(200), (as) => as.get("/blocks")],
  "post /me/guest-marks": [
    members(204),
    (as, { deal }) => as.post("/me/guest-marks", { favorites: [deal.id], hides: [] }),
  ],
  "post /auth/email-link": [
    open(202),
    (as) => as.post("/auth/email-link", { email: `${as.id}@school.example` }),
  ],
  "post /auth/email-link/inspect": [open(200), (as) => as.post("/auth/email-link/inspect", { token: "any" })],
  "post /auth/email-link/verify": [
    open(200),
    async (as) => {
      const email = `new-${as.id}@school.example`;
      await as.post("/auth/email-link", { email });
      return as.post("/auth/email-link/verify", {
        token: (await server.newestLink(email)).searchParams.get("token"),
      });
    },
  ],
  // Google sign-in is off on this server.
  "post /auth/google": [open(403), (as) => as.post("/auth/google", { idToken: "a.b.c" })],
  "post /auth/sign-out": [members(204), (as) => as.post("/auth/sign-out")],
  "get /me": [members(200), (as) => as.get("/me")],
  "get /me/sync": [members(200), (as) => as.get("/me/sync")],
  "post /me/celebrations": [members(200), (as) => as.post("/me/celebrations")],
  "patch /me": [unsuspended(200), (as) => as.patch("/me", { displayName: "Sam" })],
  "delete /me": [members(204), (as) => as.delete("/me")],
  "get /me/stats": [members(200), (as) => as.get("/me/stats")],
  "get /me/deals": [members(200), (as) => as.get("/me/deals")],
  "get /me/points": [members(200), (as) => as.get("/me/points")],
  "patch /restaurants/:id": [
    [401, 403, 403, 200, 403, 200],
    (as, { owner }) => as.patch(`/restaurants/${owner.user.restaurantId}`, { menuUrl: "diner.example/menu" }),
  ],
  "post /reports": [unsuspended(204), (as, { deal }) => as.report(deal)],
  "post /deals/:id/appeal": [posterOnly(409), (as, { deal }) => as.post(`/deals/${deal.id}/appeal`, {})],
  "get /top-scouts": [open(200), (as) => as.get(`/top-scouts?${AREA}`)],
  "get /me/to-check": [members(200), (as) => as.get(`/me/to-check?${AREA}`)],
  "get /me/updates": [members(200), (as) => as.get("/me/updates")],
  "post /me/updates/seen": [members(204), (as) => as.post("/me/updates/seen", { upTo: server.clock.now() })],
  "get /me/claim": [members(200), (as) => as.get("/me/claim")],
  "get /moderation/claims": [moderators(200), (as) => as.get("/moderation/claims")],
  "post /moderation/claims/:userId/actions": [
    moderators(204),
    (as, { owner }) => as.post(`/moderation/claims/${owner.id}/actions`, { action: "confirm" }),
  ],
  "post /moderation/restaurants/:id/merge": [
    moderators(200),
    (as, { deal, owner }) =>
      as.post(`/moderation/restaurants/${deal.restaurant.id}/merge`, { into: owner.user.restaurantId }),
  ],
  "get /moderation/log": [moderators(200), (as) => as.get("/moderation/log")],
  "get /moderation/queue": [moderators(200), (as) => as.get("/moderation/queue")],
  "get /moderation/reports": [moderators(200), (as) => as.get("/moderation/reports")],
  "post /moderation/reports/:id/actions": [
    moderators(204),
    (as, { report }) => as.post(`/moderation/reports/${report.id}/actions`, { action: "remove" }),
  ],
  "get /moderation/deals": [moderators(200), (as) => as.get("/moderation/deals")],
  "post /moderation/deals/:id/restore": [
    moderators(204),
    (as, { deal }) => as.post(`/moderation/deals/${deal.id}/restore`),
  ],
  "get /moderation/users": [moderators(200), (as) => as.get("/moderation/users")],
  "post /moderation/users/:id/unsuspend": [
    moderators(204),
    (as, { suspended }) => as.post(`/moderation/users/${suspended.id}/unsuspend`),
  ],
  "get /health": [open(200), (as) => as.get("/health")],
  "get /app-settings": [open(200), (as) => as.get("/app-settings")],
  "get /basemap/:z/:x/:y": [open(200), (as) => as.get("/basemap/0/0/0")],
};
const ROUTES = Object.keys(TABLE);
const READS = ROUTES.filter((route) => route.startsWith("get"));
const WRITES = ROUTES.filter((route) => !READS.includes(route));

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function setScene() {
  await server.reset();
  const [poster, student, suspended] = await server.signInMany(3);
  const [owner, moderator] = [await server.signInOwner(), await server.signInModerator()];
  await server.suspend(suspended.id);
  const deal = await poster.postDeal();
  await student.report(deal).expect(204);
  const [report] = (await moderator.read("/moderation/reports")).reports;
  return { guest: server.guest, poster, student, owner, suspended, moderator, deal, report };
}

test("the table has every endpoint of the contracts", () => {
  expect(ROUTES.toSorted()).toEqual(ENDPOINTS.map(({ method, path }) => `${method} ${path}`).sort());
});

async function expectStatuses(route, scene) {
  const [expected, request] = TABLE[route];
  const statuses = {};
  // The poster goes last, since their calls can take the deal away.
  for (const caller of ["guest", "student", "owner", "suspended", "moderator", "poster"]) {
    statuses[caller] = (await request(scene[caller], scene)).status;
  }
  expect(CALLERS.map((caller) => statuses[caller])).toEqual(expected);
}

describe("reading", () => {
  let scene;
  beforeAll(async () => (scene = await setScene()));

  test.each(READS)("%s admits the right callers", (route) => expectStatuses(route, scene));
});

test.each(WRITES)("%s admits the right callers", async (route) => expectStatuses(route, await setScene()));

test("a refused token is a 401 on every route, those open to guests too", async () => {
  for (const { method, path } of ENDPOINTS) {
    await server.withToken("stale").send(method, path.replace(/:\w+/g, "1")).expect(401);
  }
});

test("a read takes a fixed few statements, and none asks SQL for the time", async () => {
  const scene = await setScene();
  for (const route of READS) {
    const before = server.statements.length;
    await TABLE[route][1](scene.moderator, scene).expect(200);
    // Places are restaurants by their words, restaurants by like names, and landmarks.
    // Lists and pins also note the state of the database, for the next poll. Pins are read apart from hides.
    const limit = { "get /places": 7, "get /deals": 4, "get /deals/pins": 6 }[route] ?? 3;
    expect([route, server.statements.length - before <= limit]).toEqual([route, true]);
  }
  expect(server.statements.filter((statement) => /now\(\)|current_timestamp/i.test(statement))).toEqual([]);
});

test("an id of the wrong form, or of nothing, is a 404", async () => {
  const { moderator } = await setScene();
  for (const { method, path } of ENDPOINTS.filter((endpoint) => endpoint.path.includes(":"))) {
    for (const id of ["abc", "-1", "1.5", "99999999999999999999", "%00", "%27", "2147483647"]) {
      const undoesAMark = id === "2147483647" && /^\/(favorites|hides)/.test(path) && method === "delete";
      const action = path.includes("claims") ? "confirm" : "dismiss";
      const body = { kind: "still", action, menuUrl: null, into: "1" };
      const { status } = await moderator.send(
        method,
        path.replace(/:\w+/g, id),
        method === "get" ? undefined : body,
      );
      expect([method, path, id, status]).toEqual([method, path, id, undoesAMark ? 204 : 404]);
    }
  }
});

test("a bad cursor is a 400 on every list", async () => {
  const { moderator, deal } = await setScene();
  const forged = [
    "x y",
    "2030-02-31T00:00:00.000Z 1",
    "0000-01-01T00:00:00.000Z 1",
    "2030-01-01T00:00:00.000Z 9999999999",
    "1e999 1",
    "1.5 x",
  ];
  const cursors = ["!", "\0", ...forged.map((text) => Buffer.from(text).toString("base64url"))];
  const paths = ENDPOINTS.filter(({ query }) => query?.shape.cursor).map(
    ({ path }) => `${path.replace(":id", deal.restaurant.id)}?${AREA}`,
  );
  for (const path of [...paths, `/deals?${AREA}&sort=nearest`]) {
    for (const cursor of cursors) {
      expect((await moderator.get(path, { cursor }).expect(400)).body.error.field).toBe("cursor");
    }
  }
});
