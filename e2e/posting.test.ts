import { milesBetween } from "@student-deals/shared/rules/geo";
import sharp from "sharp";

import { blankImage, CAMPUS } from "../server/src/testing/client";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { dropCalls, loseAnswers } from "./support/network";
import type { Phone } from "./support/phone";

const campus = setUpCampus();

const yourPhoto = ({ page }: Phone) => page.getByRole("img", { name: "Your photo" });

async function fillIn(phone: Phone, restaurant: string) {
  await phone.choosePhoto(await blankImage().jpeg().toBuffer());
  await expect(yourPhoto(phone)).toBeVisible();
  await phone.field("Restaurant name").fill(restaurant);
  await phone.tap("I'm at the restaurant");
  await expect(phone.text(/^Position set/)).toBeVisible();
}

/** As a phone stores a portrait: on its side, with a note to turn it. Upright, its top half is blue. */
function sidewaysPhoto() {
  const blue = { create: { width: 1200, height: 1800, channels: 3, background: "blue" } } as const;
  return blankImage(2400, 1800)
    .composite([{ input: blue, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test("mistakes are named beside their fields, and a sideways photo posts upright at a placed pin", async () => {
  const scout = await campus.server.signIn();
  const phone = await campus.openPhone("/post", { as: scout });
  await phone.tap("Post deal");
  await expect(phone.alerts).toContainText("Add a photo of the deal.");
  await expect(phone.alerts).toContainText("The restaurant's name is needed.");

  await phone.choosePhoto(Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), "IMG_1.HEIC", "image/heic");
  await expect(phone.alerts).toContainText("Most browsers can't open iPhone HEIC photos");
  await phone.choosePhoto(await sidewaysPhoto());
  await expect(yourPhoto(phone)).toBeVisible();

  await phone.field("Restaurant name").fill("Bean Bar");
  await phone.radio("Coffee").click();
  await expect(phone.field("Title")).toHaveValue("Coffee deal at Bean Bar");
  await phone.field("Title").fill("$1");
  await phone.tap("Add description, hours or end date");
  await phone.field("Description (optional)").fill("x".repeat(501));
  await expect(phone.alerts).toHaveTexts([
    "Pick the restaurant from the list, or say where it is.",
    "The title needs at least 3 characters.",
    "The description can have at most 500 characters.",
  ]);
  await expect(phone.text("501/500")).toBeVisible();

  await phone.field("Title").fill("$1 drip");
  await phone.field("Description (optional)").fill("Bring a mug.");
  await phone.radio("Set days and hours").click();
  await phone.chip("Friday").click();
  await phone.field("From").fill("07:30");
  await phone.radio("In a week").click();
  await phone.tap("Place a pin");
  // Pressed before the map has come to rest.
  await phone.drag(0, 180, () => phone.button("Use this spot").press("Enter"));
  await expect(phone.alerts).toBeHidden();
  await phone.tap("Post deal");
  await expect(phone.heading("$1 drip")).toBeVisible();
  await expect(phone.text("Runs Mon–Thu 7:30 AM–8 PM")).toBeVisible();
  await expect(phone.text(/^Ends on /)).toBeVisible();

  const [deal] = (await scout.read("/me/deals")).deals;
  expect(deal).toMatchObject({ description: "Bring a mug.", restaurant: { address: "Ann Arbor, MI" } });
  expect(deal.restaurant.lat).toBeGreaterThan(CAMPUS.lat);
  expect(milesBetween(CAMPUS, deal.restaurant)).toBeCloseTo(0.2, 1);
  const photo = sharp((await scout.get(`/photos/${deal.photoKey}`).expect(200)).body);
  const { data, info } = await photo.raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 1200, height: 1600 });
  const blueAt = (x: number, y: number) => data[(y * info.width + x) * 3 + 2] > 200;
  expect([blueAt(100, 100), blueAt(1100, 100), blueAt(100, 1500)]).toEqual([true, true, false]);
});

test("autocomplete offers known restaurants first, with the deals that are already posted there", async () => {
  await campus.postDeal("Two tacos", { at: "Ann's Tacos" });
  const phone = await campus.openPhone("/post", { as: await campus.server.signIn() });
  await phone.choosePhoto(await blankImage().png().toBuffer(), "shot.png", "image/png");
  await phone.field("Restaurant name").fill("ann");
  await expect(phone.button(/^Ann Arbor, MI/)).toBeVisible();
  await expect(phone.button(/^Ann/).first()).toContainText("Ann's Tacos");
  await phone.tap(/^Ann's Tacos/);

  await expect(phone.text(/^Already posted here/)).toBeVisible();
  await phone.openDeal("Two tacos");
  await phone.tap("Still here");
  await phone.seesPoints(10);
  await phone.back();
  await phone.field("Title").fill("Free churro");
  await phone.tap("Post deal");
  await phone.seesPoints(35);
  await expect(phone.heading("Free churro")).toBeVisible();
  await phone.back();
  await expect(phone.field("Restaurant name")).toHaveValue("");
  await expect(yourPhoto(phone)).toBeHidden();
  await phone.openTab("List");
  await phone.seesRows("# Ann's Tacos", "Free churro", "Two tacos");
});

test("a draft and its photo survive a failed upload and a restart, and a lost answer never posts twice", async () => {
  const scout = await campus.server.signIn();
  let phone = await campus.openPhone("/post", { as: scout });
  await fillIn(phone, "Taco Spot");
  await phone.field("Title").fill("Two tacos");
  await dropCalls(phone, "POST /photos");
  await phone.tap("Post deal");
  await expect(phone.text(/^Can't reach the server/)).toBeVisible();

  phone = await campus.restart(phone, "/post");
  await expect(phone.field("Title")).toHaveValue("Two tacos");
  await expect(phone.field("Restaurant name")).toHaveValue("Taco Spot");
  await eventually(async () =>
    expect(await yourPhoto(phone).evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(64),
  );
  await loseAnswers(phone, "POST /deals");
  await phone.tap("Post deal");
  await expect(phone.text(/^Can't reach the server/)).toBeVisible();
  expect((await scout.read("/me/deals")).deals).toHaveLength(1);

  phone = await campus.restart(phone, "/post");
  await phone.field("Title").fill("Three tacos");
  await phone.tap("Post deal");
  await expect(phone.heading("Three tacos")).toBeVisible();
  await phone.seesPoints(25);
  expect((await scout.read("/me/deals")).deals).toMatchObject([{ title: "Three tacos" }]);
});

test("a post over the daily limit says when the next is possible, and the draft stays until discarded", async () => {
  const scout = await campus.server.signIn();
  await campus.postDeals(10, (number) => ({ title: `Special ${number}`, by: scout }));
  const phone = await campus.openPhone("/post", { as: scout });
  await fillIn(phone, "Bean Bar");
  await phone.tap("Post deal");
  await expect(phone.alerts).toContainText(/10 .* Try again tomorrow at \d/);
  await phone.seesPoints(250);
  await expect(phone.field("Restaurant name")).toHaveValue("Bean Bar");

  await phone.tap("Discard draft");
  await phone.answer("Discard");
  await expect(phone.field("Restaurant name")).toHaveValue("");
  await expect(yourPhoto(phone)).toBeHidden();
});

test("after a lost answer, a draft is posted afresh if it names another restaurant or its deal was deleted", async () => {
  const scout = await campus.server.signIn();
  const phone = await campus.openPhone("/post", { as: scout });
  const posted = async () => (await scout.read("/me/deals")).deals;
  async function postUnanswered(restaurant) {
    await fillIn(phone, restaurant);
    const restore = await loseAnswers(phone, "POST /deals");
    await phone.tap("Post deal");
    await expect(phone.text(/^Can't reach the server/)).toBeVisible();
    restore();
  }

  await postUnanswered("Taco Spot");
  await phone.field("Restaurant name").fill("Pizza Barn");
  await phone.tap("Post deal");
  await expect(phone.toast).toContainText("Your earlier try, at Taco Spot, got through too");

  await phone.back();
  await postUnanswered("Soup Stop");
  await scout.delete(`/deals/${(await posted())[0].id}`).expect(204);
  await phone.tap("Post deal");
  await expect(phone.heading("Food deal at Soup Stop")).toBeVisible();
  expect((await posted()).map(({ title, restaurant }) => [title, restaurant.name])).toEqual(
    ["Soup Stop", "Pizza Barn", "Taco Spot"].map((name) => [`Food deal at ${name}`, name]),
  );
});
