// Lists join ready-made JSON: finding and writing out each deal and its poster would be most of a page's work.
import { eq, type SQL, sql } from "drizzle-orm";

import { deals, renderedDeals, renderers } from "../db/schema";
import { digestOf, intArrayParam, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { listedDeals } from "./records";

const changes = new WeakMap<Db, { dealIds: number[]; posterIds: string[] }>();

function changesOf(tx: Db) {
  const noted = changes.get(tx) ?? { dealIds: [], posterIds: [] };
  changes.set(tx, noted);
  return noted;
}

export const noteChangedDeals = (tx: Db, dealIds: number[]) => void changesOf(tx).dealIds.push(...dealIds);

/** For a change of name, level or standing, which all of a user's deals show. */
export const noteChangedPoster = (tx: Db, userId: string) => void changesOf(tx).posterIds.push(userId);

const rendering = (isPicked: SQL) => sql`
  insert into rendered_deals (deal_id, restaurant_id, json) ${listedDeals(isPicked)}
  on conflict (deal_id) do update set json = excluded.json`;

/** Renders each deal `d` that is picked. */
export const renderDeals = (tx: Db, isPicked: SQL) => queryRows(tx, rendering(isPicked));

/** The last step of every write. */
export async function renderChanges(tx: Db) {
  const noted = changes.get(tx);
  if (!noted) return;
  const ids = sql`${intArrayParam(noted.dealIds)}
    || array(select id from deals where poster_id = any(${sql.param(noted.posterIds)}::uuid[]))`;
  // A deal and its poster can change at once. Whoever gets the lock second then reads both changes.
  await queryRows(
    tx,
    sql`select from rendered_deals where deal_id = any(${ids}) order by deal_id for update`,
  );
  await renderDeals(tx, sql`d.id = any(${ids})`);
}

/** Lets a release change a deal's fields or the levels with no migration. A missing row means that an older one ran. */
export async function renderAllIfOutdated(tx: Db) {
  const digest = digestOf(rendering(sql`true`));
  const isSameRenderer = (await tx.$count(renderers, eq(renderers.digest, digest))) > 0;
  if (isSameRenderer && (await tx.$count(renderedDeals)) === (await tx.$count(deals))) return;
  await renderDeals(tx, sql`true`);
  await tx.delete(renderers);
  await tx.insert(renderers).values({ digest });
}

/** The JSON text of a `ListedDeal` that is visible. */
export const renderedDeal = (restaurantId: SQL, dealId: SQL) =>
  sql`(select json from rendered_deals where (restaurant_id, deal_id) = (${restaurantId}, ${dealId}))`;
