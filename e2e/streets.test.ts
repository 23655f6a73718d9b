import { addCampus, importMapInto, smallMap, square } from "../server/src/testing/maps";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";

const campus = setUpCampus();

function importCampus() {
  const map = smallMap();
  addCampus(map, "Huron State University");
  map.area(square(0.06, 0.1, 0.02), { building: "yes", name: "Angell Hall" });
  return importMapInto(campus.server, map);
}

/** The tiles on screen, as the page gets them through its caches. */
const tilesOn = ({ page }) =>
  page
    .locator(".leaflet-tile-loaded")
    .evaluateAll(async (tiles) =>
      (await Promise.all(tiles.map(async ({ src }) => (await fetch(src)).text()))).join(),
    );

test("Welcome offers the imported campus in one tap, and its halls are places to go to", async () => {
  await importCampus();
  const phone = await campus.openPhone("/", { isNew: true });
  await phone.tap("Huron State University");
  await expect(phone.text("Near campus")).toBeVisible();
  await expect(phone.text("© OpenStreetMap contributors")).toBeVisible();

  await phone.search.fill("angell");
  await phone.tap("Go to Angell Hall");
  await expect(phone.text("Near Angell Hall")).toBeVisible();
});

test("tiles that were kept from before an import give way to streets", async () => {
  const phone = await campus.openPhone("/", { serviceWorkers: "allow" });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await eventually(async () => expect(await tilesOn(phone)).toContain("<svg"));
  expect(await tilesOn(phone)).not.toContain("clipPath");
  await expect(phone.text("© OpenStreetMap contributors")).toHaveCount(0);

  await importCampus();
  await phone.page.reload();
  await eventually(async () => expect(await tilesOn(phone)).toContain("clipPath"));
});

test("tiles that failed offline are drawn once the network is back", async () => {
  const phone = await campus.openPhone("/");
  const drawn = phone.page.locator(".leaflet-tile-loaded");
  await expect(drawn.first()).toBeVisible();
  await phone.device.setOffline(true);
  await expect(phone.offlineBanner).toBeVisible();
  await phone.tap("Zoom in");
  await expect(drawn).toHaveCount(0);

  await phone.device.setOffline(false);
  await expect(drawn.first()).toBeVisible();
});
