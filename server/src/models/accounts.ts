import type { accountApi, SignUp } from "@student-deals/shared/contracts/account";
import type { ResponseOf } from "@student-deals/shared/contracts/endpoint";
import type { User } from "@student-deals/shared/contracts/shapes";
import { eq, type SQL, sql } from "drizzle-orm";

import type { Settings } from "../config";
import type { Context } from "../context";
import {
  changes,
  deals,
  deletedSessions,
  reports,
  sessions,
  signInLinks,
  uploads,
  users,
  votes,
} from "../db/schema";
import { isoTime, lockName, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { RequestError, sessionEnded } from "../errors";
import { mailboxOf } from "../services/mail/mailer";
import { inventDisplayName } from "../utils/displayNames";
import { allowanceRecord } from "./allowances";
import { claimRestaurant, disown } from "./claims";
import { deleteDueFiles, scheduleDeletion } from "./fileDeletions";
import { countPeople } from "./mailboxes";
import { stopSuggestingIfNoDeals } from "./restaurants";
import { inheritSuspension, rememberSuspension } from "./suspensions";
import { lockDeals, writeAs } from "./transactions";
import { recount } from "./votes";

/** The user whose row of `users` meets the condition. The settings decide who moderates, each time. */
export async function findUser(db: Db, { moderatorEmails }: Settings, condition: SQL) {
  const [user] = await queryRows<User>(
    db,
    sql`select users.id, role, display_name as "displayName", email, points, suspended_at is not null as suspended,
        (select id::text from restaurants where owner_id = users.id) as "restaurantId",
        ${isoTime(sql`users.created_at`)} as "createdAt"
      from users where ${condition}`,
  );
  if (user && moderatorEmails.includes(user.email)) user.role = "moderator";
  return user;
}

/** An operator may keep new student accounts to the school's domains and their subdomains. */
export async function checkMaySignUp(db: Db, settings: Settings, email: string, { role }: SignUp) {
  const { studentEmailDomains: domains, moderatorEmails, demoCampus } = settings;
  if (domains.length === 0 || demoCampus || role === "restaurant" || moderatorEmails.includes(email)) return;
  if (domains.some((domain) => email.endsWith(`@${domain}`) || email.endsWith(`.${domain}`))) return;
  if ((await db.$count(users, eq(users.email, email))) > 0) return;
  const message = `Students sign up here with their school address, at ${domains.join(" or ")}.`;
  throw new RequestError(403, "not_school_email", message, { field: "email" });
}

/** `signUp` counts only when the account is new. */
export async function findOrAddUser(
  tx: Db,
  settings: Settings,
  email: string,
  signUp: SignUp,
  now: Date,
): Promise<User> {
  await lockName(tx, "email", email);
  await checkMaySignUp(tx, settings, email, signUp);
  const { role = "student" } = signUp;
  const [added] = await tx
    .insert(users)
    .values({ email, role, displayName: inventDisplayName(), createdAt: now })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (added) {
    await inheritSuspension(tx, settings, added.id, now);
    if (role === "restaurant") await claimRestaurant(tx, added.id, signUp, now);
  }
  const user = await findUser(tx, settings, eq(users.email, email));
  if (!user) throw sessionEnded();
  return user;
}

export function renameUser(context: Context, user: User, displayName: string) {
  return writeAs(context, user, async (tx) => {
    await tx.update(users).set({ displayName }).where(eq(users.id, user.id));
    return { user: { ...user, displayName } };
  });
}

export async function readStats({ db, clock }: Context, user: User) {
  const now = clock.now();
  const confirmers = countPeople(sql`votes.user_id`, sql`votes`, sql`deal_id = deals.id and kind = 'still'`);
  const [stats] = await queryRows<ResponseOf<typeof accountApi.stats>>(
    db,
    sql`select votes_cast as "votesCast",
        (select count(*)::int from deals where poster_id = users.id) as "dealsPosted",
        (select coalesce(sum(${confirmers}), 0)::int from deals where poster_id = users.id) as "confirmationsReceived",
        ${allowanceRecord(user.id, "posts", now)} as posts, ${allowanceRecord(user.id, "votes", now)} as votes
      from users where id = ${user.id}`,
  );
  if (!stats) throw sessionEnded();
  return stats;
}

/** It locks the user, their deals, and the deals whose gone count they are part of. All other writes go on. */
export async function deleteAccount(context: Context, user: User) {
  const { id, email } = user;
  await writeAs(context, user, async (tx, now) => {
    await lockDeals(
      tx,
      sql`id in (select id from deals where poster_id = ${id}
        union all select deal_id from votes where user_id = ${id} and counted)`,
    );
    // From here on no session, block or report can be added that names the user.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, id)).for("update");
    await rememberSuspension(tx, context.settings, id, now);
    const posted = await tx
      .delete(deals)
      .where(eq(deals.posterId, id))
      .returning({ photoKey: deals.photoKey, restaurantId: deals.restaurantId });
    const unused = await tx.delete(uploads).where(eq(uploads.userId, id)).returning();
    await scheduleDeletion(
      tx,
      "photo",
      [...posted, ...unused].map(({ photoKey }) => photoKey),
      now,
    );
    await scheduleDeletion(tx, "mailbox", [mailboxOf(email)], now);

    const cast = await tx.delete(votes).where(eq(votes.userId, id)).returning();
    await recount(
      tx,
      cast.filter(({ counted }) => counted).map(({ dealId }) => dealId),
    );

    await tx.update(reports).set({ reporterId: null, note: null }).where(eq(reports.reporterId, id));
    await disown(tx, id);
    await stopSuggestingIfNoDeals(
      tx,
      posted.map(({ restaurantId }) => restaurantId),
    );
    await tx.delete(signInLinks).where(eq(signInLinks.email, email));
    await tx
      .insert(deletedSessions)
      .select(
        tx
          .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt })
          .from(sessions)
          .where(eq(sessions.userId, id)),
      );
    // The rest of the user's rows follow by cascade.
    await tx.delete(users).where(eq(users.id, id));
    // Last, since the cascade logs changes too.
    await tx.delete(changes).where(eq(changes.personId, id));
  });
  await deleteDueFiles(context);
}
