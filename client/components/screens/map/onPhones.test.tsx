import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { searchAround } from "@/stores/searchLocation";
import { dealsOnMap, openApp, press, settle } from "@/testing/app";
import { pressBack } from "@/testing/phone/lifeCycle";
import { dealAt, seed } from "@/testing/server/seed";

beforeEach(async () => {
  const near = await seed.campus();
  await seed.deals([dealAt(near, "Taco Spot", 0, { title: "Cheap tacos" })]);
  await openApp("/", { near });
});

test("pins show after a jump to another city, whose end iOS never reports", async () => {
  const far = await seed.campus();
  await seed.deals([dealAt(far, "Noodle Bar"), dealAt(far, "Noodle Bar")]);
  act(() => void searchAround({ name: "Far", ...far }));
  await settle();
  await settle(1000);
  expect(dealsOnMap()).toBe(2);
});

if (Platform.OS === "android") {
  test("Back leaves a deal first, and then closes the card that it was opened from", async () => {
    fireEvent.press(screen.getByRole("button", { name: /^Taco Spot/ }));
    await settle(500);
    await press(/^Cheap tacos/, "link");
    act(pressBack);
    await settle(500);
    expect(screen).toHavePathname("/");
    expect(screen.getByLabelText("Deals at this pin")).toBeOnTheScreen();
    act(pressBack);
    await settle();
    expect(screen.queryByLabelText("Deals at this pin")).toBeNull();
  });
}
