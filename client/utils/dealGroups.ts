// The one place where the device's deals become list sections and map pins. The rules are the server's too.
import type { Pin, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Deal, Restaurant } from "@student-deals/shared/contracts/shapes";
import type { DealFilters } from "@student-deals/shared/rules/filters";
import type { Point } from "@student-deals/shared/rules/geo";
import {
  byRestaurant,
  type DealsOfRestaurant,
  newer,
  toPin,
  toSections,
} from "@student-deals/shared/rules/ranking";
import { isOnNow, matchesDay } from "@student-deals/shared/rules/schedule";
import { statusAt } from "@student-deals/shared/rules/status";

export interface DealGroup {
  restaurant: Restaurant;
  deals: DealsOfRestaurant<Deal>;
}

const toGroup = (deals: DealsOfRestaurant<Deal>): DealGroup => ({ restaurant: deals[0].restaurant, deals });

export const newestFirst = (deals: Deal[]) => [...deals].sort(newer);

/** Keeps the order of the deals. */
export const groupByRestaurant = (deals: Deal[]) => byRestaurant(deals).map(toGroup);

export const sectionsOf = (deals: Deal[], order: SectionOrder, centre: Point) =>
  toSections(deals, order, centre).map(toGroup);

/** Wording an offer is slow, so a pin of the server's is kept where its count agrees. */
export function pinsOf(deals: Deal[], now: number, serverPins: Pin[] = []): Pin[] {
  const known = new Map(serverPins.map((pin) => [pin.restaurantId, pin]));
  return byRestaurant(deals).map((here) => {
    const pin = known.get(here[0].restaurant.id);
    return pin?.count === here.length ? pin : toPin(here, now);
  });
}

/** For the Stash: on now, later today, another day, and last what is over. Otherwise the order is kept. */
export function todayFirst<Row extends { deal?: Deal }>(rows: Row[], now: number): Row[] {
  function rank({ deal }: Row) {
    if (!deal || statusAt(deal, now) !== "active") return 3;
    if (isOnNow(deal, deal.restaurant.timeZone, now)) return 0;
    return matchesDay(deal, "today", deal.restaurant.timeZone, now) ? 1 : 2;
  }
  return rows
    .map((row) => ({ row, rank: rank(row) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ row }) => row);
}

/** A deal of two categories shows the icon of the one asked for, so that Food brings no wine glasses. */
export function withAskedCategory(pin: Pin, { category: asked, hideAlcohol }: DealFilters): Pin {
  const { category, alsoCategory } = pin;
  const isUnwanted = (asked && !asked.includes(category)) || (hideAlcohol && category === "alcohol");
  return isUnwanted && alsoCategory ? { ...pin, category: alsoCategory, alsoCategory: category } : pin;
}
