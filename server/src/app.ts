import compression from "compression";
import express, { type Express } from "express";

import type { Context } from "./context";
import { limitByAddress } from "./middlewares/addressLimits";
import { appLinks } from "./middlewares/appLinks";
import { answerErrors, noSuchRoute } from "./middlewares/errors";
import { browserPolicies } from "./middlewares/policies";
import { webApp } from "./middlewares/webApp";
import { apiRoutes } from "./routes";

export function createApp(context: Context): Express {
  return express()
    .set("trust proxy", context.settings.trustProxy)
    .use(browserPolicies(context), limitByAddress(context, "requests"))
    .use(apiRoutes(context), appLinks(context.settings))
    .use(compression(), webApp(context), noSuchRoute, answerErrors(context));
}
