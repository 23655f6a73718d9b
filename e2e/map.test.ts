import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { delayAnswers, failCalls, record } from "./support/network";

const campus = setUpCampus();

test("a cluster zooms in, a pin opens its card, and a cluster that cannot split opens a list", async () => {
  await campus.postDeal("Two tacos", { north: 2 });
  await campus.postDeal("Free churro", { north: 2, category: "dessert" });
  await campus.postDeal("Cheap latte", { at: "Bean Bar", north: 2.1, category: "coffee" });
  await campus.postDeals(9, (number) => ({ title: `Special ${number}`, at: `Stall ${number}`, north: -2 }));
  const phone = await campus.openPhone("/");
  await phone.seesMarkers("Cluster of 3 deals", "Cluster of 9 deals");

  await phone.tap("Cluster of 9 deals");
  await expect(phone.sheet).toContainText("9 places here");
  await phone.tap(/^Stall 2, /);
  await phone.seesRows("# Stall 2", "Special 2");
  await phone.tap("Back to all places here");
  await phone.tap(/^Stall 4, /);
  await phone.seesRows("# Stall 4", "Special 4");
  await phone.tap("Close");
  await expect(phone.button("Search this area")).toBeHidden();

  await phone.tap(/^Cluster of 3 deals/);
  await phone.seesMarkers("Taco Spot, Dessert, 2 deals", "Bean Bar, Coffee, 1 deal");
  await phone.pin("Taco Spot").click();
  await phone.seesRows("# Taco Spot", "Free churro", "Two tacos");
  await expect(phone.sheet).toContainText("2.0 mi");
  await phone.openDeal("Two tacos");
  await expect(phone.button("Directions")).toBeVisible();
  await phone.back();
  await expect(phone.sheet).toBeVisible();
});

test("a pan asks once, 500 ms after it ends, with rounded coordinates, and redraws no marker", async () => {
  await campus.postDeal("Two tacos");
  const phone = await campus.openPhone("/", { at: { lat: 42.2781234, lng: -83.7386789 }, skipsTime: true });
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
  const marker = (await phone.pin("Taco Spot").elementHandle())!;
  const { clock } = phone.device;
  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 5000);
  const asked = record(phone, "GET /deals/pins");
  // Once this has made its round trip, any earlier call has been seen.
  const flush = () => phone.page.evaluate(() => fetch("/health").then(() => {}));

  await phone.drag(60, 0, () => clock.runFor(100));
  await clock.runFor(300);
  await phone.drag(60, 0, () => clock.runFor(100));
  await clock.runFor(480);
  await flush();
  expect(asked).toEqual([]);

  await clock.runFor(60);
  await eventually(() => expect(asked).toHaveLength(1));
  await clock.runFor(3000);
  await flush();
  expect(asked).toHaveLength(1);
  expect(Object.fromEntries(asked[0].searchParams)).toMatchObject({
    lat: "42.278",
    lng: "-83.739",
    bbox: expect.stringMatching(/^(-?\d+(\.\d{1,3})?(,|$)){4}$/),
  });
  expect(await marker.evaluate((element) => element.isConnected)).toBe(true);
});

