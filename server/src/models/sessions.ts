import type { Session, SignUp } from "@student-deals/shared/contracts/account";
import { SESSION_LIFETIME_MS } from "@student-deals/shared/rules/limits";
import { eq, sql } from "drizzle-orm";

import type { Settings } from "../config";
import type { Context } from "../context";
import { deletedSessions, sessions } from "../db/schema";
import { timeParam } from "../db/sql";
import type { Db } from "../db/types";
import { accountDeleted, sessionEnded } from "../errors";
import { after } from "../services/clock";
import { digest, newToken } from "../utils/secrets";
import { findOrAddUser, findUser } from "./accounts";
import { hasClaimed } from "./claims";
import { write } from "./transactions";

export async function openSession(
  tx: Db,
  settings: Settings,
  email: string,
  signUp: SignUp,
  now: Date,
): Promise<Session> {
  const user = await findOrAddUser(tx, settings, email, signUp, now);
  const token = newToken();
  await tx
    .insert(sessions)
    .values({ tokenHash: digest(token), userId: user.id, expiresAt: after(now, SESSION_LIFETIME_MS) });
  const isUnused = signUp.restaurant && !(await hasClaimed(tx, user.id, signUp));
  return { token, user, ...(isUnused && { unusedSignUp: signUp }) };
}

/** For an email address whose owner is already proven. */
export function signInVerified(context: Context, email: string, signUp: SignUp = {}): Promise<Session> {
  return write(context, (tx, now) => openSession(tx, context.settings, email, signUp, now));
}

export async function findSessionUser({ db, settings, clock }: Context, token: string) {
  const user = await findUser(
    db,
    settings,
    sql`users.id = (select user_id from sessions
      where token_hash = ${digest(token)} and expires_at > ${timeParam(clock.now())})`,
  );
  if (user) return user;
  const wasDeleted = (await db.$count(deletedSessions, eq(deletedSessions.tokenHash, digest(token)))) > 0;
  throw wasDeleted ? accountDeleted() : sessionEnded();
}

export async function closeSession({ db }: Context, token: string) {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}
