import type { PointEvent } from "@student-deals/shared/contracts/account";
import type { User } from "@student-deals/shared/contracts/shapes";
import { levelFor } from "@student-deals/shared/rules/points";
import { and, eq, lt, sql } from "drizzle-orm";

import type { Context } from "../context";
import { pointEvents, users } from "../db/schema";
import { isoTime, onlyRow } from "../db/sql";
import type { Db } from "../db/types";
import { readPageByTime } from "./paging";

/** The only way that a balance changes. Gives the new balance. */
export async function addPoints(tx: Db, event: typeof pointEvents.$inferInsert): Promise<number> {
  if (event.amount !== 0) await tx.insert(pointEvents).values(event);
  const balances = await tx
    .update(users)
    .set({ points: sql`${users.points} + ${event.amount}` })
    .where(eq(users.id, event.userId))
    .returning({ points: users.points });
  return onlyRow(balances).points;
}

/** Whichever of the user's devices asks first at a new level gets to celebrate it. */
export async function claimCelebration({ db }: Context, user: User) {
  const claimed = await db
    .update(users)
    .set({ celebratedPoints: user.points })
    .where(and(eq(users.id, user.id), lt(users.celebratedPoints, levelFor(user.points).from)))
    .returning({ id: users.id });
  return { isFirst: claimed.length > 0 };
}

export async function listPointEvents({ db }: Context, user: User, cursor?: string) {
  const { items, nextCursor } = await readPageByTime<PointEvent>(
    db,
    {
      item: sql`json_build_object(
        'id', e.id::text, 'amount', e.amount, 'reason', e.reason, 'createdAt', ${isoTime(sql`e.created_at`)},
        'dealId', e.deal_id::text, 'dealTitle', (select title from deals where deals.id = e.deal_id))`,
      from: sql`point_events e`,
      where: sql`e.user_id = ${user.id}`,
      time: sql`e.created_at`,
      id: sql`e.id`,
    },
    cursor,
  );
  return { events: items, nextCursor };
}
