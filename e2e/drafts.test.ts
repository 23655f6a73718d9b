import sharp from "sharp";

import { violations } from "./support/axe";
import { type Account, setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { delayAnswers, dropCalls, loseAnswers } from "./support/network";
import type { Phone } from "./support/phone";
import { addPhoto, fillIn, seesPhoto, yourPhoto } from "./support/posting";

const campus = setUpCampus();

let scout: Account;
beforeEach(async () => (scout = await campus.server.signIn()));

const posted = async () => (await scout.read("/me/deals")).deals;
const places = async () => (await posted()).map(({ restaurant }) => restaurant.name);
const photoWidth = async ({ photoKey }) =>
  (await sharp((await scout.get(`/photos/${photoKey}`)).body).metadata()).width;

async function postUnanswered(phone: Phone, restaurant: string) {
  await fillIn(phone, restaurant);
  const restore = await loseAnswers(phone, "POST /deals");
  await phone.tap("Post deal");
  await expect(phone.text(/^Can't reach the server/)).toBeVisible();
  restore();
}

test("a draft and its photo survive a failed upload and a restart, and a lost answer never posts twice", async () => {
  let phone = await campus.openPhone("/post", { as: scout });
  await fillIn(phone, "Taco Spot");
  await phone.field("Title").fill("Two tacos");
  await dropCalls(phone, "POST /photos");
  await phone.tap("Post deal");
  await expect(phone.text(/^Can't reach the server/)).toBeVisible();

  phone = await campus.restart(phone, "/post");
  await expect(phone.field("Title")).toHaveValue("Two tacos");
  await expect(phone.field("Restaurant name")).toHaveValue("Taco Spot");
  await seesPhoto(phone, 64);
  await loseAnswers(phone, "POST /deals");
  await phone.tap("Post deal");
  await expect(phone.text(/^Can't reach the server/)).toBeVisible();
  expect(await posted()).toHaveLength(1);

  phone = await campus.restart(phone, "/post");
  await phone.field("Title").fill("Three tacos for $5");
  await addPhoto(phone, 80);
  await phone.tap("Post deal");
  await expect(phone.toast).toContainText("Your earlier try got through, and now has your changes.");
  await expect(phone.heading("Three tacos for $5")).toBeVisible();
  await phone.seesPoints(25);
  expect(await posted()).toMatchObject([{ title: "Three tacos for $5", priceCents: 500 }]);
  expect(await photoWidth((await posted())[0])).toBe(80);
});

test("a slow post takes no changes until it is stopped, and then what the form shows is posted", async () => {
  const phone = await campus.openPhone("/post", { as: scout });
  await fillIn(phone, "Taco Spot");
  await phone.field("Title").fill("Two tacso");
  const uploads = await delayAnswers(phone, "POST /photos");
  await phone.tap("Post deal");
  await eventually(async () => expect(uploads.held).toHaveLength(1));

  await phone.field("Title").focus();
  await phone.page.keyboard.type("x");
  await expect(phone.field("Title")).toHaveValue("Two tacso");
  await expect(phone.button("Library")).toBeHidden();
  await expect(phone.button("Discard draft")).toBeHidden();

  await phone.tap("Stop");
  await uploads.release();
  await addPhoto(phone, 80);
  await phone.field("Title").fill("Two tacos");
  expect(await posted()).toEqual([]);
  await phone.tap("Post deal");
  await expect(phone.heading("Two tacos")).toBeVisible();
  expect(await Promise.all((await posted()).map(photoWidth))).toEqual([80]);
});

test("after a lost answer, a corrected restaurant moves the deal or adds one, as the poster says", async () => {
  const phone = await campus.openPhone("/post", { as: scout });
  await postUnanswered(phone, "Tcao Spot");
  await phone.field("Restaurant name").fill("Taco Spot");
  await phone.tap("Post deal");
  await expect(phone.dialog).toContainText("is already posted at Tcao Spot");
  await phone.answer("Move it to Taco Spot");
  await expect(phone.heading("Food deal at Taco Spot")).toBeVisible();
  await phone.seesPoints(25);
  expect(await places()).toEqual(["Taco Spot"]);

  await phone.back();
  await postUnanswered(phone, "Soup Stop");
  await phone.field("Restaurant name").fill("Pizza Barn");
  await phone.tap("Post deal");
  await phone.answer("Post this one too");
  await expect(phone.heading("Food deal at Pizza Barn")).toBeVisible();
  expect(await places()).toEqual(["Pizza Barn", "Soup Stop", "Taco Spot"]);
});

test("after a lost answer, discarding says that the deal got through, and offers to delete it", async () => {
  const phone = await campus.openPhone("/post", { as: scout });
  await postUnanswered(phone, "Taco Spot");
  const reconnect = await dropCalls(phone, "POST /deals/settle");
  await phone.tap("Discard draft");
  await expect(phone.text(/^Your last try may have got through/)).toBeVisible();
  reconnect();
  await phone.tap("Discard draft");
  await expect(phone.dialog).toContainText("Your earlier try got through");
  expect(await violations(phone)).toEqual([]);
  await phone.answer("Delete it");
  await expect(phone.toast).toContainText("Deal deleted.");
  await expect(yourPhoto(phone)).toBeHidden();
  expect(await posted()).toEqual([]);

  await postUnanswered(phone, "Soup Stop");
  await phone.tap("Discard draft");
  await phone.answer("Keep it posted");
  await phone.seesPoints(25);
  await expect(phone.field("Restaurant name")).toHaveValue("");
  expect(await places()).toEqual(["Soup Stop"]);
});

test("with no posts left, the form says so at once, and a draft stays until it is discarded", async () => {
  await campus.postDeals(10, (number) => ({ title: `Special ${number}`, by: scout }));
  const phone = await campus.openPhone("/post", { as: scout });
  await expect(phone.text(/^You've used your 10 posts .* tomorrow at \d/)).toBeVisible();
  await fillIn(phone, "Bean Bar");
  await phone.tap("Post deal");
  await expect(phone.alerts).toContainText(/10 .* Try again tomorrow at \d/);
  await expect(phone.field("Restaurant name")).toHaveValue("Bean Bar");

  await phone.tap("Discard draft");
  await phone.answer("Discard");
  await expect(phone.field("Restaurant name")).toHaveValue("");
  await expect(yourPhoto(phone)).toBeHidden();
});

test("an edit and its photo survive a lost connection and a restart, and one taken back stays taken back", async () => {
  const deal = await campus.postDeal("Two tacos", { by: scout });
  const path = `/deal/${deal.id}/edit`;
  let phone = await campus.openPhone(path, { as: scout });
  await phone.field("Title").fill("Three tacos");
  await phone.radio("Coffee").click();
  await addPhoto(phone, 80);
  await loseAnswers(phone, `PATCH /deals/${deal.id}`);
  await phone.tap("Save changes");
  await expect(phone.text(/^Can't reach the server/)).toBeVisible();
  await phone.radio("Food").click();
  await phone.field("Title").fill("Four tacos");

  phone = await campus.restart(phone, path);
  await expect(phone.text(/^These changes from earlier/)).toBeVisible();
  await expect(phone.field("Title")).toHaveValue("Four tacos");
  await seesPhoto(phone, 80);
  await phone.tap("Save changes");
  await expect(phone.toast).toContainText("Changes saved.");
  expect(await posted()).toMatchObject([{ title: "Four tacos", category: "food" }]);
  expect(await phone.stored()).not.toContain("tried");
});
