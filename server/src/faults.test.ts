// Faults that need no waiting. Those that do are in e2e/survival/stalls.test.ts.
import { once } from "node:events";
import { rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";

import { DAY_MS } from "@student-deals/shared/rules/time";
import { sql } from "drizzle-orm";

import { runUntilStopped } from "./command";
import { PREPARED_CHARACTERS } from "./db/prepared";
import { queryRows } from "./db/sql";
import { sweep } from "./models/housekeeping";
import { write } from "./models/transactions";
import { blankImage, CAMPUS } from "./testing/client";
import { startTestServer } from "./testing/testServer";
import { createQueue, Overloaded } from "./utils/queue";

const testOnPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

let server;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => server.reset());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
afterAll(() => server.close());

test("a queue waits out a burst, refuses a flood at once, and never starts what has left", async () => {
  jest.useFakeTimers();
  const queue = createQueue({ name: "jobs", atOnce: 1, waitMs: 2000, usualLength: 2 });
  const outcomes = {};
  const add = (name, ms, signal?) =>
    void queue
      .run(() => new Promise((done) => setTimeout(done, ms, "done")), signal)
      .catch((error) => (error instanceof Overloaded ? "refused" : "left"))
      .then((outcome) => (outcomes[name] = outcome));

  const leaving = new AbortController();
  add("first", 1500);
  add("abandoned", 60_000, leaving.signal);
  add("burst", 1500);
  add("tooLate", 1);
  leaving.abort();
  await jest.advanceTimersByTimeAsync(1400);
  add("flood", 1);
  await jest.advanceTimersByTimeAsync(0);
  expect(outcomes).toEqual({ abandoned: "left", flood: "refused" });
  await jest.advanceTimersByTimeAsync(200);
  add("later", 1);
  await jest.advanceTimersByTimeAsync(2000);
  expect(outcomes).toMatchObject({ first: "done", burst: "done", tooLate: "refused", later: "done" });
});

test("a server that cannot close still exits within 20 seconds of a signal", async () => {
  jest.useFakeTimers();
  for (const method of ["log", "error"]) jest.spyOn(console, method).mockImplementation();
  const exit = jest.spyOn(process, "exit").mockImplementation();
  const listen = jest.spyOn(process, "on").mockReturnThis();
  runUntilStopped(async () => ({ ...server, close: () => new Promise(() => undefined) }));
  await jest.advanceTimersByTimeAsync(0);
  listen.mock.calls.find(([name]) => name === "SIGTERM")[1]();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(exit).toHaveBeenCalledWith(1);
});

test("wide maps that are abandoned at once are not searched", async () => {
  const path = "/deals/pins?lat=40&lng=-95&radius=all&q=s";
  const searches = () => server.statements.filter((statement) => statement.includes("tsquery")).length;
  const sockets = await times(20, async () => {
    const socket = connect(Number(new URL(server.url).port), "127.0.0.1");
    await once(socket, "connect");
    return socket;
  });
  await server.guest.get(path).expect(200);
  const perSearch = searches();

  for (const socket of sockets) socket.end(`GET ${path} HTTP/1.1\r\nHost: localhost\r\n\r\n`).resume();
  await Promise.all(sockets.map((socket) => once(socket, "close")));
  await server.guest.get(path).expect(200);
  // The two that were waited for, and at most the two that found a free connection.
  expect(searches()).toBeLessThanOrEqual(4 * perSearch);
  expect(perSearch).toBeGreaterThan(0);
});

testOnPostgres("a connection holds a bounded number of plans, and the common ones among them", async () => {
  const { requestDb } = server.context;
  const prepared = async () =>
    (await requestDb.execute(sql`select statement from pg_prepared_statements`)).rows.map(
      (row) => row.statement,
    );
  const padding = "x".repeat(PREPARED_CHARACTERS / 10);
  const run = (kind) => queryRows(requestDb, sql.raw(`select ${kind} as kind /* ${padding} */`));

  for (let kind = 0; kind < 30; kind++) await run(kind);
  expect((await prepared()).join()).not.toContain(padding);
  for (let kind = 30; kind < 60; kind++) {
    for (let use = 0; use < 3; use++) await run(kind);
    expect((await prepared()).join("").length).toBeLessThanOrEqual(PREPARED_CHARACTERS);
  }
  for (let use = 0; use < 6; use++)
    for (const path of ["/deals", "/deals/pins"]) await server.guest.read(path, { ...CAMPUS, radius: 5 });
  for (const column of ["heading", "lowest_price"])
    expect(await prepared()).toContainEqual(expect.stringContaining(column));
});

