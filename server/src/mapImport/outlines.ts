// An extract holds only the part of a sea, lake or campus that reaches into its box. Such an open outline is closed
// along the box's edge. Filled even-odd, those rings split the box in two, and the caller says which side is meant.
import { polyline } from "lineclip";

import type { Box } from "../services/geography/streetData";
import { clipRings, distance, holds, isInside, joinLines, type Line, type Position } from "./geometry";

/** How many points to a side of the box are tried to tell the smaller side. */
const SAMPLES_ACROSS = 16;

/** Clockwise from the top left. */
const cornersOf = ([left, top, right, bottom]: Box): Line => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

/** The nearest point of the box's edge. `along` counts from 0 to 4 around it, one for each side. */
function nearestEdge([left, top, right, bottom]: Box, [x, y]: Position) {
  const [across, down] = [(x - left) / (right - left), (y - top) / (bottom - top)];
  const sides: { at: Position; along: number }[] = [
    { at: [x, top], along: across },
    { at: [right, y], along: 1 + down },
    { at: [x, bottom], along: 3 - across },
    { at: [left, y], along: 4 - down },
  ];
  return sides.reduce((best, side) => (distance(side.at, [x, y]) < distance(best.at, [x, y]) ? side : best));
}

function closeAlongEdge(line: Line, box: Box): Line {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last) return line;
  const [from, to] = [nearestEdge(box, last), nearestEdge(box, first)];
  const end = to.along < from.along ? to.along + 4 : to.along;
  const passed = [...cornersOf(box), ...cornersOf(box)].filter(
    (_, along) => along > from.along && along < end,
  );
  return [...line, from.at, ...passed, to.at];
}

/** True also where the ends are nearer to each other than to the edge. */
function isClosed(line: Line, box: Box): boolean {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || distance(first, last) === 0) return true;
  const toEdge = (end: Position) => (holds(box, end) ? distance(end, nearestEdge(box, end).at) : 0);
  return distance(first, last) <= toEdge(first) + toEdge(last);
}

/** Points that speak for or against a side being the area. Where they tie, it is the smaller side. */
export interface Evidence {
  inside?: Position[];
  outside?: Position[];
}

function evenSamples([left, top, right, bottom]: Box): Position[] {
  const share = (step: number) => (step + 0.5) / SAMPLES_ACROSS;
  return Array.from({ length: SAMPLES_ACROSS ** 2 }, (_, index) => [
    left + (right - left) * share(index % SAMPLES_ACROSS),
    top + (bottom - top) * share(Math.floor(index / SAMPLES_ACROSS)),
  ]);
}

/** The rings of an area within the box. `isWhole` is false where even closed rings may be its holes. */
export function closeOutline(lines: Line[], box: Box, evidence: Evidence, isWhole = true): Line[] {
  const joined = joinLines(lines);
  const closed = joined.filter((line) => isClosed(line, box));
  const open = joined.filter((line) => !closed.includes(line)).flatMap((line) => polyline(line, box));
  const rings = [...clipRings(closed, box), ...open.map((line) => closeAlongEdge(line, box))];
  if (rings.length === 0 || (isWhole && open.length === 0)) return rings;

  const lead = (points: Position[] = []) =>
    points.reduce((sum, point) => sum + (isInside(rings, point) ? 1 : -1), 0);
  const verdict = lead(evidence.inside) - lead(evidence.outside) || -lead(evenSamples(box));
  return verdict >= 0 ? rings : [cornersOf(box), ...rings];
}
