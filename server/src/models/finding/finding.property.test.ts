import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import { matchesFilters } from "@student-deals/shared/rules/filters";
import { milesBetween, RADII, roundPoint, wrapLongitude } from "@student-deals/shared/rules/geo";
import { MAX_PINS, PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { SECTION_ORDERS, toPin, toSections } from "@student-deals/shared/rules/ranking";
import { comesBeforeEnd } from "@student-deals/shared/rules/schedule";
import { matchesSearch } from "@student-deals/shared/rules/text";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";
import fc from "fast-check";

import { uploads } from "../../db/schema";
import { timeZoneAt } from "../../services/geography/timeZones";
import { newPhotoKey } from "../../services/photos/photoStore";
import { readAllPages } from "../../testing/client";
import { startTestServer } from "../../testing/testServer";
import { deleteDeal, editDeal, endDeal, postDeal } from "../posting";
import { areRare } from "./words";

// Low enough for this small world to be drawn as areas too.
jest.mock("@student-deals/shared/rules/limits", () => ({
  ...jest.requireActual("@student-deals/shared/rules/limits"),
  MAX_PINS: 40,
}));

// Each search is told whether its words count as rare, since both ways must give the same answer.
// The scan is short enough to fill some pages and give up on others.
jest.mock("./words", () => ({ ...jest.requireActual("./words"), areRare: jest.fn(), LONGEST_SCAN: 150 }));

const SEED = 20300310;
// Clocks in the United States go forward at 2 AM on this day.
const DAYLIGHT_SAVING_DAY = Date.parse("2030-03-10T00:00:00Z");

/** `spread` is in degrees of latitude and longitude. */
const SITES = [
  { lat: 41.6, lng: -86.7, spread: [0.3, 0.4] }, // On the line between two time zones
  { lat: 37.8, lng: -122.4, spread: [0.02, 0.02] }, // A dense downtown, on the corner of four cells
  { lat: -16.8, lng: 180, spread: [0.3, 0.3] },
  { lat: 78.2, lng: 15.6, spread: [0.3, 1.5] },
  { lat: 89.85, lng: 0, spread: [0.15, 180] },
];
const ANYWHERE = { lat: 0, lng: 0, spread: [90, 180] };
const WORDS = [
  "taco",
  "Tacos",
  "café",
  "CAFE",
  "50%",
  "a_b",
  "Joe's",
  '"deal"',
  "back\\slash",
  "寿司",
  "пицца",
  "$5",
];
const SEARCHES = [
  "tac",
  "TACOS",
  "cafe",
  "aco",
  "%",
  "50%",
  "_",
  "joe'",
  "joes",
  '"',
  "\\",
  "司",
  "пиц",
  "$5 taco",
  "& | ! :*",
];
const TIMES = ["00:00", "01:30", "02:00", "02:30", "03:00", "11:00", "17:00", "23:00"];

const fraction = fc.integer({ min: -1000, max: 1000 }).map((thousandths) => thousandths / 1000);
const pointAt = (site) =>
  fc.tuple(fraction, fraction).map(([north, east]) => ({
    lat: Math.min(90, site.lat + north * site.spread[0]),
    lng: wrapLongitude(site.lng + east * site.spread[1]),
  }));
const anyPoint = fc.oneof(...SITES.map(pointAt));
const phrase = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
  .map((words) => words.join(" "));
const maybe = (arbitrary) => fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const draw = (arbitrary, count, salt) =>
  fc.sample(fc.noBias(arbitrary), { numRuns: count, seed: SEED + salt });

const window = fc.record(
  {
    days: fc.subarray([0, 1, 5, 6], { minLength: 1 }),
    from: fc.constantFrom(...TIMES),
    to: fc.constantFrom(...TIMES),
  },
  { noNullPrototype: true },
);

const plannedDeal = fc.record({
  title: phrase.map((words) => `The ${words}`),
  description: maybe(phrase),
  category: fc.constantFrom(...DEAL_CATEGORIES),
  alsoCategory: maybe(fc.constantFrom(...DEAL_CATEGORIES)),
  priceCents: fc.constantFrom(undefined, null, 0, 150, 500, 501, 1200),
  hours: fc.option(window, { freq: 3 }),
  moreHours: maybe(fc.array(window, { maxLength: 2 })),
  expiresAt: maybe(
    fc
      .oneof(fc.nat(48), fc.nat(240))
      .map((hours) => new Date(DAYLIGHT_SAVING_DAY + hours * HOUR_MS).toISOString()),
  ),
  // One restaurant gets more deals than a section shows.
  place: fc.oneof({ weight: 12, arbitrary: fc.nat(174) }, { weight: 1, arbitrary: fc.constant(1) }),
  // Many deals share a creation time.
  wait: fc.constantFrom(0, 0, 0, 1, MINUTE_MS),
  fate: fc.constantFrom(
    ...Array(30).fill("kept"),
    "removed",
    "held",
    "ended",
    "deleted",
    "edited",
    "doubted",
    "doubted",
  ),
});

let server;
let viewers;
/** What the server should be showing, kept apart from it. */
const world = [];
const restaurants = new Map();

async function plant() {
  const { context, clock } = server;
  const points = SITES.flatMap((site, index) => draw(pointAt(site), 35, index));
  // Several restaurants on one coordinate, so that distances tie.
  points.fill(points[35], 35, 42);
  const names = draw(phrase, points.length, 10);
  const plans = draw(plannedDeal, 400, 11);
  const posters = await server.signInMany(plans.length / 10);
  const crowd = await server.signInMany(5);

  for (const [index, { place, wait, fate, ...content }] of plans.entries()) {
    clock.advance(wait);
    const { user } = posters[index % posters.length];
    const photoKey = newPhotoKey();
    await context.db.insert(uploads).values({ photoKey, userId: user.id, createdAt: clock.now() });
    const restaurant = { name: `${names[place]} ${place}`, ...points[place], address: "1 Main St" };
    if (!comesBeforeEnd(content, timeZoneAt(restaurant), clock.now().getTime())) delete content.expiresAt;
    let { deal } = await postDeal(context, user, { ...content, photoKey, restaurant });
    const id = Number(deal.id);
    if (fate !== "deleted") restaurants.set(deal.restaurant.id, deal.restaurant);
    if (fate === "removed") for (const voter of crowd.slice(0, 3)) await voter.vote(deal, "gone").expect(200);
    if (fate === "held") for (const reporter of crowd) await reporter.report(deal).expect(204);
    if (fate === "ended") await endDeal(context, user, id);
    if (fate === "deleted") await deleteDeal(context, user, id);
    if (fate === "edited")
      ({ deal } = await editDeal(context, user, id, { title: "Now tacos", category: "other", hours: null }));
    if (fate === "doubted") deal.goneCount = (await crowd[0].vote(deal, "gone").expect(200)).body.goneCount;
    if (["kept", "edited", "doubted"].includes(fate)) world.push(deal);
  }

  const [student, device] = [await server.signIn(), server.device()];
  viewers = [server.guest, student, device].map((client) => ({
    client,
    hidden: new Set(),
    blocked: new Set(),
  }));
  for (const [salt, viewer] of viewers.slice(1).entries()) {
    viewer.hidden = new Set(draw(fc.constantFrom(...world), 60, 20 + salt).map(({ id }) => id));
    for (const dealId of viewer.hidden) await viewer.client.post("/hides", { dealId }).expect(204);
  }
  viewers[1].blocked = new Set(draw(fc.constantFrom(...posters), 8, 30).map(({ id }) => id));
  for (const userId of viewers[1].blocked) await student.post("/blocks", { userId }).expect(204);
}

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set("2030-03-09T00:00:00Z");
  await plant();
}, 180_000);
afterAll(() => server.close());

