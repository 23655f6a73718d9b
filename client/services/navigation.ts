import { router } from "expo-router";

export const openDeal = ({ id }: { id: string }) => router.push(`/deal/${id}`);

/** From Map or List, a restaurant's page keeps to the filters that were on there. */
export const openRestaurant = (id: string, deals: "all" | "filtered") =>
  router.push(`/restaurant/${id}${deals === "filtered" ? "?filtered=1" : ""}`);

export const openCorrection = (restaurantId: string) => router.push(`/restaurant/${restaurantId}/edit`);

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Goes to a tab or a deal, reusing it if it is already open underneath. */
export function returnTo(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.replace(href);
}
