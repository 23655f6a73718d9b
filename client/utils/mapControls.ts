import type { Size } from "./camera";

/** Its middle is measured from the middle of the map, in points. */
export interface Rect extends Size {
  x: number;
  y: number;
}

export const overlaps = (a: Rect, b: Rect) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

export const CONTROL_GUTTER = 12;
/** The room of what floats over the map, with text at its largest. Each keeps within it, and markers keep out. */
export const CONTROL_SIZES = {
  /** Zoom and Near me. */
  corner: { width: 44, height: 140 },
  searchArea: { width: 236, height: 48 },
  offScreen: { width: 208, height: 44 },
  /** The tiles' credit on the web, and Apple's or Google's on a phone. */
  credit: { width: 240, height: 26 },
} as const;

export function controlRects(map: Size, shown: { searchArea?: boolean; offScreen?: boolean }): Rect[] {
  const { corner, searchArea, offScreen, credit } = CONTROL_SIZES;
  const at = (size: Size, left: number, top: number) => ({
    ...size,
    x: left + (size.width - map.width) / 2,
    y: top + (size.height - map.height) / 2,
  });
  const creditTop = map.height - credit.height;
  return [
    at(corner, map.width - corner.width - CONTROL_GUTTER, map.height - corner.height - CONTROL_GUTTER),
    at(credit, 0, creditTop),
    ...(shown.searchArea ? [at(searchArea, (map.width - searchArea.width) / 2, CONTROL_GUTTER)] : []),
    ...(shown.offScreen ? [at(offScreen, CONTROL_GUTTER, creditTop - offScreen.height)] : []),
  ];
}
