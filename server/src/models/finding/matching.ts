import type { DealFilters } from "@student-deals/shared/contracts/finding";
import { MINUTES_PER_DAY } from "@student-deals/shared/rules/hours";
import { type SQL, sql } from "drizzle-orm";

import { allOf, moment } from "../../db/sql";
import { isVisible, type Viewer } from "../visibility";
import { hasWordsStarting } from "./words";

function isOnAt(now: Date): SQL {
  const wallClock = sql`(${moment(now)} at time zone time_zone)`;
  return sql`(on_minutes is null or on_minutes @> (date_part('dow', ${wallClock}) * ${MINUTES_PER_DAY}
    + floor(date_part('epoch', ${wallClock}::time) / 60))::int)`;
}

/** Tests a row of `listings`. */
export const passesFilters = ({ category, q, onNow }: DealFilters, now: Date) =>
  allOf(
    !!category?.length && sql`category in ${category}`,
    q ? hasWordsStarting(q) : null,
    onNow && isOnAt(now),
  );

/** The listings that the viewer can see and the filters let through, as a table. */
export const matchingListings = (viewer: Viewer, filters: DealFilters, now: Date) =>
  sql`(select * from listings where ${isVisible(viewer, now)} and ${passesFilters(filters, now)})`;
