import { DAILY_LIMITS } from "@student-deals/shared/rules/limits";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { violations } from "./support/axe";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { catchLinks, delayAnswers, intercept, loseAnswers, record } from "./support/network";
import type { Phone } from "./support/phone";

const campus = setUpCampus();

async function seesBarrier(phone: Phone, reason: string | RegExp) {
  await expect(phone.text(reason)).toBeVisible();
  for (const name of ["Still here", "Gone now"]) await expect(phone.button(name)).toBeDisabled();
}

test("the vote that would remove a deal asks first, and the poster then sees why it ended", async () => {
  const poster = await campus.server.signIn();
  const deal = await campus.postDeal("Two tacos", { by: poster });
  await campus.voteGone(deal, 1);
  const [voter, owner] = await Promise.all([
    campus.openPhone(`/deal/${deal.id}`, { as: await campus.server.signIn() }),
    campus.openPhone(`/deal/${deal.id}`, { as: poster }),
  ]);
  await seesBarrier(owner, "This is your deal, so others vote on it.");
  await expect(voter.text("1/3 gone")).toBeVisible();

  // This phone has yet to hear of the second vote.
  await campus.voteGone(deal, 1);
  await voter.tap("Gone now");
  await expect(voter.dialog).toContainText("Remove this deal for everyone?");
  await voter.answer("Cancel");
  expect((await poster.read(`/deals/${deal.id}`)).deal).toMatchObject({ status: "active", goneCount: 2 });
  await voter.seesPoints(0);

  await voter.tap("Gone now");
  await voter.answer("Yes, remove it");
  await expect(voter.toast).toContainText(/\+10\s+Removed for everyone/);
  await owner.leaveAndReturn();
  await seesBarrier(owner, "This deal is over: 3 people voted it gone.");
});

test("a guest signs in and is back at the deal, where a double tap shows at once and sends one vote", async () => {
  const deal = await campus.postDeal("Two tacos");
  const phone = await campus.openPhone(`/deal/${deal.id}`);
  await expect(phone.text("Sign in to vote, for +10")).toBeVisible();
  await phone.tap("Still here");
  await campus.signIn(phone, "ana@school.example");
  await expect(phone.page).toHavePath(`/deal/${deal.id}`);

  const call = `POST /deals/${deal.id}/votes`;
  const [sent, answers] = [record(phone, call), await delayAnswers(phone, call)];
  await phone.button("Still here").dblclick();
  await eventually(async () =>
    expect(await phone.button("Still here").getAttribute("aria-busy")).toBe("true"),
  );
  await answers.release();
  await expect(phone.text(/^You voted Still here, and can change it\. Pays again/)).toBeVisible();
  await phone.seesPoints(10);
  expect(sent).toHaveLength(1);
});

test("a vote whose answer was lost pays once, and a refusal changes nothing", async () => {
  const [deal, other] = [await campus.postDeal("Two tacos"), await campus.postDeal("Free churro")];
  const voter = await campus.server.signIn();
  const phone = await campus.openPhone("/list", { as: voter });
  await phone.openDeal("Two tacos");
  const stopLosing = await loseAnswers(phone, `POST /deals/${deal.id}/votes`);
  await phone.tap("Gone now");
  await expect(phone.toast).toContainText("Can't reach the server");
  stopLosing();
  await phone.tap("Gone now");
  await expect(phone.toast).toContainText("This deal pays again");
  await expect(phone.text("1/3 gone")).toBeVisible();

  await phone.back();
  await phone.openDeal("Free churro");
  await expect(phone.text("Been there? Vote to earn +10")).toBeVisible();
  // While the vote is on its way, since an app that knew already would not send it.
  await intercept(phone, `POST /deals/${other.id}/votes`, async (route) => {
    await campus.server.suspend(voter.id);
    await route.continue();
  });
  await phone.tap("Gone now");
  await expect(phone.toast).toContainText("Your account is suspended.");
  await seesBarrier(phone, "Your account is suspended, so you can't vote.");
  await expect(phone.text("0/3 gone")).toBeVisible();
  await phone.seesPoints(10);
  expect((await voter.read(`/deals/${other.id}`)).viewer.vote).toBeNull();
  await phone.back();
  await phone.openTab("Post");
  await expect(phone.text("Your account is suspended")).toBeVisible();
});

