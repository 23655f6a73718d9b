import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import { matchesFilters } from "@student-deals/shared/rules/filters";
import { shorterQueries } from "@student-deals/shared/rules/search/partial";
import { sql } from "drizzle-orm";
import fc from "fast-check";

import { CAMPUS, readAllPages } from "../../testing/client";
import { startTestServer } from "../../testing/testServer";
import { runUpgrades } from "../upgrades";

const SEED = 20300311;
const NEARBY = { ...CAMPUS, radius: 5 };
const PHRASES =
  `tacos, Taco Tuesday, $2, $8, 50c, 1/2 price, half off, buy one get one free, PBR pints, root beer, beer,
  cheeseburgers, smashburger, burger, Mac & Cheese, B.B.Q., ice cream, icecream, expresso, coffee, okonomiyaki,
  Wing Stop, wings, Joe's, pizza, Zingerman’s, food, the, 50%, +, a_b, back\\slash, 참치김밥, 寿司, 🌮,
  llanfairpwllgwyngyllgogerychwyrndrobwll`.split(/,\s+/);
const ASIDES = ["cheap", "near me", "under $5", "tuesday", "tonight", "now", "김밥", "'", "& | ! :*"];

const phrases = (from, maxLength) =>
  fc
    .array(fc.constantFrom(...from), { minLength: 1, maxLength })
    .map((parts) => parts.join(" ").slice(0, 70));
const hours = fc
  .subarray([0, 1, 2, 3], { minLength: 1 })
  .map((days) => ({ days, from: "11:00", to: "23:00" }));

/** As typed in full, half typed, or with a letter missing. */
const search = fc.tuple(phrases([...PHRASES, ...ASIDES], 3), fc.nat(40), fc.nat(2)).map(([text, at, way]) => {
  const letters = Array.from(text.toWellFormed());
  return [letters, letters.slice(0, at + 1), letters.toSpliced(at, 1)][way].join("");
});

let server;
const deals = [];
beforeAll(async () => {
  server = await startTestServer();
  const drafts = fc.sample(
    fc.record({
      title: phrases(PHRASES, 3).map((text) => `Get ${text.toWellFormed()}`),
      description: fc.option(phrases(PHRASES, 2), { nil: undefined, freq: 2 }),
      category: fc.constantFrom(...DEAL_CATEGORIES),
      hours: fc.option(hours, { freq: 2 }),
      name: phrases(PHRASES, 2),
    }),
    { seed: SEED, numRuns: 50, unbiased: true },
  );
  const posters = await server.signInMany(5);
  for (const [index, { name, ...fields }] of drafts.entries()) {
    const restaurant = { name: `${name} ${index}`, ...CAMPUS };
    deals.push(await posters[index % posters.length].postDeal({ ...fields, restaurant }));
  }
}, 120_000);
afterAll(() => server.close());

const onDevice = (q) => deals.filter(matchesFilters({ q }, server.clock.now().getTime())).map(({ id }) => id);

async function onServer(q) {
  const pages = await readAllPages(server.guest, "/deals", { ...NEARBY, q });
  return pages.flatMap(({ sections }) => sections.flatMap((section) => section.deals.map(({ id }) => id)));
}

test("the server and the device find the same deals, and fall back on the same shorter search", async () => {
  const seen = { found: 0, shortened: 0 };
  await fc.assert(
    fc.asyncProperty(search, async (q) => {
      const expected = onDevice(q);
      expect((await onServer(q)).sort()).toEqual(expected.sort());
      if (expected.length > 0) return void seen.found++;

      const { partialQuery } = await server.guest.read("/deals/left-out", { ...NEARBY, q });
      expect(partialQuery).toBe(shorterQueries(q).find((shorter) => onDevice(shorter).length > 0) ?? null);
      if (partialQuery) seen.shortened++;
    }),
    { seed: SEED, numRuns: 200, unbiased: true, endOnFailure: true },
  );
  expect(Math.min(seen.found, seen.shortened)).toBeGreaterThan(20);
});

test("a shorter search is offered only when the whole one finds nothing nearby", async () => {
  const partialOf = async (query) =>
    (await server.guest.read("/deals/left-out", { ...NEARBY, ...query })).partialQuery;
  expect(await partialOf({ q: "vegan tacos near me" })).toBe("tacos");
  expect(await partialOf({ q: "vegan tacos", lat: 0 })).toBeNull();
  expect(await partialOf({ q: "taco tuesday" })).toBeNull();
});

test("a day or price in the search holds together with those that were chosen", async () => {
  const poster = await server.signIn();
  const restaurant = { name: "Far Cantina", lat: 10, lng: 10 };
  const post = (title, days) =>
    poster.postDeal({ title, restaurant, hours: { days, from: "11:00", to: "14:00" } });
  await post("$2 tacos", [2]);
  await post("$4 tacos", [2, 4]);
  await post("$1 off tacos", [4]);
  const titles = async (query) => {
    const { sections } = await server.guest.read("/deals", { lat: 10, lng: 10, radius: 5, ...query });
    return sections.flatMap((section) => section.deals.map(({ title }) => title)).sort();
  };
  expect(await titles({ q: "taco tuesday" })).toEqual(["$2 tacos", "$4 tacos"]);
  expect(await titles({ q: "taco tuesday", day: 4 })).toEqual(["$4 tacos"]);
  expect(await titles({ q: "under $4" })).toEqual(["$2 tacos", "$4 tacos"]);
  expect(await titles({ q: "under $4", maxPriceCents: 300 })).toEqual(["$2 tacos"]);
});

test("deals that were listed under another vocabulary are listed again", async () => {
  const { db } = server.context;
  await db.execute(sql`update listings set words = ''`);
  await db.execute(sql`update upgrades set name = name || ' as it was' where name like 'listings%'`);
  await runUpgrades(server.context);
  expect(onDevice("beer").length).toBeGreaterThan(0);
  expect((await onServer("beer")).sort()).toEqual(onDevice("beer").sort());
});
