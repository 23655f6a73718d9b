// The one place where the device's deals become list sections and map pins. The rules are the server's too.
import type { Pin, SectionOrder } from "@student-deals/shared/contracts/finding";
import type { Deal, Restaurant } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import {
  byRestaurant,
  type DealsOfRestaurant,
  newer,
  toPin,
  toSections,
} from "@student-deals/shared/rules/ranking";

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
