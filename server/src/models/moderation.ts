import type { Person, User } from "@student-deals/shared/contracts/shapes";
import { eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { users } from "../db/schema";
import { timeParam } from "../db/sql";
import type { Db } from "../db/types";
import { notFound } from "../errors";
import { changeDeal } from "./dealState";
import { isUuid } from "./ids";
import { readPageByTime } from "./paging";
import { PERSON_RECORD, readDealPage } from "./records";
import { lockDeal, write } from "./transactions";
import { recount, resetGoneVotes } from "./votes";

export function listRemovedDeals(context: Context, moderator: User, cursor?: string) {
  const list = { from: sql`deals`, where: sql`deals.removed_at is not null`, time: sql`deals.removed_at` };
  return readDealPage(context, moderator, list, cursor);
}

export function restoreDeal(context: Context, moderator: User, dealId: number) {
  return write(context, async (tx, now) => {
    const { expiresAt } = await lockDeal(tx, moderator, dealId);
    const lapsed = expiresAt !== null && expiresAt <= now;
    await resetGoneVotes(tx, dealId);
    await recount(tx, [dealId]);
    await changeDeal(tx, dealId, {
      removedBy: null,
      removedAt: null,
      endedByPoster: false,
      expiresAt: lapsed ? null : expiresAt,
    });
  });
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

/** Null lifts a suspension. One that already stands keeps its date. */
export async function setSuspension(tx: Db, userId: string, from: Date | null) {
  const found = await tx
    .update(users)
    .set({ suspendedAt: from && sql`coalesce(suspended_at, ${timeParam(from)})` })
    .where(eq(users.id, userId))
    .returning({ id: users.id });
  if (found.length === 0) throw notFound("user");
}

export const unsuspendUser = (context: Context, userId: string) =>
  write(context, (tx) => setSuspension(tx, userId, null));
