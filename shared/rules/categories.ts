export const DEAL_CATEGORIES = [
  "food",
  "coffee",
  "dessert",
  "drinks",
  "alcohol",
  "grocery",
  "other",
] as const;
export type DealCategory = (typeof DEAL_CATEGORIES)[number];

export const isOnlyAlcohol = (deal: { category: DealCategory; alsoCategory: DealCategory | null }) =>
  deal.category === "alcohol" && deal.alsoCategory === null;
