import { and, eq } from "drizzle-orm";

import { idempotencyKeys } from "../db/schema";
import type { Db } from "../db/types";
import { digest } from "../utils/secrets";

interface Attempt {
  userId: string;
  /** Keeps one key's uses on different routes apart. */
  action: string;
  idempotencyKey: string | undefined;
  now: Date;
}

/** Call it inside `writeAs`. A retry gets the first answer, and `work` does not run again. */
export async function withIdempotencyKey<Answer>(
  tx: Db,
  attempt: Attempt,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const { userId, action, idempotencyKey, now } = attempt;
  if (!idempotencyKey) return work();
  const key = digest(`${action} ${idempotencyKey}`);
  const [first] = await tx
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  if (first) return first.answer as Answer;
  const answer = await work();
  await tx.insert(idempotencyKeys).values({ userId, key, answer, createdAt: now });
  return answer;
}
