// Who may see which deal, as SQL that every read shares.
import type { User } from "@student-deals/shared/contracts/shapes";
import { type SQL, sql } from "drizzle-orm";

import { timeParam } from "../db/sql";

/** Whoever is asking: a user, a guest known by a device id, or neither. */
export interface Viewer {
  user: User | null;
  deviceId: string | null;
  /** Known to have no hides or blocks, so that reads need not look for them. */
  seesAll?: boolean;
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

/** How many deals a test will meet. */
export type Tested = "few" | "many";

// Each `in` reads all the viewer's marks into a hash. For a few deals, that costs more than looking each one up.
export const isHidden = (viewer: Viewer, dealId: SQL, tested: Tested) =>
  tested === "few"
    ? sql`exists (${hiddenDealIds(viewer)} and hides.deal_id = ${dealId} offset 0)`
    : sql`(${dealId} in (${hiddenDealIds(viewer)}))`;
export const isBlocked = (viewer: Viewer, posterId: SQL) => sql`(${posterId} in (${blockedUserIds(viewer)}))`;

/** The deals that `isWanted` refuses, found from the viewer's side. */
export const hiddenOrBlockedDealIds = (viewer: Viewer) =>
  sql`${hiddenDealIds(viewer)} union all select id from deals where poster_id = any(array(${blockedUserIds(viewer)}))`;

/** Neither hidden by the viewer nor posted by someone they blocked. */
export function isWanted(viewer: Viewer, dealId: SQL, posterId: SQL, tested: Tested = "many"): SQL {
  if (viewer.seesAll || !(viewer.user ?? viewer.deviceId)) return sql`true`;
  return sql`(not ${isHidden(viewer, dealId, tested)} and not ${isBlocked(viewer, posterId)})`;
}

/** For a row of `listings`, which removed and held deals do not have. */
export const isExpired = (now: Date) => sql`listings.expires_at <= ${timeParam(now)}`;
export const isLive = (now: Date) => sql`(${isExpired(now)} is not true)`;

/** The one test of whether a deal shows on the map and in lists. */
export const isVisible = (viewer: Viewer, now: Date, tested: Tested) =>
  sql`(${isLive(now)} and ${isWanted(viewer, sql`listings.deal_id`, sql`listings.poster_id`, tested)})`;

/** A deal's poster and the moderators see what reports and moderation keep from everyone else. */
export const isPosterOrModerator = (user: User | null, posterId: string) =>
  user?.role === "moderator" || user?.id === posterId;

/** For a row of `deals`: a held deal does not exist for outsiders. */
export function isReadable({ user }: Viewer): SQL {
  if (user?.role === "moderator") return sql`true`;
  return user ? sql`(not deals.held or deals.poster_id = ${user.id})` : sql`not deals.held`;
}
