import { headlineOf } from "@student-deals/shared/rules/offer";
import { scheduleText } from "@student-deals/shared/rules/scheduleText";

import { type ImportedRow, importDeals as importRows } from "../models/dealImport/importDeals";
import type { Outcome } from "../models/dealImport/outcomes";
import { systemClock } from "../services/clock";
import type { LastDay } from "../services/dealSheet/dates";
import { placeText, type Problem, problemText } from "../services/dealSheet/problems";
import { MAX_SHEET_ROWS, readDealSheet } from "../services/dealSheet/sheet";
import { MAX_SHEET_MEGABYTES } from "../services/dealSheet/tables";
import { nearestTown } from "../services/geography/nearestTown";
import type { Command } from "./command";

const HELP = `FILE is CSV or .xlsx, of up to ${MAX_SHEET_ROWS.toLocaleString("en-US")} rows and ${MAX_SHEET_MEGABYTES} MB, with a deal on each row. Its header names these
columns, in any order. Only the first two are needed when the map knows the restaurant.

  Restaurant   Sunny Side Diner
  Deal         $4 short stack
  Address      120 College Ave      or Lat and Lng, for a restaurant that the map lacks
  Days         Mon-Fri              blank is every day
  Hours        4-6pm; 9pm-close     blank is all day
  Price        $4                   blank is read from the deal
  Category     Food, Alcohol        one or two; blank is read from the deal
  Ends         2032-05-14           the last day
  Description  With student ID
  Link         example.com/specials

Nothing goes in until every row can. Running it again updates the rows that changed, adds nothing twice, and
revives nothing that was voted gone.

  --dry-run      Show what each row would become, and change nothing.
  --month-first  Read 5/6/2032 as May 6.
  --day-first    Read 5/6/2032 as 5 June.`;

const OUTCOME_TEXTS: Record<Outcome["kind"], string> = {
  added: "new",
  updated: "updated",
  unchanged: "already imported",
  posted: "already posted in the app",
  gone: "removed earlier, so left out",
  repeated: "repeated in the sheet, so left out",
};

const count = (number: number, noun: string) =>
  `${number.toLocaleString("en-US")} ${noun}${number === 1 ? "" : "s"}`;

function endText({ date, minute, instant }: LastDay, expiresAt: string | null, timeZone: string): string {
  if (!expiresAt || (minute ?? instant) === undefined)
    return `last day ${new Date(date).toLocaleDateString("en-US", { timeZone: "UTC", dateStyle: "medium" })}`;
  return `ends ${new Date(expiresAt).toLocaleString("en-US", { timeZone, dateStyle: "medium", timeStyle: "short" })}`;
}

function rowText({ place, outcome, at, isNewRestaurant, content, windows, lastDay }: ImportedRow): string {
  const { title, priceCents, category, alsoCategory, expiresAt, sourceUrl } = content;
  const facts = [
    headlineOf(title, priceCents) ?? "no price",
    alsoCategory ? `${category} and ${alsoCategory}` : category,
    windows.map(scheduleText).join("; ") || "any time",
    lastDay && endText(lastDay, expiresAt, at.timeZone),
    sourceUrl,
  ];
  return [
    `${placeText(place)}: ${title} (${OUTCOME_TEXTS[outcome.kind]})`,
    `  at ${at.name}, ${at.address}${isNewRestaurant ? ` (new, near ${nearestTown(at).name})` : ""}`,
    `  ${facts.filter(Boolean).join(" | ")}`,
  ].join("\n");
}

function summaryOf(rows: ImportedRow[]): string {
  const kinds = Object.entries(OUTCOME_TEXTS).flatMap(([kind, text]) => {
    const { length } = rows.filter(({ outcome }) => outcome.kind === kind);
    return length > 0 ? `${length.toLocaleString("en-US")} ${text}` : [];
  });
  const newRestaurants = new Set(rows.filter((row) => row.isNewRestaurant).map(({ at }) => at.id));
  return `${count(rows.length, "deal")}: ${kinds.join("; ")}. ${count(newRestaurants.size, "new restaurant")}.`;
}

function refusalOf(problems: Problem[]): Error {
  const inOrder = problems.toSorted(
    ({ place: a }, { place: b }) => (a.sheet ?? "").localeCompare(b.sheet ?? "") || a.line - b.line,
  );
  const rows = new Set(inOrder.map(({ place }) => placeText(place)));
  const ending = `Nothing was imported. Correct ${count(rows.size, "row")}, and run this again.`;
  return new Error([...inOrder.map(problemText), "", ending].join("\n"));
}

export const importDeals: Command = {
  summary: "Add a campus's deals from a spreadsheet.",
  help: HELP,
  flags: ["dry-run", "month-first", "day-first"],
  async run({ file, flags, withDatabase }) {
    const [dateOrder, otherOrder] = (["month-first", "day-first"] as const).filter((flag) => flags.has(flag));
    if (otherOrder) throw new Error("Give only one of --month-first and --day-first.");
    const isDryRun = flags.has("dry-run");
    const sheet = await readDealSheet(file, systemClock.now(), dateOrder);
    // The good rows of a bad sheet are tried too, so that one run names every problem.
    const { rows, problems } = await withDatabase((store) =>
      importRows(store, sheet.rows, isDryRun || sheet.problems.length > 0),
    );

    const report = [...(isDryRun ? [...rows.map(rowText), ""] : []), ...sheet.notes];
    if (report.length > 0) console.log(report.join("\n"));
    if (sheet.problems.length + problems.length > 0) throw refusalOf([...sheet.problems, ...problems]);
    console.log(`${summaryOf(rows)}${isDryRun ? " This was a dry run, so nothing changed." : ""}`);
  },
};
