// Favorites and hides: what a user, or a guest's device, keeps about deals.
import type { Person, User } from "@student-deals/shared/contracts/shapes";
import { and, eq, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { subqueryFence } from "../db/planner";
import { favorites, hides } from "../db/schema";
import { allOf, intArrayParam, lockName, timeParam, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { notFound } from "../errors";
import { checkHolding } from "./allowances";
import { PERSON_RECORD, readDealPage } from "./records";
import { write, writeAs } from "./transactions";
import { asViewer, isReadable, isNotHiddenOrBlocked, ownsHide, type Viewer } from "./visibility";

type Kind = "favorites" | "hides";

/** Marks these deals, the last as the latest, and tells how many exist. Marking one again changes nothing. */
async function mark(tx: Db, kind: Kind, { user, deviceId }: Viewer, dealIds: SQL, now: Date) {
  const [ownerColumn, ownerId] = user ? [sql`user_id`, user.id] : [sql`device_id`, deviceId];
  const { found, added } = onlyRow(
    await queryRows<{ found: number; added: number }>(
      tx,
      sql`with found as (
          select id, (max(place) over () - place) * interval '1 millisecond' as age
          from unnest(${dealIds}) with ordinality asked(id, place)
          where exists (select from deals where deals.id = asked.id for key share)),
        added as (
          insert into ${sql.identifier(kind)} (${ownerColumn}, deal_id, created_at)
          select ${ownerId}::uuid, id, ${timeParam(now)} - age from found on conflict do nothing returning 1)
        select (select count(*)::int from found) as found, (select count(*)::int from added) as added`,
    ),
  );
  // The save of a deleted deal takes no room, since `GET /favorites` gives no way to find and remove it.
  const takesRoom = sql`${ownerColumn} = ${ownerId} and exists (select from deals where deals.id = deal_id)`;
  if (added > 0) await checkHolding(tx, kind, takesRoom);
  return found;
}

export function markDeal(context: Context, kind: Kind, viewer: Viewer, dealId: number) {
  const work = async (tx: Db, now: Date) => {
    if (viewer.deviceId) await lockName(tx, "device", viewer.deviceId);
    // A held deal too: it may have been held since it was seen, even by this viewer's report.
    const found = await mark(tx, kind, viewer, intArrayParam([dealId]), now);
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

/** All of an account's marks, each list latest first. */
export async function listMarks({ db }: Context, user: User) {
  const dealIds = (kind: Kind) => sql`array(
    select deal_id::text from ${sql.identifier(kind)} marks where user_id = ${user.id}
    order by created_at desc, marks.deal_id desc)`;
  return onlyRow(
    await queryRows<{ saved: string[]; hidden: string[]; blocked: Person[] }>(
      db,
      sql`select ${dealIds("favorites")} as saved, ${dealIds("hides")} as hidden,
        (select coalesce(json_agg(${PERSON_RECORD} order by blocks.created_at desc, users.id desc), '[]')
          from blocks join users on users.id = blocked_id where blocker_id = ${user.id}) as blocked`,
    ),
  );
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
    const listed = intArrayParam(guest.hides);
    const hidden = sql`array(
      select deal_id from hides where ${onDevice} and deal_id <> all(${listed}) order by created_at) || ${listed}`;
    await mark(tx, "favorites", asViewer(user), intArrayParam(guest.favorites), now);
    await mark(tx, "hides", asViewer(user), hidden, now);
    await tx.delete(hides).where(onDevice);
  });
}
