/** Binary search: the first position in `sorted` whose key is not before `key`. */
export function sortedIndexBy<Item, Key extends string | number>(
  sorted: Item[],
  key: Key,
  keyOf: (item: Item) => Key,
) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const item = sorted[middle];
    if (item !== undefined && keyOf(item) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
