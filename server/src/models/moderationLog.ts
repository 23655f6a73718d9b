import type { LogEntry } from "@student-deals/shared/contracts/moderation";
import type { User } from "@student-deals/shared/contracts/shapes";
import { type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { moderationLog } from "../db/schema";
import { isoTime } from "../db/sql";
import type { Db } from "../db/types";
import { readPageByTime } from "./paging";
import { PERSON_RECORD } from "./records";

type Entry = typeof moderationLog.$inferInsert;

export async function logAction(
  tx: Db,
  moderator: User,
  action: Entry["action"],
  subjects: Pick<Entry, "dealId" | "restaurantId" | "userId">,
  now: Date,
) {
  await tx.insert(moderationLog).values({ ...subjects, moderatorId: moderator.id, action, createdAt: now });
}

const personWithId = (id: SQL) => sql`(select ${PERSON_RECORD} from users where users.id = ${id})`;

export async function listLog({ db }: Context, cursor?: string) {
  const { items, nextCursor } = await readPageByTime<LogEntry>(
    db,
    {
      item: sql`json_build_object(
        'id', log.id::text, 'action', action, 'createdAt', ${isoTime(sql`log.created_at`)},
        'moderator', ${personWithId(sql`moderator_id`)}, 'user', ${personWithId(sql`user_id`)},
        'claimantEmail', (
          select email from users where id = log.user_id and action in ('confirmClaim', 'releaseClaim')),
        'deal', (select json_build_object('id', id::text, 'title', title) from deals where id = log.deal_id),
        'restaurant', (
          select json_build_object('id', id::text, 'name', name) from restaurants where id = log.restaurant_id))`,
      from: sql`moderation_log log`,
      where: sql`true`,
      time: sql`log.created_at`,
      id: sql`log.id`,
    },
    cursor,
  );
  return { entries: items, nextCursor };
}
