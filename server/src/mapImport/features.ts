import type { Bounds } from "@student-deals/shared/rules/geo";
import { polyline } from "lineclip";

import {
  type AreaLayer,
  type Box,
  type LineLayer,
  pixelBox,
  STREET_ZOOMS,
} from "../services/geography/streetData";
import { boxOf, holds, isInside, type Line, medianOf, middleOf, type Position, toPoint } from "./geometry";
import { BadMap, type OsmElement, type OsmRelation, type OsmWay, type Tags } from "./osm/elements";
import { checkArea, type Extract } from "./osm/readExtract";
import { closeOutline, type Evidence } from "./outlines";
import {
  areaLayerOf,
  cleanText,
  isBuilding,
  isCampus,
  isCampusBuilding,
  isVenue,
  lineLayerOf,
  sellsFood,
} from "./tags";

export interface Route {
  layer: LineLayer;
  name?: string;
  lines: Line[];
}

export interface Area {
  layer: AreaLayer;
  rings: Line[];
}

/** A node, or an area reduced to its middle. */
export interface Spot {
  /** Such as "way/42". */
  osmId: string;
  tags: Tags;
  name?: string;
  at: Position;
  /** Of the largest circle inside it; 0 for a node. */
  radius: number;
  layer?: AreaLayer;
  /** The largest named campus that it lies in. */
  campus?: Spot;
}

/** All that lies within the file's box. */
export interface Features {
  bounds: Bounds;
  box: Box;
  routes: Route[];
  areas: Area[];
  spots: Spot[];
}

/** Enough to tell land from water, and few enough to test against a long shore. */
const EVIDENCE_POINTS = 1000;
/** Around the streets of a file that names no box, in pixels. */
const MARGIN = 100;

const sample = <Item>(items: Item[]) =>
  items.filter((_, index) => index % Math.ceil(items.length / EVIDENCE_POINTS) === 0);

