import { MINUTE_MS } from "@student-deals/shared/rules/time";

import { type GoogleStandIn, startGoogleStandIn } from "../server/src/testing/google";
import { codeInMail, linkInMail } from "../server/src/testing/mail";
import { type SmtpStandIn, startSmtpStandIn } from "../server/src/testing/smtp";
import type { TestServerOptions } from "../server/src/testing/testServer";
import { fromCampus, setUpCampus } from "./support/campus";
import type { Phone } from "./support/phone";

let smtp: SmtpStandIn;
let google: GoogleStandIn;
const serverOptions: TestServerOptions = {};
beforeAll(async () => {
  [smtp, google] = await Promise.all([startSmtpStandIn(), startGoogleStandIn()]);
  serverOptions.env = { ...smtp.settings, GOOGLE_CLIENT_IDS: google.clientId };
  serverOptions.googleKeysUrl = google.keysUrl;
});
afterAll(() => Promise.all([smtp.close(), google.close()]));
const campus = setUpCampus(serverOptions);

const newestMail = () => smtp.inbox.at(-1).raw;

async function askForMail(phone: Phone, email?: string) {
  if (email) await phone.field("Email").fill(email);
  await phone.tap("Email me a link");
  await expect(phone.heading("Check your email")).toBeVisible();
}

async function enterCode(phone: Phone) {
  await phone.field("Code").fill(codeInMail(newestMail()).replace(/.{4}/, "$& "));
  await phone.tap("Sign in with the code");
}

async function tapVoteAsGuest() {
  const phone = await campus.openPhone(`/deal/${(await campus.postDeal("Two tacos")).id}`);
  await phone.tap("Still here");
  return phone;
}

async function expectVoteToCount(phone: Phone) {
  await expect(phone.heading("Two tacos")).toBeVisible();
  await phone.tap("Still here");
  await phone.seesPoints(10);
}

