// How deals and restaurants leave the database.
import type { Deal, ListedDeal, Restaurant, User } from "@student-deals/shared/contracts/shapes";
import { levelFor } from "@student-deals/shared/rules/points";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { isoTime, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { statusOf } from "./dealState";
import { readTimeline, type Timeline } from "./paging";
import { isInsider } from "./visibility";

export interface ListedDealRecord extends Omit<ListedDeal, "status" | "endedBy" | "poster"> {
  removedBy: "votes" | "moderator" | null;
  endedByPoster: boolean;
  posterId: string;
  posterName: string;
  posterPoints: number;
}

export interface DealRecord extends ListedDealRecord {
  restaurant: Restaurant;
}

/** A `Restaurant`. What a suspended owner gave is not shown. */
export const restaurantRecord = (restaurantId: SQL) => sql`(
  select json_build_object(
    'id', r.id::text, 'name', r.name, 'lat', r.lat, 'lng', r.lng, 'timeZone', r.time_zone,
    'address', coalesce(case when o.id is not null then r.owner_address end, r.address),
    'menuUrl', case when o.id is not null then r.menu_url end)
  from restaurants r left join users o on o.id = r.owner_id and o.suspended_at is null
  where r.id = ${restaurantId})`;

const DEAL_COLUMNS = sql`
  d.id::text, d.title, d.description, d.category, d.photo_key as "photoKey", d.hours, d.held,
  d.gone_count as "goneCount", d.official and p.suspended_at is null as official,
  d.removed_by as "removedBy", d.ended_by_poster as "endedByPoster",
  ${isoTime(sql`d.created_at`)} as "createdAt", ${isoTime(sql`d.last_confirmed_at`)} as "lastConfirmedAt",
  ${isoTime(sql`d.edited_at`)} as "editedAt", ${isoTime(sql`d.expires_at`)} as "expiresAt",
  p.id as "posterId", p.display_name as "posterName", p.points as "posterPoints"`;

/** The `ListedDealRecord` of the deal `d` that is picked, as a table. Columns cost PostgreSQL far less than JSON. */
export const listedDealRow = (isPicked: SQL, columns = DEAL_COLUMNS) =>
  sql`(select ${columns} from deals d join users p on p.id = d.poster_id where ${isPicked} offset 0)`;

export const listedDealRecord = (dealId: SQL, columns?: SQL) =>
  sql`(select to_json(record) from ${listedDealRow(sql`d.id = ${dealId}`, columns)} record)`;

export const dealRecord = (dealId: SQL) =>
  listedDealRecord(dealId, sql`${DEAL_COLUMNS}, ${restaurantRecord(sql`d.restaurant_id`)} as restaurant`);

/** A `Person`, from a row of `users`. */
export const PERSON_RECORD = sql`json_build_object('id', users.id, 'displayName', users.display_name)`;

/** The deal as this user sees it at this moment. */
export function showListedDeal(record: ListedDealRecord, user: User | null, now: Date): ListedDeal {
  const status = statusOf(record, now);
  const withheld = record.removedBy === "moderator" && !isInsider(user, record.posterId);
  return {
    id: record.id,
    title: record.title,
    description: withheld ? null : record.description,
    category: record.category,
    status,
    endedBy: status === "expired" ? (record.endedByPoster ? "poster" : "expiry") : record.removedBy,
    held: record.held,
    goneCount: record.goneCount,
    official: record.official,
    photoKey: withheld ? null : record.photoKey,
    createdAt: record.createdAt,
    lastConfirmedAt: record.lastConfirmedAt,
    editedAt: record.editedAt,
    expiresAt: record.expiresAt,
    hours: record.hours,
    poster: { id: record.posterId, displayName: record.posterName, level: levelFor(record.posterPoints).id },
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
