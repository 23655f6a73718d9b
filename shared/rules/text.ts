// Letters whose stroke or ligature Unicode does not count as an accent, typographic quotes and trade marks.
const PLAIN_FORMS: Record<string, string> = {
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "‘": "'",
  "’": "'",
  ʻ: "'",
  ʼ: "'",
  "´": "'",
  "`": "'",
  "“": '"',
  "”": '"',
  "™": "",
  "℠": "",
  "®": "",
  "©": "",
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");
/** Most text. It skips the normalizing, which is slow on phones. */
const PLAIN_ASCII = /^[\n -_a-~]*$/;

/** Drops case, accents and the optional vowel points of Hebrew and Arabic. Marks such as Hindi's stay. */
export function foldText(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652]|\p{Cf}|\ufe0f/gu, "")
    .normalize("NFC");
}

/** Equal for two names that differ only in case, accents, spacing, punctuation or `&`/`and`. */
export function nameKey(name: string): string {
  const unspaced = foldText(name).replace(/[&+]/g, "and").replace(/\s/g, "");
  return unspaced.replace(/[\p{P}|~]/gu, "") || unspaced;
}

// Chinese and Japanese have no spaces, so each Chinese character starts a word, as does a run of katakana.
const WORD_OR_SYMBOL = /[\u30a1-\u30fa\u30fc]+|(?:(?![\u30a1-\u30fa\u3400-\u9fff])[\p{L}\p{N}\p{M}])+|\S/gu;
const HYPHENATED = /\p{L}+(?:-\p{L}+)+/gu;
const FILLER = /^(?:[.,;:!?()/\u2013\u2014&-]|and)$/;

/** Each symbol is a word of its own, and "Joe's" is "joes". */
export function wordsIn(text: string): string[] {
  return (
    foldText(text)
      .replace(/([\p{L}\p{N}])'(?=\p{L})/gu, "$1")
      .match(WORD_OR_SYMBOL) ?? []
  );
}

/** The words that a text can be found by. "Wi-Fi" is also "wifi". */
export function searchableWords(text: string): string[] {
  const joined = text.match(HYPHENATED)?.join(" ").replaceAll("-", "") ?? "";
  return wordsIn(`${text} ${joined}`);
}

/** What autocomplete asks for: a name matches when each term starts one of its searchable words. */
export function searchTerms(query: string): string[] {
  // The apostrophe of a half-typed "Joe's" is not a term.
  const words = [...new Set(wordsIn(query.replace(/(\p{L})['\u2019]$/u, "$1")))];
  const meaningful = words.filter((word) => !FILLER.test(word));
  return meaningful.length > 0 ? meaningful : words;
}

export function matchesSearch(text: string, query: string): boolean {
  const words = searchableWords(text);
  return searchTerms(query).every((term) => words.some((word) => word.startsWith(term)));
}
