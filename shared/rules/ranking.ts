// The order of the list, and the deal that a pin shows. The server's SQL is tested against these.
import type { DealCategory } from "./categories";
import { milesBetween, type Point } from "./geo";
import { offerText } from "./offer";
import { isOnNow, type Schedule } from "./schedule";
import { memoized } from "./search/memoized";
import { isStale } from "./status";

export const SECTION_ORDERS = ["newest", "nearest", "cheapest"] as const;
export type SectionOrder = (typeof SECTION_ORDERS)[number];

export interface RankedDeal extends Schedule {
  id: string;
  title: string;
  category: DealCategory;
  alsoCategory: DealCategory | null;
  priceCents: number | null;
  createdAt: string;
  lastConfirmedAt: string;
  restaurant: Point & { id: string; name: string; timeZone: string };
}

type Compare = (a: RankedDeal, b: RankedDeal) => number;

/** Stands in for no price, which comes last. It is PostgreSQL's largest integer. */
export const NO_PRICE = 2 ** 31 - 1;

// A sort meets each deal many times, and a device sorts a thousand at every change.
const msOf = memoized((instant) => Date.parse(instant));

const laterId: Compare = (a, b) => Number(b.id) - Number(a.id);
export const newer: Compare = (a, b) => msOf(b.createdAt) - msOf(a.createdAt) || laterId(a, b);
const cheaper: Compare = (a, b) => (a.priceCents ?? NO_PRICE) - (b.priceCents ?? NO_PRICE) || laterId(a, b);

/** One restaurant's deals. There is always at least one. */
export type DealsOfRestaurant<Deal> = [Deal, ...Deal[]];

/** Groups deals by restaurant, keeping their order. */
export function byRestaurant<Deal extends RankedDeal>(deals: Deal[]) {
  const groups = new Map<string, DealsOfRestaurant<Deal>>();
  for (const deal of deals) {
    const group = groups.get(deal.restaurant.id);
    if (group) group.push(deal);
    else groups.set(deal.restaurant.id, [deal]);
  }
  return [...groups.values()];
}

/** A section stands where its first deal does, or else by its distance. */
export function toSections<Deal extends RankedDeal>(deals: Deal[], order: SectionOrder, centre: Point) {
  const sections = byRestaurant([...deals].sort(order === "cheapest" ? cheaper : newer));
  if (order !== "nearest") return sections;
  return sections
    .map((section) => ({ section, miles: milesBetween(centre, section[0].restaurant) }))
    .sort(
      (a, b) => a.miles - b.miles || Number(a.section[0].restaurant.id) - Number(b.section[0].restaurant.id),
    )
    .map(({ section }) => section);
}

// A device makes its pins again at every tick of its clock, and wording an offer is the slow part.
const offers = new WeakMap<RankedDeal, string>();

function offerOf(deal: RankedDeal): string {
  const offer = offers.get(deal) ?? offerText(deal.title, deal.priceCents);
  offers.set(deal, offer);
  return offer;
}

/** On now first, then cheapest. */
export function bestFirst<Deal extends RankedDeal>(deals: Deal[], nowMs: number): Deal[] {
  const onNow = new Set(deals.filter((deal) => isOnNow(deal, deal.restaurant.timeZone, nowMs)));
  return [...deals].sort((a, b) => Number(onNow.has(b)) - Number(onNow.has(a)) || cheaper(a, b));
}

/** The pin of a restaurant's matching deals. It shows the best of them. */
export function toPin(deals: DealsOfRestaurant<RankedDeal>, nowMs: number) {
  const { id, name, lat, lng, timeZone } = deals[0].restaurant;
  const [cheapest = deals[0]] = [...deals].sort(cheaper);
  const [best = deals[0]] = bestFirst(deals, nowMs);
  return {
    restaurantId: id,
    name,
    lat,
    lng,
    count: deals.length,
    lowestPriceCents: cheapest.priceCents,
    offer: offerOf(best),
    priceCents: best.priceCents,
    category: best.category,
    alsoCategory: best.alsoCategory,
    isOnNow: isOnNow(best, timeZone, nowMs),
    isStale: isStale(best, nowMs),
  };
}
