import { wrapLongitude } from "@student-deals/shared/rules/geo";

import { between, fc } from "@/testing/fixtures";

import { MAX_ZOOM } from "./camera";
import { indexPins, markersInView, tapOutcome } from "./clusters";

const PHONE = { width: 390, height: 600 };
const CENTRE = { lat: 37.788, lng: -122.407 };

const pin = (id: number, lat: number, lng: number, count = 1) =>
  ({ restaurantId: `r${id}`, name: `Place ${id}`, category: "food", lat, lng, count }) as const;
const total = (points: { count: number }[]) => points.reduce((sum, { count }) => sum + count, 0);

const scatter = (reach: number) =>
  fc.array(fc.tuple(between(-reach, reach), between(-reach, reach), fc.integer({ min: 1, max: 9 })), {
    minLength: 1,
    maxLength: 200,
    size: "max",
  });

test("counts add up at every zoom that shows all the pins, across the date line too", () => {
  fc.assert(
    fc.property(scatter(0.05), fc.constantFrom(-122.4, 180), between(2, 12), (offsets, lng, zoom) => {
      const pins = offsets.map(([north, east, count], id) =>
        pin(id, 37 + north, wrapLongitude(lng + east), count),
      );
      const markers = markersInView(indexPins(pins), { lat: 37, lng, zoom }, PHONE);
      expect(total(markers)).toBe(total(pins));
      expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length);
    }),
    { numRuns: 60 },
  );
});

describe("a dense city", () => {
  const index = indexPins(
    Array.from({ length: 4900 }, (_, id) =>
      pin(id, CENTRE.lat + ((id % 70) - 35) / 1500, CENTRE.lng + (Math.floor(id / 70) - 35) / 1500),
    ),
  );

  test("never gets more than 150 markers", () => {
    fc.assert(
      fc.property(between(2, 19), fc.constantFrom(PHONE, { width: 2560, height: 1300 }), (zoom, size) => {
        const { length } = markersInView(index, { ...CENTRE, zoom }, size);
        expect(length).toBeGreaterThan(0);
        expect(length).toBeLessThanOrEqual(150);
      }),
    );
  });

  test("keeps a marker's key across a pan", () => {
    const keysAt = (lng: number) =>
      markersInView(index, { ...CENTRE, lng, zoom: 12 }, PHONE).map(({ key }) => key);
    expect(keysAt(CENTRE.lng + 0.002).sort()).toEqual(keysAt(CENTRE.lng).sort());
  });
});

test("44 places on one coordinate open as a list, at any zoom", () => {
  const index = indexPins(Array.from({ length: 44 }, (_, id) => pin(id, CENTRE.lat, CENTRE.lng)));
  for (const zoom of [3, 12, MAX_ZOOM, 21]) {
    const [marker] = markersInView(index, { ...CENTRE, zoom }, PHONE);
    expect(tapOutcome(marker, zoom).pins).toHaveLength(44);
  }
});

test("tapping on and on always ends at a restaurant", () => {
  fc.assert(
    fc.property(scatter(0.002), (offsets) => {
      const index = indexPins(
        offsets.map(([north, east], id) => pin(id, CENTRE.lat + north, CENTRE.lng + east)),
      );
      let camera = { ...CENTRE, zoom: 10 };
      for (;;) {
        const [marker] = markersInView(index, camera, PHONE).sort((a, b) => b.count - a.count);
        const outcome = tapOutcome(marker, camera.zoom);
        if ("pins" in outcome) return expect(total(outcome.pins)).toBe(marker.count);
        expect(outcome.zoom).toBeGreaterThan(camera.zoom);
        camera = { lat: marker.lat, lng: marker.lng, zoom: outcome.zoom };
      }
    }),
    { numRuns: 40 },
  );
});

test("a counted area has no list, so a tap zooms in", () => {
  const index = indexPins([{ ...CENTRE, count: 9000 }]);
  const [marker] = markersInView(index, { ...CENTRE, zoom: 5 }, PHONE);
  expect(tapOutcome(marker, 5)).toEqual({ zoom: 7 });
});

test("a crowded spot with a few neighbours opens on the second tap", () => {
  const stack = Array.from({ length: 44 }, (_, id) => pin(id, CENTRE.lat, CENTRE.lng));
  const neighbours = [1, 2, 4, 8].map((away) => pin(100 + away, CENTRE.lat + away / 5000, CENTRE.lng));
  const index = indexPins([...stack, ...neighbours]);
  const tapLargest = (zoom) =>
    tapOutcome(markersInView(index, { ...CENTRE, zoom }, PHONE).sort((a, b) => b.count - a.count)[0], zoom);
  expect(tapLargest(tapLargest(12).zoom).pins).toHaveLength(44);
});
