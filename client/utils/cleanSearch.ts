import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";

/** Whatever was typed or pasted, as a search that the server accepts. */
export const cleanSearch = (typed: string) =>
  typed
    .normalize("NFC")
    .slice(0, TEXT_LIMITS.search.max)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim();
