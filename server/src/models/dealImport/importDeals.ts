import { fromWallMinutes } from "@student-deals/shared/rules/hours";
import { comesBeforeEnd, endOfNight, type Schedule, toSchedule } from "@student-deals/shared/rules/schedule";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { deals, restaurants, type SheetContent } from "../../db/schema";
import { intArrayParam } from "../../db/sql";
import type { Db } from "../../db/types";
import type { LastDay } from "../../services/dealSheet/dates";
import type { Problem } from "../../services/dealSheet/problems";
import { problemIn, type SheetRow } from "../../services/dealSheet/row";
import { writeRestaurants } from "../transactions";
import { type LocatedRow, locateRows } from "./locate";
import { decideOutcomes, type Outcome } from "./outcomes";
import { saveRows } from "./saveRows";

export interface ImportedRow extends LocatedRow {
  content: SheetContent;
  outcome: Outcome;
  at: typeof restaurants.$inferSelect;
  isNewRestaurant: boolean;
}

export interface ImportResult {
  rows: ImportedRow[];
  problems: Problem[];
}

/** Undoes the transaction, and carries out what it would have done. */
class Undone extends Error {
  constructor(readonly result: ImportResult) {
    super("The import was undone.");
  }
}

function endOf({ date, minute, instant }: LastDay, schedule: Schedule, timeZone: string): Date {
  if (instant !== undefined) return new Date(instant);
  if (minute === undefined) return new Date(endOfNight(schedule, date, timeZone));
  return new Date(fromWallMinutes(Date.parse(date) / MINUTE_MS + minute, timeZone));
}

function contentOf(row: SheetRow, timeZone: string): SheetContent {
  const { title, description, priceCents, category, alsoCategory, sourceUrl, lastDay } = row;
  const schedule = toSchedule(row.windows);
  const expiresAt = lastDay && endOf(lastDay, schedule, timeZone).toISOString();
  return { title, description, priceCents, category, alsoCategory, sourceUrl, ...schedule, expiresAt };
}

/** Only a new deal must still be to come, so that a sheet can be run again after some of its deals have ended. */
function endProblems(row: ImportedRow, now: Date): Problem[] {
  const { content, outcome, at, lastDay } = row;
  if (outcome.kind !== "added" || !content.expiresAt) return [];
  if (new Date(content.expiresAt) <= now)
    return [problemIn(row, "ends", `${lastDay?.date ?? ""} has passed. Correct it, or take the row out.`)];
  if (comesBeforeEnd(content, at.timeZone, now.getTime())) return [];
  return [problemIn(row, "ends", "the deal would end before its days and hours come.")];
}

async function plan(tx: Db, sheetRows: SheetRow[], now: Date): Promise<ImportResult> {
  const { located, problems, newIds } = await locateRows(tx, sheetRows, now);
  const ids = intArrayParam([...new Set(located.map(({ restaurantId }) => restaurantId))]);
  const places = await tx
    .select()
    .from(restaurants)
    .where(sql`id = any(${ids})`);
  const byId = new Map(places.map((place) => [place.id, place]));
  const wanted = located.flatMap((row) => {
    const at = byId.get(row.restaurantId);
    return at ? { ...row, at, isNewRestaurant: newIds.has(at.id), content: contentOf(row, at.timeZone) } : [];
  });
  const stored = await tx
    .select()
    .from(deals)
    .where(sql`restaurant_id = any(${ids})`)
    .orderBy(deals.id);
  const rows = decideOutcomes(wanted, stored, now);
  return { rows, problems: [...problems, ...rows.flatMap((row) => endProblems(row, now))] };
}

/** All rows go in, or none. A trial gives the same result and changes nothing. */
export async function importDeals(store: Pick<Context, "db" | "clock">, rows: SheetRow[], isTrial: boolean) {
  try {
    return await writeRestaurants(store, async (tx, now) => {
      const result = await plan(tx, rows, now);
      if (isTrial || result.problems.length > 0) throw new Undone(result);
      await saveRows(tx, result.rows, now);
      return result;
    });
  } catch (error) {
    if (error instanceof Undone) return error.result;
    throw error;
  }
}
