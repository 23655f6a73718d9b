// Finds the restaurant of each row.
import type { NewRestaurant } from "@student-deals/shared/contracts/deals";
import { milesBetween, type Point } from "@student-deals/shared/rules/geo";
import { nameKey } from "@student-deals/shared/rules/text";
import { isNotNull } from "drizzle-orm";

import { deals } from "../../db/schema";
import type { Db } from "../../db/types";
import type { Column } from "../../services/dealSheet/columns";
import type { Problem } from "../../services/dealSheet/problems";
import { problemIn, quoted, type SheetRow } from "../../services/dealSheet/row";
import { landmarkKey } from "../../services/geography/landmarkNames";
import { findOrAddRestaurants } from "../findOrAddRestaurants";
import { findAddress } from "../maps/landmarks";
import { type KnownNames, readKnownNames } from "./knownNames";

type Written = SheetRow["restaurant"];

/** A stored restaurant's id, one that may be new, or why there is neither. */
type Found = number | NewRestaurant | { column: Column; cause: string };

/** An address marks a building's door, and a map's restaurant may be drawn anywhere inside. */
const SAME_ADDRESS_MILES = 0.1;
const SAME_TOWN_MILES = 25;
const MAX_LISTED = 3;

/** A restaurant as the sheet gives it. Kept on its deals, it finds them again after a moderator's correction. */
export const sheetPlaceOf = ({ name, address, position }: Written) =>
  `${nameKey(name)}|${position ? `${position.lat.toFixed(4)},${position.lng.toFixed(4)}` : nameKey(address)}`;

const streetKey = (address: string) => landmarkKey(address.split(",")[0] ?? "");
const houseNumber = (address: string) => /^\d+/.exec(address)?.[0];
const isPlaced = ({ address, position }: Written) => position !== null || address !== "";

/** With their coordinates, so that the right ones can be copied into the sheet. */
function listed(places: (Point & { address: string | null })[]): string {
  const texts = places.map(
    ({ address, lat, lng }) => `${address ?? ""} (${lat.toFixed(5)}, ${lng.toFixed(5)})`,
  );
  const more = texts.length > MAX_LISTED ? `; and ${texts.length - MAX_LISTED} more` : "";
  return texts.slice(0, MAX_LISTED).join("; ") + more;
}

function byName({ name }: Written, known: KnownNames, earlierId: number | undefined): Found {
  const [first, ...others] = known.named(name);
  if (first && others.length > 0) {
    const cause = `${quoted(name)} could be several places: ${listed([first, ...others])}. Give its address or coordinates.`;
    return { column: "restaurant", cause };
  }
  const id = first?.id ?? earlierId;
  if (id !== undefined) return id;
  const alike = known.suggestFor(name);
  const advice = alike ? `If it is not ${quoted(alike.name)}, give` : "Give";
  return {
    column: "restaurant",
    cause: `${quoted(name)} is not on the map. ${advice} its address or coordinates.`,
  };
}

async function byAddress(tx: Db, { name, address }: Written, known: KnownNames): Promise<Found> {
  const named = known.named(name);
  const [there, elsewhere] = named.filter((one) => streetKey(one.address) === streetKey(address));
  if (there && !elsewhere) return there.id;

  const [place, ...others] = await findAddress(tx, address);
  if (place && others.every((other) => milesBetween(place, other) <= SAME_ADDRESS_MILES)) {
    const near = named.find((one) => milesBetween(one, place) <= SAME_ADDRESS_MILES);
    return near?.id ?? { name, address, lat: place.lat, lng: place.lng };
  }
  // With another house number it is another branch.
  const [only, second] = named;
  if (only && !second && !(houseNumber(only.address) && houseNumber(address))) return only.id;
  const hint = only && !place ? ` The name is known at ${listed(named)}.` : "";
  const cause = place
    ? `could be several places: ${listed([place, ...others])}. Add the town, or give`
    : "is not on the map. Give";
  return { column: "address", cause: `${quoted(address)} ${cause} the restaurant's coordinates.${hint}` };
}

