import * as z from "zod";

import { TEXT_LIMITS } from "../rules/limits";
import { endpoint } from "./endpoint";
import { id, instant, openEnum, paragraph } from "./fields";
import { personPage } from "./marks";
import { nextCursor, paging } from "./parameters";
import { deal, dealPage } from "./shapes";

export const REPORT_REASONS = ["fake", "expired", "offensive", "spam", "other"] as const;
export const REPORT_ACTIONS = ["dismiss", "remove", "suspend"] as const;

const reason = z.enum(REPORT_REASONS, `Choose a reason: ${REPORT_REASONS.join(", ")}.`);
const openReport = z.object({
  id,
  deal,
  reason: openEnum(REPORT_REASONS, "other"),
  note: z.string().nullable(),
  createdAt: instant,
  overdue: z.boolean(),
  posterSuspended: z.boolean(),
});

export type ReportReason = z.output<typeof reason>;
export type ReportAction = (typeof REPORT_ACTIONS)[number];
export type OpenReport = z.output<typeof openReport>;

export const moderationApi = {
  report: endpoint({
    method: "post",
    path: "/reports",
    summary: "Report a deal; a second report replaces your open one",
    body: z.object({ dealId: id, reason, note: paragraph("The note", TEXT_LIMITS.reportNote).nullish() }),
    status: 204,
  }),
  queue: endpoint({
    method: "get",
    path: "/moderation/reports",
    summary: "Open reports, oldest first",
    query: paging,
    response: z.object({ reports: z.array(openReport), nextCursor }),
    status: 200,
  }),
  act: endpoint({
    method: "post",
    path: "/moderation/reports/:id/actions",
    summary: "Dismiss a report, remove its deal or suspend the poster",
    body: z.object({ action: z.enum(REPORT_ACTIONS, `Choose an action: ${REPORT_ACTIONS.join(", ")}.`) }),
    status: 204,
  }),
  removedDeals: endpoint({
    method: "get",
    path: "/moderation/deals",
    summary: "Removed deals, last removed first",
    query: paging,
    response: dealPage,
    status: 200,
  }),
  restore: endpoint({
    method: "post",
    path: "/moderation/deals/:id/restore",
    summary: "Make a deal active again, with no Gone votes",
    status: 204,
  }),
  suspendedUsers: endpoint({
    method: "get",
    path: "/moderation/users",
    summary: "Suspended users",
    query: paging,
    response: personPage,
    status: 200,
  }),
  unsuspend: endpoint({
    method: "post",
    path: "/moderation/users/:id/unsuspend",
    summary: "Lift a suspension",
    status: 204,
  }),
};
