import type { Point } from "@student-deals/shared/rules/geo";
import {
  isSameName,
  type ParsedName,
  parseName,
  withNameLike,
} from "@student-deals/shared/rules/restaurantNames";
import { sql } from "drizzle-orm";

import { restaurants } from "../../db/schema";
import type { Db } from "../../db/types";

export interface KnownRestaurant extends Point {
  id: number;
  name: string;
  address: string;
}

/** Each suggestion compares a name with every restaurant's. */
const MAX_SUGGESTIONS = 10;

/** Names that may be the same share one of these. */
const keysOf = ({ key, words }: ParsedName) => [
  key,
  words.join(""),
  words.map((word) => word.replace(/(?:ies|es|[sye])$/, "")).join(""),
];

/** Every restaurant, to be found by name alone. */
export async function readKnownNames(tx: Db) {
  const { name, address, lat, lng } = restaurants;
  // The name of a restaurant that was merged leads to the one that was kept.
  const id = sql<number>`coalesce(merged_into, id)`;
  const all: KnownRestaurant[] = await tx
    .select({ id, name, address, lat, lng })
    .from(restaurants)
    .orderBy(restaurants.id);
  const byKey = new Map<string, { restaurant: KnownRestaurant; parsed: ParsedName }[]>();
  for (const restaurant of all) {
    const parsed = parseName(restaurant.name);
    for (const key of new Set(keysOf(parsed))) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key)?.push({ restaurant, parsed });
    }
  }

  let suggestions = 0;
  return {
    named(wanted: string): KnownRestaurant[] {
      const parsed = parseName(wanted);
      const candidates = keysOf(parsed).flatMap((key) => byKey.get(key) ?? []);
      const same = candidates.filter((one) => isSameName(parsed, one.parsed));
      return [...new Map(same.map(({ restaurant }) => [restaurant.id, restaurant])).values()];
    },
    suggestFor: (wanted: string) =>
      suggestions++ < MAX_SUGGESTIONS ? withNameLike(wanted, all)[0] : undefined,
  };
}

export type KnownNames = Awaited<ReturnType<typeof readKnownNames>>;
