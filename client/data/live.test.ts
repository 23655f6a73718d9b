import { fireEvent, screen } from "expo-router/testing-library";

import {
  chooseFromMenu,
  dealsOnMap,
  goTo,
  letAppCatchUp,
  openApp,
  press,
  returnToApp,
  settle,
  shownTitles,
  waitForPoll,
} from "@/testing/app";
import { network } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

let near;
let poster;
beforeEach(async () => ([near, poster] = [await seed.campus(), await seed.session()]));

const post = async (title: string, fields = {}) =>
  (await seed.deals([dealAt(near, "Taco Spot", 0, { title, ...fields })], poster.token))[0];
const edit = (deal, body: object) => seed.send("patch", `/deals/${deal.id}`, poster.token, body);
const requestedPaths = () =>
  network.requests
    .splice(0)
    .map(({ url }) => new URL(url).pathname)
    .sort();

async function voteGone(deal) {
  for (let votes = 0; votes < 3; votes++) await seed.vote(deal, "gone");
}

async function open(url: string, session?) {
  await openApp(url, { near, session });
  await letAppCatchUp();
}

test("an open list gains deals that are posted or revived, and at once on returning to the app", async () => {
  const ended = await post("Revived");
  await seed.send("post", `/deals/${ended.id}/end`, poster.token);
  await open("/list");
  expect(screen.getByText(/^No deals within/)).toBeOnTheScreen();

  await post("Posted");
  await waitForPoll();
  expect(shownTitles()).toEqual(["Posted"]);
  await edit(ended, { expiresAt: null });
  await returnToApp();
  expect(shownTitles()).toEqual(["Posted", "Revived"]);
});

test("an open pin card and its pin follow the restaurant's deals, and a deal that left stays away offline", async () => {
  const first = await post("First");
  await open("/");
  fireEvent.press(
    screen.getAllByTestId("marker").find(({ props }) => /Taco Spot/.test(props.accessibilityLabel)),
  );
  await settle(500);
  await Promise.all([post("Second"), voteGone(first), seed.deals([dealAt(near, "Soup Stop", 2)])]);
  await waitForPoll();
  expect(screen.getAllByRole("link")).toEqual([screen.getByRole("link", { name: /^Second/ })]);
  expect(dealsOnMap()).toBe(2);

  network.isUp = false;
  await goTo("/list");
  expect(shownTitles().sort()).toEqual(["Deal at Soup Stop", "Second"]);
});

test("a deal that is changed to Alcohol leaves the Coffee list", async () => {
  const deal = await post("Irish coffee", { category: "coffee" });
  await open("/list");
  await press("Coffee", "checkbox");
  expect(shownTitles()).toEqual(["Irish coffee"]);
  await edit(deal, { category: "alcohol" });
  await waitForPoll();
  expect(shownTitles()).toEqual([]);
});

test.each(["/stash", "/profile"])("%s, left open, shows that a deal was voted gone", async (url) => {
  const deal = await post("Tacos");
  await seed.send("put", `/favorites/${deal.id}`, poster.token);
  await open(url, poster);
  expect(screen.getByText("New")).toBeOnTheScreen();
  await voteGone(deal);
  await waitForPoll();
  expect(screen.getByText("Gone")).toBeOnTheScreen();
});

test.each([
  ["an account", true],
  ["a guest", false],
])("the Stash of %s says that a deleted or held deal is no longer there", async (_, isSignedIn) => {
  const [deleted, held] = [await post("Deleted"), await post("Held")];
  await open("/list", isSignedIn ? await seed.session() : undefined);
  for (const title of ["Deleted", "Held"]) await chooseFromMenu(title, "Save to Stash");
  await goTo("/stash");
  await Promise.all([seed.send("delete", `/deals/${deleted.id}`, poster.token), seed.hold(held)]);
  await waitForPoll();
  expect(screen.getAllByText(/^No longer there/)).toHaveLength(2);

  await press("Remove Deleted");
  await waitForPoll();
  expect(screen.getAllByText(/^No longer there/)).toHaveLength(1);
  expect(screen.getByText("Held")).toBeOnTheScreen();
});

test("unhiding a deal that has gone, and deleting one that is already deleted, tell the truth", async () => {
  const [gone, deleted] = [await post("Gone"), await post("Deleted")];
  await seed.send("post", "/hides", poster.token, { dealId: gone.id });
  await open("/settings/hidden", poster);
  await voteGone(gone);
  await press("Unhide Gone");
  expect(screen.getByText("Unhidden, but the deal is over.")).toBeOnTheScreen();

  await goTo("/profile");
  await seed.send("delete", `/deals/${deleted.id}`, poster.token);
  await press("Delete Deleted");
  await press("Delete deal");
  expect(screen.getByText("That deal was already deleted.")).toBeOnTheScreen();
  expect(shownTitles()).toEqual(["Gone"]);
});

test("an idle screen polls its own answer and the account, and nothing else", async () => {
  await post("Tacos");
  await open("/", poster);
  requestedPaths();
  await waitForPoll();
  expect(requestedPaths()).toEqual(["/deals/pins", "/me/sync"]);

  await goTo("/list");
  requestedPaths();
  await waitForPoll();
  expect(requestedPaths()).toEqual(["/deals", "/me/sync"]);
});

test("an open map asks only for the restaurants that changed, and for its area when many did", async () => {
  const [, soup] = await Promise.all([post("Tacos"), seed.deals([dealAt(near, "Soup Stop", 2)])]);
  await open("/");
  requestedPaths();
  const [wings] = await Promise.all([post("Wings"), voteGone(soup[0])]);
  await waitForPoll();
  expect(requestedPaths()).toEqual([
    "/deals/lookup",
    "/deals/pins",
    `/restaurants/${wings.restaurant.id}/deals`,
  ]);
  // Within the area, the map shows the device's own deals.
  expect(screen.getAllByLabelText(/^Taco Spot, .*2 deals/)).not.toEqual([]);
  expect(dealsOnMap()).toBe(2);

  await seed.deals([1, 2, 3, 4, 5, 6, 7].map((nth) => dealAt(near, `Stall ${nth}`, nth / 4)));
  await waitForPoll();
  await letAppCatchUp();
  expect(requestedPaths()).toEqual(["/deals/area", "/deals/pins"]);
  expect(dealsOnMap()).toBe(9);
});
