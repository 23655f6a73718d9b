import { sql } from "drizzle-orm";
import { doublePrecision, index, integer, pgTable, uuid } from "drizzle-orm/pg-core";

import { instant, xid8 } from "./columns";

/**
 * What was written lately, so that a poll can tell whether its answer may have changed. Triggers add a row for
 * each change to a listing, restaurant, deal, user, hide or block. A row that names nothing stands for any change.
 */
export const changes = pgTable(
  "changes",
  {
    transactionId: xid8()
      .notNull()
      .default(sql`pg_current_xact_id()`),
    /** Where the listing, restaurant or deal is. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Set when the deal's own row changed, as a vote changes it. */
    dealId: integer(),
    wasConfirmedAt: instant(),
    /** The user or device whose account, hides or blocks changed. */
    personId: uuid(),
  },
  (t) => [index().on(t.transactionId)],
);
