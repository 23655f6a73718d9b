import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { ADDRESS_LIMITS } from "../../server/src/middlewares/addressLimits";
import { CAMPUS } from "../../server/src/testing/client";
import { eventually } from "../support/eventually";
import { testWith } from "./support/needs";
import { freePort } from "./support/ports";
import { launch, newFolder, newStorage, startProcess } from "./support/processes";

const STUDENTS = 300;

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

async function expectMailsToStopAfter(count, url, localAddress) {
  for (let number = 0; number < count; number++)
    expect(await askForLink(url, number, localAddress)).toBe(202);
  expect(await askForLink(url, count, localAddress)).toBe(429);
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

test("a campus behind one address signs in, browses and posts, but cannot flood mail or uploads", async () => {
  const server = await startProcess(await newStorage());
  let student;
  for (let number = 0; number < STUDENTS; number++) {
    student = await server.signIn();
    await student.read("/deals", { ...CAMPUS, radius: 5 });
    await student.newPhotoKey();
  }

  await expectMailsToStopAfter(ADDRESS_LIMITS.mails.limit - STUDENTS, server.url);
  for (let number = STUDENTS; number < ADDRESS_LIMITS.uploads.limit; number++) {
    await student.upload(Buffer.from("no photo")).expect(400);
  }
  const { body, headers } = await student.upload(Buffer.from("no photo")).expect(429);
  expect(Number(headers["retry-after"])).toBeGreaterThan(0);
  expect(body.error.retryAt).toBeDefined();
  await student.read("/deals", { ...CAMPUS, radius: 5 });
});

testWith("caddy")("behind Caddy, the limits see each visitor's real address", async () => {
  const caddy = await startCaddy(await startProcess({ ...(await newStorage()), TRUST_PROXY: "1" }));
  await expectMailsToStopAfter(ADDRESS_LIMITS.mails.limit, caddy.url, "127.0.0.2");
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
