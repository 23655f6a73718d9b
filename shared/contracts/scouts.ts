import * as z from "zod";

import { endpoint } from "./endpoint";
import { count, instant, openEnum } from "./fields";
import { searchArea } from "./finding";
import { flagParameter, nextCursor, paging } from "./parameters";
import { deal, poster } from "./shapes";

const topScout = poster.extend({
  /** How many different people confirmed their deals in the area this month. */
  confirmations: count,
});

const dealUpdate = z.object({
  /** Your deal was confirmed, removed, or reviewed at your request, or your Gone vote on someone's was reset. */
  kind: openEnum(["confirmed", "removed", "reviewed", "voteReset", "other"], "other"),
  at: instant,
  isNew: z.boolean(),
  deal,
});

export type TopScout = z.output<typeof topScout>;
export type DealUpdate = z.output<typeof dealUpdate>;

export const scoutsApi = {
  top: endpoint({
    method: "get",
    path: "/top-scouts",
    summary: "The posters whose deals in an area were confirmed by the most people this month",
    query: searchArea,
    response: z.object({ scouts: z.array(topScout) }),
    status: 200,
  }),
  toCheck: endpoint({
    method: "get",
    path: "/me/to-check",
    summary: "The nearest deals that need checking, are on today, and would pay you for a vote",
    query: searchArea.extend({ hideAlcohol: flagParameter.optional() }),
    response: z.object({ deals: z.array(deal) }),
    status: 200,
  }),
  updates: endpoint({
    method: "get",
    path: "/me/updates",
    summary: "What last became of your deals and your Gone votes, latest first",
    query: paging,
    response: z.object({ updates: z.array(dealUpdate), nextCursor }),
    status: 200,
  }),
  markUpdatesSeen: endpoint({
    method: "post",
    path: "/me/updates/seen",
    summary: "Note that you have seen your updates up to a time",
    body: z.object({ upTo: instant }),
    status: 204,
  }),
};