test("a restaurant account, and a scout at the daily limit, are told why they cannot vote", async () => {
  const deal = await campus.postDeal("Two tacos");
  const busyVoter = await campus.server.signIn();
  for (let cast = 0; cast < DAILY_LIMITS.votes; cast++) await busyVoter.vote(deal, "still").expect(200);
  const [owner, scout] = await Promise.all([
    campus.openPhone(`/deal/${deal.id}`, { as: await campus.server.signInOwner() }),
    campus.openPhone(`/deal/${deal.id}`, { as: busyVoter }),
  ]);
  await seesBarrier(owner, "Restaurant accounts can't vote.");
  await seesBarrier(scout, /^You've used all 50 of today's votes\. You can vote again tomorrow at/);
});

test('after Directions, "Was it still there?" is asked once', async () => {
  const deal = await campus.postDeal("Two tacos");
  const phone = await campus.openPhone(`/deal/${deal.id}`, {
    as: await campus.server.signIn(),
    prepare: catchLinks,
  });
  await expect(phone.button("Directions")).toBeVisible();
  await phone.leaveAndReturn();
  await phone.tap("Directions");
  await phone.leaveAndReturn();
  await expect(phone.dialog).toContainText("Was it still there?");
  expect(await violations(phone)).toEqual([]);
  await phone.answer("Yes, still here");
  await phone.seesPoints(10);

  await phone.leaveAndReturn();
  await phone.tap("Save");
  await expect(phone.button("Saved")).toBeVisible();
  await expect(phone.dialog).toBeHidden();
});

test("End deal takes a deal off the list and keeps its points, and a later end brings it back", async () => {
  const poster = await campus.server.signIn();
  await campus.postDeal("Two tacos", { by: poster });
  const phone = await campus.openPhone("/list", { as: poster });
  await phone.openDeal("Two tacos");
  await expect(phone.button("End deal")).toBeVisible();
  await expect(phone.button("Block poster")).toBeHidden();
  await phone.tap("End deal");
  await phone.answer("End deal");
  await seesBarrier(phone, "This deal is over: you ended it.");
  await phone.back();
  await expect(phone.text(/^No deals within/)).toBeVisible();
  await phone.seesPoints(25);

  await phone.openTab("Profile");
  await expect(phone.card("Two tacos")).toContainText("Expired");
  await phone.tap("Edit Two tacos");
  await phone.radio("Pick a date").click();
  await phone.tap("Save changes");
  await phone.openTab("List");
  await phone.seesDeals("Two tacos");
});

test("statuses read the same on rows and detail, and follow expiry and removal by themselves", async () => {
  const [poster, voter] = await campus.server.signInMany(2);
  await campus.postDeal("Forgotten");
  await campus.advanceTime(36 * DAY_MS);
  const confirmed = await campus.postDeal("Checked");
  const edited = await campus.postDeal("Reworded", { by: poster });
  for (const deal of [confirmed, edited]) await voter.vote(deal, "still").expect(200);
  await campus.advanceTime(2.5 * HOUR_MS);
  await poster.patch(`/deals/${edited.id}`, { description: "Now $4." }).expect(200);
  const expiresAt = new Date(campus.server.clock.now().getTime() + 41 * MINUTE_MS);
  await campus.postDeal("Last call", { expiresAt });

  const phone = await campus.openPhone("/list", { skipsTime: true });
  await expect(phone.card("Last call")).toContainText(/Ends in 4[01] min/);
  await expect(phone.card("Reworded")).toContainText("Edited since last confirmed");
  await expect(phone.card("Checked")).toContainText("Confirmed 2 h ago");
  await expect(phone.card("Forgotten")).toContainText("Unconfirmed for 5 weeks");
  await phone.openDeal("Last call");
  await expect(phone.text(/^Ends in 4[01] min$/)).toBeVisible();

  await campus.skip(phone, HOUR_MS);
  await seesBarrier(phone, "This deal is over: it expired.");
  await campus.voteGone(confirmed, 3);
  await phone.back();
  await phone.seesDeals("Reworded", "Forgotten");
});

test("the browser's Back dismisses a question along with its screen", async () => {
  await campus.voteGone(await campus.postDeal("Two tacos"), 2);
  const phone = await campus.openPhone("/list", { as: await campus.server.signIn() });
  await phone.openDeal("Two tacos");
  await phone.tap("Gone now");
  await expect(phone.dialog).toBeVisible();
  await phone.page.goBack();
  await expect(phone.dialog).toBeHidden();
  await expect(phone.card("Two tacos")).toContainText("2 of 3 say gone");
});
