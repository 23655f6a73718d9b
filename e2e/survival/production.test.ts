import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { CAMPUS } from "../../server/src/testing/client";
import { testWith } from "./support/needs";
import { freePort } from "./support/ports";
import { launch, launchServer, newFolder, newStorage, startProcess } from "./support/processes";
import { createMailServer } from "./support/smtp";

/** Settings that pass validation. Nothing listens on their ports. */
const productionSettings = async () => ({
  NODE_ENV: "production",
  PUBLIC_URL: "https://deals.school.example",
  DATA_DIR: await newFolder(),
  DATABASE_URL: `postgres://deals:hunter2@127.0.0.1:${await freePort()}/deals`,
  ...(await createMailServer()).settings,
});

test.each(["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "PUBLIC_URL"])(
  "production refuses to start without %s",
  async (name) => {
    const settings = await productionSettings();
    const server = launchServer({ ...settings, [name]: undefined });
    expect(await server.exited).toBe(1);
    expect(server.output()).toBe(`Bad setting ${name}: is needed in production\n`);
    expect(await readdir(settings.DATA_DIR)).toEqual([]);
  },
);

test("production refuses demo mode", async () => {
  const root = join(__dirname, "../..");
  const demo = launch(
    process.execPath,
    ["scripts/launch.mjs", "server/src/demo/main.ts"],
    await productionSettings(),
    root,
  );
  expect(await demo.exited).toBe(1);
  expect(demo.output()).toContain("NODE_ENV=production");
});

test("a database that does not answer stops the start, without showing its password", async () => {
  const server = launchServer(await productionSettings());
  expect(await server.exited).toBe(1);
  expect(server.output()).toContain("DATABASE_URL");
  expect(server.output()).not.toContain("hunter2");
});

testWith("postgres")("production mails links to PUBLIC_URL, whatever the request's headers say", async () => {
  const mail = await createMailServer();
  await mail.start();
  const storage = await newStorage("PostgreSQL");
  const PORT = String(await freePort());
  const server = await startProcess({ ...(await productionSettings()), ...storage, ...mail.settings, PORT });

  await server.guest
    .post("/auth/email-link", { email: "sam@school.example" })
    .set({ Host: "other.example", "X-Forwarded-Host": "other.example" })
    .expect(202);
  expect(mail.newestLink().origin).toBe("https://deals.school.example");
  await (await server.spendLinkToken(mail.newestLink().searchParams.get("token"))).postDeal();
  expect((await server.guest.read("/deals", { ...CAMPUS, radius: 1 })).sections).toHaveLength(1);
  expect((await readdir(storage.DATA_DIR)).sort()).toEqual(["hash.key", "photos"]);
});

testWith("postgres")(
  "a server whose photo folder cannot be written to says so, and serves the rest",
  async () => {
    const storage = await newStorage("PostgreSQL");
    // Permissions would not stop root.
    await writeFile(join(storage.DATA_DIR, "photos"), "");
    const server = await startProcess(storage);
    expect(server.output()).toContain("photo folder can't be written to");
    await server.guest.get("/deals", { ...CAMPUS, radius: 5 }).expect(200);
  },
);
