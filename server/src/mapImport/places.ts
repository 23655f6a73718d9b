import { newRestaurant } from "@student-deals/shared/contracts/deals";
import { menuLink } from "@student-deals/shared/contracts/fields";

import type { NewLandmark } from "../models/maps/landmarks";
import type { MapRestaurant } from "../models/maps/mapRestaurants";
import { bareName, initialsOf } from "../services/geography/landmarkNames";
import { nearestTown } from "../services/geography/nearestTown";
import { wordsInEveryForm } from "../services/geography/streetNames";
import { type Features, isHall, type Spot } from "./features";
import { distance, medianOf, type Position, toPoint } from "./geometry";
import type { Tags } from "./osm/elements";
import { cleanText, isCampus, sellsFood } from "./tags";

/** Landmarks of one name that are closer than this, in pixels, are one: a building and its door, say. */
const SAME_LANDMARK_PX = 500;
/** Finding the nearest town takes a while, so it is done once for each square of this many pixels. */
const TOWN_SQUARE_PX = 500;

/** A tag holds several values with semicolons between them. */
const valuesOf = (tag = "") => tag.split(";").flatMap((value) => cleanText(value) ?? []);

function addressesOf(tags: Tags): string[] {
  const street = cleanText(tags["addr:street"]);
  const numbers = valuesOf(tags["addr:housenumber"]?.replaceAll(",", ";"));
  return street ? numbers.map((number) => `${number} ${street}`) : [];
}

const hasClosed = (tags: Tags) => tags.disused === "yes" || tags.abandoned === "yes";

/** Names, addresses and links pass the same checks as those that users type. */
export function listRestaurants({ spots }: Features): MapRestaurant[] {
  return spots.flatMap(({ osmId, name, tags, at }) => {
    if (!sellsFood(tags) || hasClosed(tags)) return [];
    const { data } = newRestaurant.safeParse({ name, ...toPoint(at) });
    if (!data) return [];
    const address = newRestaurant.shape.address.safeParse(addressesOf(tags)[0]).data ?? null;
    const website = menuLink.safeParse(valuesOf(tags.website ?? tags["contact:website"])[0]).data ?? null;
    return [{ ...data, osmId, address, website }];
  });
}

const otherNamesOf = ({ name = "", tags }: Spot) => [
  ...[tags.short_name, tags.alt_name, tags.official_name, tags.loc_name, tags.old_name].flatMap((tag) =>
    valuesOf(tag),
  ),
  bareName(name),
];

const campusNames = (campus: Spot) => [...otherNamesOf(campus), ...initialsOf(campus.name ?? "")];

function townFinder() {
  const bySquare = new Map<string, string>();
  return (at: Position) => {
    const square = at.map((px) => Math.floor(px / TOWN_SQUARE_PX)).join();
    const town = bySquare.get(square) ?? nearestTown(toPoint(at)).name;
    bySquare.set(square, town);
    return town;
  };
}

type Draft = Omit<NewLandmark, "lat" | "lng" | "wordsAround"> & { at: Position; campus?: Spot };

/** Each street once for each town, at a point on it near its middle. */
function draftStreets({ routes }: Features, townAt: (at: Position) => string): Draft[] {
  const streets = new Map<string, { name: string; locality: string; points: Position[] }>();
  for (const { layer, name, lines } of routes) {
    const points = lines.flat();
    if (!name || !["main", "avenue", "street", "alley"].includes(layer)) continue;
    const locality = townAt(medianOf(points));
    const street = streets.get(name + locality) ?? { name, locality, points: [] };
    street.points.push(...points);
    streets.set(name + locality, street);
  }
  return [...streets.values()].map(({ points, ...street }) => {
    const middle = medianOf(points);
    const at = points.reduce((best, point) =>
      distance(point, middle) < distance(best, middle) ? point : best,
    );
    return { kind: "street", ...street, at };
  });
}

function withoutRepeats(drafts: Draft[]): Draft[] {
  const placesByName = new Map<string, Position[]>();
  return drafts.filter(({ name, at }) => {
    const others = placesByName.get(name) ?? [];
    if (others.some((other) => distance(other, at) < SAME_LANDMARK_PX)) return false;
    placesByName.set(name, [...others, at]);
    return true;
  });
}

export function listLandmarks(features: Features): NewLandmark[] {
  const townAt = townFinder();
  const largestFirst = features.spots.toSorted((a, b) => b.radius - a.radius);
  const mainCampus = largestFirst.find(({ name, tags }) => name && isCampus(tags));

  const named = largestFirst.flatMap((spot): Draft[] => {
    const { name, tags, at, campus } = spot;
    if (!name) return [];
    const locality = campus?.name && campus !== spot ? campus.name : townAt(at);
    if (isCampus(tags) && (spot === mainCampus || !campus || campus === spot)) {
      return [
        {
          kind: "campus",
          isMain: spot === mainCampus,
          name,
          otherNames: campusNames(spot),
          locality: townAt(at),
          at,
        },
      ];
    }
    // Schools within a campus are tagged as colleges of their own.
    return isHall(spot) || isCampus(tags)
      ? [{ kind: "hall", name, otherNames: otherNamesOf(spot), locality, at, campus }]
      : [];
  });
  const addresses = largestFirst.flatMap(({ tags, at }) =>
    addressesOf(tags).map((name): Draft => ({
      kind: "address",
      name,
      locality: cleanText(tags["addr:city"]) ?? townAt(at),
      at,
    })),
  );
  const drafts = [...withoutRepeats(named), ...draftStreets(features, townAt), ...withoutRepeats(addresses)];

  // Which town a place is in is only a guess near a border, so any town of the map will do.
  const towns = new Set(
    drafts.flatMap(({ at, kind, locality }) => (kind === "hall" ? townAt(at) : locality)),
  );
  const townWords = [...new Set([...towns].flatMap(wordsInEveryForm))];
  return drafts.map(({ at, campus, ...draft }) => ({
    ...draft,
    ...toPoint(at),
    wordsAround: campus
      ? [...townWords, ...[campus.name ?? "", ...campusNames(campus)].flatMap(wordsInEveryForm)]
      : townWords,
  }));
}
