// What students send to the moderators: reports, and a poster's appeal of a removal.
import type { ReportReason } from "@student-deals/shared/contracts/moderation";
import type { User } from "@student-deals/shared/contracts/shapes";
import { REPORTS_TO_HOLD } from "@student-deals/shared/rules/limits";
import { and, eq, inArray, isNull, sql } from "drizzle-orm";

import type { Context } from "../context";
import { deals, reports } from "../db/schema";
import { onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { RequestError } from "../errors";
import { spendAllowance } from "./allowances";
import { changeDeal } from "./dealState";
import { countPeople } from "./mailboxes";
import { dealRecord } from "./records";
import { type DealRow, lockDeal, writeAs } from "./transactions";

type Complaint = Pick<typeof reports.$inferInsert, "reason" | "note">;

export const openReportsOf = (dealId: number) =>
  sql`${reports.dealId} = ${dealId} and ${reports.state} = 'open'`;

/**
 * A second report replaces the user's open one, and keeps its place in the queue. It gets a new id, so that a
 * decision on the old words cannot close it.
 */
async function addReport(tx: Db, user: User, deal: DealRow, complaint: Complaint, now: Date) {
  await spendAllowance(tx, user.id, "reports", now);
  const [replaced] = await tx
    .delete(reports)
    .where(and(openReportsOf(deal.id), eq(reports.reporterId, user.id)))
    .returning({ createdAt: reports.createdAt, reportedDeal: reports.reportedDeal });
  const parties = { dealId: deal.id, posterId: deal.posterId, reporterId: user.id };
  await tx.insert(reports).values({ ...complaint, ...parties, createdAt: now, ...replaced });
}

export function reportDeal(
  context: Context,
  user: User,
  dealId: number,
  complaint: { reason: ReportReason; note: string | null },
) {
  return writeAs(context, user, async (tx, now) => {
    await addReport(tx, user, await lockDeal(tx, user, dealId), complaint, now);
    // A deleted account's report stays in the queue but counts for nobody, since its sender may have come back.
    const reporters = countPeople(
      sql`reporter_id`,
      sql`reports`,
      sql`${openReportsOf(dealId)} and reason <> 'appeal'`,
    );
    const { people } = onlyRow(await queryRows<{ people: number }>(tx, sql`select ${reporters} as people`));
    if (people >= REPORTS_TO_HOLD) await changeDeal(tx, dealId, { held: true });
  });
}

export function appealRemoval(context: Context, user: User, dealId: number, note: string | null) {
  return writeAs(context, user, async (tx, now) => {
    const deal = await lockDeal(tx, user, dealId);
    if (deal.posterId !== user.id)
      throw new RequestError(403, "not_your_deal", "Only its poster can ask for a review of this deal.");
    if (!deal.removedBy) throw new RequestError(409, "not_removed", "This deal has not been removed.");
    if (deal.appealedAt)
      throw new RequestError(409, "already_appealed", "You've already asked for a review of this deal.");
    await addReport(tx, user, deal, { reason: "appeal", note }, now);
    await tx.update(deals).set({ appealedAt: now }).where(eq(deals.id, dealId));
  });
}

/** Call it before a poster changes a locked deal or its restaurant, or deletes it, so that moderators still see what was reported. */
export async function keepReportedCopy(tx: Db, dealIds: number[]) {
  await tx
    .update(reports)
    .set({ reportedDeal: dealRecord(sql`reports.deal_id`) })
    .where(and(inArray(reports.dealId, dealIds), eq(reports.state, "open"), isNull(reports.reportedDeal)));
}
