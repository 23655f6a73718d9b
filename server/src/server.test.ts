import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { readSettings } from "./config";
import { signInVerified } from "./models/sessions";
import { startServer } from "./server";
import { CAMPUS, createClient } from "./testing/client";

const PRODUCTION = {
  NODE_ENV: "production",
  DATABASE_URL: "postgres://127.0.0.1/deals",
  SMTP_URL: "smtps://mail.school.example",
  MAIL_FROM: "deals@school.example",
  PUBLIC_URL: "https://deals.school.example/",
};

test("settings have safe defaults, and are read as people type them", () => {
  expect(readSettings({ PORT: "" })).toMatchObject({
    port: 3000,
    host: "127.0.0.1",
    ipRateLimits: true,
    trustProxy: 0,
    demoCampus: null,
  });
  expect(
    readSettings({ ...PRODUCTION, MODERATOR_EMAILS: " Mod@School.example, b@school.example," }),
  ).toMatchObject({
    publicUrl: "https://deals.school.example",
    moderatorEmails: ["mod@school.example", "b@school.example"],
  });
});

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "deals.school.example"],
  ["PUBLIC_URL", "https://school.example/deals"],
  ["DATABASE_URL", "mysql://127.0.0.1/deals"],
  ["SMTP_URL", "mail.school.example"],
  ["MAIL_FROM", "Deals"],
  ["MODERATOR_EMAILS", "mod"],
  ["MAP_TILE_URL", "https://tiles.example/map.png"],
  ["CONTACT_EMAIL", "help"],
  ["APP_ID", "deals"],
  ["APPLE_TEAM_ID", "ABCDE12345.edu.example.deals"],
  ["IP_RATE_LIMITS", "no"],
  ["TRUST_PROXY", "true"],
  ...["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "PUBLIC_URL"].map((name) => [name, ""]),
])("in production, %s=%s is refused by name", (name, value) => {
  expect(() => readSettings({ ...PRODUCTION, [name]: value })).toThrow(`Bad setting ${name}:`);
});

test("demo mode does not start in production", async () => {
  await expect(
    startServer({ ...readSettings(PRODUCTION), demoCampus: { name: "Campus", ...CAMPUS } }),
  ).rejects.toThrow("Demo mode");
});

test("the embedded folder heals a broken first start, takes one server at a time, and keeps what it is given", async () => {
  const dataDir = await mkdtemp(join(tmpdir(), "student-deals-"));
  await mkdir(join(dataDir, "database.new"));
  await writeFile(join(dataDir, "database.new/PG_VERSION"), "half written");
  const settings = readSettings({ PORT: "0", DATA_DIR: dataDir });

  const first = await startServer(settings);
  await expect(startServer(settings)).rejects.toThrow("Another server is using");
  const { token } = await signInVerified(first.context, "sam@school.example");
  const clientOf = ({ url }) => createClient(url, { Authorization: `Bearer ${token}` });
  const draft = await clientOf(first).draft();

  // Closing begins while a post is in flight.
  const { clock } = first.context;
  let closing;
  first.context.clock = { now: () => ((closing ??= first.close()), clock.now()) };
  const { deal } = (await clientOf(first).post("/deals", draft).expect(201)).body;
  await closing;

  const second = await startServer(settings);
  expect((await clientOf(second).read("/me/deals")).deals).toEqual([deal]);
  await second.close();
  await rm(dataDir, { recursive: true });
});
