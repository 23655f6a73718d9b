// The shared rule splits text into words. PostgreSQL is handed them as they are, and only indexes and compares.
import { searchableWords, searchTerms } from "@student-deals/shared/rules/text";
import { type SQL, sql } from "drizzle-orm";

import { inlineNumber } from "../../db/planner";
import { queryRows } from "../../db/sql";
import type { Db } from "../../db/types";

/** A lexeme holds under 2 KB, and a character takes up to four bytes. */
const MAX_WORD_LENGTH = 500;
const SAMPLE_ROWS = 2000;
/** A search is rare when the sample holds fewer matches than this: about 2,500 in all, at a million deals. */
const RARE_BELOW = { listings: 5, restaurants: 20 };
/** Scanning this many listings costs about half of fetching a common word from the index, at a million deals. */
export const LONGEST_SCAN = 30_000;

const quote = (word: string) =>
  `'${Array.from(word).slice(0, MAX_WORD_LENGTH).join("").replace(/['\\]/g, "$&$&")}'`;

/** A `tsvector` literal. */
export const wordsOf = (text: string) => searchableWords(text).map(quote).join(" ");

/** Tests the column `words` for every term, or for some. Null when the query holds nothing to look for. */
export function hasWordsStarting(query = "", wanted: "every" | "some" = "every"): SQL | null {
  const prefixes = searchTerms(query).map((term) => `${quote(term)}:*`);
  const operator = wanted === "every" ? " & " : " | ";
  return prefixes.length > 0 ? sql`words @@ ${prefixes.join(operator)}::tsquery` : null;
}

/**
 * Samples a table to choose between the word index and a scan in page order. The index suits rare words, but would
 * fetch a common one from the whole country, where a scan soon fills a page. The planner cannot tell them apart.
 */
export async function areRare(db: Db, table: keyof typeof RARE_BELOW, isMatch: SQL) {
  const matches = await queryRows(
    db,
    sql`select from (select * from ${sql.identifier(table)} limit ${inlineNumber(SAMPLE_ROWS)}) sample
      where ${isMatch} limit ${inlineNumber(RARE_BELOW[table])}`,
  );
  return matches.length < RARE_BELOW[table];
}
