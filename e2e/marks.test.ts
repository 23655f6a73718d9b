import type { Client } from "../server/src/testing/client";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { dropCalls, failCalls, record } from "./support/network";

const campus = setUpCampus();

const titlesAt = async (client: Client, path: "/hides" | "/favorites") =>
  (await client.read(path)).deals.map(({ title }: { title: string }) => title);

test("a hide applies at once to pins, the card, the order of sections and Stash, and is easy to undo", async () => {
  await campus.postDeal("Old tacos", { north: 2 });
  await campus.postDeal("Soup", { at: "Soup Stop", north: -2 });
  await campus.postDeal("New tacos", { north: 2 });
  const phone = await campus.openPhone("/");
  await phone.pin("Taco Spot").click();
  await phone.chooseFromMenu("New tacos", "Save to Stash");
  await phone.chooseFromMenu("New tacos", "Hide this deal");
  await phone.seesDeals("Old tacos");
  await phone.tap("Undo");
  await phone.seesDeals("New tacos", "Old tacos");
  await expect(phone.button(/^Taco Spot, Food, 2 deals/)).toBeVisible();

  await phone.openDeal("New tacos");
  await phone.tap("Hide");
  await expect(phone.button(/^Taco Spot, Food, 1 deal/)).toBeVisible();
  await phone.openTab("Stash");
  await expect(phone.button("1 deal hidden. Open Settings")).toBeVisible();
  await phone.seesDeals();
  await phone.openTab("List");
  await phone.seesRows("# Soup Stop", "Soup", "# Taco Spot", "Old tacos");

  await phone.chooseFromMenu("Soup", "Hide this deal");
  await phone.chooseFromMenu("Old tacos", "Hide this deal");
  await phone.tap("3 deals hidden. Open Settings");
  await phone.tap("Hidden deals");
  await expect(phone.button(/^Unhide /)).toHaveCount(3);
  await phone.tap("Unhide New tacos");
  await expect(phone.button(/^Unhide /)).toHaveCount(2);
  await phone.back();
  await phone.back();
  await phone.seesRows("# Taco Spot", "New tacos");
  await phone.openTab("Stash");
  await phone.seesDeals("New tacos");
  await phone.openTab("Map");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
});

test("a guest's hides and saves outlast a reload and an interrupted move, and reach a second device", async () => {
  for (const title of ["Soup", "Salad", "Spam"]) await campus.postDeal(title);
  const phone = await campus.openPhone("/list");
  await phone.chooseFromMenu("Spam", "Hide this deal");
  await phone.chooseFromMenu("Soup", "Save to Stash");
  await phone.page.reload();
  await phone.seesDeals("Salad", "Soup");

  await phone.chooseFromMenu("Salad", /^Block /);
  await expect(phone.dialog).toContainText("Sign in to block");
  await phone.answer("Sign in");
  const moves = record(phone, "POST /me/guest-marks");
  await dropCalls(phone, "POST /me/guest-marks");
  await campus.signIn(phone, "ana@school.example");
  await eventually(() => expect(moves).not.toEqual([]));
  await phone.back();
  await phone.openTab("List");
  await phone.seesDeals("Salad", "Soup");
  await phone.openTab("Stash");
  await phone.seesDeals("Soup");
  const ana = await campus.server.signIn("ana@school.example");
  expect(await titlesAt(ana, "/hides")).toEqual([]);

  await campus.restart(phone, "/list");
  await eventually(async () => expect(await titlesAt(ana, "/hides")).toEqual(["Spam"]));
  const second = await campus.openPhone("/list", { as: ana });
  await second.seesDeals("Salad", "Soup");
  await second.openTab("Stash");
  await second.seesDeals("Soup");
});

test("hides made offline apply at once, and reach the server in order on reconnecting", async () => {
  for (const title of ["Soup", "Salad", "Spam"]) await campus.postDeal(title);
  const student = await campus.server.signIn();
  const phone = await campus.openPhone("/", { as: student });
  await phone.seesMarkers("Taco Spot, Food, 3 deals");
  await phone.openTab("List");
  await phone.seesDeals("Spam", "Salad", "Soup");

  await phone.device.setOffline(true);
  await phone.chooseFromMenu("Soup", "Hide this deal");
  await phone.tap("Undo");
  await phone.chooseFromMenu("Salad", "Hide this deal");
  await phone.chooseFromMenu("Spam", "Hide this deal");
  await phone.seesDeals("Soup");
  await phone.openTab("Map");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
  expect(await titlesAt(student, "/hides")).toEqual([]);

  await phone.device.setOffline(false);
  await eventually(async () => expect(await titlesAt(student, "/hides")).toEqual(["Spam", "Salad"]));
  await expect(phone.offlineBanner).toBeHidden();
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
});

