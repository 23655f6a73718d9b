import { DAY_MS, HOUR_MS } from "@student-deals/shared/rules/time";
import fc from "fast-check";

import { CAMPUS, readAllPages } from "../testing/client";
import { startTestServer } from "../testing/testServer";

let server;
let scout;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.reset();
  scout = await server.signIn();
});

const METRES_PER_DEGREE = 111_195;
const fromNow = (ms) => new Date(server.clock.now().getTime() + ms).toISOString();
const named = (name, metresNorth = 0) => ({
  restaurant: { name, lat: CAMPUS.lat + metresNorth / METRES_PER_DEGREE, lng: CAMPUS.lng },
});
const listed = async () =>
  (await server.guest.read("/deals", { ...CAMPUS, radius: 1 })).sections.flatMap(({ deals }) => deals);
const edit = (deal, fields) => scout.patch(`/deals/${deal.id}`, fields);

describe("posting", () => {
  test("a post is listed, pays 25, and is addressed by its nearest city", async () => {
    const draft = await scout.draft({
      ...named("Taco Spot"),
      title: "  <b>Two   tacos</b> ",
      description: " ",
    });
    const { body } = await scout.post("/deals", draft).expect(201);
    const { restaurant, ...deal } = body.deal;
    expect(body).toMatchObject({ pointsAwarded: 25, points: 25 });
    expect(deal).toMatchObject({
      title: "<b>Two tacos</b>",
      description: null,
      status: "active",
      official: false,
    });
    expect(restaurant).toMatchObject({
      name: "Taco Spot",
      address: "Ann Arbor, MI",
      timeZone: "America/Detroit",
    });
    expect(await listed()).toEqual([deal]);
  });

  test.each([
    [{ title: "ab" }, "title"],
    [{ description: "x".repeat(501) }, "description"],
    [{ category: "cars" }, "category"],
    [{ expiresAt: "2020-01-01T00:00:00Z" }, "expiresAt"],
    [{ expiresAt: "0000-01-01T00:00:00Z" }, "expiresAt"],
    [{ expiresAt: "9999-12-31T23:59:59-23:00" }, "expiresAt"],
    [{ hours: { days: [], from: "10:00", to: "11:00" } }, "hours.days"],
    [{ photoKey: "../\0" }, "photoKey"],
    [{ restaurant: null }, "restaurant"],
    [{ restaurant: { name: "Nowhere", lat: 91, lng: 0 } }, "restaurant.lat"],
    [{ restaurantId: "1", ...named("Both") }, "restaurant"],
  ])("%j is refused by name, and costs nothing", async (fields, field) => {
    const draft = await scout.draft();
    expect((await scout.post("/deals", { ...draft, ...fields }).expect(400)).body.error.field).toBe(field);
    expect(await server.query("select id from restaurants")).toEqual([]);
    expect((await scout.post("/deals", draft).expect(201)).body.points).toBe(25);
    expect((await scout.read("/me/stats")).posts.left).toBe(9);
  });

  test("a photo is good for one deal, by its uploader", async () => {
    const draft = await scout.draft();
    await (await server.signIn()).post("/deals", draft).expect(400);
    await scout.post("/deals", draft).expect(201);
    expect((await scout.post("/deals", draft).expect(400)).body.error.code).toBe("unknown_photo");
  });

  test("retries post once, also at the same moment, with a new upload or after the expiry", async () => {
    const draft = await scout.draft({ expiresAt: fromNow(HOUR_MS) });
    const send = (body) => scout.post("/deals", body).set("Idempotency-Key", "draft-1").expect(201);
    const [first, second] = await Promise.all([send(draft), send(draft)]);
    server.clock.advance(2 * HOUR_MS);
    const third = await send({ ...draft, photoKey: await scout.newPhotoKey() });
    expect([second.body, third.body]).toEqual([first.body, first.body]);
    expect(await scout.read("/me/stats")).toMatchObject({ dealsPosted: 1, posts: { left: 9 } });
  });

  test("settling a key gives its deal as it is now, and stops a post that is still on its way", async () => {
    const send = async (key) => scout.post("/deals", await scout.draft()).set("Idempotency-Key", key);
    const settle = async (idempotencyKey, as = scout) =>
      (await as.post("/deals/settle", { idempotencyKey }).expect(200)).body.deal;
    const { deal } = (await send("arrived")).body;
    await edit(deal, { title: "Edited" }).expect(200);
    expect(await settle("arrived")).toMatchObject({ id: deal.id, title: "Edited" });
    expect(await settle("arrived", await server.signIn())).toBeNull();
    await scout.delete(`/deals/${deal.id}`).expect(204);
    expect(await settle("arrived")).toBeNull();

    expect([await settle("late"), await settle("late")]).toEqual([null, null]);
    expect(await send("late")).toMatchObject({ status: 409, body: { error: { code: "key_closed" } } });
    const [racing, settled] = await Promise.all([send("racing"), settle("racing")]);
    expect(racing.status).toBe(settled ? 201 : 409);
    expect(await listed()).toHaveLength(settled ? 1 : 0);
  });

  test("30 simultaneous posts give exactly 10 deals and 250 points, and deleting gives none back", async () => {
    const drafts = await Promise.all(Array.from({ length: 30 }, () => scout.draft()));
    const answers = await Promise.all(drafts.map((draft) => scout.post("/deals", draft)));
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(20).fill(429),
    ]);
    expect((await scout.read("/me")).user.points).toBe(250);
    const deals = await listed();
    expect(deals).toHaveLength(10);
    expect(deals[0].poster.level).toBe("snacker");

    await scout.delete(`/deals/${deals[0].id}`).expect(204);
    const { body } = await scout
      .post("/deals", drafts[answers.findIndex(({ status }) => status === 429)])
      .expect(429);
    expect(body.error.retryAt).toBe(fromNow(DAY_MS));
    expect((await scout.read("/me/stats")).posts).toEqual({ left: 0, nextAt: fromNow(DAY_MS) });
  });
});

