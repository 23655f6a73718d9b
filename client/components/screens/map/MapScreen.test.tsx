import { act, fireEvent, screen, within } from "expo-router/testing-library";

import { storeDeals } from "@/stores/deals";
import { openApp, press, settle, unlabelledControls } from "@/testing/app";
import { map } from "@/testing/phone/maps";
import { requestsTo } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

const TACOS = "Taco Spot, Food, 2 deals";
const SPOKEN_TACOS = `${TACOS}: $2 tacos`;

const markers = () =>
  screen.getAllByTestId("marker").filter(({ props }) => props.accessibilityLabel !== "Search centre");
/** Without the offer, which follows the colon. */
const nameOf = ({ props }) => props.accessibilityLabel.split(":")[0];
const labels = () => markers().map(nameOf).sort();
const marker = (label: string) => markers().find((one) => nameOf(one) === label);

async function tap(label: string) {
  fireEvent.press(marker(label));
  await settle(500);
}

function panBy(degrees: number) {
  map.region = { ...map.region, longitude: map.region.longitude + degrees };
  fireEvent(screen.getByTestId("map"), "regionChangeComplete", map.region);
}

let near;
let tacos;

beforeAll(async () => {
  near = await seed.campus();
  [tacos] = await seed.deals([
    dealAt(near, "Taco Spot", -30, { title: "Taco Tuesday, $2 tacos" }),
    dealAt(near, "Taco Spot", -30),
    // Two blocks apart: one cluster, until the map zooms in.
    dealAt(near, "Bean There", 30, { category: "coffee" }),
    dealAt(near, "Noodle Bar", 32),
    dealAt(near, "Noodle Bar", 32),
    // A food court, which no zoom can split.
    ...["Wok", "Sub", "Pie", "Pho"].map((name) => dealAt(near, name)),
  ]);
});

beforeEach(() => openApp("/", { near }));

test("pins show their best offer and count, and clusters count deals", () => {
  expect(labels()).toEqual(["Cluster of 3 deals", "Cluster of 4 deals", TACOS]);
  expect(within(marker(TACOS)).getByText("2")).toBeOnTheScreen();
  expect(within(screen.getByRole("button", { name: SPOKEN_TACOS })).getByText("$2 tacos")).toBeOnTheScreen();
  expect(screen.getByTestId("circle").props.radius).toBeCloseTo(8046.72);
  expect(unlabelledControls()).toEqual([]);
});

test("a map that opens on the whole radius asks for its pins once, with no box", async () => {
  await settle(1000);
  expect(requestsTo("/deals/pins").map(({ searchParams }) => searchParams.has("bbox"))).toEqual([false]);
});

test("the card of an empty search stays in place while other deals change", async () => {
  await press("Dessert", "checkbox");
  await settle(1000);
  const button = screen.getByRole("button", { name: "Clear filters" });
  act(() => storeDeals([{ ...tacos, goneCount: 1 }]));
  await settle();
  expect(button).toBeOnTheScreen();
});

test("a tap on a cluster zooms in until it splits", async () => {
  await tap("Cluster of 3 deals");
  expect(labels()).toEqual(
    expect.arrayContaining(["Bean There, Coffee, 1 deal", "Noodle Bar, Food, 2 deals"]),
  );
});

test("a cluster that cannot split opens the deals of its places", async () => {
  await tap("Cluster of 4 deals");
  expect(screen.getByText("4 places here")).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: /^Deal at Pho/ })).toBeOnTheScreen();
});

test("a pin opens its card, which leads to the deal", async () => {
  await tap(TACOS);
  expect(within(screen.getByLabelText("Deals at this pin")).getAllByTestId("deal-card")).toHaveLength(2);
  expect(unlabelledControls()).toEqual([]);
  await press(/^Taco Tuesday/, "link");
  expect(screen).toHavePathname(`/deal/${tacos.id}`);
});

test("a tap on the map closes the card, but a marker's own tap does not", async () => {
  await tap(TACOS);
  fireEvent.press(screen.getByTestId("map"), { nativeEvent: { action: "marker-press" } });
  expect(screen.getByLabelText("Deals at this pin")).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId("map"), { nativeEvent: {} });
  expect(screen.queryByLabelText("Deals at this pin")).toBeNull();
});

test("the region is uncontrolled, and a pan asks once, 500 ms after it ends", async () => {
  await settle(1000);
  const before = requestsTo("/deals/pins").length;
  const { initialRegion } = screen.getByTestId("map").props;
  panBy(0.03);
  await settle(200);
  panBy(0.03);
  const panned = map.region;
  await settle(400);
  expect(requestsTo("/deals/pins")).toHaveLength(before);
  expect(labels()).toContain(TACOS);

  await settle(100);
  await settle(5000);
  expect(requestsTo("/deals/pins")).toHaveLength(before + 1);
  expect(map.region).toBe(panned);
  expect(screen.getByTestId("map").props).not.toHaveProperty("region");
  expect(screen.getByTestId("map").props.initialRegion).toBe(initialRegion);
});

test("markers outlast a pan and a refresh, and stop tracking their views once drawn", async () => {
  const tracked = () => markers().filter(({ props }) => props.tracksViewChanges);
  expect(tracked()).toHaveLength(3);
  await settle(500);
  expect(tracked()).toHaveLength(0);

  map.redrawn = [];
  panBy(0.01);
  await settle(20_000);
  expect(markers()).toHaveLength(3);
  expect(tracked()).toHaveLength(0);
  expect(map.redrawn).toEqual([]);
});

test("a marker whose look changes is drawn again, whole", async () => {
  await settle(500);
  map.redrawn = [];
  await tap(TACOS);
  expect([...new Set(map.redrawn)]).toEqual([SPOKEN_TACOS]);
  expect(screen.getByRole("button", { name: SPOKEN_TACOS }).props.collapsable).toBe(false);
});

test("zooming out never asks for more than the world", async () => {
  for (let step = 0; step < 12; step++) fireEvent.press(screen.getByRole("button", { name: "Zoom out" }));
  await settle(500);
  expect(map.region.longitudeDelta).toBeGreaterThan(90);
  expect(map.region.longitudeDelta).toBeLessThan(360);
});

describe("while the map is still moving", () => {
  const zoomIn = () => fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
  const glideTo = (region) => fireEvent(screen.getByTestId("map"), "regionChange", region);
  beforeEach(() => void (map.staysUnderWay = true));
  afterEach(() => void (map.staysUnderWay = false));

  test("each tap on a zoom button counts", () => {
    const start = map.region;
    zoomIn();
    glideTo({ ...start, longitudeDelta: start.longitudeDelta * 0.95 });
    zoomIn();
    expect(start.longitudeDelta / map.region.longitudeDelta).toBeCloseTo(4);
  });

  test("a zoom keeps the pan", () => {
    const longitude = map.region.longitude + 0.1;
    glideTo({ ...map.region, longitude });
    zoomIn();
    expect(map.region.longitude).toBeCloseTo(longitude, 5);
  });

  test("a zoom keeps a new radius's view", async () => {
    await press("1 mile", "radio");
    const { longitudeDelta } = map.region;
    zoomIn();
    expect(longitudeDelta / map.region.longitudeDelta).toBeCloseTo(2);
  });

  test("Search this area takes the area in view", async () => {
    panBy(0.1);
    const longitude = map.region.longitude + 0.1;
    glideTo({ ...map.region, longitude });
    await press("Search this area");
    expect(screen.getByTestId("circle").props.center.longitude).toBeCloseTo(longitude, 2);
  });
});
