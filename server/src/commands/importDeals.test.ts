import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { CAMPUS_LIST } from "@student-deals/shared/rules/campusList";
import { DAY_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { CAMPUS, readAllPages } from "../testing/client";
import { addRestaurant, at, importMapInto, smallMap } from "../testing/maps";
import { startTestServer, type TestServer } from "../testing/testServer";
import { importDeals } from "./importDeals";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.reset());
afterAll(() => server.close());

/** Gives what the command printed. */
async function run(text: string, ...flags: string[]) {
  const file = join(server.dataDir, "deals.csv");
  writeFileSync(file, text);
  const log = jest.spyOn(console, "log").mockImplementation();
  try {
    await importDeals.run({ file, flags: new Set(flags), withDatabase: (work) => work(server.context) });
    return log.mock.calls.join("\n");
  } finally {
    log.mockRestore();
  }
}

/** Each row is "deal,days,hours,ends", at one restaurant. */
const atCasa = (...rows: string[]) =>
  [
    "Restaurant,Lat,Lng,Deal,Days,Hours,Ends",
    ...rows.map((row) => `Casa,${CAMPUS.lat},${CAMPUS.lng},${row}`),
  ].join("\n");

async function shown(query = {}) {
  const pages = await readAllPages(server.guest, "/deals", { ...CAMPUS, radius: 5, ...query });
  return pages.flatMap(({ sections }) =>
    sections.flatMap(({ restaurant, deals }) => deals.map((deal) => ({ ...deal, restaurant }))),
  );
}
const voteGone = async (deal) => {
  for (const voter of await server.signInMany(3)) await voter.vote(deal, "gone").expect(200);
};

test("the manual's template imports, after a dry run that shows it and changes nothing", async () => {
  const template = readFileSync(join(__dirname, "../../../docs/deals-template.csv"), "utf8");
  const preview = await run(template, "dry-run");
  expect(preview).toContain("$3 | alcohol and food | Weekdays 4–6 PM; Weekdays 10 PM until close");
  expect(preview).toContain("4 deals: 4 new. 3 new restaurants.");
  expect(await server.query("select from restaurants union all select from users")).toEqual([]);

  await run(template);
  expect(await shown()).toMatchObject([
    {
      title: "$4 short stack",
      priceCents: 400,
      description: "With student ID",
      photoKey: null,
      sourceUrl: null,
    },
    {
      priceCents: 750,
      hours: { days: [5] },
      restaurant: { name: "Sunny Side Diner", address: "120 College Ave" },
    },
    { alsoCategory: "food", moreHours: [{ untilClose: true }], sourceUrl: "https://example.com/happy-hour" },
    { priceCents: null, hours: null, expiresAt: "2035-06-01T08:00:00.000Z", poster: CAMPUS_LIST },
  ]);
});

test("imported deals meet no limit and pay nothing, and need checking until someone confirms them", async () => {
  await run(atCasa(...Array.from({ length: 12 }, (_, row) => `Taco number ${row}`)));
  const [deal] = await shown({ needsCheck: true, q: "number 7" });
  server.clock.advance(MINUTE_MS);
  const vote = await (await server.signIn()).vote(deal, "still").expect(200);

  expect(vote.body.pointsAwarded).toBe(10);
  expect(await shown({ needsCheck: true, q: "number 7" })).toEqual([]);
  expect(await server.query(`select points from users where id = '${CAMPUS_LIST.id}'`)).toEqual([
    { points: 0 },
  ]);
  expect(await server.query("select from deals")).toHaveLength(12);
});

test("nobody can sign in as the campus's list", async () => {
  await run(atCasa("$2 tacos"));
  const [{ email }] = await server.query("select email from users");
  await server.guest.post("/auth/email-link", { email }).expect(400);
});

test("running it again adds nothing twice, updates what changed and revives nothing", async () => {
  await run(atCasa("$2 tacos,Tue", "$2 tacos,Thu,4-6pm", "$3 soup", "$4 pie"));
  const [tuesday, thursday, soup] = await shown();
  await voteGone(soup);

  const report = await run(atCasa("$2 Tacos!,Thu,5-7pm", "$2 tacos,Tue", "$3 SOUP,Mon", "$4 pie", "$4 pie"));
  expect(report).toContain("1 updated; 2 already imported; 1 removed earlier, so left out; 1 repeated");
  expect(await shown()).toMatchObject([
    { id: tuesday.id, hours: { days: [2] }, editedAt: null },
    { id: thursday.id, hours: { from: "17:00" } },
    { title: "$4 pie" },
  ]);
});

