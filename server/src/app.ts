import compression from "compression";
import express, { type Express } from "express";

import type { Context } from "./context";
import { limitByAddress } from "./middlewares/addressLimits";
import { answerErrors, noSuchRoute } from "./middlewares/errors";
import { browserPolicies } from "./middlewares/policies";
import { webApp } from "./middlewares/webApp";
import { apiRoutes } from "./routes";

export function createApp(context: Context): Express {
  return express()
    .set("trust proxy", context.settings.trustProxy)
    .use(browserPolicies(context), limitByAddress(context, "requests"))
    .use(apiRoutes(context), compression(), webApp(context.webDir), noSuchRoute, answerErrors(context));
}
