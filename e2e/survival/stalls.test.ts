// These mostly wait for time limits to pass, so they all run side by side.
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "drizzle-orm";
import pg from "pg";

import { POOLS } from "../../server/src/db/pools";
import { QUEUES } from "../../server/src/middlewares/admission";
import { CAMPUS } from "../../server/src/testing/client";
import { startTestServer } from "../../server/src/testing/testServer";
import { eventually } from "../support/eventually";
import { peakMemory } from "./support/memory";
import { testWith } from "./support/needs";
import { afterTest, clientWithToken, newStorage, startProcess } from "./support/processes";
import { startRelay } from "./support/relay";

const MB = 2 ** 20;
const NEARBY = { ...CAMPUS, radius: 5 };
const WHOLE_COUNTRY = "/deals/pins?lat=40&lng=-95&radius=all&bbox=-125,24,-66,50&q=s";

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

const checks: (() => Promise<void>)[] = [];
let outcomes: Promise<PromiseSettledResult<void>[]>;

function testSideBySide(title: string, check: () => Promise<void>) {
  const index = checks.push(check) - 1;
  testWith("postgres")(title, async () => {
    outcomes ??= Promise.allSettled(checks.map((run) => run()));
    const outcome = (await outcomes)[index];
    if (outcome.status === "rejected") throw outcome.reason;
  });
}

async function startInProcess() {
  const server = await startTestServer();
  afterTest(server.close);
  return server;
}

/** Runs statements in a transaction that stays open, and shows who waits for its locks. */
async function holdLocks(databaseUrl: string, statements: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  afterTest(() => client.end());
  await client.query(`begin; ${statements}`);
  async function backends(condition = "true"): Promise<number[]> {
    await client.query("select pg_stat_clear_snapshot()");
    const { rows } = await client.query(
      `select pid from pg_stat_activity where datname = current_database() and ${condition}`,
    );
    return rows.map(({ pid }) => pid);
  }
  return {
    backends,
    whenWaiting: (count: number) =>
      eventually(async () => {
        const waiting = await backends("wait_event_type = 'Lock'");
        expect(waiting).toHaveLength(count);
        return waiting;
      }),
    release: () => client.query("commit"),
  };
}

const likeAWriteTo = (deal) => `select pg_advisory_xact_lock_shared(hashtext('writes'));
  select from deals where id = ${deal.id} for no key update`;

testSideBySide("silent connections cost a 503, the server recovers, and it can stop meanwhile", async () => {
  const storage = await newStorage("PostgreSQL");
  const relay = await startRelay(storage.DATABASE_URL);
  const server = await startProcess({ ...storage, DATABASE_URL: relay.url });
  const student = await server.signIn();
  const requests = [
    () => server.guest.get("/health"),
    () => server.guest.get("/deals", NEARBY),
    () => server.guest.get(WHOLE_COUNTRY),
    () => student.patch("/me", { displayName: "Sam" }),
    () => server.guest.post("/auth/email-link/verify", { token: "unknown" }),
  ];
  const statuses = (copies) =>
    times(copies * requests.length, async (index) => (await requests[index % 5]().timeout(10_000)).status);
  await statuses(4);

  relay.goSilent();
  // More than the pools have connections.
  expect(new Set(await statuses(12))).toEqual(new Set([503]));
  relay.passNewConnections();
  expect(await statuses(1)).toEqual([200, 200, 200, 200, 400]);

  relay.goSilent();
  const inFlight = requests.map((send) => send().then(({ status }) => status));
  await eventually(() => expect(relay.unansweredCount()).toBeGreaterThanOrEqual(requests.length));
  expect(await server.stop("SIGTERM")).toBe(0);
  expect(await Promise.all(inFlight)).toEqual([503, 503, 503, 503, 503]);
});

testSideBySide(
  "a server that freezes mid-write loses its transaction, and the other keeps serving",
  async () => {
    const storage = await newStorage("PostgreSQL");
    const [frozen, healthy] = await times(2, () => startProcess(storage));
    const [poster, voter, leaver] = await times(3, () => healthy.signIn());
    const deal = await poster.postDeal();
    await leaver.vote(deal, "gone").expect(200);

    const locks = await holdLocks(storage.DATABASE_URL, likeAWriteTo(deal));
    const cutShort = clientWithToken(frozen.url, voter.token)
      .vote(deal, "gone")
      .then(({ status }) => status);
    const [pid] = await locks.whenWaiting(1);
    frozen.child.kill("SIGSTOP");
    await locks.release();

    // It has to wait for the deal that the frozen server now holds.
    const deletion = leaver.delete("/me").then(({ status }) => status);
    await healthy.guest.get("/health").expect(200);
    await healthy.guest.get("/deals", NEARBY).expect(200);
    expect(await deletion).toBe(204);
    await eventually(async () => expect(await locks.backends()).not.toContain(pid));

    frozen.child.kill("SIGCONT");
    expect(await cutShort).toBe(503);
    expect((await frozen.guest.read(`/deals/${deal.id}`)).deal.goneCount).toBe(0);
    expect((await voter.read("/me")).user.points).toBe(0);
  },
);

