import { readFileSync } from "node:fs";
import path from "node:path";

import { GEO_DIR } from "../../paths";

export interface Rows<Row> {
  length: number;
  at: (index: number) => Row | undefined;
}

function readRows<Row>(name: string): Rows<Row> {
  const bytes = readFileSync(path.join(GEO_DIR, name));
  const found = [0];
  for (let end = bytes.indexOf("\n"); end >= 0; end = bytes.indexOf("\n", end + 1)) found.push(end + 1);
  const starts = Uint32Array.from(found);
  return {
    length: starts.length,
    at: (index) =>
      index in starts
        ? (JSON.parse(bytes.toString("utf8", starts[index], starts[index + 1])) as Row)
        : undefined,
  };
}

/**
 * A file from scripts/build-geo.ts with a line of JSON for each row, read on first use. It is kept as bytes,
 * since V8 lets garbage grow to three times whatever its heap holds.
 */
export function lazyGeoRows<Row>(name: string) {
  let rows: Rows<Row> | undefined;
  return () => (rows ??= readRows<Row>(name));
}

export const rowsBetween = <Row>(rows: Rows<Row>, start = 0, end = rows.length) =>
  Array.from({ length: end - start }, (_, offset) => rows.at(start + offset)).filter(
    (row) => row !== undefined,
  );

/** Where, in sorted rows, those that pass the test end. */
export function firstPast<Row>(sorted: Rows<Row>, isBefore: (row: Row) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const row = sorted.at(middle);
    if (row !== undefined && isBefore(row)) low = middle + 1;
    else high = middle;
  }
  return low;
}
