import type { Position } from "../geometry";

/** The positions of up to millions of nodes, in flat arrays, which take a fraction of a Map's memory. */
export function createNodeIndex() {
  const ids: number[] = [];
  const coordinates: number[] = [];
  let byId: Uint32Array | undefined;
  const idAt = (index = -1) => ids[index] ?? NaN;

  return {
    add(id: number, [x, y]: Position) {
      ids.push(id);
      coordinates.push(x, y);
    },
    /** Only for use once all nodes are in. Undefined for a node that the cut left out. */
    positionOf: (id: number): Position | undefined => {
      byId ??= Uint32Array.from(ids.keys()).sort((a, b) => idAt(a) - idAt(b));
      let [low, high] = [0, byId.length];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (idAt(byId[middle]) < id) low = middle + 1;
        else high = middle;
      }
      const index = byId[low] ?? -1;
      return idAt(index) === id ? [coordinates[2 * index] ?? 0, coordinates[2 * index + 1] ?? 0] : undefined;
    },
  };
}
