// Open reports, as moderators read them.
import type { OpenReport, QueuedDeal } from "@student-deals/shared/contracts/moderation";
import type { User } from "@student-deals/shared/contracts/shapes";
import { PAGE_SIZES, REPORT_REVIEW_MS } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";

import type { Context } from "../context";
import { inlineNumber } from "../db/planner";
import { isoTime } from "../db/sql";
import { readPageByTime } from "./paging";
import { type DealRecord, dealRecord, PERSON_NAME, showDeal } from "./records";

interface ReportRecord extends Pick<OpenReport, "id" | "reason" | "note" | "createdAt"> {
  asReported: DealRecord | null;
}

interface ReportedDealRecord {
  current: DealRecord | null;
  posterName: string;
  posterSuspended: boolean;
}

/** For a row of `reports`. */
const REPORT_FIELDS = sql`'id', reports.id::text, 'reason', reason, 'note', note,
  'createdAt', ${isoTime(sql`reports.created_at`)}, 'asReported', reported_deal`;
const DEAL_FIELDS = sql`'current', ${dealRecord(sql`reports.deal_id`)},
  'posterName', (select ${PERSON_NAME} from users where users.id = reports.poster_id),
  'posterSuspended', (select suspended_at is not null from users where users.id = reports.poster_id)`;

const OPEN_REPORTS = {
  from: sql`reports`,
  where: sql`reports.state = 'open'`,
  time: sql`reports.created_at`,
  id: sql`reports.id`,
  oldestFirst: true,
};

const isOverdue = ({ createdAt }: ReportRecord, now: Date) =>
  now.getTime() - Date.parse(createdAt) > REPORT_REVIEW_MS;

export async function listOpenReports({ db, clock }: Context, moderator: User, cursor?: string) {
  const list = { ...OPEN_REPORTS, item: sql`json_build_object(${REPORT_FIELDS}, ${DEAL_FIELDS})` };
  const { items, nextCursor } = await readPageByTime<ReportRecord & ReportedDealRecord>(db, list, cursor);
  const now = clock.now();
  const reports = items.flatMap((record): OpenReport | [] => {
    const { asReported, current, ...report } = record;
    const deal = asReported ?? current;
    return deal ? { ...report, deal: showDeal(deal, moderator, now), overdue: isOverdue(record, now) } : [];
  });
  return { reports, nextCursor };
}

/** Each deal stands where its oldest open report does. */
export async function listQueue({ db, clock }: Context, moderator: User, cursor?: string) {
  const itsOpenReports = sql`reports other where other.deal_id = reports.deal_id and other.state = 'open'`;
  const list = {
    ...OPEN_REPORTS,
    where: sql`${OPEN_REPORTS.where} and not exists (
      select from ${itsOpenReports} and (other.created_at, other.id) < (reports.created_at, reports.id))`,
    item: sql`json_build_object('dealId', reports.deal_id::text, ${DEAL_FIELDS}, 'reports', (
      select json_agg(json_build_object(${REPORT_FIELDS}) order by created_at, id)
      from (select * from ${itsOpenReports} order by created_at, id limit ${inlineNumber(PAGE_SIZES.items)}) reports))`,
  };
  const { items, nextCursor } = await readPageByTime<
    ReportedDealRecord & { dealId: string; reports: ReportRecord[] }
  >(db, list, cursor);
  const now = clock.now();
  const show = (deal: DealRecord | null) => deal && showDeal(deal, moderator, now);
  const deals = items.map((item): QueuedDeal => ({
    ...item,
    current: show(item.current),
    reports: item.reports.map((report) => ({
      ...report,
      asReported: show(report.asReported),
      overdue: isOverdue(report, now),
    })),
  }));
  return { deals, nextCursor };
}
