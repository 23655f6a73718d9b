import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";

import { ADDRESS_LIMITS } from "./middlewares/addressLimits";
import { DEMO_STUDENT_EMAIL } from "./models/signInLinks";
import { CAMPUS } from "./testing/client";
import { startTestServer } from "./testing/testServer";

const BUNDLE = `entry-${"0123abcd".repeat(4)}.js`;
const demoCampus = { name: "Ann Arbor, MI", ...CAMPUS };

let server;
let webDir;
beforeAll(async () => {
  jest.replaceProperty(ADDRESS_LIMITS.mails, "limit", 5);
  // Installed packages often live under a folder whose name starts with a dot.
  webDir = await mkdtemp(join(tmpdir(), ".web-"));
  for (const name of ["index.html", "sw.js", BUNDLE]) await writeFile(join(webDir, name), name);
  const env = {
    IP_RATE_LIMITS: "on",
    TRUST_PROXY: "1",
    MAP_TILE_URL: "https://{s}.tiles.example/{z}/{x}/{y}.png",
  };
  server = await startTestServer({ webDir, env, demoCampus });
});
afterAll(async () => {
  await server.close();
  await rm(webDir, { recursive: true });
});

test("the app's own addresses get its page, and only hashed files are cached for good", async () => {
  for (const path of ["/", "/deal/12", "/moderation", "/sign-in/link?token=a.b"]) {
    await server.guest.get(path).expect(200, "index.html").expect("Cache-Control", "no-cache");
  }
  await server.guest.get("/sw.js").expect(200).expect("Cache-Control", "no-cache");
  await server.guest
    .get(`/${BUNDLE}`)
    .expect(200)
    .expect("Cache-Control", /immutable/);
  await server.guest.get("/missing.js").expect(404);
  await server.guest.get("/nope").accept("application/json, text/plain, */*").expect(404);
  await server.guest.post("/nope").expect(404);
});

test("a screen under an API prefix survives a reload, while a wrong API call there is still a 404", async () => {
  const asBrowser = "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8";
  await server.guest.get("/moderation/new-screen").accept(asBrowser).expect(200, "index.html");
  await server.guest.get("/moderation/new-screen").accept("*/*").expect(404).expect("Content-Type", /json/);
});

test("a file's Brotli copy goes only to a browser that takes it", async () => {
  await writeFile(join(webDir, `${BUNDLE}.br`), brotliCompressSync("packed"));
  const ask = (encodings) => server.guest.get(`/${BUNDLE}`).set("Accept-Encoding", encodings);
  await ask("gzip, br")
    .expect(200, "packed")
    .expect("Content-Type", /javascript/)
    .expect("Vary", "Accept-Encoding")
    .expect("Cache-Control", /immutable/);
  await ask("gzip").expect(200, BUNDLE);
  await rm(join(webDir, `${BUNDLE}.br`));
  await ask("gzip, br").expect(200, BUNDLE);
});

test("the page may run on plain http and load the operator's tiles, and other origins may call the API", async () => {
  const { headers } = await server.guest.get("/");
  expect(headers["content-security-policy"]).toContain("img-src 'self' blob: data: https://*.tiles.example;");
  expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
  expect(headers["strict-transport-security"]).toBeUndefined();
  expect(headers).toMatchObject({
    "access-control-allow-origin": "*",
    "cross-origin-resource-policy": "cross-origin",
  });
});

test("a mistyped route of the API is a 404, not the app's page", async () => {
  await server.guest.get("/deals/1/nope").accept("*/*").expect(404);
});

test("malformed requests are 4xx", async () => {
  const post = (body) => server.guest.post("/auth/email-link/verify").type("json").send(body);
  for (const body of ["{", "[]", "null", '{"token": {"a": 1}}', ""]) await post(body).expect(400);
  await post("{}").set("Content-Encoding", "gzip").expect(400);
  await post("token=1").type("form").expect(400);
  await post(JSON.stringify({ token: "x".repeat(200_000) })).expect(413);
  await server.guest.get("/deals/%E0%A4%A").expect(400);
  await server.guest.get("/deals?lat=1&lat=2&lng=3&radius=5").expect(400);
  await server.guest.get("/me").set("Authorization", "Basic abc").expect(401);
});

test("a failed query is logged by its route, without its coordinates, search or token", async () => {
  const scout = await server.signIn();
  await server.query("alter table hides rename to misplaced");
  await scout.get("/deals", { lat: 12.345, lng: 67.891, radius: 5, q: "secretword" }).expect(500);
  await server.query("alter table misplaced rename to hides");
  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { route: "/deals", err: { cause: { code: "42P01" } } },
  ]);
  expect(server.logLines[0].replace(/"time":"[^"]+"/, "")).not.toMatch(
    new RegExp(`12\\.345|67\\.891|secretword|${scout.token}`),
  );
});

test("in demo mode any email signs in as the one student, with no mail", async () => {
  expect((await server.guest.read("/app-settings")).demoCampus).toEqual(demoCampus);
  for (const email of ["a@school.example", "b@school.example"]) {
    const { demoLinkToken } = (await server.guest.post("/auth/email-link", { email }).expect(202)).body;
    const { body } = await server.guest.post("/auth/email-link/verify", { token: demoLinkToken }).expect(200);
    expect(body.user).toMatchObject({ email: DEMO_STUDENT_EMAIL, role: "student" });
  }
});

test("the mail limit counts the links that were sent, by the address that the proxy saw", async () => {
  const ask = (forwardedFor, email = "sam@school.example") =>
    server.guest.post("/auth/email-link", { email }).set("X-Forwarded-For", forwardedFor);
  for (let time = 0; time < ADDRESS_LIMITS.mails.limit; time++) {
    await ask("192.0.2.1", "no address").expect(400);
    await ask("192.0.2.1").expect(202);
  }
  const { body } = await ask("192.0.2.99, 192.0.2.1")
    .expect(429)
    .expect("Retry-After", /^[1-9]\d*$/);
  expect(Date.parse(body.error.retryAt)).toBeGreaterThan(server.clock.now().getTime());
  await ask("192.0.2.2").expect(202);
  await server.guest.get("/health").set("X-Forwarded-For", "192.0.2.1").expect(200);
});
