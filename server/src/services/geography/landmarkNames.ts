import { placeWords } from "./placeNames";
import { shortWords } from "./streetNames";

const SMALL_WORDS = new Set(["the", "of", "at", "and", "for", "in"]);
const GENERIC_WORDS = new Set([...SMALL_WORDS, "university", "college", "hall", "building"]);

/** Equal for two ways to write one name: "Cal Poly" and "CalPoly", "4th St" and "Fourth Street". */
export const landmarkKey = (name: string) => shortWords(name).join("");

/** "Rice" for Rice University, and "Soda" for Soda Hall. */
export const bareName = (name: string) =>
  placeWords(name)
    .filter((word) => !GENERIC_WORDS.has(word))
    .join(" ");

/** "University of California, Los Angeles" gives "ucla", "u of c l a" and "uc los angeles", among others. */
export function initialsOf(name: string): string[] {
  const all = placeWords(name.replace(/^the /i, ""));
  const words = all.filter((word) => !SMALL_WORDS.has(word));
  if (words.length < 2) return [];
  const initials = (some: string[]) => some.map((word) => Array.from(word)[0]).join("");
  const partly = words.slice(2).map((_, at) => [initials(words.slice(0, at + 2)), ...words.slice(at + 2)]);
  const spoken = all.map((word) => (SMALL_WORDS.has(word) ? word : initials([word])));
  return [initials(words), spoken.join(" "), ...partly.map((parts) => parts.join(" "))];
}

const UNIT = /(?:\b(?:suite|ste|unit|apt|floor|room|rm)\b\.?|#)\s*(?:\d[\w-]*|[a-z]\d*)\b/gi;
const POSTAL_TAIL = /(?<=\p{L}[\s,.]*)(?:\s\d{5}(?:-\d{4})?)?(?:[\s,]+(?:usa?|united states))?\s*$/iu;

/** Splits what was typed into a name and the campus or town after its comma. A unit, state and ZIP code go. */
export function readLandmarkQuery(text: string) {
  // Only from an address, as a hall may be called Unit 1.
  const parts = (/^\s*\d/.test(text) ? text.replace(UNIT, "") : text).replace(POSTAL_TAIL, "").split(",");
  const [name = "", locality = ""] = parts.map((part) => part.trim()).filter(Boolean);
  const [, number, street] = /^(\d{1,8})[a-z]?(?:-\d+)?\s+(.*\p{L}.*)/iu.exec(name) ?? [];
  return { name, locality, address: street ? { number: Number(number), street } : null };
}
