import type { ErrorBody } from "@student-deals/shared/contracts/shapes";
import type { ErrorRequestHandler, RequestHandler } from "express";

import type { Context } from "../context";
import { isOutage, isTimeout } from "../db/faults";
import { badInput, notFound, RequestError } from "../errors";
import { after } from "../services/clock";
import type { Log } from "../services/log";
import { asRecord } from "../utils/asRecord";
import { Overloaded } from "../utils/queue";

/** Longer than the app's poll, so that every open app leaves one out. */
const BUSY_RETRY_MS = 30_000;
const OVERLOAD_LOG_GAP_MS = 10_000;

export const noSuchRoute: RequestHandler = () => {
  throw notFound("page");
};

function toRequestError(error: unknown, now: Date): RequestError | null {
  if (error instanceof RequestError) return error;
  if (error instanceof Overloaded || isTimeout(error)) {
    return new RequestError(503, "server_busy", "We're very busy right now. Try again in a moment.", {
      retryAt: after(now, BUSY_RETRY_MS),
    });
  }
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

/** A line for each refusal would add to the overload, so one line counts those since the last. */
function createOverloadLog(log: Log) {
  let refused: Record<string, number> = {};
  let loggedAt = -Infinity;
  return ({ queue }: Overloaded) => {
    refused[queue] = (refused[queue] ?? 0) + 1;
    if (performance.now() - loggedAt < OVERLOAD_LOG_GAP_MS) return;
    log.warn({ refused }, "the server is overloaded");
    refused = {};
    loggedAt = performance.now();
  };
}

export function answerErrors({ log, clock }: Context): ErrorRequestHandler {
  const logOverload = createOverloadLog(log);
  // Express knows an error handler by its four parameters.
  return (err: unknown, request, response, _next) => {
    const refused = toRequestError(err, clock.now());
    if (err instanceof Overloaded) logOverload(err);
    // The route's pattern, never the URL, which holds coordinates and tokens.
    else if (!refused || refused.status >= 500)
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
    // The rest of the body is not waited for.
    if (status === 408) response.set("Connection", "close");
    if (retryAt)
      response.set("Retry-After", String(Math.ceil((retryAt.getTime() - clock.now().getTime()) / 1000)));
    response
      .status(status)
      .json({ error: { code, message, field, retryAt: retryAt?.toISOString() } } satisfies ErrorBody);
  };
}
