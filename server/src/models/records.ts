// How deals and restaurants leave the database: SQL gathers each into one JSON value.
import type { Deal, ListedDeal, Restaurant, User } from "@student-deals/shared/contracts/shapes";
import { levelFor } from "@student-deals/shared/rules/points";
import { statusAt } from "@student-deals/shared/rules/status";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { isoTime, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { readTimeline, type Timeline } from "./paging";
import { isInsider } from "./visibility";

export interface ListedDealRecord extends Omit<ListedDeal, "status" | "endedBy" | "poster"> {
  removedBy: "votes" | "moderator" | null;
  endedByPoster: boolean;
  poster: { id: string; displayName: string; points: number };
}

export interface DealRecord extends ListedDealRecord {
  restaurant: Restaurant;
}

/** A `Restaurant`. A suspended owner's menu link is not shown. */
export const restaurantRecord = (restaurantId: SQL) => sql`(
  select json_build_object(
    'id', r.id::text, 'name', r.name, 'lat', r.lat, 'lng', r.lng, 'address', r.address, 'timeZone', r.time_zone,
    'menuUrl', case when r.menu_url is not null then
      (select r.menu_url from users o where o.id = r.owner_id and o.suspended_at is null) end)
  from restaurants r where r.id = ${restaurantId})`;

const DEAL_FIELDS = sql`
  'id', d.id::text, 'title', d.title, 'description', d.description, 'category', d.category,
  'photoKey', d.photo_key, 'hours', d.hours, 'held', d.held, 'goneCount', t.gone_count,
  'official', d.official and p.suspended_at is null, 'removedBy', d.removed_by, 'endedByPoster', d.ended_by_poster,
  'createdAt', ${isoTime(sql`d.created_at`)}, 'lastConfirmedAt', ${isoTime(sql`t.last_confirmed_at`)},
  'editedAt', ${isoTime(sql`d.edited_at`)}, 'expiresAt', ${isoTime(sql`d.expires_at`)},
  'poster', json_build_object('id', p.id, 'displayName', p.display_name, 'points', p.points)`;

const gather = (fields: SQL, dealId: SQL) => sql`(
  select json_build_object(${fields})
  from deals d join tallies t on t.deal_id = d.id join users p on p.id = d.poster_id
  where d.id = ${dealId})`;

export const listedDealRecord = (dealId: SQL) => gather(DEAL_FIELDS, dealId);

export const dealRecord = (dealId: SQL) =>
  gather(sql`${DEAL_FIELDS}, 'restaurant', ${restaurantRecord(sql`d.restaurant_id`)}`, dealId);

/** A `Person`, from a row of `users`. */
export const PERSON_RECORD = sql`json_build_object('id', users.id, 'displayName', users.display_name)`;

/** The deal as this user sees it at this moment. */
export function showListedDeal(record: ListedDealRecord, user: User | null, now: Date): ListedDeal {
  const { removedBy, endedByPoster, poster, ...fields } = record;
  const status = statusAt(
    { status: removedBy ? "removed" : "active", expiresAt: record.expiresAt },
    now.getTime(),
  );
  const withheld = removedBy === "moderator" && !isInsider(user, poster.id);
  return {
    ...fields,
    ...(withheld && { photoKey: null, description: null }),
    status,
    endedBy: status === "expired" ? (endedByPoster ? "poster" : "expiry") : removedBy,
    poster: { id: poster.id, displayName: poster.displayName, level: levelFor(poster.points).id },
  };
}

export function showDeal(record: DealRecord, user: User | null, now: Date): Deal {
  return { ...showListedDeal(record, user, now), restaurant: record.restaurant };
}

/** A deal that the transaction has just written. */
export async function showWrittenDeal(tx: Db, dealId: number, user: User, now: Date): Promise<Deal> {
  const { deal } = onlyRow(
    await queryRows<{ deal: DealRecord }>(tx, sql`select ${dealRecord(sql`${dealId}`)} as deal`),
  );
  return showDeal(deal, user, now);
}

/** A page of deals, from a list whose `from` includes the table `deals`. */
export async function readDealPage(
  { db, clock }: Context,
  user: User | null,
  list: Pick<Timeline, "from" | "where" | "time">,
  cursor: string | undefined,
) {
  const id = sql`deals.id`;
  const { items, nextCursor } = await readTimeline<DealRecord>(
    db,
    { ...list, id, item: dealRecord(id) },
    cursor,
  );
  const now = clock.now();
  return { deals: items.map((record) => showDeal(record, user, now)), nextCursor };
}