describe("restaurants", () => {
  const idAt = async (name, metres) => (await scout.postDeal(named(name, metres))).restaurant.id;

  test("the same name within 100 m is the nearest such restaurant", async () => {
    const [first, second] = [await idAt("Café Joe's & Co.", 0), await idAt("Café Joe's & Co.", 101)];
    expect(second).not.toBe(first);
    expect(await idAt("cafe joes and co", -99)).toBe(first);
    expect(await idAt(" CAFE JOE’S&CO", 60)).toBe(second);
    expect(
      new Set([first, await idAt("寿司屋", 0), await idAt("拉麺屋", 0), await idAt("寿司屋", 5)]).size,
    ).toBe(3);
  });

  test("people who post at the same moment share one new restaurant", async () => {
    const scouts = await server.signInMany(12);
    const drafts = await Promise.all(
      scouts.map((each, index) => each.draft(named(index % 2 ? "Taco Spot" : "taco-spot", index))),
    );
    await Promise.all(scouts.map((each, index) => each.post("/deals", drafts[index]).expect(201)));
    expect((await server.guest.read("/deals/pins", { ...CAMPUS, radius: 1 })).pins).toMatchObject([
      { count: 12 },
    ]);
  });

  test("an owner posts official deals for their own restaurant only", async () => {
    const [claimed, other] = [await idAt("Taco Spot", 0), await idAt("Other", 0)];
    const owner = await server.signInOwner({ name: "TACO SPOT", menuUrl: "https://taco.example/menu" });
    expect(owner.user).toMatchObject({ role: "restaurant", restaurantId: claimed });
    for (const fields of [{ restaurant: null }, { restaurantId: claimed }, named("Taco Spot")]) {
      expect(await owner.postDeal(fields)).toMatchObject({ official: true, restaurant: { id: claimed } });
    }
    for (const fields of [{ restaurantId: other }, named("Elsewhere")])
      await owner.post("/deals", await owner.draft(fields)).expect(403);
    await scout.post("/deals", await scout.draft({ restaurantId: "999999" })).expect(404);

    await owner.patch(`/restaurants/${claimed}`, { menuUrl: "javascript:alert(1)" }).expect(400);
    await owner.patch(`/restaurants/${other}`, { menuUrl: "taco.example" }).expect(403);
    await owner.patch(`/restaurants/${claimed}`, { menuUrl: "taco.example/new" }).expect(200);
    const shown = async () => {
      const { restaurant, deals } = await server.guest.read(`/restaurants/${claimed}/deals`);
      return [restaurant.menuUrl, deals.filter(({ official }) => official).length];
    };
    expect(await shown()).toEqual(["https://taco.example/new", 3]);
    await server.suspend(owner.id);
    expect(await shown()).toEqual([null, 0]);
  });
});

