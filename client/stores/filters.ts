import type { SectionOrder } from "@student-deals/shared/contracts/finding";
import { DEAL_CATEGORIES, type DealCategory } from "@student-deals/shared/rules/categories";
import type { DealFilters } from "@student-deals/shared/rules/filters";
import type { Radius } from "@student-deals/shared/rules/geo";
import { HOUR_MS } from "@student-deals/shared/rules/time";

import { persistedStore } from "./persistedStore";
import { usePreferences } from "./preferences";

interface Search {
  /** Used whole as the query and as the cache key, so a filter that is off is undefined. */
  filters: DealFilters;
  /** What is in the search field. It becomes `filters.q` once the typing pauses. */
  typed: string;
  /** Null until one is chosen; the default radius applies. */
  radius: Radius | null;
  order: SectionOrder;
}

export const NO_FILTERS: DealFilters = {};

const FRESH_SEARCH: Search = { filters: NO_FILTERS, typed: "", radius: null, order: "newest" };

/** A restart soon after keeps the radius and the order. The next day starts from the default radius again. */
const KEPT_FOR_MS = 12 * HOUR_MS;

export const useSearch = persistedStore("search", FRESH_SEARCH, {
  partialize: ({ radius, order }) => ({ radius, order, storedAt: Date.now() }),
  merge: (stored, current) => {
    const { storedAt = 0, ...kept } = (stored ?? {}) as Partial<Search> & { storedAt?: number };
    return Date.now() - storedAt < KEPT_FOR_MS ? { ...current, ...kept } : current;
  },
});

export const resetSearch = () => useSearch.setState(FRESH_SEARCH);

export const useDealFilters = () => useSearch(({ filters }) => filters);

export const useHasFilters = () =>
  useSearch(({ filters }) => Object.values(filters).some((value) => value !== undefined));

export function useRadius(): Radius {
  const defaultRadius = usePreferences((preferences) => preferences.defaultRadius);
  return useSearch(({ radius }) => radius) ?? defaultRadius;
}

export const chooseRadius = (radius: Radius) => useSearch.setState({ radius });

/** `undefined` switches the filter off. */
export function setFilter<Name extends keyof DealFilters>(name: Name, value: DealFilters[Name]): void {
  const { filters } = useSearch.getState();
  if (filters[name] !== value) useSearch.setState({ filters: { ...filters, [name]: value } });
}

export const clearFilters = () => useSearch.setState({ filters: NO_FILTERS, typed: "" });

export function clearSearchText(): void {
  useSearch.setState({ typed: "" });
  setFilter("q", undefined);
}

export function toggleCategory(toggled: DealCategory): void {
  const { category: before = [] } = useSearch.getState().filters;
  const after = DEAL_CATEGORIES.filter((category) => before.includes(category) !== (category === toggled));
  setFilter("category", after.length > 0 ? after : undefined);
}
