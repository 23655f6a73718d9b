import { HOUR_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { blankImage } from "../server/src/testing/client";
import { setUpCampus } from "./support/campus";
import { eventually } from "./support/eventually";
import { catchLinks } from "./support/network";
import { phoneShowing } from "./support/phone";

const campus = setUpCampus();

test("only a tap spends a sign-in link, and the tab that asked follows the tab that opened it", async () => {
  const phone = await campus.openPhone("/post");
  await expect(phone.text("Each deal that you post earns 25 points.")).toBeVisible();
  await phone.tap("Sign in");
  await phone.field("Email").fill("ana@");
  await phone.tap("Email me a link");
  await expect(phone.alerts).toContainText("Enter an email address such as name@example.com.");
  const link = await campus.askForLink(phone, " Ana@School.example ");

  const scanner = await campus.openPhone(link, { isNew: true, userAgent: "Mozilla/5.0 (iPhone)" });
  await expect(scanner.button("Open in the app instead")).toBeVisible();

  const secondTab = phoneShowing(await phone.device.newPage());
  await secondTab.page.goto(link);
  await secondTab.tap("Finish signing in");
  for (const tab of [secondTab, phone]) {
    await expect(tab.field("Restaurant name")).toBeVisible();
    await tab.seesPoints(0);
  }

  await scanner.tap("Finish signing in");
  await expect(scanner.alerts).toContainText("That link has expired or was already used.");
  await scanner.tap("Get a new link");
  await expect(scanner.field("Email")).toBeVisible();

  await secondTab.openSettings("Sign out");
  await expect(phone.text("Sign in to post a deal")).toBeVisible();
});

test("a restaurant signs up, posts an Official deal for itself, and changes its menu link", async () => {
  const phone = await campus.openPhone("about:blank");
  const opened = await catchLinks(phone);
  await phone.page.goto("/post");
  await phone.tap("Sign in");
  await phone.radio("Restaurant").click();
  await phone.field("Restaurant name").fill("Taco Spot");
  await phone.field("Address").fill("1 Main St");
  await phone.field("Menu link (optional)").fill("ftp://tacos.example");
  await phone.tap("Email me a link");
  await expect(phone.alerts).toHaveTexts([/say where it is/, /must be a web address/, /email address/]);
  await phone.tap("I'm at the restaurant");
  await expect(phone.text(/^Position set/)).toBeVisible();
  await phone.field("Menu link (optional)").fill("tacos.example/menu");
  await campus.signIn(phone, "owner@tacos.example");

  await expect(phone.text("1 Main St")).toBeVisible();
  await expect(phone.button("Change restaurant")).toBeHidden();
  await phone.choosePhoto(await blankImage().jpeg().toBuffer());
  await expect(phone.page.getByRole("img", { name: "Your photo" })).toBeVisible();
  await phone.tap("Post deal");
  await expect(phone.text("Official")).toBeVisible();
  await phone.tap("Menu");
  await eventually(() => expect(opened).toEqual(["https://tacos.example/menu"]));

  await phone.back();
  await phone.openSettings();
  await phone.field("Menu link").fill("tacos.example/spring");
  await phone.tap("Save menu link");
  await expect(phone.toast).toContainText("Menu link saved.");
  await phone.back();
  await phone.openDeal("Food deal at Taco Spot");
  await eventually(async () => {
    await phone.tap("Menu");
    expect(opened.at(-1)).toBe("https://tacos.example/spring");
  });
});

test("Share copies the deal's text and link where there is no share sheet", async () => {
  const deal = await campus.postDeal("Two tacos");
  const phone = await campus.openPhone(`/deal/${deal.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
    prepare: ({ page }) => page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, "share")),
  });
  await phone.tap("Share");
  await expect(phone.toast).toContainText("Link copied.");
  await expect(phone.button("Menu")).toBeHidden();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Two tacos at Taco Spot: ${phone.page.url()}`,
  );
});

test("Settings keeps the default radius, and a new display name shows on the user's deals", async () => {
  const scout = await campus.server.signIn();
  await campus.postDeal("Far tacos", { north: 8, by: scout });
  const phone = await campus.openPhone("/settings", { as: scout });
  await phone.radio("10 miles").click();
  await phone.field("Display name").fill("A");
  await phone.tap("Save display name");
  await expect(phone.alerts).toContainText("Your name needs at least 2 characters.");
  await phone.field("Display name").fill("  Zoë   Q ");
  await phone.tap("Save display name");
  await expect(phone.field("Display name")).toHaveValue("Zoë Q");
  await phone.tap("Privacy and posting rules");
  await expect(phone.heading("What is stored")).toBeVisible();

  await phone.page.goto("/list");
  await expect(phone.radio("10 miles")).toBeChecked();
  await phone.openDeal("Far tacos");
  await expect(phone.text("Posted by Zoë Q")).toBeVisible();
});

test("with notices on, a saved deal that is about to end or is gone raises one, and Stash labels it", async () => {
  const student = await campus.server.signIn();
  const ending = await campus.postDeal("Last call", { expiresAt: new Date(Date.now() + 2 * HOUR_MS) });
  const votedGone = await campus.postDeal("Two tacos");
  for (const { id } of [ending, votedGone]) await student.put(`/favorites/${id}`).expect(204);
  const notices: string[] = [];
  const phone = await campus.openPhone("/stash", {
    as: student,
    skipsTime: true,
    async prepare({ page }) {
      await page.exposeFunction("noteNotice", (notice: string) => notices.push(notice));
      await page.addInitScript(`window.Notification = class {
        static requestPermission = async () => "granted";
        constructor(title, { body }) { noteNotice(title + ": " + body); window.lastNotice = this; }
      }`);
    },
  });
  await phone.seesDeals("Two tacos", "Last call");
  await phone.openSettings();
  const toggle = phone.page.getByRole("switch", { name: "Notifications" });
  await toggle.click();
  await expect(toggle).toBeChecked();

  await campus.voteGone(votedGone, 3);
  await campus.skip(phone, MINUTE_MS);
  await eventually(() =>
    expect(notices).toEqual([expect.stringMatching(/^A saved deal is gone: Two tacos/)]),
  );
  await campus.skip(phone, HOUR_MS);
  await eventually(() => expect(notices[1]).toMatch(/^A saved deal ends soon: Last call at Taco Spot ends/));
  await phone.page.evaluate("lastNotice.onclick()");
  await expect(phone.heading("Last call")).toBeVisible();

  await phone.page.goto("/stash");
  await expect(phone.card("Two tacos")).toContainText("Gone");
  expect(notices).toHaveLength(2);
});
