import type { accountApi, SignUp } from "@student-deals/shared/contracts/account";
import type { ResponseOf } from "@student-deals/shared/contracts/endpoint";
import type { User } from "@student-deals/shared/contracts/shapes";
import { eq, type SQL, sql } from "drizzle-orm";

import type { Settings } from "../config";
import type { Context } from "../context";
import {
  deals,
  deletedSessions,
  reports,
  restaurants,
  sessions,
  signInLinks,
  uploads,
  users,
  votes,
} from "../db/schema";
import { isoTime, lockName, queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { sessionEnded } from "../errors";
import { mailboxOf } from "../services/mail/mailer";
import { inventDisplayName } from "../utils/displayNames";
import { allowanceRecord } from "./allowances";
import { deleteDueFiles, scheduleDeletion } from "./fileDeletions";
import { claimRestaurant } from "./restaurants";
import { writeExclusively, writeAs } from "./transactions";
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

/** `signUp` counts only when the account is new. */
export async function findOrAddUser(
  tx: Db,
  settings: Settings,
  email: string,
  signUp: SignUp,
  now: Date,
): Promise<User> {
  await lockName(tx, "email", email);
  const { role = "student", restaurant } = signUp;
  const [added] = await tx
    .insert(users)
    .values({ email, role, displayName: inventDisplayName(), createdAt: now })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (added && role === "restaurant" && restaurant) await claimRestaurant(tx, added.id, restaurant, now);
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
  const [stats] = await queryRows<ResponseOf<typeof accountApi.stats>>(
    db,
    sql`select votes_cast as "votesCast",
        (select count(*)::int from deals where poster_id = users.id) as "dealsPosted",
        (select count(*)::int from deals join votes on votes.deal_id = deals.id
          where deals.poster_id = users.id and votes.kind = 'still') as "confirmationsReceived",
        ${allowanceRecord(user.id, "posts", now)} as posts, ${allowanceRecord(user.id, "votes", now)} as votes
      from users where id = ${user.id}`,
  );
  if (!stats) throw sessionEnded();
  return stats;
}

export async function deleteAccount(context: Context, { id, email }: User) {
  await writeExclusively(context, async (tx, now) => {
    const posted = await tx
      .delete(deals)
      .where(eq(deals.posterId, id))
      .returning({ photoKey: deals.photoKey });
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
    await tx
      .update(restaurants)
      .set({ ownerId: null, ownerAddress: null, menuUrl: null })
      .where(eq(restaurants.ownerId, id));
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
  });
  await deleteDueFiles(context);
}
