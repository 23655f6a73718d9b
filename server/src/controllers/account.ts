import type { accountApi, SignUp } from "@student-deals/shared/contracts/account";

import { badInput } from "../errors";
import { bearerTokenOf } from "../middlewares/identify";
import { deleteAccount, readStats, renameUser } from "../models/accounts";
import { listOwnDeals } from "../models/deals";
import { listMarks } from "../models/marks";
import { claimCelebration, listPointEvents } from "../models/points";
import { countNewUpdates } from "../models/scouts";
import { closeSession, signInVerified } from "../models/sessions";
import * as links from "../models/signInLinks";
import type { Viewer } from "../models/visibility";
import type { Controller } from "./types";

type Api = typeof accountApi;

function signUpOf({ role, restaurant, dispute }: SignUp): SignUp {
  if (role !== "restaurant") return {};
  if (!restaurant) throw badInput("restaurant", "Give your restaurant's name and position.");
  return { role, restaurant, dispute };
}

export const requestLink: Controller<Api["requestLink"], Viewer> = ({ context, body }) =>
  links.requestLink(context, body, signUpOf(body));

export const inspectLink: Controller<Api["inspectLink"], Viewer> = ({ context, body }) =>
  links.inspectLink(context, body.token);

export const spendLink: Controller<Api["spendLink"], Viewer> = ({ context, body }) => {
  const { token, email, code } = body;
  if (token) return links.spendLink(context, token);
  if (email && code) return links.spendCode(context, email, code);
  const missing = code ? "email" : email ? "code" : "token";
  throw badInput(missing, "Give the link's token, or your email address and the mail's code.");
};

export const google: Controller<Api["google"], Viewer> = async ({ context, body }) => {
  const signUp = signUpOf(body);
  return signInVerified(context, await context.verifyGoogleToken(body.idToken), signUp);
};

export const signOut: Controller<Api["signOut"]> = ({ context, request }) =>
  closeSession(context, bearerTokenOf(request));

export const read: Controller<Api["read"]> = ({ caller }) => ({ user: caller });

export const sync: Controller<Api["sync"]> = async ({ context, caller }) => ({
  user: caller,
  ...(await listMarks(context, caller)),
  newUpdates: await countNewUpdates(context, caller),
});

export const celebrate: Controller<Api["celebrate"]> = ({ context, caller }) =>
  claimCelebration(context, caller);

export const rename: Controller<Api["rename"]> = ({ context, caller, body }) =>
  renameUser(context, caller, body.displayName);

export const remove: Controller<Api["delete"]> = ({ context, caller }) => deleteAccount(context, caller);

export const stats: Controller<Api["stats"]> = ({ context, caller }) => readStats(context, caller);

export const deals: Controller<Api["deals"]> = ({ context, caller, query }) =>
  listOwnDeals(context, caller, query.cursor);

export const points: Controller<Api["points"]> = ({ context, caller, query }) =>
  listPointEvents(context, caller, query.cursor);
