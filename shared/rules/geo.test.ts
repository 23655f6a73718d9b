import fc from "fast-check";

import { boundsAround, milesBetween, roundPoint, walkingMinutes, wrapLongitude } from "./geo";

test.each([
  ["a degree of latitude", { lat: 10, lng: 20 }, { lat: 11, lng: 20 }, 69.09],
  ["a degree across the date line", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 69.09],
  ["a degree over the pole", { lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 }, 69.09],
  ["half the globe", { lat: 30, lng: 40 }, { lat: -30, lng: -140 }, 12436.82],
])("%s", (_name, from, to, miles) => expect(milesBetween(from, to)).toBeCloseTo(miles, 1));

test("a query's point has three decimals", () => {
  expect(roundPoint({ lat: 37.778382, lng: -122.391651 })).toEqual({ lat: 37.778, lng: -122.392 });
});

test("longitudes wrap", () =>
  expect([180, -180, 181, -190, 725].map(wrapLongitude)).toEqual([180, -180, -179, 170, 5]));

test("a walk takes at least a minute", () => expect([0, 0.5, 1].map(walkingMinutes)).toEqual([1, 10, 20]));

test("the box around a circle holds every point of it", () => {
  const offset = (limit) => fc.integer({ min: -1000, max: 1000 }).map((part) => (part * limit) / 1000);
  const centre = fc.record({
    lat: fc.constantFrom(0, 42, -78, 89.5, -89.9),
    lng: fc.constantFrom(0, 179.9, -180),
  });
  const property = fc.property(
    centre,
    offset(0.4),
    fc.oneof(offset(0.5), offset(3), offset(180)),
    (from, up, across) => {
      const point = { lat: from.lat + up, lng: wrapLongitude(from.lng + across) };
      fc.pre(Math.abs(point.lat) <= 90 && milesBetween(from, point) <= 25);
      const { west, south, east, north } = boundsAround(from, 25);
      const inLongitude =
        west <= east ? point.lng >= west && point.lng <= east : point.lng >= west || point.lng <= east;
      expect(inLongitude && point.lat >= south && point.lat <= north).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
