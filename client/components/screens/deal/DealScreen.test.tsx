import { screen } from "expo-router/testing-library";
import * as SMS from "expo-sms";
import { openBrowserAsync } from "expo-web-browser";
import { AccessibilityInfo, Animated, Linking, Modal, Platform, Share } from "react-native";

import { openApp, press, returnToApp, unlabelledControls } from "@/testing/app";
import { dealAt, seed } from "@/testing/server/seed";

let near;
beforeAll(async () => {
  near = await seed.campus();
});

async function openDeal(session?) {
  const [deal] = await seed.deals([dealAt(near, "Taco Spot", 3, { description: "Show your student card." })]);
  await openApp(`/deal/${deal.id}`, { near, session });
  return deal;
}

test("a link opens the deal, and a guest's vote leads to sign-in", async () => {
  await openDeal();
  expect(screen.getByRole("heading", { name: "Deal at Taco Spot" })).toBeOnTheScreen();
  expect(screen.getByText("Show your student card.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Still here" })).toHaveStyle({ minHeight: 48 });
  expect(unlabelledControls()).toEqual([]);
  await press("Still here");
  expect(screen).toHavePathname("/sign-in");
});

describe("voting", () => {
  test("a vote reaches the server and pays", async () => {
    const session = await seed.session();
    const deal = await openDeal(session);
    await press("Gone now");
    expect(screen.getByText("+10")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "10 points" })).toBeOnTheScreen();
    expect(screen.getByText(/^You voted Gone now/)).toBeOnTheScreen();
    expect((await seed.read(`/deals/${deal.id}`)).deal.goneCount).toBe(1);
  });

  test("the third Gone vote asks first, then removes the deal", async () => {
    const deal = await openDeal(await seed.session());
    await seed.vote(deal, "gone");
    await seed.vote(deal, "gone");
    await press("Gone now");
    expect(unlabelledControls()).toEqual([]);
    // A native modal on iOS could not be followed by another at once.
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 0 : 1);
    await press("Yes, remove it");
    expect(screen.getByText("This deal is over: 3 people voted it gone.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Still here" })).toBeDisabled();
  });

  test.each([
    ["springs in", false, 1],
    ["stands still under reduced motion", true, 0],
  ])("a new level is announced once, and %s", async (_, isReduced, springs) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);
    const spring = jest.spyOn(Animated, "spring");
    const session = await seed.session();
    await seed.deals(
      ["A", "B", "C"].map((name) => dealAt(near, name)),
      session.token,
    );
    for (const other of await seed.deals([dealAt(near, "D"), dealAt(near, "E")]))
      await seed.vote(other, "still", session.token);
    await openDeal(session);

    await press("Still here");
    expect(screen.getByRole("heading", { name: "You reached Snacker!" })).toBeOnTheScreen();
    const announced = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
    expect(announced.filter((text) => text === "You reached Snacker!")).toHaveLength(1);
    expect(spring).toHaveBeenCalledTimes(springs);
    await press("Keep scouting");
    expect(screen.queryByText("You reached Snacker!")).toBeNull();
  });
});

describe("handing over to the phone", () => {
  const messageFor = (deal) =>
    expect.stringMatching(`^Deal at Taco Spot at Taco Spot: http.*/deal/${deal.id}$`);

  test("Directions opens the phone's own maps at the named restaurant, and asks on return", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const { restaurant } = await openDeal(await seed.session());
    await press("Directions");
    const to = `${restaurant.lat},${restaurant.lng}`;
    expect(openURL.mock.calls).toEqual([
      [
        Platform.select({
          ios: `https://maps.apple.com/?ll=${to}&q=Taco%20Spot`,
          android: `geo:0,0?q=${to}(Taco%20Spot)`,
        }),
      ],
    ]);
    await returnToApp();
    await press("Yes, still here");
    expect(screen.getByText(/^You voted Still here/)).toBeOnTheScreen();
  });

  test("Share opens the system sheet with the deal and its link", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    const deal = await openDeal();
    await press("Share");
    expect(share).toHaveBeenCalledWith({ message: messageFor(deal) });
  });

  test("Text opens a message to nobody yet, or says that the device can't", async () => {
    const deal = await openDeal();
    jest.mocked(SMS.isAvailableAsync).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await press("Text");
    expect(screen.getByText(/can't send text messages/)).toBeOnTheScreen();
    await press("Text");
    expect(jest.mocked(SMS.sendSMSAsync).mock.calls).toEqual([[[], messageFor(deal)]]);
  });

  test("Menu opens in the in-app browser", async () => {
    const deal = await seed.officialDeal({ ...near, menuUrl: "https://diner.example/menu" });
    await openApp(`/deal/${deal.id}`);
    await press("Menu");
    expect(openBrowserAsync).toHaveBeenCalledWith("https://diner.example/menu");
  });
});
