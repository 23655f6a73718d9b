import { index, pgTable, text } from "drizzle-orm/pg-core";

import { userReference } from "./accounts";
import { instant } from "./columns";

/** Photos that no deal has taken yet. */
export const uploads = pgTable(
  "uploads",
  {
    photoKey: text().primaryKey(),
    userId: userReference().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

/** Files to delete. A transaction cannot undo a deletion, so it notes it here and the files go afterwards. */
export const fileDeletions = pgTable("file_deletions", {
  name: text().primaryKey(),
  kind: text({ enum: ["photo", "mailbox"] }).notNull(),
  dueAt: instant().notNull(),
});
