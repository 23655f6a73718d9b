import type { restaurantsApi } from "@student-deals/shared/contracts/restaurants";

import * as claimsModel from "../models/claims";
import { parseId, parseUserId } from "../models/ids";
import { correctRestaurant, mergeRestaurants } from "../models/restaurantCorrections";
import type { Controller } from "./types";

type Api = typeof restaurantsApi;

export const correct: Controller<Api["correct"]> = ({ context, caller, path, body }) =>
  correctRestaurant(context, caller, parseId("restaurant", path.id), body);

export const merge: Controller<Api["merge"]> = ({ context, caller, path, body }) =>
  mergeRestaurants(context, caller, parseId("restaurant", path.id), parseId("restaurant", body.into));

export const ownClaim: Controller<Api["ownClaim"]> = ({ context, caller }) =>
  claimsModel.readOwnClaim(context, caller);

export const claims: Controller<Api["claims"]> = ({ context, query }) =>
  claimsModel.listClaims(context, query.show, query.cursor);

export const decideClaim: Controller<Api["decideClaim"]> = ({ context, caller, path, body }) =>
  claimsModel.decideClaim(context, caller, parseUserId(path.userId), body.action);
