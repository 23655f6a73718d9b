import { MILES_PER_DEGREE, milesBetween, type Point } from "@student-deals/shared/rules/geo";

import { rowAt, sortedIndex } from "./columns";
import { fullName, townAt, townData } from "./townData";

/** How far north and south to look, in degrees. The first is enough wherever people live. */
const BANDS = [0.1, 2, 180];

/** The town with the closest centre or ZIP code. By centres alone, Times Square would be in New Jersey. */
export function nearestTown(point: Point): Point & { name: string; miles: number } {
  const { centres } = townData();
  let nearest = { index: 0, miles: Infinity };
  for (const degrees of BANDS) {
    const end = sortedIndex(centres.lat, point.lat + degrees);
    for (let index = sortedIndex(centres.lat, point.lat - degrees); index < end; index++) {
      const miles = milesBetween(point, rowAt(centres, index));
      if (miles < nearest.miles) nearest = { index, miles };
    }
    if (nearest.miles <= degrees * MILES_PER_DEGREE) break;
  }
  const { lat, lng, town } = rowAt(centres, nearest.index);
  return { lat, lng, name: fullName(townAt(town)), miles: nearest.miles };
}
