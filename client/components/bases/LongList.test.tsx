import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { LongList } from "./LongList";

// FlashList moves the page by moving an empty view that starts this far down.
const ANCHOR_TOP = 1_000_000;
const ROWS = Array.from({ length: 30 }, (_, index) => `Row ${index}`);
const source = { error: null, reload: async () => undefined };

const list = (items: string[]) => (
  <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
    <LongList
      items={items}
      keyOf={String}
      renderRow={(row) => <Text>{row}</Text>}
      source={source}
      empty={null}
    />
  </SafeAreaInsetsContext>
);

function rest() {
  for (let step = 0; step < 6; step++) act(() => void jest.advanceTimersByTime(200));
}

function scrollTo(y: number) {
  const size = { width: 390, height: 900 };
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size };
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent });
  rest();
}

const movedBy = () =>
  screen.root.findAll(({ props }) => props.style?.top >= ANCHOR_TOP / 2)[0].props.style.top - ANCHOR_TOP;

beforeEach(() => {
  jest.useFakeTimers();
  render(list(ROWS));
  rest();
  scrollTo(500);
});

test("the rows in view stay put when one comes in above them", () => {
  screen.rerender(list(["New", ...ROWS]));
  rest();
  expect(movedBy()).toBe(100);
});

test("a row that came in while the list was at its top does not make the next scroll jump", () => {
  scrollTo(0);
  screen.rerender(list(["New", ...ROWS]));
  rest();
  scrollTo(40);
  expect(movedBy()).toBe(0);
});
