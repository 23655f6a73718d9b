import { blankImage } from "../server/src/testing/client";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { record } from "./support/network";
import type { Phone } from "./support/phone";

const campus = setUpCampus();

const MOST_TABS = 60;
// More rows than a list draws at once, so that it reuses some.
const LUNCHES = 20;

function keyboardOf({ page }: Phone) {
  /** The name of the control that has the focus, if that is on the screen. */
  const focused = () =>
    page.evaluate(() => {
      const control = document.querySelector(":focus-visible");
      if (!control?.checkVisibility({ visibilityProperty: true })) return "";
      const { top, bottom } = control.getBoundingClientRect();
      return bottom > 0 && top < innerHeight ? (control.ariaLabel ?? control.textContent) : "";
    });
  const isOn = (name: RegExp) => eventually(async () => expect(await focused()).toMatch(name));

  async function tabTo(name: RegExp, mostTabs = MOST_TABS) {
    for (let tabs = 0; tabs < mostTabs && !name.test(await focused()); tabs++)
      await page.keyboard.press("Tab");
    await isOn(name);
  }

  async function press(name: RegExp, landsOn = name, key = "Enter") {
    await tabTo(name);
    await page.keyboard.press(key);
    await isOn(landsOn);
  }

  return { tabTo, press };
}

test("the keyboard alone finds, votes on, hides and posts deals, and the focus is never lost", async () => {
  await campus.postDeals(LUNCHES, (number) => ({ title: `Lunch ${number}`, at: "Diner", north: -2 }));
  await campus.postDeal("Two tacos", { north: 2 });

  const guest = await campus.openPhone("/", { isNew: true });
  await expect(guest.button("Use my location")).toBeVisible();
  await keyboardOf(guest).press(/^Use my location$/, /^Skip to tabs$/);

  const phone = await campus.openPhone("/", { as: await campus.server.signIn() });
  const { keyboard } = phone.page;
  const { tabTo, press } = keyboardOf(phone);
  await expect(phone.pin("Taco Spot")).toBeVisible();
  await press(/^Taco Spot,/, /^Deals at this pin$/);
  await expect(phone.card("Two tacos")).toBeVisible();
  await press(/^Two tacos,/, /^Back$/);
  await expect(phone.button("Still here")).toBeEnabled();
  await press(/^Still here$/);
  await phone.seesPoints(10);
  await press(/^Back$/, /^Two tacos,/);
  await press(/^Two tacos,/, /^Taco Spot,/, "Escape");
  await press(/^Food$/, /^Food$/, "Space");
  await expect(phone.chip("Food")).toBeChecked();

  await press(/^List$/);
  await expect(phone.card("Two tacos")).toBeVisible();
  await press(/^Show all 20 deals$/, /^Back$/);
  for (let number = LUNCHES; number > 0; number--) {
    await expect(phone.card(`Lunch ${number}`)).toBeVisible();
    await tabTo(new RegExp(`^Lunch ${number},`), number === LUNCHES ? MOST_TABS : 2);
  }
  await press(/^Options for Lunch 1$/, /^Save to Stash$/);
  await press(/^Save to Stash$/, /^Cancel$/, "Shift+Tab");
  await press(/^Hide this deal$/, /^Undo$/);
  await press(/^Undo$/, /^Options for Lunch [12]$/);
  await expect(phone.card("Lunch 1")).toBeVisible();
  await press(/^Back$/, /^Show all/);

  await press(/^Skip to tabs$/, /^List$/);
  await press(/^Post$/);
  await expect(phone.button("Post deal")).toBeVisible();
  const choosing = phone.page.waitForEvent("filechooser");
  await press(/^Post deal$/, /^Camera$/);
  await press(/^Library$/);
  const buffer = await blankImage().jpeg().toBuffer();
  await (await choosing).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect(phone.page.getByRole("img", { name: "Your photo" })).toBeVisible();
  await press(/^Post deal$/, /^Restaurant name$/);
  await keyboard.insertText("Taco Sp");
  await expect(phone.button(/^Taco Spot,/)).toBeVisible();
  await press(/^Taco Spot,/, /./);
  await press(/^Post deal$/, /^Back$/);
  await phone.seesPoints(35);

  await press(/^35 points$/, /./);
  await expect(phone.button("Settings")).toBeVisible();
  await press(/^Settings$/, /^Back$/);
  await tabTo(/^Display name$/);
  await keyboard.type("Kim");
  await press(/^Save display name$/, /^Display name$/);
});

test("a held Enter presses once, and does not answer the question that it opens", async () => {
  const deal = await campus.postDeal("Two tacos");
  await campus.voteGone(deal, 2);
  const phone = await campus.openPhone(`/deal/${deal.id}`, { as: await campus.server.signIn() });
  const { keyboard } = phone.page;
  const votes = record(phone, `POST /deals/${deal.id}/votes`);
  await expect(phone.button("Gone now")).toBeEnabled();
  await keyboardOf(phone).tabTo(/^Gone now$/);
  await keyboard.down("Enter");
  await expect(phone.dialog).toContainText("Remove this deal for everyone?");
  await keyboardOf(phone).tabTo(/^Yes, remove it$/, 0);
  // A second `down` is the key's repeat.
  await keyboard.down("Enter");
  await keyboard.up("Enter");
  await phone.answer("Cancel");
  expect(votes).toHaveLength(1);
  await expect(phone.text("2/3 gone")).toBeVisible();
});
