import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import * as Location from "expo-location";
import { screen } from "expo-router/testing-library";

import { openApp, press, restartApp, type, unlabelledControls } from "@/testing/app";
import { eraseFiles } from "@/testing/phone/files";
import { network } from "@/testing/phone/network";
import { choosePhoto, keptPhoto, picture } from "@/testing/phone/photos";
import { seed } from "@/testing/server/seed";
import { wallClockAt } from "@/utils/scheduleForm";

let near;
let session;
beforeEach(async () => {
  [near, session] = [await seed.campus(), await seed.session()];
  await openApp("/post", { near, session });
});

async function imAtTheRestaurant(accuracy = 10) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status: "granted" });
  const coords = { latitude: near.lat, longitude: near.lng, accuracy };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords, timestamp: Date.now() });
  await press("I'm at the restaurant");
}

const price = () => screen.getByLabelText("Price (optional)");

test("the price follows the title until it is corrected or cleared", async () => {
  await type("Title", "$2 tacos");
  expect(price()).toHaveDisplayValue("$2");
  await type("Price (optional)", "2.50");
  await type("Title", "$3 tacos");
  expect(price()).toHaveDisplayValue("2.50");
  await press(/^Title says \$3/);
  await type("Title", "75¢ wings");
  expect(price()).toHaveDisplayValue("75¢");
  await press("Clear the price");
  await type("Title", "80¢ wings");
  expect(price()).toHaveDisplayValue("");
});

test("an approximate location opens the pin placer, and sets no position by itself", async () => {
  await type("Restaurant name", "Dumpling Den");
  await imAtTheRestaurant(2000);
  expect(screen.getByText(/^Your location is only approximate/)).toBeOnTheScreen();
  await press("Cancel");
  expect(screen.queryByText(/^Position set/)).toBeNull();

  await imAtTheRestaurant(2000);
  await press("Use this spot");
  expect(screen.getByText(/^Position set/)).toBeOnTheScreen();
});

test("a draft and its photo outlast a failed post, a restart and an emptied cache", async () => {
  await choosePhoto();
  await type("Restaurant name", "Dumpling Den");
  await imAtTheRestaurant();
  expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
  expect(unlabelledControls()).toEqual([]);
  network.isUp = false;
  await press("Post deal");
  expect(screen.getByText(/^Can't reach the server/)).toBeOnTheScreen();

  network.isUp = true;
  eraseFiles("cache");
  await restartApp("/post");
  await press("Post deal");
  expect(screen.getByRole("heading", { name: "Food deal at Dumpling Den" })).toBeOnTheScreen();
  expect(screen.getByText("+25")).toBeOnTheScreen();
  expect(await keptPhoto()).toBeNull();
});

test("the cache can be emptied while the form is open", async () => {
  await choosePhoto();
  await type("Restaurant name", "Dumpling Den");
  await imAtTheRestaurant();
  eraseFiles("cache");
  await press("Post deal");
  expect(screen.getByRole("heading", { name: "Food deal at Dumpling Den" })).toBeOnTheScreen();
});

test("a draft of the first release opens whole", async () => {
  const expiresAt = new Date(2099, 0, 5, 1, 30).toISOString();
  const content = { category: "coffee", title: "$1 drip", description: "Bring a mug." };
  const hours = { days: [1, 3], from: "07:30", to: "10:00" };
  const restaurant = { name: "Bean Bar", id: null, position: near, address: "1 Main St" };
  const values = { ...content, hours, expiresAt, restaurant, photoUri: "file:///gone.jpg" };
  const draft = { ownerId: session.user.id, values, idempotencyKey: "unanswered", photoKey: null };
  await AsyncStorage.setItem("draft", JSON.stringify({ state: { draft }, version: 1 }));
  new File(Paths.document, "draft-photo.jpg").write(await picture().jpeg().toBuffer());

  await restartApp("/post");
  await press("Post deal");
  const [deal] = (await seed.read("/me/deals", session.token)).deals;
  expect(deal).toMatchObject({
    ...content,
    hours,
    priceCents: 100,
    restaurant: { name: "Bean Bar", address: "1 Main St" },
  });
  expect(wallClockAt(Date.parse(deal.expiresAt), deal.restaurant.timeZone)).toBe("2099-01-05T01:30");
});
