import type { DealCategory } from "./categories";
import { conceptOf, withAncestors } from "./search/lexicon";
import { memoized } from "./search/memoized";
import { foldText } from "./text";

/** A thing to eat or drink that a title names. */
export interface MenuItem {
  category: DealCategory;
  /** Whether it is a kind, as "beer" is and a brand of it is not. */
  isKind: boolean;
  /** Which words name it, `end` excluded. */
  start: number;
  end: number;
}

/** The narrowest first, since beer is a drink too. */
const CATEGORIES: DealCategory[] = ["alcohol", "coffee", "dessert", "drinks", "grocery", "food"];
// Search keeps these out of its Food, but a deal that names one is food.
const MEALS = /^(?:lunch|brunch|dinner|bowl|combo|curry|rice)$/;
const LONGEST_NAME = 3;

const plainForm = memoized((word) => foldText(word).replace(/[^\p{L}\p{N}]/gu, ""));

const meaningOf = (isAlone: boolean) =>
  memoized((name) => {
    const concept = conceptOf(name);
    if (!concept) return undefined;
    const names = withAncestors(concept, isAlone).map((one) => (MEALS.test(one.name) ? "food" : one.name));
    const category = CATEGORIES.find((one) => names.includes(one));
    return category && { category, isKind: concept.heads !== undefined };
  });
const [surely, whenAlone] = [meaningOf(false), meaningOf(true)];

function findItems(words: string[], meaning: typeof surely): MenuItem[] {
  const items: MenuItem[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(start + LONGEST_NAME, words.length); end > start; end--) {
      const found = words[start] && words[end - 1] && meaning(words.slice(start, end).join(""));
      if (!found) continue;
      items.push({ ...found, start, end });
      start = end - 1;
    }
  }
  return items;
}

/** The items among these words, in order. Words such as "bottles" count only where nothing else is named. */
export function itemsAmong(words: string[]): MenuItem[] {
  const plain = words.map(plainForm);
  const items = findItems(plain, surely);
  return items.length > 0 ? items : findItems(plain, whenAlone);
}
