import { PAGE_SIZES } from "@student-deals/shared/rules/limits";
import { type SQL, sql } from "drizzle-orm";
import * as z from "zod";

import { allOf, isoTime, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { badInput } from "../errors";
import { isSerial } from "./ids";

/** A row's place in its list: the value that it is ordered by, and an id that settles ties. */
export interface SortKey {
  rank: string;
  tiebreak: string;
}

export interface CursorFormat {
  isRank(text: string): boolean;
  isTiebreak(text: string): boolean;
}

// PostgreSQL has no year 0.
const instant = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

export const BY_TIME: CursorFormat = {
  isRank: (text) => instant.safeParse(text).success,
  isTiebreak: isSerial,
};

export function readCursor(cursor: string | undefined, form: CursorFormat): SortKey | null {
  if (!cursor) return null;
  const [rank = "", tiebreak = ""] = Buffer.from(cursor, "base64url").toString().split(" ");
  if (form.isRank(rank) && form.isTiebreak(tiebreak)) return { rank, tiebreak };
  throw badInput("cursor", "That cursor doesn't belong to this list. Start from the first page.");
}

/** Takes one row more than a page holds, which shows whether another page follows. */
export function cutPage<Row extends SortKey>(rows: Row[], size: number) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  const nextCursor = last ? Buffer.from(`${last.rank} ${last.tiebreak}`).toString("base64url") : null;
  return { rows: rows.slice(0, size), nextCursor };
}

export interface TimeOrderedList {
  /** One JSON value for each row. */
  item: SQL;
  from: SQL;
  where: SQL;
  time: SQL;
  id: SQL;
  isId?: (text: string) => boolean;
  oldestFirst?: boolean;
}

/** A page of any list that is ordered by time. */
export async function readPageByTime<Item>(db: Db, list: TimeOrderedList, cursor: string | undefined) {
  const { item, from, where, time, id, isId = isSerial, oldestFirst } = list;
  const last = readCursor(cursor, { ...BY_TIME, isTiebreak: isId });
  const [direction, beyond] = oldestFirst ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const found = await queryRows<SortKey & { item: Item }>(
    db,
    sql`select ${item} as item, ${isoTime(time)} as rank, ${id}::text as tiebreak
      from ${from}
      where ${allOf(where, last && sql`(${time}, ${id}) ${beyond} (${last.rank}::timestamptz, ${last.tiebreak})`)}
      order by ${time} ${direction}, ${id} ${direction}
      limit ${PAGE_SIZES.items + 1}`,
  );
  const { rows, nextCursor } = cutPage(found, PAGE_SIZES.items);
  return { items: rows.map((row) => row.item), nextCursor };
}