/** A way falls into pieces where the cut left nodes out. */
function linesOf({ positionOf }: Extract, way?: OsmWay): Line[] {
  const lines: Line[] = [[]];
  for (const nodeId of way?.refs ?? []) {
    const position = positionOf(nodeId);
    if (position) lines.at(-1)?.push(position);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}

function outlineOf(extract: Extract, element: OsmWay | OsmRelation) {
  if (element.type === "way") return { lines: linesOf(extract, element), hasOuter: true };
  const present = element.members.filter(({ type, ref }) => type === "way" && extract.ways.has(ref));
  return {
    lines: present.flatMap(({ ref }) => linesOf(extract, extract.ways.get(ref))),
    hasOuter: present.some(({ role }) => role !== "inner"),
  };
}

function boundsAroundStreets(streets: Line[], extract: Extract): Bounds {
  const restaurants = extract.nodes
    .filter(({ tags = {} }) => sellsFood(tags))
    .map(({ id }) => extract.positionOf(id))
    .filter((position) => !!position);
  const [left, top, right, bottom] = boxOf([...streets, restaurants]);
  const [from, to] = [toPoint([left - MARGIN, top - MARGIN]), toPoint([right + MARGIN, bottom + MARGIN])];
  const bounds = { west: from.lng, north: from.lat, east: to.lng, south: to.lat };
  checkArea(bounds);
  return bounds;
}

const isFilled = ({ refs, tags }: OsmWay) =>
  tags?.area === "yes" || (!!tags?.man_made && refs[0] === refs.at(-1) && tags.area !== "no");

const isSpot = (tags: Tags) => !!(tags.name ?? tags["addr:housenumber"]);

export function findFeatures(extract: Extract): Features {
  const ways = [...extract.ways.values()];
  const linesWhere = (isWanted: (tags: Tags) => boolean) =>
    ways.filter(({ tags }) => tags && isWanted(tags)).flatMap((way) => linesOf(extract, way));

  const streets = linesWhere((tags) => !!tags.highway);
  if (streets.length === 0)
    throw new BadMap("has no streets in it. It may be cut short, or of an empty area.");
  const bounds = extract.bounds ?? boundsAroundStreets(streets, extract);
  const box = pixelBox(bounds, STREET_ZOOMS.lastCut);
  const features: Features = { bounds, box, routes: [], areas: [], spots: [] };

  const pointsOn = (lines: Line[]) => sample(lines.flat().filter((point) => holds(box, point)));
  const evidence: Partial<Record<AreaLayer, Evidence>> = {
    water: { outside: pointsOn(streets) },
    campus: { inside: pointsOn(linesWhere((tags) => isBuilding(tags) && isCampusBuilding(tags))) },
  };
  const campuses: { spot: Spot; rings: Line[] }[] = [];

  function addSpot({ type, id, tags = {} }: OsmElement, place: Pick<Spot, "at" | "radius" | "layer">) {
    const spot = { osmId: `${type}/${id}`, tags, name: cleanText(tags.name), ...place };
    features.spots.push(spot);
    return spot;
  }

  const buildings: { area: Area; tags: Tags }[] = [];
  function addArea(element: OsmWay | OsmRelation, tags: Tags, layer?: AreaLayer) {
    const isPlace =
      isSpot(tags) && (!!layer || sellsFood(tags) || isVenue(tags) || !!tags["addr:housenumber"]);
    if (!layer && !isPlace) return;
    const { lines, hasOuter } = outlineOf(extract, element);
    // With only its holes in the file, an area may lie all around them. The streets can tell that for water.
    if (!hasOuter && layer !== "water") return;
    const rings = closeOutline(lines, box, (layer && evidence[layer]) ?? {}, hasOuter);
    if (rings.length === 0) return;
    if (layer) {
      const area = { layer, rings };
      features.areas.push(area);
      if (layer === "building") buildings.push({ area, tags });
    }
    if (!isPlace) return;
    const spot = addSpot(element, { ...middleOf(rings), layer });
    if (isCampus(tags) && spot.name) campuses.push({ spot, rings });
  }

  for (const node of extract.nodes) {
    const at = extract.positionOf(node.id);
    if (at && holds(box, at) && isSpot(node.tags ?? {})) addSpot(node, { at, radius: 0 });
  }
  for (const way of ways) {
    const { tags } = way;
    if (!tags) continue;
    const areaLayer = areaLayerOf(tags, isFilled(way));
    const layer = areaLayer ? undefined : lineLayerOf(tags);
    if (layer) {
      const lines = linesOf(extract, way).flatMap((line) => polyline(line, box));
      if (lines.length > 0) features.routes.push({ layer, name: cleanText(tags.name), lines });
    } else addArea(way, tags, areaLayer);
  }
  for (const relation of extract.relations) {
    const { tags } = relation;
    if (tags?.type === "multipolygon") addArea(relation, tags, areaLayerOf(tags, true));
  }

  // The sea is no area in OpenStreetMap: there is only the coast, whose closed rings are islands.
  const coast = linesWhere((tags) => tags.natural === "coastline");
  const sea = closeOutline(coast, box, evidence.water ?? {}, false);
  if (sea.length > 0) features.areas.push({ layer: "water", rings: sea });

  const grounds = campuses
    .sort((a, b) => b.spot.radius - a.spot.radius)
    .map((campus) => ({ ...campus, reach: boxOf(campus.rings) }));
  const campusAt = (at?: Position) =>
    at && grounds.find(({ reach, rings }) => holds(reach, at) && isInside(rings, at))?.spot;
  for (const spot of features.spots) spot.campus = campusAt(spot.at);
  for (const { area, tags } of buildings) {
    if (isCampusBuilding(tags) || campusAt(area.rings[0]?.[0])) area.layer = "hall";
  }
  // The middle of its land can be a farm or a hillside, and students are among the halls.
  for (const { spot } of campuses) {
    const halls = features.spots.filter((other) => other.campus === spot && isHall(other));
    if (halls.length > 2) spot.at = medianOf(halls.map(({ at }) => at));
  }
  return features;
}

/** A named building or venue of a campus. */
export const isHall = ({ name, tags, campus }: Spot) =>
  !!name &&
  !sellsFood(tags) &&
  (campus ? isBuilding(tags) || isVenue(tags) : isBuilding(tags) && isCampusBuilding(tags));
