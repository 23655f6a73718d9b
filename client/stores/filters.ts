import type { SectionOrder } from "@student-deals/shared/contracts/finding";
import { DEAL_CATEGORIES, type DealCategory } from "@student-deals/shared/rules/categories";
import type { DealFilters, FilterName } from "@student-deals/shared/rules/filters";
import type { Radius } from "@student-deals/shared/rules/geo";
import { type QueryChip, readQuery, withoutChips } from "@student-deals/shared/rules/search/query";
import { HOUR_MS } from "@student-deals/shared/rules/time";
import { useMemo } from "react";
import { create } from "zustand";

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

/** The shorter search that is shown while the one asked for finds nothing. */
const usePartial = create<{ asked?: string; shown?: string }>(() => ({}));

export const showPartialMatch = (asked?: string, shown?: string) => usePartial.setState({ asked, shown });

/** The filters as the student set them, with Hide alcohol, so that the server leaves out what the device does. */
export function useAskedFilters(): DealFilters {
  const filters = useSearch((search) => search.filters);
  const hideAlcohol = usePreferences((preferences) => preferences.hideAlcohol);
  return useMemo(() => (hideAlcohol ? { ...filters, hideAlcohol } : filters), [filters, hideAlcohol]);
}

/** The filters that results are found by. */
export function useDealFilters(): DealFilters {
  const filters = useAskedFilters();
  const q = usePartial(({ asked, shown }) => (asked === filters.q ? shown : undefined));
  return useMemo(() => (q ? { ...filters, q } : filters), [filters, q]);
}

/** The weekday that the When chip or the search names. */
export function useAskedDay(): number | undefined {
  const { q = "", day = readQuery(q).filters.day } = useDealFilters();
  return day === "today" ? undefined : day;
}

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

export const removeFilter = (name: FilterName) =>
  name === "q" ? clearSearchText() : setFilter(name, undefined);

/** Takes a day or a price out of the search field. */
export function removeTypedChip(chip: QueryChip): void {
  const typed = withoutChips(useSearch.getState().filters.q ?? "", [chip]);
  useSearch.setState({ typed });
  setFilter("q", typed || undefined);
}

export type When = "now" | NonNullable<DealFilters["day"]>;

/** `undefined` is any time. */
export function chooseWhen(when: When | undefined): void {
  setFilter("onNow", when === "now" || undefined);
  setFilter("day", when === "now" ? undefined : when);
}

export function setHideAlcohol(hideAlcohol: boolean): void {
  usePreferences.setState({ hideAlcohol });
  // Its chip goes away, so it must not be left on.
  if (hideAlcohol && useSearch.getState().filters.category?.includes("alcohol")) toggleCategory("alcohol");
}

export function toggleCategory(toggled: DealCategory): void {
  const { category: before = [] } = useSearch.getState().filters;
  const after = DEAL_CATEGORIES.filter((category) => before.includes(category) !== (category === toggled));
  setFilter("category", after.length > 0 ? after : undefined);
}
