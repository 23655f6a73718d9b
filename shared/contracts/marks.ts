// Marks are what a viewer keeps about deals and posters: favorites, hides and blocks.
import * as z from "zod";

import { HOLDING_LIMITS } from "../rules/limits";
import { endpoint } from "./endpoint";
import { count, id } from "./fields";
import { nextCursor, paging } from "./parameters";
import { dealPage, person } from "./shapes";

export const personPage = z.object({ users: z.array(person), nextCursor });

export const marksApi = {
  save: endpoint({ method: "put", path: "/favorites/:dealId", summary: "Save a deal", status: 204 }),
  unsave: endpoint({ method: "delete", path: "/favorites/:dealId", summary: "Unsave a deal", status: 204 }),
  favorites: endpoint({
    method: "get",
    path: "/favorites",
    summary: "Saved deals in any status, last saved first, and how many more are hidden or blocked",
    query: paging,
    response: dealPage.extend({ hiddenCount: count }),
    status: 200,
  }),
  hide: endpoint({
    method: "post",
    path: "/hides",
    summary: "Hide a deal, as a user or under `X-Device-Id`",
    body: z.object({ dealId: id }),
    status: 204,
  }),
  unhide: endpoint({ method: "delete", path: "/hides/:dealId", summary: "Unhide a deal", status: 204 }),
  hides: endpoint({
    method: "get",
    path: "/hides",
    summary: "Hidden deals, last hidden first",
    query: paging,
    response: dealPage,
    status: 200,
  }),
  block: endpoint({
    method: "post",
    path: "/blocks",
    summary: "Block a poster",
    body: z.object({ userId: id }),
    status: 204,
  }),
  unblock: endpoint({ method: "delete", path: "/blocks/:userId", summary: "Unblock a poster", status: 204 }),
  blocks: endpoint({
    method: "get",
    path: "/blocks",
    summary: "Blocked posters, last blocked first",
    query: paging,
    response: personPage,
    status: 200,
  }),
  adoptGuest: endpoint({
    method: "post",
    path: "/me/guest-marks",
    summary: "Move a guest's favorites and hides into your account, each list oldest first; safe to repeat",
    body: z.object({
      /** Its hides on the server are moved too, then forgotten. */
      deviceId: z.uuid("The device id must be a UUID.").nullish(),
      favorites: z.array(id).max(HOLDING_LIMITS.favorites),
      hides: z.array(id).max(HOLDING_LIMITS.hides),
    }),
    status: 204,
  }),
};
