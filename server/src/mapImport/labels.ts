// Names are placed once for the whole map at each zoom, so that they neither collide nor break at tiles' seams.
import { type Label, type LabelKind, type LineLayer, STREET_ZOOMS } from "../services/geography/streetData";
import { shortStreetName } from "../services/geography/streetNames";
import { type Features, isHall, type Spot } from "./features";
import { distance, joinLines, type Line, segmentsOf, simplify } from "./geometry";
import { createLabelSpace, type LabelSpace, textWidth } from "./labelSpace";
import { cleanText, isBuilding, isCampus, sellsFood } from "./tags";

const LONGEST_NAME = 60;
const LETTERS_PER_LINE = 16;
/** A street is named along a stretch that strays no further than this from a straight line. */
const BEND_PX = 3;
const STREET_SPACING = { repeatPx: 330, tryEveryPx: 40 };

interface SpotRule {
  kind: LabelKind;
  zooms: [first: number, last: number];
  /** The name waits until a circle of this radius, in pixels, fits in its area. */
  roomPx?: number;
  margin: number;
  suits: (spot: Spot) => boolean;
}

interface StreetRule {
  kind: LabelKind;
  zooms: [first: number, last: number];
  layer: LineLayer;
}

const isPlace =
  (...kinds: string[]) =>
  (spot: Spot) =>
    kinds.includes(spot.tags.place ?? "");
const isOn =
  (...layers: string[]) =>
  (spot: Spot) =>
    layers.includes(spot.layer ?? "");
const isOwnCampus = (spot: Spot) => spot.layer === "campus" && (!spot.campus || spot.campus === spot);

/** In order of who gets the room. Restaurants are named by their pins. */
const RULES: (SpotRule | StreetRule)[] = [
  { kind: "campus", zooms: [12, 15], roomPx: 20, margin: 6, suits: isOwnCampus },
  { kind: "town", zooms: [12, 13], margin: 8, suits: isPlace("city", "town", "village") },
  { kind: "water", zooms: [12, 18], roomPx: 20, margin: 6, suits: isOn("water") },
  { kind: "main", zooms: [14, 18], layer: "main" },
  { kind: "district", zooms: [13, 14], margin: 14, suits: isPlace("suburb", "quarter", "neighbourhood") },
  { kind: "street", zooms: [13, 13], layer: "main" },
  { kind: "street", zooms: [14, 18], layer: "highway" },
  { kind: "street", zooms: [14, 18], layer: "avenue" },
  { kind: "park", zooms: [12, 18], roomPx: 18, margin: 6, suits: isOn("park", "wood") },
  { kind: "hall", zooms: [15, 18], roomPx: 9, margin: 8, suits: isHall },
  { kind: "street", zooms: [15, 18], layer: "street" },
  { kind: "hall", zooms: [17, 18], margin: 4, suits: (spot) => isHall(spot) || isCampus(spot.tags) },
  { kind: "street", zooms: [16, 18], layer: "alley" },
  {
    kind: "building",
    zooms: [16, 18],
    roomPx: 20,
    margin: 8,
    suits: ({ tags }) => isBuilding(tags) && !sellsFood(tags),
  },
  { kind: "street", zooms: [17, 18], layer: "path" },
  { kind: "water", zooms: [16, 18], layer: "stream" },
  { kind: "number", zooms: [18, 18], margin: 4, suits: ({ tags }) => !!tags["addr:housenumber"] },
];

/** Into lines of about equal length. */
function wrap(text: string): string[] {
  const even = text.length / Math.min(3, Math.ceil(text.length / LETTERS_PER_LINE));
  const lines: string[] = [];
  for (const word of text.split(" ")) {
    const last = lines.at(-1);
    if (last && last.length + 1 + word.length / 2 <= even) lines[lines.length - 1] = `${last} ${word}`;
    else lines.push(word);
  }
  return lines;
}

function textOf({ name, tags }: Spot, kind: LabelKind) {
  if (kind === "number") return cleanText(tags["addr:housenumber"]);
  return kind === "district" ? name?.toUpperCase() : name;
}

function nameSpots(space: LabelSpace, spots: Spot[], { kind, roomPx = 0, margin, suits }: SpotRule) {
  for (const spot of spots) {
    if (spot.radius * space.scale < roomPx) return;
    const text = suits(spot) && textOf(spot, kind);
    if (!text || text.length > LONGEST_NAME) continue;
    const lines = wrap(text);
    // A search around a campus puts a marker on its very point, so its name stands above that.
    const risePx = kind === "campus" ? 12 + 8 * lines.length : 0;
    space.place({ kind, lines, at: [spot.at[0], spot.at[1] - risePx / space.scale], margin, repeatPx: 200 });
  }
}

interface Street {
  layer: LineLayer;
  text: string;
  lines: Line[];
}

function joinStreets({ routes }: Features): Street[] {
  const streets = new Map<string, Street>();
  for (const { layer, name, lines } of routes) {
    if (!name || name.length > LONGEST_NAME) continue;
    const key = `${layer} ${name}`;
    const street = streets.get(key) ?? { layer, text: shortStreetName(name), lines: [] };
    street.lines.push(...lines);
    streets.set(key, street);
  }
  return [...streets.values()].map((street) => ({ ...street, lines: joinLines(street.lines) }));
}

function nameStreets(space: LabelSpace, streets: Street[], { kind, layer }: StreetRule) {
  const stretches = streets
    .filter((street) => street.layer === layer)
    .flatMap(({ text, lines }) =>
      lines
        .flatMap((line) => segmentsOf(simplify(line, BEND_PX / space.scale)))
        .map(([from, to]) => ({ text, from, to, px: distance(from, to) * space.scale })),
    )
    .sort((a, b) => b.px - a.px);

  for (const { text, from, to, px } of stretches) {
    const play = (px - textWidth(text, kind)) / 2;
    const [across, down] = [to[0] - from[0], to[1] - from[1]];
    // Never upside down, and streets that run about north to south all read upwards.
    const slope = (Math.atan(down / across) * 180) / Math.PI;
    const degrees = Number((slope > 70 ? slope - 180 : slope).toFixed(1));
    // From the middle outwards.
    for (let offset = 0; offset <= play; offset += STREET_SPACING.tryEveryPx) {
      for (const share of new Set([0.5 - offset / px, 0.5 + offset / px])) {
        space.place({
          kind,
          lines: [text],
          at: [from[0] + across * share, from[1] + down * share],
          degrees,
          margin: 7,
          repeatPx: STREET_SPACING.repeatPx,
        });
      }
    }
  }
}

export function placeLabels(features: Features, report: (share: number) => void): Label[] {
  const streets = joinStreets(features);
  const largestFirst = features.spots.toSorted((a, b) => b.radius - a.radius);
  const { firstNamed, last } = STREET_ZOOMS;
  return Array.from({ length: last - firstNamed + 1 }, (_, step) => {
    const space = createLabelSpace(firstNamed + step, features.box);
    for (const rule of RULES) {
      if (space.zoom < rule.zooms[0] || space.zoom > rule.zooms[1]) continue;
      if ("layer" in rule) nameStreets(space, streets, rule);
      else nameSpots(space, largestFirst, rule);
    }
    // Each zoom is about twice the work of the one before.
    report(2 ** (space.zoom - last));
    return space.labels;
  }).flat();
}
