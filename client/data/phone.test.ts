import AsyncStorage from "@react-native-async-storage/async-storage";
import { openURL } from "expo-linking";
import { act, screen } from "expo-router/testing-library";

import { hideDeal } from "@/actions/marks";
import { useAccount } from "@/stores/account";
import { useSearchLocation } from "@/stores/searchLocation";
import {
  closeApp,
  dealsOnMap,
  openApp,
  press,
  restartApp,
  returnToApp,
  settle,
  waitForPoll,
} from "@/testing/app";
import { keychain } from "@/testing/phone/keychain";
import { switchLocationOff } from "@/testing/phone/location";
import { network } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

test("a sign-in outlasts a restart, but not a reinstall that leaves the keychain", async () => {
  const session = await seed.session();
  await openApp("/about", { session });
  await restartApp("/about");
  expect(useAccount.getState().token).toBe(session.token);

  await closeApp();
  await AsyncStorage.clear();
  expect(keychain.get("account")).toContain(session.token);
  await openApp("/about");
  expect(useAccount.getState().token).toBeNull();
  expect([...keychain.values()].join()).not.toContain(session.token);
});

test("only a tap offers to turn location on, so refusing does not bring the offer back", async () => {
  const phone = switchLocationOff();
  useSearchLocation.setState({ device: { ...(await seed.campus()), at: 0 } });
  await openApp("/");
  await returnToApp();
  expect(phone.dialogsShown).toBe(0);
  await press("Near me");
  await settle(200);
  await settle(200);
  expect(phone.dialogsShown).toBe(1);
});

test("an account's unchanged poll costs a 304, and a changed one shows", async () => {
  const near = await seed.campus();
  await seed.deals([dealAt(near, "Taco Spot", 0)]);
  await openApp("/", { near, session: await seed.session() });
  await waitForPoll();
  await waitForPoll();
  expect(network.requests.findLast(({ url }) => url.includes("/deals/pins")).status).toBe(304);
  expect(dealsOnMap()).toBe(1);
  await seed.deals([dealAt(near, "Taco Spot", 0, { title: "Another" })]);
  await waitForPoll();
  expect(dealsOnMap()).toBe(2);
});

test("a busy server is not called offline, is left alone until its Retry-After, and loses no hide", async () => {
  const near = await seed.campus();
  const [first] = await seed.deals([
    dealAt(near, "Taco Spot", 0),
    dealAt(near, "Taco Spot", 0, { title: "Another" }),
  ]);
  await openApp("/", { near, session: await seed.session() });

  network.isBusy = true;
  await waitForPoll();
  expect(screen.queryByText("Offline")).toBeNull();
  expect(dealsOnMap()).toBe(2);
  act(() => hideDeal(first));
  await settle();

  network.isBusy = false;
  const sent = network.requests.length;
  await waitForPoll();
  expect(network.requests.slice(sent)).toEqual([]);
  await waitForPoll();
  expect(network.requests.slice(sent)).toContainEqual({
    method: "POST",
    url: expect.stringMatching(/hides$/),
    status: 204,
  });
  expect(dealsOnMap()).toBe(1);
  expect(screen.queryByText(/very busy/)).toBeNull();
});

test("the privacy page writes to the operator", async () => {
  await openApp("/about");
  expect(screen.getByText(/help@example\.edu/)).toBeOnTheScreen();
  await press("Write to us");
  expect(openURL).toHaveBeenCalledWith("mailto:help@example.edu");
});
