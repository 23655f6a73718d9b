// The server filters each answer. These apply what has changed since to answers already on the device.
import type { AreaFilters, Pin, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Deal, Restaurant } from "@student-deals/shared/contracts/shapes";
import { type DealFilters, matchesFilters } from "@student-deals/shared/rules/filters";
import { milesBetween, type Point } from "@student-deals/shared/rules/geo";
import { toPin } from "@student-deals/shared/rules/ranking";
import { statusAt } from "@student-deals/shared/rules/status";

import type { MarkIndex } from "./marks";

export interface DealPage {
  deals: Deal[];
  nextCursor: string | null;
  askedAt: number;
  /** By restaurant id: how many more deals it has than this page lists. */
  unlisted?: Record<string, number>;
}

export interface DealGroup {
  restaurant: Restaurant;
  deals: Deal[];
  dealCount: number;
}

export interface VisibilityContext {
  marks: MarkIndex;
  now: number;
}

export const isInRadius = (point: Point, filters: AreaFilters) =>
  filters.radius === "all" || milesBetween(filters, point) <= filters.radius;

const isVisible = (deal: Deal, askedAt: number, { marks, now }: VisibilityContext) =>
  statusAt(deal, now) === "active" && !deal.held && !marks.excludes(deal, askedAt);

export function visibleDeals(pages: DealPage[], visibility: VisibilityContext): Deal[] {
  const deals = pages.flatMap((page) =>
    page.deals.filter((deal) => isVisible(deal, page.askedAt, visibility)),
  );
  // A restaurant can move between pages while they are being fetched.
  return [...new Map(deals.map((deal) => [deal.id, deal])).values()];
}

/** For an answer to other filters, shown while the right one is on its way or out of reach. */
export function narrowPages(pages: DealPage[], filters: AreaFilters, now: number): DealPage[] {
  return pages.map((page) => ({
    ...page,
    unlisted: {},
    deals: page.deals.filter(
      (deal) => isInRadius(deal.restaurant, filters) && matchesFilters(deal, filters, now),
    ),
  }));
}

/** For an answer to On now, some of whose deals may have reached the end of their hours since. */
export const stillOn = (pages: DealPage[], now: number): DealPage[] =>
  pages.map((page) => ({
    ...page,
    deals: page.deals.filter((deal) => matchesFilters(deal, { onNow: true }, now)),
  }));

export function groupDeals(
  pages: DealPage[],
  visibility: VisibilityContext,
  order: SectionOrder,
  centre: Point,
): DealGroup[] {
  const unlisted = new Map(pages.flatMap((page) => Object.entries(page.unlisted ?? {})));
  const groups = new Map<string, DealGroup & { rank: number }>();
  for (const deal of visibleDeals(pages, visibility)) {
    const { restaurant } = deal;
    const group = groups.get(restaurant.id) ?? {
      restaurant,
      deals: [],
      dealCount: unlisted.get(restaurant.id) ?? 0,
      // Deals arrive newest first, so this one is its restaurant's newest visible deal.
      rank: order === "newest" ? -Date.parse(deal.createdAt) : milesBetween(centre, restaurant),
    };
    group.deals.push(deal);
    group.dealCount += 1;
    groups.set(restaurant.id, group);
  }
  return [...groups.values()].sort((a, b) => a.rank - b.rank);
}

export function pinsOfGroups(groups: DealGroup[]): Pin[] {
  return groups.flatMap(({ deals: [first, ...others], dealCount }) =>
    first ? { ...toPin([first, ...others], Date.now()), count: dealCount } : [],
  );
}

/** Pins carry only counts. This takes off the known deals that were counted then and are not visible now. */
export function discountPins(
  { pins, askedAt }: { pins: Pin[]; askedAt: number },
  knownDeals: Deal[],
  filters: DealFilters,
  visibility: VisibilityContext,
): Pin[] {
  const wasCounted = (deal: Deal) =>
    statusAt(deal, askedAt) === "active" &&
    !deal.held &&
    !visibility.marks.wasExcluded(deal, askedAt) &&
    matchesFilters(deal, filters, askedAt);
  const lost = new Map<string, number>();
  for (const deal of knownDeals) {
    if (isVisible(deal, askedAt, visibility) || !wasCounted(deal)) continue;
    lost.set(deal.restaurant.id, (lost.get(deal.restaurant.id) ?? 0) + 1);
  }
  if (lost.size === 0) return pins;
  return pins
    .map((pin) => ({ ...pin, count: pin.count - (lost.get(pin.restaurantId) ?? 0) }))
    .filter(({ count }) => count > 0);
}
