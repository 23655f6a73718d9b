import { fireEvent, screen } from "expo-router/testing-library";

import { openApp, press, settle, unlabelledControls } from "@/testing/app";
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
  expect(screen.getByText(/^No .*deals/)).toBeOnTheScreen();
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
