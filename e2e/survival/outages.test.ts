import { eventually } from "../support/eventually";
import { startCluster } from "./support/cluster";
import { testWith } from "./support/needs";
import { afterTest, newStorage, startProcess } from "./support/processes";
import { createMailServer } from "./support/smtp";

const AREA = { lat: 12.345, lng: -67.891, radius: 5 };
const EMAIL = "private.person@school.example";

function expectNoSecretsIn(log, ...tokens) {
  for (const secret of [AREA.lat, -AREA.lng, "school.example", ...tokens]) {
    // Times have digits around a point too.
    expect(log.replace(/"time":"[^"]*"/g, "")).not.toContain(String(secret));
  }
}

testWith("ownCluster").each(["fast", "immediate"])(
  "while PostgreSQL is stopped (%s) requests get a 503, and then the server recovers",
  async (mode) => {
    const cluster = await startCluster();
    afterTest(cluster.remove);
    const server = await startProcess({ ...(await newStorage()), DATABASE_URL: cluster.url });
    const student = await server.signIn(EMAIL);
    const draft = await student.draft();
    const requests = [
      () => server.guest.get("/health"),
      () => server.guest.get("/deals", AREA),
      () => student.get("/deals/pins", AREA),
      () => student.patch("/me", { displayName: "Sam" }),
      () => student.post("/deals", draft).set("Idempotency-Key", "once"),
    ];

    // More callers than the pool has connections, so the stop meets requests at every stage.
    const statuses = new Set();
    let busy = true;
    const traffic = [...requests, ...requests, ...requests].map(async (send) => {
      while (busy) statuses.add((await send()).status);
    });
    await eventually(() => expect(statuses).toContain(201));
    await cluster.stop(mode);
    for (const send of [...requests, () => server.guest.post("/auth/email-link", { email: EMAIL })]) {
      expect((await send().expect(503)).body.error.message).toMatch(/try again/i);
    }
    await cluster.start();
    busy = false;
    await Promise.all(traffic);

    expect([...statuses].sort()).toEqual([200, 201, 503]);
    for (const send of requests) expect((await send()).ok).toBe(true);
    expect((await student.read("/me")).user.points).toBe(25);
    // A connection that the pool never got back would keep the server from ending.
    expect(await server.stop("SIGTERM")).toBe(0);
    expect(server.output()).toContain("a request failed");
    expectNoSecretsIn(server.output(), student.token);
  },
);

test("while SMTP is down sign-in gets a 503, then works again, and no secret is logged", async () => {
  const mail = await createMailServer();
  const server = await startProcess({ ...(await newStorage()), ...mail.settings });
  const askForLink = (email = EMAIL) => server.guest.post("/auth/email-link", { email });

  expect((await askForLink().expect(503)).body.error.message).toMatch(/couldn't send the mail/);
  await server.guest.get("/deals", AREA).expect(200);

  await mail.start();
  await askForLink("unknown@school.example").expect(400);
  await askForLink().expect(202);
  const link = mail.newestLink();
  await fetch(server.url + link.pathname + link.search);
  const student = await server.spendLinkToken(link.searchParams.get("token"));
  await student.get("/places", { q: "ann", ...AREA }).expect(200);
  await student.get("/deals", { ...AREA, radius: 7 }).expect(400);

  await server.stop("SIGTERM");
  expect(server.output()).toContain("a request failed");
  expectNoSecretsIn(server.output(), student.token, link.searchParams.get("token"));
});
