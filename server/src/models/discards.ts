import { inArray, lte } from "drizzle-orm";

import type { Context } from "../context";
import { discards } from "../db/schema";
import type { Db } from "../db/types";

type Kind = typeof discards.$inferSelect.kind;

const BATCH = 200;

/** Notes files for `deleteDiscarded`, so that they go even if the server dies right after the commit. */
export async function discard(tx: Db, kind: Kind, names: string[], dueAt: Date) {
  for (let start = 0; start < names.length; start += BATCH) {
    const rows = names.slice(start, start + BATCH).map((name) => ({ kind, name, dueAt }));
    await tx.insert(discards).values(rows).onConflictDoNothing();
  }
}

/** Never throws: the action that discarded the files has succeeded, and the next sweep tries again. */
export async function deleteDiscarded({ db, clock, photos, mailer, log }: Context) {
  try {
    for (;;) {
      const due = await db.select().from(discards).where(lte(discards.dueAt, clock.now())).limit(BATCH);
      if (due.length === 0) return;
      await Promise.all(
        due.map(({ kind, name }) => (kind === "photo" ? photos.remove(name) : mailer.emptyMailbox(name))),
      );
      await db.delete(discards).where(
        inArray(
          discards.name,
          due.map(({ name }) => name),
        ),
      );
    }
  } catch (err) {
    log.error({ err }, "could not delete discarded files");
  }
}