const search = fc.record({
  centre: fc.oneof({ weight: 9, arbitrary: anyPoint }, { weight: 1, arbitrary: pointAt(ANYWHERE) }),
  radius: fc.constantFrom(...RADII, "all"),
  categories: maybe(fc.subarray([...DEAL_CATEGORIES], { minLength: 1 })),
  q: fc.option(fc.constantFrom(...SEARCHES), { nil: undefined, freq: 2 }),
  isRare: fc.boolean(),
  others: fc.record({
    onNow: maybe(fc.boolean()),
    day: fc.oneof(fc.constant(undefined), fc.constantFrom("today", "today", 0, 1, 3, 5, 6)),
    maxPriceCents: maybe(fc.constantFrom(0, 500, 2000)),
    needsCheck: maybe(fc.boolean()),
    hideAlcohol: maybe(fc.boolean()),
  }),
  viewerIndex: fc.nat(2),
  // Some weeks later, the deals need checking, and then go stale.
  now: fc
    .tuple(fc.nat(96), fc.constantFrom(0, 0, 0, 0, 5, 13, 29))
    .map(([halfHours, days]) => DAYLIGHT_SAVING_DAY + halfHours * 30 * MINUTE_MS + days * DAY_MS),
});

/** Moves the clock to the search's moment, and answers the search by looking at every deal. */
function scan({ centre, radius, categories, q, isRare, others, viewerIndex, now }) {
  areRare.mockImplementation((...asked) =>
    jest
      .requireActual("./words")
      .areRare(...asked)
      .then(() => isRare),
  );
  server.clock.set(new Date(now));
  const { client, hidden, blocked } = viewers[viewerIndex];
  const miles = ({ restaurant }) => milesBetween(roundPoint(centre), restaurant);
  const inRadius = (deal) => radius === "all" || miles(deal) <= radius;
  const wanted = (deal) => !hidden.has(deal.id) && !blocked.has(deal.poster.id);
  const matching = world
    .filter((deal) => !deal.expiresAt || Date.parse(deal.expiresAt) > now)
    .filter(matchesFilters({ category: categories, q, ...others }, now))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || b.id - a.id);
  const query = { ...centre, radius, category: categories?.join(), q, ...others };
  return {
    client,
    query,
    miles,
    inRadius,
    wanted,
    matching,
    visible: matching.filter(wanted).filter(inRadius),
  };
}

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { seed: SEED, numRuns, unbiased: true, endOnFailure: true });

