import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";

const campus = setUpCampus();

test("a level is celebrated once, deleting a deal warns and makes it fall, and the history says so", async () => {
  const scout = await campus.server.signIn();
  await campus.postDeals(3, (number) => ({ title: `Special ${number}`, by: scout }));
  for (const title of ["Soup", "Salad"]) await scout.vote(await campus.postDeal(title), "still").expect(200);
  const deal = await campus.postDeal("Two tacos");
  const later = await campus.postDeal("Free churro");
  const phone = await campus.openPhone(`/deal/${deal.id}`, { as: scout, reducedMotion: "reduce" });

  await phone.tap("Still here");
  await expect(phone.dialog).toContainText("You reached Snacker!");
  await phone.answer("Keep scouting");
  await phone.page.reload();
  await phone.tap("105 points");
  await expect(phone.page).toHavePath("/profile");
  await expect(phone.text("395 to Bargain Hunter")).toBeVisible();
  for (const tile of ["Deals posted: 3", "Votes cast: 3", "Confirmations received: 0"])
    await expect(phone.field(tile)).toBeVisible();
  await expect(phone.text("7 of 10 posts left today · 47 of 50 votes left today")).toBeVisible();
  await expect(phone.dialog).toBeHidden();

  await phone.tap("Delete Special 3");
  await expect(phone.dialog).toContainText("You'll lose its 25 points and drop from Snacker to Broke.");
  await phone.answer("Delete deal");
  await phone.seesPoints(80);
  await expect(phone.text("20 to Snacker")).toBeVisible();
  await expect(phone.card("Special 3")).toBeHidden();

  await phone.tap("Points history");
  await expect(phone.text("Deleted deal")).toHaveCount(2);
  await expect(phone.text("−25")).toBeVisible();
  await phone.page.getByRole("link", { name: /^Two tacos.*\+10$/ }).click();
  await expect(phone.page).toHavePath(`/deal/${deal.id}`);

  await scout.vote(await campus.postDeal("Pie"), "still").expect(200);
  await phone.page.goto(`/deal/${later.id}`);
  await phone.seesPoints(90);
  await phone.tap("Still here");
  await phone.seesPoints(100);
  await expect(phone.dialog).toBeHidden();
});

test("Profile shows each level from its first point to its last", async () => {
  const scout = await campus.server.signIn();
  const setPoints = (points: number) => campus.server.query(`update users set points = ${points}`);
  await setPoints(5000);
  const phone = await campus.openPhone("/profile", { as: scout });
  const bar = phone.page.getByRole("progressbar", { name: / to |Top level/ });

  for (const [points, level, progress, percent] of [
    [4000, "Legend", "Top level reached", 100],
    [3999, "Deal Scout", "1 to Legend", 99],
    [1500, "Deal Scout", "2,500 to Legend", 0],
    [1499, "Bargain Hunter", "1 to Deal Scout", 99],
    [500, "Bargain Hunter", "1,000 to Deal Scout", 0],
    [499, "Snacker", "1 to Bargain Hunter", 99],
    [100, "Snacker", "400 to Bargain Hunter", 0],
    [99, "Broke", "1 to Snacker", 99],
    [0, "Broke", "100 to Snacker", 0],
  ] as const) {
    await setPoints(points);
    // A return that meets a refresh already under way starts no other.
    await eventually(async () => {
      await phone.leaveAndReturn();
      await phone.text(progress).waitFor({ timeout: 1000 });
    });
    await phone.seesPoints(points);
    // Once on the card, and once on the ladder.
    await expect(phone.text(level)).toHaveCount(2);
    expect(await bar.getAttribute("aria-valuenow")).toBe(String(percent));
  }
});

test("an edit shows everywhere at once, and leaving one unsaved asks first", async () => {
  const scout = await campus.server.signIn();
  await campus.postDeal("Two tacos", { by: scout });
  const phone = await campus.openPhone("/list", { as: scout });
  await phone.seesDeals("Two tacos");
  await phone.openTab("Profile");
  await phone.tap("Edit Two tacos");
  await phone.field("Title").fill("Two churros");
  await phone.radio("Dessert").click();
  await phone.back();
  await expect(phone.dialog).toContainText("Discard your changes?");
  await phone.answer("Cancel");

  await phone.tap("Save changes");
  await expect(phone.card("Two churros")).toContainText("Dessert");
  await phone.seesPoints(25);
  await phone.tap("Edit Two churros");
  await phone.field("Title").fill("Never mind");
  await phone.back();
  await phone.answer("Discard");
  await phone.openTab("List");
  await phone.seesDeals("Two churros");
});

test("an edit opens on the latest copy, and changes only what was touched", async () => {
  const scout = await campus.server.signIn();
  const { id } = await campus.postDeal("Two tacos", { by: scout });
  const phone = await campus.openPhone(`/deal/${id}`, { as: scout });
  await expect(phone.heading("Two tacos")).toBeVisible();
  await scout.patch(`/deals/${id}`, { title: "Two churros" }).expect(200);
  await phone.tap("Edit deal");
  await expect(phone.field("Title")).toHaveValue("Two churros");

  await phone.radio("Dessert").click();
  await scout.patch(`/deals/${id}`, { description: "With chocolate" }).expect(200);
  await scout.post(`/deals/${id}/end`).expect(200);
  await phone.tap("Save changes");
  await expect(phone.toast).toContainText("Changes saved.");
  expect((await scout.read(`/deals/${id}`)).deal).toMatchObject({
    title: "Two churros",
    description: "With chocolate",
    category: "dessert",
    status: "expired",
  });
});
