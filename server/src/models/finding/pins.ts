import type { Area, AreaFilters, Pin } from "@student-deals/shared/contracts/finding";
import { type Bounds, boundsAround } from "@student-deals/shared/rules/geo";
import { MAX_PINS } from "@student-deals/shared/rules/limits";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { allOf, queryRows } from "../../db/sql";
import type { Viewer } from "../visibility";
import { cellsAround, cellsIn, inBox, inCells, inCircle } from "./geometry";
import { matchingListings } from "./matching";

const AREAS_ACROSS = 64;

const degreesAcross = ({ west, south, east, north }: Bounds) =>
  Math.max(north - south, east - west + (west > east ? 360 : 0));

/** A power of two, so that areas stay put while the map pans. */
function areaDegrees(filters: AreaFilters, box: Bounds | undefined) {
  const circle = filters.radius === "all" ? undefined : boundsAround(filters, filters.radius);
  const inView = Math.min(...[box, circle].map((bounds) => (bounds ? degreesAcross(bounds) : 360)));
  return 2 ** Math.ceil(Math.log2(Math.max(inView, 0.001) / AREAS_ACROSS));
}

export async function listPins({ db, clock }: Context, viewer: Viewer, filters: AreaFilters, box?: Bounds) {
  const inView = sql`${matchingListings(viewer, filters, clock.now())} match where ${allOf(
    inCells(cellsAround(filters)),
    inCircle(filters),
    box && allOf(inCells(cellsIn(box)), inBox(box)),
  )}`;

  const pins = await queryRows<Pin>(
    db,
    sql`select id::text as "restaurantId", name, lat, lng, count, category
      from (
        select restaurant_id, count(*)::int, (array_agg(category order by created_at desc, deal_id desc))[1] as category
        from ${inView} group by restaurant_id limit ${MAX_PINS + 1}) counted
      join restaurants on restaurants.id = counted.restaurant_id
      order by id`,
  );
  if (pins.length <= MAX_PINS) return { pins, areas: [] };

  const degrees = areaDegrees(filters, box);
  const areas = await queryRows<Area>(
    db,
    sql`select round(avg(lat) * 1e5) / 1e5 as lat, round(avg(lng) * 1e5) / 1e5 as lng, count(*)::int
      from ${inView} group by floor(match.lat / ${degrees}), floor(match.lng / ${degrees}) order by 1, 2`,
  );
  return { pins: [], areas };
}
