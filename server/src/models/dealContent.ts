// What a poster writes, on its way into the columns of `deals`.
import type { DealContent } from "@student-deals/shared/contracts/deals";
import { readPrice } from "@student-deals/shared/rules/price";
import { comesBeforeEnd, toSchedule, windowsOf } from "@student-deals/shared/rules/schedule";

import { badInput } from "../errors";
import type { DealRow } from "./transactions";

const LAST_YEAR = 9999;

export type StoredContent = Pick<DealRow, keyof DealContent>;

/** Fills in what was left out, and gives each meaning one form. */
export function toStoredContent(
  given: Omit<DealContent, "photoKey"> & Pick<DealRow, "photoKey">,
): StoredContent {
  const { title, category, alsoCategory = null, hours = null, moreHours } = given;
  return {
    photoKey: given.photoKey,
    title,
    description: given.description || null,
    priceCents: given.priceCents === undefined ? readPrice(title) : given.priceCents,
    category,
    alsoCategory: alsoCategory === category ? null : alsoCategory,
    ...toSchedule(windowsOf({ hours, moreHours })),
    expiresAt: given.expiresAt ? new Date(given.expiresAt) : null,
  };
}

export function applyEdit(stored: StoredContent, edit: Partial<DealContent>): StoredContent {
  const wasPriceCorrected = stored.priceCents !== readPrice(stored.title);
  return toStoredContent({
    ...stored,
    expiresAt: stored.expiresAt?.toISOString(),
    // A price that was read from the title follows the title.
    priceCents: edit.title === undefined || wasPriceCorrected ? stored.priceCents : undefined,
    // No hours means always on, so the other windows go too.
    moreHours: edit.hours === null ? [] : stored.moreHours,
    ...edit,
  });
}

export const changedFields = (before: StoredContent, after: StoredContent) =>
  (Object.keys(after) as (keyof StoredContent)[]).filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );

export function checkExpiry({ expiresAt }: StoredContent, now: Date) {
  if (!expiresAt) return;
  if (expiresAt <= now) throw badInput("expiresAt", "The end time has already passed.");
  if (expiresAt.getUTCFullYear() > LAST_YEAR) throw badInput("expiresAt", "The end time is too far away.");
}

/** A deal that has already ended can still be corrected. */
export function checkHours(content: StoredContent, timeZone: string, now: Date) {
  if (content.expiresAt && content.expiresAt > now && !comesBeforeEnd(content, timeZone, now.getTime()))
    throw badInput("hours", "The deal would end before its hours come. Change the hours or the end.");
}
