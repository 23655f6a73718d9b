// A prepared statement keeps its plan in the connection's memory, and the filters combine into thousands of statements.
import { hash } from "node:crypto";

import type pg from "pg";

/** Until then a statement is planned each time, so that rare ones take no room. */
const USES_TO_PREPARE = 3;
/** A plan's size follows its text's. This is about 30 lists. */
export const PREPARED_CHARACTERS = 150_000;

const connections = new WeakMap<pg.PoolClient, { uses: Map<string, number>; characters: number }>();

export function queryPrepared(client: pg.PoolClient, text: string, values: unknown[]) {
  const held = connections.get(client) ?? { uses: new Map<string, number>(), characters: 0 };
  connections.set(client, held);
  const name = hash("sha1", text);
  const uses = (held.uses.get(name) ?? 0) + 1;
  held.uses.set(name, uses);
  if (uses === USES_TO_PREPARE) held.characters += text.length;
  return client.query({ name: uses >= USES_TO_PREPARE ? name : undefined, text, values });
}

/** pg cannot drop a prepared statement, so a full connection is replaced. The next prepares what is common by then. */
export const isFullOfPlans = (client: pg.PoolClient) =>
  (connections.get(client)?.characters ?? 0) > PREPARED_CHARACTERS;
