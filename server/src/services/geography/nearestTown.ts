import { MILES_PER_DEGREE, milesBetween, type Point } from "@student-deals/shared/rules/geo";

import { sortedIndexBy } from "../../utils/sortedIndexBy";
import { fullName, type Town, townData, type Zip } from "./townData";

/** How far north and south to look, in degrees. The first is enough wherever people live. */
const BANDS = [0.1, 2, 180];

let southToNorth: (Town | Zip)[] | undefined;

function centresBetween(south: number, north: number) {
  const { towns, zips } = townData();
  const centres = (southToNorth ??= [...towns.filter(({ isMinor }) => !isMinor), ...zips].sort(
    (a, b) => a.lat - b.lat,
  ));
  return centres.slice(...[south, north].map((edge) => sortedIndexBy(centres, edge, ({ lat }) => lat)));
}

/** The town with the closest centre or ZIP code. By centres alone, Times Square would be in New Jersey. */
export function nearestTown(point: Point): Point & { name: string; miles: number } {
  let nearest = { lat: point.lat, lng: point.lng, name: "", miles: Infinity };
  for (const degrees of BANDS) {
    for (const centre of centresBetween(point.lat - degrees, point.lat + degrees)) {
      const miles = milesBetween(point, centre);
      if (miles >= nearest.miles) continue;
      nearest = {
        lat: centre.lat,
        lng: centre.lng,
        name: "code" in centre ? centre.town : fullName(centre),
        miles,
      };
    }
    if (nearest.miles <= degrees * MILES_PER_DEGREE) break;
  }
  return nearest;
}
