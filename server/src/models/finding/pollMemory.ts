// What a process keeps between polls. Losing any of it costs only a query.
import type { Pin } from "@student-deals/shared/contracts/finding";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { LRUCache } from "lru-cache";

import type { Reading } from "./pollScope";

/** About 50,000 open lists, which is more than one process can answer. */
const MOST_BYTES = 90e6;
/** About 50,000 pins. */
const MOST_PIN_BYTES = 20e6;
const BYTES = { answer: 900, dealId: 8, pin: 400 };

export const createPollMemory = () => ({
  /** The answers that were sent, without their bodies. */
  sent: new LRUCache<string, Reading & { etag: string }>({
    maxSize: MOST_BYTES,
    sizeCalculation: ({ scope }, key) => BYTES.answer + key.length + BYTES.dealId * scope.dealIds.length,
    // A screen that is silent for this long was closed, or has moved on.
    ttl: 2 * MINUTE_MS,
    updateAgeOnGet: true,
    ttlAutopurge: true,
  }),
  /** The pins of neighbourhoods, for all their viewers. */
  pins: new LRUCache<string, Reading & { pins: Pin[] }>({
    maxSize: MOST_PIN_BYTES,
    sizeCalculation: ({ pins }, key) => BYTES.answer + key.length + BYTES.pin * pins.length,
    ttl: MINUTE_MS,
    ttlAutopurge: true,
  }),
  /** Whether hours began or ended in some cells between two minutes. Polls that ask at once share one query. */
  hoursTurned: new LRUCache<string, boolean, () => Promise<boolean>>({
    max: 1000,
    ttl: MINUTE_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: compare }) => compare(),
  }),
});

export type PollMemory = ReturnType<typeof createPollMemory>;
