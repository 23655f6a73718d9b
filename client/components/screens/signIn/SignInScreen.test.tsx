import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { googlePhoneClientIds } from "@/config";
import { useAccount } from "@/stores/account";
import { useDraft } from "@/stores/draft";
import {
  goTo,
  openApp,
  press,
  restartApp,
  settle,
  type,
  unlabelledControls,
  waitForPoll,
} from "@/testing/app";
import { keychain } from "@/testing/phone/keychain";
import { dealAt, seed } from "@/testing/server/seed";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  // It reads the app's manifest, which only a build has.
  createURL: (path: string) => `studentdeals://${path}`,
}));

const newEmail = () => `${randomUUID()}@school.example`;
const signedInAs = () => useAccount.getState().user?.email;

async function enterCode(email: string) {
  await type("Code", await seed.code(email));
  await press("Sign in with the code");
}

/** Opens a deal as a guest, and taps a vote. */
async function tapVote() {
  const near = await seed.campus();
  const [deal] = await seed.deals([dealAt(near, "Diner")]);
  await openApp(`/deal/${deal.id}`, { near });
  await press("Still here");
  return deal;
}

async function expectVoteToCount(deal: { id: string }) {
  expect(screen).toHavePathname(`/deal/${deal.id}`);
  await press("Still here");
  expect(screen.getByRole("button", { name: "10 points" })).toBeOnTheScreen();
}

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

test("the mail's code leads from a vote back to the deal, after a wrong try and a restart", async () => {
  const [deal, email] = [await tapVote(), newEmail()];
  await type("Email", email.toUpperCase());
  await press("Email me a link");
  expect(await seed.link(email)).toMatch(/&from=app$/);
  expect(screen.getByLabelText("Code").props).toMatchObject({
    autoComplete: "one-time-code",
    inputMode: "numeric",
  });
  await type("Code", [...(await seed.code(email))].map((digit) => 9 - Number(digit)).join(""));
  await press("Sign in with the code");
  expect(screen.getByRole("alert")).toHaveTextContent(/^That code isn't right/);

  await restartApp(`/deal/${deal.id}`);
  await press("Still here");
  await enterCode(email);
  await expectVoteToCount(deal);
});

test("Google's exchange leads from a vote back to the deal", async () => {
  const email = newEmail();
  const tokens = { access_token: "access", id_token: await seed.googleToken(email) };
  Object.assign(googlePhoneClientIds, { ios: "phone-client", android: "phone-client" });
  Object.defineProperty(globalThis, "fetch", {
    value: async () => ({ headers: new Map(), json: async () => tokens }),
  });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirect) => ({
    type: "success",
    url: `${redirect}?state=${new URL(url).searchParams.get("state")}&code=one-time`,
  }));
  const deal = await tapVote();
  await press("Continue with Google");
  expect(signedInAs()).toBe(email);
  await expectVoteToCount(deal);
});

test("a restaurant that gives a student's address is told so, and goes on with another", async () => {
  const [near, { user }, email] = [await seed.campus(), await seed.session(), newEmail()];
  const [{ restaurant }] = await seed.deals([dealAt(near, `Noodles ${Platform.OS}`)]);
  await openApp("/sign-in", { near });
  await press("Restaurant", "radio");
  await press(new RegExp(`^${restaurant.name}`));
  await type("Email", user.email);
  await press("Email me a link");
  await enterCode(user.email);
  expect(screen.getByText(new RegExp(`^${user.email} has a student account`))).toBeOnTheScreen();
  await press("Use another email");
  expect(signedInAs()).toBeUndefined();

  await type("Email", email);
  await press("Email me a link");
  await enterCode(email);
  expect(useAccount.getState().user).toMatchObject({ email, restaurantId: restaurant.id });

  // The owner comes back, and fills in the same form.
  await goTo("/settings");
  await press("Sign out");
  await press("Sign in");
  await press("Restaurant", "radio");
  await press(new RegExp(`^${restaurant.name}`));
  await type("Email", email);
  await press("Email me a link");
  await press("That account is mine");
  await enterCode(email);
  expect(signedInAs()).toBe(email);
});

test("a draft is erased only after a question, at sign-out and when another account follows an ended session", async () => {
  const [session, email] = [await seed.session(), newEmail()];
  await openApp("/post", { near: await seed.campus(), session });
  await type("Title", "Half-price pie");
  await goTo("/settings");
  await press("Sign out");
  expect(screen.getByText(new RegExp(`^${session.user.email} .* “Half-price pie”`))).toBeOnTheScreen();
  await press("Cancel");
  expect(signedInAs()).toBe(session.user.email);

  await seed.send("post", "/auth/sign-out", session.token);
  await waitForPoll();
  await press("Sign in");
  await type("Email", email);
  await press("Email me a link");
  await enterCode(email);
  expect(screen.getByText(new RegExp(`“Half-price pie” .* ${email}`))).toBeOnTheScreen();
  await press("Cancel");

  await type("Email", session.user.email);
  await press("Email me a link");
  await enterCode(session.user.email);
  expect(signedInAs()).toBe(session.user.email);
  expect(useDraft.getState().draft.values.title).toBe("Half-price pie");
});
