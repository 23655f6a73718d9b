import { wrapLongitude } from "@student-deals/shared/rules/geo";

import { between, fc } from "@/testing/fixtures";

import { cameraAround, MAX_ZOOM } from "./camera";
import { FEW_PLACES, indexPins, tapOutcome } from "./clusters";
import { overlaps } from "./mapControls";
import { isOnScreen, layOutMap, markerRect, markersInView } from "./markers";
import { spokenText } from "./markerText";
import { openingView } from "./openingView";

const size = { width: 390, height: 600 };
const CENTRE = { lat: 37.788, lng: -122.407 };
const OFFERS = ["$2 tacos", "½ off wings", "Free popcorn", "$10.50 margaritas", "BOGO"];

const pin = (id: number, lat: number, lng: number, fields = {}) => ({
  restaurantId: `r${id}`,
  name: `Place ${id}`,
  lat,
  lng,
  count: 1,
  offer: OFFERS[id % OFFERS.length],
  priceCents: null,
  lowestPriceCents: null,
  category: "food" as const,
  alsoCategory: null,
  isOnNow: true,
  isStale: false,
  ...fields,
});
const priced = (offer: string, cents: number) => ({ offer, priceCents: cents, lowestPriceCents: cents });
const total = (points: { count: number }[]) => points.reduce((sum, { count }) => sum + count, 0);
const markersAt = (index, zoom: number, at = CENTRE) =>
  markersInView(index, { camera: { ...at, zoom }, size });

const scatter = (reach: number, centre = CENTRE, { minLength = 1, maxLength = 200 } = {}) =>
  fc
    .array(
      fc.tuple(
        between(-reach, reach),
        between(-reach, reach),
        fc.nat(8),
        fc.option(fc.nat(1500)),
        fc.boolean(),
      ),
      {
        minLength,
        maxLength,
        size: "max",
      },
    )
    .map((drawn) =>
      drawn.map(([north, east, more, cents, isOnNow], id) =>
        pin(id, centre.lat + north, wrapLongitude(centre.lng + east), {
          count: 1 + more,
          priceCents: cents,
          lowestPriceCents: cents,
          isOnNow,
        }),
      ),
    );

test.each([-122.4, 180])("counts add up at every zoom that shows all the pins, at longitude %d", (lng) => {
  fc.assert(
    fc.property(scatter(0.05, { lat: 37, lng }), between(2, 12), (pins, zoom) => {
      const markers = markersAt(indexPins(pins), zoom, { lat: 37, lng });
      expect(total(markers)).toBe(total(pins));
      expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length);
    }),
    { numRuns: 30 },
  );
});

test("no marker overlaps another or a button, and each place is in sight or listed as off screen, once", () => {
  const anySize = fc.constantFrom(size, { width: 320, height: 360 }, { width: 1280, height: 700 });
  fc.assert(
    fc.property(scatter(0.004), between(12, 19), anySize, fc.boolean(), (pins, zoom, screen, searchArea) => {
      const view = { camera: { ...CENTRE, zoom }, size: screen, centre: CENTRE };
      const { markers, controls, offScreen } = layOutMap(indexPins(pins), pins, view, searchArea);
      const rects = markers.map((marker) => markerRect(marker, view.camera));
      expect(
        rects.filter((rect, at) =>
          [...controls, ...rects.slice(0, at)].some((other) => overlaps(rect, other)),
        ),
      ).toEqual([]);

      const inSight = markers
        .filter((marker) => isOnScreen(marker, view))
        .flatMap(({ members }) => members());
      expect([...inSight, ...offScreen].map(({ name }) => name).sort()).toEqual(
        pins.map(({ name }) => name).sort(),
      );
      for (const { members, lowestPriceCents } of markers)
        expect(lowestPriceCents ?? Infinity).toBe(
          Math.min(...members().map((one) => one.lowestPriceCents ?? Infinity)),
        );
    }),
    { numRuns: 80 },
  );
});

describe("three places on one corner", () => {
  const index = indexPins([
    pin(0, CENTRE.lat, CENTRE.lng, { ...priced("$1 slices", 100), isOnNow: false }),
    pin(1, CENTRE.lat, CENTRE.lng, priced("$6 burgers", 600)),
    pin(2, CENTRE.lat, CENTRE.lng, priced("$2 tacos", 200)),
  ]);

  test("name the cheapest offer that is on now, and their lowest price", () => {
    const [marker] = markersAt(index, 16);
    expect(marker.label).toMatchObject({ title: "$2 tacos", detail: "From $1" });
    expect(spokenText(marker, marker.label)).toBe("Cluster of 3 deals: $2 tacos, From $1");
    expect(tapOutcome(marker, 16).pins.map(({ offer }) => offer)).toEqual([
      "$2 tacos",
      "$6 burgers",
      "$1 slices",
    ]);
  });

  test("give only their lowest price from afar", () =>
    expect(markersAt(index, 10)[0].label).toMatchObject({ title: "From $1", detail: "3 places" }));
});

test("two neighbours turn their labels away from each other", () => {
  const markers = markersAt(
    indexPins([0, 1].map((id) => pin(id, CENTRE.lat, CENTRE.lng + (id - 0.5) * 0.0013))),
    16,
  );
  expect(markers.map(({ label }) => label.side)).toEqual([-1, 1]);
});

