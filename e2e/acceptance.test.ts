import { HOUR_MS } from "@student-deals/shared/rules/time";

import { blankImage } from "../server/src/testing/client";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";

const campus = setUpCampus();

test("1. Empty start", async () => {
  const phone = await campus.openPhone("/", { as: await campus.server.signIn() });
  await phone.openTab("List");
  await expect(phone.text("No deals within 5 miles — widen radius or post one.")).toBeVisible();

  await phone.tap("Widen radius");
  await expect(phone.text("No deals within 10 miles — widen radius or post one.")).toBeVisible();
  await phone.tap("Post a deal");
  await expect(phone.field("Restaurant name")).toBeVisible();
});

test("2. Posting", async () => {
  const phone = await campus.openPhone("/", { as: await campus.server.signIn() });
  await phone.seesPoints(0);

  await phone.openTab("Post");
  await phone.choosePhoto(await blankImage().jpeg().toBuffer());
  await phone.field("Restaurant name").fill("Taco Spot");
  await phone.tap("I'm at the restaurant");
  await expect(phone.text(/^Position set/)).toBeVisible();
  await phone.radio("Food").click();
  await phone.tap("Post deal");

  await expect(phone.toast).toContainText("+25");
  await expect(phone.heading("Food deal at Taco Spot")).toBeVisible();
  await phone.seesPoints(25);
  await phone.back();
  await phone.openTab("Map");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
  await phone.openTab("List");
  await phone.seesRows("# Taco Spot", "Food deal at Taco Spot");
});

test("3. Gone votes", async () => {
  const deal = await campus.postDeal("Two tacos");
  await campus.voteGone(deal, 2);
  const [onMap, onList, voter] = await Promise.all([
    campus.openPhone("/", { skipsTime: true }),
    campus.openPhone("/list", { skipsTime: true }),
    campus.openPhone("/", { as: await campus.server.signIn() }),
  ]);
  await onMap.seesMarkers("Taco Spot, Food, 1 deal");
  await expect(onList.card("Two tacos")).toContainText("2 of 3 say gone");

  await voter.pin("Taco Spot").click();
  await voter.openDeal("Two tacos");
  await voter.tap("Gone now");
  await voter.answer("Yes, remove it");
  await expect(voter.text("This deal is over: 3 people voted it gone.")).toBeVisible();
  await voter.back();
  await expect(voter.map).toBeVisible();
  await voter.seesMarkers();

  // It must be gone within 30 seconds: 20 are skipped, and 10 are waited at most.
  await Promise.all([onMap, onList].map(({ device }) => device.clock.fastForward(20_000)));
  await eventually(async () => expect(await onMap.markerLabels()).toEqual([]), 10_000);
  await eventually(async () => expect(await onList.rows()).toEqual([]), 10_000);
});

test("4. Still vote reset", async () => {
  const deal = await campus.postDeal("Two tacos");
  await campus.voteGone(deal, 2);
  const phone = await campus.openPhone("/list", { as: await campus.server.signIn() });
  await phone.openDeal("Two tacos");
  await expect(phone.text("2/3 gone")).toBeVisible();

  await phone.tap("Still here");
  await expect(phone.toast).toContainText("+10");
  await expect(phone.text("0/3 gone")).toBeVisible();
  await expect(phone.text("Last confirmed just now")).toBeVisible();
  await phone.seesPoints(10);
  await phone.back();
  await expect(phone.card("Two tacos")).toContainText("Confirmed just now");
});

test("5. Repeat vote", async () => {
  const deal = await campus.postDeal("Two tacos");
  const voter = await campus.server.signIn();
  await voter.vote(deal, "still").expect(200);
  await campus.advanceTime(HOUR_MS);
  const phone = await campus.openPhone(`/deal/${deal.id}`, { as: voter });
  await expect(phone.text(/^You voted Still here, and can change it/)).toBeVisible();

  await phone.tap("Gone now");
  await expect(phone.toast).toContainText(/^Vote counted\. This deal pays again (tomorrow )?at \d/);
  await expect(phone.text(/^You voted Gone now/)).toBeVisible();
  await expect(phone.text("1/3 gone")).toBeVisible();
  await phone.seesPoints(10);
  expect((await voter.read("/me")).user.points).toBe(10);
  expect((await voter.read(`/deals/${deal.id}`)).viewer.vote).toBe("gone");
});

test("6. Radius filter", async () => {
  await campus.postDeal("Near tacos", { at: "Three Miles", north: 3 });
  await campus.postDeal("Far tacos", { at: "Eight Miles", north: -8 });
  const phone = await campus.openPhone("/list");

  await phone.radio("1 mile").click();
  await expect(phone.text(/^No deals within 1 mile/)).toBeVisible();
  await phone.radio("5 miles").click();
  await phone.seesDeals("Near tacos");
  await phone.openTab("Map");
  await phone.seesMarkers("Three Miles, Food, 1 deal");

  await phone.radio("All").click();
  await phone.seesMarkers("Three Miles, Food, 1 deal", "Eight Miles, Food, 1 deal");
  await phone.openTab("List");
  await phone.seesDeals("Far tacos", "Near tacos");
});

