import * as z from "zod";

import { newRestaurant } from "./deals";
import { endpoint } from "./endpoint";
import { id, instant, menuLink, openEnum } from "./fields";
import { nextCursor, paging } from "./parameters";
import { person, restaurant } from "./shapes";

/** A disputed claim is one for a restaurant that another account holds. */
export const CLAIM_STATES = ["pending", "confirmed", "disputed", "released"] as const;
export const CLAIM_ACTIONS = ["confirm", "release"] as const;

/** The error code of a restaurant sign-up without `dispute`, when another account holds the restaurant. */
export const RESTAURANT_OWNED = "restaurant_owned";

const ownClaim = z.object({ restaurant, state: openEnum(CLAIM_STATES, "pending"), createdAt: instant });
const claim = ownClaim.extend({
  claimant: person.extend({ email: z.string() }),
  /** Why the claimant disputes the restaurant. */
  note: z.string().nullable(),
  /** What the claimant gave, which the restaurant shows while they hold it. */
  address: z.string().nullable(),
  menuUrl: z.string().nullable(),
});
const correction = newRestaurant.extend({ menuUrl: menuLink }).partial();

export type OwnClaim = z.output<typeof ownClaim>;
export type Claim = z.output<typeof claim>;
export type ClaimAction = (typeof CLAIM_ACTIONS)[number];
export type RestaurantCorrection = z.output<typeof correction>;

export const restaurantsApi = {
  correct: endpoint({
    method: "patch",
    path: "/restaurants/:id",
    summary: "Correct a restaurant's name, address, position or menu link",
    body: correction,
    response: z.object({ restaurant }),
    status: 200,
  }),
  merge: endpoint({
    method: "post",
    path: "/moderation/restaurants/:id/merge",
    summary: "Move a restaurant's deals to another, where its links then lead",
    body: z.object({ into: id }),
    response: z.object({ restaurant }),
    status: 200,
  }),
  ownClaim: endpoint({
    method: "get",
    path: "/me/claim",
    summary: "Your claim to a restaurant, if you made one",
    response: z.object({ claim: ownClaim.nullable() }),
    status: 200,
  }),
  claims: endpoint({
    method: "get",
    path: "/moderation/claims",
    summary: "Claims to restaurants, latest first",
    query: paging.extend({ show: z.enum(["undecided", "all"], "Show undecided or all.").default("all") }),
    response: z.object({ claims: z.array(claim), nextCursor }),
    status: 200,
  }),
  decideClaim: endpoint({
    method: "post",
    path: "/moderation/claims/:userId/actions",
    summary: "Confirm a claim, which releases any other holder, or release it",
    body: z.object({ action: z.enum(CLAIM_ACTIONS, `Choose an action: ${CLAIM_ACTIONS.join(", ")}.`) }),
    status: 204,
  }),
};
