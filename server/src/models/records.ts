// How deals and restaurants leave the database.
import type { Deal, ListedDeal, Restaurant, User } from "@student-deals/shared/contracts/shapes";
import { levelFor } from "@student-deals/shared/rules/points";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { subqueryFence } from "../db/planner";
import { isoTime, onlyRow, queryRows, selectList, toFixedText } from "../db/sql";
import type { Db } from "../db/types";
import { statusOf } from "./dealState";
import { readPageByTime, type TimeOrderedList } from "./paging";
import type { DealRow } from "./transactions";
import { isPosterOrModerator } from "./visibility";

/** What a suspended owner gave is not shown. */
const RESTAURANT_COLUMNS = toFixedText(
  selectList<Restaurant>({
    id: sql`r.id::text`,
    name: sql`r.name`,
    lat: sql`r.lat`,
    lng: sql`r.lng`,
    timeZone: sql`r.time_zone`,
    ownerConfirmed: sql`o.id is not null and r.owner_confirmed_at is not null`,
    address: sql`coalesce(case when o.id is not null then r.owner_address end, r.address)`,
    menuUrl: sql`case when o.id is not null then r.menu_url else r.website end`,
  }),
);

/** A `Restaurant`, as one JSON value. */
export const restaurantRecord = (restaurantId: SQL) => sql`(
  select to_json(record) from (
    select ${RESTAURANT_COLUMNS}
    from restaurants r left join users o on o.id = r.owner_id and o.suspended_at is null
    where r.id = ${restaurantId}) record)`;

/** A deal and its poster as they are stored. It must go through `showListedDeal` before it is sent. */
export interface ListedDealRecord extends Omit<ListedDeal, "status" | "endedBy" | "poster"> {
  removedBy: DealRow["removedBy"];
  endedByPoster: boolean;
  posterId: string;
  posterName: string;
  posterPoints: number;
}

export interface DealRecord extends ListedDealRecord {
  restaurant: Restaurant;
}

const DEAL_COLUMNS = toFixedText(
  selectList<ListedDealRecord>({
    id: sql`d.id::text`,
    title: sql`d.title`,
    description: sql`d.description`,
    priceCents: sql`d.price_cents`,
    category: sql`d.category`,
    alsoCategory: sql`d.also_category`,
    held: sql`d.held`,
    goneCount: sql`d.gone_count`,
    official: sql`d.official and p.suspended_at is null`,
    photoKey: sql`d.photo_key`,
    sourceUrl: sql`d.source_url`,
    createdAt: isoTime(sql`d.created_at`),
    lastConfirmedAt: isoTime(sql`d.last_confirmed_at`),
    editedAt: isoTime(sql`d.edited_at`),
    expiresAt: isoTime(sql`d.expires_at`),
    hours: sql`d.hours`,
    moreHours: sql`d.more_hours`,
    removedBy: sql`d.removed_by`,
    endedByPoster: sql`d.ended_by_poster`,
    posterId: sql`p.id`,
    posterName: sql`p.display_name`,
    posterPoints: sql`p.points`,
  }),
);

/** The `ListedDealRecord` of one deal `d`, as a table. For a long answer, columns cost PostgreSQL far less than JSON. */
export const listedDealRow = (isPicked: SQL, columns = DEAL_COLUMNS) =>
  subqueryFence(sql`select ${columns} from deals d join users p on p.id = d.poster_id where ${isPicked}`);

/** The same, as one JSON value. */
export const listedDealRecord = (dealId: SQL, columns?: SQL) =>
  sql`(select to_json(record) from ${listedDealRow(sql`d.id = ${dealId}`, columns)} record)`;

/** A `DealRecord`, as one JSON value. */
export const dealRecord = (dealId: SQL) =>
  listedDealRecord(dealId, sql`${DEAL_COLUMNS}, ${restaurantRecord(sql`d.restaurant_id`)} as restaurant`);

/** For a row of `users`. An account that holds a restaurant goes by the restaurant's name. */
export const PERSON_NAME = sql`coalesce(
  (select held.name from restaurants held where held.owner_id = users.id), users.display_name)`;

/** A `Person`, from a row of `users`. */
export const PERSON_RECORD = sql`json_build_object('id', users.id, 'displayName', ${PERSON_NAME})`;

/** The deal as this user sees it at this moment. Each field is named, so that no stored one leaks. */
export function showListedDeal(record: ListedDealRecord, user: User | null, now: Date): ListedDeal {
  const status = statusOf(record, now);
  const isWithheld = record.removedBy === "moderator" && !isPosterOrModerator(user, record.posterId);
  return {
    id: record.id,
    title: record.title,
    description: isWithheld ? null : record.description,
    priceCents: record.priceCents,
    category: record.category,
    alsoCategory: record.alsoCategory,
    status,
    endedBy: status === "expired" ? (record.endedByPoster ? "poster" : "expiry") : record.removedBy,
    held: record.held,
    goneCount: record.goneCount,
    official: record.official,
    photoKey: isWithheld ? null : record.photoKey,
    sourceUrl: isWithheld ? null : record.sourceUrl,
    createdAt: record.createdAt,
    lastConfirmedAt: record.lastConfirmedAt,
    editedAt: record.editedAt,
    expiresAt: record.expiresAt,
    hours: record.hours,
    moreHours: record.moreHours,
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
  list: Pick<TimeOrderedList, "from" | "where" | "time">,
  cursor: string | undefined,
) {
  const id = sql`deals.id`;
  const { items, nextCursor } = await readPageByTime<DealRecord>(
    db,
    { ...list, id, item: dealRecord(id) },
    cursor,
  );
  const now = clock.now();
  return { deals: items.map((record) => showDeal(record, user, now)), nextCursor };
}