describe("the opening view", () => {
  const whole = cameraAround(CENTRE, 5, size);

  test("of a downtown names offers, with every deal three taps away or fewer", () => {
    const downtown = fc.noBias(scatter(0.003, CENTRE, { minLength: 30, maxLength: 42 }));
    fc.assert(
      fc.property(downtown, (pins) => {
        const index = indexPins(pins);
        const inSight = (camera) => {
          const view = { camera, size, centre: CENTRE };
          return layOutMap(index, pins, view, false).markers.filter((marker) => isOnScreen(marker, view));
        };
        // Places off the screen are three taps away by their own list.
        function tapsToDeal(marker, zoom: number): number {
          const outcome = tapOutcome(marker, zoom);
          if (outcome.pins) return outcome.pins.length > FEW_PLACES ? 3 : 2;
          const parts = inSight(outcome.camera).filter(({ best }) => marker.members().includes(best));
          return 1 + Math.max(...parts.map((part) => tapsToDeal(part, outcome.camera.zoom)));
        }
        const camera = openingView(pins, whole, size);
        const markers = inSight(camera);
        expect(markers.filter(({ label }) => OFFERS.includes(label?.title)).length).toBeGreaterThanOrEqual(5);
        expect(Math.max(...markers.map((marker) => tapsToDeal(marker, camera.zoom)))).toBeLessThanOrEqual(3);
      }),
      // Shrinking ends with every place on one spot, which says nothing.
      { numRuns: 20, endOnFailure: true },
    );
  });

  test("of a few scattered places is the whole radius", () => {
    const pins = [-1, 1].map((side, id) => pin(id, CENTRE.lat + side * 0.03, CENTRE.lng));
    expect(openingView(pins, whole, size)).toEqual(whole);
  });

  test("widens to reach the nearest match", () => {
    const far = pin(0, CENTRE.lat, CENTRE.lng + 2);
    expect(isOnScreen(far, { camera: openingView([far], whole, size), size })).toBe(true);
  });
});

describe("a dense city", () => {
  const index = indexPins(
    Array.from({ length: 4900 }, (_, id) =>
      pin(id, CENTRE.lat + ((id % 70) - 35) / 1500, CENTRE.lng + (Math.floor(id / 70) - 35) / 1500),
    ),
  );

  test("never gets more than 150 markers", () => {
    fc.assert(
      fc.property(between(2, 19), fc.constantFrom(size, { width: 2560, height: 1300 }), (zoom, screen) => {
        const { length } = markersInView(index, { camera: { ...CENTRE, zoom }, size: screen });
        expect(length).toBeGreaterThan(0);
        expect(length).toBeLessThanOrEqual(150);
      }),
    );
  });

  test("keeps a marker's key across a pan", () => {
    const keysAt = (lng: number) => markersAt(index, 12, { ...CENTRE, lng }).map(({ key }) => key);
    expect(keysAt(CENTRE.lng + 0.002).sort()).toEqual(keysAt(CENTRE.lng).sort());
  });
});

test("44 places on one coordinate open as a list, at any zoom", () => {
  const index = indexPins(Array.from({ length: 44 }, (_, id) => pin(id, CENTRE.lat, CENTRE.lng)));
  for (const zoom of [3, 12, MAX_ZOOM, 21]) {
    const [marker] = markersAt(index, zoom);
    expect(tapOutcome(marker, zoom).pins).toHaveLength(44);
  }
});

test("tapping on and on always ends at a restaurant", () => {
  fc.assert(
    fc.property(scatter(0.002), (pins) => {
      const index = indexPins(pins);
      let camera = { ...CENTRE, zoom: 10 };
      for (;;) {
        const [marker] = markersAt(index, camera.zoom, camera).sort((a, b) => b.count - a.count);
        const outcome = tapOutcome(marker, camera.zoom);
        if (outcome.pins) return expect(total(outcome.pins)).toBe(marker.count);
        expect(outcome.camera.zoom).toBeGreaterThan(camera.zoom);
        camera = outcome.camera;
      }
    }),
    { numRuns: 40 },
  );
});

test("a counted area has no list, so a tap zooms in", () => {
  const index = indexPins([{ ...CENTRE, count: 9000, lowestPriceCents: 100 }]);
  const [marker] = markersAt(index, 5);
  expect(tapOutcome(marker, 5)).toEqual({ camera: expect.objectContaining({ zoom: 7 }) });
});

test("a crowded spot with a few neighbours opens on the second tap", () => {
  const stack = Array.from({ length: 44 }, (_, id) => pin(id, CENTRE.lat, CENTRE.lng));
  const neighbours = [1, 2, 4, 8].map((away) => pin(100 + away, CENTRE.lat + away / 5000, CENTRE.lng));
  const index = indexPins([...stack, ...neighbours]);
  const tapLargest = (zoom) => tapOutcome(markersAt(index, zoom).sort((a, b) => b.count - a.count)[0], zoom);
  expect(tapLargest(tapLargest(12).camera.zoom).pins).toHaveLength(44);
});
