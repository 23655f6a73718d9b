import { aDeal, ago, aMark, aRestaurant, fc, NOW } from "@/testing/fixtures";

import { indexMarks } from "./marks";
import { discountPins, groupDeals, narrowPages, pinsOfGroups } from "./visibility";

const CENTRE = { lat: 42, lng: -83 };
const ASKED_AT = NOW - 1000;

const pagesOf = (deals, unlisted?) => [{ deals, nextCursor: null, askedAt: ASKED_AT, unlisted }];
const visibility = (...marks) => ({ marks: indexMarks(marks), now: NOW });
const idsOf = (groups) => groups.map(({ deals }) => deals.map(({ id }) => id));

const [near, far] = [aRestaurant("near"), aRestaurant("far", 42.1)];
const deals = [
  aDeal({ id: "newest", restaurant: far, createdAt: ago(1), category: "coffee", title: "Café au lait" }),
  aDeal({ id: "middle", restaurant: near, createdAt: ago(2) }),
  aDeal({ id: "oldest", restaurant: far, createdAt: ago(3) }),
];

test("sections go by their newest visible deal, or by distance", () => {
  const grouped = (order, ...marks) => idsOf(groupDeals(pagesOf(deals), visibility(...marks), order, CENTRE));
  expect(grouped("newest")).toEqual([["newest", "oldest"], ["middle"]]);
  expect(grouped("newest", aMark("hide", "newest"))).toEqual([["middle"], ["oldest"]]);
  expect(grouped("nearest")).toEqual([["middle"], ["newest", "oldest"]]);
  expect(grouped("newest", aMark("block", "poster"))).toEqual([]);
});

test("a deal on two pages counts once, and unlisted deals count too", () => {
  const groups = groupDeals(
    [...pagesOf(deals, { far: 5 }), ...pagesOf(deals)],
    visibility(),
    "newest",
    CENTRE,
  );
  expect(groups.map(({ dealCount }) => dealCount)).toEqual([7, 1]);
});

test.each([
  [{ radius: 5 }, ["middle"]],
  [{ radius: 10, category: ["coffee"] }, ["newest"]],
  [{ radius: "all", q: "CAFE" }, ["newest"]],
])("an answer narrows to %j", (filters, ids) =>
  expect(idsOf(narrowPages(pagesOf(deals), { ...CENTRE, ...filters }, NOW))).toEqual([ids]),
);

test("discounted pins equal what a fresh count would give", () => {
  // What happened to each deal, and whether it was counted in the answer and is visible now.
  const FATES = {
    nothing: { then: true, now: true },
    expiredSince: { then: true, now: false, fields: { expiresAt: ago(500) } },
    expiredBefore: { then: false, now: false, fields: { expiresAt: ago(2000) } },
    hiddenSince: { then: true, now: false, mark: {} },
    hiddenBefore: { then: false, now: false, mark: { syncedAt: ASKED_AT - 1 } },
    filteredOut: { then: false, now: false, fields: { category: "coffee" }, mark: {} },
  };
  const histories = fc.array(fc.tuple(fc.constantFrom(...Object.values(FATES)), fc.constantFrom(near, far)));
  fc.assert(
    fc.property(histories, (history) => {
      const known = history.map(([{ fields }, restaurant], id) =>
        aDeal({ id: `${id}`, restaurant, ...fields }),
      );
      const marks = history.flatMap(([{ mark }], id) => (mark ? aMark("hide", `${id}`, mark) : []));
      const pinsAt = (when: "then" | "now") =>
        pinsOfGroups(
          [near, far].map((restaurant) => {
            const here = known.filter((deal, id) => deal.restaurant === restaurant && history[id][0][when]);
            return { restaurant, deals: here, dealCount: here.length };
          }),
        );
      const answer = { pins: pinsAt("then"), askedAt: ASKED_AT };
      expect(discountPins(answer, known, { category: ["food"] }, visibility(...marks))).toEqual(
        pinsAt("now"),
      );
    }),
    { numRuns: 300 },
  );
});
