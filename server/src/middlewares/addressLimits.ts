import { MINUTE_MS } from "@student-deals/shared/rules/time";
import type { RequestHandler } from "express";
import { type AugmentedRequest, rateLimit } from "express-rate-limit";

import type { Context } from "../context";
import { RequestError } from "../errors";
import { after } from "../services/clock";

/** Sized for a whole campus behind one address. The tight limits are those per user and per email. */
export const ADDRESS_LIMITS = {
  requests: { limit: 60_000, windowMs: MINUTE_MS },
  mails: { limit: 500, windowMs: 15 * MINUTE_MS },
  uploads: { limit: 500, windowMs: 15 * MINUTE_MS },
  hides: { limit: 5000, windowMs: 15 * MINUTE_MS },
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
