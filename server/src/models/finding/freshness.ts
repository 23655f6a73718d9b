// Tells whether an answer may have changed, by a write or by the clock, for far less than answering again costs.
import { type DealFilters, mapFilters } from "@student-deals/shared/rules/filters";
import type { Bounds } from "@student-deals/shared/rules/geo";
import { readQuery } from "@student-deals/shared/rules/search/query";
import { CONFIRMATION_HOLDS_MS, STALE_AFTER_MS } from "@student-deals/shared/rules/status";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { conditionFence } from "../../db/planner";
import { anyOf, intArrayParam, onlyRow, queryRows, timeParam } from "../../db/sql";
import { after } from "../../services/clock";
import { CURRENT_SNAPSHOT, hasChangedSince } from "../changes";
import type { Viewer } from "../visibility";
import { cellRangesIn, inEachCellRange } from "./cells";
import { passesFilters } from "./filters";
import { degreesAcross, inBox } from "./geometry";
import type { Moment, Reading, Scope } from "./pollScope";

/** The filters that a deal can come to pass or fail as its hours begin or end, each by itself. */
const filtersOnHours = (filters: DealFilters): DealFilters[] =>
  mapFilters<DealFilters[]>(filters, {
    category: () => [],
    q: (query) => filtersOnHours(readQuery(query).filters),
    onNow: (onNow) => [{ onNow }],
    day: (day) => [{ day }],
    maxPriceCents: () => [],
    // It reads votes and their age, which `hasChanged` follows.
    needsCheck: () => [],
    hideAlcohol: () => [],
  }).flat();

/** A failover can undo writes and leave no trace in the log, so no answer is trusted for longer. */
const LONGEST_TRUSTED_MS = 10 * MINUTE_MS;

/** In a wider view, comparing every listing's hours can cost more than answering. */
const WIDEST_COMPARED_DEGREES = 1;

const minuteOf = (time: Date) => Math.floor(time.getTime() / MINUTE_MS);

/** For a row of `changes`. */
function touches({ bounds, filters, dealIds, hasPins }: Scope, { user, deviceId }: Viewer, now: Date) {
  const shown = intArrayParam(dealIds);
  const mattersInView = anyOf(
    filters.needsCheck ? sql`true` : sql`deal_id is null`,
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

/** It is the same for every viewer of these cells. A listing that changes meanwhile is in the log. */
async function hoursTurned(
  { db, pollMemory }: Context,
  { bounds, filters, hasPins }: Scope,
  then: Date,
  now: Date,
) {
  const [from, to] = [minuteOf(then), minuteOf(now)];
  const tests = [...filtersOnHours(filters), ...(hasPins ? [{ onNow: true }] : [])];
  if (from === to || tests.length === 0) return false;
  if (degreesAcross(bounds) > WIDEST_COMPARED_DEGREES) return true;

  async function compare() {
    const turned = tests.map(
      (test) => sql`${passesFilters(test, then)} is distinct from ${passesFilters(test, now)}`,
    );
    const turnedIn = (inRange: SQL) =>
      sql`select from listings where ${inRange} and ${conditionFence(anyOf(...turned))}`;
    return (
      (await queryRows(db, sql`select from ${inEachCellRange(bounds, turnedIn)} turned limit 1`)).length > 0
    );
  }
  return pollMemory.hoursTurned.forceFetch(JSON.stringify([cellRangesIn(bounds), tests, from, to]), {
    context: compare,
  });
}

async function hasChanged(context: Context, viewer: Viewer, { scope, readAt, moment }: Reading, now: Date) {
  const [{ bounds, filters, hasPins }, { snapshot, time: then }] = [scope, moment];
  if (now < then || now > after(readAt, LONGEST_TRUSTED_MS)) return sql`true`;
  if (await hoursTurned(context, scope, then, now)) return sql`true`;
  return anyOf(
    hasChangedSince(snapshot, touches(scope, viewer, now)),
    someExpired(bounds, then, now),
    hasPins && someAged(STALE_AFTER_MS, bounds, then, now),
    filters.needsCheck && someAged(CONFIRMATION_HOLDS_MS, bounds, then, now),
  );
}

/** Gives the present moment, and whether an answer that was right at an earlier one is certain to be right still. */
export async function checkFreshness(
  context: Context,
  viewer: Viewer,
  last?: Reading,
): Promise<{ moment: Moment; isFresh: boolean }> {
  const time = context.clock.now();
  const changed = last ? await hasChanged(context, viewer, last, time) : sql`true`;
  const { snapshot, isFresh } = onlyRow(
    await queryRows<{ snapshot: string; isFresh: boolean }>(
      context.db,
      sql`select ${CURRENT_SNAPSHOT} as snapshot, not ${changed} as "isFresh"`,
    ),
  );
  // A snapshot from the next minute could hold a listing that the shared comparison of hours has missed.
  if (minuteOf(context.clock.now()) !== minuteOf(time)) return checkFreshness(context, viewer, last);
  return { moment: { snapshot, time }, isFresh };
}
