import { type DealFilters, type FilterName, mapFilters } from "@student-deals/shared/rules/filters";
import type { Radius } from "@student-deals/shared/rules/geo";
import { priceText } from "@student-deals/shared/rules/price";
import { DAY_NAMES } from "@student-deals/shared/rules/scheduleText";

import { categoryStyles } from "@/config";

import { pluralize } from "./countText";

export const dayText = (day: number | "today") => (day === "today" ? "Today" : (DAY_NAMES[day] ?? ""));

export const maxPriceText = (cents: number) => (cents === 0 ? "Free" : `Up to ${priceText(cents)}`);

/** The filters that are on, each named as its chip is. Hide alcohol is a setting, and is not among them. */
export function namedFilters(filters: DealFilters): { name: FilterName; label: string }[] {
  return mapFilters<{ name: FilterName; label: string }[]>(filters, {
    q: (query) => [{ name: "q", label: `“${query}”` }],
    category: (all) => [
      { name: "category", label: all.map((one) => categoryStyles[one].label).join(" or ") },
    ],
    onNow: () => [{ name: "onNow", label: "On now" }],
    day: (day) => [{ name: "day", label: dayText(day) }],
    maxPriceCents: (cents) => [{ name: "maxPriceCents", label: maxPriceText(cents) }],
    needsCheck: () => [{ name: "needsCheck", label: "Needs checking" }],
    hideAlcohol: () => [],
  }).flat();
}

export const filtersText = (filters: DealFilters) =>
  namedFilters(filters)
    .map(({ label }) => label)
    .join(" + ");

export function noDealsText({ radius, ...filters }: DealFilters & { radius: Radius }): string {
  const where = radius === "all" ? "anywhere" : `within ${pluralize(radius, "mile")}`;
  const asked = filtersText(filters);
  if (asked) return `Nothing matches ${asked} ${where}`;
  return radius === "all"
    ? "No deals anywhere yet — post one."
    : `No deals ${where} — widen radius or post one.`;
}
