import { priceText } from "@student-deals/shared/rules/price";

import { categoryStyles } from "../config";

import { type Cluster, namesOffer } from "./clusters";
import { pluralize } from "./countText";

export const lowestPriceText = (cents: number) => (cents === 0 ? "Some free" : `From ${priceText(cents)}`);

/** Fits under a cluster's count: "$0+", "$1.50+", "$12+". */
export const priceTagText = (cents: number) =>
  cents === 0 ? "$0+" : `${priceText(cents < 1000 ? cents : cents - (cents % 100))}+`;

/** The two lines of a marker's label. A large cluster without a price has nothing to add to its count. */
export function labelText(cluster: Cluster, zoom: number): { title: string; detail: string } | undefined {
  const { best, places, count, lowestPriceCents } = cluster;
  if (best && places === 1) return { title: best.offer, detail: best.name };
  const size = places < Infinity ? pluralize(places, "place") : pluralize(count, "deal");
  const lowest = lowestPriceCents === null ? undefined : lowestPriceText(lowestPriceCents);
  if (best && namesOffer(cluster, zoom))
    return { title: best.offer, detail: lowest && lowestPriceCents !== best.priceCents ? lowest : size };
  return lowest ? { title: lowest, detail: size } : undefined;
}

/** What a screen reader says of a marker. It has all that the label shows, and says why a pin is quiet. */
export function spokenText(cluster: Cluster, label?: { title: string; detail: string }): string {
  const { best, places, count, lowestPriceCents } = cluster;
  const pin = places === 1 ? best : undefined;
  const deals = pluralize(count, "deal");
  const what = pin ? `${pin.name}, ${categoryStyles[pin.category].label}, ${deals}` : `Cluster of ${deals}`;
  const facts = pin
    ? [pin.offer, !pin.isOnNow && "not on now", pin.isStale && "unconfirmed for over a month"]
    : [label?.title, label?.detail, lowestPriceCents !== null && lowestPriceText(lowestPriceCents)];
  return [what, [...new Set(facts)].filter(Boolean).join(", ")].filter(Boolean).join(": ");
}

const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:;'’!|ijlI]/, 0.3],
  [/[ftr()/-]/, 0.42],
  [/[mwMW%½…]/, 0.95],
  [/[A-Z&]/, 0.74],
  [/[ -~¢]/, 0.6],
];

/** A little more than bold text takes in a system font. The label keeps to this width, whatever the font. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += CHARACTER_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? 1.1;
  return Math.ceil(ems * fontSize);
}
