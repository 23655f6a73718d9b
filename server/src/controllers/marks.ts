import type { marksApi } from "@student-deals/shared/contracts/marks";

import { blockUser, listBlocks, unblockUser } from "../models/blocks";
import { parseId, validIds, parseUserId } from "../models/ids";
import { adoptGuestMarks, listFavorites, listHides, markDeal, unhideDeal, unsaveDeal } from "../models/marks";
import { asViewer, type Viewer } from "../models/visibility";
import type { Controller } from "./types";

type Api = typeof marksApi;

export const save: Controller<Api["save"]> = ({ context, caller, path }) =>
  markDeal(context, "favorites", asViewer(caller), parseId("deal", path.dealId));

export const unsave: Controller<Api["unsave"]> = ({ context, caller, path }) =>
  unsaveDeal(context, caller, parseId("deal", path.dealId));

export const favorites: Controller<Api["favorites"]> = ({ context, caller, query }) =>
  listFavorites(context, caller, query.cursor);

export const hide: Controller<Api["hide"], Viewer> = ({ context, caller, body }) =>
  markDeal(context, "hides", caller, parseId("deal", body.dealId));

export const unhide: Controller<Api["unhide"], Viewer> = ({ context, caller, path }) =>
  unhideDeal(context, caller, parseId("deal", path.dealId));

export const hides: Controller<Api["hides"], Viewer> = ({ context, caller, query }) =>
  listHides(context, caller, query.cursor);

export const block: Controller<Api["block"]> = ({ context, caller, body }) =>
  blockUser(context, caller, parseUserId(body.userId));

export const unblock: Controller<Api["unblock"]> = ({ context, caller, path }) =>
  unblockUser(context, caller, parseUserId(path.userId));

export const blocks: Controller<Api["blocks"]> = ({ context, caller, query }) =>
  listBlocks(context, caller, query.cursor);

export const adoptGuest: Controller<Api["adoptGuest"]> = ({ context, caller, body }) =>
  adoptGuestMarks(context, caller, {
    deviceId: body.deviceId?.toLowerCase() ?? null,
    favorites: validIds(body.favorites),
    hides: validIds(body.hides),
  });
