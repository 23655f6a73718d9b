// Nearest first reads restaurants in rings around the centre, so that it need not measure them all.
import { type Circle, EARTH_RADIUS_MILES } from "@student-deals/shared/rules/geo";
import { type SQL, sql } from "drizzle-orm";

import { conditionFence, inlineNumber, subqueryFence } from "../../db/planner";
import { boxAround, milesFrom, positionInBox } from "./geometry";

/** Up to here a ring is read through the box around it. Farther out that box holds too much, so tiles are used. */
const NEAR_MILES = 300;
/** How far past the search's start each near ring reaches. */
const NEAR_RING_MILES = [0.1, 0.3, 1, 2, 4, 8, 16, 32, 64, 128, 256];
const FAR_RING_MILES = 100;
/** No point of a 1° tile is farther than this from its middle. */
const TILE_REACH_MILES = 50;
const FARTHEST_MILES = Math.ceil(Math.PI * EARTH_RADIUS_MILES);

const IN_RING = sql`miles > ring.beyond and miles <= ring.within`;

const square = (degrees: number) =>
  sql`box(point(west, south), point(west + ${inlineNumber(degrees)}, south + ${inlineNumber(degrees)}))`;

const OCCUPIED_SQUARES = subqueryFence(sql`
  select * from generate_series(-90, 90, 10) south, generate_series(-180, 180, 10) west
  where ${conditionFence(sql`exists (select from restaurants where ${positionInBox(square(10))})`)}`);

/** The 1° tiles, with their middles, of each 10° square that has a restaurant. */
const TILES = sql`(
  select tile_south as south, tile_west as west, tile_south + 0.5::float8 as lat, tile_west + 0.5::float8 as lng
  from ${OCCUPIED_SQUARES} occupied,
    generate_series(south, south + 9) tile_south, generate_series(west, west + 9) tile_west)`;

/** A box includes its sides, so a restaurant on a side is left to just one of the tiles that share it. */
const IN_TILES_OF_RING = sql`(
  select restaurants.* from tiles,
  lateral ${subqueryFence(sql`select * from restaurants where ${positionInBox(square(1))}`)} restaurants
  where tiles.miles between ring.beyond - ${inlineNumber(TILE_REACH_MILES)} and ring.within + ${inlineNumber(TILE_REACH_MILES)}
    and ${conditionFence(sql`floor(lat) = south and floor(lng) = west`)}) restaurants`;

/**
 * Runs a query for each ring, from `startMiles` outwards, and gives all the rows as a table. The query gets
 * a table that holds the ring's restaurants among others, and the test of their `miles`.
 * A lateral join takes the rings in their order, so an outer one is read only while rows are lacking.
 */
export function inEachRing(circle: Circle, startMiles: number, query: (places: SQL, inRing: SQL) => SQL) {
  const radius = circle.radius === "all" ? Infinity : circle.radius;
  const reaches = NEAR_RING_MILES.map((miles) => startMiles + miles).filter((miles) => miles <= NEAR_MILES);
  const rings = reaches
    .map((within, index) => ({ beyond: reaches[index - 1] ?? -1, within }))
    .filter(({ beyond }) => beyond <= radius)
    .map((ring) => ({ ...ring, box: boxAround(circle, Math.min(ring.within, radius)) }));
  const near = sql`select found.*
    from json_to_recordset(${JSON.stringify(rings)}::text::json) ring(beyond float8, within float8, box box),
    lateral (${query(sql`restaurants where ${positionInBox(sql`ring.box`)}`, IN_RING)}) found`;
  if (circle.radius !== "all") return sql`(${near})`;

  const farStart = sql`${reaches.at(-1) ?? startMiles - 1}::float8`;
  const width = inlineNumber(FAR_RING_MILES);
  const farRings = subqueryFence(sql`
    select ${farStart} + nth * ${width} as beyond, ${farStart} + (nth + 1) * ${width} as within
    from generate_series(0, ${inlineNumber(Math.ceil(FARTHEST_MILES / FAR_RING_MILES))}) nth`);
  const far = sql`with tiles as materialized (select south, west, ${milesFrom(circle)} as miles from ${TILES} tile)
    select found.* from ${farRings} ring,
    lateral (${query(IN_TILES_OF_RING, IN_RING)}) found`;
  return sql`(${near} union all (${far}))`;
}
