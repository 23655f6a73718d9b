import type { OpenReport, ReportAction, ReportReason } from "@student-deals/shared/contracts/moderation";
import type { User } from "@student-deals/shared/contracts/shapes";
import { REPORT_REVIEW_MS, REPORTS_TO_HOLD } from "@student-deals/shared/rules/limits";
import { and, eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { deals, reports } from "../db/schema";
import { isoTime } from "../db/sql";
import type { Db } from "../db/types";
import { notFound, RequestError } from "../errors";
import { spendAllowance } from "./allowances";
import { changeDeal } from "./dealState";
import { setSuspension } from "./moderation";
import { readPageByTime } from "./paging";
import { type DealRecord, dealRecord, showDeal } from "./records";
import { stopSuggestingIfNoDeals } from "./restaurants";
import { lockDeal, write, writeAs } from "./transactions";

const openOn = (dealId: number) => and(eq(reports.dealId, dealId), eq(reports.state, "open"));

export function reportDeal(
  context: Context,
  user: User,
  dealId: number,
  complaint: { reason: ReportReason; note: string | null },
) {
  return writeAs(context, user, async (tx, now) => {
    await lockDeal(tx, user, dealId);
    await spendAllowance(tx, user.id, "reports", now);
    await tx
      .insert(reports)
      .values({ ...complaint, dealId, reporterId: user.id, createdAt: now })
      .onConflictDoUpdate({
        target: [reports.dealId, reports.reporterId],
        targetWhere: sql`state = 'open'`,
        set: complaint,
      });
    if ((await tx.$count(reports, openOn(dealId))) >= REPORTS_TO_HOLD)
      await changeDeal(tx, dealId, { held: true });
  });
}

export async function listOpenReports({ db, clock }: Context, moderator: User, cursor?: string) {
  const { items, nextCursor } = await readPageByTime<
    Omit<OpenReport, "deal" | "overdue"> & { deal: DealRecord }
  >(
    db,
    {
      item: sql`json_build_object(
        'id', reports.id::text, 'reason', reason, 'note', note, 'createdAt', ${isoTime(sql`reports.created_at`)},
        'deal', ${dealRecord(sql`deals.id`)}, 'posterSuspended', users.suspended_at is not null)`,
      from: sql`reports join deals on deals.id = reports.deal_id join users on users.id = deals.poster_id`,
      where: sql`reports.state = 'open'`,
      time: sql`reports.created_at`,
      id: sql`reports.id`,
      oldestFirst: true,
    },
    cursor,
  );
  const now = clock.now();
  const shown = items.map((report) => ({
    ...report,
    deal: showDeal(report.deal, moderator, now),
    overdue: now.getTime() - Date.parse(report.createdAt) > REPORT_REVIEW_MS,
  }));
  return { reports: shown, nextCursor };
}

async function readOpenReport(tx: Db, reportId: number) {
  const [report] = await tx
    .select({ state: reports.state, dealId: deals.id, posterId: deals.posterId })
    .from(reports)
    .innerJoin(deals, eq(deals.id, reports.dealId))
    .where(eq(reports.id, reportId));
  if (!report) throw notFound("report");
  if (report.state !== "open")
    throw new RequestError(409, "report_closed", "That report has already been dealt with.");
  return report;
}

export function actOnReport(context: Context, moderator: User, reportId: number, action: ReportAction) {
  return write(context, async (tx, now) => {
    const { dealId, posterId } = await readOpenReport(tx, reportId);
    if (action === "suspend") {
      if (posterId === moderator.id) throw new RequestError(409, "own_deal", "You can't suspend yourself.");
      await setSuspension(tx, posterId, now);
      return;
    }
    const { restaurantId } = await lockDeal(tx, moderator, dealId);
    // Another moderator may have decided while this one waited for the lock.
    await readOpenReport(tx, reportId);
    const removes = action === "remove";
    await tx
      .update(reports)
      .set({ state: removes ? "actioned" : "dismissed", resolvedAt: now })
      .where(openOn(dealId));
    await changeDeal(tx, dealId, { held: false, ...(removes && { removedBy: "moderator", removedAt: now }) });
    if (removes) await stopSuggestingIfNoDeals(tx, restaurantId);
  });
}
