import type { Bounds, Point } from "@student-deals/shared/rules/geo";
import { isSameName, parseName } from "@student-deals/shared/rules/restaurantNames";
import { and, eq, isNotNull, isNull, notExists, sql } from "drizzle-orm";

import { claims, deals, mapRestaurants, restaurants } from "../../db/schema";
import { inBatches, intArrayParam } from "../../db/sql";
import type { Db } from "../../db/types";
import { inBox } from "../finding/geometry";
import { findOrAddRestaurants } from "../findOrAddRestaurants";
import { hasAddress } from "../restaurantCorrections";

export interface MapRestaurant extends Point {
  /** Such as "node/42". */
  osmId: string;
  name: string;
  address: string | null;
  website: string | null;
}

const hasId = (ids: number[]) => sql`id = any(${intArrayParam(ids)})`;

/** Leaves out those that an owner or a moderator has corrected or merged since an earlier import. */
async function withoutCorrected(tx: Db, onMap: MapRestaurant[]) {
  const corrected = await tx
    .select({ osmId: mapRestaurants.osmId, name: mapRestaurants.name })
    .from(mapRestaurants)
    .innerJoin(restaurants, eq(restaurants.id, mapRestaurants.restaurantId))
    .where(isNotNull(restaurants.correctedAt));
  const formerNames = new Map(corrected.map(({ osmId, name }) => [osmId, name]));
  // Under another name, it is another business in the same premises.
  return onMap.filter(({ osmId, name }) => {
    const former = formerNames.get(osmId);
    return former === undefined || !isSameName(parseName(former), parseName(name));
  });
}

/** Deletes what an earlier file added, this one no longer has just so, and nobody has used or ruled on. */
async function dropOutdated(tx: Db, bounds: Bounds, onMap: MapRestaurant[]) {
  const unused = await tx
    .select({ id: restaurants.id, name: restaurants.name, lat: restaurants.lat, lng: restaurants.lng })
    .from(restaurants)
    .where(
      and(
        sql`from_map and suggested and ${inBox(bounds)}`,
        isNull(restaurants.ownerId),
        isNull(restaurants.correctedAt),
        notExists(tx.select().from(claims).where(eq(claims.restaurantId, restaurants.id))),
        notExists(tx.select().from(deals).where(eq(deals.restaurantId, restaurants.id))),
      ),
    );
  const keyOf = ({ name, lat, lng }: Point & { name: string }) => `${lat} ${lng} ${name}`;
  const current = new Set(onMap.map(keyOf));
  const outdated = unused.filter((row) => !current.has(keyOf(row))).map(({ id }) => id);
  await tx.delete(restaurants).where(hasId(outdated));
  return outdated.length;
}

/** A restaurant that a person added keeps the address that they typed. */
async function fillDetails(tx: Db, joined: (MapRestaurant & { id: number })[]) {
  const details = new Map<number, Pick<MapRestaurant, "address" | "website">>();
  for (const { id, address, website } of joined) {
    const known = details.get(id);
    details.set(id, { address: known?.address ?? address, website: known?.website ?? website });
  }
  const rows = await tx
    .select()
    .from(restaurants)
    .where(and(hasId([...details.keys()]), isNull(restaurants.correctedAt)));
  const changes = rows.flatMap((row) => {
    const { address: found = null, website = null } = details.get(row.id) ?? {};
    const address = found && (row.fromMap || !hasAddress(row)) ? found : row.address;
    return address === row.address && website === row.website ? [] : [{ id: row.id, address, website }];
  });
  await tx.execute(
    sql`update restaurants set address = changed.address, website = changed.website
      from json_to_recordset(${JSON.stringify(changes)}::text::json) changed(id int, address text, website text)
      where restaurants.id = changed.id`,
  );
}

/** Must run with no other write under way, or a deal could be posted at a restaurant as it is deleted. */
export async function saveMapRestaurants(tx: Db, bounds: Bounds, all: MapRestaurant[], now: Date) {
  const onMap = await withoutCorrected(tx, all);
  const dropped = await dropOutdated(tx, bounds, onMap);
  const found = await findOrAddRestaurants(tx, onMap, now);
  const joined = onMap.flatMap((restaurant, index) =>
    found[index] ? [{ ...restaurant, ...found[index] }] : [],
  );

  const added = new Set(joined.filter(({ isNew }) => isNew).map(({ id }) => id));
  await tx
    .update(restaurants)
    .set({ fromMap: true })
    .where(hasId([...added]));
  await fillDetails(tx, joined);
  await inBatches(joined, (some) =>
    tx
      .insert(mapRestaurants)
      .values(some.map(({ osmId, name, id }) => ({ osmId, name, restaurantId: id })))
      .onConflictDoUpdate({
        target: mapRestaurants.osmId,
        set: { name: sql`excluded.name`, restaurantId: sql`excluded.restaurant_id` },
      }),
  );
  return { added: added.size, known: all.length - added.size, dropped };
}
