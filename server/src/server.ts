import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";

import { HOUR_MS } from "@student-deals/shared/rules/time";

import { createApp } from "./app";
import type { Settings } from "./config";
import type { Context } from "./context";
import { openDatabase } from "./db/open";
import { createPollMemory } from "./models/finding/pollMemory";
import { sweep } from "./models/housekeeping";
import { runUpgrades } from "./models/upgrades";
import { WEB_DIR } from "./paths";
import { type Clock, systemClock } from "./services/clock";
import { createGoogleVerifier } from "./services/google";
import { createLog, type Log } from "./services/log";
import { createMailer } from "./services/mail/mailer";
import { createPhotoStore } from "./services/photos/photoStore";

const DRAIN_MS = 15_000;
// Longer than a proxy keeps an idle connection, so that the proxy is the one to close it.
const KEEP_ALIVE_MS = 125_000;
// For a request to arrive whole. The app gives an upload 90 seconds.
const REQUEST_MS = 100_000;

export interface Overrides {
  clock?: Clock;
  log?: Log;
  /** Shows the sign-in link when there is no SMTP. */
  print?: (line: string) => void;
  webDir?: string;
  googleKeysUrl?: string;
  onStatement?: (statement: string) => void;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests in flight, then closes the database. */
  close: () => Promise<void>;
}

async function drain(http: Server) {
  // A kept-alive connection stays open after its last answer unless it is closed.
  const closingIdle = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  await promisify(http.close.bind(http))();
  clearInterval(closingIdle);
  clearTimeout(deadline);
}

export async function startServer(settings: Settings, overrides: Overrides = {}): Promise<RunningServer> {
  if (settings.demoCampus && settings.production) {
    throw new Error("Demo mode lets anyone sign in, so it does not start with NODE_ENV=production.");
  }
  const log = overrides.log ?? createLog();
  const database = await openDatabase(settings, log, overrides.onStatement);
  const clock = overrides.clock ?? systemClock;
  await runUpgrades({ db: database.db, clock });

  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS });
  http.listen(settings.port, settings.host);
  await once(http, "listening").catch(async (cause: unknown) => {
    await database.close();
    throw new Error(`Could not listen on HOST ${settings.host}, PORT ${settings.port}.`, { cause });
  });
  const { address, family, port } = http.address() as AddressInfo;

  const context: Context = {
    settings,
    publicUrl: settings.publicUrl ?? `http://localhost:${port}`,
    webDir: overrides.webDir ?? WEB_DIR,
    db: database.db,
    requestDb: database.requestDb,
    readCostly: database.readCostly,
    clock,
    log,
    mailer: createMailer(settings, overrides.print ?? console.log),
    photos: createPhotoStore(settings.dataDir),
    verifyGoogleToken: createGoogleVerifier(settings.googleClientIds, overrides.googleKeysUrl),
    pollMemory: createPollMemory(),
  };
  http.on("request", createApp(context));
  // Finding and voting work without it, so the server starts all the same.
  await context.photos
    .check()
    .catch((err: unknown) => log.error({ err, folder: context.photos.folder }, (err as Error).message));

  const sweepSafely = () => sweep(context).catch((err: unknown) => log.error({ err }, "the sweep failed"));
  let sweeping = sweepSafely();
  const sweeper = setInterval(() => void (sweeping = sweepSafely()), HOUR_MS).unref();
  await sweeping;

  return {
    url: `http://${family === "IPv6" ? `[${address}]` : address}:${port}`,
    context,
    async close() {
      clearInterval(sweeper);
      await Promise.all([drain(http), sweeping]);
      await database.close();
    },
  };
}
