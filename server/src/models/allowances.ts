import type { Allowance } from "@student-deals/shared/contracts/account";
import { DAILY_LIMITS, HOLDING_LIMITS } from "@student-deals/shared/rules/limits";
import { DAY_MS } from "@student-deals/shared/rules/time";
import { type SQL, sql } from "drizzle-orm";

import { dailyUses } from "../db/schema";
import { isoTime, timeParam, onlyRow, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { RequestError } from "../errors";
import { after } from "../services/clock";
import { accountsSharingMailbox } from "./mailboxes";

type Limited = keyof typeof DAILY_LIMITS;

/** An `Allowance`: what is left of a mailbox's limit over the last 24 hours. */
export const allowanceRecord = (userId: string, kind: Limited, now: Date) => sql`(
  select json_build_object(
    'left', greatest(0, ${DAILY_LIMITS[kind]} - count(*)),
    'nextAt', case when count(*) >= ${DAILY_LIMITS[kind]}
      then ${isoTime(sql`min(u.created_at) + interval '24 hours'`)} end)
  from daily_uses u
  where u.user_id in ${accountsSharingMailbox(userId)} and u.kind = ${kind} and u.created_at > ${timeParam(after(now, -DAY_MS))})`;

export async function checkAllowance(db: Db, userId: string, kind: Limited, now: Date) {
  const statement = sql`select ${allowanceRecord(userId, kind, now)} as allowance`;
  const { nextAt } = onlyRow(await queryRows<{ allowance: Allowance }>(db, statement)).allowance;
  if (!nextAt) return;
  throw new RequestError(
    429,
    "daily_limit",
    `You've reached the limit of ${DAILY_LIMITS[kind]} ${kind} in 24 hours.`,
    {
      retryAt: new Date(nextAt),
    },
  );
}

/** Call it inside `writeAs`. A later refusal rolls the use back. */
export async function spendAllowance(tx: Db, userId: string, kind: Limited, now: Date) {
  await checkAllowance(tx, userId, kind, now);
  await tx.insert(dailyUses).values({ userId, kind, createdAt: now });
}

const HOLDINGS = { favorites: "saved deals", hides: "hidden deals", blocks: "blocked posters" };

/** Call it after adding rows: past the limit, its refusal rolls them back. */
export async function checkHolding(tx: Db, table: keyof typeof HOLDING_LIMITS, isOwn: SQL) {
  const limit = HOLDING_LIMITS[table];
  if ((await tx.$count(sql`${sql.identifier(table)}`, isOwn)) <= limit) return;
  throw new RequestError(
    409,
    `too_many_${table}`,
    `You can have at most ${limit} ${HOLDINGS[table]}. Clear some first.`,
  );
}