test("quick taps on a zoom button all count, and a pinch that snaps back holds up none", async () => {
  await campus.postDeal("Two tacos", { north: 0.4 });
  await campus.postDeal("Cheap latte", { at: "Bean Bar", north: -0.4, east: 0.2 });
  const phone = await campus.openPhone("/");
  await phone.radio("1 mile").click();
  await phone.seesMarkers("Taco Spot, Food, 1 deal", "Bean Bar, Food, 1 deal");
  const topOf = async (name: string) => (await phone.pin(name).boundingBox())!.y;
  const apart = async () => (await topOf("Bean Bar")) - (await topOf("Taco Spot"));
  const apartAtRest = () =>
    eventually(async () => {
      const first = await apart();
      await phone.page.waitForTimeout(1000);
      expect(await apart()).toBe(first);
      return first;
    });
  const tapZoom = (ways: string[], gapMs?: number) =>
    phone.page.evaluate(
      async ({ ways, gapMs }) => {
        for (const way of ways) {
          document.querySelector<HTMLElement>(`[aria-label="Zoom ${way}"]`)!.click();
          await (gapMs && new Promise((resolve) => setTimeout(resolve, gapMs)));
        }
      },
      { ways, gapMs },
    );
  // The opening view and the new radius both move the map first.
  const before = await apartAtRest();
  const isOneStepCloser = () =>
    eventually(async () => expect((await apartAtRest()) / before).toBeCloseTo(2, 1));

  await tapZoom(["in", "in", "in", "out", "out"], 40);
  await isOneStepCloser();

  // On a slow phone, taps fall within one frame.
  await tapZoom(["in", "out"]);
  await isOneStepCloser();

  const box = (await phone.map.boundingBox())!;
  const fingers = (reach: number) =>
    [-reach, reach].map((x) => ({ x: box.x + box.width / 2 + x, y: box.y + box.height / 2 }));
  const screen = await phone.device.newCDPSession(phone.page);
  await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingers(100) });
  await screen.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingers(120) });
  await eventually(async () => expect((await apart()) / before).toBeCloseTo(2.4, 1));
  await screen.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingers(101) });
  await isOneStepCloser();
  await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await tapZoom(["out"]);
  await eventually(async () => expect((await apart()) / before).toBeCloseTo(1, 1));
});

test("old pins stay while new ones load, and a late answer never overwrites a newer one", async () => {
  await campus.postDeal("Two tacos");
  const phone = await campus.openPhone("/");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");

  const late = await delayAnswers(phone, "GET /deals/pins");
  await phone.tap("Zoom in");
  await eventually(() => expect(late.held).not.toEqual([]));
  late.stop();
  await phone.seesMarkers("Taco Spot, Food, 1 deal");

  await campus.postDeal("Three tacos");
  await phone.tap("Zoom in");
  await phone.seesMarkers("Taco Spot, Food, 2 deals");
  await late.release();
  await phone.page.evaluate(() => fetch("/health").then(() => new Promise(requestAnimationFrame)));
  expect(await phone.markerLabels()).toEqual(["Taco Spot, Food, 2 deals"]);
});

test("a pan keeps the centre, Search this area moves it for both tabs, and Near me brings it back", async () => {
  await campus.postDeal("Campus tacos");
  await campus.postDeal("Uptown pie", { at: "Pie Place", north: 8 });
  const phone = await campus.openPhone("/");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");

  await phone.drag(0, 230);
  await expect(phone.button("Search this area")).toBeVisible();
  await expect(phone.text("Near you")).toBeVisible();
  await phone.tap("Search this area");
  await phone.seesMarkers("Pie Place, Food, 1 deal");
  await phone.openTab("List");
  await expect(phone.text(/^Near .*, MI$/)).toBeVisible();
  await phone.seesDeals("Uptown pie");

  await phone.openTab("Map");
  const stopFailing = await failCalls(phone, "GET /deals/pins", 500, "Something broke on our side.");
  await phone.tap("Near me");
  await expect(phone.text("Near you")).toBeVisible();
  await expect(phone.button("Search this area")).toBeHidden();
  await phone.chip("Food").click();
  await expect(phone.text("Something broke on our side.")).toBeVisible();
  stopFailing();
  await phone.tap("Try again");
  await phone.seesMarkers("Taco Spot, Food, 1 deal");
});

