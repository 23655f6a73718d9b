import { HOUR_MS } from "@student-deals/shared/rules/time";

import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { delayAnswers, dropCalls } from "./support/network";
import type { Phone } from "./support/phone";

const campus = setUpCampus();

test("a slow call shows the last results under the banner, until its answer comes", async () => {
  await campus.postDeal("Two tacos");
  const phone = await campus.openPhone("/list");
  await eventually(async () => expect(await phone.stored()).toContain("Two tacos"));
  await campus.postDeal("Free churro");

  const answers = await delayAnswers(phone, "GET /deals");
  await phone.page.reload();
  await expect(phone.offlineBanner).toBeVisible();
  await phone.seesDeals("Two tacos");
  await answers.release();
  await phone.seesDeals("Free churro", "Two tacos");
  await expect(phone.offlineBanner).toBeHidden();
});

test("expiry and filters apply to the cache, and the banner clears by itself once the server is back", async () => {
  await campus.postDeal("Cheap latte", { at: "Bean Bar", north: 2, category: "coffee" });
  await campus.postDeal("Soup", { at: "Soup Stop", north: -2 });
  await campus.postDeal("Last call", { expiresAt: new Date(Date.now() + HOUR_MS) });
  const phone = await campus.openPhone("/", { skipsTime: true });
  await expect(phone.markers).toHaveCount(3);
  await phone.openTab("List");
  await phone.seesDeals("Last call", "Soup", "Cheap latte");

  // The phone still has a network, so it is told neither of the loss nor of the return.
  const reconnect = await dropCalls(phone, "*");
  await campus.skip(phone, 2 * HOUR_MS);
  await expect(phone.offlineBanner).toBeVisible();
  await phone.seesDeals("Soup", "Cheap latte");
  await phone.openTab("Map");
  await phone.seesMarkers("Bean Bar, Coffee, 1 deal", "Soup Stop, Food, 1 deal");
  await phone.chip("Coffee").click();
  await phone.seesMarkers("Bean Bar, Coffee, 1 deal");
  await phone.pin("Bean Bar").click();
  await phone.seesDeals("Cheap latte");

  reconnect();
  await expect(phone.offlineBanner).toBeHidden();
});

test("the service worker keeps each script under its own address", async () => {
  const { page } = await campus.openPhone("/", { serviceWorkers: "allow" });
  await page.evaluate(() => navigator.serviceWorker.ready);
  const kept = await page.evaluate(() =>
    Promise.all([...document.scripts].map(async ({ src }) => (await caches.match(src))?.ok)),
  );
  expect(new Set(kept)).toEqual(new Set([true]));
});

test("after a restart offline, a pin opens with the thumbnail that was seen before", async () => {
  await campus.postDeal("Two tacos");
  const phone = await campus.openPhone("/list", { serviceWorkers: "allow" });
  const isDrawn = ({ page }: Phone) =>
    eventually(async () =>
      expect(
        await page
          .getByTestId("deal-card")
          .locator("img")
          .last()
          .evaluate((image) => image.naturalWidth),
      ).toBeGreaterThan(0),
    );
  await isDrawn(phone);
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  await phone.device.setOffline(true);

  const restarted = await campus.restart(phone, "/");
  await restarted.pin("Taco Spot").click();
  await restarted.seesDeals("Two tacos");
  await expect(restarted.offlineBanner).toBeVisible();
  await isDrawn(restarted);
});
