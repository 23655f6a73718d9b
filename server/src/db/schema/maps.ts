// What `import-map` stores.
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";

import { instant, tsvector } from "./columns";
import { restaurants } from "./deals";

/** One row for each imported file. Where two overlap, the one with the higher id shows. */
export const maps = pgTable("maps", {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  west: doublePrecision().notNull(),
  south: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
  importedAt: instant().notNull(),
});

const mapReference = () =>
  integer()
    .notNull()
    .references(() => maps.id, { onDelete: "cascade" });

export const mapTiles = pgTable(
  "map_tiles",
  {
    mapId: mapReference(),
    z: smallint().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    /** A `StreetTile`. */
    json: text().notNull(),
  },
  (t) => [primaryKey({ columns: [t.mapId, t.z, t.x, t.y] })],
);

/** In the order that searches give them. */
export const LANDMARK_KINDS = ["campus", "hall", "street", "address"] as const;

export const landmarks = pgTable(
  "landmarks",
  {
    mapId: mapReference(),
    kind: text({ enum: LANDMARK_KINDS }).notNull(),
    /** True for the largest campus of its map. */
    isMain: boolean().notNull().default(false),
    name: text().notNull(),
    /** Its campus or town. */
    locality: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    houseNumber: integer(),
    /** Each of its names as `landmarkKey` writes it, `name` first. */
    keys: text().array().notNull(),
    nameWords: tsvector().notNull(),
    /** Those of its names, and of the campus and towns around it. */
    words: tsvector().notNull(),
  },
  (t) => [
    index().using("gin", t.words),
    index().on(t.mapId),
    index("landmarks_main")
      .on(t.name)
      .where(sql`is_main`),
  ],
);

/** What each of the map's restaurants became, so that one that was renamed or merged since is not added again. */
export const mapRestaurants = pgTable(
  "map_restaurants",
  {
    osmId: text().primaryKey(),
    /** As the map had it. */
    name: text().notNull(),
    restaurantId: integer()
      .notNull()
      .references(() => restaurants.id, { onDelete: "cascade" }),
  },
  (t) => [index().on(t.restaurantId)],
);
