import { MILES_PER_DEGREE, milesBetween, type Point } from "@student-deals/shared/rules/geo";

import { fullName, type Town, townData, type Zip } from "./townData";

let centres: (Town | Zip)[] | undefined;

/**
 * "Ann Arbor, MI" or "Toronto, Canada": the town with the closest centre or ZIP code. By centres alone,
 * Times Square would be in New Jersey.
 */
export function nearestTown(point: Point): string {
  const { towns, zips } = townData();
  centres ??= [...towns.filter(({ isMinor }) => !isMinor), ...zips];
  let nearest = { miles: Infinity, name: "" };
  for (const centre of centres) {
    // Latitude alone rules out nearly all of them, and costs far less than the distance.
    if (Math.abs(centre.lat - point.lat) * MILES_PER_DEGREE > nearest.miles) continue;
    const miles = milesBetween(point, centre);
    if (miles < nearest.miles) nearest = { miles, name: "code" in centre ? centre.town : fullName(centre) };
  }
  return nearest.name;
}
