import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "expo-router/testing-library";

import { beginSession } from "@/actions/account";
import {
  chooseFromMenu,
  goTo,
  letAppCatchUp,
  openApp,
  press,
  settle,
  shownTitles,
  type,
  waitForPoll,
} from "@/testing/app";
import { keychain } from "@/testing/phone/keychain";
import { network } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

let near;
let session;
let otherDevice;
let deals;

beforeEach(async () => {
  [near, session] = [await seed.campus(), await seed.session()];
  otherDevice = await seed.session(session.user.email);
  const titles = ["Soup", "Salad", "Pie"];
  deals = await seed.deals(titles.map((title) => dealAt(near, "Diner", 0, { title })));
});

const setUser = (columns: string) =>
  seed.query(`update users set ${columns} where id = '${session.user.id}'`);
const savedOnServer = async () =>
  (await seed.read("/favorites", otherDevice.token)).deals.map(({ title }) => title);

async function signIn(as) {
  await act(() => beginSession(as));
  await settle();
}

test("points earned on another device show at once on Profile, and its level is not celebrated again", async () => {
  await setUser("points = 85");
  await openApp("/list", { near, session });
  for (const deal of deals.slice(0, 2)) await seed.vote(deal, "still", otherDevice.token);
  await seed.send("post", "/me/celebrations", otherDevice.token);
  await goTo("/profile");
  expect(screen.getByRole("button", { name: "105 points" })).toBeOnTheScreen();
  expect(screen.getByText("395 to Bargain Hunter")).toBeOnTheScreen();
  expect(screen.queryByText(/^You reached/)).toBeNull();
});

test("the app lets you act again when a suspension is lifted, and when the daily limit frees up", async () => {
  await setUser("suspended_at = created_at");
  await seed.query(`insert into daily_uses (user_id, kind, created_at)
    select '${session.user.id}', 'votes', '${session.user.createdAt}' from generate_series(1, 50)`);
  await openApp(`/deal/${deals[0].id}`, { near, session });
  expect(screen.getByText(/^Your account is suspended/)).toBeOnTheScreen();

  await setUser("suspended_at = null");
  await waitForPoll();
  expect(screen.getByText(/^You've used all 50/)).toBeOnTheScreen();
  await seed.query(`delete from daily_uses where user_id = '${session.user.id}'`);
  await waitForPoll();
  await press("Still here");
  expect(screen.getByRole("button", { name: "10 points" })).toBeOnTheScreen();
});

test("a guest who signs in from Stash sees the account's saves too, last saved first", async () => {
  await seed.send("put", `/favorites/${deals[1].id}`, otherDevice.token);
  await openApp("/list", { near });
  for (const title of ["Pie", "Soup"]) await chooseFromMenu(title, "Save to Stash");
  await goTo("/stash");
  await signIn(session);
  expect(shownTitles()).toEqual(["Soup", "Pie", "Salad"]);
  expect(await savedOnServer()).toEqual(["Soup", "Pie", "Salad"]);
});

test("a deal that is unsaved after the session ended stays unsaved at the next sign-in", async () => {
  for (const { id } of deals) await seed.send("put", `/favorites/${id}`, session.token);
  await openApp("/stash", { near, session });
  await seed.send("post", "/auth/sign-out", session.token);
  await waitForPoll();
  await chooseFromMenu("Salad", "Remove from Stash");
  await signIn(otherDevice);
  expect(shownTitles()).toEqual(["Pie", "Soup"]);
  expect(await savedOnServer()).toEqual(["Pie", "Soup"]);
});

test("signing out clears the search, the chips, the radius and the order", async () => {
  await openApp("/list", { near, session });
  await type("Search deals or places", "soup");
  await press("Coffee", "checkbox");
  await press("25 miles", "radio");
  await press(/^Nearest/, "radio");
  await goTo("/settings");
  await press("Sign out");
  await signIn(await seed.session());
  await goTo("/list");
  expect(shownTitles()).toEqual(["Pie", "Salad", "Soup"]);
  expect(screen.getByLabelText("Search deals or places").props.value).toBe("");
  for (const name of ["5 miles", /^Newest/]) expect(screen.getByRole("radio", { name })).toBeChecked();
});

test.each([
  ["on another device", () => seed.send("delete", "/me", otherDevice.token)],
  [
    "here, with the answer lost",
    async () => {
      await goTo("/settings/delete-account");
      await type("Type DELETE to confirm", "DELETE");
      network.losesAnswers = true;
      await press("Delete my account");
      network.losesAnswers = false;
    },
  ],
])("an account that is deleted %s takes its Stash and settings off the device", async (_, deleteAccount) => {
  await seed.send("put", `/favorites/${deals[0].id}`, session.token);
  await openApp("/settings", { near, session });
  await press("25 miles", "radio");
  await deleteAccount();
  await waitForPoll();
  await goTo("/stash");
  expect(screen.getByText("Nothing in your Stash")).toBeOnTheScreen();
  await goTo("/settings");
  expect(screen.getByRole("radio", { name: "5 miles" })).toBeChecked();

  await letAppCatchUp();
  const stored = JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    [...keychain],
  ]);
  expect(stored).not.toMatch(new RegExp(`${session.user.id}|${session.user.email}|Soup`));
});

test("after a vote's answer is lost, the screen shows the vote, and the same button casts a new one", async () => {
  const [deal] = deals;
  await openApp(`/deal/${deal.id}`, { near, session });
  network.losesAnswers = true;
  await press("Gone now");
  network.losesAnswers = false;
  await settle(3000);
  expect(screen.getByRole("button", { name: "10 points" })).toBeOnTheScreen();

  await seed.vote(deal, "still");
  await waitForPoll();
  await press("Gone now");
  expect(screen.getByText("1/3 gone")).toBeOnTheScreen();
  expect(screen.queryByText("+10")).toBeNull();
  expect((await seed.read(`/deals/${deal.id}`)).deal.goneCount).toBe(1);
});
