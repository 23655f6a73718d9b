import { DEAL_CATEGORIES, type DealCategory } from "@student-deals/shared/rules/categories";
import { itemsAmong } from "@student-deals/shared/rules/menuItems";
import { wordsIn } from "@student-deals/shared/rules/text";

import { CellError } from "./problems";

export interface Categories {
  category: DealCategory;
  alsoCategory: DealCategory | null;
}

const OTHER_NAMES: Record<string, DealCategory[]> = {
  bar: ["alcohol"],
  cafe: ["coffee"],
  meal: ["food"],
  market: ["grocery"],
  misc: ["other"],
  entertainment: ["other"],
  "happy hour": ["alcohol", "food"],
};

const JOINT = /[,;/&+|\n]|\b(?:and|with)\b/i;

function namedIn(text: string): DealCategory[] {
  const items = text.split(JOINT).flatMap((part) => itemsAmong(wordsIn(part)).slice(-1));
  return [...new Set(items.map(({ category }) => category))];
}

function categoriesOf(name: string): DealCategory[] {
  const plain = wordsIn(name).join(" ").replace(/s$/, "");
  const exact = DEAL_CATEGORIES.filter((category) => [plain, `${plain}s`].includes(category));
  const found =
    exact.length > 0 ? exact : Object.hasOwn(OTHER_NAMES, plain) ? OTHER_NAMES[plain] : namedIn(name);
  if (!found?.length) throw new CellError(`is no category. Choose from ${DEAL_CATEGORIES.join(", ")}.`);
  return found;
}

/** Up to two categories, by their names or by things in them: "Alcohol, Food", "beer & pizza". */
export function readCategories(cell: string): DealCategory[] {
  const names = cell.split(JOINT).filter((name) => name.trim());
  const categories = [...new Set(names.flatMap(categoriesOf))];
  if (categories.length > 2) throw new CellError("names more than two categories.");
  return categories;
}

/**
 * What a row leaves blank is read from its title, so that Hide alcohol works on a bare list.
 * Lists also file beer under "Drinks", which here means those without alcohol.
 */
export function settleCategories(given: DealCategory[], title: string): Categories {
  const named = namedIn(title);
  const isOnlyAlcohol = named.includes("alcohol") && !named.includes("drinks") && !given.includes("alcohol");
  const besides = named.find((one) => one !== "alcohol" && one !== "drinks");
  const guessed = named.includes("alcohol")
    ? named.filter((one) => one === "alcohol" || one === besides)
    : named.slice(0, 1);
  const [category = "food", alsoCategory = null] =
    given.length > 0 ? given.map((one) => (one === "drinks" && isOnlyAlcohol ? "alcohol" : one)) : guessed;
  return { category, alsoCategory };
}
