// What a process keeps between polls. Losing any of it costs only a query.
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { LRUCache } from "lru-cache";

import type { Moment, Scope } from "./pollScope";

/** An answer that was sent, without its body. */
interface SentAnswer {
  etag: string;
  scope: Scope;
  /** When it was last known to be right. */
  moment: Moment;
}

/** About 30,000 open screens. */
const MOST_BYTES = 32e6;
const BYTES = { answer: 700, dealId: 8 };
/** A failover can undo writes and leave no trace in the log of changes. */
const LONGEST_KEPT_MS = 10 * MINUTE_MS;

export const createPollMemory = () => ({
  sent: new LRUCache<string, SentAnswer>({
    maxSize: MOST_BYTES,
    sizeCalculation: ({ scope }, key) => BYTES.answer + key.length + BYTES.dealId * scope.dealIds.length,
    ttl: LONGEST_KEPT_MS,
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
