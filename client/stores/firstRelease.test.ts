// The fixture is all that three devices had stored after using the first release, but for their cached lists.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getForegroundPermissionsAsync } from "expo-location";
import { act, screen } from "expo-router/testing-library";

import { beginSession } from "@/actions/account";
import { secretStorage } from "@/services/secretStorage";
import { goTo, openApp, restartApp, settle, shownTitles } from "@/testing/app";
import devices from "@/testing/firstRelease.json";
import { network } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

const TITLES = [
  "Saved first",
  "Saved second",
  "Hidden",
  "Hidden offline",
  "Saved offline",
  "Blocked offline",
];
const STASH = ["Saved offline", "Saved second", "Saved first"];

let session;
let blocked;

/** Gives the server what it had got from the device, and the device that server's ids. Starts it offline, twice. */
async function upgrade(name: keyof typeof devices) {
  const near = await seed.campus();
  const deals = await seed.deals(TITLES.map((title) => dealAt(near, "Taco Spot", 0, { title })));
  [session, blocked] = [await seed.session(), deals[5].poster];
  if (name !== "guest") {
    for (const { id } of deals.slice(0, 2)) await seed.send("put", `/favorites/${id}`, session.token);
    await seed.send("post", "/hides", session.token, { dealId: deals[2].id });
  }
  const { signedIn, sessionEnded } = devices;
  const stored = JSON.stringify(devices[name])
    .replace(/"(id|targetId)":"(\d)"/g, (_, key, number) => `"${key}":"${deals[number - 1].id}"`)
    .replaceAll("the-session-token", session.token)
    .replaceAll(signedIn.account.state.user.id, session.user.id)
    .replaceAll(sessionEnded.marks.state.stranded.ownerId, session.user.id)
    .replaceAll(signedIn.marks.state.marks[5].targetId, blocked.id);
  for (const [key, value] of Object.entries(JSON.parse(stored)))
    await (key === "account" ? secretStorage : AsyncStorage).setItem(key, JSON.stringify(value));

  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ status: "denied" });
  network.isUp = false;
  await openApp("/stash");
  await restartApp("/stash");
}

const hiddenTitles = () =>
  screen
    .queryAllByRole("button", { name: /^Unhide/ })
    .map(({ props }) => props.accessibilityLabel.slice("Unhide ".length));

async function marksOnServer() {
  const titlesAt = async (path: string) =>
    (await seed.read(path, session.token)).deals.map(({ title }) => title);
  const { users } = await seed.read("/blocks", session.token);
  return [await titlesAt("/favorites"), await titlesAt("/hides"), users.map(({ id }) => id)];
}

async function reconnectAndSignIn() {
  network.isUp = true;
  await act(() => beginSession(session));
  await settle(3000);
}

test("a signed-in device keeps its session, Stash, hides, draft and unsent marks", async () => {
  await upgrade("signedIn");
  expect(shownTitles()).toEqual(STASH);
  expect(screen.getByRole("button", { name: "0 points" })).toBeOnTheScreen();
  await goTo("/post");
  expect(screen.getByLabelText("Title").props.value).toBe("Half-price dumplings");
  await goTo("/settings/hidden");
  expect(hiddenTitles()).toEqual(["Hidden offline", "Hidden"]);
  await goTo("/settings/blocked");
  expect(screen.getByText("Cosy Samosa 38")).toBeOnTheScreen();

  network.isUp = true;
  await settle(3000);
  expect(await marksOnServer()).toEqual([STASH, ["Hidden offline", "Hidden"], [blocked.id]]);
});

test("a guest's device keeps its Stash and hides, which then move into an account", async () => {
  await upgrade("guest");
  expect(shownTitles()).toEqual(STASH);
  await goTo("/settings/hidden");
  expect(hiddenTitles()).toEqual(["Hidden offline", "Hidden"]);
  await reconnectAndSignIn();
  expect(await marksOnServer()).toEqual([STASH, ["Hidden offline", "Hidden"], []]);
});

test("a device whose session had ended sends its unsent marks when that account signs in", async () => {
  await upgrade("sessionEnded");
  expect(shownTitles()).toEqual(STASH);
  await reconnectAndSignIn();
  expect(await marksOnServer()).toEqual([STASH, ["Hidden offline", "Hidden"], [blocked.id]]);
});

test("and gives none of them to another account", async () => {
  await upgrade("sessionEnded");
  session = await seed.session();
  await reconnectAndSignIn();
  expect(await marksOnServer()).toEqual([[], [], []]);
  expect(shownTitles()).toEqual([]);
});
