// What other programs read of this server: messaging apps, phones' systems, stores and HTTP caches.
import { join } from "node:path";

import { REPORTS_TO_HOLD } from "@student-deals/shared/rules/limits";

import { readSettings } from "./config";
import { CAMPUS } from "./testing/client";
import { startTestServer } from "./testing/testServer";

const FINGERPRINT = Array(32).fill("AB").join(":");
const PUBLIC_URL = "https://deals.example.edu";
const webDir = join(__dirname, "../../client/public");

let server;
let poster;
beforeAll(async () => {
  const env = {
    PUBLIC_URL,
    CONTACT_EMAIL: "help@example.edu",
    APP_ID: "edu.example.deals",
    APPLE_TEAM_ID: "ABCDE12345",
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  };
  server = await startTestServer({ webDir, env });
});
beforeEach(async () => void (poster = await server.signIn()));
afterAll(() => server.close());

async function previewOf({ id }, client = server.guest) {
  const { text } = await client.get(`/deal/${id}`).accept("*/*").expect(200).expect("Content-Type", /html/);
  expect(text).toContain('<div id="root">');
  const tags = [...text.matchAll(/<meta property="og:(\w+)" content="([^"]*)" \/>/g)];
  return Object.fromEntries(tags.map(([, name, content]) => [name, content]));
}

describe("a deal's link", () => {
  test("previews its title and photo, and what its poster typed stays text", async () => {
    const deal = await poster.postDeal({
      title: `"><b>$& $' tacos`,
      description: "</head></noscript>",
      restaurant: { name: "Bo & Jo", ...CAMPUS },
    });
    expect(await previewOf(deal)).toEqual({
      type: "website",
      url: `${PUBLIC_URL}/deal/${deal.id}`,
      title: "&quot;&gt;&lt;b&gt;$&amp; $&#39; tacos at Bo &amp; Jo",
      description: "&lt;/head&gt;&lt;/noscript&gt;",
      image: `${PUBLIC_URL}/photos/${deal.photoKey}`,
    });
    await server.guest.get(`/photos/${deal.photoKey}`).expect(200);
  });

  test("names no picture when the deal has none", async () => {
    const deal = await poster.postDeal();
    await server.query(`update deals set photo_key = null where id = ${deal.id}`);
    const preview = await previewOf(deal);
    expect(preview.title).toContain(deal.title);
    expect(preview.image).toBeUndefined();
  });

  test.each([
    [
      "held",
      async (deal) => {
        for (const user of await server.signInMany(REPORTS_TO_HOLD)) await user.report(deal).expect(204);
      },
    ],
    [
      "voted gone",
      async (deal) => {
        for (const user of await server.signInMany(5)) await user.vote(deal, "gone");
      },
    ],
    [
      "removed",
      (deal) =>
        server.query(`update deals set removed_by = 'moderator', removed_at = now() where id = ${deal.id}`),
    ],
    ["deleted", (deal) => poster.delete(`/deals/${deal.id}`).expect(204)],
  ])("has no preview once it is %s, even for its poster", async (_, takeDown) => {
    const deal = await poster.postDeal();
    await takeDown(deal);
    expect(await previewOf(deal)).toEqual({});
    expect(await previewOf(deal, poster)).toEqual({});
  });

  test("opens the app when its id is too large, or the database fails", async () => {
    expect(await previewOf({ id: "9".repeat(30) })).toEqual({});
    await server.query("alter table hides rename to misplaced");
    expect(await previewOf({ id: 1 })).toEqual({});
    await server.query("alter table misplaced rename to hides");
  });
});

describe("the association files", () => {
  test("name the phone app", async () => {
    expect(await server.guest.read("/.well-known/apple-app-site-association")).toEqual({
      applinks: {
        details: [
          {
            appIDs: ["ABCDE12345.edu.example.deals"],
            components: [{ "/": "/deal/*" }, { "/": "/sign-in/link*" }],
          },
        ],
      },
    });
    expect(await server.guest.read("/.well-known/assetlinks.json")).toEqual([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: "edu.example.deals",
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  test("refuse a SHA-1 fingerprint, which the map's key takes", () => {
    expect(() => readSettings({ ANDROID_CERT_FINGERPRINTS: FINGERPRINT.slice(0, 59) })).toThrow(
      "ANDROID_CERT_FINGERPRINTS: must be SHA-256",
    );
  });
});

test("the privacy page, with the operator's address, reads without JavaScript", async () => {
  const { text } = await server.guest.get("/about").expect(200);
  expect(text).toMatch(/<noscript>.*help@example\.edu.*<h2>What is stored<\/h2>.*<\/noscript>/);
  expect((await server.guest.read("/app-settings")).contactEmail).toBe("help@example.edu");
});

test("no cache may store an answer to an account or a device, yet an unchanged one costs a 304", async () => {
  const paths = [
    [poster, "/me"],
    [poster, "/deals/pins"],
    [server.device(), "/hides"],
  ];
  for (const [client, path] of paths) {
    const ask = () => client.get(path, { ...CAMPUS, radius: 5 });
    const { headers } = await ask().expect(200).expect("Cache-Control", "no-store");
    await ask().set({ "If-None-Match": headers.etag, "Cache-Control": "max-age=0" }).expect(304);
  }
});
