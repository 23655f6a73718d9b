import { dealContent, newRestaurant } from "@student-deals/shared/contracts/deals";
import { webLink } from "@student-deals/shared/contracts/fields";
import type { Point } from "@student-deals/shared/rules/geo";
import type { Hours } from "@student-deals/shared/rules/hours";
import { headlineOf } from "@student-deals/shared/rules/offer";
import { MAX_PRICE_CENTS, priceText, readAmount, readPrice } from "@student-deals/shared/rules/price";

import { type Categories, readCategories, settleCategories } from "./categories";
import type { Column, Header } from "./columns";
import { type DateOrder, type LastDay, readLastDay } from "./dates";
import { readCoordinates, readLatitude, readLongitude } from "./positions";
import { CellError, checked, type Problem, type RowPlace } from "./problems";
import { readEntries, toWindows } from "./schedule";

/** A row, read as far as it can be without the database. */
export interface SheetRow extends Categories {
  place: RowPlace;
  header: Header;
  restaurant: { name: string; address: string; position: Point | null };
  title: string;
  description: string | null;
  priceCents: number | null;
  windows: Hours[];
  lastDay: LastDay | null;
  sourceUrl: string | null;
}

const BLANK = /^(?:[-–—]+|n\/?a|none|null)$/i;
const SPREADSHEET_ERROR = /^#(?:[A-Z/0]+[!?]|N\/A|#+)$/;
const MAX_QUOTED = 60;
const sourceLink = webLink("The link");

/** Names the column as the header spells it. */
export function problemIn(
  { place, header }: Pick<SheetRow, "place" | "header">,
  column: Column,
  cause: string,
): Problem {
  const at = header.columns.get(column) ?? header.columns.get("coordinates") ?? -1;
  return { place, column: header.cells[at]?.replace(/\s+/g, " ").trim() ?? column, cause };
}

export const cellIn = (cells: string[], { columns }: Header, column: Column) =>
  cells[columns.get(column) ?? -1]
    ?.replace(/\u200b/g, "")
    .trim()
    .replace(BLANK, "") ?? "";

export const quoted = (text: string) =>
  JSON.stringify(text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text);

/** Null for a discount. */
function readPriceCell(cell: string): number | null {
  if (/^\$?\s?\d{1,3}\.\d{3}$/.test(cell)) throw new CellError("has three decimals.");
  if (/^[-−(]/.test(cell)) throw new CellError("is negative. Put a discount in the deal's words.");
  const cents =
    readAmount(cell.replace(/^(\d+)\s*(?:[-–]\s*[\d.]+|each|ea\.?|\+)$/i, "$1")) ?? readPrice(cell);
  if (cents === null && !headlineOf(cell, null) && !/^var(?:ies|ious)$/i.test(cell))
    throw new CellError(`is no price. Write it as in "$7.50", "75¢" or "free", or leave it blank.`);
  if (cents !== null && cents > MAX_PRICE_CENTS)
    throw new CellError(`is over ${priceText(MAX_PRICE_CENTS)}.`);
  return cents;
}

/** Spreadsheets turn "4-6" into the sixth of April. */
function readScheduleCell(cell: string, isAlcohol: boolean) {
  if (/^(?:\d{4}-\d\d-\d\d|\d\d?-(?!sat|sun)[a-z]{3}$|[a-z]{3}-\d\d?$|\d\d?\/\d\d?\/\d+)/i.test(cell))
    throw new CellError(`is a date. If the spreadsheet made it of a time such as 4-6, type "4-6pm".`);
  return readEntries(cell, isAlcohol);
}

export interface RowContext {
  header: Header;
  dateOrder: DateOrder | undefined;
  now: Date;
}

/** Gives the row, or everything that is wrong with it. */
export function readRow(cells: string[], place: RowPlace, context: RowContext): SheetRow | Problem[] {
  const { header, dateOrder, now } = context;
  const problems: Problem[] = [];
  const cell = (column: Column) => cellIn(cells, header, column);
  const complain = (column: Column, cause: string) =>
    problems.push(problemIn({ place, header }, column, cause));

  /** Undefined for a blank cell, and for a bad one. */
  function read<Value>(column: Column, reader: (text: string) => Value, text = cell(column)) {
    if (!text) return undefined;
    try {
      if (SPREADSHEET_ERROR.test(text)) throw new CellError("is a spreadsheet's error.");
      if (text.includes("\ufffd"))
        throw new CellError("has a letter that was lost. Save the file as CSV UTF-8.");
      return reader(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      complain(column, `${quoted(text)} ${error.message}`);
      return undefined;
    }
  }

  const extra = cells.slice(header.cells.length).find((text) => text.trim());
  if (extra) {
    const cause = `${quoted(extra)} is past the last column. Put quotes around a cell that has a comma in it.`;
    return [{ place, column: `column ${header.cells.length + 1}`, cause }];
  }

  for (const needed of ["restaurant", "title"] as const) if (!cell(needed)) complain(needed, "is blank.");
  const name = read("restaurant", (text) => checked(newRestaurant.shape.name, text));
  const title = read("title", (text) => checked(dealContent.shape.title, text));
  const description = read("description", (text) => checked(dealContent.shape.description, text));
  const address = read("address", (text) => checked(newRestaurant.shape.address, text));

  const [lat, lng] = [read("lat", readLatitude), read("lng", readLongitude)];
  if (!cell("lat") !== !cell("lng"))
    complain(cell("lat") ? "lat" : "lng", "needs both a latitude and a longitude.");
  const position =
    lat !== undefined && lng !== undefined ? { lat, lng } : read("coordinates", readCoordinates);

  const given = read(
    "category",
    readCategories,
    [cell("category"), cell("alsoCategory")].filter(Boolean).join(", "),
  );
  const categories = settleCategories(given ?? [], title ?? "");
  const isAlcohol = [categories.category, categories.alsoCategory].includes("alcohol");

  const [from, to] = [cell("from"), cell("to")];
  const times =
    from && to ? `${from}-${to}` : to ? `until ${to}` : from.replace(/^(?=[\d:. ]+(?:[ap]m?)?$)/i, "from ");
  const timeColumns = (["days", "when", "hours", "from"] as const).filter((column) =>
    header.columns.has(column),
  );
  const entries = timeColumns.flatMap(
    (column) =>
      read(column, (text) => readScheduleCell(text, isAlcohol), column === "from" ? times : undefined) ?? [],
  );
  const lastFilled = timeColumns.findLast(cell) ?? "from";
  const windows = read(lastFilled, () => toWindows(entries), cell(lastFilled) || times);

  const priceCents = read("price", readPriceCell);
  const lastDay = read("ends", (text) => readLastDay(text, dateOrder, now));
  const sourceUrl = read("link", (text) => checked(sourceLink, text));
  if (!name || !title || problems.length > 0) return problems;

  return {
    place,
    header,
    restaurant: { name, address: address ?? "", position: position ?? null },
    title: withDiscount(title, priceCents === null ? cell("price") : ""),
    description: description || null,
    ...categories,
    priceCents: priceCents === undefined ? readPrice(title) : priceCents,
    windows: windows ?? [],
    lastDay: lastDay ?? null,
    sourceUrl: sourceUrl ?? null,
  };
}

/** A discount has no field of its own, so "Wings" priced "50% off" says so in its title. */
function withDiscount(title: string, priceCell: string): string {
  const longer = `${title}, ${priceCell}`;
  const isNews = headlineOf(priceCell, null) !== null && headlineOf(title, null) === null;
  return isNews && dealContent.shape.title.safeParse(longer).success ? longer : title;
}
