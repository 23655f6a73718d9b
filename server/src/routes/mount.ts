import { constants as zlib } from "node:zlib";

import type { Endpoint } from "@student-deals/shared/contracts/endpoint";
import compression from "compression";
import type { Request, RequestHandler, Response, Router } from "express";
import type * as z from "zod";

import type { Context } from "../context";
import { type Call, type Controller, NOT_MODIFIED } from "../controllers/types";
import { badInput } from "../errors";
import { createAdmission } from "../middlewares/admission";
import { readJsonBody } from "../middlewares/bodies";
import type { Guard } from "../middlewares/guards";
import { identify } from "../middlewares/identify";

// Brotli at this quality takes a quarter of its default's time, for a tenth more bytes.
const compressQuickly = compression({ brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } } });

function parse(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  const issue = error?.issues[0];
  if (issue) throw badInput(issue.path.join(".") || undefined, issue.message);
  return data;
}

/** Gives the function that serves an endpoint: it admits the caller, checks the input and sends the reply. */
export function createMount(router: Router, serverContext: Context) {
  const admit = createAdmission(serverContext);
  return <E extends Endpoint, Caller>(
    endpoint: E,
    guard: Guard<Caller>,
    controller: Controller<E, Caller>,
    ...limits: RequestHandler[]
  ) => {
    const serve = async (context: Context, request: Request, response: Response) => {
      const viewer = await identify(context, request);
      const caller = guard(viewer);
      const query = endpoint.query && parse(endpoint.query, request.query);
      const body = endpoint.body && parse(endpoint.body, await readJsonBody(request, response));
      // Any answer to a person may show their hides or blocks, and must not outlast their sign-out in a cache.
      const mayBeStored = endpoint.method === "get" && !viewer.user && !viewer.deviceId;
      // Express adds the ETag, so a GET whose answer has not changed costs a 304.
      response.status(endpoint.status).set("Cache-Control", mayBeStored ? "private, no-cache" : "no-store");

      const call = { context, caller, path: request.params, query, body, request, response };
      const reply = await controller(call as Call<E, Caller>);
      if (endpoint.response) response.vary("Authorization, X-Device-Id");
      if (reply === NOT_MODIFIED) response.status(304).end();
      else if (endpoint.response) response.json(reply);
      else if (endpoint.status === 204) response.end();
    };
    router[endpoint.method](endpoint.path, ...limits, compressQuickly, (request, response) =>
      admit(endpoint, request, response, (context) => serve(context, request, response)),
    );
  };
}
