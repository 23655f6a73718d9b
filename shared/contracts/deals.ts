import * as z from "zod";

import { TEXT_LIMITS } from "../rules/limits";
import { MAX_MORE_HOURS } from "../rules/schedule";
import { endpoint } from "./endpoint";
import {
  category,
  cents,
  count,
  hours,
  id,
  instant,
  latitude,
  lineOfText,
  longitude,
  openEnum,
  paragraph,
} from "./fields";
import { deal, dealStatus } from "./shapes";

export const newRestaurant = z.object({
  name: lineOfText("The restaurant's name", TEXT_LIMITS.restaurantName),
  lat: latitude,
  lng: longitude,
  /** Missing or blank means the nearest city. */
  address: lineOfText("The address", TEXT_LIMITS.address).nullish(),
});

/** What a poster writes, and can edit later. A blank description means none. */
export const dealContent = z.object({
  photoKey: z.string("Add a photo.").min(1, "Add a photo.").max(64, "That photo key is too long."),
  title: lineOfText("The title", TEXT_LIMITS.title),
  /** Left out of a post, it is read from the title. Null means none. */
  priceCents: cents.nullish(),
  category,
  alsoCategory: category.nullish(),
  description: paragraph("The description", TEXT_LIMITS.description).nullish(),
  expiresAt: instant.nullish(),
  hours: hours.nullish(),
  moreHours: z
    .array(hours)
    .max(MAX_MORE_HOURS, `A deal can have at most ${MAX_MORE_HOURS + 1} sets of hours.`)
    .optional(),
});

export const VOTE_KINDS = ["still", "gone"] as const;
const voteKind = z.enum(VOTE_KINDS, "A vote is still or gone.");

const viewer = z.object({
  vote: openEnum(VOTE_KINDS, "still").nullable(),
  /** When a vote on this deal pays again; null when it pays now. */
  earnsAt: instant.nullable(),
  /** Set while the viewer is at the daily vote limit. */
  nextVoteAt: instant.nullable(),
  /** True when their Gone vote no longer counts, as after a Still here vote. */
  voteWasReset: z.boolean().default(false),
  /** True for the poster of a removed deal, until they have asked for a review. */
  canAppeal: z.boolean().default(false),
  /** Set for the poster, once they have asked. */
  appeal: openEnum(["open", "decided"], "decided").nullable().default(null),
  canCorrectRestaurant: z.boolean().default(false),
  saved: z.boolean(),
  hidden: z.boolean(),
  blocked: z.boolean(),
});

/** The error code of a Gone vote that was sent with `unlessRemoving` and would have removed the deal. */
export const WOULD_REMOVE = "would_remove";

export type NewRestaurant = z.output<typeof newRestaurant>;
export type DealContent = z.output<typeof dealContent>;
export type VoteKind = z.output<typeof voteKind>;
export type DealViewer = z.output<typeof viewer>;

export const dealsApi = {
  read: endpoint({
    method: "get",
    path: "/deals/:id",
    summary: "One deal, with how the viewer stands to it",
    response: z.object({ deal, viewer }),
    status: 200,
  }),
  post: endpoint({
    method: "post",
    path: "/deals",
    summary: "Post a deal at `restaurantId` or `restaurant`; a restaurant account may leave out both",
    body: dealContent.extend({ restaurantId: id.nullish(), restaurant: newRestaurant.nullish() }),
    response: z.object({ deal, pointsAwarded: count, points: count }),
    status: 201,
  }),
  settlePost: endpoint({
    method: "post",
    path: "/deals/settle",
    summary: "The deal that an unanswered post made; if it made none, its key can no longer make one",
    body: z.object({ idempotencyKey: z.string("Give the post's key.").min(1, "Give the post's key.") }),
    response: z.object({ deal: deal.nullable() }),
    status: 200,
  }),
  edit: endpoint({
    method: "patch",
    path: "/deals/:id",
    summary: "Change your own deal, or any as a moderator",
    body: dealContent.partial(),
    response: z.object({ deal }),
    status: 200,
  }),
  end: endpoint({
    method: "post",
    path: "/deals/:id/end",
    summary: "Expire your own deal now, keeping its points; a confirmed owner removes another's",
    response: z.object({ deal }),
    status: 200,
  }),
  delete: endpoint({
    method: "delete",
    path: "/deals/:id",
    summary: "Delete your own deal, giving back its points",
    status: 204,
  }),
  vote: endpoint({
    method: "post",
    path: "/deals/:id/votes",
    summary: "Vote; with `unlessRemoving`, a vote that would remove the deal gets 409 `would_remove`",
    body: z.object({ kind: voteKind, unlessRemoving: z.boolean().optional() }),
    response: z.object({
      goneCount: count,
      status: dealStatus,
      lastConfirmedAt: instant,
      pointsAwarded: count,
      points: count,
      earnsAt: instant,
    }),
    status: 200,
  }),
  uploadPhoto: endpoint({
    method: "post",
    path: "/photos",
    summary: "Upload a JPEG in the multipart field `photo`",
    response: z.object({ photoKey: z.string() }),
    status: 201,
  }),
  photo: endpoint({
    method: "get",
    path: "/photos/:photoKey",
    summary: "A deal's JPEG",
    query: z.object({ size: z.literal("thumb", "The only size is thumb.").optional() }),
    status: 200,
  }),
};
