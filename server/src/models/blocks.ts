import type { Person, User } from "@student-deals/shared/contracts/shapes";
import { and, eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { blocks, users } from "../db/schema";
import { badInput, notFound } from "../errors";
import { checkHolding } from "./allowances";
import { isUuid } from "./ids";
import { readPageByTime } from "./paging";
import { PERSON_RECORD } from "./records";
import { writeAs } from "./transactions";

export function blockUser(context: Context, user: User, blockedId: string) {
  return writeAs(context, user, async (tx, now) => {
    if (blockedId === user.id) throw badInput("userId", "You can't block yourself.");
    if ((await tx.$count(users, eq(users.id, blockedId))) === 0) throw notFound("user");
    await tx.insert(blocks).values({ blockerId: user.id, blockedId, createdAt: now }).onConflictDoNothing();
    await checkHolding(tx, "blocks", eq(blocks.blockerId, user.id));
  });
}

export async function unblockUser({ db }: Context, user: User, blockedId: string) {
  await db.delete(blocks).where(and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, blockedId)));
}

export async function listBlocks({ db }: Context, user: User, cursor?: string) {
  const { items, nextCursor } = await readPageByTime<Person>(
    db,
    {
      item: PERSON_RECORD,
      from: sql`blocks join users on users.id = blocks.blocked_id`,
      where: sql`blocks.blocker_id = ${user.id}`,
      time: sql`blocks.created_at`,
      id: sql`users.id`,
      isId: isUuid,
    },
    cursor,
  );
  return { users: items, nextCursor };
}
