import { generateKeyPairSync } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { createTransport } from "nodemailer";

import { SERVICE_DEADLINE_MS } from "../services/deadline";
import { smtpOptions } from "../services/mail/smtpOptions";
import { CAMPUS } from "../testing/client";
import { startGoogleStandIn } from "../testing/google";
import { codeInMail, linkInMail } from "../testing/mail";
import { startSmtpStandIn } from "../testing/smtp";
import { startTestServer } from "../testing/testServer";

let server;
let smtp;
let google;
beforeAll(async () => {
  [smtp, google] = await Promise.all([startSmtpStandIn(), startGoogleStandIn({ keysLastSeconds: 0 })]);
  server = await startTestServer({
    googleKeysUrl: google.keysUrl,
    env: {
      ...smtp.settings,
      PUBLIC_URL: "https://deals.school.example",
      GOOGLE_CLIENT_IDS: `${google.clientId}, phone-client`,
    },
  });
});
afterAll(async () => {
  await Promise.all([smtp.close(), google.close()]);
  await server.close();
});
afterEach(() => {
  jest.useRealTimers();
  for (const { faults } of [smtp, google]) Object.assign(faults, { isDown: false, onHang: undefined });
  expect(server.logLines.splice(0).join()).not.toMatch(/@school\.example|token=|code is|eyJ/);
});

/** The stand-in stops answering, and then the deadline passes without the wait. Sockets keep their own time. */
function hang({ faults }) {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  faults.onHang = () => jest.advanceTimersByTime(SERVICE_DEADLINE_MS);
}

describe("SMTP", () => {
  const askForLink = (email) => server.guest.post("/auth/email-link", { email });

  test("the link arrives by mail and signs in", async () => {
    await askForLink("Sam@School.example").expect(202);
    expect(smtp.inbox).toMatchObject([
      { to: ["sam@school.example"], raw: expect.stringContaining("From: Deals <deals@school.example>") },
    ]);
    expect(smtp.inbox[0]).toMatchObject({
      secure: true,
      user: "deals",
      hostNameAppearsAs: "deals.school.example",
    });
    const link = linkInMail(smtp.inbox[0].raw);
    expect(link.origin).toBe("https://deals.school.example");
    await server.guest.post("/auth/email-link/verify", { token: link.searchParams.get("token") }).expect(200);
    expect(existsSync(join(server.dataDir, "outbox"))).toBe(false);
  });

  test("the mail's code signs in too, and a link that the app asked for says so", async () => {
    const email = "kim@school.example";
    await server.guest.post("/auth/email-link", { email, fromApp: true }).expect(202);
    const { raw } = smtp.inbox.at(-1);
    expect(linkInMail(raw).searchParams.get("from")).toBe("app");
    await server.guest.post("/auth/email-link/verify", { email, code: codeInMail(raw) }).expect(200);
  });

  test("a mail server that hangs is reported at the deadline", async () => {
    hang(smtp);
    const { error } = (await askForLink("hung@school.example").expect(503)).body;
    expect(error.message).toMatch(/^We couldn't send the mail/);
    expect(server.logLines.join()).toContain("EDEADLINE");
    expect(await server.query("select from sign_in_links where email = 'hung@school.example'")).toEqual([]);
  });

  test.each([
    ["smtp://deals:secret@mail.school.example:587", true],
    ["smtp://deals:secret@127.0.0.1.school.example", true],
    ["smtp://deals:secret@localhost:1025", false],
    ["smtp://deals:secret@[::1]:1025", false],
    ["smtp://relay.school.example", false],
    ["smtp://relay.school.example?requireTLS=true", true],
  ])("a password leaves the machine only over TLS: %s", (url, requireTLS) => {
    expect(createTransport(smtpOptions(url, null)).transporter.options.requireTLS ?? false).toBe(requireTLS);
  });

  test("an outage is a 503 that uses up none of the five links", async () => {
    smtp.faults.isDown = true;
    for (let time = 0; time < 6; time++) await askForLink("patient@school.example").expect(503);
    expect(server.logLines).toHaveLength(6);
    smtp.faults.isDown = false;
    await askForLink("patient@school.example").expect(202);
  });

  test("an address that the mail server refuses is a 400", async () => {
    expect((await askForLink("nobody@school.example").expect(400)).body.error.field).toBe("email");
  });
});

describe("Google", () => {
  const idToken = (claims, key) =>
    google.idTokenOf("Gia@School.example", { aud: "phone-client", ...claims }, key);
  const signIn = (token, signUp) => server.guest.post("/auth/google", { idToken: token, ...signUp });

  test("a verified email joins its existing account, or makes one", async () => {
    const { user } = await server.signIn("gia@school.example");
    expect((await signIn(idToken()).expect(200)).body.user).toEqual(user);
    const asOwner = { role: "restaurant", restaurant: { name: "Taco Spot", ...CAMPUS } };
    expect(
      (await signIn(idToken({ email: "owner@school.example" }), asOwner).expect(200)).body.user.role,
    ).toBe("restaurant");
    expect((await server.guest.read("/app-settings")).googleClientId).toBe("web-client");
  });

  test.each([
    ["another key", () => idToken({}, generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey)],
    ["another audience", () => idToken({ aud: "other-app" })],
    ["another issuer", () => idToken({ iss: "https://login.example" })],
    ["a past expiry", () => idToken({ exp: Math.floor(Date.now() / 1000) - 900 })],
    ["an unverified email", () => idToken({ email_verified: false })],
    ["an address that Google does not host", () => idToken({ hd: undefined })],
    ["no email", () => idToken({ email: undefined })],
    ["no form at all", () => "nonsense"],
  ])("a token with %s is refused", (_fault, token) => signIn(token()).expect(401));

  test("a Gmail address needs no organisation", () =>
    signIn(idToken({ email: "gia@gmail.com", hd: undefined })).expect(200));

  test("keys that cannot be fetched are a 503", async () => {
    google.faults.isDown = true;
    await signIn(idToken()).expect(503);
    hang(google);
    await signIn(idToken()).expect(503);
    expect(server.logLines.at(-1)).toContain("EDEADLINE");
  });
});
