// The rules of shared/rules/schedule.ts, as conditions on a row of `listings`.
import { MINUTES_PER_DAY, MINUTES_PER_WEEK, weekMinuteOf } from "@student-deals/shared/rules/hours";
import { NIGHT_END_MINUTE } from "@student-deals/shared/rules/schedule";
import { type SQL, sql } from "drizzle-orm";

import { inlineNumber } from "../../db/planner";
import { timeParam } from "../../db/sql";

const DAY = inlineNumber(MINUTES_PER_DAY);
const WEEK = inlineNumber(MINUTES_PER_WEEK);
const NIGHT_END = inlineNumber(NIGHT_END_MINUTE);

/** What the restaurant's clock shows, in minutes from 1970. */
const wallMinutes = (time: SQL) => sql`floor(date_part('epoch', (${time}) at time zone time_zone) / 60)`;

const minuteOfWeek = (now: Date) =>
  sql`((${wallMinutes(timeParam(now))}::int + ${inlineNumber(weekMinuteOf(0))}) % ${WEEK})`;

/** How many minutes, from this one on, begin before the deal ends. A week stands for any more than that. */
const minutesLeft = (
  now: Date,
) => sql`case when expires_at is null then ${WEEK} else least(${WEEK}, 1 + greatest(0,
  ${wallMinutes(sql`expires_at - interval '1 millisecond'`)} - ${wallMinutes(timeParam(now))}))::int end`;

/** Whether any of these minutes of the week comes within so many from now. The second range is the week's wrap. */
const comesWithin = (starts: SQL, minutes: SQL, now: Date) => sql`(
  select ${starts} && int4multirange(int4range(first, first + length), int4range(first - ${WEEK}, first + length - ${WEEK}))
  from (values (${minuteOfWeek(now)}, ${minutes})) ahead(first, length))`;

export const isOnNow = (now: Date) => sql`(on_minutes is null or on_minutes @> ${minuteOfWeek(now)})`;

export function matchesDay(day: number | "today", now: Date): SQL {
  if (day === "today") {
    const untilNightEnds = sql`${DAY} - (${minuteOfWeek(now)} + ${DAY} - ${NIGHT_END}) % ${DAY}`;
    const minutes = sql`least(${minutesLeft(now)}, ${untilNightEnds})`;
    return sql`(${isOnNow(now)} or ${comesWithin(sql`start_minutes`, minutes, now)})`;
  }
  const midnight = sql`${day * MINUTES_PER_DAY}::int`;
  const starts = sql`(start_minutes * int4multirange(int4range(${midnight}, ${midnight} + ${DAY})))`;
  const isThatDay = sql`(${minuteOfWeek(now)} + ${WEEK} - ${midnight}) % ${WEEK} < ${DAY} + ${NIGHT_END}`;
  return sql`(not isempty${starts} and (expires_at is null
    or ${comesWithin(starts, minutesLeft(now), now)} or ${isThatDay} and ${isOnNow(now)}))`;
}