testSideBySide("deletions, corrections, merges and claims wait for no write to another deal", async () => {
  const server = await startInProcess();
  const [poster, leaver] = await server.signInMany(2);
  const [moderator, owner] = [await server.signInModerator(), await server.signInOwner()];
  const [busy, kept, merged] = await times(3, () => poster.postDeal());
  await leaver.postDeal();
  await leaver.vote(kept, "gone").expect(200);

  await holdLocks(server.context.settings.databaseUrl, likeAWriteTo(busy));
  await leaver.delete("/me").expect(204);
  await moderator.patch(`/restaurants/${kept.restaurant.id}`, { name: "Taco Spot" }).expect(200);
  await moderator
    .post(`/moderation/restaurants/${merged.restaurant.id}/merge`, { into: kept.restaurant.id })
    .expect(200);
  await moderator.post(`/moderation/claims/${owner.id}/actions`, { action: "confirm" }).expect(204);
});

testSideBySide("a post that meets a merge goes to the restaurant that is kept", async () => {
  const server = await startInProcess();
  const [poster, moderator] = [await server.signIn(), await server.signInModerator()];
  const [kept, merged] = await times(2, () => poster.postDeal());
  const draft = await poster.draft({ restaurantId: merged.restaurant.id });

  const locks = await holdLocks(server.context.settings.databaseUrl, likeAWriteTo(merged));
  const path = `/moderation/restaurants/${merged.restaurant.id}/merge`;
  const merging = moderator.post(path, { into: kept.restaurant.id }).then(({ status }) => status);
  await locks.whenWaiting(1);
  const posting = poster.post("/deals", draft).then(({ body }) => body.deal.restaurant.id);
  await locks.whenWaiting(2);
  await locks.release();

  expect([await merging, await posting]).toEqual([200, kept.restaurant.id]);
  expect((await poster.read("/deals", NEARBY)).sections).toMatchObject([{ dealCount: 3 }]);
});

testSideBySide("votes that wait for one deal leave reads alone, and all count", async () => {
  const server = await startInProcess();
  const [poster, ...voters] = await server.signInMany(21);
  const deal = await poster.postDeal();

  const locks = await holdLocks(server.context.settings.databaseUrl, likeAWriteTo(deal));
  const votes = Promise.all(voters.map((voter) => voter.vote(deal, "still")));
  await locks.whenWaiting(POOLS.writes.size);
  await poster.get("/deals", NEARBY).expect(200);
  await locks.release();
  expect((await votes).map(({ body }) => body.points)).toEqual(voters.map(() => 10));
});

testSideBySide(
  "reads that cannot be served get a 503 and one log line, while /health and writes work",
  async () => {
    const server = await startInProcess();
    const student = await server.signIn();
    const locks = await holdLocks(server.context.settings.databaseUrl, "lock table listings");
    const reads = times(40, () => server.guest.get("/deals", NEARBY));
    await locks.whenWaiting(QUEUES.reads.atOnce);
    await server.guest.get("/health").expect(200);
    await student.patch("/me", { displayName: "Sam" }).expect(200);

    for (const { status, headers, body } of await reads)
      expect([status, headers["retry-after"], body.error.code]).toEqual([503, "30", "server_busy"]);
    expect(server.logLines.filter((line) => line.includes("the server is overloaded"))).toHaveLength(1);
    await locks.whenWaiting(0);
    await locks.release();
    await server.guest.get("/deals", NEARBY).expect(200);
  },
);

testSideBySide("wide maps take two connections, and stop when they are abandoned", async () => {
  const server = await startInProcess();
  const locks = await holdLocks(server.context.settings.databaseUrl, "lock table listings");
  const leaving = new AbortController();
  const searches = times(20, () =>
    fetch(server.url + WHOLE_COUNTRY, { signal: leaving.signal }).catch(() => null),
  );
  const running = await locks.whenWaiting(POOLS.costlyReads.size);
  await server.guest.get("/app-settings").expect(200);

  leaving.abort();
  await searches;
  // A time-out would have left their connections open.
  await eventually(async () => expect(await locks.backends(`pid in (${running.join()})`)).toEqual([]));
  await locks.whenWaiting(0);
  expect(server.logLines.filter((line) => line.includes("a request failed"))).toEqual([]);
  await locks.release();
  await server.guest.get(WHOLE_COUNTRY).expect(200);
});

testSideBySide("chores outlast every limit of a request", async () => {
  const { db } = (await startInProcess()).context;
  const seconds = POOLS.costlyReads.statementMs / 1000 + 2;
  const one = sql`select 1 as one`;
  const answers = await Promise.all([
    db.execute(sql`${one} from pg_sleep(${seconds})`),
    db.transaction((tx) => sleep(seconds * 1000).then(() => tx.execute(one))),
  ]);
  expect(answers.map(({ rows }) => rows)).toEqual([[{ one: 1 }], [{ one: 1 }]]);
});

testSideBySide("stalled uploads are ended, and only a few are held in memory", async () => {
  const server = await startProcess({ ...(await newStorage("PostgreSQL")), MALLOC_ARENA_MAX: "2" });
  const student = await server.signIn();
  await student.newPhotoKey();
  const before = peakMemory(server);
  const headers = {
    Authorization: `Bearer ${student.token}`,
    "Content-Type": "multipart/form-data; boundary=edge",
  };
  const mostOfAPhoto = Buffer.alloc(2 * MB - 1000);
  mostOfAPhoto.write('--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n');

  const codes = await times(200, async () => {
    const sending = request(`${server.url}/photos`, { method: "POST", headers, agent: false });
    sending.write(mostOfAPhoto);
    const [response] = await once(sending, "response");
    sending.on("error", () => undefined);
    const { error } = await json(response);
    sending.destroy();
    return `${response.statusCode} ${error.code}`;
  });
  expect(new Set(codes)).toEqual(new Set(["408 stalled", "503 server_busy"]));
  expect(peakMemory(server) - before).toBeLessThan(250 * MB);
  await student.newPhotoKey();
});
