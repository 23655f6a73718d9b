import { findHeader, type Header, headerProblem, unreadColumns } from "./columns";
import { type DateOrder, orderShownBy } from "./dates";
import { placeText, type Problem } from "./problems";
import { cellIn, readRow, type SheetRow } from "./row";
import { readTables, type Table } from "./tables";

export const MAX_SHEET_ROWS = 20_000;

export interface DealSheet {
  rows: SheetRow[];
  problems: Problem[];
  /** What was in the file and is not read. */
  notes: string[];
}

function rowsBelow({ rows }: Table, header: Header) {
  const headerText = header.cells.join();
  return rows
    .slice(header.at + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()) && cells.join() !== headerText);
}

/** The order that some of the dates must be in, when none must be in the other. */
function dateOrderOf(cells: string[]): DateOrder | undefined {
  const [order, other] = new Set(cells.flatMap((cell) => orderShownBy(cell) ?? []));
  return other ? undefined : order;
}

/** Throws when the file as a whole cannot be read. */
export async function readDealSheet(file: string, now: Date, dateOrder?: DateOrder): Promise<DealSheet> {
  const tables = await readTables(file);
  const headed = tables.flatMap((table) => {
    const header = findHeader(table);
    return header ? [{ table, header, rows: rowsBelow(table, header) }] : [];
  });
  const withDeals = headed.filter(
    ({ header }) => header.columns.has("restaurant") && header.columns.has("title"),
  );
  const sheetOf = ({ name }: Table) => (withDeals.length > 1 ? name : undefined);

  if (headed.length === 0)
    throw new Error(
      `${file} has no header row. It must be CSV or .xlsx, with the columns Restaurant and Deal.`,
    );
  for (const { table, header } of withDeals.length > 0 ? withDeals : headed) {
    const problem = headerProblem(header);
    const place = { line: table.rows[header.at]?.line ?? 1, sheet: sheetOf(table) };
    if (problem) throw new Error(`${placeText(place)}: ${problem}`);
  }
  const rowCount = withDeals.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount === 0) throw new Error(`${file} has no deals below its header.`);
  if (rowCount > MAX_SHEET_ROWS)
    throw new Error(
      `${file} has more than ${MAX_SHEET_ROWS.toLocaleString("en-US")} rows. Split it, and import each part.`,
    );

  const results = withDeals.flatMap(({ table, header, rows }) => {
    const ends = rows.map(({ cells }) => cellIn(cells, header, "ends"));
    const context = { header, now, dateOrder: dateOrder ?? dateOrderOf(ends) };
    return rows.map(({ line, cells }) => readRow(cells, { line, sheet: sheetOf(table) }, context));
  });
  const columns = new Set(withDeals.flatMap(({ header }) => unreadColumns(header)));
  const sheets = tables.filter((one) => one.rows.length > 0 && !withDeals.some(({ table }) => table === one));
  return {
    rows: results.flatMap((result) => (Array.isArray(result) ? [] : [result])),
    problems: results.flatMap((result) => (Array.isArray(result) ? result : [])),
    notes: [
      columns.size > 0 && `Columns not read: ${[...columns].join(", ")}.`,
      sheets.length > 0 &&
        `Sheets not read, for lack of a Restaurant or Deal column: ${sheets.map(({ name }) => name).join(", ")}.`,
    ].filter((note) => note !== false),
  };
}
