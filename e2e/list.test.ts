import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { importTemplate } from "./support/importTemplate";
import { failCalls } from "./support/network";

const campus = setUpCampus();

test("the list pages to its end, keeps its place behind a deal, and its headings match after filtering", async () => {
  const category = (number: number) => (number % 15 === 0 ? "coffee" : "food");
  await campus.postDeals(45, (number) => ({
    title: `Special ${number}`,
    at: `Stall ${number}`,
    category: category(number),
  }));
  const phone = await campus.openPhone("/list");
  await expect(phone.card("Special 45")).toContainText(/Coffee · just now[^]*New/);

  const everyRow = Array.from({ length: 45 }, (_, index) => [
    `# Stall ${45 - index}`,
    `Special ${45 - index}`,
  ]);
  expect(await phone.scrollTo("Special 1")).toEqual(everyRow.flat());
  await expect(phone.button("Show more")).toBeHidden();

  const row = phone.card("Special 3");
  await row.getByRole("link").click({ trial: true });
  const place = await row.boundingBox();
  await phone.openDeal("Special 3");
  await expect(phone.button("Directions")).toBeVisible();
  await phone.back();
  await eventually(async () => expect(await row.boundingBox()).toEqual(place));

  await phone.chip("Coffee").click();
  await phone.seesRows("# Stall 45", "Special 45", "# Stall 30", "Special 30", "# Stall 15", "Special 15");
});

test("a failed list can be retried, a long section has Show all, and Refresh brings new deals", async () => {
  await campus.postDeals(12, (number) => ({ title: `Special ${number}` }));
  const phone = await campus.openPhone("about:blank");
  const stopFailing = await failCalls(phone, "GET /deals", 500, "Something broke on our side.");
  await phone.page.goto("/list");
  await expect(phone.text("Something broke on our side.")).toBeVisible();
  stopFailing();
  await phone.tap("Try again");
  await expect(phone.card("Special 12")).toBeVisible();

  await campus.postDeal("Special 13");
  const endOutage = await failCalls(phone, "GET /deals", 503, "We're having trouble.");
  await phone.tap("Refresh");
  await expect(phone.alerts).toContainText("We're having trouble.");
  await expect(phone.card("Special 12")).toBeVisible();
  endOutage();
  await phone.tap("Refresh");
  await expect(phone.card("Special 13")).toBeVisible();
  await phone.scrollTo("Special 4");
  await phone.scroll(500);
  await phone.tap("Show all 13 deals");
  await expect(phone.heading("Restaurant")).toBeVisible();
  expect(await phone.scrollTo("Special 1")).toHaveLength(1 + 13);
});

test("search reads titles, descriptions and names on both tabs, and offers towns as a new centre", async () => {
  await campus.postDeal("Jalapeño poppers", { at: "Snack Shack", north: 2 });
  await campus.postDeal("50% off mochas", { at: "Café Olé", north: -2, category: "coffee" });
  await campus.postDeal("500 wings", { at: "Wing Hut", east: 3, description: "With a free coffee" });
  const phone = await campus.openPhone("/list");

  const searches = {
    "  JALAPENO pop": ["Jalapeño poppers"],
    cafe: ["50% off mochas"],
    "'; --_ quinoa": [],
    "free cof": ["500 wings"],
  };
  for (const [typed, titles] of Object.entries(searches)) {
    await phone.search.fill(typed);
    await phone.seesDeals(...titles);
  }
  await phone.openTab("Map");
  await expect(phone.search).toHaveValue("free cof");
  await phone.seesMarkers("Wing Hut, Food, 1 deal");
  await phone.chip("Dessert").click();
  await expect(phone.text("Nothing matches “free cof” + Dessert within 5 miles")).toBeVisible();
  await phone.tap("Clear filters");
  await expect(phone.markers).toHaveCount(3);

  await phone.search.fill("springfield");
  await expect(phone.button(/^Go to Springfield/)).toHaveCount(3);
  await phone.search.fill("taco");
  await expect(phone.button(/^Go to/)).toHaveCount(0);
  await phone.search.fill("chicago");
  await phone.search.press("Enter");
  await expect(phone.button(/^Go to/)).toHaveCount(1);
  await phone.tap("Go to Chicago, IL");
  await expect(phone.text("Near Chicago, IL")).toBeVisible();
  await expect(phone.search).toHaveValue("");
  await phone.tap(/^Nearest deal: 2\d\d mi away$/);
  await expect(phone.button("Directions")).toBeVisible();
});

test("a scrolled list starts from the top after signing out", async () => {
  await campus.postDeals(15, (number) => ({ title: `Special ${number}`, at: `Stall ${number}` }));
  const phone = await campus.openPhone("/list", { as: await campus.server.signIn() });
  await phone.scrollTo("Special 1");
  await phone.openTab("Profile");
  await phone.tap("Settings");
  await phone.tap("Sign out");
  await phone.openTab("List");
  await expect(phone.card("Special 15")).toBeVisible();
});

