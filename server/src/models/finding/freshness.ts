// Tells whether an answer may have changed, by a write or by the clock, for far less than answering again costs.
import { type DealFilters, mapFilters } from "@student-deals/shared/rules/filters";
import type { Bounds } from "@student-deals/shared/rules/geo";
import { readQuery } from "@student-deals/shared/rules/search/query";
import { CONFIRMATION_HOLDS_MS, STALE_AFTER_MS } from "@student-deals/shared/rules/status";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { type SQL, sql } from "drizzle-orm";

import { conditionFence } from "../../db/planner";
import { anyOf, intArrayParam, onlyRow, queryRows, timeParam } from "../../db/sql";
import type { Db } from "../../db/types";
import { after, type Clock } from "../../services/clock";
import { CURRENT_SNAPSHOT, hasChangedSince } from "../changes";
import type { Viewer } from "../visibility";
import { inEachCellRange } from "./cells";
import { passesFilters } from "./filters";
import { degreesAcross, inBox } from "./geometry";
import { isOnNow } from "./schedule";

/** What an answer was made from. */
export interface Scope {
  /** Holds every listing and restaurant that was considered. */
  bounds: Bounds;
  filters: DealFilters;
  /** The deals that are shown whole, with their votes and posters. */
  dealIds: number[];
  /** A pin tells whether its deal is on now, and whether it is stale. */
  hasPins: boolean;
}

/** The state of the database and of the clock. */
export interface Moment {
  snapshot: string;
  time: Date;
}

/** What the filters read that can change while the listings do not. */
const readBy = (filters: DealFilters): ("hours" | "votes")[] =>
  mapFilters<("hours" | "votes")[]>(filters, {
    category: () => [],
    q: (query) => readBy(readQuery(query).filters),
    onNow: () => ["hours"],
    day: () => ["hours"],
    maxPriceCents: () => [],
    needsCheck: () => ["votes"],
    hideAlcohol: () => [],
  }).flat();

/** In a wider view, comparing every listing's hours can cost more than answering. */
const WIDEST_COMPARED_DEGREES = 1;

/** For a row of `changes`. */
function touches({ bounds, filters, dealIds, hasPins }: Scope, { user, deviceId }: Viewer, now: Date) {
  const shown = intArrayParam(dealIds);
  const mattersInView = anyOf(
    readBy(filters).includes("votes") ? sql`true` : sql`deal_id is null`,
    hasPins && sql`was_confirmed_at < ${timeParam(after(now, -STALE_AFTER_MS))}`,
    dealIds.length > 0 && sql`deal_id = any(${shown})`,
  );
  return anyOf(
    sql`${inBox(bounds)} and ${mattersInView}`,
    sql`person_id = ${user?.id ?? deviceId}`,
    dealIds.length > 0 &&
      sql`person_id is not null and person_id in (select poster_id from deals where id = any(${shown}))`,
  );
}

/** Counted, since for `exists` PostgreSQL would scan the table in the hope of an early match. */
const hasAny = (rows: SQL) => sql`(select count(*) > 0 from ${rows})`;

const isBetween = (time: SQL, from: Date, to: Date) =>
  sql`${time} between ${timeParam(from)} and ${timeParam(to)}`;

const someExpired = (bounds: Bounds, then: Date, now: Date) =>
  hasAny(
    sql`listings where ${isBetween(sql`expires_at`, after(then, 1), now)} and ${conditionFence(inBox(bounds))}`,
  );

/** Whether some deal's last confirmation has reached this age. */
const someAged = (ageMs: number, bounds: Bounds, then: Date, now: Date) =>
  hasAny(sql`deals where ${isBetween(sql`last_confirmed_at`, after(then, -ageMs), after(now, -ageMs))}
    and ${conditionFence(sql`(select ${inBox(bounds)} from listings where deal_id = deals.id)`)}`);

function hoursTurned({ bounds, filters, hasPins }: Scope, then: Date, now: Date) {
  const minuteOf = (time: Date) => Math.floor(time.getTime() / MINUTE_MS);
  const filtersByHours = readBy(filters).includes("hours");
  if (minuteOf(then) === minuteOf(now) || !(hasPins || filtersByHours)) return false;
  if (!hasPins || degreesAcross(bounds) > WIDEST_COMPARED_DEGREES) return sql`true`;
  const differs = (test: (time: Date) => SQL) => sql`${test(then)} is distinct from ${test(now)}`;
  const turned = anyOf(differs(isOnNow), filtersByHours && differs((time) => passesFilters(filters, time)));
  const turnedIn = (inRange: SQL) =>
    sql`select from listings where ${inRange} and ${conditionFence(inBox(bounds), turned)}`;
  return hasAny(sql`${inEachCellRange(bounds, turnedIn)} turned`);
}

function hasChanged(scope: Scope, viewer: Viewer, { snapshot, time: then }: Moment, now: Date) {
  const { bounds, filters, hasPins } = scope;
  if (now < then) return sql`true`;
  return anyOf(
    hasChangedSince(snapshot, touches(scope, viewer, now)),
    someExpired(bounds, then, now),
    hasPins && someAged(STALE_AFTER_MS, bounds, then, now),
    readBy(filters).includes("votes") && someAged(CONFIRMATION_HOLDS_MS, bounds, then, now),
    hoursTurned(scope, then, now),
  );
}

/** Gives the present moment, and whether an answer that was right at an earlier one is certain to be right still. */
export async function checkFreshness(
  { db, clock }: { db: Db; clock: Clock },
  viewer: Viewer,
  last?: { scope: Scope; moment: Moment },
) {
  const time = clock.now();
  const changed = last ? hasChanged(last.scope, viewer, last.moment, time) : sql`true`;
  const { snapshot, isFresh } = onlyRow(
    await queryRows<{ snapshot: string; isFresh: boolean }>(
      db,
      sql`select ${CURRENT_SNAPSHOT} as snapshot, not ${changed} as "isFresh"`,
    ),
  );
  return { moment: { snapshot, time }, isFresh };
}
