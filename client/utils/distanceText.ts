import { milesBetween, type Point, walkingMinutes } from "@student-deals/shared/rules/geo";

import { screenOffset } from "./camera";
import { numberText } from "./countText";

export function milesText(miles: number): string {
  if (miles < 0.1) return "< 0.1 mi";
  return `${miles < 9.95 ? miles.toFixed(1) : numberText(Math.round(miles))} mi`;
}

const COMPASS = ["north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"];

/** "1.2 mi northeast". */
export function directionText(from: Point, to: Point): string {
  const { x, y } = screenOffset({ ...from, zoom: 0 }, to);
  const turn = Math.atan2(x, -y) / (2 * Math.PI);
  return `${milesText(milesBetween(from, to))} ${COMPASS.at(Math.round(turn * COMPASS.length))}`;
}

export const walkText = (miles: number) => `${walkingMinutes(miles)} min walk`;

/** Null before there is a centre, as on a deal opened from a link. */
export function distanceText(centre: Point | null, to: Point) {
  if (!centre) return null;
  const miles = milesBetween(centre, to);
  return { miles: milesText(miles), walk: miles < 1 ? walkText(miles) : null };
}
