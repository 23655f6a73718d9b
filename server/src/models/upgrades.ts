// Changes to stored data that need the project's own rules, and so cannot be written in a migration's SQL.
import { searchEdition } from "@student-deals/shared/rules/search/edition";
import { sql } from "drizzle-orm";

import type { Context } from "../context";
import { upgrades } from "../db/schema";
import type { Db } from "../db/types";
import { digest } from "../utils/secrets";
import { relistAll } from "./finding/listings";
import { writeExclusively } from "./transactions";

/** Each runs once, in this order. To run one again, give it a new name. Relisting comes last, as it reads the rest. */
const UPGRADES: Record<string, (tx: Db) => Promise<void>> = {
  [`listings 1, search ${digest(searchEdition())}`]: relistAll,
};

/** All or nothing, before the server listens. */
export async function runUpgrades(context: Pick<Context, "db" | "clock">) {
  const ran = await writeExclusively(context, async (tx) => {
    const done = new Set((await tx.select().from(upgrades)).map(({ name }) => name));
    const pending = Object.entries(UPGRADES).filter(([name]) => !done.has(name));
    for (const [name, upgrade] of pending) {
      await upgrade(tx);
      await tx.insert(upgrades).values({ name });
    }
    return pending.length > 0;
  });
  // Until rewritten rows are vacuumed, they cannot be read from their indexes alone.
  if (ran) await context.db.execute(sql`vacuum analyze listings, deals, restaurants`);
}
