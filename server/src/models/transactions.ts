// Every write takes its locks in one order, so that no two can wait for each other:
// the lock on all writes, then the acting user's mailbox, then a name or a deal, then that deal's votes, reports and marks.
import type { User } from "@student-deals/shared/contracts/shapes";
import { eq, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { deals, users } from "../db/schema";
import type { Db } from "../db/types";
import { notFound, sessionEnded } from "../errors";
import { LOCK_MAILBOX } from "./mailboxes";
import { isPosterOrModerator } from "./visibility";

type Work<Result> = (tx: Db, now: Date) => Promise<Result>;

export type DealRow = typeof deals.$inferSelect;

function withWriteLock<Result>(lock: SQL, { db, clock }: Pick<Context, "db" | "clock">, work: Work<Result>) {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select ${lock}(hashtext('writes'))`);
    return work(tx, clock.now());
  });
}

export const write = <Result>(context: Pick<Context, "db" | "clock">, work: Work<Result>) =>
  withWriteLock(sql`pg_advisory_xact_lock_shared`, context, work);

/** Runs with no other write under way. For work that reaches into many people's rows, as deleting an account does. */
export const writeExclusively = <Result>(context: Pick<Context, "db" | "clock">, work: Work<Result>) =>
  withWriteLock(sql`pg_advisory_xact_lock`, context, work);

/** The writes of one mailbox's accounts take turns, which keeps their limits, retries and balance exact. */
export function writeAs<Result>(context: Context, user: User, work: Work<Result>): Promise<Result> {
  return write(context, async (tx) => {
    const [row] = await tx.select({ lock: LOCK_MAILBOX }).from(users).where(eq(users.id, user.id));
    if (!row) throw sessionEnded();
    return work(tx, context.clock.now());
  });
}

/** Whoever changes a deal, its votes or its reports holds this lock. */
export async function lockDeal(tx: Db, user: User, dealId: number): Promise<DealRow> {
  const [deal] = await tx.select().from(deals).where(eq(deals.id, dealId)).for("no key update");
  if (!deal || (deal.held && !isPosterOrModerator(user, deal.posterId))) throw notFound("deal");
  return deal;
}
