import { and, inArray, lte, sql } from "drizzle-orm";

import type { Context } from "../context";
import { fileDeletions } from "../db/schema";
import { inBatches } from "../db/sql";
import type { Db } from "../db/types";

type Kind = typeof fileDeletions.$inferSelect.kind;

const BATCH = 200;
/** A photo waits for as long as an open report shows it. */
const NOT_REPORTED = sql`not exists (
  select from reports where reported_deal is not null and reported_deal ->> 'photoKey' = file_deletions.name)`;

/** Notes files for `deleteDueFiles`, so that they go even if the server dies right after the commit. */
export async function scheduleDeletion(tx: Db, kind: Kind, given: (string | null)[], dueAt: Date) {
  const names = given.filter((name) => name !== null);
  const rows = names.map((name) => ({ kind, name, dueAt }));
  await inBatches(rows, (batch) => tx.insert(fileDeletions).values(batch).onConflictDoNothing());
}

/** Never throws: the action that gave up the files has succeeded, and the next sweep tries again. */
export async function deleteDueFiles({ db, clock, photos, mailer, log }: Context) {
  try {
    for (;;) {
      const due = await db
        .select()
        .from(fileDeletions)
        .where(and(lte(fileDeletions.dueAt, clock.now()), NOT_REPORTED))
        .limit(BATCH);
      if (due.length === 0) return;
      await Promise.all(
        due.map(({ kind, name }) => (kind === "photo" ? photos.remove(name) : mailer.emptyMailbox(name))),
      );
      await db.delete(fileDeletions).where(
        inArray(
          fileDeletions.name,
          due.map(({ name }) => name),
        ),
      );
    }
  } catch (err) {
    log.error({ err }, "could not delete files that were due");
  }
}