test("a vote leads back to its deal by a mailed code, past a hung mail server and a reload", async () => {
  const phone = await tapVoteAsGuest();
  smtp.faults.onHang = () => (smtp.faults.onHang = undefined);
  await phone.field("Email").fill("Ana@School.example");
  await Promise.all([phone.page.waitForResponse("**/auth/email-link"), phone.tap("Email me a link")]);
  await expect(phone.alerts).toHaveTexts([/We couldn't send the mail/]);

  await askForMail(phone);
  expect(smtp.inbox.at(-1)).toMatchObject({ to: ["ana@school.example"], secure: true, user: "deals" });
  await phone.page.reload();
  await enterCode(phone);
  await expectVoteToCount(phone);
});

test("a vote leads back to its deal through Google's popup", async () => {
  const phone = await tapVoteAsGuest();
  await phone.device.route("https://accounts.google.com/**", (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const idToken = google.idTokenOf("gia@school.example", { aud: asked.client_id, nonce: asked.nonce });
    const back = `${asked.redirect_uri}#state=${asked.state}&id_token=${idToken}`;
    return route.fulfill({ contentType: "text/html", body: `<script>location.replace("${back}")</script>` });
  });
  await phone.tap("Continue with Google");
  await expectVoteToCount(phone);
});

test("a link that the app asked for leads to the app, and a laptop is told to use the code", async () => {
  const email = "ana@school.example";
  await campus.server.guest.post("/auth/email-link", { email, fromApp: true }).expect(202);
  const link = linkInMail(newestMail());
  const laptop = await campus.openPhone(link.href, { isNew: true });
  await expect(laptop.text(/Type the mail's code into it on your phone/)).toBeVisible();
  await expect(laptop.button("Finish signing in")).toBeHidden();

  const browser = await campus.openPhone(link.href, { isNew: true, userAgent: "Mozilla/5.0 (iPhone)" });
  const devtools = await browser.device.newCDPSession(browser.page);
  await devtools.send("Page.enable");
  const leaving = new Promise((resolve) => devtools.once("Page.frameRequestedNavigation", resolve));
  await browser.tap("Open the app");
  const token = link.searchParams.get("token");
  expect(await leaving).toMatchObject({ url: `studentdeals://sign-in/link?token=${token}` });
  await campus.server.guest.post("/auth/email-link/verify", { token }).expect(200);
});

test("an owner whose pin is 170 m out gets the restaurant, and an expired link keeps the details on any device", async () => {
  const { restaurant } = await campus.postDeal("Two tacos");
  const phone = await campus.openPhone("/sign-in", { at: fromCampus(0.106) });
  await phone.radio("Restaurant").click();
  await phone.field("Restaurant name").fill("Taco Spot");
  await phone.tap("I'm at the restaurant");
  await expect(phone.text(/^Position set/)).toBeVisible();
  await phone.field("Menu link (optional)").fill("tacos.example/menu");
  await phone.field("Email").fill("owner@tacos.example");
  await phone.tap("Email me a link");
  await phone.answer("Yes, Taco Spot");
  await expect(phone.heading("Check your email")).toBeVisible();

  await campus.advanceTime(16 * MINUTE_MS);
  await phone.page.reload();
  await expect(phone.text(/^The last mail has expired/)).toBeVisible();
  await expect(phone.field("Menu link (optional)")).toHaveValue("tacos.example/menu");

  const laptop = await campus.openPhone(linkInMail(newestMail()).href, { isNew: true });
  await laptop.tap("Finish signing in");
  await laptop.tap("Get a new link");
  await askForMail(laptop);
  await enterCode(laptop);
  await expect(laptop.toast).toContainText("Signed in as owner@tacos.example");
  const owner = await campus.server.signIn("owner@tacos.example");
  expect((await owner.read("/me/claim")).claim.restaurant).toMatchObject({
    id: restaurant.id,
    lat: restaurant.lat,
    menuUrl: "https://tacos.example/menu",
  });
});

test("another account's link asks about the draft, and still works after a No", async () => {
  const phone = await campus.openPhone("/post", { as: await campus.server.signIn("ana@school.example") });
  await phone.field("Title").fill("Half-price pie");
  await campus.server.guest.post("/auth/email-link", { email: "ben@school.example" }).expect(202);
  await phone.page.goto(linkInMail(newestMail()).href);
  await phone.tap("Finish signing in");
  await expect(phone.dialog).toContainText(/ana@school.example .* “Half-price pie” .* ben@school.example/);
  await phone.answer("Cancel");
  await phone.page.goto("/post");
  await expect(phone.field("Title")).toHaveValue("Half-price pie");

  await phone.page.goto(linkInMail(newestMail()).href);
  await phone.tap("Finish signing in");
  await phone.answer("Erase and sign in");
  await phone.openTab("Post");
  await expect(phone.field("Title")).toHaveValue("");
});

test("a signed-in student who opens a restaurant's link to the same address can give it another", async () => {
  const student = await campus.server.signIn();
  const signUp = { role: "restaurant", restaurant: { name: "Soup Stop", ...fromCampus(0) } };
  await campus.server.guest.post("/auth/email-link", { email: student.user.email, ...signUp }).expect(202);
  const phone = await campus.openPhone(linkInMail(newestMail()).href, { as: student });
  await phone.tap("Finish signing in");
  await expect(phone.dialog).toContainText(/has a student account. Soup Stop needs an email of its own/);
  await phone.answer("Use another email");
  await askForMail(phone, "owner@soup.example");
  await enterCode(phone);
  await expect(phone.toast).toContainText("Signed in as owner@soup.example");
  await expect(phone.tab("Map")).toBeVisible();
});

test("an owner types the code on another device without giving the restaurant again", async () => {
  const email = "owner@diner.example";
  const restaurant = { name: "Corner Diner", ...fromCampus(0) };
  await campus.server.guest.post("/auth/email-link", { email, role: "restaurant", restaurant }).expect(202);
  const phone = await campus.openPhone("/profile");
  await phone.tap("Sign in");
  await phone.radio("Restaurant").click();
  await phone.field("Email").fill(email);
  await phone.tap("I already have a code");
  await enterCode(phone);
  await expect(phone.heading("Corner Diner")).toBeVisible();
});
