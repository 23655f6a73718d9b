import { REPORTS_TO_HOLD } from "@student-deals/shared/rules/limits";

import { fromCampus, setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { addPhoto } from "./support/posting";

const campus = setUpCampus();

test("a report needs a reason, reaches the queue with its note, and is followed by an offer to hide", async () => {
  await campus.postDeal("Soup");
  await campus.postDeal("Free gold", { by: await campus.server.signInOwner({ name: "Taco Spot" }) });
  const phone = await campus.openPhone("/list", { as: await campus.server.signIn() });
  await phone.openDeal("Free gold");
  await phone.tap("Block poster");
  await expect(phone.dialog).toContainText("Block Taco Spot?");
  await phone.answer("Cancel");
  await phone.tap("Report");
  await phone.field("Note (optional)").fill("They laughed at me.");
  await phone.tap("Send report");
  await expect(phone.alerts).toContainText("Choose a reason.");
  await expect(phone.radio(/./)).toHaveTexts([
    "Fake",
    "Expired",
    "Wrong details",
    "Offensive",
    "Spam",
    "Other",
  ]);
  await phone.radio("Spam").click();
  await phone.tap("Send report");

  await expect(phone.dialog).toContainText("Thanks for reporting");
  await expect(phone.button("Block Taco Spot")).toBeVisible();
  await phone.answer("Hide this deal");
  await expect(phone.text("You hid this deal")).toBeVisible();
  await phone.back();
  await phone.seesDeals("Soup");
  const { reports } = await (await campus.server.signInModerator()).read("/moderation/reports");
  expect(reports).toMatchObject([{ reason: "spam", note: "They laughed at me." }]);

  await phone.openTab("Profile");
  await expect(phone.button("Points history")).toBeVisible();
  await expect(phone.button("Moderation")).toBeHidden();
  await phone.page.goto("/moderation");
  await expect(phone.text("This page is for moderators")).toBeVisible();
});

test("a moderator dismisses, suspends and removes, and can reverse both", async () => {
  const [poster, ...reporters] = await campus.server.signInMany(1 + REPORTS_TO_HOLD);
  const bad = await campus.postDeal("Free gold", { by: poster });
  const fine = await campus.postDeal("Honest soup");
  await reporters[0].report(bad, "No gold.").expect(204);
  for (const reporter of reporters) await reporter.report(fine).expect(204);
  const phone = await campus.openPhone("/list", { as: await campus.server.signInModerator() });
  const decide = (title: string, name: string) =>
    phone.card(title).first().getByRole("button", { name }).click();
  await phone.seesDeals("Free gold");

  await phone.openTab("Profile");
  await phone.tap("Moderation");
  await expect(phone.card("Free gold")).toContainText("No gold.");
  await expect(phone.card("Honest soup")).toContainText("Held for review");
  const photo = phone.card("Honest soup").first().locator("img");
  await eventually(async () =>
    expect(await photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0),
  );
  await decide("Honest soup", "Dismiss");
  await phone.seesDeals("Free gold");
  await decide("Free gold", "Suspend poster");
  await expect(phone.card("Free gold")).toContainText("who is suspended");
  await decide("Free gold", "Remove deal");
  await expect(phone.text("No open reports")).toBeVisible();

  const posters = await campus.openPhone(`/deal/${bad.id}`, { as: poster });
  await expect(posters.text("This deal is over: a moderator removed it.")).toBeVisible();
  await expect(posters.button("Edit deal")).toBeDisabled();

  await phone.radio("Suspended").click();
  await phone.tap(`Unsuspend ${poster.user.displayName}`);
  await expect(phone.text("No suspended users")).toBeVisible();
  await phone.radio("Removed").click();
  await phone.tap("Restore Free gold");
  await expect(phone.text("No removed deals")).toBeVisible();
  await phone.back();
  await phone.openTab("List");
  await phone.seesDeals("Honest soup", "Free gold");
  await posters.leaveAndReturn();
  await expect(posters.button("Edit deal")).toBeEnabled();
});

test("the queue keeps a card as it was shown, and a decision covers only that", async () => {
  const [poster, first, ...late] = await campus.server.signInMany(1 + REPORTS_TO_HOLD);
  const moderator = await campus.server.signInModerator();
  const deal = await campus.postDeal("Rude tacos", { by: poster, description: "Rude words" });
  await first.report(deal, "Read the text.").expect(204);
  await poster.patch(`/deals/${deal.id}`, { title: "Kind tacos", description: "Kind words" }).expect(200);
  await moderator.post("/blocks", { userId: poster.id }).expect(204);
  const phone = await campus.openPhone("/moderation", { as: moderator });
  const card = phone.card("Kind tacos");
  await expect(card).toContainText(/As it was reported.*Rude tacos.*Rude words/s);
  const dismiss = card.getByRole("button", { name: "Dismiss" });
  const place = await dismiss.boundingBox();

  for (const reporter of late) await reporter.report(deal).expect(204);
  await first.report(await campus.postDeal("Soup")).expect(204);
  await phone.leaveAndReturn();
  await expect(phone.button("Show 4 new reports")).toBeVisible();
  await phone.seesDeals("Kind tacos", "Soup");
  expect(await dismiss.boundingBox()).toEqual(place);
  await dismiss.click();
  await expect(card).toContainText(/Held for review.*4 reports/s);

  await phone.openDeal("Kind tacos");
  await phone.tap("Correct deal");
  await phone.field("Title").fill("$4 tacos");
  await phone.tap("Save changes");
  await expect(phone.button("Unblock poster")).toBeVisible();
  await phone.back();
  await phone.seesDeals("$4 tacos", "Soup");
  await phone.radio("Log").click();
  await expect(phone.text("Corrected “$4 tacos”")).toBeVisible();
});

test("a poster learns of a removal, asks once for a review, and gets the deal back", async () => {
  const poster = await campus.server.signIn();
  const deal = await campus.postDeal("Tuesday tacos", { by: poster });
  await poster.post("/hides", { dealId: deal.id }).expect(204);
  await campus.voteGone(deal, 3);
  const phone = await campus.openPhone("/list", { as: poster });
  await expect(phone.tab("Profile, new updates")).toBeVisible();
  await phone.openTab("Profile");
  await phone.tap(/^1 new update, Your deal was removed/);
  await expect(phone.text("New")).toBeVisible();
  await phone.text("Tuesday tacos").click();
  await expect(phone.button("Ask for a review")).toBeVisible();
  await expect(phone.button("Hide")).toBeHidden();
  await phone.tap("Edit deal");
  await expect(phone.text(/stays gone/)).toBeVisible();
  await phone.back();
  await phone.tap("Ask for a review");
  await phone.field("Why should it be back? (optional)").fill("It runs on Tuesdays.");
  await phone.tap("Send request");
  await expect(phone.text(/^You asked for a review/)).toBeVisible();
  await expect(phone.button("Ask for a review")).toBeHidden();
  await phone.back();
  await phone.back();
  await expect(phone.button("Points history")).toBeVisible();
  await expect(phone.tab("Profile, new updates")).toBeHidden();

  const moderators = await campus.openPhone("/moderation", { as: await campus.server.signInModerator() });
  await expect(moderators.card("Tuesday tacos")).toContainText("It runs on Tuesdays.");
  await moderators.tap("Restore");
  await expect(moderators.text("No open reports")).toBeVisible();
  await phone.leaveAndReturn();
  await expect(phone.button("1 new update, After a review, your deal is back")).toBeVisible();
});

test("Profile offers deals to check and ranks scouts, and a Gone voter is told of a reset", async () => {
  const [scout, rival, ...others] = await campus.server.signInMany(4);
  const [mine, theirs] = [
    await campus.postDeal("Mine", { by: scout }),
    await campus.postDeal("Soup", { by: rival }),
  ];
  await scout.vote(theirs, "gone").expect(200);
  for (const voter of others) await voter.vote(theirs, "still").expect(200);
  await rival.vote(mine, "still").expect(200);
  await campus.voteGone(
    await campus.postDeal("$1 off any latte before noon", { at: "Bean There", north: 0.3 }),
    1,
  );
  await campus.voteGone(await campus.postDeal("$2 slices", { at: "Pizza Stop", north: 0.6 }), 2);

  const phone = await campus.openPhone("/profile", { as: scout });
  const region = (name: string) => phone.page.getByRole("region", { name });
  await expect(region("Needs checking").getByRole("link")).toHaveTexts(["latte", "$2 slices"]);
  await expect(region("Top scouts here").getByRole("group")).toHaveTexts([/2 people/, /\(you\).*1 person/s]);
  await expect(phone.button("Edit Mine")).toBeVisible();
  await phone.text("$2 slices").click();
  await phone.tap("Still here");
  await phone.seesPoints(45);
  await phone.back();
  await expect(region("Needs checking").getByRole("link")).toHaveTexts(["latte"]);
  await phone.tap("See all that need checking");
  await phone.seesDeals("$1 off any latte before noon");

  await phone.page.goto(`/deal/${theirs.id}`);
  await expect(phone.text(/^Your Gone vote was reset/)).toBeVisible();
  await phone.page.goto("/settings");
  await phone.field("Display name").fill("Moderator");
  await phone.tap("Save display name");
  await expect(phone.alerts).toContainText("could pass for the people who run the app");
});

test("once confirmed, an owner corrects their restaurant and ends a deal there", async () => {
  const deal = await campus.postDeal("Old offer");
  const owner = await campus.server.signInOwner({ name: "Taco Spot", menuUrl: "https://tacos.example/menu" });
  const phone = await campus.openPhone("/profile", { as: owner });
  await expect(phone.heading("Taco Spot")).toBeVisible();
  await expect(phone.text("Not confirmed yet")).toBeVisible();
  await expect(phone.text("Broke").or(phone.text(owner.user.displayName))).toBeHidden();
  await phone.openDeal("Old offer");
  await expect(phone.text("Menu leads to tacos.example")).toBeVisible();
  await expect(phone.button("End deal")).toBeHidden();

  const moderators = await campus.openPhone("/moderation", { as: await campus.server.signInModerator() });
  await moderators.radio("Claims").click();
  await expect(moderators.text("Taco Spot")).toBeVisible();
  await moderators.tap(/^Confirm the claim/);
  await moderators.answer("Confirm");
  await expect(moderators.text("No claims to decide")).toBeVisible();
  await moderators.chip("Include decided claims").click();
  await expect(moderators.button(/^Release the claim/)).toBeVisible();

  await phone.back();
  await phone.tap("Correct name, address or pin");
  await phone.field("Address").fill("1 Main St");
  await phone.tap("Save changes");
  await expect(phone.text("1 Main St")).toBeVisible();
  await phone.tap("End Old offer");
  await phone.answer("End deal");
  await expect(phone.card("Old offer")).toBeHidden();
  expect((await owner.read(`/deals/${deal.id}`)).deal.endedBy).toBe("restaurant");
});

test("an owner is not told of points, and a deal's last midnight belongs to its last day", async () => {
  const phone = await campus.openPhone("/post", { as: await campus.server.signInOwner() });
  await addPhoto(phone);
  await phone.field("Title").fill("Two dogs");
  await phone.tap(/^Add description/);
  await phone.radio("Set hours").click();
  await phone.radio("Pick a date").click();
  await phone.field("Last day").fill("2099-05-14");
  await phone.tap("Post deal");
  await expect(phone.toast).toHaveTexts(["Your deal is on the map."]);
  await expect(phone.text("Runs daily 5–8 PM")).toBeVisible();
  await expect(phone.text("Ends on May 14, 2099 at midnight")).toBeVisible();
  await phone.tap("Delete deal");
  await expect(phone.text("This can't be undone.")).toBeVisible();
});

test("a moderator moves and merges restaurants, and the device's deals and an old link follow", async () => {
  const { restaurant } = await campus.postDeal("Soup", { at: "Taco Spot Downtown", north: 0.2 });
  const kept = (await campus.postDeal("Tacos")).restaurant;
  const phone = await campus.openPhone("/list", { as: await campus.server.signInModerator() });
  await phone.openDeal("Soup");
  await phone.tap(/^Correct restaurant/);
  await phone.field("Merge it into").fill("taco");
  await expect(phone.button(/^Taco Spot, /)).toBeVisible();
  await phone.tap(/^Taco Spot, /);
  await phone.answer("Merge");
  await expect(phone.heading("Taco Spot")).toBeVisible();
  await phone.back();
  await phone.seesRows("# Taco Spot", "Tacos", "Soup");
  await phone.page.goto(`/restaurant/${restaurant.id}`);
  await phone.seesRows("# Taco Spot", "Tacos", "Soup");

  await phone.page.goto(`/restaurant/${kept.id}/edit`);
  await phone.tap("Move the pin");
  await expect(phone.map).toBeVisible();
  await phone.drag(0, 200);
  await phone.tap("Use this spot");
  await phone.tap("Save changes");
  await expect(phone.toast).toContainText("Restaurant corrected.");
  const moved = (await campus.server.guest.read(`/restaurants/${kept.id}/deals`)).restaurant;
  expect(moved.lat).toBeGreaterThan(fromCampus(0.05).lat);
});
