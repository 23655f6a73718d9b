// Data that a release stored must open whole after every later migration. storedData/make.ts says how it was made.
import { readdirSync } from "node:fs";
import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import pg from "pg";

import { readSettings } from "../../server/src/config";
import { startServer } from "../../server/src/server";
import { CAMPUS, createClient } from "../../server/src/testing/client";
import { movableClock } from "../../server/src/testing/clock";
import { testOnEachDatabase } from "./support/needs";
import { afterTest, newStorage } from "./support/processes";

const STORED = join(__dirname, "storedData");
const FORMATS = readdirSync(STORED).filter((name) => name.startsWith("database-"));

async function load(sql, { DATA_DIR, DATABASE_URL }) {
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(sql).finally(() => client.end());
  } else {
    const embedded = await PGlite.create(join(DATA_DIR, "database"));
    await embedded.exec(sql).finally(() => embedded.close());
  }
}

async function isVacuumed(db, table) {
  const { rows } = await db.execute(`select relallvisible from pg_class where relname = '${table}'`);
  return rows[0].relallvisible > 0;
}

describe.each(FORMATS)("data stored as %s", (format) => {
  testOnEachDatabase("gives the same answers, and takes new posts", async (kind) => {
    const read = (name) => readFile(join(STORED, format, name), "utf8");
    const { now, moderatorEmail, answers } = JSON.parse(await read("answers.json"));
    const storage = await newStorage(kind);
    await load(await read("database.sql"), storage);
    await cp(join(STORED, format, "photos"), join(storage.DATA_DIR, "photos"), { recursive: true });

    // In this process, because the clock must stand where it stood.
    const settings = readSettings({ ...storage, PORT: "0", MODERATOR_EMAILS: moderatorEmail });
    const { url, context, close } = await startServer(settings, { clock: movableClock(now) });
    afterTest(close);

    if (storage.DATABASE_URL) expect(await isVacuumed(context.db, "listings")).toBe(true);
    for (const { headers, path, body } of answers) {
      expect({ path, body: await createClient(url, headers).read(path) }).toMatchObject({ path, body });
    }
    const { headers, body } = answers.find(({ path }) => path === "/me/deals");
    const poster = createClient(url, headers);
    for (const { photoKey } of body.deals) await poster.get(`/photos/${photoKey}`).expect(200);
    // "Two tacos for $3" had no price when it was stored.
    const { sections } = await poster.read("/deals", { ...CAMPUS, radius: 1, maxPriceCents: 300, day: 5 });
    expect(sections.at(-1).deals.at(-1)).toMatchObject({ id: body.deals.at(-1).id, priceCents: 300 });
    await poster.postDeal();
  });
});
