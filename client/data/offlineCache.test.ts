import { fc } from "@/testing/fixtures";

import { serializeCache } from "./offlineCache";

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const answer = (kind: string, dataUpdatedAt: number, data: unknown) => ({
  queryKey: [kind, "guest", dataUpdatedAt],
  queryHash: `${kind} ${dataUpdatedAt}`,
  state: { data, dataUpdatedAt, status: "success" },
});
const serialized = (queries) =>
  serializeCache({ timestamp: 0, buster: "", clientState: { mutations: [], queries } });
const kept = (queries) => JSON.parse(serialized(queries)).clientState.queries;

test("the stored value stays under what Android can read back, whatever the script", () => {
  const anyAnswer = fc.tuple(
    fc.constantFrom("pins", "sections", "deal"),
    fc.constantFrom("a", "寿", "🌮"),
    fc.nat(400_000),
  );
  fc.assert(
    fc.property(fc.array(anyAnswer, { minLength: 4 }), (answers) => {
      const queries = answers.map(([kind, letter, length], at) =>
        answer(kind, at, { text: letter.repeat(length) }),
      );
      expect(Buffer.byteLength(serialized(queries))).toBeLessThan(ANDROID_ROW_BYTES);
    }),
    { numRuns: 20 },
  );
});

test("the latest answer of each kind gets room before the second latest of any", () => {
  const large = { text: "a".repeat(600_000) };
  const queries = [answer("pins", 1, large), answer("sections", 2, large), answer("sections", 3, large)];
  expect(
    kept(queries)
      .map(({ queryHash }) => queryHash)
      .sort(),
  ).toEqual(["pins 1", "sections 3"]);
});

test("a long list keeps its first pages, and a failed refresh keeps its last answer", () => {
  const list = answer("sections", 1, { pages: [1, 2, 3, 4, 5], pageParams: [null, "b", "c", "d", "e"] });
  const [{ state }] = kept([{ ...list, state: { ...list.state, status: "error", error: {} } }]);
  expect(state).toMatchObject({
    status: "success",
    error: null,
    data: { pages: [1, 2, 3], pageParams: [null, "b", "c"] },
  });
});

test("moderation and place searches are never stored", () => {
  expect(kept([answer("reports", 1, {}), answer("places", 2, {})])).toEqual([]);
});
