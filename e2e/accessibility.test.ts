import { violations } from "./support/axe";
import { type Account, fromCampus, setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { importTemplate } from "./support/importTemplate";
import type { Phone } from "./support/phone";
import { fillIn } from "./support/posting";

const campus = setUpCampus();

const FITTING_MS = 5000;

/** What a view is called, how it is reached from the one before, and words that show it has loaded. */
type ScreenVisit = [name: string, go: (phone: Phone) => Promise<unknown>, words: string | RegExp];

const inTurn =
  (...steps: ScreenVisit[1][]) =>
  async (phone: Phone) => {
    for (const step of steps) await step(phone);
  };
const tap = (name: string | RegExp) => (phone: Phone) => phone.tap(name);
const answer = (name: string) => (phone: Phone) => phone.answer(name);
const choose = (name: string) => (phone: Phone) => phone.radio(name).click();
const type = (label: string, text: string) => (phone: Phone) => phone.field(label).fill(text);
const tab = (name: Parameters<Phone["openTab"]>[0]) => (phone: Phone) => phone.openTab(name);
const open = (title: string) => (phone: Phone) => phone.openDeal(title);
const visit = (path: string) => (phone: Phone) => phone.page.goto(path);
const back = tap("Back");
const cancel = answer("Cancel");

async function openSecondSignUp({ page }: Phone) {
  const { email } = (await campus.server.signIn()).user;
  const signUp = { email, role: "restaurant", restaurant: { name: "Second Diner", ...fromCampus(0) } };
  await campus.server.guest.post("/auth/email-link", signUp).expect(202);
  await page.goto((await campus.server.newestLink(email)).href);
}

async function openImportedList({ page }: Phone) {
  await importTemplate(campus.server);
  await page.goto("/list");
}

async function deleteSavedDeal(phone: Phone) {
  const poster = await campus.server.signIn();
  const { id } = await campus.postDeal("Short-lived", { by: poster });
  await phone.page.goto(`/deal/${id}`);
  await phone.tap("Save");
  await poster.delete(`/deals/${id}`).expect(204);
  await phone.page.goto("/stash");
}

async function openHiddenAlcohol({ page }: Phone) {
  const { id } = await campus.postDeal("Pints", { category: "alcohol" });
  await page.goto("/settings");
  await page.getByLabel("Hide alcohol").click();
  await page.goto(`/deal/${id}`);
}

async function postNearMatch(phone: Phone) {
  await campus.postDeal("Slice", { at: "Mancini's Pizza" });
  await fillIn(phone, "Mancini Pizzeria");
  await phone.tap("Post deal");
}

async function releaseClaims({ page }: Phone) {
  const moderator = await campus.server.signInModerator();
  for (const { claimant } of (await moderator.read("/moderation/claims")).claims)
    await moderator.post(`/moderation/claims/${claimant.id}/actions`, { action: "release" }).expect(204);
  await page.goto("/post");
}

const GUEST: ScreenVisit[] = [
  ["welcome", visit("/"), "Use my location"],
  ["welcome, towns", type("City or ZIP code", "ann arbor"), "Ann Arbor, MI"],
  ["map", inTurn(tap("Use my location"), (phone) => phone.pin("Taco Spot").waitFor()), "Taco Spot"],
  ["when", tap("When"), "Any time"],
  ["price", inTurn(tap("Price"), tap("Apply")), /^Type an amount/],
  ["places on one spot", inTurn(choose("Any price"), tap(/^Cluster/)), "2 places here"],
  ["places off the screen", inTurn(tap("Close"), tap("Zoom in"), tap(/off screen$/)), /off the screen$/],
  ["pin card", tap(/^Taco Spot, /), "Two tacos"],
  ["list", tab("List"), "Two tacos"],
  ["deal menu", tap("Options for Two tacos"), "Hide this deal"],
  ["deal", inTurn(answer("Save to Stash"), open("Two tacos")), "Directions"],
  ["photo", tap("Show the whole photo"), "Directions"],
  ["sign in to block", inTurn(tap("Close the photo"), tap("Block poster")), "Sign in to block"],
  ["restaurant", inTurn(cancel, tap("All deals at this restaurant")), "Restaurant"],
  ["stash", inTurn(back, back, tab("Stash")), "Two tacos"],
  ["partial match", inTurn(tab("List"), type("Search deals or places", "spicy tacos today")), /Showing/],
  ["empty search", type("Search deals or places", "chicago"), /^Nothing matches/],
  ["empty map", tab("Map"), /^Nothing matches/],
  ["change place", tap(/Change place$/), "Search near"],
  ["post", inTurn(back, tab("Post")), "Sign in to post a deal"],
  ["profile", tab("Profile"), "Become a scout"],
  ["sign in", inTurn(tap("Sign in"), choose("Restaurant"), tap("Email me a link")), /is needed/],
  [
    "picked restaurant, taken",
    inTurn(
      type("Restaurant name", "Claimed Diner"),
      tap(/^Claimed Diner/),
      type("Email", "a@b.example"),
      tap("Email me a link"),
    ),
    "That account is mine",
  ],
  [
    "code, cut short",
    inTurn(choose("Student"), tap("Email me a link"), tap("Sign in with the code")),
    /^Enter the 8/,
  ],
  ["settings", inTurn(back, tap("Settings")), "Default radius"],
  ["about", tap("Privacy and posting rules"), "What is stored"],
  ["link", visit("/sign-in/link?token=spent"), "One more tap"],
  ["bad link", tap("Finish signing in"), "Get a new link"],
  ["link for the app", visit("/sign-in/link?token=any&from=app"), "Finish in the app"],
  ["not found", visit("/nowhere"), "There's no page here"],
  ["imported deal", inTurn(openImportedList, open("$3 drafts, half-price wings")), "Source: example.com"],
  ["saved deal that is deleted", deleteSavedDeal, /^No longer there/],
  ["deal behind Hide alcohol", openHiddenAlcohol, "This deal is only alcohol"],
];

const SCOUT: ScreenVisit[] = [
  ["deal", inTurn(visit("/list"), open("Two tacos")), /^Been there/],
  ["removal question", tap("Gone now"), "Yes, remove it"],
  ["level reached", answer("Yes, remove it"), "Keep scouting"],
  ["ended deal", answer("Keep scouting"), /^This deal is over/],
  ["report", inTurn(back, open("Soup"), tap("Report"), tap("Send report")), "Choose a reason."],
  ["offer to hide", inTurn(choose("Fake"), tap("Send report")), "Thanks for reporting"],
  ["hidden deal, with Undo", answer("Hide this deal"), "You hid this deal"],
  ["block question", inTurn(back, open("Salad"), tap("Block poster")), /They won't be told/],
  ["post, with errors", inTurn(answer("Block"), tab("Post"), tap("Post deal")), /^Add a photo/],
  [
    "post, unfolded",
    inTurn(
      type("Restaurant name", "Ann"),
      tap(/^Add description/),
      tap("Add a second category"),
      choose("Set hours"),
      choose("Pick a date"),
      tap("Set a time"),
      tap("Add other hours"),
    ),
    "Ann Arbor, MI",
  ],
  ["pin placer", tap("Place a pin"), "Use this spot"],
  ["near match", inTurn(cancel, postNearMatch), /^Did you mean/],
  ["profile", inTurn(cancel, tab("Profile")), /left today/],
  ["delete question", tap("Delete Mine"), "Delete this deal?"],
  ["edit", inTurn(cancel, tap("Edit Mine")), "Save changes"],
  ["correct restaurant", inTurn(back, open("Mine"), tap(/^Correct restaurant/)), "Move the pin"],
  ["updates", inTurn(back, back, tap("Updates")), /^Your deal was removed/],
  ["removed deal", ({ text }) => text("Voted out").click(), "Ask for a review"],
  ["appeal", tap("Ask for a review"), "Send request"],
  ["appeal sent", tap("Send request"), /^You asked for a review/],
  ["points", inTurn(back, back, tap("Points history")), "+25"],
  ["hidden deals", inTurn(back, tap("Settings"), tap("Hidden deals")), "Unhide"],
  ["blocked users", inTurn(back, tap("Blocked users")), "Unblock"],
  ["sign out with a draft", inTurn(back, tap("Sign out")), "Sign out anyway"],
  ["delete account", inTurn(cancel, tap("Delete account")), "Delete my account"],
  [
    "offline",
    inTurn(back, back, tab("List"), ({ device }) => device.setOffline(true), tap("Refresh")),
    "Offline",
  ],
];

const OWNER: ScreenVisit[] = [
  ["post", visit("/post"), "Already posted here."],
  ["own deal", open("Mine"), "End deal"],
  ["profile", inTurn(back, tab("Profile")), /left today/],
  ["settings", tap("Settings"), "Menu link"],
  ["released claim", releaseClaims, "This account holds no restaurant"],
  ["address in use", inTurn(openSecondSignUp, tap("Finish signing in")), "Use another email"],
];

const MODERATOR: ScreenVisit[] = [
  ["reports", inTurn(visit("/profile"), tap("Moderation")), "As it was reported"],
  ["removed deals", inTurn(tap("Suspend poster"), tap("Remove deal"), choose("Removed")), "Restore"],
  ["suspended users", choose("Suspended"), "Unsuspend"],
  ["claims", choose("Claims"), "Release"],
  ["claim question", tap(/^Confirm the claim/), /^Confirm this claim/],
  ["log", inTurn(answer("Confirm"), choose("Log")), /^Suspended ./],
  ["restaurants", inTurn(choose("Restaurants"), type("Restaurant to correct or merge", "taco")), "Taco Spot"],
  ["merge", inTurn(tap(/^Taco Spot/), type("Merge it into", "salad")), "Salad Bar"],
];

/** Controls that reach past the screen's side. Markers and what scrolls sideways are meant to. */
function controlsOffScreen() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("a[href], button, input, textarea, [tabindex]")]
    .filter((control) => {
      const { left, right } = control.getBoundingClientRect();
      return (
        (left < -1 || right > innerWidth + 1) &&
        control.checkVisibility({ visibilityProperty: true }) &&
        !control.closest(".leaflet-marker-icon") &&
        !scrollsSideways(control.parentElement)
      );
    })
    .map((control) => `"${control.ariaLabel ?? control.textContent}" is off a small screen with large text`);
}