testOnPostgres("two writes that deadlock both succeed", async () => {
  const hasOne = [0, 1].map(() => ({}));
  for (const one of hasOne) one.promise = new Promise((resolve) => (one.resolve = resolve));
  const lockBoth = (first) =>
    write(server.context, async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${first}::int)`);
      hasOne[first].resolve();
      await hasOne[1 - first].promise;
      await tx.execute(sql`select pg_advisory_xact_lock(${1 - first}::int)`);
      return first;
    });
  expect(await times(2, lockBoth)).toEqual([0, 1]);
});

test("accounts that are deleted amid votes, reports and blocks leave exact counts", async () => {
  const people = await server.signInMany(6);
  const [leavers, stayers] = [people.slice(0, 4), people.slice(4)];
  const deals = await Promise.all(people.map((person) => person.postDeal()));
  await Promise.all(leavers.map((leaver, index) => leaver.vote(deals[(index + 1) % 4], "gone").expect(200)));
  await Promise.all(leavers.map((leaver, index) => leaver.vote(deals[4 + (index % 2)], "gone").expect(200)));
  await stayers[0].vote(deals[5], "still").expect(200);

  const answers = await Promise.all(
    leavers.flatMap((leaver, index) => [
      stayers[index % 2].report(deals[index]),
      leaver.delete("/me").expect(204),
      leaver.vote(deals[4 + (index % 2)], "gone"),
      stayers[index % 2].post("/blocks", { userId: leaver.id }),
      stayers[index % 2].vote(deals[index], "gone"),
    ]),
  );
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await server.query("select gone_count from deals")).toEqual([{ gone_count: 0 }, { gone_count: 0 }]);
  expect(
    await server.query(
      "select from users where points <> (select sum(amount) from point_events where user_id = users.id)",
    ),
  ).toEqual([]);
});

test("an upload and /health say when the photo folder is full or cannot be written to", async () => {
  const student = await server.signIn();
  const jpeg = await blankImage().jpeg().toBuffer();
  async function expectBothToSay(message) {
    for (const request of [student.upload(jpeg), server.guest.get("/health")]) {
      const { error } = (await request.expect(503)).body;
      expect(error).toEqual({ code: "photo_storage_down", message: expect.stringContaining(message) });
    }
    await student.get("/deals", { ...CAMPUS, radius: 5 }).expect(200);
  }

  const full = jest
    .spyOn(jest.requireActual("node:fs/promises"), "statfs")
    .mockResolvedValue({ bavail: 0, bsize: 4096 });
  await expectBothToSay("photo folder is full");
  full.mockRestore();

  // Permissions would not stop root.
  const { folder } = server.context.photos;
  await rm(folder, { recursive: true });
  await writeFile(folder, "");
  await expectBothToSay("photo folder can't be written to");
  await rm(folder);
  await student.upload(jpeg).expect(201);
  await server.guest.get("/health").expect(200);
});

test("the sweep takes guests' hides of deals that are long over, and no others", async () => {
  const [poster, student] = await server.signInMany(2);
  const [live, expired, removed, recent] = await times(4, () => poster.postDeal());
  const guest = server.device();
  for (const viewer of [guest, student])
    for (const { id } of [live, expired, removed, recent])
      expect((await viewer.post("/hides", { dealId: id })).ok).toBe(true);
  await poster.post(`/deals/${expired.id}/end`).expect(200);
  for (const voter of await server.signInMany(3)) await voter.vote(removed, "gone").expect(200);
  server.clock.advance(2 * DAY_MS);
  await poster.post(`/deals/${recent.id}/end`).expect(200);

  server.clock.advance(29 * DAY_MS);
  await sweep(server.context);
  const hidden = async (viewer) => (await viewer.read("/hides")).deals.map(({ id }) => id).sort();
  expect(await hidden(guest)).toEqual([live.id, recent.id].sort());
  expect(await hidden(student)).toHaveLength(4);
});

test("the sweep rebuilds the listings' indexes once most deals have expired, and only then", async () => {
  const { id } = await (await server.signIn()).postDeal();
  await server.query(`
    with copies as (
      insert into deals (restaurant_id, poster_id, title, category, official, last_confirmed_at, created_at)
      select restaurant_id, poster_id, title, category, official, last_confirmed_at, created_at
      from deals, generate_series(1, 3000) returning id)
    insert into listings (deal_id, restaurant_id, poster_id, category, lat, lng, cell, created_at, time_zone, words, expires_at)
    select id, restaurant_id, poster_id, category, lat, lng, cell, created_at, time_zone, words,
      case when id % 20 > 0 then created_at end
    from copies, listings where deal_id = ${id}`);
  const sweptIndexes = async () => {
    await sweep(server.context);
    const statement =
      "select pg_indexes_size('listings')::int as bytes, pg_relation_filenode('listings_pkey') as file";
    return (await server.query(statement))[0];
  };

  const full = await sweptIndexes();
  expect((await sweptIndexes()).file).toBe(full.file);
  server.clock.advance(2 * DAY_MS);
  const compact = await sweptIndexes();
  expect(compact.bytes).toBeLessThan(full.bytes / 4);
  expect((await sweptIndexes()).file).toBe(compact.file);
});
