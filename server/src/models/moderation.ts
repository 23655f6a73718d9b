// A moderator's decisions on deals.
import type { ReportAction } from "@student-deals/shared/contracts/moderation";
import type { User } from "@student-deals/shared/contracts/shapes";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { deals, reports } from "../db/schema";
import type { Db } from "../db/types";
import { RequestError } from "../errors";
import { changeDeal } from "./dealState";
import { deleteDueFiles } from "./fileDeletions";
import { logAction } from "./moderationLog";
import { readDealPage } from "./records";
import { openReportsOf } from "./reports";
import { stopSuggestingIfNoDeals } from "./restaurants";
import { suspendUser } from "./suspensions";
import { lockDeal, write } from "./transactions";
import { recount, resetGoneVotes } from "./votes";

const alreadyDecided = () =>
  new RequestError(409, "report_closed", "That report has already been dealt with.");

/** Gives the ids of those that were still open. */
async function closeReports(tx: Db, dealId: number, which: SQL, state: "dismissed" | "actioned", now: Date) {
  const closed = await tx
    .update(reports)
    .set({ state, resolvedAt: now, reportedDeal: null })
    .where(and(openReportsOf(dealId), which))
    .returning({ id: reports.id });
  return closed.map(({ id }) => id);
}

/** The decision closes this report, and those of `otherIds` that are on the same deal. Any others stay open. */
export async function actOnReports(
  context: Context,
  moderator: User,
  reportId: number,
  otherIds: number[],
  action: ReportAction,
) {
  await write(context, async (tx, now) => {
    const [report] = await tx.select().from(reports).where(eq(reports.id, reportId));
    if (!report) throw new RequestError(404, "not_found", "That report has been replaced or deleted.");
    if (report.state !== "open") throw alreadyDecided();
    const { dealId, posterId } = report;
    if (action === "suspend") return suspendUser(tx, moderator, posterId, now);

    const [deal] = await tx.select().from(deals).where(eq(deals.id, dealId)).for("no key update");
    const removes = action === "remove";
    const shown = inArray(reports.id, [reportId, ...otherIds]);
    const closed = await closeReports(tx, dealId, shown, removes ? "actioned" : "dismissed", now);
    // Another moderator may have decided while this one waited for the lock.
    if (!closed.includes(reportId)) throw alreadyDecided();
    await logAction(tx, moderator, action, { dealId, userId: posterId }, now);
    if (!deal) return;

    if (removes) {
      await changeDeal(tx, dealId, { held: false, removedBy: "moderator", removedAt: now });
      await stopSuggestingIfNoDeals(tx, [deal.restaurantId]);
    } else if (deal.held && (await tx.$count(reports, openReportsOf(dealId))) === 0) {
      await changeDeal(tx, dealId, { held: false });
    }
  });
  await deleteDueFiles(context);
}

export function listRemovedDeals(context: Context, moderator: User, cursor?: string) {
  const list = { from: sql`deals`, where: sql`deals.removed_at is not null`, time: sql`deals.removed_at` };
  return readDealPage(context, moderator, list, cursor);
}

/** This also grants the poster's appeal, if there is one. */
export function restoreDeal(context: Context, moderator: User, dealId: number) {
  return write(context, async (tx, now) => {
    const { expiresAt } = await lockDeal(tx, moderator, dealId);
    const lapsed = expiresAt !== null && expiresAt <= now;
    await resetGoneVotes(tx, dealId, now);
    await recount(tx, [dealId]);
    await changeDeal(tx, dealId, {
      removedBy: null,
      removedAt: null,
      endedByPoster: false,
      expiresAt: lapsed ? null : expiresAt,
    });
    await closeReports(tx, dealId, eq(reports.reason, "appeal"), "actioned", now);
    await logAction(tx, moderator, "restore", { dealId }, now);
  });
}
