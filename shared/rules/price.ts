import { type Figure, figuresIn } from "./priceFigures";

export { priceText } from "./priceFigures";

/** $1,000. A larger figure in a title is a prize or a slip. */
export const MAX_PRICE_CENTS = 100_000;

/** A title's prices, cheapest first. What is free beside a paid price is a bonus, not a price. */
export function pricesAmong(figures: Figure[]) {
  const prices = figures.filter(({ kind, cents }) => kind === "price" && cents <= MAX_PRICE_CENTS);
  const paid = prices.filter(({ cents }) => cents > 0);
  return (paid.length > 0 ? paid : prices).sort((a, b) => a.cents - b.cents);
}

/**
 * What you pay, in cents: the lowest price that the title names, since that much buys something.
 * Null for a discount, and for what is free only with a purchase.
 */
export const readPrice = (title: string): number | null => pricesAmong(figuresIn(title))[0]?.cents ?? null;

const TYPED_DOLLARS = /^(?:usd?)?\$?(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?(?:\$|usd|dollars?|bucks?)?$/;
const TYPED_CENTS = /^(?:0?\.(?=\d\d))?(\d{1,2})(?:¢|c|cents?)$/;

/** An amount on its own, as typed in a price field: "8", "$7.50", "1,25", "75¢", "free". Null when it is none. */
export function readAmount(typed: string): number | null {
  const text = typed
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(\D)\s+|\s+(?!\d)/g, "$1")
    .trim();
  if (text === "free") return 0;
  const inCents = TYPED_CENTS.exec(text);
  if (inCents) return Number(inCents[1]);
  const [, dollars = "", decimals = ""] = TYPED_DOLLARS.exec(text) ?? [];
  if (!dollars && !decimals) return null;
  return Number(dollars.replaceAll(",", "")) * 100 + Number(decimals.padEnd(2, "0"));
}
