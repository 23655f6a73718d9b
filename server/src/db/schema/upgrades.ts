import { pgTable, text } from "drizzle-orm/pg-core";

/** The data upgrades that have run. */
export const upgrades = pgTable("upgrades", { name: text().primaryKey() });
