import { latitude, longitude } from "@student-deals/shared/contracts/fields";
import type { Point } from "@student-deals/shared/rules/geo";

import { CellError, checked } from "./problems";

const DEGREES = /^([+-])?\s*(\d+(?:[.,]\d+)?(?:e[+-]\d+)?)\s*°?\s*([nsew])?$/i;

function readDegrees(cell: string): number {
  const [, sign, digits, side = ""] = DEGREES.exec(cell.normalize("NFKC").trim().replace(/[−–]/, "-")) ?? [];
  if (!digits) throw new CellError("is not in decimal degrees, such as 37.8679 or -122.259.");
  return Number(digits.replace(",", ".")) * (sign === "-" || /[sw]/i.test(side) ? -1 : 1);
}

export const readLatitude = (cell: string) => checked(latitude, readDegrees(cell));
export const readLongitude = (cell: string) => checked(longitude, readDegrees(cell));

/** Both in one cell, as a map copies them: "37.8679, -122.2590". */
export function readCoordinates(cell: string): Point {
  const [lat, lng, ...rest] = cell
    .replace(/[()]/g, "")
    .split(cell.includes(".") ? /\s*[,;]\s*|(?<=[\dnsew])\s+(?=[-\d])/i : /\s*;\s*|,?\s+/);
  if (!lat || !lng || rest.length > 0)
    throw new CellError(`needs a latitude and a longitude, as in "37.8679, -122.259".`);
  return { lat: readLatitude(lat), lng: readLongitude(lng) };
}
