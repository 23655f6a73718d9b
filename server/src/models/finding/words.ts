// The shared rule splits text into words. PostgreSQL is handed them as they are, and only indexes and compares.
import { searchableWords, searchTerms } from "@student-deals/shared/rules/text";
import { type SQL, sql } from "drizzle-orm";

import { inlineNumber, queryRows } from "../../db/sql";
import type { Db } from "../../db/types";

/** A lexeme holds under 2 KB, and a character takes up to four bytes. */
const MAX_WORD_LENGTH = 500;
const SAMPLE_ROWS = 2000;
/** A search is rare when the sample holds fewer matches than this: about 2,500 in all, at a million deals. */
const RARE_BELOW = { listings: 5, restaurants: 20 };
/** Walking this many listings costs about half of fetching a common word from the index, at a million deals. */
export const LONGEST_WALK = 30_000;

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

/** The same for a row of `listings`. Its words are fetched only if the index's filter of them lets it through. */
export function listingHasWords(query = ""): SQL | null {
  const hasWords = hasWordsStarting(query);
  if (!hasWords) return null;
  const terms = searchTerms(query).map(quote).join(" ");
  return sql`(bit_count((select word_starts(${terms}::tsvector)) & ~ listings.word_starts) = 0
    and (select ${hasWords} from listings whole where whole.deal_id = listings.deal_id))`;
}

/**
 * Rare words are best fetched from their index. Common ones are not, since it would fetch them from the whole
 * country, while a walk through the wanted order soon meets enough. The planner cannot tell the two apart.
 */
export async function areRare(db: Db, table: keyof typeof RARE_BELOW, isMatch: SQL) {
  const matches = await queryRows(
    db,
    sql`select from (select * from ${sql.identifier(table)} limit ${inlineNumber(SAMPLE_ROWS)}) sample
      where ${isMatch} limit ${inlineNumber(RARE_BELOW[table])}`,
  );
  return matches.length < RARE_BELOW[table];
}
