import type { Endpoint, QueryOf, ResponseOf } from "@student-deals/shared/contracts/endpoint";
import type { ZodObject } from "zod";

import { checkFreshness } from "../models/finding/freshness";
import type { Moment, Scope } from "../models/finding/pollScope";
import type { Viewer } from "../models/visibility";
import { type Call, NOT_MODIFIED } from "./types";

function clientHolds(
  { request, response }: Pick<Call<Endpoint, Viewer>, "request" | "response">,
  etag: string,
) {
  response.set("ETag", etag);
  const { fresh } = request;
  response.removeHeader("ETag");
  return fresh;
}

/** The controller of a read that apps poll. While nothing in the answer's scope changes, it skips the read. */
export const polled =
  <E extends Endpoint & { response: ZodObject }>(
    read: (call: Call<E, Viewer>, moment: Moment) => Promise<ResponseOf<E>>,
    scopeOf: (query: QueryOf<E>, answer: ResponseOf<E>) => Scope,
  ) =>
  async (call: Call<E, Viewer>) => {
    const { context, caller, query, request, response } = call;
    const key = [caller.user?.id, caller.deviceId, request.originalUrl].join();
    const sent = context.pollMemory.sent.get(key);
    const held = sent && clientHolds(call, sent.etag) ? sent : undefined;

    // Before the read, so that a write that overlaps the read counts as a change.
    const { moment, isFresh } = await checkFreshness(context, caller, held);
    if (held && isFresh) {
      held.moment = moment;
      response.set("ETag", held.etag);
      return NOT_MODIFIED;
    }

    const answer = await read(
      { ...call, context: { ...context, clock: { now: () => moment.time } } },
      moment,
    );
    const scope = scopeOf(query, answer);
    // Express makes the ETag as it sends.
    response.once("finish", () => {
      context.pollMemory.sent.set(key, {
        etag: String(response.get("ETag")),
        scope,
        readAt: moment.time,
        moment,
      });
    });
    return answer;
  };
