import { foldText } from "./text";

const LOOKALIKE_LETTERS: Record<string, string> = {
  ...{ 0: "o", 1: "i", 3: "e", 4: "a", 5: "s", 7: "t", "@": "a", $: "s" },
  // Cyrillic and Greek.
  ...{ а: "a", е: "e", і: "i", м: "m", о: "o", с: "c", т: "t", α: "a", ε: "e", ι: "i", μ: "m", ο: "o" },
};

const RESERVED_ANYWHERE = /moderat(?:or|ion)|administrator|official|studentdeals|campuss?list/;
/** These are parts of ordinary names too, such as "Stafford" and "badminton". */
const RESERVED_WORD = /^(?:mods?|admins?|staff|support)$/;

/** Whether a display name would pass for the people who run the app. */
export function isReservedName(name: string): boolean {
  const plain = Array.from(foldText(name), (letter) => LOOKALIKE_LETTERS[letter] ?? letter).join("");
  const words = [plain, foldText(name)].flatMap((text) => text.split(/\P{L}+/u));
  return (
    RESERVED_ANYWHERE.test(plain.replace(/\P{L}/gu, "")) || words.some((word) => RESERVED_WORD.test(word))
  );
}
