import { MINUTE_MS } from "@student-deals/shared/rules/time";
import type { RequestHandler } from "express";
import { type AugmentedRequest, type Options, rateLimit } from "express-rate-limit";

import type { Context } from "../context";
import { RequestError } from "../errors";
import { after } from "../services/clock";

/** The library's `skipFailedRequests` would also forgive a caller who hangs up while the mail still goes out. */
const UNLESS_FAILED: Partial<Options> = {
  skipSuccessfulRequests: true,
  requestWasSuccessful: (_request, response) => response.statusCode >= 400,
};

/** Sized for 2,000 students who open the app at once behind one address. The tight limits are per user and email. */
export const ADDRESS_LIMITS = {
  // A first visit is about 60 requests with its tiles and photos, and an open app 6 a minute.
  requests: { limit: 200_000, windowMs: MINUTE_MS },
  mails: { limit: 5000, windowMs: 15 * MINUTE_MS, ...UNLESS_FAILED },
  uploads: { limit: 5000, windowMs: 15 * MINUTE_MS },
  hides: { limit: 40_000, windowMs: 15 * MINUTE_MS },
};

export function limitByAddress(
  { settings, clock }: Context,
  kind: keyof typeof ADDRESS_LIMITS,
): RequestHandler {
  return rateLimit({
    ...ADDRESS_LIMITS[kind],
    skip: () => !settings.ipRateLimits,
    legacyHeaders: false,
    // Its checks print request headers to the console.
    validate: false,
    handler(request, _response, next) {
      const waitMs = Number((request as AugmentedRequest).rateLimit?.resetTime) - Date.now();
      const retryAt = after(clock.now(), waitMs);
      next(
        new RequestError(
          429,
          "network_busy",
          "Too many requests have come from your network. Try again soon.",
          {
            retryAt,
          },
        ),
      );
    },
  });
}
