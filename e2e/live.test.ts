import { MINUTE_MS } from "@student-deals/shared/rules/time";

import { violations } from "./support/axe";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { record } from "./support/network";

const campus = setUpCampus();

const POLL_MS = 20_000;
// The slowest that still counts as a double tap.
const DOUBLE_TAP_GAP_MS = 300;

test("a scrolled list stays put and counts new deals, and a short loss of network costs a small refresh", async () => {
  const deals = await campus.postDeals(45, (number) => ({
    title: `Special ${number}`,
    at: `Stall ${number}`,
  }));
  const phone = await campus.openPhone("/list", { skipsTime: true });
  await phone.scrollTo("Special 2");
  const row = phone.card("Special 3");
  await row.getByRole("link").click({ trial: true });
  const place = await row.boundingBox();

  await campus.postDeal("Fresh bagels", { at: "Bagel Barn" });
  await campus.postDeal("Second special", { at: "Stall 4" });
  await campus.voteGone(deals[44], 3);
  await campus.skip(phone, POLL_MS);
  await expect(phone.button("2 new deals")).toBeVisible();
  expect(await violations(phone)).toEqual([]);
  await eventually(async () => expect(await row.boundingBox()).toEqual(place));

  await phone.device.setOffline(true);
  await campus.skip(phone, POLL_MS);
  await expect(phone.offlineBanner).toBeVisible();
  const pages = record(phone, "GET /deals");
  const refreshed = phone.page.waitForResponse(/\/deals\?/);
  await phone.device.setOffline(false);
  await refreshed;
  await expect(phone.offlineBanner).toBeHidden();
  await eventually(async () => expect(await row.boundingBox()).toEqual(place));

  await phone.tap("2 new deals");
  await eventually(async () =>
    expect((await phone.rows()).slice(0, 7)).toEqual([
      "# Stall 4",
      "Second special",
      "Special 4",
      "# Bagel Barn",
      "Fresh bagels",
      "# Stall 44",
      "Special 44",
    ]),
  );
  expect(pages.filter(({ searchParams }) => searchParams.has("cursor"))).toEqual([]);
});

test("a deal that comes on at midnight joins an open On now list", async () => {
  // A Monday, 11:58 PM on campus.
  await campus.setTime("2030-01-08T04:58:00Z");
  await campus.postDeal("Taco Tuesday", { hours: { days: [2], from: "00:00", to: "02:00" } });
  const phone = await campus.openPhone("/list", { skipsTime: true });
  await phone.seesDeals("Taco Tuesday");
  await phone.search.fill("on now");
  await phone.seesDeals();
  await campus.skip(phone, 2 * MINUTE_MS);
  await phone.seesDeals("Taco Tuesday");
});

describe("a double tap is one action", () => {
  /** The device's clock stands still meanwhile, so that a busy machine cannot stretch the gap. */
  async function doubleTap({ page, device }, button, afterFirst: () => Promise<unknown>) {
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    await device.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    let waited = 0;
    await eventually(async () => {
      if (waited < DOUBLE_TAP_GAP_MS) await device.clock.runFor(1).then(() => waited++);
      await afterFirst();
    });
    await device.clock.runFor(DOUBLE_TAP_GAP_MS - waited);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await device.clock.resume();
  }

  test("on Unhide, Remove deal and Dismiss, though the next row comes under the finger", async () => {
    const [moderator, reporter] = [await campus.server.signInModerator(), await campus.server.signIn()];
    const deals = await campus.postDeals(3, (number) => ({ title: `Special ${number}` }));
    for (const deal of deals) {
      await moderator.post("/hides", { dealId: deal.id }).expect(204);
      await reporter.report(deal).expect(204);
    }
    const phone = await campus.openPhone("/settings/hidden", { as: moderator, skipsTime: true });
    const tapFirstTwice = (name, left: number) =>
      doubleTap(phone, phone.button(name).first(), async () =>
        expect(await phone.button(name).count()).toBe(left),
      );

    await tapFirstTwice(/^Unhide /, 2);
    await phone.page.goto("/moderation");
    await tapFirstTwice("Remove deal", 2);
    await tapFirstTwice("Dismiss", 1);
    await phone.page.reload();
    await expect(phone.button("Dismiss")).toHaveCount(1);
    expect((await moderator.read("/moderation/deals")).deals).toHaveLength(1);
    expect((await moderator.read("/hides")).deals).toHaveLength(2);
  });

  test("on a dialog's button, and on Gone now when it opens a dialog", async () => {
    const deals = await campus.postDeals(8, (number) => ({ title: `Special ${number}` }));
    await campus.voteGone(deals[7], 2);
    const phone = await campus.openPhone("/list", { as: await campus.server.signIn(), skipsTime: true });
    const dialogs = (count: number) => async () => expect(await phone.dialog.count()).toBe(count);

    await phone.tap("Options for Special 7");
    await doubleTap(phone, phone.button("Save to Stash"), dialogs(0));
    await expect(phone.page).toHavePath("/list");
    await phone.openDeal("Special 8");
    await doubleTap(phone, phone.button("Gone now"), dialogs(1));
    await phone.answer("Yes, remove it");
    await phone.seesPoints(10);
  });
});
