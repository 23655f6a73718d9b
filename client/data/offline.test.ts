import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";

import { storeDeals, useDealStore } from "@/stores/deals";
import { loadDeals, writeDeals } from "@/stores/dealStorage";
import { addChange } from "@/stores/marks";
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
  waitForPoll,
} from "@/testing/app";
import { aDeal, aRestaurant } from "@/testing/fixtures";
import { network } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

let near;
let spammer;
let session;

beforeAll(async () => {
  [near, spammer] = [await seed.campus(), await seed.session()];
  await seed.deals([
    dealAt(near, "Far Diner", 120, { title: "Pie" }),
    dealAt(near, "Noodle Bar", -10, { title: "Ramen" }),
    dealAt(near, "Bean There", 40, { title: "Latte", category: "coffee" }),
  ]);
});
beforeEach(async () => (session = await seed.session()));

async function open(url: string, centre = near) {
  await openApp(url, { near: centre, session });
  await letAppCatchUp();
}

async function restartOffline(url: string) {
  await letAppCatchUp();
  network.isUp = false;
  await restartApp(url);
}

test("the map's poll brings the copy a deal that took another's place", async () => {
  const [campus, { token }] = [await seed.campus(), spammer];
  const [ended] = await seed.deals([dealAt(campus, "Taqueria", 10, { title: "$2 tacos" })], token);
  await open("/", campus);
  await seed.send("delete", `/deals/${ended.id}`, token, {});
  await seed.deals([dealAt(campus, "Taqueria", 10, { title: "$5 burritos" })], token);
  await waitForPoll();
  await restartOffline("/list");
  expect(shownTitles()).toEqual(["$5 burritos"]);
});

test("whatever was last typed, a restart offline has the area's deals, and search and chips work on them", async () => {
  await openApp("/", { near });
  for (const typed of ["r", "ra", "ram", "rame", "ramen"]) await type("Search deals or places", typed);
  await restartOffline("/");
  expect(dealsOnMap()).toBe(2);

  await goTo("/list");
  expect(shownTitles()).toEqual(["Latte", "Ramen"]);
  await type("Search deals or places", "latte");
  expect(shownTitles()).toEqual(["Latte"]);
  await press("Food", "checkbox");
  expect(shownTitles()).toEqual([]);
  expect(screen.queryByText("That didn't load")).toBeNull();
});

test("a wider radius and Nearest first outlast a restart offline, but not a day", async () => {
  await open("/list");
  await press("10 miles", "radio");
  await press(/^Nearest/, "radio");
  await restartOffline("/list");
  expect(shownTitles()).toEqual(["Ramen", "Latte", "Pie"]);

  const stored = JSON.parse(await AsyncStorage.getItem("search"));
  stored.state.storedAt -= 24 * 3_600_000;
  await AsyncStorage.setItem("search", JSON.stringify(stored));
  await restartApp("/list");
  expect(shownTitles()).toEqual(["Latte", "Ramen"]);
});

test("offline, a pin opens whose deals no list had loaded", async () => {
  const dense = await seed.campus();
  await seed.deals([
    dealAt(dense, "Old Grill", -40),
    ...Array.from({ length: 21 }, (_, index) => dealAt(dense, `Stall ${index}`, 40)),
  ]);
  await open("/", dense);
  await restartOffline("/");
  fireEvent.press(
    screen.getAllByTestId("marker").find(({ props }) => /Old Grill/.test(props.accessibilityLabel)),
  );
  await settle(500);
  await press(/^Deal at Old Grill/, "link");
  expect(screen.getByRole("button", { name: "Directions" })).toBeOnTheScreen();
});

test("what was hidden or blocked on another device is listed offline, and comes back when undone", async () => {
  const campus = await seed.campus();
  const [hidden] = await seed.deals([dealAt(campus, "Soup Stop", 0, { title: "Soup" })]);
  await seed.deals([dealAt(campus, "Spam Hut", 30, { title: "Spam" })], spammer.token);
  await seed.send("post", "/hides", session.token, { dealId: hidden.id });
  await seed.send("post", "/blocks", session.token, { userId: spammer.user.id });
  await open("/list", campus);
  expect(shownTitles()).toEqual([]);

  await restartOffline("/settings/hidden");
  await press("Unhide Soup");
  expect(screen.getByText("The deal is back.")).toBeOnTheScreen();
  await goTo("/settings/blocked");
  await press(`Unblock ${spammer.user.displayName}`);
  await goTo("/list");
  expect(shownTitles()).toEqual(["Spam", "Soup"]);
});

test("a hide made online is undone offline", async () => {
  await open("/list");
  await chooseFromMenu("Latte", "Hide this deal");
  expect(shownTitles()).toEqual(["Ramen"]);
  network.isUp = false;
  await press("Undo");
  expect(shownTitles()).toEqual(["Latte", "Ramen"]);
});

test("offline, blocking a poster takes all of their deals off the map", async () => {
  const campus = await seed.campus();
  const spam = await seed.deals(
    Array.from({ length: 7 }, (_, index) => dealAt(campus, `Hut ${index}`, 5 * index)),
    spammer.token,
  );
  await seed.deals([dealAt(campus, "Soup Stop", -20)]);
  await open("/", campus);
  expect(dealsOnMap()).toBe(8);
  network.isUp = false;
  await goTo(`/deal/${spam[0].id}`);
  await press("Block poster");
  await press("Block");
  expect(dealsOnMap()).toBe(1);
});

test("a Wi-Fi login page that answers with 200 counts as offline, and loses no mark", async () => {
  await open("/list");
  network.isCaptive = true;
  await waitForPoll();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  await chooseFromMenu("Latte", "Hide this deal");
  await settle(3000);
  expect(screen.getByText("Offline")).toBeOnTheScreen();

  network.isCaptive = false;
  await settle(3000);
  expect(screen.queryByText("Offline")).toBeNull();
  expect((await seed.read("/hides", session.token)).deals).toMatchObject([{ title: "Latte" }]);
});

test("the largest deals fit what Android can read, and the saved and the area's are kept before the rest", async () => {
  const text = (length: number) => "🌮".repeat(length);
  const largest = (id: number, lat: number) =>
    aDeal({
      id: String(id),
      title: text(80),
      description: text(500),
      restaurant: {
        ...aRestaurant(String(id), lat),
        name: text(120),
        address: text(200),
        menuUrl: "a".repeat(500),
      },
    });
  storeDeals(Array.from({ length: 4000 }, (_, id) => largest(id, id >= 1 && id <= 1000 ? 42 : 10)));
  useDealStore.setState({ area: { lat: 42, lng: -83, miles: 5 } });
  addChange({ kind: "save", id: "0", on: true }, true);
  await writeDeals();

  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...values.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
  await loadDeals();
  const kept = [...useDealStore.getState().deals.keys()].map(Number);
  expect(kept.filter((id) => id <= 1000)).toHaveLength(1001);
  expect([kept.length, kept.at(-1)]).toEqual([2400, 3999]);
});
