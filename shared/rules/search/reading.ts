// Deals and searches are read the same way: into the things that they mention.
import { foldText, wordsIn } from "../text";
import { type Concept, conceptOf, respell, startsMenuWord } from "./lexicon";
import { REWORDINGS } from "./vocabulary";

/** A word, or a phrase of the vocabulary. */
export interface Mention {
  words: string[];
  concept?: Concept;
  /** How it was written, where that was a slip or a compound. */
  written?: string;
}

const DOTTED_INITIALS = /\b(?:[a-z]\.)+[a-z]\b\.?/g;
const JOINER = /^(?:and|n|[&'-])$/;

/** Folded, with "B.B.Q." as one word and each offer in its usual wording. */
export function reword(text: string): string {
  const plain = foldText(text).replace(DOTTED_INITIALS, (initials) => initials.replaceAll(".", ""));
  return REWORDINGS.reduce((reworded, [pattern, wording]) => reworded.replace(pattern, wording), plain);
}

/** The longest phrase that starts at a word, or else that word. */
function firstMention(words: Mention[], start: number): Mention[] {
  let longest = words.slice(start, start + 1);
  let phrase = "";
  for (let end = start; end < words.length; end++) {
    phrase += words[end]?.words.join("") ?? "";
    if (!startsMenuWord(phrase)) break;
    if (conceptOf(phrase)) longest = words.slice(start, end + 1);
  }
  return longest;
}

/** For reworded text. */
export function mentionsIn(text: string): Mention[] {
  const singles = wordsIn(text)
    .filter((word) => !JOINER.test(word))
    .flatMap((written) =>
      respell(written).map((word): Mention =>
        word === written ? { words: [word] } : { words: [word], written },
      ),
    );
  const mentions: Mention[] = [];
  for (let start = 0; start < singles.length;) {
    const parts = firstMention(singles, start);
    const words = parts.flatMap((part) => part.words);
    mentions.push({ ...parts[0], words, concept: conceptOf(words.join("")) });
    start += parts.length;
  }
  return mentions;
}
