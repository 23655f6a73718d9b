import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";

import { DAY_MS, MINUTE_MS } from "@student-deals/shared/rules/time";

import { CAMPUS } from "../testing/client";
import { startTestServer } from "../testing/testServer";
import { digest } from "../utils/secrets";
import { sweep } from "./housekeeping";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(() => server.reset());

const askForLink = (email, signUp) => server.guest.post("/auth/email-link", { email, ...signUp });
const spend = (token) => server.guest.post("/auth/email-link/verify", { token });

async function linkToken(email, signUp) {
  await askForLink(email, signUp).expect(202, {});
  return (await server.newestLink(email.trim().toLowerCase())).searchParams.get("token");
}
const signInByMail = async (email, signUp) => (await spend(await linkToken(email, signUp)).expect(200)).body;

async function everyRow() {
  const tables = await server.query("select tablename from pg_tables where schemaname = 'public'");
  return JSON.stringify(
    await Promise.all(tables.map(({ tablename }) => server.query(`select * from ${tablename}`))),
  );
}

describe("email links", () => {
  test("an address is one account whatever its case, and its name is not made from it", async () => {
    const first = await signInByMail(" Zqx.Lee@School.Example ");
    const second = await signInByMail("zqx.lee@school.example");
    expect(second.user).toEqual(first.user);
    expect(first.user).toMatchObject({
      role: "student",
      points: 0,
      displayName: expect.not.stringMatching(/zqx|lee/i),
    });
    expect((await signInByMail("other@school.example")).user.id).not.toBe(first.user.id);
  });

  test("a link is spent once, only by a POST, and no token is stored", async () => {
    await askForLink("once@school.example").set("Host", "elsewhere.example").expect(202);
    const link = await server.newestLink("once@school.example");
    const token = link.searchParams.get("token");
    expect(link.href).toBe(`${server.context.publicUrl}/sign-in/link?token=${token}`);
    // A mail scanner follows the link.
    await server.guest.get(link.pathname + link.search);
    await server.guest.get("/auth/email-link/verify", { token }).accept("json").expect(404);

    const answers = await Promise.all([spend(token), spend(token), spend(token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    const session = answers.find(({ ok }) => ok).body.token;
    expect(await everyRow()).not.toMatch(new RegExp(`${token}|${session}`));
  });

  test("a link lasts 15 minutes, and a session 90 days or until sign-out", async () => {
    const [early, late] = [await linkToken("early@school.example"), await linkToken("late@school.example")];
    server.clock.advance(15 * MINUTE_MS - 1);
    const phone = server.withToken((await spend(early).expect(200)).body.token);
    const laptop = await server.signIn("early@school.example");
    server.clock.advance(1);
    await spend(late).expect(400);

    await laptop.post("/auth/sign-out").expect(204);
    await laptop.get("/me").expect(401);
    server.clock.advance(90 * DAY_MS - 2);
    await phone.get("/me").expect(200);
    server.clock.advance(1);
    await phone.get("/me").expect(401);
  });

  test("an address gets five links in 15 minutes", async () => {
    const answers = await Promise.all(Array.from({ length: 7 }, () => askForLink("flood@school.example")));
    expect(answers.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429, 429]);
    await askForLink("FLOOD@school.example").expect(429).expect("Retry-After", "900");
    server.clock.advance(15 * MINUTE_MS);
    await askForLink("flood@school.example").expect(202);
  });

  test("a role counts only when the link makes the account, and a restaurant has one owner", async () => {
    const asOwner = {
      role: "restaurant",
      restaurant: { name: "Taco Spot", ...CAMPUS, address: "1 Main St" },
    };
    await askForLink("boss@school.example", { role: "moderator" }).expect(400);
    await askForLink("boss@school.example", { role: "restaurant" }).expect(400);
    await signInByMail("student@school.example");
    expect(await signInByMail("student@school.example", asOwner)).toMatchObject({
      user: { role: "student", restaurantId: null },
      unusedSignUp: asOwner,
    });

    const rivalsToken = await linkToken("rival@taco.example", asOwner);
    const { user, unusedSignUp } = await signInByMail("owner@taco.example", asOwner);
    expect(unusedSignUp).toBeUndefined();
    expect(user).toMatchObject({ role: "restaurant", restaurantId: expect.any(String) });
    const asSecond = { ...asOwner, restaurant: { name: "Soup Stop", ...CAMPUS } };
    expect(await signInByMail("owner@taco.example", asSecond)).toMatchObject({
      user,
      unusedSignUp: asSecond,
    });
    await spend(rivalsToken).expect(409);
    expect((await signInByMail("rival@taco.example")).user.role).toBe("student");
  });

  test("asking for a link never tells who holds a restaurant", async () => {
    const asOwner = { role: "restaurant", restaurant: { name: "Taco Spot", ...CAMPUS } };
    const { user } = await signInByMail("owner@taco.example", asOwner);
    const refusal = async (email) => (await askForLink(email, asOwner).expect(409)).text;
    expect(await refusal("owner@taco.example")).toBe(await refusal("guess@taco.example"));

    const asHolder = { ...asOwner, isHolder: true };
    expect(await signInByMail("owner@taco.example", asHolder)).toEqual({ user, token: expect.any(String) });
    await spend(await linkToken("guess@taco.example", asHolder)).expect(409);
    expect(await server.query("select email from users")).toEqual([{ email: "owner@taco.example" }]);
  });

  test("a picked restaurant is the one claimed, wherever the pin is put", async () => {
    const { restaurant } = await (await server.signIn()).postDeal();
    const asOwner = (id) => ({
      role: "restaurant",
      restaurant: { ...restaurant, id, lat: restaurant.lat + 0.0015 },
    });
    await askForLink("owner@taco.example", asOwner("999999")).expect(404);
    expect((await signInByMail("owner@taco.example", asOwner(restaurant.id))).user.restaurantId).toBe(
      restaurant.id,
    );
    expect(await server.query("select lat from restaurants")).toEqual([{ lat: restaurant.lat }]);
    await askForLink("rival@taco.example", asOwner(restaurant.id)).expect(409);
  });

  test("an unused link tells whose it is, and keeps a restaurant's details for a week after it expires", async () => {
    const inspect = async (token) =>
      (await server.guest.post("/auth/email-link/inspect", { token }).expect(200)).body.link;
    const { id, user } = await server.signIn();
    const signUp = { role: "restaurant", restaurant: { name: "Taco Spot", ...CAMPUS } };
    const [students, owners] = [await linkToken(user.email), await linkToken("owner@taco.example", signUp)];
    expect(await inspect(students)).toEqual({ email: user.email, userId: id, signUp: {}, hasExpired: false });
    await spend(students).expect(200);
    expect(await inspect(students)).toBeNull();

    server.clock.advance(7 * DAY_MS);
    await sweep(server.context);
    expect(await server.query("select email from sign_in_links")).toEqual([{ email: "owner@taco.example" }]);
    expect(await inspect(owners)).toMatchObject({ userId: null, signUp, hasExpired: true });
    await spend(owners).expect(400);
    server.clock.advance(15 * MINUTE_MS);
    await sweep(server.context);
    expect(await inspect(owners)).toBeNull();
  });
});

describe("email codes", () => {
  const EMAIL = "ana@school.example";
  const enter = (code, email = EMAIL) => server.guest.post("/auth/email-link/verify", { email, code });
  const otherThan = (code) => String((Number(code) + 1) % 1e8).padStart(8, "0");
  const guess = (code, times) =>
    Promise.all(Array.from({ length: times }, () => enter(otherThan(code)).expect(400)));
  const newMail = async () => ({ token: await linkToken(EMAIL), code: await server.newestCode(EMAIL) });

  test.each([["$1 $2"], ["$1-$2"], [" $1\u2011$2\n"], ["Your sign-in code is \u200b$1\u00a0$2."]])(
    "a code pasted as %j signs in",
    async (pasted) => {
      const { code } = await newMail();
      const { body } = await enter(code.replace(/(.{4})(.{4})/, pasted), " Ana@School.Example").expect(200);
      expect(body.user.email).toBe(EMAIL);
    },
  );

  test("a mail works once, by its code or its link, for its own address and for 15 minutes", async () => {
    const { token, code } = await newMail();
    expect(server.logLines.at(-1)).toContain(code);
    expect(await everyRow()).not.toMatch(new RegExp(`${code}|${digest(code)}`));
    await linkToken("ben@school.example");
    await enter(code, "ben@school.example").expect(400);
    const answers = await Promise.all([enter(code), spend(token), enter(code), spend(token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);

    const late = await newMail();
    server.clock.advance(15 * MINUTE_MS);
    expect((await enter(late.code).expect(400)).body.error).toMatchObject({
      code: "bad_code",
      field: "code",
    });
  });

  test("four wrong tries leave a code, and one that is cut short is no try", async () => {
    const { code } = await newMail();
    await guess(code, 4);
    expect((await enter(code.slice(1)).expect(400)).body.error.message).toMatch(/8 digits/);
    expect((await enter(undefined).expect(400)).body.error.field).toBe("code");
    await enter(code).expect(200);
  });

  test("five wrong tries end every code of the address, but not its links or a later code", async () => {
    const [first, second] = [await newMail(), await newMail()];
    const reasons = (await guess(second.code, 5)).map(({ body }) => body.error.code);
    expect(reasons.sort()).toEqual(["bad_code", ...Array(4).fill("wrong_code")]);
    await enter(first.code).expect(400);
    await enter(second.code).expect(400);
    await spend(first.token).expect(200);
    await enter((await newMail()).code).expect(200);
  });

  test("a code cannot be guessed at while its mail may still fail", async () => {
    let answer;
    jest.spyOn(server.context.mailer, "sendLink").mockImplementationOnce(async ({ code }) => {
      answer = await enter(code);
    });
    await askForLink(EMAIL).expect(202);
    expect(answer.status).toBe(400);
  });
});

test("a new display name shows on the user's deals, and their email never does", async () => {
  const scout = await server.signIn();
  const deal = await scout.postDeal();
  await scout.patch("/me", { displayName: "x" }).expect(400);
  await scout.patch("/me", { displayName: "  Zoë  李 " }).expect(200);
  const { body, text } = await server.guest.get(`/deals/${deal.id}`);
  expect(body.deal.poster.displayName).toBe("Zoë 李");
  expect(text).not.toContain(scout.user.email);
});

describe("deleting an account", () => {
  test.each([
    ["student", {}],
    [
      "restaurant",
      { role: "restaurant", restaurant: { name: "Taco Spot", ...CAMPUS, menuUrl: "private-menu.example" } },
    ],
  ])("no row or file names a deleted %s", async (role, signUp) => {
    const email = `leaving-${role}@school.example`;
    const { token, user } = await signInByMail(email, signUp);
    const [leaver, other, moderator] = [
      server.withToken(token),
      await server.signIn(),
      await server.signInModerator(),
    ];
    await leaver.patch("/me", { displayName: "Private Name" }).expect(200);
    const draft = await leaver.draft({
      title: "Private title",
      restaurant: { name: "Taco Spot", ...CAMPUS },
    });
    const own = (await leaver.post("/deals", draft).set("Idempotency-Key", "k").expect(201)).body.deal;
    const [theirs, unusedPhoto] = [await other.postDeal(), await leaver.newPhotoKey()];
    await leaver.vote(theirs, "gone").expect(role === "student" ? 200 : 403);
    await other.vote(own, "still").set("Idempotency-Key", "k").expect(200);
    await leaver.report(theirs, "Private note").expect(204);
    for (const [client, deal, userId] of [
      [leaver, theirs, other.id],
      [other, own, user.id],
    ]) {
      await client.post("/me/guest-marks", { favorites: [deal.id], hides: [deal.id] }).expect(204);
      await client.post("/blocks", { userId }).expect(204);
    }
    const pendingLink = await linkToken(email);

    await leaver.delete("/me").expect(204);

    const traces = new RegExp([user.id, email, "private", own.photoKey, unusedPhoto].join("|"), "i");
    expect(await everyRow()).not.toMatch(traces);
    const files = (await readdir(server.dataDir, { recursive: true })).filter((name) => name.includes("."));
    expect(files.join()).toContain(theirs.photoKey);
    for (const name of files)
      expect(name + (await readFile(join(server.dataDir, name), "latin1"))).not.toMatch(traces);

    await leaver.get("/me").expect(401);
    await spend(pendingLink).expect(400);
    expect((await moderator.read("/moderation/reports")).reports).toMatchObject([
      { note: null, deal: { goneCount: 0 } },
    ]);
    expect(await other.read(`/restaurants/${own.restaurant.id}/deals`)).toMatchObject({
      restaurant: { menuUrl: null },
      deals: [],
    });
    expect((await other.read("/me")).user.points).toBe(35);
    expect((await signInByMail(email)).user).toMatchObject({
      role: "student",
      points: 0,
      id: expect.not.stringMatching(user.id),
    });
  });

  test("people who vote, save, block and delete all at once never deadlock or leave a wrong count", async () => {
    for (let round = 0; round < 3; round++) {
      const people = await server.signInMany(6);
      const deals = await Promise.all(people.map((person) => person.postDeal()));
      const ids = deals.map(({ id }) => id);
      const mingle = (person, index) => [
        person.post("/me/guest-marks", { favorites: ids, hides: ids }),
        person.vote(deals[(index + 1) % 6], "gone"),
        person.vote(deals[(index + 2) % 6], "gone"),
        person.report(deals[(index + 1) % 6]),
        person.post("/blocks", { userId: people[(index + 1) % 6].id }),
      ];
      if (round > 0) await Promise.all(people.flatMap(mingle));
      const answers = await Promise.all(
        people.flatMap((person, index) => [
          ...mingle(person, index),
          person.delete(index < 4 ? "/me" : `/deals/${ids[index - 1]}`),
        ]),
      );
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      // Of the two who stay, the first voted on the second's deal.
      expect((await server.guest.read(`/deals/${ids[5]}`)).deal.goneCount).toBe(1);
    }
  });
});
