import type { SectionOrder } from "@student-deals/shared/contracts/finding";
import { DEAL_CATEGORIES, type DealCategory } from "@student-deals/shared/rules/categories";
import type { Radius } from "@student-deals/shared/rules/geo";
import { create } from "zustand";

import { usePreferences } from "./preferences";

interface Filters {
  /** Null until one is chosen; the default radius applies. */
  radius: Radius | null;
  categories: DealCategory[];
  /** What is in the search field. It becomes `search` once the typing pauses. */
  typed: string;
  search: string;
  onNow: boolean;
  order: SectionOrder;
}

const UNFILTERED = { categories: [], typed: "", search: "", onNow: false };

export const useFilters = create<Filters>(() => ({ ...UNFILTERED, radius: null, order: "newest" }));

export function useRadius(): Radius {
  const defaultRadius = usePreferences((preferences) => preferences.defaultRadius);
  return useFilters(({ radius }) => radius) ?? defaultRadius;
}

export const chooseRadius = (radius: Radius) => useFilters.setState({ radius });

export const clearFilters = () => useFilters.setState(UNFILTERED);

export function toggleCategory(toggled: DealCategory): void {
  useFilters.setState(({ categories }) => ({
    categories: DEAL_CATEGORIES.filter(
      (category) => categories.includes(category) !== (category === toggled),
    ),
  }));
}
