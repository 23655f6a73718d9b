// Favorites and hides: what a user, or a guest's device, keeps about deals.
import type { User } from "@student-deals/shared/contracts/shapes";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { subqueryFence } from "../db/planner";
import { favorites, hides } from "../db/schema";
import { allOf, intArrayParam, lockName, timeParam, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { notFound } from "../errors";
import { checkHolding } from "./allowances";
import { readDealPage } from "./records";
import { write, writeAs } from "./transactions";
import { asViewer, isReadable, isNotHiddenOrBlocked, ownsHide, type Viewer } from "./visibility";

type Kind = "favorites" | "hides";

/** Marks the deals that meet the condition, and tells how many do. Marking one again changes nothing. */
async function mark(tx: Db, kind: Kind, { user, deviceId }: Viewer, condition: SQL, now: Date) {
  const [ownerColumn, ownerId] = user ? [sql`user_id`, user.id] : [sql`device_id`, deviceId];
  const { found, added } = onlyRow(
    await queryRows<{ found: number; added: number }>(
      tx,
      sql`with found as (select id from deals where ${condition} for key share),
        added as (
          insert into ${sql.identifier(kind)} (${ownerColumn}, deal_id, created_at)
          select ${ownerId}::uuid, id, ${timeParam(now)} from found on conflict do nothing returning 1)
        select (select count(*)::int from found) as found, (select count(*)::int from added) as added`,
    ),
  );
  if (added > 0) await checkHolding(tx, kind, sql`${ownerColumn} = ${ownerId}`);
  return found;
}

export function markDeal(context: Context, kind: Kind, viewer: Viewer, dealId: number) {
  const work = async (tx: Db, now: Date) => {
    if (viewer.deviceId) await lockName(tx, "device", viewer.deviceId);
    // A held deal too: it may have been held since it was seen, even by this viewer's report.
    const found = await mark(tx, kind, viewer, sql`deals.id = ${dealId}`, now);
    if (found === 0) throw notFound("deal");
  };
  return viewer.user ? writeAs(context, viewer.user, work) : write(context, work);
}

export async function unsaveDeal({ db }: Context, user: User, dealId: number) {
  await db.delete(favorites).where(and(eq(favorites.userId, user.id), eq(favorites.dealId, dealId)));
}

export async function unhideDeal({ db }: Context, viewer: Viewer, dealId: number) {
  await db.delete(hides).where(and(ownsHide(viewer), eq(hides.dealId, dealId)));
}

/** Each deal is looked up from its mark. With a plain join, the planner may walk through all deals instead. */
function withDeals(kind: Kind) {
  const marks = sql.identifier(kind);
  return sql`${marks}, lateral ${subqueryFence(sql`select * from deals where id = ${marks}.deal_id`)} deals`;
}

export async function listFavorites(context: Context, user: User, cursor?: string) {
  const viewer = asViewer(user);
  const from = withDeals("favorites");
  const saved = sql`favorites.user_id = ${user.id} and ${isReadable(viewer)}`;
  const isShown = isNotHiddenOrBlocked(viewer, sql`deals.id`, sql`deals.poster_id`);
  const list = { from, where: allOf(saved, isShown), time: sql`favorites.created_at` };
  const page = await readDealPage(context, user, list, cursor);
  const hiddenCount = await context.db.$count(from, sql`${saved} and not ${isShown}`);
  return { ...page, hiddenCount };
}

export function listHides(context: Context, viewer: Viewer, cursor?: string) {
  const list = {
    from: withDeals("hides"),
    where: allOf(ownsHide(viewer), isReadable(viewer)),
    time: sql`hides.created_at`,
  };
  return readDealPage(context, viewer.user, list, cursor);
}

interface GuestMarks {
  deviceId: string | null;
  favorites: number[];
  hides: number[];
}

/** All or nothing, so that the guest's copies can go once it succeeds. Deleted deals are passed over. */
export function adoptGuestMarks(context: Context, user: User, guest: GuestMarks) {
  const { deviceId } = guest;
  return writeAs(context, user, async (tx, now) => {
    if (deviceId) await lockName(tx, "device", deviceId);
    const onDevice = ownsHide({ user: null, deviceId });
    const hidden = sql`${intArrayParam(guest.hides)} || array(select deal_id from hides where ${onDevice})`;
    await mark(tx, "favorites", asViewer(user), sql`deals.id = any(${intArrayParam(guest.favorites)})`, now);
    await mark(tx, "hides", asViewer(user), sql`deals.id = any(${hidden})`, now);
    await tx.delete(hides).where(onDevice);
  });
}
