// The rule as the device runs it, over every deal that it holds at each keystroke.
import { memoized } from "./memoized";
import { needsOf } from "./needs";
import { dealTerms, type SearchableDeal } from "./terms";

const termLines = new WeakMap<SearchableDeal, string>();

/** One term a line, so that both a term and the start of one are found by a plain text search. */
function termLinesOf(deal: SearchableDeal): string {
  const lines = termLines.get(deal) ?? `\n${dealTerms(deal).join("\n")}\n`;
  termLines.set(deal, lines);
  return lines;
}

const soughtLines = memoized((words) =>
  needsOf(words).map(({ terms, starts }) => [
    ...terms.map((term) => `\n${term}\n`),
    ...starts.map((start) => `\n${start}`),
  ]),
);

/** `words` is what `readQuery` leaves of a search. */
export function matchesWords(deal: SearchableDeal, words: string): boolean {
  return soughtLines(words).every((sought) => sought.some((line) => termLinesOf(deal).includes(line)));
}