test("a second run undoes nothing that a moderator renamed, moved, merged or corrected", async () => {
  const moderator = await server.signInModerator();
  await run(atCasa("$2 tacos", "$3 soup,Mon"));
  const [tacos, soup] = await shown();
  const path = `/restaurants/${tacos.restaurant.id}`;
  await voteGone(tacos);
  await moderator.patch(`/deals/${soup.id}`, { title: "$4 soup" }).expect(200);
  await moderator.patch(path, { name: "Sol", ...at(1, 1) }).expect(200);
  const again = () => run(atCasa("$2 tacos", "$3 soup,Tue"));
  expect(await again()).toContain("1 updated; 1 removed earlier, so left out. 0 new restaurants.");

  const { restaurant } = await moderator.postDeal({ restaurant: { name: "Luna", ...at(2, 2) } });
  await moderator.post(`/moderation${path}/merge`, { into: restaurant.id }).expect(200);
  expect(await again()).toContain("1 already imported; 1 removed earlier, so left out. 0 new restaurants.");
  await run("Restaurant,Deal\nSol,$1 soup cups");
  expect(await shown({ q: "soup" })).toMatchObject([
    { title: "$1 soup cups", restaurant: { name: "Luna" } },
    { id: soup.id, title: "$4 soup", priceCents: 400, hours: { days: [2] } },
  ]);
});

test("a deal that a student has posted is left to them", async () => {
  const posted = await (
    await server.signIn()
  ).postDeal({ title: "$2 Tacos", restaurant: { name: "The Casa", ...CAMPUS } });
  expect(await run(atCasa("$2 tacos"))).toContain("1 already posted in the app");
  expect(await shown()).toMatchObject([{ id: posted.id, photoKey: posted.photoKey }]);
});

test("a last day lasts through its night, and a sheet still runs once it has passed", async () => {
  const sheet = atCasa("$2 tacos,daily,10pm-2am,2030-01-09");
  await run(sheet);
  expect(await shown()).toMatchObject([{ expiresAt: "2030-01-10T07:00:00.000Z" }]);
  server.clock.advance(5 * DAY_MS);
  expect(await run(sheet)).toContain("1 already imported");
  expect(await shown()).toEqual([]);
});

test("one run names every bad row, and nothing goes in", async () => {
  const sheet = `${atCasa("$2 tacos", "$3 soup,Funday", "$4 pie,,,2020-01-15")}\nCasa Dos,${CAMPUS.lat},${-CAMPUS.lng},$5 stew`;
  await expect(run(sheet)).rejects.toThrow(
    /Line 3, Days: "Funday".*\nLine 4, Ends: 2020-01-15 has passed.*\nLine 5, Lng: .*Is it 42.278, -83.738\?\n\nNothing was imported. Correct 3 rows/,
  );
  expect(await server.query("select from restaurants union all select from deals")).toEqual([]);
});

describe("on a map", () => {
  const address = (number) => ({ "addr:housenumber": String(number), "addr:street": "College Avenue" });
  beforeEach(async () => {
    const map = smallMap();
    addRestaurant(map, "Joe's Diner", address(10), at(-0.2, 0.01));
    addRestaurant(map, "Chain Burger", address(200), at(0, 0.01));
    addRestaurant(map, "Chain Burger", address(400), at(0.2, 0.01));
    map.node(at(0.1, -0.01), address(301));
    await importMapInto(server, map);
  });
  const sheetOf = (row) => `Restaurant,Address,Deal\n${row},$2 fries`;

  test.each([
    ["joes diner,", "Joe's Diner", at(-0.2, 0.01)],
    ["Chain Burger,400 College Ave", "Chain Burger", at(0.2, 0.01)],
    ["New Cart,301 college ave.", "New Cart", at(0.1, -0.01)],
  ])("%s is found", async (row, name, { lng }) => {
    await run(sheetOf(row));
    expect(await shown()).toMatchObject([{ restaurant: { name, lng: expect.closeTo(lng, 5) } }]);
  });

  test.each([
    ["Chain Burger,", /Restaurant: "Chain Burger" could be several places: 200 College/],
    ["Joe's Grill,", /is not on the map. If it is not "Joe's Diner", give its address/],
    ["Joe's Diner,9 Nowhere Rd", /Address: "9 Nowhere Rd" is not on the map.*known at 10 College/],
  ])("%s is refused", (row, message) => expect(run(sheetOf(row))).rejects.toThrow(message));
});
