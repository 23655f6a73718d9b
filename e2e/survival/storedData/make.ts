// `npm run fixture` stores what this version writes in a folder named for its number of migrations: the database as
// SQL, the photos, and the API's answers. Run it for each release, and never again for a format that has shipped.
import { execFileSync } from "node:child_process";
import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { HOUR_MS } from "@student-deals/shared/rules/time";

import { exitWithReason } from "../../../scripts/run";
import journal from "../../../server/migrations/meta/_journal.json";
import { CAMPUS } from "../../../server/src/testing/client";
import { startTestServer, type TestServer } from "../../../server/src/testing/testServer";
import { startCluster } from "../support/cluster";
import { postgresProgram } from "../support/programs";

const MODERATOR_EMAIL = "moderator@school.example";
const AREA = `lat=${CAMPUS.lat}&lng=${CAMPUS.lng}&radius=5`;

/** Gives every table a row, and says who asks for what afterwards. */
async function liveADay(server: TestServer) {
  const [poster, voter, second, third, spammer] = await Promise.all(
    ["poster", "voter", "second", "third", "spammer"].map((name) => server.signIn(`${name}@school.example`)),
  );
  const owner = await server.signIn("owner@school.example", {
    role: "restaurant",
    restaurant: { name: "Café 麺 & Co", ...CAMPUS, menuUrl: "https://menu.example/" },
  });
  const moderator = await server.signInModerator(MODERATOR_EMAIL);
  const device = server.device();

  const restaurant = { name: "Taco Spot", ...CAMPUS };
  const hours = { days: [1, 5], from: "12:00", to: "02:00" };
  const live = await poster.postDeal({ restaurant, hours, description: "It's 2 for 1 🌮\nShow your ID" });
  const expired = await poster.postDeal({ restaurant, expiresAt: new Date(+server.clock.now() + HOUR_MS) });
  const removed = await poster.postDeal({ restaurant, category: "coffee" });
  const spam = await spammer.postDeal({ restaurant, category: "other" });
  await owner.postDeal({ restaurantId: owner.user.restaurantId, category: "dessert" });
  server.clock.advance(2 * HOUR_MS);

  await second.vote(live, "still").expect(200);
  await voter.vote(live, "gone").set("Idempotency-Key", "first").expect(200);
  await voter.put(`/favorites/${removed.id}`).expect(204);
  for (const student of [voter, second, third]) await student.vote(removed, "gone").expect(200);
  await voter.post("/hides", { dealId: expired.id }).expect(204);
  await voter.post("/blocks", { userId: spammer.id }).expect(204);
  await device.post("/hides", { dealId: live.id }).expect(204);
  await second.report(spam, "Not a deal").expect(204);
  await server.suspend(spammer.id);
  await server.guest.post("/auth/email-link", { email: "new@school.example" }).expect(202);

  const ask = (headers: Record<string, string>, paths: string[]) => paths.map((path) => ({ headers, path }));
  const as = ({ token }: { token: string }) => ({ Authorization: `Bearer ${token}` });
  return [
    ...ask({}, [`/deals?${AREA}`, `/deals/pins?${AREA}&onNow=true&q=taco`, "/places?q=cafe&kind=restaurant"]),
    ...ask({ "X-Device-Id": device.id }, [`/deals/pins?${AREA}`]),
    ...ask(as(poster), ["/me", "/me/deals", "/me/points", "/me/stats"]),
    ...ask(as(voter), [`/deals/${live.id}`, "/favorites", "/hides", "/blocks", "/me/stats"]),
    ...ask(as(owner), ["/me"]),
    ...ask(as(moderator), ["/moderation/reports", "/moderation/users"]),
  ];
}

/** Plain statements, without the comments, psql commands and settings that only some versions know. */
const dump = (databaseUrl: string) =>
  execFileSync(postgresProgram("pg_dump"), ["--inserts", "--no-owner", databaseUrl], { encoding: "utf8" })
    .replace(/^(--|\\|SET |SELECT pg_catalog\.set_config).*\n/gm, "")
    .replace(/^\n+/gm, "");

async function store(server: TestServer, folder: string) {
  const answers = [];
  for (const { headers, path } of await liveADay(server)) {
    answers.push({ headers, path, body: (await server.guest.get(path).set(headers).expect(200)).body });
  }
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  await writeFile(join(folder, "database.sql"), dump(server.context.settings.databaseUrl));
  await cp(server.context.photos.folder, join(folder, "photos"), { recursive: true });
  const record = { now: server.clock.now(), moderatorEmail: MODERATOR_EMAIL, answers };
  await writeFile(join(folder, "answers.json"), `${JSON.stringify(record, null, 2)}\n`);
}

async function main() {
  const cluster = await startCluster();
  try {
    process.env.TEST_DATABASE_URL = cluster.url;
    const server = await startTestServer();
    await store(server, join(__dirname, `database-${journal.entries.length}`)).finally(() => server.close());
  } finally {
    await cluster.remove();
  }
}

main().catch(exitWithReason);
