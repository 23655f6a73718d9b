import type { Deal } from "@student-deals/shared/contracts/shapes";
import fc from "fast-check";

fc.configureGlobal({ seed: 20_300_107 });

export { fc };

/** Noon UTC on a Monday. */
export const NOW = Date.parse("2030-01-07T12:00:00Z");

export const ago = (ms: number) => new Date(NOW - ms).toISOString();

export const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);

export const aRestaurant = (id: string, lat = 42) => ({
  id,
  name: `Place ${id}`,
  lat,
  lng: -83,
  address: "Ann Arbor, MI",
  menuUrl: null,
  ownerConfirmed: false,
  timeZone: "America/Detroit",
});

export const aDeal = (fields: Partial<Deal> = {}): Deal => ({
  id: "deal",
  title: "Two tacos for $3",
  description: null,
  category: "food",
  status: "active",
  endedBy: null,
  held: false,
  goneCount: 0,
  official: false,
  photoKey: "photo",
  sourceUrl: null,
  createdAt: ago(0),
  lastConfirmedAt: fields.createdAt ?? ago(0),
  editedAt: null,
  expiresAt: null,
  hours: null,
  moreHours: [],
  alsoCategory: null,
  priceCents: null,
  poster: { id: "poster", displayName: "Hungry Otter", level: "broke" },
  restaurant: aRestaurant("a"),
  ...fields,
});
