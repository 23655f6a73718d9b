// How deals and restaurants leave the database.
import type { Deal, ListedDeal, Restaurant, User } from "@student-deals/shared/contracts/shapes";
import { LEVELS } from "@student-deals/shared/rules/points";
import { statusAt } from "@student-deals/shared/rules/status";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import {
  jsonBoolean,
  type JsonFields,
  jsonNumber,
  jsonObject,
  jsonText,
  jsonTime,
  jsonToken,
  jsonValue,
} from "../db/json";
import { onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { readPageByTime, type TimeOrderedList } from "./paging";
import { isPosterOrModerator } from "./visibility";

/** What a suspended owner gave is not shown. */
const RESTAURANT = jsonText(
  jsonObject<Restaurant>({
    id: jsonToken(sql`r.id`),
    name: jsonValue(sql`r.name`),
    lat: jsonNumber(sql`r.lat`),
    lng: jsonNumber(sql`r.lng`),
    timeZone: jsonToken(sql`r.time_zone`),
    address: jsonValue(sql`coalesce(case when o.id is not null then r.owner_address end, r.address)`),
    menuUrl: jsonValue(sql`case when o.id is not null then r.menu_url end`),
  }),
);

export const restaurantText = (restaurantId: SQL) => sql`(
  select ${RESTAURANT} from restaurants r left join users o on o.id = r.owner_id and o.suspended_at is null
  where r.id = ${restaurantId})`;

export const restaurantRecord = (restaurantId: SQL) => sql`${restaurantText(restaurantId)}::json`;

const LEVEL_CASES = LEVELS.toReversed().map(({ id, from }) => `when p.points >= ${from} then '${id}'`);

/** Right as it stands for a deal that is visible. Any other needs `showDeal`. */
const DEAL_FIELDS: JsonFields<ListedDeal> = {
  id: jsonToken(sql`d.id`),
  title: jsonValue(sql`d.title`),
  description: jsonValue(sql`d.description`),
  category: jsonToken(sql`d.category`),
  status: jsonToken(sql`case when d.removed_by is null then 'active' else 'removed' end`),
  endedBy: jsonValue(sql`coalesce(d.removed_by, case when d.ended_by_poster then 'poster' end)`),
  held: jsonBoolean(sql`d.held`),
  goneCount: jsonNumber(sql`d.gone_count`),
  official: jsonBoolean(sql`(d.official and p.suspended_at is null)`),
  photoKey: jsonToken(sql`d.photo_key`),
  createdAt: jsonTime(sql`d.created_at`),
  lastConfirmedAt: jsonTime(sql`d.last_confirmed_at`),
  editedAt: jsonTime(sql`d.edited_at`),
  expiresAt: jsonTime(sql`d.expires_at`),
  hours: jsonValue(sql`d.hours`),
  poster: jsonObject<Deal["poster"]>({
    id: jsonToken(sql`p.id`),
    displayName: jsonValue(sql`p.display_name`),
    level: jsonToken(sql.raw(`case ${LEVEL_CASES.join(" ")} end`)),
  }),
};

const LISTED_DEAL = jsonText(jsonObject<ListedDeal>({ ...DEAL_FIELDS, endedBy: ["null"] }));
const DEAL_RECORD = jsonText(
  jsonObject<DealRecord>({
    stored: jsonObject<Deal>({ ...DEAL_FIELDS, restaurant: [restaurantText(sql`d.restaurant_id`)] }),
  }),
);

const DEALS = sql`deals d join users p on p.id = d.poster_id`;

/** For each deal `d` that is picked: its id, its restaurant's id and its JSON text as a `ListedDeal`. */
export const listedDeals = (isPicked: SQL) =>
  sql`select d.id, d.restaurant_id, ${LISTED_DEAL} from ${DEALS} where ${isPicked}`;

/** A deal as it is stored. It is wrapped, so that it cannot be sent but through `showDeal`. */
export interface DealRecord {
  stored: Deal;
}

export const dealRecord = (dealId: SQL) =>
  sql`(select ${DEAL_RECORD}::json from ${DEALS} where d.id = ${dealId})`;

/** A `Person`, from a row of `users`. */
export const PERSON_RECORD = sql`json_build_object('id', users.id, 'displayName', users.display_name)`;

/** The deal as this user sees it at this moment. */
export function showDeal({ stored }: DealRecord, user: User | null, now: Date): Deal {
  const status = statusAt(stored, now.getTime());
  const withheld = stored.endedBy === "moderator" && !isPosterOrModerator(user, stored.poster.id);
  return {
    ...stored,
    ...(withheld && { description: null, photoKey: null }),
    status,
    endedBy: status === "active" ? null : (stored.endedBy ?? "expiry"),
  };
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