test("7. Category filter", async () => {
  await campus.postDeal("Cheap latte", { at: "Bean Bar", north: 2, category: "coffee" });
  await campus.postDeal("Free scoop", { at: "Cone Corner", north: -2, category: "dessert" });
  const phone = await campus.openPhone("/list");
  await phone.seesDeals("Free scoop", "Cheap latte");

  await phone.chip("Coffee").click();
  await phone.seesRows("# Bean Bar", "Cheap latte");
  await phone.openTab("Map");
  await expect(phone.chip("Coffee")).toBeChecked();
  await phone.seesMarkers("Bean Bar, Coffee, 1 deal");
});

test("8. Favorite sync", async () => {
  const deal = await campus.postDeal("Two tacos");
  const student = await campus.server.signIn("ana@school.example");
  const first = await campus.openPhone(`/deal/${deal.id}`, { as: student });
  await first.tap("Save");
  await expect(first.button("Saved")).toBeVisible();

  const second = await campus.openPhone("/stash");
  await expect(second.text("Nothing in your Stash")).toBeVisible();
  await second.openTab("Profile");
  await second.tap("Sign in");
  await campus.signIn(second, "ana@school.example");
  await second.openTab("Stash");
  await second.seesDeals("Two tacos");
});

test("9. Block poster", async () => {
  const poster = await campus.server.signIn();
  await campus.postDeal("Honest soup", { at: "Soup Stop" });
  await campus.postDeal("Spam one", { at: "North Grill", north: 2, by: poster });
  await campus.postDeal("Spam two", { at: "South Grill", north: -2, by: poster });
  const phone = await campus.openPhone("/", { as: await campus.server.signIn() });
  await expect(phone.markers).toHaveCount(3);

  await phone.openTab("List");
  await phone.openDeal("Spam one");
  await phone.tap("Block poster");
  await expect(phone.dialog).toContainText(`Block ${poster.user.displayName}?`);
  await expect(phone.dialog).toContainText("They won't be told");
  await phone.answer("Block");

  await phone.seesRows("# Soup Stop", "Honest soup");
  await phone.openTab("Map");
  await phone.seesMarkers("Soup Stop, Food, 1 deal");
});

test("10. Report SLA", async () => {
  const reporter = await campus.server.signIn();
  await reporter.report(await campus.postDeal("Old complaint")).expect(204);
  await campus.advanceTime(25 * HOUR_MS);
  await reporter.report(await campus.postDeal("New complaint")).expect(204);

  const phone = await campus.openPhone("/profile", { as: await campus.server.signInModerator() });
  await phone.tap("Moderation");
  await phone.seesDeals("Old complaint", "New complaint");
  await expect(phone.card("Old complaint")).toContainText("Overdue by 1 h");
  await expect(phone.card("New complaint")).toContainText(/(23 h|1 day) left/);
});

test("11. Account deletion", async () => {
  const leaver = await campus.server.signIn("ana@school.example");
  const other = await campus.postDeal("Someone else's");
  await campus.postDeal("Ana's own", { by: leaver });
  await leaver.vote(other, "gone").expect(200);
  await leaver.put(`/favorites/${other.id}`).expect(204);
  const phone = await campus.openPhone("/list", { as: leaver });
  await phone.seesDeals("Ana's own", "Someone else's");

  await phone.openSettings("Delete account");
  await expect(phone.button("Delete my account")).toBeDisabled();
  await phone.field("Type DELETE to confirm").fill("DELETE");
  await phone.tap("Delete my account");
  await expect(phone.text("Become a scout")).toBeVisible();
  await phone.openTab("List");
  await phone.seesDeals("Someone else's");
  await expect(phone.card("Someone else's")).toContainText("New");

  await phone.openTab("Profile");
  await phone.tap("Sign in");
  await campus.signIn(phone, "ana@school.example");
  await phone.seesPoints(0);
  await expect(phone.button("Post your first deal for +25")).toBeVisible();
  await phone.openTab("Stash");
  await expect(phone.text("Nothing in your Stash")).toBeVisible();
});

test("12. Offline", async () => {
  await campus.postDeal("Two tacos", { description: "Show your student ID." });
  const before = await campus.openPhone("/", { as: await campus.server.signIn(), serviceWorkers: "allow" });
  await before.seesMarkers("Taco Spot, Food, 1 deal");
  await before.page.waitForFunction(() => navigator.serviceWorker.controller);
  await eventually(async () => expect(await before.stored()).toContain("Two tacos"));

  await before.device.setOffline(true);
  const phone = await campus.restart(before, "/");
  await expect(phone.offlineBanner).toBeVisible();
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
  await expect(phone.tab("Post")).toBeDisabled();
  await phone.openTab("List");
  await phone.openDeal("Two tacos");
  await expect(phone.text("Show your student ID.")).toBeVisible();
  await expect(phone.text("You're offline. Voting is back when you reconnect.")).toBeVisible();
  for (const name of ["Still here", "Gone now", "Report"]) await expect(phone.button(name)).toBeDisabled();
  await phone.back();

  await campus.postDeal("Posted meanwhile");
  await phone.device.setOffline(false);
  await expect(phone.offlineBanner).toBeHidden();
  await expect(phone.tab("Post")).toBeEnabled();
  await phone.seesDeals("Posted meanwhile", "Two tacos");
});
