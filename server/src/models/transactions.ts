// Every write takes its locks in one order, so that no two can wait for each other:
// the gate, then the acting user, then a name or a deal, then whatever hangs from that deal.
import type { User } from "@student-deals/shared/contracts/shapes";
import { eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { deals, users } from "../db/schema";
import type { Db } from "../db/types";
import { notFound, sessionEnded } from "../services/refusal";
import { isInsider } from "./visibility";

type Work<Result> = (tx: Db, now: Date) => Promise<Result>;

export type DealRow = typeof deals.$inferSelect;

const GATE = sql`hashtext('writes')`;

export function write<Result>({ db, clock }: Context, work: Work<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock_shared(${GATE})`);
    return work(tx, clock.now());
  });
}

/** Runs with no other write under way. For deleting an account, which reaches into many people's rows. */
export function writeAlone<Result>({ db, clock }: Context, work: Work<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${GATE})`);
    return work(tx, clock.now());
  });
}

/** One user's writes take turns, which keeps their limits, retries and balance exact. */
export function writeAs<Result>(context: Context, user: User, work: Work<Result>): Promise<Result> {
  return write(context, async (tx) => {
    const [row] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, user.id))
      .for("no key update");
    if (!row) throw sessionEnded();
    return work(tx, context.clock.now());
  });
}

/** Whoever changes a deal, its votes or its reports holds this lock. */
export async function lockDeal(tx: Db, user: User, dealId: number): Promise<DealRow> {
  const [deal] = await tx.select().from(deals).where(eq(deals.id, dealId)).for("no key update");
  if (!deal || (deal.held && !isInsider(user, deal.posterId))) throw notFound("deal");
  return deal;
}
