import { HOUR_MS } from "@student-deals/shared/rules/time";

import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { delayAnswers, dropCalls, intercept } from "./support/network";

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

test("the stored cache stays under the 2 MB that Android can read, and favorites are stored apart", async () => {
  await campus.postDeal("Two tacos");
  const phone = await campus.openPhone("/list");
  await phone.chooseFromMenu("Two tacos", "Save to Stash");
  await intercept(phone, "GET /deals", async (route) => {
    const json = await (await route.fetch()).json();
    const radius = new URL(route.request().url()).searchParams.get("radius");
    Object.assign(json.sections[0].deals[0], { title: `Within ${radius}`, description: "é".repeat(300_000) });
    await route.fulfill({ json });
  });
  for (const [choice, radius] of Object.entries({
    "1 mile": 1,
    "10 miles": 10,
    "25 miles": 25,
    All: "all",
  })) {
    await phone.radio(choice).click();
    await phone.seesDeals(`Within ${radius}`);
  }

  await eventually(async () => expect(await phone.stored()).toContain("Within all"));
  const { cache, stash } = JSON.parse(await phone.stored());
  expect(Buffer.byteLength(cache)).toBeLessThan(2_000_000);
  expect(stash).toContain("Two tacos");
});
