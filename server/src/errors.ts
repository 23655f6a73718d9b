import { ACCOUNT_DELETED } from "@student-deals/shared/contracts/account";

interface Details extends ErrorOptions {
  field?: string;
  retryAt?: Date;
}

/** An answer other than success. Its message is shown to the user. */
export class RequestError extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 408 | 409 | 413 | 429 | 503,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, details);
  }
}

export const badInput = (field: string | undefined, message: string) =>
  new RequestError(400, "bad_input", message, { field });

export type EntityName = "deal" | "restaurant" | "user" | "report" | "claim" | "photo" | "page" | "tile";

export const notFound = (thing: EntityName) =>
  new RequestError(404, "not_found", `We couldn't find that ${thing}.`);

export const accountDeleted = () => new RequestError(401, ACCOUNT_DELETED, "This account was deleted.");

export const sessionEnded = () =>
  new RequestError(401, "session_ended", "You've been signed out. Sign in again.");
