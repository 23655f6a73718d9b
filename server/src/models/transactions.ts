// Writes take their locks in one order: the lock on all writes, the acting user's mailbox, a name, restaurants, deals
// by id, and then those deals' votes, reports and marks. The few that must go against it are run again if they deadlock.
import type { User } from "@student-deals/shared/contracts/shapes";
import { eq, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { isLostRace } from "../db/faults";
import { deals, restaurants, users } from "../db/schema";
import { lockName } from "../db/sql";
import type { Db } from "../db/types";
import { notFound, sessionEnded } from "../errors";
import { LOCK_MAILBOX } from "./mailboxes";
import { isPosterOrModerator } from "./visibility";

type Work<Result> = (tx: Db, now: Date) => Promise<Result>;

export type DealRow = typeof deals.$inferSelect;

const MOST_TRIES = 3;

/** The work may run again, so it must change nothing but the database. */
async function withWriteLock<Result>(
  lock: SQL,
  { db, clock }: Pick<Context, "db" | "clock">,
  work: Work<Result>,
) {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction(async (tx) => {
        await tx.execute(sql`select ${lock}(hashtext('writes'))`);
        return work(tx, clock.now());
      });
    } catch (error) {
      if (tries === MOST_TRIES || !isLostRace(error)) throw error;
    }
  }
}

export const write = <Result>(context: Pick<Context, "db" | "clock">, work: Work<Result>) =>
  withWriteLock(sql`pg_advisory_xact_lock_shared`, context, work);

/** Runs with no other write under way. For upgrades and `import-map`, never for a request. */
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

/** Gives their ids. */
export async function lockDeals(tx: Db, which: SQL) {
  const locked = await tx
    .select({ id: deals.id })
    .from(deals)
    .where(which)
    .orderBy(deals.id)
    .for("no key update");
  return locked.map(({ id }) => id);
}

/** Corrections, merges, decisions on claims and `import-deals` take turns, so each can read before it locks. */
export const writeRestaurants = <Result>(context: Pick<Context, "db" | "clock">, work: Work<Result>) =>
  write(context, async (tx) => {
    await lockName(tx, "chore", "restaurants");
    return work(tx, context.clock.now());
  });

/** Whoever changes a restaurant holds it with `update`, and whoever adds a deal or claim to it with `key share`. */
export async function lockRestaurant(tx: Db, id: number, strength: "update" | "key share") {
  await tx.select({ id: restaurants.id }).from(restaurants).where(eq(restaurants.id, id)).for(strength);
}
