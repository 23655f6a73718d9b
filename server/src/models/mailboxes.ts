// One mailbox can have many addresses, and so many accounts. Votes, reports, limits and suspensions count it once.
import { type SQL, sql } from "drizzle-orm";

/** The ids of the accounts that share this one's mailbox, its own among them. */
export const accountsSharingMailbox = (userId: SQL | string) =>
  sql`(select same.id from users same where same.mailbox = (select one.mailbox from users one where one.id = ${userId}))`;

/** How many people stand behind a column of user ids, among the rows of `from`. */
export const countPeople = (userId: SQL, from: SQL, where: SQL) =>
  sql`(select count(distinct person.mailbox)::int from ${from} join users person on person.id = ${userId} where ${where})`;

/** For a row of `users`. The lock is held to the end of the transaction. */
export const LOCK_MAILBOX = sql`pg_advisory_xact_lock(hashtext('mailbox'), hashtext(mailbox))`;
