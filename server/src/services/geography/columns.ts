// The bundled tables are kept as one array for each column. V8 lets garbage grow to several times what its heap
// holds, so an object for each of their 250,000 rows would take the server past 300 MB.

export type Columns<Row> = { [Name in keyof Row]: ArrayLike<Row[Name]> };

export function toColumns<Row extends object>(rows: Row[]): Columns<Row> {
  const names = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  return Object.fromEntries(
    names.map((name) => [name, rows.map((row) => row[name])]),
  ) as unknown as Columns<Row>;
}

export function rowAt<Row>(columns: Columns<Row>, index: number): Row {
  const row = {} as Row;
  for (const name in columns) row[name] = columns[name][index] as Row[typeof name];
  return row;
}

/** Moves the columns of numbers into typed arrays, which lie outside the heap. */
export function packNumbers(columns: Record<string, ArrayLike<unknown>>) {
  for (const [name, values] of Object.entries(columns)) {
    if (typeof values[0] === "number") columns[name] = new Float64Array(values as ArrayLike<number>);
  }
}

/** Binary search: the first index in a sorted column whose value is not less than `value`. */
export function sortedIndex<Value extends string | number>(sorted: ArrayLike<Value>, value: Value): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? value) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