async function overflows({ page }: Phone) {
  const usual = page.viewportSize()!;
  const devtools = await page.context().newCDPSession(page);
  async function resize(size: typeof usual, textPixels: number) {
    await devtools.send("Page.setFontSizes", { fontSizes: { standard: textPixels } });
    await page.setViewportSize(size);
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
  }
  await resize({ ...usual, width: 320 }, 24);
  let found: string[] = [];
  // Lists and maps measure themselves before they fit. What is left is reported with the rest of the tour.
  await eventually(async () => {
    found = await page.evaluate(controlsOffScreen);
    if (found.length > 0) throw new Error("Not fitted yet");
  }, FITTING_MS).catch(() => undefined);
  await resize(usual, 16);
  return found;
}

const ROLES: { role: string; stops: ScreenVisit[]; signIn?: () => Promise<Account> }[] = [
  { role: "a guest", stops: GUEST },
  { role: "a scout", stops: SCOUT, signIn: () => campus.server.signIn() },
  {
    role: "an owner",
    stops: OWNER,
    signIn: () => campus.server.signInOwner({ menuUrl: "https://diner.example/" }),
  },
  { role: "a moderator", stops: MODERATOR, signIn: () => campus.server.signInModerator() },
];

test.each(ROLES)(
  "every screen and dialog of $role passes axe, and fits 320 wide with 150% text",
  async ({ stops, signIn }) => {
    const account = await signIn?.();
    if (account) {
      const place = account.user.restaurantId && { restaurant: null };
      await campus.voteGone(await account.postDeal({ title: "Voted out", ...place }), 3);
      await (await campus.server.signIn()).vote(await account.postDeal({ title: "Mine", ...place }), "still");
      // One vote short of a level.
      await campus.server.query(`update users set points = 95`);
    }
    await campus.server.signInOwner({ name: "Claimed Diner", ...fromCampus(40) });
    await campus.voteGone(await campus.postDeal("Salad", { at: "Salad Bar", north: -2 }), 1);
    const cook = await campus.server.signIn();
    const soup = await campus.postDeal("Soup", { at: "Soup Stop", north: -2, by: cook });
    await (await campus.server.signIn()).report(soup);
    await cook.patch(`/deals/${soup.id}`, { description: "With bread" }).expect(200);
    const hours = { days: [0, 1, 2, 3, 4, 5, 6], from: "00:00", to: "00:00" };
    await campus.voteGone(await campus.postDeal("Two tacos", { north: 2, hours, priceCents: 300 }), 2);
    const phone = await campus.openPhone("about:blank", { as: account, isNew: !account });

    const found: string[] = [];
    for (const [name, go, words] of stops) {
      await go(phone);
      await expect(phone.text(words)).toBeVisible();
      const faults = [...(await violations(phone)), ...(await overflows(phone))];
      found.push(...faults.map((fault) => `${name}: ${fault}`));
    }
    expect(found).toEqual([]);
  },
  240_000,
);
