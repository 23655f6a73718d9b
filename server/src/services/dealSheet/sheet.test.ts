import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import iconv from "iconv-lite";

import { problemText } from "./problems";
import { MAX_SHEET_ROWS, readDealSheet } from "./sheet";

const NOW = new Date("2030-01-07T12:00:00Z");
const WORKBOOK = join(__dirname, "sample.xlsx");
const folder = mkdtempSync(join(tmpdir(), "sheets-"));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content, dateOrder?) {
  writeFileSync(join(folder, "deals"), content);
  return readDealSheet(join(folder, "deals"), NOW, dateOrder);
}
const dealsOf = async (content) => {
  const { rows, problems } = await read(content);
  expect(problems).toEqual([]);
  return rows.map((row) => ({ ...row, place: undefined, header: undefined }));
};
const withCell = (column, cell, title = "Tacos") => `Restaurant,Deal,${column}\nCasa,"${title}","${cell}"`;
const problemsOf = async (content) => (await read(content)).problems.map(problemText);

const CLEAN = `Restaurant,Deal,Lat,Lng,Price,Days,Notes
Café Añejo,Joe’s ½ pound burger,37.87,-122.26,7.5,Tue,"For all of the students in the town, and for the rest of them in the evening"`;

test.each([
  ["semicolons and decimal commas", CLEAN.replace(/,(?! )/g, ";").replace(/(\d)\./g, "$1,")],
  ["tabs, in UTF-16", iconv.encode(CLEAN.replace(/,(?! )/g, "\t"), "utf-16")],
  ["Windows' encoding and line ends", iconv.encode(CLEAN.replace("\n", "\r\n"), "windows-1252")],
  ["a byte order mark and old Mac line ends", `\ufeff${CLEAN.replace("\n", "\r")}`],
  ["a title, and blank rows", `sep=,\n"Deals; spring",,\n\n${CLEAN.replace("\n", "\n,,,\n")}\n\n`],
  ["other headers", CLEAN.replace(/.*/, "PLACE NAME, special ,Latitude,long,Cost ($),Day(s),Details:")],
])("a sheet with %s reads as the clean one does", async (_, content) => {
  const clean = await dealsOf(CLEAN);
  expect(clean).toMatchObject([
    {
      restaurant: { name: "Café Añejo", position: { lng: -122.26 } },
      title: "Joe’s ½ pound burger",
      priceCents: 750,
    },
  ]);
  expect(await dealsOf(content)).toEqual(clean);
});

test("a workbook's date, time and number cells are read, on whichever sheet has the deals", async () => {
  const { rows, problems, notes } = await readDealSheet(WORKBOOK, NOW);
  expect(problems).toEqual([]);
  expect(notes).toEqual([expect.stringContaining("Read me")]);
  expect(rows).toMatchObject([
    {
      place: { line: 5 },
      priceCents: 150,
      windows: [{ from: "22:00", to: "02:00" }],
      lastDay: { date: "2032-05-06" },
    },
    { restaurant: { name: "1951" }, priceCents: 310, lastDay: { date: "2032-05-14", minute: 18 * 60 } },
    { priceCents: 0, windows: [{ days: [2], from: "11:10", to: "00:00" }] },
    { windows: [{ from: "21:00", untilClose: true }] },
  ]);
});

