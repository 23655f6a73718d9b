// PostgreSQL never shrinks an index, and lists step through the pages that deleted listings left nearly empty.
import { sql } from "drizzle-orm";

import { onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";

/** The primary key stands for all the indexes. When compact it takes 22 bytes a row. */
const SPARSE_BYTES_PER_ROW = 64;
const SMALL_INDEX_BYTES = 32 * 1024;

/** Rebuilds the indexes of `listings` once most of their space is empty. Reads and writes go on meanwhile. */
export async function compactListingIndexes(db: Db) {
  const { isSparse, isUnderWay, leftovers } = onlyRow(
    await queryRows<{ isSparse: boolean; isUnderWay: boolean; leftovers: string[] }>(
      db,
      sql`select pg_relation_size('listings_pkey')
            > ${SMALL_INDEX_BYTES} + ${SPARSE_BYTES_PER_ROW} * (select count(*) from listings) as "isSparse",
          exists (select from pg_stat_progress_create_index where datname = current_database()) as "isUnderWay",
          array(select relname::text from pg_index join pg_class on pg_class.oid = indexrelid
            where indrelid = 'listings'::regclass and not indisvalid) as leftovers`,
    ),
  );
  if (isUnderWay) return;
  // A rebuild that was cut short leaves its copies behind.
  for (const name of leftovers)
    await db.execute(sql`drop index concurrently if exists ${sql.identifier(name)}`);
  if (!isSparse) return;
  await db.execute(sql`reindex table concurrently listings`);
  await db.execute(sql`vacuum analyze listings`);
}
