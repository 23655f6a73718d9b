import { MINUTE_MS } from "@student-deals/shared/rules/time";

import { fromCampus, setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { catchLinks, record } from "./support/network";

const campus = setUpCampus();

test("location is explained, then used, and refreshed on return once it is 10 minutes old", async () => {
  await campus.postDeal("Campus tacos");
  await campus.postDeal("Hometown pie", { at: "Pie Place", north: 40 });
  const phone = await campus.openPhone("/", { isNew: true, skipsTime: true });
  await expect(phone.text(/^Your location finds the deals close by/)).toBeVisible();
  await phone.tap("Use my location");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
  await expect(phone.text("Near you")).toBeVisible();

  const { lat, lng } = fromCampus(40);
  await phone.device.setGeolocation({ latitude: lat, longitude: lng });
  await campus.skip(phone, 5 * MINUTE_MS);
  await phone.leaveAndReturn();
  await phone.openTab("List");
  await phone.seesDeals("Campus tacos");

  await campus.skip(phone, 6 * MINUTE_MS);
  await phone.leaveAndReturn();
  await phone.seesDeals("Hometown pie");
});

test("with location denied, a city or ZIP code is typed as people type it, and is remembered", async () => {
  await campus.postDeal("Campus tacos");
  const phone = await campus.openPhone("/", { isNew: true, at: null });
  await phone.tap("Use my location");
  await expect(phone.text(/switched off for this app\. Type a city or ZIP code instead/)).toBeVisible();
  await expect(phone.text(/To allow it, tap the icon beside this page's address/)).toBeVisible();

  const town = phone.field("City or ZIP code");
  await town.fill("qqqzzz");
  await expect(phone.alerts).toContainText("No city or ZIP code matches that");
  await town.fill("st louis");
  await expect(phone.button(/Louis/).first()).toContainText("St. Louis, MO");
  await town.fill("47907-2040");
  await phone.tap(/^47907 West Lafayette/);
  await expect(phone.text(/^Near 47907 West Lafayette/)).toBeVisible();
  await expect(phone.text(/^No deals within 5 miles/)).toBeVisible();

  await phone.tap(/Change place$/);
  await town.fill("Ann Arbor MI");
  await town.press("Enter");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
  await phone.page.reload();
  await expect(phone.text("Near Ann Arbor, MI")).toBeVisible();
});

test("a location call that never returns gives way to typing a place", async () => {
  const phone = await campus.openPhone("/", {
    isNew: true,
    skipsTime: true,
    prepare: ({ page }) =>
      page.addInitScript(() => {
        navigator.geolocation.getCurrentPosition = () => void (document.body.dataset.locating = "");
      }),
  });
  await phone.tap("Use my location");
  await phone.page.waitForSelector("[data-locating]");
  await campus.skip(phone, 20_000);
  await expect(phone.text(/couldn't be found in time\. Type a city or ZIP code instead/)).toBeVisible();
});

test("a link opens its deal with no onboarding, and Directions is one tap away", async () => {
  const poster = await campus.server.signIn();
  const deal = await campus.postDeal("Two tacos", { by: poster, description: "<b>Cash</b> only" });
  const phone = await campus.openPhone("about:blank", { isNew: true, at: null });
  const [opened, searches] = [await catchLinks(phone), record(phone, "GET /deals")];
  await phone.page.goto(`/deal/${deal.id}`);

  const facts = ["Two tacos", "<b>Cash</b> only", "Taco Spot", deal.restaurant.address, "New", "0/3 gone"];
  const credit = ["Not confirmed yet", `Posted by ${poster.user.displayName}`, "Broke"];
  for (const words of [...facts, ...credit]) await expect(phone.text(words)).toBeVisible();
  await expect(phone.page.getByRole("img", { name: "Photo of Two tacos" })).toBeVisible();
  await phone.tap("Directions");
  await expect(phone.page).toHavePath(`/deal/${deal.id}`);
  await eventually(() => expect(opened).toEqual([expect.stringContaining("q=42.278,-83.738(Taco%20Spot)")]));
  expect(searches).toEqual([]);

  await poster.delete(`/deals/${deal.id}`).expect(204);
  await phone.leaveAndReturn();
  await phone.answer("I didn't go");
  await expect(phone.text("This deal isn't available")).toBeVisible();
  await phone.tap("See deals nearby");
  await expect(phone.button("Use my location")).toBeVisible();
});
