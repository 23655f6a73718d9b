import { ALL_DAY, minuteOfWeek, MINUTES_PER_DAY } from "@student-deals/shared/rules/hours";
import { DAY_NAMES } from "@student-deals/shared/rules/scheduleText";
import { fireEvent, screen } from "expo-router/testing-library";

import { palette } from "@/config";
import {
  chooseFromMenu,
  dealsOnMap,
  goTo,
  letAppCatchUp,
  openApp,
  press,
  restartApp,
  settle,
  shownTitles,
  type,
  unlabelledControls,
} from "@/testing/app";
import { network, requestsTo } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

const titles = () =>
  screen
    .queryAllByRole("link", { name: /^Deal at/ })
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);

async function openList(options = {}) {
  const near = await seed.campus();
  const deals = await seed.deals([
    dealAt(near, "Taco Spot", 1),
    dealAt(near, "Bean There", 30, { category: "coffee" }),
    dealAt(near, "Far Diner", 120),
  ]);
  await openApp("/list", { near, ...options });
  return { near, deals };
}

test("lists the deals in the radius, newest first, and a row opens its deal", async () => {
  const { deals } = await openList();
  expect(titles()).toEqual(["Deal at Bean There", "Deal at Taco Spot"]);
  expect(screen.getByText(/^2\.1 mi/)).toBeOnTheScreen();
  expect(unlabelledControls()).toEqual([]);

  await press(/^Deal at Taco Spot/, "link");
  expect(screen).toHavePathname(`/deal/${deals[0].id}`);
});

test("the radius and the chips narrow the list, down to the empty state", async () => {
  await openList();
  await press("10 miles", "radio");
  expect(titles()).toHaveLength(3);
  await press("Coffee", "checkbox");
  expect(titles()).toEqual(["Deal at Bean There"]);
  await press("1 mile", "radio");
  expect(titles()).toEqual([]);
  expect(screen.getByText("Nothing matches Coffee within 1 mile")).toBeOnTheScreen();
});

test("pulling down fetches new deals", async () => {
  const { near } = await openList();
  await seed.deals([dealAt(near, "Noodle Bar", 5)]);
  fireEvent(screen.getAllByTestId("deal-card")[0], "refresh");
  await settle();
  expect(titles()).toContain("Deal at Noodle Bar");
});

test("offline, the list stays under a banner that leaves by itself", async () => {
  await openList();
  network.isUp = false;
  await press("Refresh");
  expect(screen.getByText(/Offline/)).toBeOnTheScreen();
  expect(titles()).toHaveLength(2);

  network.isUp = true;
  await settle(3000);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test("no query carries more than three decimals of the position", async () => {
  await openApp("/list", { near: { lat: 12.3456789, lng: -45.6789123 } });
  const [{ searchParams }] = requestsTo("/deals");
  expect([searchParams.get("lat"), searchParams.get("lng")]).toEqual(["12.346", "-45.679"]);
});

describe("a week of specials", () => {
  const SEARCH = "Search deals or places";
  let near, lager, laterDay;

  beforeAll(async () => {
    near = await seed.campus();
    const [{ restaurant }] = await seed.deals([dealAt(near, "Deli", 1, { title: "$9 ramen" })]);
    const day = (Math.floor(minuteOfWeek(Date.now(), restaurant.timeZone) / MINUTES_PER_DAY) + 3) % 7;
    laterDay = DAY_NAMES[day];
    [lager] = await seed.deals([
      dealAt(near, "Pub", 20, { title: "$1 lager", category: "alcohol" }),
      dealAt(near, "Pub", 20, { title: "$6 wings and beer", category: "alcohol", alsoCategory: "food" }),
      dealAt(near, "Cantina", -20, { title: "$2 tacos", hours: { days: [day], ...ALL_DAY } }),
    ]);
  });
  beforeEach(async () => {
    await openApp("/list", { near });
    await letAppCatchUp();
  });

  test("When and Price take two taps each, or an amount, and work offline", async () => {
    network.isUp = false;
    await press("Cheapest first", "radio");
    await press("Price");
    await press("$5", "radio");
    expect(shownTitles()).toEqual(["$1 lager", "$2 tacos"]);
    await press("When");
    await press("Today", "radio");
    expect(shownTitles()).toEqual(["$1 lager"]);

    await press("Price: Up to $5");
    await type("Or up to", "eight-ish");
    await press("Apply");
    expect(screen.getByText("Type an amount, such as 8 or 7.50.")).toBeOnTheScreen();
    await type("Or up to", "$8");
    await press("Apply");
    await press("When: Today");
    await press(laterDay, "radio");
    expect(shownTitles()).toEqual(["$1 lager", "$6 wings and beer", "$2 tacos"]);
  });

  test("a typed price is a chip, and a search that finds nothing shows the part that does", async () => {
    await type(SEARCH, "ramen under $5");
    expect(screen.getByText("Nothing matches “ramen under $5”. Showing “ramen”.")).toBeOnTheScreen();
    expect(shownTitles()).toEqual(["$9 ramen"]);
    expect(screen.getByText("Up to $5")).toHaveStyle({ color: palette.ink });
    await press("Remove Up to $5");
    expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue("ramen");
    expect(screen.queryByText(/^Nothing matches/)).toBeNull();

    await press("Coffee", "checkbox");
    expect(screen.getByText("Nothing matches “ramen” + Coffee within 5 miles")).toBeOnTheScreen();
    await press("Without Coffee: 1 deal");
    expect(shownTitles()).toEqual(["$9 ramen"]);
  });

  test("the Stash has what is on today first, and Hide alcohol holds everywhere, offline and after a restart", async () => {
    for (const title of ["$1 lager", "$9 ramen", "$2 tacos"]) await chooseFromMenu(title, "Save to Stash");
    await goTo("/stash");
    expect(shownTitles()).toEqual(["$9 ramen", "$1 lager", "$2 tacos"]);
    await goTo("/settings");
    fireEvent(screen.getByLabelText("Hide alcohol"), "valueChange", true);
    await letAppCatchUp();

    network.isUp = false;
    await restartApp("/stash");
    expect(shownTitles()).toEqual(["$9 ramen", "$2 tacos"]);
    await goTo("/list");
    expect(shownTitles()).toEqual(["$2 tacos", "$6 wings and beer", "$9 ramen"]);
    expect(screen.queryByRole("checkbox", { name: "Alcohol" })).toBeNull();
    await goTo("/");
    expect(dealsOnMap()).toBe(3);
    expect(screen.getByRole("button", { name: /^Pub, Food, 1 deal: \$6 wings/ })).toBeOnTheScreen();
    await goTo(`/restaurant/${lager.restaurant.id}`);
    expect(shownTitles()).toEqual(["$6 wings and beer"]);
    await goTo(`/deal/${lager.id}`);
    expect(screen.getByText("This deal is only alcohol")).toBeOnTheScreen();
  });
});
