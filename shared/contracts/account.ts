import * as z from "zod";

import { TEXT_LIMITS } from "../rules/limits";
import { isReservedName } from "../rules/reservedNames";
import { newRestaurant } from "./deals";
import { endpoint } from "./endpoint";
import { count, email, id, instant, lineOfText, menuLink, openEnum, paragraph } from "./fields";
import { nextCursor, paging } from "./parameters";
import { dealPage, person, user } from "./shapes";

export const ownedRestaurant = newRestaurant.extend({ menuUrl: menuLink.optional() });

/** Read at first sign-up only. The role "restaurant" needs `restaurant`. */
const signUp = z.object({
  role: z.enum(["student", "restaurant"], "Sign up as a student or a restaurant.").optional(),
  restaurant: ownedRestaurant.optional(),
  /** For the moderators, when another account holds the restaurant. */
  dispute: paragraph("Your reason", { ...TEXT_LIMITS.reportNote, min: 1 }).optional(),
});

const secret = (label: string) =>
  z.string(`${label} is missing.`).trim().min(1, `${label} is missing.`).max(4096, `${label} is too long.`);

const session = z.object({ token: z.string(), user });

export const displayName = lineOfText("Your name", TEXT_LIMITS.displayName).refine(
  (name) => !isReservedName(name),
  "That name could pass for the people who run the app. Choose another.",
);

/** `nextAt` is set when none are left. */
const allowance = z.object({ left: count, nextAt: instant.nullable() });

const pointEvent = z.object({
  id,
  amount: z.int(),
  reason: openEnum(["post", "vote", "other"], "other"),
  dealId: id.nullable(),
  /** Null once the deal is deleted. */
  dealTitle: z.string().nullable(),
  createdAt: instant,
});

/** The error code of the 401 that a token gets once its account is deleted. */
export const ACCOUNT_DELETED = "account_deleted";

export type SignUp = z.output<typeof signUp>;
export type Session = z.output<typeof session>;
export type Allowance = z.output<typeof allowance>;
export type PointEvent = z.output<typeof pointEvent>;

export const accountApi = {
  requestLink: endpoint({
    method: "post",
    path: "/auth/email-link",
    summary: "Mail a sign-in link; in demo mode its token comes back instead",
    body: signUp.extend({ email }),
    response: z.object({ demoLinkToken: z.string().optional() }),
    status: 202,
  }),
  spendLink: endpoint({
    method: "post",
    path: "/auth/email-link/verify",
    summary: "Spend a sign-in link",
    body: z.object({ token: secret("The link's token") }),
    response: session,
    status: 200,
  }),
  google: endpoint({
    method: "post",
    path: "/auth/google",
    summary: "Sign in with a Google ID token",
    body: signUp.extend({ idToken: secret("The Google token") }),
    response: session,
    status: 200,
  }),
  signOut: endpoint({ method: "post", path: "/auth/sign-out", summary: "Revoke this token", status: 204 }),
  read: endpoint({
    method: "get",
    path: "/me",
    summary: "Your account",
    response: z.object({ user }),
    status: 200,
  }),
  sync: endpoint({
    method: "get",
    path: "/me/sync",
    summary: "Your account with all its marks, each list latest first; a saved deal may have been deleted",
    response: z.object({
      user,
      saved: z.array(id),
      hidden: z.array(id),
      blocked: z.array(person),
      /** How many of `GET /me/updates` are new. */
      newUpdates: count.default(0),
    }),
    status: 200,
  }),
  celebrate: endpoint({
    method: "post",
    path: "/me/celebrations",
    summary: "Note that your level was celebrated; `isFirst` is true once for each level",
    response: z.object({ isFirst: z.boolean() }),
    status: 200,
  }),
  rename: endpoint({
    method: "patch",
    path: "/me",
    summary: "Change your display name",
    body: z.object({ displayName }),
    response: z.object({ user }),
    status: 200,
  }),
  delete: endpoint({
    method: "delete",
    path: "/me",
    summary: "Delete your account and all its data",
    status: 204,
  }),
  stats: endpoint({
    method: "get",
    path: "/me/stats",
    summary: "Your totals, and what is left of the daily limits",
    response: z.object({
      dealsPosted: count,
      votesCast: count,
      confirmationsReceived: count,
      posts: allowance,
      votes: allowance,
    }),
    status: 200,
  }),
  deals: endpoint({
    method: "get",
    path: "/me/deals",
    summary: "Your deals in any status, newest first",
    query: paging,
    response: dealPage,
    status: 200,
  }),
  points: endpoint({
    method: "get",
    path: "/me/points",
    summary: "Your points history, newest first",
    query: paging,
    response: z.object({ events: z.array(pointEvent), nextCursor }),
    status: 200,
  }),
};
