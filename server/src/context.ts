import type { Settings } from "./config";
import type { Db } from "./db/types";
import type { SentAnswers } from "./models/finding/sentAnswers";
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
  db: Db;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  photos: PhotoStore;
  verifyGoogleToken: GoogleVerifier;
  sentAnswers: SentAnswers;
}
