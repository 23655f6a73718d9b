import cors from "cors";
import type { RequestHandler } from "express";
import helmet from "helmet";

import type { Context } from "../context";

/** A policy source for a tile template, whose `{s}` stands for any subdomain. */
const tileSource = (template: string) => new URL(template).origin.replace(/[^/]*\{s\}[^.]*/, "*");

export function browserPolicies({ settings, publicUrl }: Context): RequestHandler[] {
  const secure = publicUrl.startsWith("https:");
  const imageSources = [
    "'self'",
    "blob:",
    "data:",
    ...(settings.mapTileUrl ? [tileSource(settings.mapTileUrl)] : []),
  ];
  return [
    helmet({
      contentSecurityPolicy: {
        directives: {
          styleSrc: ["'self'", "'unsafe-inline'"],
          fontSrc: ["'self'", "data:"],
          imgSrc: imageSources,
          connectSrc: imageSources,
          workerSrc: ["'self'"],
          upgradeInsecureRequests: secure ? [] : null,
        },
      },
      // Google's popup comes back to this origin and must still find its opener, which any stricter value cuts.
      crossOriginOpenerPolicy: { policy: "unsafe-none" },
      crossOriginResourcePolicy: { policy: "cross-origin" },
      strictTransportSecurity: secure && { includeSubDomains: false },
    }),
    // There are no cookies, so another origin can do nothing without a token of its own.
    cors({ exposedHeaders: ["Retry-After", "ETag"], maxAge: 7200 }),
  ];
}