test.each([
  ["Price", "", "75¢ tacos", { priceCents: 75 }],
  ["Price", "2 for $6", "Tacos", { priceCents: 600 }],
  ["Price", "50% off", "Wings", { priceCents: null, title: "Wings, 50% off" }],
  ["Price", "n/a", "$2 tacos", { priceCents: 200 }],
  ["Category", "Groceries", "Tacos", { category: "grocery", alsoCategory: null }],
  ["Category", "beer & PIZZA", "Tacos", { category: "alcohol", alsoCategory: "food" }],
  ["Category", "Drinks", "$3 drafts", { category: "alcohol" }],
  ["Category", "Drinks", "$3 lemonade", { category: "drinks" }],
  ["Category", "", "$3 lattes", { category: "coffee" }],
  ["Category", "", "Burger and a pint", { category: "food", alsoCategory: "alcohol" }],
  ["Category", "", "10% off with ID", { category: "food", alsoCategory: null }],
  ["Ends", "5/14/32", "Tacos", { lastDay: { date: "2032-05-14" } }],
  ["Ends", "14.05.2032", "Tacos", { lastDay: { date: "2032-05-14" } }],
  ["Ends", "through May 14th", "Tacos", { lastDay: { date: "2030-05-14" } }],
  ["Ends", "48348", "Tacos", { lastDay: { date: "2032-05-14" } }],
  ["Ends", "ongoing", "Tacos", { lastDay: null }],
  ["When", "Tue 5-8pm", "Tacos", { windows: [{ days: [2], from: "17:00", to: "20:00" }] }],
  ["Coordinates", "37.87° N, 122.26° W", "Tacos", { restaurant: { position: { lat: 37.87, lng: -122.26 } } }],
  ["Link", "example.com/a", "Tacos", { sourceUrl: "https://example.com/a" }],
])("%s %j, for %s", async (column, cell, title, expected) =>
  expect(await dealsOf(withCell(column, cell, title))).toMatchObject([expected]),
);

test.each([
  ["Price", "cheap", "is no price"],
  ["Price", "1.234", "has three decimals"],
  ["Price", "-2", "is negative"],
  ["Category", "Stuff", "is no category"],
  ["Category", "food, coffee, dessert", "more than two"],
  ["Hours", "6-Apr", "is a date"],
  ["Ends", "5/6/2032", "the month or the day first"],
  ["Ends", "2/30/2032", "is no date"],
  ["Ends", "soon", "is no date"],
  ["Link", "javascript:alert(1)", "must be a web address"],
  ["Notes", "#REF!", "spreadsheet's error"],
])("%s %j is named by line, column and cause", async (column, cell, cause) => {
  const problems = await problemsOf(withCell(column, cell));
  expect(problems).toEqual([expect.stringContaining(cause)]);
  expect(problems[0]).toContain(`Line 2, ${column}: "${cell}"`);
});

test("another date in the column, or a flag, settles whether the month is first", async () => {
  const firstEnd = async (...args: [string, string?]) => (await read(...args)).rows[0]?.lastDay?.date;
  const sheet = withCell("Ends", "5/6/2032");
  expect(await firstEnd(`${sheet}\nCasa,Soup,5/14/2032`)).toBe("2032-05-06");
  expect(await firstEnd(`${sheet}\nCasa,Soup,14/5/2032`)).toBe("2032-06-05");
  expect(await firstEnd(sheet, "day-first")).toBe("2032-06-05");
});

test("lines count blank rows and the breaks inside cells", async () =>
  expect(
    await problemsOf(`Title\r\n\r\nRestaurant,Deal\r\nCasa,"Two\r\nlines"\r\n,Soup\r\nCasa,Chips, salsa`),
  ).toEqual([
    "Line 6, Restaurant: is blank.",
    expect.stringMatching(/^Line 7, column 3: "salsa" is past the last column/),
  ]));

test.each([
  ["Restaurant,Days\nCasa,Mon", "Line 1: the header has no Deal column"],
  ["Restaurant,Deal,Price,price\nCasa,Soup,1,2", "two price columns"],
  ["Restaurant,Deal,Mon,Tue\nCasa,Soup,x,", "one Days column"],
  ["Restaurant,Deal\n", "no deals below its header"],
  ['Restaurant,Deal\nCasa,"Soup\nCasa,Tacos', "Line 2: a cell opens a quote"],
  [Buffer.from("ffd8ffe000104a464946000101", "hex"), "no header row"],
  [Buffer.from("d0cf11e0a1b11ae1", "hex"), "old .xls"],
  [readFileSync(WORKBOOK).subarray(0, 2000), "not a whole .xlsx"],
  [`Restaurant,Deal\n${"Casa,Soup\n".repeat(MAX_SHEET_ROWS + 1)}`, "more than 20,000 rows"],
  [Buffer.alloc(11 * 1024 * 1024), "larger than 10 MB"],
])("a whole file is refused, case %#", (content, cause) => expect(read(content)).rejects.toThrow(cause));
