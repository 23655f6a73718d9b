// The shared rules turn text into words and terms. PostgreSQL is handed them as they are, and only indexes and compares.
import { needsOf } from "@student-deals/shared/rules/search/needs";
import { readQuery } from "@student-deals/shared/rules/search/query";
import { searchableWords, searchTerms } from "@student-deals/shared/rules/text";
import { type SQL, sql } from "drizzle-orm";

import { inlineNumber } from "../../db/planner";
import { queryRows } from "../../db/sql";
import type { Db } from "../../db/types";

/** A lexeme holds under 2 KB, and a character takes up to four bytes. */
const MAX_WORD_LENGTH = 500;
const SAMPLE_ROWS = 2000;
/** A search is rare when the sample holds fewer matches than this: about 1,500 in all, at a million deals. */
const RARE_BELOW = { listings: 3, restaurants: 20 };
/** Scanning this many listings costs about half of fetching a common word from the index, at a million deals. */
export const LONGEST_SCAN = 30_000;

export const quote = (word: string) =>
  `'${Array.from(word).slice(0, MAX_WORD_LENGTH).join("").replace(/['\\]/g, "$&$&")}'`;
const startingWith = (start: string) => `${quote(start)}:*`;

/** Tests the column `words` for all the parts. Null when there is nothing to look for. */
const wordsMatch = (parts: string[]) =>
  parts.length > 0 ? sql`words @@ ${parts.join(" & ")}::tsquery` : null;

/** PostgreSQL refuses an empty word, which is what a lone accent folds to. */
export const toTsvector = (words: string[]) => words.filter(Boolean).map(quote).join(" ");

/** What autocomplete finds a restaurant by. */
export const wordsOf = (name: string) => toTsvector(searchableWords(name));

/** For a row of `restaurants`. */
export const hasWordsStarting = (query: string) => wordsMatch(searchTerms(query).map(startingWith));

export const hasSomeWordStarting = (starts: string[]) =>
  wordsMatch([starts.map(startingWith).join(" | ")].filter(Boolean));

const needsIn = (query = "") => needsOf(readQuery(query).words);

export const isOneWord = (query?: string) => needsIn(query).length === 1;

/** For a row of `listings`. The days and prices of a search are filters, and not among its words. */
export const hasSearchWords = (query?: string) =>
  wordsMatch(
    needsIn(query).map(
      ({ terms, starts }) => `(${[...terms.map(quote), ...starts.map(startingWith)].join(" | ")})`,
    ),
  );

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
