import { isDeepStrictEqual } from "node:util";

import { and, eq } from "drizzle-orm";

import { idempotencyKeys } from "../db/schema";
import type { Db } from "../db/types";
import { RequestError } from "../errors";
import { digest } from "../utils/secrets";

interface Attempt {
  userId: string;
  /** Keeps one key's uses on different routes apart. */
  action: string;
  idempotencyKey: string | undefined;
  now: Date;
}

/** Stored in place of an answer, under a key that was closed before it was used. */
const CLOSED = { closed: true };
const isClosed = (answer: unknown) => isDeepStrictEqual(answer, CLOSED);

async function firstAnswer(tx: Db, attempt: Attempt, work: () => Promise<unknown>): Promise<unknown> {
  const { userId, action, idempotencyKey, now } = attempt;
  if (!idempotencyKey) return work();
  const key = digest(`${action} ${idempotencyKey}`);
  const [first] = await tx
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  if (first) return first.answer;
  const answer = await work();
  await tx.insert(idempotencyKeys).values({ userId, key, answer, createdAt: now });
  return answer;
}

/** Call it inside `writeAs`. A retry gets the first answer, and `work` does not run again. */
export async function withIdempotencyKey<Answer>(
  tx: Db,
  attempt: Attempt,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const answer = await firstAnswer(tx, attempt, work);
  if (isClosed(answer))
    throw new RequestError(409, "key_closed", "That try was called off. Send it again with a new key.");
  return answer as Answer;
}

/** Call it inside `writeAs`. Gives the key's answer, or else null, and then refuses a request that is still on its way. */
export async function closeIdempotencyKey<Answer>(tx: Db, attempt: Attempt): Promise<Answer | null> {
  const answer = await firstAnswer(tx, attempt, () => Promise.resolve(CLOSED));
  return isClosed(answer) ? null : (answer as Answer);
}
