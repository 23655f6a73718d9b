import { milesBetween, type Point, walkingMinutes } from "@student-deals/shared/rules/geo";

import { numberText } from "./countText";

export function milesText(miles: number): string {
  if (miles < 0.1) return "< 0.1 mi";
  return `${miles < 9.95 ? miles.toFixed(1) : numberText(Math.round(miles))} mi`;
}

export const walkText = (miles: number) => `${walkingMinutes(miles)} min walk`;

/** Null before there is a centre, as on a deal opened from a link. */
export function distanceText(centre: Point | null, to: Point) {
  if (!centre) return null;
  const miles = milesBetween(centre, to);
  return { miles: milesText(miles), walk: miles < 1 ? walkText(miles) : null };
}
