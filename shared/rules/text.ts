// Letters whose stroke or ligature Unicode does not count as an accent, and typographic quotes.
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
  "´": "'",
  "`": "'",
  "“": '"',
  "”": '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

/** Drops case and accents. Marks that carry meaning, such as Hindi vowel signs, stay. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Cf}|\ufe0f/gu, "")
    .normalize("NFC");
}

/** Equal for two names that differ only in case, accents, spacing, punctuation or `&`/`and`. */
export function nameKey(name: string): string {
  const unspaced = foldText(name).replaceAll("&", "and").replace(/\s/g, "");
  return unspaced.replace(/\p{P}/gu, "") || unspaced;
}

// Chinese characters are written without spaces, so each one starts a word.
const WORD_OR_SYMBOL = /(?:(?![\u3400-\u9fff])[\p{L}\p{N}\p{M}])+|\S/gu;
const SENTENCE_MARK = /^[.,;:!?()/–—-]$/;

/** The words that a text can be found by. Each symbol is a word of its own, and "Joe's" is "joes". */
export function searchableWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/([\p{L}\p{N}])'(?=\p{L})/gu, "$1")
      .match(WORD_OR_SYMBOL) ?? []
  );
}

/** What a search asks for: a deal matches when each term starts one of its searchable words. */
export function searchTerms(query: string): string[] {
  // The apostrophe of a half-typed "Joe's" is not a term.
  const words = [...new Set(searchableWords(query.replace(/(\p{L})['’]$/u, "$1")))];
  const meaningful = words.filter((word) => !SENTENCE_MARK.test(word));
  return meaningful.length > 0 ? meaningful : words;
}

export function matchesSearch(text: string, query: string): boolean {
  const words = searchableWords(text);
  return searchTerms(query).every((term) => words.some((word) => word.startsWith(term)));
}
