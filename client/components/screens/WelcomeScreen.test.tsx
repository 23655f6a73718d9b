import * as Location from "expo-location";
import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { openApp, press, settle, type, unlabelledControls } from "@/testing/app";
import { requestsTo } from "@/testing/phone/network";

const location = jest.mocked(Location);
const positionAt = (latitude: number) => ({ coords: { latitude, longitude: 7 }, timestamp: Date.now() });
const searchedLatitude = () => requestsTo("/deals/pins").at(-1)?.searchParams.get("lat");

beforeEach(async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  await openApp("/");
});

test("says why before it asks, then takes the last known position without waiting", async () => {
  expect(screen).toHavePathname("/welcome");
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(unlabelledControls()).toEqual([]);
  location.getLastKnownPositionAsync.mockResolvedValue(positionAt(11));
  await press("Use my location");
  expect(screen).toHavePathname("/");
  expect(searchedLatitude()).toBe("11");
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("with no last known position, it takes a fresh one", async () => {
  location.getCurrentPositionAsync.mockResolvedValue(positionAt(12));
  await press("Use my location");
  expect(searchedLatitude()).toBe("12");
});

test("a position that never comes gives way to typing a town", async () => {
  await press("Use my location");
  await settle(9000);
  expect(screen.queryByText(/found in time/)).toBeNull();
  await settle(1000);
  expect(screen.getByText(/found in time\. Type a city or ZIP code instead/)).toBeOnTheScreen();

  await type("City or ZIP code", "ann arbor mi");
  await press(/^Ann Arbor, MI/);
  expect(screen.getByText("Near Ann Arbor, MI")).toBeOnTheScreen();
});

test("a refusal says how to allow location, and reads no position", async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
  await press("Use my location");
  expect(screen.getByText(/^Location is switched off.*To allow it, open Settings/)).toBeOnTheScreen();
  expect(location.getLastKnownPositionAsync).not.toHaveBeenCalled();
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();
});

test("Enter goes to a town that the text names, but not to one that merely starts with it", async () => {
  async function enter(text: string) {
    await type("City or ZIP code", text);
    fireEvent(screen.getByLabelText("City or ZIP code"), "submitEditing");
    await settle(500);
  }
  await enter("MIT");
  expect(screen).toHavePathname("/welcome");
  expect(screen.getByText(/^No place has exactly that name/)).toBeOnTheScreen();
  expect(screen.getByText("Mitchell, SD")).toBeOnTheScreen();
  await enter("UC Berkeley");
  expect(screen.getByText("Near Berkeley, CA")).toBeOnTheScreen();
});
