import { join } from "node:path";

import type { Point } from "@student-deals/shared/rules/geo";
import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from "playwright-core";

import { findBrowser } from "../../scripts/browser";
import { movableClock } from "../../server/src/testing/clock";
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from "../../server/src/testing/testServer";
import { PATIENCE_MS } from "./eventually";

const SCREENSHOTS = join(__dirname, "../screenshots");

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-US",
  timezoneId: "America/Detroit",
  // A service worker answers ahead of `page.route`. Offline tests allow it.
  serviceWorkers: "block",
};

const BROWSER_FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  // No test may reach beyond this machine.
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
];

interface DeviceOptions extends BrowserContextOptions {
  /** Where the device is. Left out, it denies the location permission. */
  at?: Point;
}

/**
 * Call it once in a test file. Each test gets the real server on an empty database, serving the web build.
 * `app.server` does things through the API: `(await app.server.signIn()).postDeal()`, `.vote(deal, "gone")`,
 * `signInModerator()`, `signInOwner()`, `suspend(id)`.
 */
export function setUpApp(options: TestServerOptions = {}) {
  let server: TestServer;
  let browser: Browser;
  let devices: BrowserContext[];
  let uncaughtErrors: string[];
  let clockMoved: boolean;

  beforeAll(async () => {
    const executablePath = findBrowser();
    if (!executablePath) throw new Error("Found no Chrome or Chromium. `npm test` installs one.");
    browser = await chromium.launch({ executablePath, args: BROWSER_FLAGS });
    server = await startTestServer({ clock: movableClock(), ...options });
  });

  beforeEach(async () => {
    [devices, uncaughtErrors, clockMoved] = [[], [], false];
    server.clock.set(new Date());
    await server.reset();
  });

  afterEach(async () => {
    if (globalThis.testFailed || uncaughtErrors.length > 0) await photographDevices();
    await Promise.all(devices.map((device) => device.close()));
    if (uncaughtErrors.length > 0) throw new Error(`The page threw:\n${uncaughtErrors.join("\n")}`);
  });

  afterAll(() => Promise.all([browser?.close(), server?.close()]));

  function photographDevices() {
    const name = expect.getState().currentTestName?.replace(/\W+/g, "-").slice(0, 100);
    const pages = devices.flatMap((device) => device.pages());
    return Promise.allSettled(
      pages.map((page, index) => page.screenshot({ path: `${SCREENSHOTS}/${name}-${index + 1}.png` })),
    );
  }

  return {
    get server() {
      return server;
    },

    /** A phone with storage of its own and a blank page. `page.goto("/list")` opens the app. */
    async openDevice({ at, ...overrides }: DeviceOptions = {}) {
      const device = await browser.newContext({
        ...PHONE,
        baseURL: server.context.publicUrl,
        ...(at && { geolocation: { latitude: at.lat, longitude: at.lng }, permissions: ["geolocation"] }),
        ...overrides,
      });
      devices.push(device);
      device.setDefaultTimeout(PATIENCE_MS);
      device.on("weberror", (event) => uncaughtErrors.push(event.error().stack || event.error().message));
      if (clockMoved) await device.clock.setSystemTime(server.clock.now());
      return device.newPage();
    },

    /** Signs the device in by a mailed link, and gives an API client for the same account. */
    async signInOn(page: Page, email: string) {
      await server.guest.post("/auth/email-link", { email }).expect(202);
      await page.goto((await server.newestLink(email)).href);
      await page.getByRole("button", { name: "Finish signing in" }).click();
      await page.waitForURL((url) => !url.pathname.startsWith("/sign-in"));
      return server.signIn(email);
    },

    /** Moves the clocks of the server and of every device. */
    async advanceTime(ms: number) {
      clockMoved = true;
      server.clock.advance(ms);
      await Promise.all(devices.map((device) => device.clock.setSystemTime(server.clock.now())));
    },
  };
}