test("a block covers later deals, links and other devices, until it is undone", async () => {
  const [student, poster] = await campus.server.signInMany(2);
  const { displayName } = poster.user;
  await campus.postDeal("Soup");
  const spam = await campus.postDeal("Spam", { by: poster });
  await student.put(`/favorites/${spam.id}`).expect(204);
  const phone = await campus.openPhone("/list", { as: student });
  const block = async () => {
    await phone.chooseFromMenu("Spam", `Block ${displayName}`);
    await phone.answer("Block");
    await phone.seesDeals("Soup");
  };
  await block();
  await phone.tap("Undo");
  await phone.seesDeals("Spam", "Soup");
  await block();
  await phone.openTab("Stash");
  await expect(phone.button("1 deal hidden. Open Settings")).toBeVisible();

  const later = await campus.postDeal("More spam", { by: poster });
  await eventually(async () => expect((await student.read("/blocks")).users).toHaveLength(1));
  const second = await campus.openPhone(`/deal/${later.id}`, { as: student });
  await expect(second.text("You blocked this deal's poster")).toBeVisible();
  await expect(second.text("More spam")).toBeHidden();

  await phone.openSettings("Blocked users");
  await phone.tap(`Unblock ${displayName}`);
  await expect(phone.text("No blocked users")).toBeVisible();
  await phone.back();
  await phone.back();
  await phone.openTab("Stash");
  await phone.seesDeals("Spam");
  await phone.openTab("List");
  await phone.seesDeals("More spam", "Spam", "Soup");

  await second.tap("Unblock");
  await second.tap("Hide");
  await expect(second.text("You hid this deal")).toBeVisible();
  await second.tap("Unhide");
  await expect(second.heading("More spam")).toBeVisible();
});

test("a block reaches clusters and later pages, and the list of hidden deals pages to its end", async () => {
  const [student, spammer] = await campus.server.signInMany(2);
  await campus.postDeal("Old spam", { at: "Old Grill", by: spammer });
  const deals = await campus.postDeals(51, (number) => ({
    title: `Special ${number}`,
    at: `Stall ${Math.ceil(number / 2)}`,
  }));
  await campus.postDeal("New spam", { at: "New Grill", by: spammer });
  const phone = await campus.openPhone("/", { as: student });
  await phone.seesMarkers("Cluster of 53 deals");
  await phone.openTab("List");
  await phone.chooseFromMenu("New spam", /^Block /);
  await phone.answer("Block");
  await expect(phone.card("New spam")).toBeHidden();
  expect((await phone.scrollTo("Special 1")).at(-1)).toBe("Special 1");
  await phone.openTab("Map");
  await phone.seesMarkers("Cluster of 51 deals");

  for (const { id } of deals) await student.post("/hides", { dealId: id }).expect(204);
  await phone.openSettings("Hidden deals");
  await eventually(async () => {
    await phone.scroll(2000);
    expect(await phone.button("Unhide Special 1").count()).toBe(1);
  });
});

test("a refused hide, block or save puts things back, with the reason", async () => {
  const deal = await campus.postDeal("Soup");
  const phone = await campus.openPhone("/list", { as: await campus.server.signIn() });
  await failCalls(phone, "POST /hides", 409, "You can hide at most 5,000 deals.");
  await phone.chooseFromMenu("Soup", "Hide this deal");
  await expect(phone.toast).toContainText("You can hide at most 5,000 deals.");
  await phone.seesDeals("Soup");

  await failCalls(phone, "POST /blocks", 409, "You can block at most 1,000 people.");
  await phone.chooseFromMenu("Soup", /^Block /);
  await phone.answer("Block");
  await expect(phone.toast).toContainText("You can block at most 1,000 people.");
  await phone.seesDeals("Soup");

  await failCalls(phone, `PUT /favorites/${deal.id}`, 409, "You can save at most 500 deals.");
  await phone.chooseFromMenu("Soup", "Save to Stash");
  await expect(phone.toast).toContainText("You can save at most 500 deals.");
  await phone.openTab("Stash");
  await expect(phone.text("Nothing in your Stash")).toBeVisible();
  await phone.openTab("Map");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
});

