// What OpenStreetMap's tags mean to this map. https://wiki.openstreetmap.org/wiki/Map_features lists them.
import type { AreaLayer, LineLayer } from "../services/geography/streetData";
import type { Tags } from "./osm/elements";

/** For each key, the values that count. */
type Pattern = Record<string, string>;

function matcher(pattern: Pattern) {
  const wanted = Object.entries(pattern).map(([key, values]) => [key, new Set(values.split(" "))] as const);
  return (tags: Tags) => wanted.some(([key, values]) => values.has(tags[key] ?? ""));
}

/** Gives the first layer whose pattern matches. */
function classifier<Layer>(patterns: [Layer, Pattern][]) {
  const matchers = patterns.map(([layer, pattern]) => [layer, matcher(pattern)] as const);
  return (tags: Tags) => matchers.find(([, matches]) => matches(tags))?.[0];
}

const CAMPUS = { amenity: "university college" };
export const isCampus = matcher(CAMPUS);

export const isCampusBuilding = matcher({ ...CAMPUS, building: "university college dormitory" });

/** What students meet at, besides buildings, when it is on a campus. */
export const isVenue = matcher({
  amenity: "library theatre",
  leisure: "stadium sports_centre",
  tourism: "museum",
  place: "square",
});

export const sellsFood = matcher({
  amenity: "restaurant fast_food food_court cafe ice_cream bar pub biergarten",
  shop: "bakery pastry confectionery deli coffee tea ice_cream supermarket grocery greengrocer convenience health_food",
});

export const isBuilding = (tags: Tags) => !!tags.building && tags.building !== "no";

const groundOf = classifier<AreaLayer>([
  ["water", { natural: "water", waterway: "riverbank dock", landuse: "reservoir" }],
  ["campus", CAMPUS],
  ["pitch", { leisure: "pitch" }],
  [
    "park",
    {
      leisure: "park garden common golf_course recreation_ground dog_park",
      landuse: "grass recreation_ground village_green cemetery",
    },
  ],
  ["wood", { natural: "wood scrub grassland wetland", landuse: "forest meadow", leisure: "nature_reserve" }],
]);

const pavingOf = classifier<AreaLayer>([
  ["pier", { man_made: "pier breakwater" }],
  ["plaza", { highway: "pedestrian footway" }],
]);

const isOutOfSight = matcher({ tunnel: "yes culvert", location: "underground", indoor: "yes" });

/** A pier or a walk may be a line too, so it is an area only when `isFilled`. */
export function areaLayerOf(tags: Tags, isFilled: boolean): AreaLayer | undefined {
  if (isOutOfSight(tags)) return undefined;
  if (isBuilding(tags)) return "building";
  return groundOf(tags) ?? (isFilled ? pavingOf(tags) : undefined);
}

const lineOf = classifier<LineLayer>([
  ["highway", { highway: "motorway" }],
  ["main", { highway: "trunk primary secondary" }],
  ["avenue", { highway: "tertiary motorway_link" }],
  [
    "street",
    {
      highway:
        "residential unclassified living_street road busway trunk_link primary_link secondary_link tertiary_link",
    },
  ],
  ["alley", { highway: "service pedestrian" }],
  ["path", { highway: "footway path cycleway steps track" }],
  ["rail", { railway: "rail light_rail subway" }],
  ["stream", { waterway: "river stream canal" }],
  ["jetty", { man_made: "pier breakwater" }],
]);

const isClutter = matcher({
  footway: "sidewalk crossing",
  cycleway: "crossing",
  service: "driveway parking_aisle drive-through yard spur siding crossover",
});

export const lineLayerOf = (tags: Tags) => (isOutOfSight(tags) || isClutter(tags) ? undefined : lineOf(tags));

/** On one line, and without the characters that XML or PostgreSQL cannot hold. Blank gives undefined. */
export const cleanText = (text = "") =>
  text
    .replace(/[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu, " ")
    .trim()
    .normalize("NFC") || undefined;
