import type { moderationApi } from "@student-deals/shared/contracts/moderation";

import { parseId, parseUserId, validIds } from "../models/ids";
import { actOnReports, listRemovedDeals, restoreDeal } from "../models/moderation";
import { listLog } from "../models/moderationLog";
import { listOpenReports, listQueue } from "../models/reportQueue";
import { appealRemoval, reportDeal } from "../models/reports";
import { listSuspendedUsers, unsuspendUser } from "../models/suspensions";
import type { Controller } from "./types";

type Api = typeof moderationApi;

export const report: Controller<Api["report"]> = ({ context, caller, body: { dealId, reason, note } }) =>
  reportDeal(context, caller, parseId("deal", dealId), { reason, note: note || null });

export const appeal: Controller<Api["appeal"]> = ({ context, caller, path, body }) =>
  appealRemoval(context, caller, parseId("deal", path.id), body.note || null);

export const queue: Controller<Api["queue"]> = ({ context, caller, query }) =>
  listQueue(context, caller, query.cursor);

export const reports: Controller<Api["reports"]> = ({ context, caller, query }) =>
  listOpenReports(context, caller, query.cursor);

export const act: Controller<Api["act"]> = ({ context, caller, path, body }) =>
  actOnReports(context, caller, parseId("report", path.id), validIds(body.reportIds ?? []), body.action);

export const removedDeals: Controller<Api["removedDeals"]> = ({ context, caller, query }) =>
  listRemovedDeals(context, caller, query.cursor);

export const restore: Controller<Api["restore"]> = ({ context, caller, path }) =>
  restoreDeal(context, caller, parseId("deal", path.id));

export const log: Controller<Api["log"]> = ({ context, query }) => listLog(context, query.cursor);

export const suspendedUsers: Controller<Api["suspendedUsers"]> = ({ context, query }) =>
  listSuspendedUsers(context, query.cursor);

export const unsuspend: Controller<Api["unsuspend"]> = ({ context, caller, path }) =>
  unsuspendUser(context, caller, parseUserId(path.id));
