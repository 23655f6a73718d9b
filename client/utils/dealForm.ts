import { dealContent, type DealContent, newRestaurant } from "@student-deals/shared/contracts/deals";
import type { Deal } from "@student-deals/shared/contracts/shapes";
import type { Point } from "@student-deals/shared/rules/geo";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { MAX_PRICE_CENTS, priceText, readAmount, readPrice } from "@student-deals/shared/rules/price";

import { categoryStyles } from "@/config";

import { problemWith } from "./problems";
import {
  ANY_TIME,
  endProblem,
  type LocalTime,
  scheduleOf,
  type ScheduleValues,
  scheduleValuesOf,
} from "./scheduleForm";

export interface RestaurantChoice {
  name: string;
  /** Set when an existing restaurant was picked. */
  id: string | null;
  position: Point | null;
  address: string;
}

// The photo is a file on the device until it is uploaded, and the price and schedule are held as they are typed.
const plainContent = dealContent.omit({
  photoKey: true,
  priceCents: true,
  hours: true,
  moreHours: true,
  expiresAt: true,
});
const PLAIN_FIELDS = plainContent.keyof().options;

type PlainField = (typeof PLAIN_FIELDS)[number];
type Content = Required<Omit<DealContent, "photoKey">>;

/** A field that is added to `dealContent` joins these, and then needs a blank value and an input to compile. */
export interface DealFormValues
  extends Omit<Pick<Content, PlainField>, "title" | "description">, ScheduleValues {
  /** A photo on this device; null while editing keeps the posted one. */
  photoUri: string | null;
  restaurant: RestaurantChoice;
  /** Null until the poster types one. */
  title: string | null;
  /** Null follows the title. Whatever the poster types here stays, also when that is nothing. */
  price: string | null;
  description: string;
}

/** What a form hands over to be sent. */
export interface Submission {
  values: DealFormValues;
  /** The restaurant's. */
  timeZone: string;
  /** Aborts when the poster taps Stop. */
  signal: AbortSignal;
  /** Puts a restaurant in the form, when the deal is about to go to another than the one typed. */
  showRestaurant: (restaurant: RestaurantChoice) => void;
}

const pickPlain = <Source extends Record<PlainField, unknown>>(source: Source) =>
  Object.fromEntries(PLAIN_FIELDS.map((field) => [field, source[field]])) as Pick<Source, PlainField>;

export const NO_RESTAURANT: RestaurantChoice = { name: "", id: null, position: null, address: "" };

export const BLANK_DEAL: DealFormValues = {
  photoUri: null,
  restaurant: NO_RESTAURANT,
  category: "food",
  alsoCategory: null,
  title: null,
  price: null,
  description: "",
  windows: [ANY_TIME],
  end: null,
};

const amountText = (cents: number | null) => (cents === null ? "" : priceText(cents));

/** Only a typed title counts: the prefilled one would read a restaurant's name, such as $5 Pizza. */
export const priceInTitle = (title: string | null) => amountText(readPrice(title ?? ""));

export const formValuesOf = (deal: Deal, now: number): DealFormValues => ({
  ...pickPlain(deal),
  ...scheduleValuesOf(deal, { timeZone: deal.restaurant.timeZone, now }),
  photoUri: null,
  restaurant: { ...NO_RESTAURANT, id: deal.restaurant.id, name: deal.restaurant.name },
  price: deal.priceCents === readPrice(deal.title) ? null : amountText(deal.priceCents),
  description: deal.description ?? "",
});

export function titleOf({ title, category, restaurant }: DealFormValues): string {
  if (title !== null) return title;
  const name = restaurant.name.trim();
  const prefilled = name && `${categoryStyles[category].label} deal at ${name}`;
  return prefilled.slice(0, TEXT_LIMITS.title.max).replace(/[\ud800-\udbff]$/, "");
}

export const contentOf = (values: DealFormValues, local: LocalTime): Content => ({
  ...pickPlain(values),
  ...scheduleOf(values, local),
  title: titleOf(values),
  priceCents: readAmount(values.price ?? priceInTitle(values.title)),
});

/** Only what differs from any of `earlier`, so that an edit leaves alone whatever another device has changed meanwhile. */
export function changedContent(
  earlier: DealFormValues[],
  after: DealFormValues,
  local: LocalTime,
): Partial<Content> {
  const content = contentOf(after, local);
  const olds = earlier.map((values) => contentOf(values, local));
  const differs = (field: keyof Content) =>
    olds.some((old) => JSON.stringify(content[field]) !== JSON.stringify(old[field]));
  const fields = (Object.keys(content) as (keyof Content)[]).filter(
    // Without the price, the server would read it from the new title.
    (field) => differs(field) || (field === "priceCents" && differs("title")),
  );
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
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

function priceProblem(price: string | null) {
  if (!price?.trim()) return undefined;
  const cents = readAmount(price);
  if (cents === null) return "Give what you pay, such as 4.50, or 0 for free. Leave it empty for a discount.";
  return cents > MAX_PRICE_CENTS ? `The price can be at most ${priceText(MAX_PRICE_CENTS)}.` : undefined;
}

/** What is wrong, by field. `before` is what an edit started from. */
export function dealProblems(values: DealFormValues, local: LocalTime, before?: DealFormValues) {
  const content = contentOf(values, local);
  return {
    photoUri: values.photoUri || before ? undefined : "Add a photo of the deal.",
    restaurant: restaurantProblem(values.restaurant),
    ...Object.fromEntries(
      PLAIN_FIELDS.map((field) => [field, problemWith(plainContent.shape[field], content[field])]),
    ),
    price: priceProblem(values.price),
    end: endProblem(values, local, before),
  };
}
