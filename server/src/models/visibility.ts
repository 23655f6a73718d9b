// Who may see which deal, as SQL that every read shares.
import type { User } from "@student-deals/shared/contracts/shapes";
import { type SQL, sql } from "drizzle-orm";

import { timeParam } from "../db/sql";

/** Whoever is asking: a user, a guest known by a device id, or neither. */
export interface Viewer {
  user: User | null;
  deviceId: string | null;
}

export const asViewer = (user: User): Viewer => ({ user, deviceId: null });

/** Picks the viewer's rows of `hides`. */
export function ownsHide({ user, deviceId }: Viewer): SQL {
  if (user) return sql`hides.user_id = ${user.id}`;
  return deviceId ? sql`hides.device_id = ${deviceId}` : sql`false`;
}

const hiddenDealIds = (viewer: Viewer) => sql`select hides.deal_id from hides where ${ownsHide(viewer)}`;

const blockedUserIds = ({ user }: Viewer) =>
  sql`select blocked_id from blocks where ${user ? sql`blocker_id = ${user.id}` : sql`false`}`;

// PostgreSQL reads the viewer's marks into a hash once, so each deal then costs one look-up.
export const isHidden = (viewer: Viewer, dealId: SQL) => sql`(${dealId} in (${hiddenDealIds(viewer)}))`;
export const isBlocked = (viewer: Viewer, posterId: SQL) => sql`(${posterId} in (${blockedUserIds(viewer)}))`;

/** Starts from the viewer's marks, which are few, rather than from the deals. */
export const hiddenOrBlockedDealIds = (viewer: Viewer) =>
  sql`${hiddenDealIds(viewer)} union all select id from deals where poster_id = any(array(${blockedUserIds(viewer)}))`;

export const isNotHiddenOrBlocked = (viewer: Viewer, dealId: SQL, posterId: SQL) =>
  sql`(not ${isHidden(viewer, dealId)} and not ${isBlocked(viewer, posterId)})`;

/** For a row of `listings`, which removed and held deals do not have. */
export const isLive = (now: Date) => sql`(listings.expires_at <= ${timeParam(now)} is not true)`;

/** The one test of whether a deal shows on the map and in lists. */
export const isVisible = (viewer: Viewer, now: Date) =>
  sql`(${isLive(now)} and ${isNotHiddenOrBlocked(viewer, sql`listings.deal_id`, sql`listings.poster_id`)})`;

/** A deal's poster and the moderators see what reports and moderation keep from everyone else. */
export const isPosterOrModerator = (user: User | null, posterId: string | null) =>
  user?.role === "moderator" || user?.id === posterId;

/** For a row of `deals`: a held deal does not exist but for its poster and the moderators. */
export function isReadable({ user }: Viewer): SQL {
  if (user?.role === "moderator") return sql`true`;
  return user ? sql`(not deals.held or deals.poster_id = ${user.id})` : sql`not deals.held`;
}
