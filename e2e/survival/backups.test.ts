import { mkdir, readdir, truncate, utimes } from "node:fs/promises";
import { basename, join } from "node:path";

import { DAY_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../../server/src/testing/client";
import { testWith } from "./support/needs";
import { clientWithToken, launch, newFolder, newStorage, startProcess } from "./support/processes";

async function runScript(name, settings, ...args) {
  const script = launch("bash", [join(__dirname, "../../deploy", name), ...args], settings);
  return { code: await script.exited, output: script.output().trim() };
}

async function backUpOneDeal() {
  const settings = { ...(await newStorage("PostgreSQL")), BACKUP_DIR: await newFolder() };
  const server = await startProcess(settings);
  const poster = await server.signIn();
  const deal = await poster.postDeal();
  const { code, output: backup } = await runScript("backup.sh", settings);
  expect([code, backup]).toEqual([0, expect.stringMatching(/^\S+Z$/)]);
  return { settings, server, poster, deal, backup };
}

const dealsIn = async ({ guest }) =>
  (await guest.read("/deals", { ...CAMPUS, radius: 1 })).sections.flatMap(({ deals }) =>
    deals.map(({ id }) => id),
  );

testWith("ownCluster")("a backup restores over later changes, and onto a new machine", async () => {
  const { settings, server, poster, deal, backup } = await backUpOneDeal();
  const photo = await poster.read(`/photos/${deal.photoKey}`);
  await poster.delete(`/deals/${deal.id}`).expect(204);
  await poster.postDeal();
  await server.stop("SIGTERM");

  for (const target of [settings, await newStorage("PostgreSQL")]) {
    expect(await runScript("restore.sh", target, backup)).toEqual({ code: 0, output: `Restored ${backup}` });
    const restored = await startProcess(target);
    expect(await dealsIn(restored)).toEqual([deal.id]);
    expect(await restored.guest.read(`/photos/${deal.photoKey}`)).toEqual(photo);
    expect(await readdir(join(target.DATA_DIR, "photos"))).toHaveLength(2);
    const samePoster = clientWithToken(restored.url, poster.token);
    await samePoster.postDeal();
    expect((await samePoster.read("/me")).user.points).toBe(50);
  }
});

testWith("ownCluster").each(["database.dump", "photos.tar"])(
  "a backup with a cut %s changes nothing",
  async (file) => {
    const { settings, server, poster, deal, backup } = await backUpOneDeal();
    const later = await poster.postDeal();
    await truncate(join(backup, file), 1100);

    expect((await runScript("restore.sh", settings, backup)).code).not.toBe(0);
    expect(await dealsIn(server)).toEqual([later.id, deal.id]);
    await server.guest.get(`/photos/${later.photoKey}`).expect(200);
  },
);

testWith("ownCluster")("old backups age out, but only after a new one succeeds", async () => {
  const settings = { ...(await newStorage("PostgreSQL")), BACKUP_DIR: await newFolder() };
  await mkdir(join(settings.DATA_DIR, "photos"));
  const ages = { "2020-01-01T000000Z": 7.1, "2020-01-02T000000Z": 6.9, "not-a-backup": 30 };
  for (const [name, days] of Object.entries(ages)) {
    const madeAt = new Date(Date.now() - days * DAY_MS);
    await mkdir(join(settings.BACKUP_DIR, name));
    await utimes(join(settings.BACKUP_DIR, name), madeAt, madeAt);
  }

  expect(
    (await runScript("backup.sh", { ...settings, DATABASE_URL: `${settings.DATABASE_URL}_missing` })).code,
  ).not.toBe(0);
  expect(await readdir(settings.BACKUP_DIR)).toEqual(Object.keys(ages));

  const { output } = await runScript("backup.sh", settings);
  expect(await readdir(settings.BACKUP_DIR)).toEqual([
    "2020-01-02T000000Z",
    basename(output),
    "not-a-backup",
  ]);
});
