import { statusAt } from "@student-deals/shared/rules/status";
import { eq } from "drizzle-orm";

import { deals } from "../db/schema";
import type { Db } from "../db/types";
import { relist } from "./finding/listings";

interface StoredStatus {
  removedBy: string | null;
  expiresAt: Date | string | null;
}

export const statusOf = ({ removedBy, expiresAt }: StoredStatus, now: Date) =>
  statusAt({ status: removedBy ? "removed" : "active", expiresAt }, now.getTime());

/** The only way that a locked deal's content or status changes, so that its listing cannot fall behind. */
export async function changeDeal(tx: Db, dealId: number, changes: Partial<typeof deals.$inferInsert>) {
  await tx.update(deals).set(changes).where(eq(deals.id, dealId));
  await relist(tx, [dealId]);
}
