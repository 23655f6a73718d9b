import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { dealContent } from "@student-deals/shared/contracts/deals";
import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import { milesBetween } from "@student-deals/shared/rules/geo";
import { levelProgress, POINTS } from "@student-deals/shared/rules/points";
import { sql } from "drizzle-orm";
import request from "supertest";

import { startServer } from "../server";
import { contentOf } from "./menus/menu";
import { planCampus } from "./plan";
import { createRandom } from "./random";
import { seedCampus } from "./seed";
import { demoSettings } from "./settings";
import { sitesInInventedTown } from "./town/sites";
import { prepareTown } from "./town/town";

describe("the plan", () => {
  const planAt = (campus) => planCampus(sitesInInventedTown(campus, createRandom(7)), createRandom(7));

  test("depends only on the seed and the place", () => {
    const campus = { lat: 42.278, lng: -83.738 };
    expect(planAt(campus)).toEqual(planAt(campus));
  });

  test.each([
    ["a college town", { lat: 41.66, lng: -91.53 }],
    ["a place with no towns around", { lat: 71.29, lng: -156.79 }],
    ["the date line", { lat: -16.8, lng: 179.99 }],
  ])("at %s, every deal is one that a user could post, within 25 miles", (_, campus) => {
    for (const { restaurant, offer } of planAt(campus)) {
      dealContent.parse({ photoKey: "key", ...contentOf(offer) });
      expect(milesBetween(campus, restaurant)).toBeLessThan(25);
      expect(Math.abs(restaurant.lng)).toBeLessThanOrEqual(180);
    }
  });
});

describe("the seeded campus", () => {
  const dataDir = mkdtempSync(join(tmpdir(), "demo-"));
  let server, around, token;
  const get = async (path) =>
    (await request(server.url).get(path).auth(token, { type: "bearer" }).expect(200)).body;

  beforeAll(async () => {
    const settings = demoSettings([], { DATA_DIR: dataDir, PORT: "0" });
    server = await startServer(settings);
    await seedCampus(server.context, await prepareTown(settings));
    around = `lat=${settings.demoCampus.lat}&lng=${settings.demoCampus.lng}&radius=25`;
    const link = await request(server.url).post("/auth/email-link").send({ email: "anyone@example.com" });
    const session = await request(server.url)
      .post("/auth/email-link/verify")
      .send({ token: link.body.demoLinkToken });
    token = session.body.token;
  }, 180_000);

  afterAll(async () => {
    await server.close();
    rmSync(dataDir, { recursive: true });
  });

  test("has a crowded restaurant and a food court among about 300 deals", async () => {
    const { pins } = await get(`/deals/pins?${around}`);
    const sharing = (pin) => pins.filter(({ lat, lng }) => lat === pin.lat && lng === pin.lng).length;
    expect(pins.length).toBeGreaterThan(100);
    expect(pins.reduce((sum, { count }) => sum + count, 0)).toBeGreaterThan(270);
    expect(Math.max(...pins.map(({ count }) => count))).toBeGreaterThan(10);
    expect(Math.max(...pins.map(sharing))).toBeGreaterThanOrEqual(10);
  });

  test("stands along the streets of its map", async () => {
    const { campuses } = await get("/app-settings");
    expect(campuses).toMatchObject([{ name: "Sample State University" }]);
    const { pins } = await get(`/deals/pins?${around.replace("radius=25", "radius=1")}`);
    for (const { restaurantId } of pins.slice(0, 15)) {
      const { restaurant } = await get(`/restaurants/${restaurantId}/deals`);
      const building = restaurant.address.replace(/ Food Court.*/, "");
      const { places } = await get(`/places?kind=landmark&q=${building}`);
      expect(milesBetween(restaurant, places[0])).toBeLessThan(0.05);
    }
  });

  test("shows every category and state, each deal with its picture", async () => {
    const deals = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await get(`/deals?${around}${cursor && `&cursor=${cursor}`}`);
      deals.push(...page.sections.flatMap((section) => section.deals));
      cursor = page.nextCursor;
    }
    const valuesOf = (read) => new Set(deals.map(read));
    expect(valuesOf(({ category }) => category)).toEqual(new Set(DEAL_CATEGORIES));
    expect(valuesOf(({ goneCount }) => goneCount)).toEqual(new Set([0, 1, 2]));
    for (const field of ["official", "priceCents", "alsoCategory", "hours", "expiresAt", "editedAt"]) {
      expect(valuesOf((deal) => Boolean(deal[field]))).toEqual(new Set([true, false]));
    }
    expect(deals.some(({ moreHours }) => moreHours.some(({ untilClose }) => untilClose))).toBe(true);
    await request(server.url)
      .get(`/photos/${deals[0].photoKey}`)
      .expect(200)
      .expect("Content-Type", "image/jpeg");
  });

  test("the student is one vote short of a level, with deals and favorites", async () => {
    const statuses = async (path) => new Set((await get(path)).deals.map(({ status }) => status));
    expect(levelProgress((await get("/me")).user.points).pointsToNext).toBe(POINTS.vote);
    expect(await statuses("/me/deals")).toEqual(new Set(["active", "expired", "removed"]));
    expect(await statuses("/favorites")).toEqual(new Set(["active", "removed"]));
  });

  test("the student has updates of each kind, and deals to check", async () => {
    const kinds = new Set((await get("/me/updates")).updates.map(({ kind }) => kind));
    expect(kinds).toEqual(new Set(["confirmed", "removed", "voteReset"]));
    expect((await get(`/me/to-check?${around}`)).deals).toHaveLength(3);
  });

  test("every balance equals its ledger", async () => {
    const { rows } = await server.context.db.execute(
      sql`select id from users where points <> (select coalesce(sum(amount), 0) from point_events where user_id = users.id)`,
    );
    expect(rows).toEqual([]);
  });
});
