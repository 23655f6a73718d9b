import type { Bounds } from "@student-deals/shared/rules/geo";
import { and, eq, inArray, ne, sql } from "drizzle-orm";

import type { Context } from "../../context";
import { landmarks, maps, mapTiles } from "../../db/schema";
import { inBatches, lockName, onlyRow } from "../../db/sql";
import type { Db } from "../../db/types";
import type { Tile } from "../../services/geography/basemapData";
import { inBox } from "../finding/geometry";
import { writeExclusively } from "../transactions";
import { insertLandmarks, type NewLandmark } from "./landmarks";
import { type MapRestaurant, saveMapRestaurants } from "./mapRestaurants";

export interface NewMap {
  bounds: Bounds;
  /** Each holds a `StreetTile`, as text since that takes less memory. */
  tiles: (Tile & { json: string })[];
  landmarks: NewLandmark[];
  restaurants: MapRestaurant[];
}

/** Files of one area differ by less than this, since the formats round their bounds differently. */
const SAME_EDGE_DEGREES = 1e-6;

/** Older maps keep only what lies outside the new one. */
async function retireCovered(tx: Db, { bounds, landmarks: added }: NewMap) {
  const { west, south, east, north } = bounds;
  const slack = SAME_EDGE_DEGREES;
  await tx
    .delete(maps)
    .where(
      sql`west >= ${west - slack} and east <= ${east + slack} and south >= ${south - slack} and north <= ${north + slack}`,
    );
  await tx.delete(landmarks).where(and(ne(landmarks.kind, "campus"), inBox(bounds)));

  // A file from the middle of a campus lacks its outline, so a campus gives way only to its namesake.
  const touching = tx
    .select({ id: maps.id })
    .from(maps)
    .where(sql`west <= ${east} and east >= ${west} and south <= ${north} and north >= ${south}`);
  const names = added.filter(({ kind }) => kind === "campus").map(({ name }) => name);
  await tx
    .delete(landmarks)
    .where(
      and(eq(landmarks.kind, "campus"), inArray(landmarks.name, names), inArray(landmarks.mapId, touching)),
    );
}

/** All of it goes in, or none. Gives what became of its restaurants. */
export async function saveMap({ db, clock }: Pick<Context, "db" | "clock">, map: NewMap) {
  const outcome = await db.transaction(async (tx) => {
    await lockName(tx, "chore", "import-map");
    await retireCovered(tx, map);
    const { mapId } = onlyRow(
      await tx
        .insert(maps)
        .values({ ...map.bounds, importedAt: clock.now() })
        .returning({ mapId: maps.id }),
    );
    await inBatches(
      map.tiles,
      (tiles) => tx.insert(mapTiles).values(tiles.map((tile) => ({ ...tile, mapId }))),
      20,
    );
    await inBatches(map.landmarks, (some) => insertLandmarks(tx, mapId, some));
    // Last, so that users' writes wait only for this part. No write of theirs touches the tables above.
    return writeExclusively({ db: tx, clock }, (inner, now) =>
      saveMapRestaurants(inner, map.bounds, map.restaurants, now),
    );
  });
  await db.execute(sql`analyze maps, map_tiles, landmarks, restaurants`);
  return outcome;
}
