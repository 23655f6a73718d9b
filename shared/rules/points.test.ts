import { levelFor, levelProgress } from "./points";

test.each([
  ["Broke", 0, 99],
  ["Snacker", 100, 499],
  ["Bargain Hunter", 500, 1499],
  ["Deal Scout", 1500, 3999],
])("%s runs from %i to %i", (name, first, last) => {
  expect([levelFor(first).name, levelFor(last).name]).toEqual([name, name]);
  expect(levelProgress(first)).toMatchObject({ fraction: 0, pointsToNext: last + 1 - first });
  expect(levelProgress(last)).toMatchObject({ pointsToNext: 1, next: levelFor(last + 1) });
});

test.each([4000, 1_000_000])("%i is Legend, with a full bar", (points) => {
  expect(levelProgress(points)).toMatchObject({
    level: { name: "Legend" },
    next: null,
    pointsToNext: 0,
    fraction: 1,
  });
});

test("the bar measures from the start of the level", () => {
  expect(levelProgress(360)).toMatchObject({
    pointsToNext: 140,
    next: { name: "Bargain Hunter" },
    fraction: 0.65,
  });
});
