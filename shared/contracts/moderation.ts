import * as z from "zod";

import { PAGE_SIZES, TEXT_LIMITS } from "../rules/limits";
import { endpoint } from "./endpoint";
import { id, instant, openEnum, paragraph } from "./fields";
import { personPage } from "./marks";
import { nextCursor, paging } from "./parameters";
import { deal, dealPage, person } from "./shapes";

export const REPORT_REASONS = ["fake", "expired", "wrong", "offensive", "spam", "other"] as const;
/** A poster's appeal of a removal stands in the same queue. */
export const REPORT_KINDS = [...REPORT_REASONS, "appeal"] as const;
export const REPORT_ACTIONS = ["dismiss", "remove", "suspend"] as const;
export const LOGGED_ACTIONS = [
  ...REPORT_ACTIONS,
  "restore",
  "unsuspend",
  "correctDeal",
  "correctRestaurant",
  "mergeRestaurant",
  "confirmClaim",
  "releaseClaim",
  "other",
] as const;

const reason = z.enum(REPORT_REASONS, `Choose a reason: ${REPORT_REASONS.join(", ")}.`);
const note = paragraph("The note", TEXT_LIMITS.reportNote).nullish();

const report = z.object({
  id,
  reason: openEnum(REPORT_KINDS, "other"),
  note: z.string().nullable(),
  createdAt: instant,
  overdue: z.boolean(),
});

/** Its `deal` is as it was reported, if the poster has edited or deleted it since. */
const openReport = report.extend({ deal, posterName: z.string(), posterSuspended: z.boolean() });

const queuedDeal = z.object({
  dealId: id,
  /** Null once the deal is deleted. */
  current: deal.nullable(),
  /** The restaurant's name, if the poster holds one. */
  posterName: z.string(),
  posterSuspended: z.boolean(),
  /** Oldest first. `asReported` is set when the poster has edited or deleted the deal since. */
  reports: z.array(report.extend({ asReported: deal.nullable() })),
});

/** A subject is null where the action had none, or it has been deleted. */
const logEntry = z.object({
  id,
  action: openEnum(LOGGED_ACTIONS, "other"),
  createdAt: instant,
  moderator: person.nullable(),
  user: person.nullable(),
  /** For a decision on a claim, where several accounts go by one restaurant. */
  claimantEmail: z.string().nullable(),
  deal: z.object({ id, title: z.string() }).nullable(),
  restaurant: z.object({ id, name: z.string() }).nullable(),
});

export type ReportReason = z.output<typeof reason>;
export type ReportAction = (typeof REPORT_ACTIONS)[number];
export type OpenReport = z.output<typeof openReport>;
export type QueuedDeal = z.output<typeof queuedDeal>;
export type LogEntry = z.output<typeof logEntry>;

export const moderationApi = {
  report: endpoint({
    method: "post",
    path: "/reports",
    summary: "Report a deal; a second report replaces your open one",
    body: z.object({ dealId: id, reason, note }),
    status: 204,
  }),
  appeal: endpoint({
    method: "post",
    path: "/deals/:id/appeal",
    summary: "Ask, once, for a review of your deal's removal",
    body: z.object({ note }),
    status: 204,
  }),
  queue: endpoint({
    method: "get",
    path: "/moderation/queue",
    summary: "Reported deals with their open reports, longest waiting first",
    query: paging,
    response: z.object({ deals: z.array(queuedDeal), nextCursor }),
    status: 200,
  }),
  reports: endpoint({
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
    summary: "Dismiss a report and those in `reportIds`, remove their deal, or suspend the poster",
    body: z.object({
      action: z.enum(REPORT_ACTIONS, `Choose an action: ${REPORT_ACTIONS.join(", ")}.`),
      reportIds: z
        .array(id)
        .max(PAGE_SIZES.items, `Decide at most ${PAGE_SIZES.items} reports at once.`)
        .optional(),
    }),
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
  log: endpoint({
    method: "get",
    path: "/moderation/log",
    summary: "What moderators have done, latest first",
    query: paging,
    response: z.object({ entries: z.array(logEntry), nextCursor }),
    status: 200,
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
