import type { Bounds } from "@student-deals/shared/rules/geo";
import { sql } from "drizzle-orm";

import { landmarks, maps } from "../../db/schema";
import { queryRows } from "../../db/sql";
import type { Db } from "../../db/types";
import { type Tile, unproject } from "../../services/geography/basemapData";
import { STREET_ZOOMS, type StreetTile } from "../../services/geography/streetData";
import type { MapSheet } from "../../services/geography/streetTiles";

/** A map within this many tiles can cover a name that reaches into a tile, so it counts as near. */
const NEAR_TILES = 1;

/** Read at each request, so that every server process shows an import at once. Oldest first. */
export async function readSheets(db: Db, { z, x, y }: Tile): Promise<MapSheet[]> {
  if (z < STREET_ZOOMS.first) return [];
  const from = unproject((x - NEAR_TILES) / 2 ** z, (y - NEAR_TILES) / 2 ** z);
  const to = unproject((x + 1 + NEAR_TILES) / 2 ** z, (y + 1 + NEAR_TILES) / 2 ** z);
  const deeper = Math.max(0, z - STREET_ZOOMS.lastCut);
  const rows = await queryRows<Bounds & { json: string | null }>(
    db,
    sql`select west, south, east, north,
        (select json from map_tiles
          where map_id = maps.id and z = ${z - deeper} and x = ${x >> deeper} and y = ${y >> deeper})
      from maps where west < ${to.lng} and east > ${from.lng} and south < ${from.lat} and north > ${to.lat}
      order by id`,
  );
  return rows.map(({ json, ...bounds }) => ({
    bounds,
    contents: json ? (JSON.parse(json) as StreetTile) : null,
  }));
}

/** What the app needs to know of the imported maps. */
export async function describeMaps(db: Db) {
  const [imported, campuses] = await Promise.all([
    db.select().from(maps).orderBy(maps.id),
    db
      .select({ name: landmarks.name, lat: landmarks.lat, lng: landmarks.lng })
      .from(landmarks)
      .where(sql`is_main`)
      .orderBy(landmarks.name),
  ]);
  const newest = imported.at(-1);
  return {
    // With the time, since ids are used again after a restore.
    mapVersion: newest ? `${newest.id}-${newest.importedAt.getTime().toString(36)}` : "0",
    streetAreas: imported.map(({ west, south, east, north }) => ({ west, south, east, north })),
    campuses,
  };
}
