import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { LRUCache } from "lru-cache";

import type { Moment, Scope } from "./freshness";

/** An answer that this process sent, without its body. */
interface SentAnswer {
  etag: string;
  scope: Scope;
  /** When it was last known to be right. */
  moment: Moment;
}

/** About 15,000 open screens. */
const MOST_BYTES = 20e6;
const BYTES = { answer: 1000, dealId: 8 };
/** A failover can undo writes and leave no trace in the log of changes. */
const LONGEST_KEPT_MS = 10 * MINUTE_MS;

export const createSentAnswers = () =>
  new LRUCache<string, SentAnswer>({
    maxSize: MOST_BYTES,
    sizeCalculation: ({ scope }, key) => BYTES.answer + key.length + BYTES.dealId * scope.dealIds.length,
    ttl: LONGEST_KEPT_MS,
  });

export type SentAnswers = ReturnType<typeof createSentAnswers>;
