import type { ErrorBody } from "@student-deals/shared/contracts/shapes";
import type { ErrorRequestHandler, RequestHandler } from "express";

import type { Context } from "../context";
import { isOutage } from "../db/postgres";
import { badInput, notFound, RequestError } from "../errors";
import { asRecord } from "../utils/asRecord";

export const noSuchRoute: RequestHandler = () => {
  throw notFound("page");
};

function toRequestError(error: unknown): RequestError | null {
  if (error instanceof RequestError) return error;
  if (isOutage(error)) {
    return new RequestError(503, "database_down", "We're having trouble right now. Try again in a minute.");
  }
  // Express gives a status to what it refuses by itself, such as a bad escape in a path or a missing file.
  const { status } = asRecord(error);
  if (status === 404) return notFound("page");
  if (typeof status === "number" && status < 500)
    return badInput(undefined, "The request's address or headers are malformed.");
  return null;
}

const FAULT: ErrorBody = {
  error: { code: "server_error", message: "Something went wrong on our side. Try again." },
};

export function answerErrors({ log, clock }: Context): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (err: unknown, request, response, _next) => {
    const refused = toRequestError(err);
    // The route's pattern, never the URL, which holds coordinates and tokens.
    if (!refused || refused.status >= 500)
      log.error({ err, method: request.method, route: asRecord(request.route).path }, "a request failed");
    if (response.headersSent) return void response.destroy();

    response.set("Cache-Control", "no-store").type("json");
    if (!refused) return void response.status(500).json(FAULT);
    const {
      status,
      code,
      message,
      details: { field, retryAt },
    } = refused;
    if (retryAt)
      response.set("Retry-After", String(Math.ceil((retryAt.getTime() - clock.now().getTime()) / 1000)));
    response
      .status(status)
      .json({ error: { code, message, field, retryAt: retryAt?.toISOString() } } satisfies ErrorBody);
  };
}
