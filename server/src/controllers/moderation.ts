import type { moderationApi } from "@student-deals/shared/contracts/moderation";

import { parseId, parseUserId } from "../models/ids";
import { listRemovedDeals, listSuspendedUsers, restoreDeal, unsuspendUser } from "../models/moderation";
import { actOnReport, listOpenReports, reportDeal } from "../models/reports";
import type { Controller } from "./types";

type Api = typeof moderationApi;

export const report: Controller<Api["report"]> = ({ context, caller, body: { dealId, reason, note } }) =>
  reportDeal(context, caller, parseId("deal", dealId), { reason, note: note || null });

export const queue: Controller<Api["queue"]> = ({ context, caller, query }) =>
  listOpenReports(context, caller, query.cursor);

export const act: Controller<Api["act"]> = ({ context, caller, path, body }) =>
  actOnReport(context, caller, parseId("report", path.id), body.action);

export const removedDeals: Controller<Api["removedDeals"]> = ({ context, caller, query }) =>
  listRemovedDeals(context, caller, query.cursor);

export const restore: Controller<Api["restore"]> = ({ context, caller, path }) =>
  restoreDeal(context, caller, parseId("deal", path.id));

export const suspendedUsers: Controller<Api["suspendedUsers"]> = ({ context, query }) =>
  listSuspendedUsers(context, query.cursor);

export const unsuspend: Controller<Api["unsuspend"]> = ({ context, path }) =>
  unsuspendUser(context, parseUserId(path.id));
