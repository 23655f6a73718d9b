import { generateKeyPairSync, sign } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { createTransport } from "nodemailer";
import { SMTPServer } from "smtp-server";

import { smtpOptions } from "../services/mail/smtpOptions";
import { CAMPUS } from "../testing/client";
import { linkInMail } from "../testing/mail";
import { startTestServer } from "../testing/testServer";

const newKeys = () => generateKeyPairSync("rsa", { modulusLength: 2048 });
const googleKeys = newKeys();
const inbox = [];
const down = { smtp: false, google: false };

const smtp = new SMTPServer({
  onAuth: ({ username, password }, _session, done) =>
    done(password === "p@ss word" ? null : new Error("Wrong password"), { user: username }),
  disableReverseLookup: true,
  onConnect: (_session, done) => done(down.smtp ? new Error("Closed for repairs") : null),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith("nobody") ? new Error(`No ${address} here`) : null),
  async onData(stream, { envelope, secure, user, hostNameAppearsAs }, done) {
    inbox.push({
      to: envelope.rcptTo.map(({ address }) => address),
      secure,
      user,
      hostNameAppearsAs,
      raw: await text(stream),
    });
    done();
  },
});
const keyServer = createServer((_request, response) => {
  response.writeHead(down.google ? 404 : 200, { "Content-Type": "application/json" });
  response.end(JSON.stringify({ local: googleKeys.publicKey.export({ type: "spki", format: "pem" }) }));
});

let server;
beforeAll(async () => {
  await Promise.all([smtp, keyServer].map((each) => once(each.listen(0, "127.0.0.1"), "listening")));
  server = await startTestServer({
    googleKeysUrl: `http://127.0.0.1:${keyServer.address().port}`,
    env: {
      // The stand-in signs its own certificate.
      SMTP_URL: `smtp://deals:p%40ss%20word@127.0.0.1:${smtp.server.address().port}?tls.rejectUnauthorized=false`,
      MAIL_FROM: "Deals <deals@school.example>",
      PUBLIC_URL: "https://deals.school.example",
      GOOGLE_CLIENT_IDS: "web-client, phone-client",
    },
  });
});
afterAll(async () => {
  await server.close();
  await Promise.all([smtp, keyServer].map((each) => new Promise((resolve) => each.close(resolve))));
});
afterEach(() => {
  Object.assign(down, { smtp: false, google: false });
  expect(server.logLines.join()).not.toMatch(/@school\.example|token=|eyJ/);
});

describe("SMTP", () => {
  const askForLink = (email) => server.guest.post("/auth/email-link", { email });

  test("the link arrives by mail and signs in", async () => {
    await askForLink("Sam@School.example").expect(202);
    expect(inbox).toMatchObject([
      { to: ["sam@school.example"], raw: expect.stringContaining("From: Deals <deals@school.example>") },
    ]);
    expect(inbox[0]).toMatchObject({
      secure: true,
      user: "deals",
      hostNameAppearsAs: "deals.school.example",
    });
    const link = linkInMail(inbox[0].raw);
    expect(link.origin).toBe("https://deals.school.example");
    await server.guest.post("/auth/email-link/verify", { token: link.searchParams.get("token") }).expect(200);
    expect(existsSync(join(server.dataDir, "outbox"))).toBe(false);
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
    down.smtp = true;
    for (let time = 0; time < 6; time++) await askForLink("patient@school.example").expect(503);
    expect(server.logLines).toHaveLength(6);
    down.smtp = false;
    await askForLink("patient@school.example").expect(202);
  });

  test("an address that the mail server refuses is a 400", async () => {
    expect((await askForLink("nobody@school.example").expect(400)).body.error.field).toBe("email");
  });
});

describe("Google", () => {
  function idToken(claims, key = googleKeys.privateKey) {
    const now = Math.floor(Date.now() / 1000);
    const valid = {
      iss: "https://accounts.google.com",
      aud: "phone-client",
      sub: "1",
      iat: now - 1000,
      exp: now + 1000,
    };
    const signed = [
      { alg: "RS256", kid: "local" },
      { ...valid, email: "Gia@School.example", email_verified: true, hd: "school.example", ...claims },
    ]
      .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
      .join(".");
    return `${signed}.${sign("sha256", Buffer.from(signed), key).toString("base64url")}`;
  }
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
    ["another key", () => idToken({}, newKeys().privateKey)],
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
    down.google = true;
    await signIn(idToken()).expect(503);
  });
});
