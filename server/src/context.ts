import type { Settings } from "./config";
import type { Db, ReadCostly } from "./db/types";
import type { PollMemory } from "./models/finding/pollMemory";
import type { Clock } from "./services/clock";
import type { GoogleVerifier } from "./services/google";
import type { Log } from "./services/log";
import type { Mailer } from "./services/mail/mailer";
import type { PhotoStore } from "./services/photos/photoStore";

/** All that a request may use of the outside world. */
export interface Context {
  settings: Settings;
  publicUrl: string;
  webDir: string;
  /** It has no time limits, so a request is given a context with one of the next two in its place. */
  db: Db;
  requestDb: Db;
  readCostly: ReadCostly;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  photos: PhotoStore;
  verifyGoogleToken: GoogleVerifier;
  pollMemory: PollMemory;
}
