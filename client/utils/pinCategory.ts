import type { Pin } from "@student-deals/shared/contracts/finding";
import type { DealFilters } from "@student-deals/shared/rules/filters";

/** A deal of two categories shows the icon of the one asked for, so that Food brings no wine glasses. */
export function withAskedCategory(pin: Pin, { category: asked, hideAlcohol }: DealFilters): Pin {
  const { category, alsoCategory } = pin;
  const isUnwanted = (asked && !asked.includes(category)) || (hideAlcohol && category === "alcohol");
  return isUnwanted && alsoCategory ? { ...pin, category: alsoCategory, alsoCategory: category } : pin;
}
