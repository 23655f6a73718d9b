import type { User } from "@student-deals/shared/contracts/shapes";

import { RequestError } from "../errors";
import type { Viewer } from "../models/visibility";

/** Refuses a viewer, or gives the controller its caller. */
export type Guard<Caller> = (viewer: Viewer) => Caller;

export const anyone: Guard<Viewer> = (viewer) => viewer;

export const userOrDevice: Guard<Viewer> = (viewer) => {
  if (viewer.user || viewer.deviceId) return viewer;
  throw new RequestError(401, "sign_in_needed", "Sign in, or send X-Device-Id, to keep hidden deals.");
};

export const signedIn: Guard<User> = ({ user }) => {
  if (user) return user;
  throw new RequestError(401, "sign_in_needed", "Sign in to do that.");
};

export const inGoodStanding: Guard<User> = (viewer) => {
  const user = signedIn(viewer);
  if (!user.suspended) return user;
  throw new RequestError(
    403,
    "suspended",
    "Your account is suspended. You can browse, but not post, edit, vote or report.",
  );
};

export const voter: Guard<User> = (viewer) => {
  const user = inGoodStanding(viewer);
  if (user.role !== "restaurant") return user;
  throw new RequestError(403, "restaurant_account", "Restaurant accounts can't vote.");
};

export const moderator: Guard<User> = (viewer) => {
  if (signedIn(viewer).role === "moderator") return inGoodStanding(viewer);
  throw new RequestError(403, "moderators_only", "Only moderators can do that.");
};
