// Pale and low in contrast, so that pins are the only strong colour on the map.
import type { AreaLayer, LabelKind, LineLayer } from "./streetData";

export const LAND = "#f4f1e6";
export const WATER = "#c5dfea";
export const MAP_EDGE = "#b7af9f";

const WHITE = "#ffffff";
const KERB = "#e0dbcb";

interface AreaStyle {
  fill: string;
  outline?: string;
}

/** From the bottom up. */
export const GROUNDS: [AreaLayer, AreaStyle][] = [
  ["campus", { fill: "#f7efd9" }],
  ["wood", { fill: "#dfe9d0" }],
  ["park", { fill: "#d9ebc9" }],
  ["pitch", { fill: "#cbe2bc" }],
  ["water", { fill: WATER }],
  ["pier", { fill: LAND }],
  ["plaza", { fill: "#faf8f1" }],
];

export const BUILDINGS: [AreaLayer, AreaStyle][] = [
  ["building", { fill: "#e9e5d7", outline: "#ddd8c7" }],
  ["hall", { fill: "#ede1c3", outline: "#dfd0ab" }],
];
export const OUTLINE = { fromZoom: 16, px: 0.75 };

export interface LineStyle {
  colour: string;
  /** In pixels, for each zoom from 10 to 18. */
  widths: number[];
  casing?: string;
}

/** Under the buildings. */
export const TRAILS: [LineLayer, LineStyle][] = [
  ["stream", { colour: WATER, widths: [0, 0, 0, 0.8, 1.2, 1.8, 2.5, 4, 6] }],
  ["jetty", { colour: LAND, widths: [0, 0, 0, 0, 0.8, 1.5, 2.5, 5, 9] }],
  ["rail", { colour: "#d5d0c2", widths: [0, 0, 0.6, 0.7, 0.8, 1, 1.2, 1.6, 2] }],
  ["path", { colour: WHITE, widths: [0, 0, 0, 0, 0.6, 1.1, 1.8, 3, 5] }],
  ["alley", { colour: WHITE, widths: [0, 0, 0, 0, 0.8, 1.8, 3.5, 7, 13] }],
];

export const ROADS: [LineLayer, LineStyle][] = [
  ["street", { colour: WHITE, casing: KERB, widths: [0, 0, 0.8, 1.6, 3, 5.5, 10, 17, 30] }],
  ["avenue", { colour: WHITE, casing: KERB, widths: [0, 0.8, 1.5, 2.6, 4.2, 7, 12, 20, 36] }],
  ["main", { colour: WHITE, casing: "#d8d1bd", widths: [0.9, 1.5, 2.4, 3.8, 6, 9, 15, 24, 42] }],
  ["highway", { colour: "#fbe7c2", casing: "#e8d2a6", widths: [1.3, 1.8, 2.4, 3.4, 5, 8, 13, 22, 40] }],
];
/** A narrower road has no casing, which would only muddy it. */
export const CASING = { fromWidth: 2, px: 0.8 };

/** Each passes WCAG AA on the halo. */
export const LABEL_LOOKS: Record<LabelKind, string> = {
  town: 'fill="#5c5a53" font-weight="600"',
  campus: 'fill="#80621c" font-weight="600"',
  district: 'fill="#75715f" letter-spacing="1"',
  water: 'fill="#3d6f8a" font-style="italic" stroke="#dcecf2"',
  park: 'fill="#4a7538"',
  main: 'fill="#5c5a53" stroke="#fff"',
  street: 'fill="#706e66" stroke="#fff"',
  hall: 'fill="#7d672f"',
  building: 'fill="#736f62"',
  number: 'fill="#736f62" stroke-width="2"',
};
