// The duplicate rule, for posts, claims and imports alike.
import type { NewRestaurant } from "@student-deals/shared/contracts/deals";
import { MILES_PER_DEGREE, milesBetween, type Point } from "@student-deals/shared/rules/geo";
import { SAME_RESTAURANT_MILES } from "@student-deals/shared/rules/limits";
import {
  isSameName,
  type NamedPoint,
  type ParsedName,
  parseName,
} from "@student-deals/shared/rules/restaurantNames";
import { sql } from "drizzle-orm";

import { subqueryFence } from "../db/planner";
import { restaurants } from "../db/schema";
import { inBatches, lockName, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { nearestTown } from "../services/geography/nearestTown";
import { timeZoneAt } from "../services/geography/timeZones";
import { boxAround, positionInBox } from "./finding/geometry";
import { wordsOf } from "./finding/words";

const SAME_RESTAURANT_DEGREES = SAME_RESTAURANT_MILES / MILES_PER_DEGREE;

interface Known extends Point {
  /** 0 until a new restaurant is stored. */
  id: number;
  name: ParsedName;
}

/** Restaurants in narrow bands of latitude, so that a large import compares each only with its neighbours. */
function createNeighbourhood() {
  const bands = new Map<number, Known[]>();
  const bandOf = ({ lat }: Point) => Math.floor(lat / SAME_RESTAURANT_DEGREES);
  return {
    add(known: Known) {
      const band = bands.get(bandOf(known)) ?? [];
      bands.set(bandOf(known), band);
      band.push(known);
    },
    /** Where there are several, the very same spelling, then the nearest, then the oldest. */
    findSame(wanted: Known): Known | undefined {
      const differs = ({ name }: Known) => Number(name.key !== wanted.name.key);
      return [-1, 0, 1]
        .flatMap((step) => bands.get(bandOf(wanted) + step) ?? [])
        .filter(
          (known) =>
            milesBetween(wanted, known) <= SAME_RESTAURANT_MILES && isSameName(wanted.name, known.name),
        )
        .sort(
          (a, b) =>
            differs(a) - differs(b) || milesBetween(wanted, a) - milesBetween(wanted, b) || a.id - b.id,
        )[0];
    },
  };
}

/** Two spellings of a name share no key to lock, so writers at the same degree of latitude take turns. */
export async function lockAround(tx: Db, points: Point[]) {
  const degrees = new Set(points.flatMap(({ lat }) => [lat, lat + SAME_RESTAURANT_DEGREES].map(Math.floor)));
  for (const degree of [...degrees].sort((a, b) => a - b)) await lockName(tx, "restaurant", String(degree));
}

/** A merged restaurant keeps its name and position, under the id of the one that it became. */
async function readNeighbourhood(tx: Db, points: Point[], exceptId?: number) {
  const boxes = points.map((point) => boxAround(point, SAME_RESTAURANT_MILES));
  const rows = await queryRows<NamedPoint & { id: number }>(
    tx,
    sql`select coalesce(merged_into, id) as id, name, lat, lng from restaurants where id in (
      select id from unnest(${sql.param(boxes)}::text[]) area,
      lateral ${subqueryFence(sql`select id from restaurants where ${positionInBox(sql`area`)}`)} nearby)`,
  );
  const neighbourhood = createNeighbourhood();
  for (const row of rows) if (row.id !== exceptId) neighbourhood.add({ ...row, name: parseName(row.name) });
  return neighbourhood;
}

/** The id of the restaurant of the same name within 100 m, if there is one. */
export async function findRestaurant(db: Db, given: NamedPoint, exceptId?: number) {
  const neighbourhood = await readNeighbourhood(db, [given], exceptId);
  return neighbourhood.findSame({ id: 0, lat: given.lat, lng: given.lng, name: parseName(given.name) })?.id;
}

export const restaurantColumns = ({ name, lat, lng, address }: NewRestaurant) => ({
  name,
  words: wordsOf(name),
  lat,
  lng,
  address: address || nearestTown({ lat, lng }).name,
  timeZone: timeZoneAt({ lat, lng }),
});

/**
 * For each, in order, the restaurant of the same name within 100 m, or else a new one. Duplicates within the list
 * become one restaurant, and only the first of them `isNew`.
 */
export async function findOrAddRestaurants(tx: Db, list: NewRestaurant[], now: Date) {
  await lockAround(tx, list);
  const neighbourhood = await readNeighbourhood(tx, list);

  const found = list.map((given) => {
    const wanted = { id: 0, lat: given.lat, lng: given.lng, name: parseName(given.name) };
    const same = neighbourhood.findSame(wanted);
    if (!same) neighbourhood.add(wanted);
    return { given, restaurant: same ?? wanted, isNew: !same };
  });

  await inBatches(
    found.filter(({ isNew }) => isNew),
    async (batch) => {
      const rows = batch.map(({ given }) => ({ ...restaurantColumns(given), createdAt: now }));
      const stored = await tx.insert(restaurants).values(rows).returning({ id: restaurants.id });
      batch.forEach(({ restaurant }, at) => Object.assign(restaurant, stored[at]));
    },
  );
  return found.map(({ restaurant, isNew }) => ({ id: restaurant.id, isNew }));
}

export async function findOrAddRestaurant(tx: Db, given: NewRestaurant, now: Date): Promise<number> {
  return onlyRow(await findOrAddRestaurants(tx, [given], now)).id;
}
