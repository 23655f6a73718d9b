// When nothing matches a whole search, the most of it that does.
import { isOnMenu } from "./lexicon";
import { type Need, needsOf } from "./needs";
import { readQuery } from "./query";

/** Keeps the searches to try at 15 or fewer. */
const MAX_PARTS = 4;

/** A dish matters most, and of two the later ("chicken tacos"). A day or a price is given up first. */
const weightOf = ({ concept }: Need, at: number) => (!concept ? 2 : isOnMenu(concept) ? 8 : 3) + at / 100;
const CHIP_WEIGHT = 1;

const subsetsOf = <Item>(items: Item[]) =>
  items.reduce<Item[][]>((subsets, item) => subsets.flatMap((subset) => [subset, [...subset, item]]), [[]]);

const totalWeight = (parts: { weight: number }[]) => parts.reduce((sum, { weight }) => sum + weight, 0);

/** The search with some of it left out, best first. Each keeps a word, since "under $5" is no answer to "pho under $5". */
export function shorterQueries(query: string): string[] {
  const { words, chips } = readQuery(query);
  const parts = [
    ...needsOf(words).map((need, at) => ({
      text: need.text,
      weight: weightOf(need, at),
      isWord: /\p{L}{2}|[^\0-\u024f]/u.test(need.text),
    })),
    ...chips.map(({ text }) => ({ text, weight: CHIP_WEIGHT, isWord: false })),
  ];
  const weightiest = [...parts].sort((first, second) => second.weight - first.weight).slice(0, MAX_PARTS);
  return subsetsOf(parts.filter((part) => weightiest.includes(part)))
    .filter((kept) => kept.length < parts.length && kept.some(({ isWord }) => isWord))
    .sort((first, second) => totalWeight(second) - totalWeight(first))
    .map((kept) => kept.map(({ text }) => text).join(" "));
}
