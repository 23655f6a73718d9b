import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import fc from "fast-check";
import pg from "pg";

import { eventually } from "../support/eventually";
import { testOnEachDatabase, testWith } from "./support/needs";
import {
  afterTest,
  clientWithToken,
  launchServer,
  newFolder,
  newStorage,
  startProcess,
} from "./support/processes";

const ROUNDS = fc.sample(fc.record({ answers: fc.nat(12), delayMs: fc.nat(30) }), {
  seed: 9,
  numRuns: 20,
  unbiased: true,
});

// Half of a start's work is V8 optimizing PGlite's WebAssembly, which a server about to be killed has no use for.
const SHORT_LIVED = ["--wasm-tiering-budget=1000000000"];

/** A poster and a voter, who work through deals one request at a time and remember what was answered. */
async function newPair(server) {
  const [poster, voter] = [(await server.signIn()).token, (await server.signIn()).token];
  const pair = { poster, voter, posted: [], voted: [], draft: null, key: randomUUID(), step };

  /** Sends the next request. One that got no answer is sent again with its key, as the app does. */
  async function step(url) {
    const unvoted = pair.posted[pair.voted.length];
    if (unvoted) {
      await clientWithToken(url, voter)
        .vote({ id: unvoted }, "gone")
        .set("Idempotency-Key", pair.key)
        .expect(200);
      pair.voted.push(unvoted);
    } else if (pair.draft) {
      const { body } = await clientWithToken(url, poster)
        .post("/deals", pair.draft)
        .set("Idempotency-Key", pair.key)
        .expect(201);
      pair.posted.push(body.deal.id);
      pair.draft = null;
    } else pair.draft = await clientWithToken(url, poster).draft();
    pair.key = randomUUID();
  }
  return pair;
}

async function workUntilKilled(server, pairs, { answers, delayMs }) {
  let answered = 0;
  const killSoon = () => sleep(delayMs).then(() => server.stop("SIGKILL"));
  const work = async (pair) => {
    while (pair.posted.length < DAILY_LIMITS.posts - 1) {
      await pair.step(server.url);
      if (answered++ === answers) void killSoon();
    }
  };
  for (const { reason } of await Promise.allSettled(pairs.map(work))) {
    if (reason && !/ECONNRESET|ECONNREFUSED|EPIPE/.test(reason.code)) throw reason;
  }
  await server.exited;
}

async function expectPoints(client, expected) {
  const { events } = await client.read("/me/points");
  expect(events.reduce((sum, { amount }) => sum + amount, 0)).toBe(expected);
  expect((await client.read("/me")).user.points).toBe(expected);
}

async function expectExactlyWhatWasAnswered(url, pair) {
  const [poster, voter] = [clientWithToken(url, pair.poster), clientWithToken(url, pair.voter)];
  const { deals } = await poster.read("/me/deals");
  expect(deals.map(({ id }) => id).sort()).toEqual(pair.posted.toSorted());
  for (const { id, photoKey, goneCount } of deals) {
    const { viewer } = await voter.read(`/deals/${id}`);
    expect([viewer.vote, goneCount]).toEqual(pair.voted.includes(id) ? ["gone", 1] : [null, 0]);
    for (const query of [{}, { size: "thumb" }]) {
      const jpeg = await voter.read(`/photos/${photoKey}`, query);
      expect(jpeg.subarray(-2).toString("hex")).toBe("ffd9");
    }
  }
  await expectPoints(poster, 25 * pair.posted.length);
  await expectPoints(voter, 10 * pair.voted.length);
}

testOnEachDatabase("20 kills during posts and votes lose nothing and repeat nothing", async (kind) => {
  const storage = await newStorage(kind);
  const everyPair = [];
  let server = await startProcess(storage, SHORT_LIVED);
  for (const round of ROUNDS) {
    const pairs = await Promise.all([newPair(server), newPair(server), newPair(server)]);
    await workUntilKilled(server, pairs, round);
    server = await startProcess(storage, SHORT_LIVED);
    await Promise.all(pairs.map((pair) => pair.step(server.url)));
    everyPair.push(...pairs);
  }
  for (const pair of everyPair) await expectExactlyWhatWasAnswered(server.url, pair);
  expect(everyPair.flatMap((pair) => pair.voted).length).toBeGreaterThan(ROUNDS.length);
});

test("kills during the very first start heal", async () => {
  const storage = { DATA_DIR: await newFolder() };
  const exists = (name) => existsSync(join(storage.DATA_DIR, name));
  for (const milestone of ["database.lock", "database.new", "database"]) {
    const server = launchServer(storage);
    // Unpacking is brief, and can be over between two looks.
    await eventually(() => expect(exists(milestone) || exists("database")).toBe(true), 120_000);
    await server.stop("SIGKILL");
  }
  await (await (await startProcess(storage)).signIn()).postDeal();
});

testWith("postgres")("a kill halfway through the first migration heals", async () => {
  const storage = await newStorage("PostgreSQL");
  const rival = new pg.Client(storage.DATABASE_URL);
  await rival.connect();
  afterTest(() => rival.end());
  // The migration waits at this table for as long as another transaction is creating it.
  await rival.query("begin; create table users ()");
  const server = launchServer(storage);
  const waiting = "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
  await eventually(async () => expect((await rival.query(waiting)).rowCount).toBe(1), 120_000);
  await server.stop("SIGKILL");
  await rival.query("rollback");

  await (await (await startProcess(storage)).signIn()).postDeal();
});

testOnEachDatabase("SIGTERM finishes a request in flight, and takes no new one", async (kind) => {
  const storage = await newStorage(kind);
  const server = await startProcess(storage);
  const poster = await server.signIn();
  const draft = await poster.draft();
  const posting = request(`${server.url}/deals`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${poster.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    },
  });
  await once(posting, "continue");

  const exited = server.stop("SIGTERM");
  await eventually(() => expect(server.guest.get("/health")).rejects.toThrow("ECONNREFUSED"));
  const [response] = await once(posting.end(JSON.stringify(draft)), "response");
  expect(response.resume().statusCode).toBe(201);
  expect(await exited).toBe(0);

  const { url } = await startProcess(storage);
  expect((await clientWithToken(url, poster.token).read("/me/deals")).deals).toHaveLength(1);
});
