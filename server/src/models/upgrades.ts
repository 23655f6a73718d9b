// Changes to stored data that need the project's own rules, and so cannot be written in a migration's SQL.
import { readPrice } from "@student-deals/shared/rules/price";
import { searchEdition } from "@student-deals/shared/rules/search/edition";
import { sql } from "drizzle-orm";

import type { Context } from "../context";
import { deals, upgrades } from "../db/schema";
import { intArrayParam } from "../db/sql";
import type { Db } from "../db/types";
import { digest } from "../utils/secrets";
import { relistAll } from "./finding/listings";
import { correctTimeZones } from "./restaurants";
import { writeExclusively } from "./transactions";
import { recount } from "./votes";

async function readPricesFromTitles(tx: Db) {
  const titled = await tx.select({ id: deals.id, title: deals.title }).from(deals);
  const priced = titled.flatMap(({ id, title }) => {
    const cents = readPrice(title);
    return cents === null ? [] : { id, cents };
  });
  const [ids, prices] = [priced.map(({ id }) => id), priced.map(({ cents }) => cents)];
  await tx.execute(sql`update deals set price_cents = priced.cents
    from unnest(${intArrayParam(ids)}, ${intArrayParam(prices)}) priced(id, cents) where deals.id = priced.id`);
}

/** Removed deals stay as they are. */
async function recountDoubtedDeals(tx: Db) {
  const doubted = await tx
    .select({ id: deals.id })
    .from(deals)
    .where(sql`gone_count > 1 and removed_by is null`);
  await recount(
    tx,
    doubted.map(({ id }) => id),
  );
}

/** Each runs once, in this order. To run one again, give it a new name. Relisting comes last, as it reads the rest. */
const UPGRADES: Record<string, (tx: Db) => Promise<void>> = {
  prices: readPricesFromTitles,
  "gone counts by mailbox": recountDoubtedDeals,
  "time zones 1": correctTimeZones,
  [`listings 2, search ${digest(searchEdition())}`]: relistAll,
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
