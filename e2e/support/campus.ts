import { MILES_PER_DEGREE, type Point } from "@student-deals/shared/rules/geo";
import type { BrowserContextOptions } from "playwright-core";

import { CAMPUS, type Client } from "../../server/src/testing/client";
import type { TestServer, TestServerOptions } from "../../server/src/testing/testServer";
import { setUpApp } from "./app";
import { type Phone, phoneShowing } from "./phone";

export type Account = Awaited<ReturnType<TestServer["signIn"]>>;

export const fromCampus = (milesNorth: number, milesEast = 0): Point => ({
  lat: CAMPUS.lat + milesNorth / MILES_PER_DEGREE,
  lng: CAMPUS.lng + milesEast / MILES_PER_DEGREE / Math.cos((CAMPUS.lat * Math.PI) / 180),
});

interface DealOptions {
  at?: string;
  /** Miles from the campus. */
  north?: number;
  east?: number;
  by?: Client;
  [field: string]: unknown;
}

interface PhoneOptions extends BrowserContextOptions {
  as?: Account;
  /** Where the phone is; null denies the location permission. */
  at?: Point | null;
  /** A first start: nothing is stored, so the app has no search centre yet. */
  isNew?: boolean;
  /** Lets `skip` fire this phone's timers. */
  skipsTime?: boolean;
  /** Runs before the app opens. */
  prepare?: (phone: Phone) => Promise<unknown>;
}

/** `setUpApp`, with deals around a campus and phones that are already past onboarding. */
export function setUpCampus(serverOptions?: TestServerOptions) {
  const app = setUpApp(serverOptions);

  const stored = (name: string, state: object) => ({ name, value: JSON.stringify({ state, version: 1 }) });

  async function openPhone(path: string, options: PhoneOptions = {}) {
    const { as, at = CAMPUS, isNew, skipsTime, prepare, ...overrides } = options;
    const now = app.server.clock.now();
    const localStorage = [stored("whereabouts", { device: { ...at, at: now.getTime() } })];
    if (as) {
      const { user } = await as.read("/me");
      localStorage.push(stored("account", { token: as.token, user, bestLevelFrom: user.points }));
    }
    const origins = isNew ? [] : [{ origin: new URL(app.server.context.publicUrl).origin, localStorage }];
    const page = await app.openDevice({
      at: at ?? undefined,
      storageState: { cookies: [], origins },
      ...overrides,
    });
    const phone = phoneShowing(page);
    if (skipsTime) await phone.device.clock.install({ time: now });
    await prepare?.(phone);
    await page.goto(path);
    return phone;
  }

  async function postDeal(title: string, options: DealOptions = {}) {
    const { at = "Taco Spot", north = 0, east = 0, by, ...fields } = options;
    const restaurant = { name: at, ...fromCampus(north, east) };
    return (by ?? (await app.server.signIn())).postDeal({ title, restaurant, ...fields });
  }

  /** From the sign-in screen: asks for a link, and gives it. */
  async function askForLink(phone: Phone, email: string) {
    await phone.field("Email").fill(email);
    await phone.tap("Email me a link");
    await expect(phone.text("Check your email")).toBeVisible();
    return (await app.server.newestLink(email.trim().toLowerCase())).href;
  }

  return {
    get server() {
      return app.server;
    },
    advanceTime: app.advanceTime,
    setTime: (time: string) => app.advanceTime(Date.parse(time) - app.server.clock.now().getTime()),
    openPhone,
    postDeal,
    askForLink,

    /** Closes the app, and starts it again from what the phone has stored. */
    async restart({ page, device }: Phone, path: string) {
      await page.close();
      const phone = phoneShowing(await device.newPage());
      await phone.page.goto(path);
      return phone;
    },

    /** Posts them in order, so the last is the newest. */
    async postDeals(count: number, describe: (number: number) => DealOptions & { title: string }) {
      const posters = await app.server.signInMany(Math.ceil(count / 10));
      const deals = [];
      for (let index = 0; index < count; index++) {
        const { title, ...options } = describe(index + 1);
        deals.push(await postDeal(title, { by: posters[index % posters.length], ...options }));
      }
      return deals;
    },

    async voteGone(deal: { id: string }, voters: number) {
      for (const voter of await app.server.signInMany(voters)) await voter.vote(deal, "gone").expect(200);
    },

    /** From the sign-in screen, all the way. */
    async signIn(phone: Phone, email: string) {
      await phone.page.goto(await askForLink(phone, email));
      await phone.tap("Finish signing in");
      await phone.page.waitForURL((url) => !url.pathname.startsWith("/sign-in"));
    },

    /** Lets time pass on the server and on a phone that was opened with `skipsTime`. */
    async skip(phone: Phone, ms: number) {
      app.server.clock.advance(ms);
      await phone.device.clock.fastForward(ms);
    },
  };
}
