import { type DealCategory, isOnlyAlcohol } from "./categories";
import { isOnNow, matchesDay, type Schedule } from "./schedule";
import { matchesWords } from "./search/match";
import { readQuery } from "./search/query";
import { needsCheck, type VouchedDeal } from "./status";

/** Every way to narrow deals. The query, the SQL, the offline rule and the filter bar must each cover all of them. */
export interface DealFilters {
  category?: DealCategory[];
  q?: string;
  onNow?: boolean;
  /** Sunday is 0. */
  day?: number | "today";
  maxPriceCents?: number;
  needsCheck?: boolean;
  hideAlcohol?: boolean;
}

export type FilterName = keyof DealFilters;

/** Something for each filter, so that leaving one out is a type error. */
export type PerFilter<Value> = Record<FilterName, Value>;

/** A function of each filter's value. */
export type FilterHandlers<Result> = {
  [Name in FilterName]: (value: Required<DealFilters>[Name]) => Result;
};

/** False, empty text and an empty list narrow nothing, while 0 is a value like any other. */
const isSet = (value: unknown) => (Array.isArray(value) ? value.length > 0 : value !== false && value !== "");

/** Calls the handler of each filter that is set. */
export function mapFilters<Result>(filters: DealFilters, handlers: FilterHandlers<Result>): Result[] {
  const handle = <Name extends FilterName>(name: Name, value: Required<DealFilters>[Name] | undefined) =>
    value !== undefined && isSet(value) ? [handlers[name](value)] : [];
  return (Object.keys(handlers) as FilterName[]).flatMap((name) => handle(name, filters[name]));
}

/** What the filters read of a deal. */
export interface FilterableDeal extends Schedule, VouchedDeal {
  title: string;
  description: string | null;
  category: DealCategory;
  alsoCategory: DealCategory | null;
  priceCents: number | null;
  restaurant: { name: string; timeZone: string };
}

type DealTest = (deal: FilterableDeal) => boolean;

/** Reads the filters once, since a device tests a thousand deals at each change. */
export function matchesFilters(filters: DealFilters, nowMs: number): DealTest {
  const tests = mapFilters<DealTest>(filters, {
    category: (categories) => (deal) =>
      categories.some((one) => one === deal.category || one === deal.alsoCategory),
    q: (query) => {
      const { words, filters: stated } = readQuery(query);
      const matchesStated = matchesFilters(stated, nowMs);
      return (deal) => matchesStated(deal) && matchesWords(deal, words);
    },
    onNow: () => (deal) => isOnNow(deal, deal.restaurant.timeZone, nowMs),
    day: (day) => (deal) => matchesDay(deal, day, deal.restaurant.timeZone, nowMs),
    maxPriceCents: (most) => (deal) => deal.priceCents !== null && deal.priceCents <= most,
    needsCheck: () => (deal) => needsCheck(deal, nowMs),
    hideAlcohol: () => (deal) => !isOnlyAlcohol(deal),
  });
  return (deal) => tests.every((test) => test(deal));
}
