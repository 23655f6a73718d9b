import { act, renderHook } from "@testing-library/react-native";

import { useIncrementalRows } from "./useIncrementalRows";

const rows = (length) => Array.from({ length }, (_, index) => index);

test("a list's first rows come in steps, and later ones all at once", () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useIncrementalRows, { initialProps: undefined });
  rerender(rows(9));
  for (const given of [3, 6, 9]) {
    expect(result.current).toEqual(rows(given));
    act(() => jest.runOnlyPendingTimers());
  }
  rerender(rows(20));
  expect(result.current).toEqual(rows(20));
});
