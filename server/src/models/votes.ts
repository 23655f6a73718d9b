import { type dealsApi, WOULD_REMOVE } from "@student-deals/shared/contracts/deals";
import type { BodyOf, ResponseOf } from "@student-deals/shared/contracts/endpoint";
import type { User } from "@student-deals/shared/contracts/shapes";
import { POINTS, VOTE_PAY_GAP_MS } from "@student-deals/shared/rules/points";
import { GONE_VOTES_TO_REMOVE } from "@student-deals/shared/rules/status";
import { and, eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { deals, users, votes } from "../db/schema";
import { intArrayParam, onlyRow } from "../db/sql";
import type { Db } from "../db/types";
import { RequestError } from "../errors";
import { after } from "../services/clock";
import { spendAllowance } from "./allowances";
import { changeDeal, statusOf } from "./dealState";
import { withIdempotencyKey } from "./idempotency";
import { accountsSharingMailbox, countPeople } from "./mailboxes";
import { addPoints } from "./points";
import { type DealRow, lockDeal, writeAs } from "./transactions";

type VoteRequest = BodyOf<typeof dealsApi.vote>;
type Outcome = ResponseOf<typeof dealsApi.vote>;

export const paysAgainAt = (votedAt: Date) => after(votedAt, VOTE_PAY_GAP_MS);

/** Gone votes cast so far stop counting, whatever later becomes of the cause of the reset. */
export async function resetGoneVotes(tx: Db, dealId: number, now: Date) {
  await tx
    .update(votes)
    .set({ counted: false, resetAt: now })
    .where(and(eq(votes.dealId, dealId), eq(votes.counted, true)));
}

/** The one rule for `goneCount`: the people whose standing Gone vote was cast since the last reset. */
export function recount(tx: Db, dealIds: number[], lastConfirmedAt?: Date) {
  const goneCount = countPeople(
    sql`votes.user_id`,
    sql`votes`,
    sql`votes.deal_id = deals.id and votes.counted`,
  );
  return tx
    .update(deals)
    .set({ goneCount, lastConfirmedAt })
    .where(sql`id = any(${intArrayParam(dealIds)})`)
    .returning();
}

async function checkOpenTo(tx: Db, user: User, deal: DealRow, now: Date) {
  if ((await tx.$count(users, sql`id = ${deal.posterId} and id in ${accountsSharingMailbox(user.id)}`)) > 0)
    throw new RequestError(403, "own_deal", "You can't vote on your own deal.");
  const status = statusOf(deal, now);
  if (status === "removed")
    throw new RequestError(409, "deal_removed", "This deal is gone, so voting has closed.");
  if (status === "expired")
    throw new RequestError(409, "deal_expired", "This deal has expired, so voting has closed.");
}

/** Replaces the standing vote of the user's mailbox, and tells whether the new one pays. */
async function replaceVote(tx: Db, vote: typeof votes.$inferSelect): Promise<boolean> {
  // Another account's row stays, so that deleting this one does not make the next vote pay.
  const earlier = await tx
    .update(votes)
    .set({ counted: false, resetAt: null })
    .where(sql`deal_id = ${vote.dealId} and user_id in ${accountsSharingMailbox(vote.userId)}`)
    .returning({ createdAt: votes.createdAt });
  await tx
    .insert(votes)
    .values(vote)
    .onConflictDoUpdate({ target: [votes.dealId, votes.userId], set: vote });
  await tx
    .update(users)
    .set({ votesCast: sql`${users.votesCast} + 1` })
    .where(eq(users.id, vote.userId));
  return earlier.every(({ createdAt }) => paysAgainAt(createdAt) <= vote.createdAt);
}

export function castVote(
  context: Context,
  user: User,
  dealId: number,
  request: VoteRequest,
  idempotencyKey?: string,
) {
  const { kind, unlessRemoving } = request;
  const userId = user.id;
  return writeAs(context, user, (tx, now) =>
    withIdempotencyKey(
      tx,
      { userId, action: `vote ${dealId}`, idempotencyKey, now },
      async (): Promise<Outcome> => {
        await checkOpenTo(tx, user, await lockDeal(tx, user, dealId), now);
        await spendAllowance(tx, userId, "votes", now);

        const pays = await replaceVote(tx, {
          dealId,
          userId,
          kind,
          counted: kind === "gone",
          resetAt: null,
          createdAt: now,
        });
        if (kind === "still") await resetGoneVotes(tx, dealId, now);
        const { goneCount, lastConfirmedAt } = onlyRow(
          await recount(tx, [dealId], kind === "still" ? now : undefined),
        );

        const removes = goneCount >= GONE_VOTES_TO_REMOVE;
        if (removes && unlessRemoving)
          throw new RequestError(409, WOULD_REMOVE, "Your vote would remove this deal for everyone.");
        if (removes) await changeDeal(tx, dealId, { removedBy: "votes", removedAt: now });

        const pointsAwarded = pays ? POINTS.vote : 0;
        return {
          goneCount,
          status: removes ? "removed" : "active",
          lastConfirmedAt: lastConfirmedAt.toISOString(),
          pointsAwarded,
          points: await addPoints(tx, {
            userId,
            amount: pointsAwarded,
            reason: "vote",
            dealId,
            createdAt: now,
          }),
          earnsAt: paysAgainAt(now).toISOString(),
        };
      },
    ),
  );
}
