import { pricesIn, priceText } from "./price";
import { figuresIn } from "./priceFigures";

export const OFFER_MAX_LENGTH = 18;

/** What a card leads with: the price, or else the discount, such as "½ off", "$2 off" or "BOGO". */
export function headlineOf(title: string, priceCents: number | null): string | null {
  if (priceCents !== null) return priceText(priceCents);
  return figuresIn(title).find(({ kind }) => kind === "discount")?.label ?? null;
}

/** A few words for a pin: "$2 tacos", "½ off wings", "Free popcorn". */
export function offerText(title: string, priceCents: number | null): string {
  const figure = pricesIn(title)[0] ?? figuresIn(title)[0];
  const lead = headlineOf(title, priceCents) ?? (figure?.kind === "bonus" ? "Free" : "");
  const around = figure ? [title.slice(figure.end), title.slice(0, figure.start)] : [title];
  const phrases = around.map((text) => text.split(/[,;:!(]| (?:with|for|on|at|after|in) /)[0]?.trim() ?? "");
  const words = (phrases.find(Boolean) ?? "").toLowerCase().split(" ");
  while (words.length > 0 && [lead, ...words].join(" ").trim().length > OFFER_MAX_LENGTH) words.shift();
  return [lead, ...words].join(" ").trim() || title.slice(0, OFFER_MAX_LENGTH);
}
