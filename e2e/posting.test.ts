import { milesBetween } from "@student-deals/shared/rules/geo";
import sharp from "sharp";

import { blankImage, CAMPUS } from "../server/src/testing/client";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { addPhoto, fillIn, seesPhoto, yourPhoto } from "./support/posting";

const campus = setUpCampus();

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
  await phone.radio("Set hours").click();
  await phone.tap("Choose Mon–Fri");
  await phone.chip("Friday").click();
  await phone.field("From").fill("07:30");
  await phone.radio("Pick a date").click();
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

test("a deal at a known restaurant takes a photo, a tap and a title, and Tuesdays one tap more", async () => {
  await campus.postDeal("Soup", { at: "Soup Stop", north: 0.4 });
  await campus.postDeal("Two tacos", { at: "Taco Spot", north: 0.1 });
  await campus.postDeal("Pie", { at: "Pie Far Away", north: 30 });
  const scout = await campus.server.signIn();
  const phone = await campus.openPhone("/post", { as: scout });
  await addPhoto(phone);
  await expect(phone.button(/Ann Arbor/).first()).toContainText("Taco Spot");
  await expect(phone.button(/^Pie Far Away/)).toBeHidden();
  await phone.tap(/^Soup Stop/);
  await phone.field("Title").fill("$3.50 chili");
  await phone.chip("Tuesday").click();
  await phone.tap("Post deal");
  await expect(phone.heading("$3.50 chili")).toBeVisible();
  expect((await scout.read("/me/deals")).deals).toMatchObject([
    { priceCents: 350, hours: { days: [2], from: "00:00", to: "00:00" }, restaurant: { name: "Soup Stop" } },
  ]);
});

test("a happy hour has two categories and two windows, and Tonight ends with the restaurant's night", async () => {
  await campus.setTime("2030-01-08T14:00:00-05:00");
  const scout = await campus.server.signIn();
  const phone = await campus.openPhone("/post", { as: scout, timezoneId: "Asia/Tokyo" });
  await fillIn(phone, "Corner Tap");
  await phone.tap("Add a second category");
  await phone.radio("Alcohol").last().click();
  await phone.tap("Add description, hours or end date");
  await phone.radio("Tonight").click();
  await phone.chip("Thursday").click();
  await phone.tap("Post deal");
  await expect(phone.alerts).toContainText("The deal would end before its hours come.");

  await phone.chip("Tuesday").click();
  await phone.radio("Set hours").click();
  await expect(phone.text(/^Ends Tue, Jan 8 at midnight/)).toBeVisible();
  await phone.tap("Add other hours");
  await phone.field("From").last().fill("22:00");
  await expect(phone.text(/^Ends Wed, Jan 9 at 2 AM/)).toBeVisible();
  await expect(phone.alerts).toBeHidden();
  await phone.tap("Post deal");
  await expect(phone.heading("Food deal at Corner Tap")).toBeVisible();
  expect((await scout.read("/me/deals")).deals).toMatchObject([
    {
      alsoCategory: "alcohol",
      hours: { days: [2, 4], from: "17:00", to: "20:00" },
      moreHours: [{ days: [2, 4], from: "22:00", to: "02:00", untilClose: true }],
      expiresAt: "2030-01-09T07:00:00.000Z",
    },
  ]);
});

test("with a position set, names are still suggested, and a near match is asked about", async () => {
  const known = (await campus.postDeal("Slice", { at: "Mancini's Pizza" })).restaurant;
  const scout = await campus.server.signIn();
  const phone = await campus.openPhone("/post", { as: scout });
  const newest = async () => (await scout.read("/me/deals")).deals[0].restaurant;
  await fillIn(phone, "New place");
  await phone.field("Restaurant name").fill("Mancini");
  await expect(phone.button(/^Mancini's Pizza/)).toBeVisible();
  await phone.tap("Clear the position");
  await expect(phone.text(/^Position set/)).toBeHidden();

  await fillIn(phone, "Mancini Pizzeria");
  await phone.tap("Post deal");
  await expect(phone.dialog).toContainText("Did you mean Mancini's Pizza?");
  await phone.answer("Cancel");
  await phone.tap("Post deal");
  await phone.answer("Yes, Mancini's Pizza");
  await expect(phone.heading("Food deal at Mancini's Pizza")).toBeVisible();
  expect(await newest()).toEqual(known);

  await phone.back();
  await fillIn(phone, "Mancini's Coffee");
  await phone.tap("Post deal");
  await phone.answer("No, add Mancini's Coffee");
  await expect(phone.heading("Food deal at Mancini's Coffee")).toBeVisible();
  expect((await newest()).id).not.toBe(known.id);
});

test("a tall, transparent menu is posted black on white, and opens at full width to be zoomed", async () => {
  const scout = await campus.server.signIn();
  const phone = await campus.openPhone("/post", { as: scout });
  const sheet = (width, height, background) =>
    sharp({ create: { width, height, channels: 4, background } }).png();
  const menu = sheet(600, 2400, "#0000").composite([
    { input: await sheet(600, 300, "black").toBuffer(), left: 0, top: 0 },
  ]);
  await fillIn(phone, "Taco Spot");
  await phone.choosePhoto(await menu.toBuffer(), "menu.png", "image/png");
  await seesPhoto(phone, 400);
  await phone.tap("Post deal");
  await phone.tap("Show the whole photo");

  const photo = phone.dialog.getByRole("img").first();
  await eventually(async () =>
    expect(await photo.boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 1560 }),
  );
  await phone.tap("Zoom in");
  await eventually(async () =>
    expect(await photo.boundingBox()).toMatchObject({ x: expect.closeTo(-97.5, -1), width: 585 }),
  );
  await phone.tap("Close the photo");
  await expect(phone.dialog).toBeHidden();

  const [{ photoKey }] = (await scout.read("/me/deals")).deals;
  const grey = await sharp((await scout.get(`/photos/${photoKey}`)).body)
    .greyscale()
    .raw()
    .toBuffer();
  expect([grey[0], grey.at(-1)]).toEqual([0, 255]);
});
