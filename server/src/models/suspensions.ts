// A suspension covers every account of a mailbox, and for a while outlasts their deletion.
import type { Person, User } from "@student-deals/shared/contracts/shapes";
import { CAMPUS_LIST } from "@student-deals/shared/rules/campusList";
import { SUSPENSION_KEPT_MS } from "@student-deals/shared/rules/limits";
import { and, eq, gt, isNotNull, sql } from "drizzle-orm";

import type { Settings } from "../config";
import type { Context } from "../context";
import { suspendedMailboxes, users } from "../db/schema";
import { timeParam } from "../db/sql";
import type { Db } from "../db/types";
import { notFound, RequestError } from "../errors";
import { after } from "../services/clock";
import { keyedHash } from "../services/keyedHash";
import { isUuid } from "./ids";
import { LOCK_MAILBOX } from "./mailboxes";
import { logAction } from "./moderationLog";
import { readPageByTime } from "./paging";
import { PERSON_RECORD } from "./records";
import { write } from "./transactions";

async function lockMailboxOf(tx: Db, userId: string) {
  const [user] = await tx
    .select({ mailbox: users.mailbox, suspendedAt: users.suspendedAt, lock: LOCK_MAILBOX })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw notFound("user");
  return user;
}

/** Null lifts a suspension. One that already stands keeps its date. Gives the ids of the accounts. */
export async function setSuspension(tx: Db, userId: string, from: Date | null) {
  const { mailbox } = await lockMailboxOf(tx, userId);
  const accounts = await tx
    .update(users)
    .set({ suspendedAt: from && sql`coalesce(suspended_at, ${timeParam(from)})` })
    .where(eq(users.mailbox, mailbox))
    .returning({ id: users.id });
  return accounts.map(({ id }) => id);
}

export async function suspendUser(tx: Db, moderator: User, userId: string, now: Date) {
  if (userId === CAMPUS_LIST.id)
    throw new RequestError(409, "campus_list", "The campus list is not a person. Remove the deal instead.");
  if ((await setSuspension(tx, userId, now)).includes(moderator.id))
    throw new RequestError(409, "own_deal", "You can't suspend yourself.");
  await logAction(tx, moderator, "suspend", { userId }, now);
}

export const unsuspendUser = (context: Context, moderator: User, userId: string) =>
  write(context, async (tx, now) => {
    await setSuspension(tx, userId, null);
    await logAction(tx, moderator, "unsuspend", { userId }, now);
  });

/** Call it before an account is deleted. While another suspended account of the mailbox stays, nothing is kept. */
export async function rememberSuspension(tx: Db, { dataDir }: Settings, userId: string, now: Date) {
  const { mailbox, suspendedAt } = await lockMailboxOf(tx, userId);
  if (!suspendedAt || (await countSuspended(tx, mailbox)) > 1) return;
  const kept = { keyedHash: await keyedHash(dataDir, mailbox), expiresAt: after(now, SUSPENSION_KEPT_MS) };
  await tx
    .insert(suspendedMailboxes)
    .values(kept)
    .onConflictDoUpdate({ target: suspendedMailboxes.keyedHash, set: kept });
}

const countSuspended = (tx: Db, mailbox: string) =>
  tx.$count(users, and(eq(users.mailbox, mailbox), isNotNull(users.suspendedAt)));

/** Call it for a new account. The hash goes once an account bears the suspension again, where it can be lifted. */
export async function inheritSuspension(tx: Db, { dataDir }: Settings, userId: string, now: Date) {
  const { mailbox } = await lockMailboxOf(tx, userId);
  const isKept = gt(suspendedMailboxes.expiresAt, now);
  const remembered =
    (await tx.$count(suspendedMailboxes, isKept)) === 0
      ? []
      : await tx
          .delete(suspendedMailboxes)
          .where(and(isKept, eq(suspendedMailboxes.keyedHash, await keyedHash(dataDir, mailbox))))
          .returning();
  if (remembered.length > 0 || (await countSuspended(tx, mailbox)) > 0)
    await tx.update(users).set({ suspendedAt: now }).where(eq(users.id, userId));
}

export async function listSuspendedUsers({ db }: Context, cursor?: string) {
  const { items, nextCursor } = await readPageByTime<Person>(
    db,
    {
      item: PERSON_RECORD,
      from: sql`users`,
      where: sql`users.suspended_at is not null`,
      time: sql`users.suspended_at`,
      id: sql`users.id`,
      isId: isUuid,
    },
    cursor,
  );
  return { users: items, nextCursor };
}
