import { dealContent, newRestaurant } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { DealCategory } from "@student-deals/shared/rules/categories";
import type { Point } from "@student-deals/shared/rules/geo";
import type { Hours } from "@student-deals/shared/rules/hours";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";

import { categoryStyles } from "@/config";

import { problemWith } from "./problems";

export interface RestaurantChoice {
  name: string;
  /** Set when an existing restaurant was picked. */
  id: string | null;
  position: Point | null;
  address: string;
}

export interface DealFormValues {
  /** A photo on this device; null while editing keeps the posted one. */
  photoUri: string | null;
  restaurant: RestaurantChoice;
  category: DealCategory;
  /** Null until the poster types one. */
  title: string | null;
  description: string;
  expiresAt: string | null;
  hours: Hours | null;
}

export const NO_RESTAURANT: RestaurantChoice = { name: "", id: null, position: null, address: "" };

export const BLANK_DEAL: DealFormValues = {
  photoUri: null,
  restaurant: NO_RESTAURANT,
  category: "food",
  title: null,
  description: "",
  expiresAt: null,
  hours: null,
};

export const formValuesOf = ({
  restaurant,
  category,
  title,
  description,
  expiresAt,
  hours,
}: Deal): DealFormValues => ({
  photoUri: null,
  restaurant: { ...NO_RESTAURANT, id: restaurant.id, name: restaurant.name },
  category,
  title,
  description: description ?? "",
  expiresAt,
  hours,
});

export function titleOf({ title, category, restaurant }: DealFormValues): string {
  if (title !== null) return title;
  const name = restaurant.name.trim();
  const prefilled = name && `${categoryStyles[category].label} deal at ${name}`;
  return prefilled.slice(0, TEXT_LIMITS.title.max).replace(/[\ud800-\udbff]$/, "");
}

export function contentOf(values: DealFormValues) {
  const { category, description, expiresAt, hours } = values;
  return { title: titleOf(values), category, description, expiresAt, hours };
}

/** Only what differs, so that an edit leaves alone whatever another device has changed meanwhile. */
export function changedContent(before: DealFormValues, after: DealFormValues) {
  const old: Record<string, unknown> = contentOf(before);
  const changes = Object.entries(contentOf(after)).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(old[field]),
  );
  return Object.fromEntries(changes) as Partial<ReturnType<typeof contentOf>>;
}

export function restaurantProblems({ name, position, address }: RestaurantChoice) {
  return {
    name: problemWith(newRestaurant.shape.name, name),
    position: position ? undefined : "Pick the restaurant from the list, or say where it is.",
    address: problemWith(newRestaurant.shape.address, address),
  };
}

export const restaurantProblem = (choice: RestaurantChoice) =>
  choice.id ? undefined : Object.values(restaurantProblems(choice)).find(Boolean);

/** What is wrong, by field. `posted` is the deal being edited. */
export function dealProblems(values: DealFormValues, posted?: Deal) {
  const { shape } = dealContent;
  const endsInThePast =
    values.expiresAt !== null &&
    values.expiresAt !== posted?.expiresAt &&
    Date.parse(values.expiresAt) <= Date.now();
  return {
    photoUri: values.photoUri || posted ? undefined : "Add a photo of the deal.",
    restaurant: restaurantProblem(values.restaurant),
    title: problemWith(shape.title, titleOf(values)),
    description: problemWith(shape.description, values.description),
    expiresAt: endsInThePast
      ? "Choose an end that is still to come."
      : problemWith(shape.expiresAt, values.expiresAt),
    hours: problemWith(shape.hours, values.hours),
  };
}
