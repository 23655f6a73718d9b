import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { useAccount } from "@/stores/account";
import { openApp, press, restartApp, settle, type, unlabelledControls } from "@/testing/app";
import { keychain } from "@/testing/phone/keychain";
import { seed } from "@/testing/server/seed";

const inKeychain = () => JSON.stringify([...keychain]);

test("an email link signs in, and the token is kept in the secure store alone until sign-out", async () => {
  const email = `${randomUUID()}@school.example`;
  await openApp("/sign-in", { near: await seed.campus() });
  expect(unlabelledControls()).toEqual([]);
  await type("Email", email);
  await press("Email me a link");
  await restartApp(`/sign-in/link?token=${await seed.linkToken(email)}`);
  await press("Finish signing in");
  await settle(2000);

  const { token } = useAccount.getState();
  expect((await seed.read("/me", token)).user.email).toBe(email);
  expect(inKeychain()).toContain(token);
  const plainStorage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plainStorage).toContain("Campus");
  expect(plainStorage).not.toContain(token);

  await restartApp("/settings");
  expect(screen.getByRole("button", { name: "0 points" })).toBeOnTheScreen();
  await press("Sign out");
  expect(inKeychain()).not.toContain(token);
});

test("a second claimant is told that the restaurant is taken, and disputes it with a reason", async () => {
  const [campus, email] = [await seed.campus(), `${randomUUID()}@tacos.example`];
  const name = `Tacos ${Platform.OS}`;
  await seed.officialDeal({ name, ...campus });
  await openApp("/sign-in", { near: campus });
  await press("Restaurant", "radio");
  await type("Restaurant name", name);
  await press(new RegExp(`^${name}`));
  await type("Email", email);
  await press("Email me a link");
  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  await press("Email me a link");
  expect(screen.getByRole("alert")).toHaveTextContent(/^Your reason/);

  await type("Why is it yours?", "I hold the lease.");
  await press("Email me a link");
  await restartApp(`/sign-in/link?token=${await seed.linkToken(email)}`);
  await press("Finish signing in");
  const { claim } = await seed.read("/me/claim", useAccount.getState().token);
  expect(claim).toMatchObject({ state: "disputed", restaurant: { name } });
});