test("four restaurants' deals are in view under two rows of chips", async () => {
  const hours = { days: [1, 2, 3, 4, 5], from: "11:00", to: "14:00" };
  await campus.postDeals(4, (number) => ({
    title: `$${number} lunch${number > 2 ? " with soup, salad and a drink" : ""}`,
    at: `Lindgren's Coffee Cafe ${number}`,
    north: number / 5,
    hours,
  }));
  const phone = await campus.openPhone("/list");
  for (const category of ["Food", "Coffee", "Dessert"]) await phone.chip(category).click();
  const boxOf = async (part: typeof phone.cards) => (await part.boundingBox())!;
  expect((await boxOf(phone.chip("Dessert"))).y).toBeGreaterThan((await boxOf(phone.button("When"))).y);
  await eventually(async () => {
    const last = await boxOf(phone.card("$1 lunch"));
    expect(last.y + last.height).toBeLessThanOrEqual((await boxOf(phone.tab("List"))).y);
  });
  await expect(phone.cards).toHaveCount(4);
});

test("cards stack as soon as the browser's text is made large", async () => {
  await campus.postDeal("Big print");
  const phone = await campus.openPhone("/list");
  const card = phone.card("Big print").getByRole("link");
  const direction = () => card.evaluate((link) => getComputedStyle(link).flexDirection);
  expect(await direction()).toBe("row");
  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await eventually(async () => expect(await direction()).toBe("column"));
});

test("the map fetches the list's code and rows ahead, so that its tab needs no network", async () => {
  await campus.postDeal("Early bird");
  const phone = await campus.openPhone("about:blank");
  const code = phone.page.waitForResponse(/lazyScreens/);
  await phone.page.goto("/");
  await (await code).finished();
  await phone.page.context().setOffline(true);
  await phone.openTab("List");
  await phone.seesDeals("Early bird");
});

test("nearest first reorders the list, with walking minutes under a mile", async () => {
  await campus.postDeal("Close bite", { at: "Close", north: 0.5 });
  await campus.postDeal("Far bite", { at: "Far", north: 4 });
  await campus.postDeal("Middle bite", { at: "Middle", north: 2 });
  const phone = await campus.openPhone("/list");
  await expect(phone.radio("Newest first")).toBeChecked();
  await phone.seesDeals("Middle bite", "Far bite", "Close bite");

  await phone.radio("Nearest first").click();
  await phone.seesDeals("Close bite", "Middle bite", "Far bite");
  await expect(phone.text("0.5 mi")).toBeVisible();
  await expect(phone.text(/min walk$/)).toHaveTexts(["10 min walk"]);
});

test("hours are read in the restaurant's time zone, On now filters both tabs, and Gone asks outside them", async () => {
  // A Monday, 4 PM on campus. The phone is set to another zone.
  await campus.setTime("2030-01-07T21:00:00Z");
  const hours = (day: number, from: string, to: string) => ({ hours: { days: [day], from, to } });
  await campus.postDeal("Happy hour", { at: "Pub", north: 2, ...hours(1, "15:00", "19:00") });
  await campus.postDeal("Supper", { at: "Diner", north: -2, ...hours(1, "17:00", "21:00") });
  await campus.postDeal("Taco Tuesday", { east: 3, ...hours(2, "17:00", "20:00") });
  await campus.postDeal("Always on", { at: "Deli", east: -3 });
  const phone = await campus.openPhone("/list", {
    as: await campus.server.signIn(),
    timezoneId: "Asia/Tokyo",
  });
  await expect(phone.card("Happy hour")).toContainText("On now until 7 PM");
  await expect(phone.card("Supper")).toContainText("Starts at 5 PM");
  await expect(phone.card("Taco Tuesday")).toContainText("Tuesdays 5–8 PM");

  await phone.openDeal("Taco Tuesday");
  await phone.tap("Gone now");
  await expect(phone.dialog).toContainText("This deal runs Tuesdays 5–8 PM, so it isn't on right now.");
  await phone.answer("Yes, it's gone");
  await expect(phone.text("1/3 gone")).toBeVisible();
  await phone.seesPoints(10);
  await phone.back();

  await phone.tap("When");
  await phone.radio("On now").click();
  await phone.seesDeals("Always on", "Happy hour");
  await phone.openTab("Map");
  await phone.seesMarkers("Deli, Food, 1 deal", "Pub, Food, 1 deal");
  await phone.pin("Pub").click();
  await expect(phone.sheet).toContainText("On now until 7 PM");

  await phone.openTab("List");
  await phone.seesDeals("Always on", "Happy hour");
  await campus.setTime("2030-01-08T00:00:00Z");
  await expect(phone.card("Happy hour")).toBeHidden();
});

test("a deal from the campus's list says so, links to its source, and is unconfirmed until a vote", async () => {
  await importTemplate(campus.server);
  const phone = await campus.openPhone("/list", { as: await campus.server.signIn() });
  await phone.openDeal("$3 drafts, half-price wings");
  await expect(phone.text("From the campus's list")).toBeVisible();
  await expect(phone.page.getByRole("link", { name: "Source: example.com" })).toBeVisible();
  await expect(phone.text("Not confirmed yet")).toBeVisible();
  await phone.tap("Still here");
  await expect(phone.text("Last confirmed just now")).toBeVisible();
  await phone.tap("Block poster");
  await expect(phone.dialog).toContainText("any deal from the campus's list");
});
