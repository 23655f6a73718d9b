import type { Deal, Person } from "@student-deals/shared/contracts/shapes";

/** Who posted it, by the name that people know: an Official deal is its restaurant's. */
export const posterOf = ({ poster, official, restaurant }: Deal): Person => ({
  id: poster.id,
  displayName: official ? restaurant.name : poster.displayName,
});
