import { and, eq } from "drizzle-orm";

import { firstAnswers } from "../db/schema";
import type { Db } from "../db/types";
import { digest } from "../services/secrets";

interface Attempt {
  userId: string;
  /** Keeps one key's uses on different routes apart. */
  action: string;
  idempotencyKey: string | undefined;
  now: Date;
}

/** Call it inside `writeAs`. A retry gets the first answer, and `work` does not run again. */
export async function answerOnce<Answer>(
  tx: Db,
  attempt: Attempt,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const { userId, action, idempotencyKey, now } = attempt;
  if (!idempotencyKey) return work();
  const key = digest(`${action} ${idempotencyKey}`);
  const [first] = await tx
    .select()
    .from(firstAnswers)
    .where(and(eq(firstAnswers.userId, userId), eq(firstAnswers.key, key)));
  if (first) return first.answer as Answer;
  const answer = await work();
  await tx.insert(firstAnswers).values({ userId, key, answer, createdAt: now });
  return answer;
}
