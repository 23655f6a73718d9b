import { dealContent, type DealContent, newRestaurant } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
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

// The photo is edited as a file on the device, and gets its key only when it is uploaded.
const editable = dealContent.omit({ photoKey: true });
const CONTENT_FIELDS = editable.keyof().options;

export type ContentField = (typeof CONTENT_FIELDS)[number];
type Content = Required<Pick<DealContent, ContentField>>;

/** A field that is added to `dealContent` joins these, and then needs a blank value and an input to compile. */
export interface DealFormValues extends Omit<Content, "title" | "description"> {
  /** A photo on this device; null while editing keeps the posted one. */
  photoUri: string | null;
  restaurant: RestaurantChoice;
  /** Null until the poster types one. */
  title: string | null;
  description: string;
}

const pickContent = <Source extends Record<ContentField, unknown>>(source: Source) =>
  Object.fromEntries(CONTENT_FIELDS.map((field) => [field, source[field]])) as Pick<Source, ContentField>;

export const NO_RESTAURANT: RestaurantChoice = { name: "", id: null, position: null, address: "" };

export const BLANK_DEAL: DealFormValues = {
  photoUri: null,
  restaurant: NO_RESTAURANT,
  category: "food",
  title: null,
  description: "",
  expiresAt: null,
  hours: null,
  moreHours: [],
  alsoCategory: null,
  priceCents: null,
};

export const formValuesOf = (deal: Deal): DealFormValues => ({
  ...pickContent(deal),
  photoUri: null,
  restaurant: { ...NO_RESTAURANT, id: deal.restaurant.id, name: deal.restaurant.name },
  description: deal.description ?? "",
});

export function titleOf({ title, category, restaurant }: DealFormValues): string {
  if (title !== null) return title;
  const name = restaurant.name.trim();
  const prefilled = name && `${categoryStyles[category].label} deal at ${name}`;
  return prefilled.slice(0, TEXT_LIMITS.title.max).replace(/[\ud800-\udbff]$/, "");
}

export const contentOf = (values: DealFormValues): Content => ({
  ...pickContent(values),
  title: titleOf(values),
});

/** Only what differs, so that an edit leaves alone whatever another device has changed meanwhile. */
export function changedContent(before: DealFormValues, after: DealFormValues): Partial<Content> {
  const [old, changed] = [contentOf(before), contentOf(after)];
  const fields = CONTENT_FIELDS.filter(
    (field) => JSON.stringify(changed[field]) !== JSON.stringify(old[field]),
  );
  return Object.fromEntries(fields.map((field) => [field, changed[field]]));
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
  const content = contentOf(values);
  const endsInThePast =
    values.expiresAt !== null &&
    values.expiresAt !== posted?.expiresAt &&
    Date.parse(values.expiresAt) <= Date.now();
  return {
    photoUri: values.photoUri || posted ? undefined : "Add a photo of the deal.",
    restaurant: restaurantProblem(values.restaurant),
    ...Object.fromEntries(
      CONTENT_FIELDS.map((field) => [field, problemWith(editable.shape[field], content[field])]),
    ),
    ...(endsInThePast && { expiresAt: "Choose an end that is still to come." }),
  };
}
