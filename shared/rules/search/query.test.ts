import { shorterQueries } from "./partial";
import { readQuery, withoutChips } from "./query";

test.each([
  ["taco tuesday", "taco", { day: 2 }],
  ["Wings on Wednesdays", "Wings", { day: 3 }],
  ["thurs night pizza", "pizza", { day: 4 }],
  ["pizza fri", "pizza", { day: 5 }],
  ["brunch on sun", "brunch", { day: 0 }],
  ["tacos tusday", "tacos", { day: 2 }],
  ["beer tonight", "beer", { day: "today" }],
  ["tacos right now", "tacos", { onNow: true }],
  ["under $8", "", { maxPriceCents: 800 }],
  ["pizza 3 bucks or less", "pizza", { maxPriceCents: 300 }],
  ["lunch under 10", "lunch", { maxPriceCents: 1000 }],
  ["less than five dollars", "", { maxPriceCents: 500 }],
  ["between $5 and $10", "", { maxPriceCents: 1000 }],
  ["no more than $4", "", { maxPriceCents: 400 }],
  ["<$7.50", "", { maxPriceCents: 750 }],
  ["5$ burgers", "burgers", { maxPriceCents: 500 }],
  ["50 cent wings", "wings", { maxPriceCents: 50 }],
  ["dollar slices", "slices", { maxPriceCents: 100 }],
  ["what can I eat for $8 on Thursday?", "what can I eat ?", { day: 4, maxPriceCents: 800 }],
])("%j is the words %j and the filters %j", (query, words, filters) => {
  expect(readQuery(query)).toMatchObject({ words, filters });
  expect(Object.keys(readQuery(query).filters)).toHaveLength(Object.keys(filters).length);
});

test.each([
  "Ruby Tuesday",
  "tgi fridays",
  "T.G.I. Friday's",
  "sundae",
  "rising sun",
  "fri",
  "$2 off",
  "2 dollars off",
  "50% off",
  "1/2 price",
  "2 for 1",
  "under 21",
  "over $5",
  "6 c",
  "pier 39",
  "dollar general",
  "constructor",
])("%j states no filter", (query) =>
  expect(readQuery(query)).toEqual({ words: query, filters: {}, chips: [] }),
);

test("removing a chip takes its words out of the search", () => {
  const query = "tacos under $3 on Tuesday near me";
  const { chips } = readQuery(query);
  expect(chips.map((chip) => withoutChips(query, [chip]))).toEqual([
    "tacos on Tuesday near me",
    "tacos under $3 near me",
  ]);
});

test.each([
  ["spicy chicken tacos", ["chicken tacos", "spicy tacos", "spicy chicken", "tacos", "chicken", "spicy"]],
  ["cheap half off pho", ["pho", "half off"]],
  ["tacos tuesday", ["tacos"]],
  ["tacos near me", []],
  ["under $5", []],
])("the shorter searches of %j", (query, shorter) => expect(shorterQueries(query)).toEqual(shorter));
