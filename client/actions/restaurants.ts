import { type RestaurantCorrection, restaurantsApi } from "@student-deals/shared/contracts/restaurants";
import type { Restaurant } from "@student-deals/shared/contracts/shapes";

import { call } from "@/api/call";
import { refresh, refreshAll } from "@/data/queryClient";
import { storeDeals, useDealStore } from "@/stores/deals";
import { confirmFirst, showToast } from "@/stores/overlays";

/** Each of the device's deals holds a copy of its restaurant. */
function replaceRestaurant(oldId: string, restaurant: Restaurant): void {
  const deals = [...useDealStore.getState().deals.values()];
  const there = deals.filter((deal) => [oldId, restaurant.id].includes(deal.restaurant.id));
  storeDeals(there.map((deal) => ({ ...deal, restaurant })));
  void refreshAll();
  void refresh("places");
}

export async function correctRestaurant(id: string, body: RestaurantCorrection): Promise<void> {
  replaceRestaurant(id, (await call(restaurantsApi.correct, { path: { id }, body })).restaurant);
  showToast({ message: "Restaurant corrected." });
}

/** Tells whether the two were merged. */
export async function mergeRestaurant(
  { id, name }: Restaurant,
  kept: { id: string; name: string },
): Promise<boolean> {
  const consequence = `Its deals move there and take that name, address and pin. Its links will lead there too. This can't be undone.`;
  if (!(await confirmFirst(`Merge ${name} into ${kept.name}?`, consequence, "Merge"))) return false;
  replaceRestaurant(
    id,
    (await call(restaurantsApi.merge, { path: { id }, body: { into: kept.id } })).restaurant,
  );
  showToast({ message: `Merged into ${kept.name}.` });
  return true;
}
