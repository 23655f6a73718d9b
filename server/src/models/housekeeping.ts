import { SIGN_UP_KEPT_MS } from "@student-deals/shared/rules/limits";
import { DAY_MS } from "@student-deals/shared/rules/time";
import { and, inArray, isNotNull, lte, or, sql } from "drizzle-orm";

import type { Context } from "../context";
import { POOLS } from "../db/pools";
import {
  dailyUses,
  deals,
  deletedSessions,
  hides,
  idempotencyKeys,
  listings,
  sessions,
  signInLinks,
  suspendedMailboxes,
  uploads,
} from "../db/schema";
import { lockName } from "../db/sql";
import { after } from "../services/clock";
import { forgetChanges } from "./changes";
import { deleteDueFiles, scheduleDeletion } from "./fileDeletions";
import { compactListingIndexes } from "./indexes";
import { write } from "./transactions";

const UNUSED_UPLOAD_MS = DAY_MS;
// A draft can wait on a phone for weeks before it is sent again.
const IDEMPOTENCY_KEY_MS = 30 * DAY_MS;
// An account's hides go with it, but nothing tells when a guest has left for good.
const GUEST_HIDE_AFTER_END_MS = 30 * DAY_MS;

/** Frees space. No rule depends on it having run. */
export async function sweep(context: Context) {
  await write(context, async (tx, now) => {
    // Its statements may take long, but a server that freezes between them must not keep its locks.
    await tx.execute(
      sql`select set_config('idle_in_transaction_session_timeout', ${String(POOLS.writes.idleTransactionMs)}, true)`,
    );
    await lockName(tx, "chore", "sweep");
    await tx.delete(sessions).where(lte(sessions.expiresAt, now));
    await tx.delete(deletedSessions).where(lte(deletedSessions.expiresAt, now));
    const hasNothingToKeep = sql`(spent or sign_up->'restaurant' is null)`;
    const isOld = lte(signInLinks.expiresAt, after(now, -SIGN_UP_KEPT_MS));
    await tx.delete(signInLinks).where(and(lte(signInLinks.expiresAt, now), or(hasNothingToKeep, isOld)));
    await tx.delete(suspendedMailboxes).where(lte(suspendedMailboxes.expiresAt, now));
    await tx.delete(dailyUses).where(lte(dailyUses.createdAt, after(now, -DAY_MS)));
    await tx.delete(idempotencyKeys).where(lte(idempotencyKeys.createdAt, after(now, -IDEMPOTENCY_KEY_MS)));
    const unused = await tx
      .delete(uploads)
      .where(lte(uploads.createdAt, after(now, -UNUSED_UPLOAD_MS)))
      .returning();
    await scheduleDeletion(
      tx,
      "photo",
      unused.map(({ photoKey }) => photoKey),
      now,
    );
    const longAgo = after(now, -GUEST_HIDE_AFTER_END_MS);
    const longOver = tx
      .select({ id: deals.id })
      .from(deals)
      .where(or(lte(deals.expiresAt, longAgo), lte(deals.removedAt, longAgo)));
    await tx.delete(hides).where(and(isNotNull(hides.deviceId), inArray(hides.dealId, longOver)));
    // Lists would otherwise step over every deal that ever expired. An edit lists a deal again.
    await tx.delete(listings).where(lte(listings.expiresAt, after(now, -DAY_MS)));
    await forgetChanges(tx);
  });
  await deleteDueFiles(context);
  await compactListingIndexes(context.db);
}
