// Decides what each row does to the deals that are stored.
import { EVERY_DAY } from "@student-deals/shared/rules/hours";
import { type Schedule, windowsOf } from "@student-deals/shared/rules/schedule";
import { nameKey } from "@student-deals/shared/rules/text";

import type { SheetContent } from "../../db/schema";
import { statusOf } from "../dealState";
import type { DealRow } from "../transactions";

interface WantedDeal {
  restaurantId: number;
  content: SheetContent;
}

/** `repeated` is a copy of a row above, and `posted` is a deal that someone has posted in the app. */
export type Outcome =
  | { kind: "added" | "unchanged" | "repeated" | "posted" | "gone" }
  | { kind: "updated"; dealId: number; changes: Partial<SheetContent> };

const identityOf = (restaurantId: number, title: string) => `${restaurantId} ${nameKey(title)}`;
const detailsOf = (content: SheetContent) => JSON.stringify({ ...content, title: undefined });
const daysOf = (schedule: Schedule) =>
  schedule.hours ? windowsOf(schedule).flatMap(({ days }) => days) : EVERY_DAY;
const sharesDay = (a: Schedule, b: Schedule) => daysOf(a).some((day) => daysOf(b).includes(day));

/** The closest likeness first, so that a row keeps its own deal when several at a restaurant share a title. */
const LIKENESSES: ((a: SheetContent, b: SheetContent) => boolean)[] = [
  (a, b) => detailsOf(a) === detailsOf(b),
  sharesDay,
  () => true,
];

/** Only what changed in the sheet is written, so that a moderator's corrections stay. */
function outcomeWith({ id, removedBy, sheetContent }: DealRow, content: SheetContent): Outcome {
  if (removedBy) return { kind: "gone" };
  const differs = (...fields: (keyof SheetContent)[]) =>
    fields.some((field) => JSON.stringify(content[field]) !== JSON.stringify(sheetContent?.[field]));
  const { title, description, priceCents, category, alsoCategory, hours, moreHours, expiresAt, sourceUrl } =
    content;
  const changes = {
    ...(differs("title") && { title }),
    ...(differs("description") && { description }),
    ...(differs("priceCents") && { priceCents }),
    ...(differs("category", "alsoCategory") && { category, alsoCategory }),
    ...(differs("hours", "moreHours") && { hours, moreHours }),
    ...(differs("expiresAt") && { expiresAt }),
    ...(differs("sourceUrl") && { sourceUrl }),
  };
  return Object.keys(changes).length > 0 ? { kind: "updated", dealId: id, changes } : { kind: "unchanged" };
}

/** A deal is known by its restaurant and title. The rest of a row can be corrected and imported again. */
export function decideOutcomes<Wanted extends WantedDeal>(wanted: Wanted[], stored: DealRow[], now: Date) {
  const unclaimed = new Map<string, DealRow[]>();
  for (const deal of stored) {
    const identity = identityOf(deal.restaurantId, (deal.sheetContent ?? deal).title);
    unclaimed.set(identity, [...(unclaimed.get(identity) ?? []), deal]);
  }

  const seen = new Set<string>();
  const rows = wanted.map((row) => {
    const identity = identityOf(row.restaurantId, row.content.title);
    const copy = `${identity} ${detailsOf(row.content)}`;
    const outcome = { kind: seen.has(copy) ? "repeated" : "added" } as Outcome;
    seen.add(copy);
    return { ...row, outcome, alike: unclaimed.get(identity) ?? [] };
  });
  const undecided = () => rows.filter(({ outcome }) => outcome.kind === "added");

  for (const isAlike of LIKENESSES) {
    for (const row of undecided()) {
      const at = row.alike.findIndex(
        ({ sheetContent }) => sheetContent && isAlike(sheetContent, row.content),
      );
      const [deal] = at < 0 ? [] : row.alike.splice(at, 1);
      if (deal) row.outcome = outcomeWith(deal, row.content);
    }
  }
  for (const row of undecided()) {
    const statuses = row.alike
      .filter((deal) => !deal.sheetContent && sharesDay(deal, row.content))
      .map((deal) => statusOf(deal, now));
    if (statuses.includes("active")) row.outcome = { kind: "posted" };
    else if (statuses.includes("removed")) row.outcome = { kind: "gone" };
  }
  return rows;
}
