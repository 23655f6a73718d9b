import { foldText } from "@student-deals/shared/rules/text";

import { dayNamed } from "./days";

/** How headers name each column, the surest spelling first. One under two columns goes to the first that needs it. */
const SPELLINGS = {
  restaurant:
    "restaurant, restaurant name, business, business name, venue, venue name, place, place name, establishment, bar, store, name, where, location",
  title:
    "deal, deal title, deal name, special, offer, title, discount, promotion, promo, item, what, deal description, description, details",
  description:
    "description, deal description, details, notes, note, fine print, conditions, restrictions, comments",
  address: "address, street address, restaurant address, full address, addr, street, location, where",
  lat: "lat, latitude",
  lng: "lng, lon, long, longitude",
  coordinates: "coordinates, coords, lat lng, lat long, lat lon, latitude longitude, gps, position",
  category: "category, categories, type, deal type, kind",
  alsoCategory: "also category, second category, category 2",
  days: "days, day, day of week, day of the week, days of the week, days of week, weekday",
  hours: "hours, time, times, time of day, hrs",
  when: "when, schedule, days and hours, days hours, day time, days times, day and time",
  from: "start time, from, start, starts, begins, time from",
  to: "end time, to, time to, end, until, ends",
  price: "price, cost, amount, price usd, deal price",
  ends: "ends, end date, expires, expiry, expiration, expiry date, expiration date, expires on, expires at, valid until, valid through, valid thru, good until, good through, last day, end, until",
  link: "link, url, source, source url, source link, website, web site, site",
};

export type Column = keyof typeof SPELLINGS;

export interface Header {
  /** Among the table's rows. */
  at: number;
  cells: string[];
  /** Where each column that was found stands among the cells. */
  columns: Map<Column, number>;
}

export const HEADER_WITHIN_ROWS = 50;

/** "Day(s)", "DAYS:" and "days" are one name, as are "Price ($)" and "Prices". */
const keyOf = (name: string) =>
  foldText(name)
    .replace(/\(.*?\)/g, "")
    .replace(/[^a-z\d]/g, "")
    .replace(/s$/, "");

function columnsOf(cells: string[]) {
  const keys = cells.map(keyOf);
  const columns = new Map<Column, number>();
  for (const [column, spellings] of Object.entries(SPELLINGS) as [Column, string][]) {
    // "End" is a time of day beside a start, and otherwise a date.
    if (column === "to" && !columns.has("from")) continue;
    const taken = [...columns.values()];
    const at = spellings
      .split(", ")
      .map((spelling) => keys.findIndex((key, other) => key === keyOf(spelling) && !taken.includes(other)))
      .find((found) => found >= 0);
    if (at !== undefined) columns.set(column, at);
  }
  return columns;
}

/** The row near the top that names the most columns, so that titles and notes may stand above it. */
export function findHeader({ rows }: { rows: { cells: string[] }[] }): Header | undefined {
  return rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map(({ cells }, at) => ({ at, cells, columns: columnsOf(cells) }))
    .filter(({ columns }) => columns.size > 0)
    .sort((a, b) => b.columns.size - a.columns.size)[0];
}

/** The named columns that nothing is read from. */
export function unreadColumns({ cells, columns }: Header): string[] {
  const read = [...columns.values()];
  return cells.filter((name, at) => name.trim() !== "" && !read.includes(at));
}

/** Why the sheet cannot be read by this header, if so. */
export function headerProblem(header: Header): string | undefined {
  const { cells, columns } = header;
  const missing = [!columns.has("restaurant") && "Restaurant", !columns.has("title") && "Deal"].filter(
    Boolean,
  );
  if (missing.length > 0) return `the header has no ${missing.join(" or ")} column.`;

  const readKeys = [...columns.values()].map((at) => keyOf(cells[at] ?? ""));
  for (const name of unreadColumns(header)) {
    if (readKeys.includes(keyOf(name))) return `the header has two ${name} columns. Rename or remove one.`;
    // Leaving it out would show deals on the wrong days.
    if (dayNamed(keyOf(name)) !== undefined)
      return `the header has a ${name} column. Put each deal's days in one Days column.`;
  }
  return undefined;
}
