// The shared rule splits text into words. PostgreSQL is handed them as they are, and only indexes and compares.
import { searchableWords, searchTerms } from "@student-deals/shared/rules/text";
import { type SQL, sql } from "drizzle-orm";

/** A lexeme holds under 2 KB, and a character takes up to four bytes. */
const MAX_WORD_LENGTH = 500;

const quote = (word: string) =>
  `'${Array.from(word).slice(0, MAX_WORD_LENGTH).join("").replace(/['\\]/g, "$&$&")}'`;

/** A `tsvector` literal. */
export const wordsOf = (text: string) => searchableWords(text).map(quote).join(" ");

/** Tests the column `words`. Null when the query holds nothing to look for. */
export function hasWordsStarting(query: string): SQL | null {
  const prefixes = searchTerms(query).map((term) => `${quote(term)}:*`);
  return prefixes.length > 0 ? sql`words @@ ${prefixes.join(" & ")}::tsquery` : null;
}
