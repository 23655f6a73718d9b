// Turns a file into rows of text, whichever program saved it.
import { isUtf8 } from "node:buffer";
import { readFile, stat } from "node:fs/promises";

import { DAY_MS, MINUTE_MS } from "@student-deals/shared/rules/time";
import chardet from "chardet";
import { CsvError, parse } from "csv-parse/sync";
import iconv from "iconv-lite";
import readWorkbook from "read-excel-file/node";

import { findHeader, HEADER_WITHIN_ROWS } from "./columns";

export const MAX_SHEET_MEGABYTES = 10;

export interface Table {
  name?: string;
  rows: { line: number; cells: string[] }[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const ZIP_SIGNATURE = "PK\x03\x04";
// Excel's old .xls, and a workbook with a password.
const COMPOUND_FILE_SIGNATURE = "\xd0\xcf\x11\xe0";

function parseText(text: string, delimiter: string, rowLimit?: number): Table {
  const rows: Table["rows"] = [];
  let line = 1;
  try {
    parse(text, {
      delimiter,
      to: rowLimit,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: string[], { lines }) => {
        rows.push({ line, cells });
        line = lines + 1;
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // A wrong delimiter is only being tried.
    if (rowLimit === undefined)
      throw new Error(`Line ${line}: a cell opens a quote (") that is never closed.`);
  }
  return { rows };
}

function readText(bytes: Buffer): Table {
  // Asked about UTF-8 that is mostly plain English, chardet often says Latin-1.
  const text = iconv
    .decode(bytes, (!isUtf8(bytes) && chardet.detect(bytes)) || "UTF-8")
    .replace(/\r\n?/g, "\n");
  // The right delimiter is the one that makes the most of the header.
  const columnsWith = (delimiter: string) =>
    findHeader(parseText(text, delimiter, HEADER_WITHIN_ROWS))?.columns.size ?? 0;
  const [delimiter = ","] = DELIMITERS.toSorted((a, b) => columnsWith(b) - columnsWith(a));
  return parseText(text, delimiter);
}

/** A time without a date is stored as a part of day zero, in 1899 or 1904. */
const FIRST_REAL_YEAR = 1905;

function cellText(value: unknown): string {
  if (value instanceof Date) {
    // Times are fractions of a day, so they come a hair short.
    const moment = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
    const [date, time] = [moment.toISOString().slice(0, 10), moment.toISOString().slice(11, 16)];
    if (moment.getUTCFullYear() < FIRST_REAL_YEAR) return `${time}:00`;
    return moment.getTime() % DAY_MS === 0 ? date : `${date} ${time}`;
  }
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  return typeof value === "string" || typeof value === "boolean" ? String(value) : "";
}

async function readSheets(file: string, bytes: Buffer): Promise<Table[]> {
  const sheets = await readWorkbook(bytes).catch(() => {
    throw new Error(`${file} is not a whole .xlsx workbook. Export it again, as .xlsx or CSV.`);
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells, at) => ({ line: at + 1, cells: cells.map(cellText) })),
  }));
}

/** Goes by the file's content, since its name may say anything. */
export async function readTables(file: string): Promise<Table[]> {
  if ((await stat(file)).size > MAX_SHEET_MEGABYTES * 1024 * 1024)
    throw new Error(`${file} is larger than ${MAX_SHEET_MEGABYTES} MB. Split it, and import each part.`);
  const bytes = await readFile(file);
  const signature = bytes.toString("latin1", 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE)
    throw new Error(`${file} is an old .xls workbook, or has a password. Save it as a plain .xlsx or CSV.`);
  return signature === ZIP_SIGNATURE ? readSheets(file, bytes) : [readText(bytes)];
}
