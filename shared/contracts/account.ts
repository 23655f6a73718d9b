import * as z from "zod";

import { SIGN_IN_CODE, TEXT_LIMITS } from "../rules/limits";
import { isReservedName } from "../rules/reservedNames";
import { newRestaurant } from "./deals";
import { endpoint } from "./endpoint";
import { count, email, id, instant, lineOfText, menuLink, openEnum, paragraph } from "./fields";
import { nextCursor, paging } from "./parameters";
import { dealPage, person, user } from "./shapes";

export const ownedRestaurant = newRestaurant.extend({
  /** Of a restaurant that is already on the map. Its name and position then stay as they are. */
  id: id.optional(),
  menuUrl: menuLink.optional(),
});

const SIGN_UP_ROLES = ["student", "restaurant"] as const;

/** Read at first sign-up only. The role "restaurant" needs `restaurant`. */
const signUp = z.object({
  role: z.enum(SIGN_UP_ROLES, "Sign up as a student or a restaurant.").optional(),
  restaurant: ownedRestaurant.optional(),
  /** For the moderators, when another account holds the restaurant. */
  dispute: paragraph("Your reason", { ...TEXT_LIMITS.reportNote, min: 1 }).optional(),
});

const secret = (label: string) =>
  z.string(`${label} is missing.`).trim().min(1, `${label} is missing.`).max(4096, `${label} is too long.`);

const linkToken = secret("The link's token");

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE.digits} digits from the mail.`;

/** Whatever else comes along with a paste is dropped. */
export const signInCode = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.normalize("NFKC").replace(/\D/g, ""))
  .length(SIGN_IN_CODE.digits, CODE_MESSAGE);

/** A restaurant's sign-up, handed back to whoever made it. */
const givenSignUp = signUp.extend({
  role: openEnum(SIGN_UP_ROLES, "student").optional(),
  restaurant: ownedRestaurant.extend({ menuUrl: z.string().nullish() }).optional(),
});

const session = z.object({
  token: z.string(),
  user,
  /** Set when a restaurant was to be signed up, but the address already has another kind of account. */
  unusedSignUp: givenSignUp.optional(),
});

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
export type GivenSignUp = z.output<typeof givenSignUp>;
export type Session = z.output<typeof session>;
export type Allowance = z.output<typeof allowance>;
export type PointEvent = z.output<typeof pointEvent>;

export const accountApi = {
  requestLink: endpoint({
    method: "post",
    path: "/auth/email-link",
    summary: "Mail a sign-in link and code; in demo mode the link's token comes back instead",
    body: signUp.extend({
      email,
      /** The link's page then leads to the phone app. */
      fromApp: z.boolean("fromApp is true or false.").optional(),
      /** The restaurant's account is said to be this address's. That is checked only when the mail is used. */
      isHolder: z.boolean("isHolder is true or false.").optional(),
    }),
    response: z.object({ demoLinkToken: z.string().optional() }),
    status: 202,
  }),
  inspectLink: endpoint({
    method: "post",
    path: "/auth/email-link/inspect",
    summary: "Whose an unused link is and what it signs up, without spending it; null for any other",
    body: z.object({ token: linkToken }),
    response: z.object({
      link: z
        .object({ email: z.string(), userId: id.nullable(), signUp: givenSignUp, hasExpired: z.boolean() })
        .nullable(),
    }),
    status: 200,
  }),
  spendLink: endpoint({
    method: "post",
    path: "/auth/email-link/verify",
    summary: "Spend a sign-in mail, by its link's `token` or by `email` and `code`",
    body: z.object({ token: linkToken, email, code: signInCode }).partial(),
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
