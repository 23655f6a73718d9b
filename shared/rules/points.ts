import { HOUR_MS } from "./time";

export const POINTS = { post: 25, vote: 10 } as const;

/** A vote pays only when the user cast none on that deal in this long before it. */
export const VOTE_PAY_GAP_MS = 12 * HOUR_MS;

export const LEVELS = [
  { id: "broke", name: "Broke", from: 0 },
  { id: "snacker", name: "Snacker", from: 100 },
  { id: "bargainHunter", name: "Bargain Hunter", from: 500 },
  { id: "dealScout", name: "Deal Scout", from: 1500 },
  { id: "legend", name: "Legend", from: 4000 },
] as const;

export type Level = (typeof LEVELS)[number];
export type LevelId = Level["id"];

export function levelFor(points: number): Level {
  return LEVELS.findLast((level) => points >= level.from) ?? LEVELS[0];
}

/** Where a balance stands between its level and the next. At the top level the bar is full. */
export function levelProgress(points: number) {
  const level = levelFor(points);
  const next = LEVELS.find(({ from }) => from > points);
  if (!next) return { level, next: null, pointsToNext: 0, fraction: 1 };
  return {
    level,
    next,
    pointsToNext: next.from - points,
    fraction: (points - level.from) / (next.from - level.from),
  };
}
