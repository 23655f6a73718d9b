import type { scoutsApi } from "@student-deals/shared/contracts/scouts";

import { listDealsToCheck, listTopScouts, listUpdates, markUpdatesSeen } from "../models/scouts";
import type { Viewer } from "../models/visibility";
import type { Controller } from "./types";

type Api = typeof scoutsApi;

export const top: Controller<Api["top"], Viewer> = ({ context, caller, query }) =>
  listTopScouts(context, caller, query);

export const toCheck: Controller<Api["toCheck"]> = ({ context, caller, query }) =>
  listDealsToCheck(context, caller, query);

export const updates: Controller<Api["updates"]> = ({ context, caller, query }) =>
  listUpdates(context, caller, query.cursor);

export const markSeen: Controller<Api["markUpdatesSeen"]> = ({ context, caller, body }) =>
  markUpdatesSeen(context, caller, new Date(body.upTo));
