import { REPORTS_TO_HOLD } from "@student-deals/shared/rules/limits";

import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";

const campus = setUpCampus();

test("a report needs a reason, reaches the queue with its note, and is followed by an offer to hide", async () => {
  await campus.postDeal("Soup");
  await campus.postDeal("Free gold");
  const phone = await campus.openPhone("/list", { as: await campus.server.signIn() });
  await phone.openDeal("Free gold");
  await phone.tap("Report");
  await phone.field("Note (optional)").fill("They laughed at me.");
  await phone.tap("Send report");
  await expect(phone.alerts).toContainText("Choose a reason.");
  await expect(phone.radio(/./)).toHaveTexts(["Fake", "Expired", "Offensive", "Spam", "Other"]);
  await phone.radio("Spam").click();
  await phone.tap("Send report");

  await expect(phone.dialog).toContainText("Thanks for reporting");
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