describe("editing", () => {
  test("an edit changes only the content that it names", async () => {
    const deal = await scout.postDeal({
      description: "Old",
      hours: { days: [2], from: "17:00", to: "20:00" },
    });
    await (await server.signIn()).vote(deal, "gone").expect(200);
    server.clock.advance(HOUR_MS);
    expect(
      (await edit(deal, { title: deal.title, hours: deal.hours }).expect(200)).body.deal.editedAt,
    ).toBeNull();
    const { body } = await edit(deal, {
      title: "New",
      description: "",
      goneCount: 0,
      ...named("Moved"),
    }).expect(200);
    expect(body.deal).toEqual({
      ...deal,
      title: "New",
      priceCents: null,
      description: null,
      goneCount: 1,
      editedAt: fromNow(0),
    });
  });

  test("a new photo replaces the old one", async () => {
    const deal = await scout.postDeal();
    const photoKey = await scout.newPhotoKey();
    await edit(deal, { photoKey }).expect(200);
    await scout.get(`/photos/${deal.photoKey}`).expect(404);
    await server.guest.get(`/photos/${photoKey}`).expect(200);
  });

  test("an ended deal keeps its points, and a later expiry brings it back", async () => {
    const deal = await scout.postDeal();
    const ended = (await scout.post(`/deals/${deal.id}/end`).expect(200)).body.deal;
    expect(ended).toMatchObject({ status: "expired", endedBy: "poster", expiresAt: fromNow(0) });
    expect([await listed(), (await scout.read("/me")).user.points]).toEqual([[], 25]);

    await edit(deal, { title: "Still over", expiresAt: ended.expiresAt }).expect(200);
    await edit(deal, { expiresAt: fromNow(-1) }).expect(400);
    await edit(deal, { expiresAt: fromNow(HOUR_MS) }).expect(200);
    expect(await listed()).toHaveLength(1);
    server.clock.advance(HOUR_MS);
    expect((await scout.read("/me/deals")).deals).toMatchObject([{ status: "expired", endedBy: "expiry" }]);
  });

  test("an edit cannot revive a removed deal", async () => {
    const deal = await scout.postDeal();
    for (const voter of await server.signInMany(3)) await voter.vote(deal, "gone").expect(200);
    expect((await edit(deal, { expiresAt: fromNow(DAY_MS) }).expect(200)).body.deal.status).toBe("removed");
    await scout.post(`/deals/${deal.id}/end`).expect(409);
    expect(await listed()).toEqual([]);
  });
});

describe("points", () => {
  test("the history names each deal until it is deleted, and the totals follow", async () => {
    const voter = await server.signIn();
    const [kept, deleted] = [await scout.postDeal({ title: "Kept" }), await scout.postDeal()];
    await voter.vote(kept, "still").expect(200);
    await scout.delete(`/deals/${deleted.id}`).expect(204);
    expect((await scout.read("/me/points")).events).toMatchObject([
      { amount: -25, reason: "post", dealId: deleted.id, dealTitle: null },
      { amount: 25, reason: "post", dealId: deleted.id, dealTitle: null },
      { amount: 25, reason: "post", dealId: kept.id, dealTitle: "Kept" },
    ]);
    expect(await scout.read("/me/stats")).toMatchObject({
      dealsPosted: 1,
      votesCast: 0,
      confirmationsReceived: 1,
    });
    expect(await voter.read("/me/stats")).toMatchObject({
      dealsPosted: 0,
      votesCast: 1,
      confirmationsReceived: 0,
    });
  });

  test("through random posts, votes, deletions, retries and clock jumps, a balance equals its ledger", async () => {
    const action = fc.record({
      kind: fc.constantFrom("post", "post", "still", "gone", "delete", "retry", "wait"),
      who: fc.nat(3),
      pick: fc.nat(),
    });
    const property = fc.asyncProperty(
      fc.array(fc.array(action, { minLength: 3 }), { minLength: 6 }),
      async (bursts) => {
        const people = await server.signInMany(4);
        const deals = [await people[0].postDeal()];
        const awards = new Map([["first", { who: 0, amount: 25 }]]);
        const sent = [];

        async function send(request) {
          const { who, path, body, key } = request;
          sent.push(request);
          const answer = await people[who].post(path, body).set("Idempotency-Key", key);
          expect([200, 201, 403, 404, 409, 429]).toContain(answer.status);
          if (answer.ok) awards.set(key, { who, amount: answer.body.pointsAwarded });
          if (answer.status === 201) deals.push(answer.body.deal);
        }
        async function act({ kind, who, pick }, key) {
          const path = `/deals/${deals[pick % deals.length].id}`;
          if (kind === "wait") server.clock.advance((pick % 30) * HOUR_MS);
          else if (kind === "post") await send({ who, key, path: "/deals", body: await people[who].draft() });
          else if (kind === "retry") await (sent.length > 0 && send(sent[pick % sent.length]));
          else if (kind !== "delete") await send({ who, key, path: `${path}/votes`, body: { kind } });
          else if ((await people[who].delete(path)).ok) awards.set(key, { who, amount: -25 });
        }

        for (const [round, burst] of bursts.entries()) {
          await Promise.all(burst.map((each, index) => act(each, `${round}-${index}`)));
          for (const [who, person] of people.entries()) {
            const total = (entries) => entries.reduce((sum, { amount }) => sum + amount, 0);
            const ledger = (await readAllPages(person, "/me/points")).flatMap(({ events }) => events);
            const { points } = (await person.read("/me")).user;
            expect(points).toBeGreaterThanOrEqual(0);
            expect([total(ledger), total([...awards.values()].filter((award) => award.who === who))]).toEqual(
              [points, points],
            );
          }
        }
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 8, unbiased: true, endOnFailure: true });
  });
});
