// The filters of shared/rules/filters.ts, as conditions on a row of `listings`.
import { type DealFilters, mapFilters } from "@student-deals/shared/rules/filters";
import { MINUTES_PER_DAY } from "@student-deals/shared/rules/hours";
import { readQuery } from "@student-deals/shared/rules/search/query";
import { type SQL, sql } from "drizzle-orm";

import { allOf, timeParam } from "../../db/sql";
import { hasSearchWords } from "./words";

function isOnAt(now: Date): SQL {
  const wallClock = sql`(${timeParam(now)} at time zone time_zone)`;
  return sql`(on_minutes is null or on_minutes @> (date_part('dow', ${wallClock}) * ${MINUTES_PER_DAY}
    + floor(date_part('epoch', ${wallClock}::time) / 60))::int)`;
}

export const passesFilters = (filters: DealFilters, now: Date): SQL =>
  allOf(
    ...mapFilters(filters, {
      category: (categories) => sql`category = any(${`{${categories.join()}}`}::deal_category[])`,
      q: (query) => allOf(passesFilters(readQuery(query).filters, now), hasSearchWords(query)),
      onNow: () => isOnAt(now),
    }),
  );