async function checkLists(numRuns, searches) {
  const seen = { laterPages: 0, longSections: 0 };
  await check(numRuns, searches, fc.constantFrom(...SECTION_ORDERS), async (asked, sort) => {
    const { client, query, visible } = scan(asked);
    const groups = toSections(visible, sort, roundPoint(asked.centre));

    const pages = await readAllPages(client, "/deals", { ...query, sort });
    const sections = pages.flatMap((page) => page.sections);
    expect(pages).toHaveLength(Math.max(1, Math.ceil(groups.length / PAGE_SIZES.sections)));
    expect(
      sections.map(({ restaurant, dealCount, deals }) => [restaurant, dealCount, deals.map(({ id }) => id)]),
    ).toEqual(
      groups.map((deals) => [
        deals[0].restaurant,
        deals.length,
        deals.slice(0, PAGE_SIZES.dealsPerSection).map(({ id }) => id),
      ]),
    );
    seen.laterPages += pages.length - 1;
    seen.longSections += sections.filter(({ dealCount, deals }) => dealCount > deals.length).length;
  });
  return seen;
}

test("list pages equal a brute-force scan, in every order", async () => {
  const seen = await checkLists(250, search);
  expect(Math.min(seen.laterPages, seen.longSections)).toBeGreaterThan(0);
});

test("a search of everywhere gives those pages whether it scans, uses the index or changes over", async () => {
  const ofEverywhere = fc
    .tuple(search, fc.constantFrom("tac", "cafe", "joes", "$5 taco"))
    .map(([asked, q]) => ({ ...asked, q, radius: "all" }));
  expect((await checkLists(60, ofEverywhere)).laterPages).toBeGreaterThan(0);
});

/** Its corners lie the given degrees north and east of a point. */
function boxAt(point, ...offsets) {
  const [low, high] = offsets.map((degrees) =>
    roundPoint({
      lat: Math.max(-90, Math.min(90, point.lat + degrees)),
      lng: wrapLongitude(point.lng + degrees),
    }),
  );
  const inBox = ({ restaurant: { lat, lng } }) =>
    lat >= low.lat &&
    lat <= high.lat &&
    (low.lng <= high.lng ? lng >= low.lng && lng <= high.lng : lng >= low.lng || lng <= high.lng);
  return { low, high, bbox: [low.lng, low.lat, high.lng, high.lat].join(), inBox };
}

test("pins equal a brute-force scan, and areas add up to it", async () => {
  const seen = { pins: 0, areas: 0, acrossDateLine: 0 };
  await check(150, search, fc.constantFrom(undefined, 0.01, 0.2, 2, 100), async (asked, reach) => {
    const { client, query, visible } = scan(asked);
    const { low, high, bbox, inBox } = boxAt(asked.centre, -reach, reach);
    const inView = reach ? visible.filter(inBox) : visible;
    const groups = toSections(inView, "newest", asked.centre);

    const { pins, areas } = await client.read("/deals/pins", {
      ...query,
      bbox: reach && bbox,
    });
    expect([...pins, ...areas].reduce((sum, { count }) => sum + count, 0)).toBe(inView.length);
    const expected = groups.map((deals) => toPin(deals, asked.now));
    const lowest = (prices) => Math.min(...prices.filter((price) => price !== null));
    expect(lowest([...pins, ...areas].map((point) => point.lowestPriceCents))).toBe(
      lowest(inView.map((deal) => deal.priceCents)),
    );
    const byId = (a, b) => a.restaurantId - b.restaurantId;
    expect(pins.sort(byId)).toEqual(groups.length > MAX_PINS ? [] : expected.sort(byId));
    seen.pins += pins.length;
    seen.areas += areas.length;
    if (low.lng > high.lng) seen.acrossDateLine += pins.length;
  });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
});

