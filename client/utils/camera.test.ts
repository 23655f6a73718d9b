import { findingApi } from "@student-deals/shared/contracts/finding";
import { boundsAround } from "@student-deals/shared/rules/geo";

import { between, fc } from "@/testing/fixtures";

import { boxInView, boxToQuery, cameraAround, cameraMovedBy, screenOffset } from "./camera";

const longitude = fc.oneof(between(-180, 180), between(179.9, 180), between(-180, -179.9));
const anyCamera = fc.record({ lat: between(-75, 75), lng: longitude, zoom: between(2, 19) });
const anySize = fc.record({
  width: fc.integer({ min: 320, max: 2000 }),
  height: fc.integer({ min: 300, max: 1200 }),
});

const holds = ([west, south, east, north], { lat, lng }) =>
  south <= lat && lat <= north && (west <= east ? west <= lng && lng <= east : lng >= west || lng <= east);

test("a view across the date line has its west greater than its east", () => {
  const box = boxInView({ lat: 0, lng: 180, zoom: 8 }, { width: 400, height: 400 });
  expect(box.map(Math.round)).toEqual([179, -1, -179, 1]);
  expect(screenOffset({ lat: 0, lng: 179.5, zoom: 8 }, { lat: 0, lng: -179.5 }).x).toBeCloseTo(182.04);
});

test("the queried box fits the contract and holds every point on screen", () => {
  fc.assert(
    fc.property(anyCamera, anySize, between(-0.5, 0.5), between(-0.5, 0.5), (camera, size, across, down) => {
      const point = cameraMovedBy(camera, across * size.width, down * size.height);
      const { bbox } = findingApi.pins.query.parse({ ...camera, radius: 5, bbox: boxToQuery(camera, size) });
      expect(holds(bbox, point)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test("a small pan asks for the same box", () => {
  const boxAt = (lng: number) => boxToQuery({ lat: 42.278, lng, zoom: 12 }, { width: 390, height: 600 });
  expect(boxAt(-83.7385)).toEqual(boxAt(-83.738));
});

test("the camera around a search shows its radius from side to side", () => {
  fc.assert(
    fc.property(anyCamera, anySize, fc.constantFrom(1, 5, 10, 25), (centre, size, miles) => {
      const { east } = boundsAround(centre, miles);
      const reach = screenOffset(cameraAround(centre, miles, size), { lat: centre.lat, lng: east }).x;
      const half = Math.min(size.width, size.height) / 2;
      expect(reach).toBeLessThanOrEqual(half + 1);
      expect(reach).toBeGreaterThan(half / 2);
    }),
  );
});