test("at most 150 markers are drawn, and they still count every deal", async () => {
  // Two zooms in on a large screen, each of these would have room for a pin of its own.
  await campus.postDeals(156, (number) => ({
    title: `Special ${number}`,
    at: `Stall ${number}`,
    north: ((number % 12) - 5.5) * 0.23,
    east: (Math.floor((number - 1) / 12) - 6) * 0.23,
  }));
  const phone = await campus.openPhone("/", { viewport: { width: 1280, height: 1000 } });
  await expect(phone.markers).toBeVisible();
  const countMarkers = async () => {
    const counts = (await phone.markerLabels()).map((label) => Number(/(\d+) deals?$/.exec(label)![1]));
    return { markers: counts.length, deals: counts.reduce((sum, count) => sum + count, 0) };
  };
  const asked = record(phone, "GET /deals/pins");
  const lastBox = () => asked.at(-1)!.searchParams.get("bbox");
  await phone.radio("1 mile").click();
  await phone.radio("5 miles").click();
  await eventually(async () => expect((await countMarkers()).markers).toBeLessThanOrEqual(20));

  for (let step = 0; step < 2; step++) {
    await eventually(async () => expect((await countMarkers()).deals).toBe(156));
    const before = lastBox();
    await phone.tap("Zoom in");
    await eventually(() => expect(lastBox()).not.toBe(before));
  }
  // A zoom asks for its pins at once, which can be before its markers have been swapped.
  await eventually(async () => {
    const { markers, deals } = await countMarkers();
    expect(deals).toBe(156);
    expect(markers).toBeGreaterThan(20);
    expect(markers).toBeLessThanOrEqual(150);
  });
});

test("a downtown opens on offers that overlap nothing, and leaves the screen to the map and the list", async () => {
  const OFFERS = ["$2 tacos", "Half price wings", "$10.50 margarita pitchers", "Free popcorn"];
  await campus.postDeals(30, (number) => ({
    title: OFFERS[number % OFFERS.length],
    at: `Bar ${number}`,
    north: number > 28 ? 3 + number / 100 : ((number * 7) % 29) / 90 - 0.15,
    east: ((number * 11) % 29) / 130 - 0.1,
    ...(number === 30 && { category: "other" }),
    hours: { days: [1, 2, 3, 4, 5], from: "11:30", to: "14:30" },
  }));
  const phone = await campus.openPhone("/");
  await eventually(async () =>
    expect(await phone.text(/^(\$2 tacos|Free popcorn)$/).count()).toBeGreaterThan(3),
  );
  expect((await phone.map.boundingBox())!.height).toBeGreaterThanOrEqual(0.6 * 844);
  const offScreen = phone.button(/^\d+ places off screen$/);
  await expect(offScreen).toBeVisible();
  const boxes = await phone.markers
    .or(phone.button(/^(Zoom in|Zoom out|Near me)$/).or(offScreen))
    .evaluateAll((all) => all.map((element) => element.getBoundingClientRect().toJSON() as DOMRect));
  // Leaflet rounds positions to whole pixels.
  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > 1;
  expect(boxes.filter((box, at) => boxes.slice(0, at).some((other) => overlap(box, other)))).toEqual([]);

  await offScreen.click();
  await phone.tap(/^Bar 29, .* 3\.3 mi north$/);
  await phone.seesRows("# Bar 29", "Half price wings");
  await phone.tap("Close");
  await phone.tap("Near me");

  await phone.openTab("List");
  const isInSight = (element: Element) => {
    const { left, right, bottom } = element.getBoundingClientRect();
    return (
      left >= 0 &&
      right <= innerWidth &&
      bottom <= document.querySelector("[role=tablist]")!.getBoundingClientRect().top
    );
  };
  await eventually(async () => {
    const inSight = await Promise.all((await phone.cards.all()).map((card) => card.evaluate(isInSight)));
    expect(inSight.filter(Boolean).length).toBeGreaterThanOrEqual(4);
  });

  // The one match is miles away, and its chip is far along the row.
  await phone.chip("Other").click();
  await phone.openTab("Map");
  expect(await phone.chip("Other").evaluate(isInSight)).toBe(true);
  await eventually(async () => expect(await phone.pin("Bar 30").evaluate(isInSight)).toBe(true));
  await expect(phone.button(/off screen$/)).toBeHidden();
});
