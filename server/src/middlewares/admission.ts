// Which queue a request waits in. What cannot start in time gets a 503, so an overload never piles up.
import { setImmediate as nextLoopTurn } from "node:timers/promises";

import { dealsApi } from "@student-deals/shared/contracts/deals";
import type { Endpoint } from "@student-deals/shared/contracts/endpoint";
import { findingApi } from "@student-deals/shared/contracts/finding";
import { serviceApi } from "@student-deals/shared/contracts/service";
import type { Request, Response } from "express";

import type { Context } from "../context";
import { POOLS } from "../db/pools";
import { boxOf, isWideView } from "../models/finding/pins";
import { createQueue } from "../utils/queue";

export const QUEUES = {
  // The spare connections are for `/health` and for telling who sent a write.
  reads: { name: "reads", atOnce: POOLS.reads.size - 2, waitMs: 2000, usualLength: 64 },
  // Only these are read into memory. The bodies of the others wait in the network.
  uploads: { name: "uploads", atOnce: 32, waitMs: 15_000 },
};

/** Enough to empty the backlog, which holds 511 connections. */
const MOST_LOOP_TURNS = 1000;

function asksForWideMap(request: Request) {
  const { data } = findingApi.pins.query.safeParse(request.query);
  return data && isWideView(data, boxOf(data));
}

/** Runs the work with a signal that aborts if the caller leaves. Nobody is then left to tell of a failure. */
async function whileWanted(response: Response, work: (signal: AbortSignal) => Promise<void>) {
  const wanted = new AbortController();
  const abort = () => wanted.abort();
  response.once("close", abort);
  try {
    await work(wanted.signal);
  } catch (error) {
    if (!wanted.signal.aborted) throw error;
  } finally {
    response.off("close", abort);
  }
}

export function createAdmission(context: Context) {
  const reads = createQueue(QUEUES.reads);
  const uploads = createQueue(QUEUES.uploads);
  let arrivals = 0;

  /**
   * Node accepts one connection in each turn of its event loop. Were each turn to serve reads, a flood would wait
   * in the system's backlog, where nothing can refuse it, and `/health` behind it.
   */
  async function letOthersArrive() {
    // This only finishes the turn that is under way.
    await nextLoopTurn();
    for (let turns = 0, seen = -1; seen !== arrivals && turns < MOST_LOOP_TURNS; turns++) {
      seen = arrivals;
      await nextLoopTurn();
    }
  }

  return (
    endpoint: Endpoint,
    request: Request,
    response: Response,
    serve: (context: Context) => Promise<void>,
  ) => {
    arrivals++;
    const serveOn = (db = context.requestDb) => serve({ ...context, db });
    if (endpoint === dealsApi.uploadPhoto)
      return whileWanted(response, (signal) => uploads.run(serveOn, signal));
    // Other writes queue for a transaction, so that none holds a place while it waits for a mail server.
    if (endpoint.method !== "get" || endpoint === serviceApi.health) return serveOn();
    return whileWanted(response, (signal) =>
      endpoint === findingApi.pins && asksForWideMap(request)
        ? context.readCostly(serveOn, signal)
        : reads.run(async () => {
            await letOthersArrive();
            if (!signal.aborted) await serveOn();
          }, signal),
    );
  };
}
