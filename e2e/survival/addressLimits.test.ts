import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { ADDRESS_LIMITS } from "../../server/src/middlewares/addressLimits";
import { CAMPUS } from "../../server/src/testing/client";
import { startTestServer } from "../../server/src/testing/testServer";
import { eventually } from "../support/eventually";
import { testWith } from "./support/needs";
import { freePort } from "./support/ports";
import { afterTest, launch, newFolder, newStorage, startProcess } from "./support/processes";
import { createMailServer } from "./support/smtp";

const STUDENTS = 2000;
const LOW_LIMIT = 3;

/** Each request claims another address in its own header, which must change nothing. */
async function askForLink(url, number, localAddress) {
  const headers = { "Content-Type": "application/json", "X-Forwarded-For": `192.0.2.${number % 250}` };
  const asking = request(`${url}/auth/email-link`, { method: "POST", headers, localAddress });
  const [response] = await once(
    asking.end(JSON.stringify({ email: `s${number}@school.example` })),
    "response",
  );
  await text(response);
  return response.statusCode;
}

/** In this process, where its limits can be lowered to what a test has time to reach. */
async function startWithLowLimits(env = {}) {
  for (const kind of ["mails", "uploads", "hides"]) {
    const lowered = jest.replaceProperty(ADDRESS_LIMITS[kind], "limit", LOW_LIMIT);
    afterTest(lowered.restore);
  }
  const server = await startTestServer({ env: { IP_RATE_LIMITS: "on", ...env } });
  afterTest(server.close);
  return server;
}

async function expectMailsToStop(url, localAddress?) {
  for (let number = 0; number < LOW_LIMIT; number++)
    expect(await askForLink(url, number, localAddress)).toBe(202);
  expect(await askForLink(url, LOW_LIMIT, localAddress)).toBe(429);
}

/** The repository's own Caddyfile, on plain HTTP at a loopback port. */
async function startCaddy(server) {
  const url = `http://127.0.0.1:${await freePort()}`;
  const home = await newFolder();
  const caddy = launch("caddy", ["run", "--config", join(__dirname, "../../Caddyfile")], {
    HOME: home,
    PUBLIC_URL: url,
    BIND_ADDRESS: "127.0.0.1",
    APP_ADDRESS: new URL(server.url).host,
  });
  await eventually(async () => expect((await fetch(`${url}/health`)).status).toBe(200));
  return { ...caddy, url };
}

testWith("postgres")("a whole campus behind one address gets its sign-in mails", async () => {
  const server = await startProcess(await newStorage("PostgreSQL"));
  let asked = 0;
  const askInTurn = async () => {
    while (asked < STUDENTS) expect(await askForLink(server.url, asked++)).toBe(202);
  };
  await Promise.all(Array.from({ length: 8 }, askInTurn));
});

test("one address cannot flood mail, uploads or hides, and mails that failed do not count", async () => {
  const mail = await createMailServer();
  const server = await startWithLowLimits(mail.settings);
  for (let number = 0; number <= LOW_LIMIT; number++) expect(await askForLink(server.url, number)).toBe(503);
  await mail.start();
  await expectMailsToStop(server.url);

  const student = await server.signIn();
  for (const send of [() => student.upload(Buffer.from("no photo")), () => student.post("/hides", {})]) {
    for (let number = 0; number < LOW_LIMIT; number++) await send().expect(400);
    const { body } = await send()
      .expect(429)
      .expect("Retry-After", /^[1-9]\d*$/);
    expect(body.error.retryAt).toBeDefined();
  }
  await student.read("/deals", { ...CAMPUS, radius: 5 });
});

testWith("caddy")("behind Caddy, the limits see each visitor's real address", async () => {
  const caddy = await startCaddy(await startWithLowLimits({ TRUST_PROXY: "1" }));
  await expectMailsToStop(caddy.url, "127.0.0.2");
  expect(await askForLink(caddy.url, 0, "127.0.0.3")).toBe(202);
});

testWith("caddy")("Caddy logs no URL, header or address, even when the app is down", async () => {
  const server = await startProcess(await newStorage());
  const caddy = await startCaddy(server);
  const headers = { Authorization: "Bearer SESSION", Referer: `${caddy.url}/sign-in/link?token=REFERRED` };
  const statusOf = async (path) => (await fetch(caddy.url + path, { headers })).status;
  const paths = [
    "/deals?lat=12.345&lng=67.891&radius=5",
    "/basemap/14/4380/6064",
    "/sign-in/link?token=MAILED",
  ];

  await Promise.all(paths.map(statusOf));
  await server.stop("SIGKILL");
  expect(await Promise.all(paths.map(statusOf))).toEqual([502, 502, 502]);
  await caddy.stop("SIGTERM");

  expect(caddy.output()).toContain("connection refused");
  expect(caddy.output()).not.toMatch(/lat=|basemap|SESSION|REFERRED|MAILED|remote_ip/);
});