/** A lost minus sign or swapped columns would put a restaurant on another continent without a word. */
function byPosition(written: Written, { lat, lng }: Point, middle: Point): Found {
  const isNear = (point: Point) => milesBetween(point, middle) <= SAME_TOWN_MILES;
  if (lat === 0 && lng === 0)
    return { column: "lat", cause: "0, 0 is in the ocean. Leave both blank, or correct them." };
  const slips = [
    { lat, lng: -lng },
    { lat: -lat, lng },
    { lat: lng, lng: lat },
  ];
  const meant = isNear({ lat, lng }) ? undefined : slips.find(isNear);
  if (!meant) return { name: written.name, address: written.address, lat, lng };
  return {
    column: "lng",
    cause: `${lat}, ${lng} is far from the other rows. Is it ${meant.lat}, ${meant.lng}?`,
  };
}

function middleOf(rows: SheetRow[]): Point {
  const positions = rows.flatMap(({ restaurant }) => restaurant.position ?? []);
  const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;
  return { lat: median(positions.map(({ lat }) => lat)), lng: median(positions.map(({ lng }) => lng)) };
}

/** A row that gives only a name means the restaurant that other rows place, if they agree. */
function withPlacesShared(rows: SheetRow[]): SheetRow[] {
  const placed = new Map<string, Written | null>();
  for (const { restaurant } of rows.filter((row) => isPlaced(row.restaurant))) {
    const other = placed.get(nameKey(restaurant.name));
    const agrees =
      other === undefined || (other !== null && sheetPlaceOf(other) === sheetPlaceOf(restaurant));
    placed.set(nameKey(restaurant.name), agrees ? restaurant : null);
  }
  return rows.map((row) =>
    isPlaced(row.restaurant)
      ? row
      : { ...row, restaurant: placed.get(nameKey(row.restaurant.name)) ?? row.restaurant },
  );
}

export interface LocatedRow extends SheetRow {
  sheetPlace: string;
  restaurantId: number;
}

/** Adds the restaurants that are new. */
export async function locateRows(tx: Db, sheetRows: SheetRow[], now: Date) {
  const rows = withPlacesShared(sheetRows).map((row) => ({
    ...row,
    sheetPlace: sheetPlaceOf(row.restaurant),
  }));
  const stored = await tx
    .selectDistinct({ place: deals.sheetPlace, id: deals.restaurantId })
    .from(deals)
    .where(isNotNull(deals.sheetPlace));
  const earlierIds = new Map(stored.map(({ place, id }) => [place, id]));
  const middle = middleOf(rows);

  let known: KnownNames | undefined;
  async function find(written: Written, earlierId: number | undefined): Promise<Found> {
    if (earlierId !== undefined && isPlaced(written)) return earlierId;
    if (written.position) return byPosition(written, written.position, middle);
    known ??= await readKnownNames(tx);
    return written.address ? byAddress(tx, written, known) : byName(written, known, earlierId);
  }
  const found = new Map<string, Found>();
  for (const { restaurant, sheetPlace } of rows)
    if (!found.has(sheetPlace)) found.set(sheetPlace, await find(restaurant, earlierIds.get(sheetPlace)));

  const wanted = [...found].flatMap(([place, one]) =>
    typeof one === "object" && "name" in one ? { place, one } : [],
  );
  const added = await findOrAddRestaurants(
    tx,
    wanted.map(({ one }) => one),
    now,
  );
  added.forEach(({ id }, at) => found.set(wanted[at]?.place ?? "", id));

  const located: LocatedRow[] = [];
  const problems: Problem[] = [];
  for (const row of rows) {
    const one = found.get(row.sheetPlace);
    if (typeof one === "number") located.push({ ...row, restaurantId: one });
    else if (one && "cause" in one) problems.push(problemIn(row, one.column, one.cause));
  }
  return { located, problems, newIds: new Set(added.flatMap(({ id, isNew }) => (isNew ? id : []))) };
}
