import { render, screen } from "@testing-library/react-native";

import { LevelCard } from "./LevelCard";

test.each([
  [0, "Broke", "100 to Snacker", 0],
  [99, "Broke", "1 to Snacker", 99],
  [100, "Snacker", "400 to Bargain Hunter", 0],
  [499, "Snacker", "1 to Bargain Hunter", 99],
  [500, "Bargain Hunter", "1,000 to Deal Scout", 0],
  [1499, "Bargain Hunter", "1 to Deal Scout", 99],
  [1500, "Deal Scout", "2,500 to Legend", 0],
  [3999, "Deal Scout", "1 to Legend", 99],
  [4000, "Legend", "Top level reached", 100],
])("%d points show as %s, %s", async (points, level, progress, percent) => {
  render(<LevelCard user={{ displayName: "Hungry Otter", points }} />);
  expect(await screen.findByText(level)).toBeOnTheScreen();
  expect(screen.getByText(`${points.toLocaleString("en-US")} points`)).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: progress })).toHaveAccessibilityValue({ now: percent });
});
