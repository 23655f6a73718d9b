import { LOOKALIKES } from "./lookalikes";
import { dealTerms } from "./terms";
import { EXCLUSION, GENERAL, IGNORED, MENU, OTHER_WORDS, REWORDINGS } from "./vocabulary";

/** Between them, these go through every step of `dealTerms`. A new step needs a line here. */
const SAMPLES = [
  [
    "½ off smashburgers & B.B.Q. Wi-Fi, fried",
    "Buy one bowl, get one free. Excludes beer",
    "Wong's Pizza Palace",
  ],
  [
    "$2 PBRs, pints of ice cream, cider pints",
    "Expresso, okonomiyaki, root beer, 🌮",
    "The Blue Moon 서울김밥 寿司",
  ],
  ["10% off with ID", null, "Ben & Jerry’s Café Fatburger Chipotle"],
] as const;

/** Changes when the terms of deals do, so that stored ones are known to be out of date. */
export const searchEdition = () =>
  JSON.stringify([
    [MENU, GENERAL, OTHER_WORDS, IGNORED, LOOKALIKES, String(REWORDINGS), String(EXCLUSION)],
    SAMPLES.map(([title, description, name]) =>
      dealTerms({ title, description, category: "food", alsoCategory: "coffee", restaurant: { name } }),
    ),
  ]);