test("sign-out erases an account from the device, so the next person sees none of it", async () => {
  const [ana, poster] = [await campus.server.signIn("ana@school.example"), await campus.server.signIn()];
  await campus.postDeal("Blocked", { by: poster });
  for (const title of ["Hidden", "Saved"]) await campus.postDeal(title);
  const phone = await campus.openPhone("/list", { as: ana });
  await phone.chooseFromMenu("Saved", "Save to Stash");
  await phone.chooseFromMenu("Hidden", "Hide this deal");
  await phone.chooseFromMenu("Blocked", /^Block /);
  await phone.answer("Block");
  await phone.openTab("Post");
  await phone.field("Title").fill("Ana's secret draft");
  await eventually(async () => expect(JSON.parse(await phone.stored()).marks).toContain(poster.id));

  await phone.openSettings("Sign out");
  await phone.answer("Sign out anyway");
  await expect(phone.text("Become a scout")).toBeVisible();
  const traces = new RegExp([ana.id, ana.token, "ana@", "secret draft", "ownerId"].join("|"));
  await eventually(async () => expect(await phone.stored()).not.toMatch(traces));
  expect(JSON.parse(await phone.stored()).marks).not.toMatch(/"\d+"|-/);
  await ana.get("/me").expect(401);
  await phone.openTab("List");
  await phone.seesDeals("Saved", "Hidden", "Blocked");

  await phone.openTab("Profile");
  await phone.tap("Sign in");
  await campus.signIn(phone, "ben@school.example");
  await phone.openTab("Stash");
  await expect(phone.text("Nothing in your Stash")).toBeVisible();
  await phone.openTab("List");
  await phone.seesDeals("Saved", "Hidden", "Blocked");
  expect(await phone.stored()).not.toMatch(traces);
  expect(await titlesAt(await campus.server.signIn("ana@school.example"), "/hides")).toEqual(["Hidden"]);
});

test("a refused token keeps favorites on the device, but never merges them into another account", async () => {
  await campus.postDeal("Guest's pick");
  const deal = await campus.postDeal("Ana's pick");
  const ana = await campus.server.signIn();
  await ana.put(`/favorites/${deal.id}`).expect(204);
  const phone = await campus.openPhone("/stash", { as: ana });
  await phone.seesDeals("Ana's pick");

  await ana.post("/auth/sign-out").expect(204);
  await phone.leaveAndReturn();
  await expect(phone.toast).toContainText("Your sign-in has ended.");
  await expect(phone.button("Earn points")).toBeVisible();
  await phone.openTab("List");
  await phone.chooseFromMenu("Guest's pick", "Save to Stash");
  await phone.openTab("Stash");
  await phone.seesDeals("Guest's pick", "Ana's pick");

  await phone.tap("Sign in to sync your Stash");
  await campus.signIn(phone, "ben@school.example");
  const ben = await campus.server.signIn("ben@school.example");
  await eventually(async () => expect(await titlesAt(ben, "/favorites")).toEqual(["Guest's pick"]));
  await phone.seesDeals("Guest's pick");
});

test("what was unsent when a token was refused goes at the next sign-in, and old favorites stay unsaved", async () => {
  await campus.postDeal("Unwanted");
  const deal = await campus.postDeal("Old pick");
  const ana = await campus.server.signIn("ana@school.example");
  const otherDevice = await campus.server.signIn("ana@school.example");
  await ana.put(`/favorites/${deal.id}`).expect(204);
  const phone = await campus.openPhone("/stash", { as: ana });
  await phone.seesDeals("Old pick");
  await phone.openTab("List");
  const reconnect = await dropCalls(phone, "POST /hides");
  await phone.chooseFromMenu("Unwanted", "Hide this deal");

  await ana.post("/auth/sign-out").expect(204);
  await otherDevice.delete(`/favorites/${deal.id}`).expect(204);
  reconnect();
  await phone.leaveAndReturn();
  await phone.tap("Earn points");
  await phone.tap("Sign in");
  await campus.signIn(phone, "ana@school.example");
  await eventually(async () => expect(await titlesAt(otherDevice, "/hides")).toEqual(["Unwanted"]));
  expect(await titlesAt(otherDevice, "/favorites")).toEqual([]);
});