test("pins that one viewer's map has read are right for the next, a little to its side", () =>
  check(40, search, fc.constantFrom(0.01, 0.2), async (first, reach) => {
    for (const viewerIndex of [1, 2, 0]) {
      const centre = { ...first.centre, lat: first.centre.lat * (1 - viewerIndex / 1e5) };
      const { client, query, visible } = scan({ ...first, q: undefined, centre, viewerIndex });
      const { bbox, inBox } = boxAt(centre, -reach, reach);
      const groups = toSections(visible.filter(inBox), "newest", centre);
      const expected = groups.map((deals) => toPin(deals, first.now));
      expect((await client.read("/deals/pins", { ...query, bbox })).pins).toEqual(
        expected.sort((a, b) => a.restaurantId - b.restaurantId),
      );
    }
  }));

test("a wide map's areas equal a brute-force scan where its sides cut through towns", async () => {
  const offsets = fc.constantFrom([0, 300], [-300, 0], [-0.1, 200], [-200, 0.1], [0, 359.95], [-180, 180]);
  const sumOf = (items, value) => items.reduce((sum, item) => sum + value(item), 0);
  let counted = 0;
  await check(100, search, offsets, async (asked, [from, to]) => {
    const { client, query, visible } = scan({
      ...asked,
      radius: "all",
      q: undefined,
      others: { hideAlcohol: asked.others.hideAlcohol },
    });
    const { bbox, inBox } = boxAt(asked.centre, from, to);
    const inView = visible.filter(inBox);
    const { pins, areas } = await client.read("/deals/pins", { ...query, bbox });
    expect(sumOf([...pins, ...areas], ({ count }) => count)).toBe(inView.length);
    for (const axis of ["lat", "lng"]) {
      expect(sumOf([...pins, ...areas], (point) => point[axis] * point.count)).toBeCloseTo(
        sumOf(inView, ({ restaurant }) => restaurant[axis]),
      );
    }
    if (areas.length > 0) counted++;
  });
  expect(counted).toBeGreaterThan(20);
});

test("what is left out, and a restaurant's deals, equal a brute-force scan", () =>
  check(60, search, fc.constantFrom(...world), async (asked, { restaurant }) => {
    const { client, query, miles, inRadius, wanted, matching } = scan(asked);
    const anywhere = matching.filter(wanted);
    const [nearest] = anywhere.toSorted((a, b) => miles(a) - miles(b) || a.restaurant.id - b.restaurant.id);
    const leftOut = await client.read("/deals/left-out", query);
    expect(leftOut.hiddenCount).toBe(matching.filter((deal) => inRadius(deal) && !wanted(deal)).length);
    expect(leftOut.nearest?.id).toBe(nearest?.id);

    const { deals } = await client.read(`/restaurants/${restaurant.id}/deals`, query);
    expect(deals.map(({ id }) => id)).toEqual(
      anywhere.filter((deal) => deal.restaurant.id === restaurant.id).map(({ id }) => id),
    );
  }));

test("the restaurants among places equal a brute-force scan, with and without a centre", () =>
  check(80, search, fc.constantFrom(...SEARCHES), fc.boolean(), async (asked, q, hasCentre) => {
    const { client, miles } = scan(asked);
    const rank = (restaurant) => (hasCentre ? miles({ restaurant }) : [...restaurant.name].length);
    const expected = [...restaurants.values()]
      .filter(({ name }) => matchesSearch(name, q))
      .sort((a, b) => rank(a) - rank(b) || a.id - b.id);
    const { places } = await client.read("/places", {
      q,
      kind: "restaurant",
      ...(hasCentre && asked.centre),
    });
    // Names that are only alike may take some of the eight rows.
    const matches = places.filter(({ name }) => matchesSearch(name, q));
    const room = 8 - (places.length - matches.length);
    expect(matches.map(({ restaurantId }) => restaurantId)).toEqual(
      expected.slice(0, room).map(({ id }) => id),
    );
  }));
