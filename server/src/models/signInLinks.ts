import type { accountApi, Session, SignUp } from "@student-deals/shared/contracts/account";
import type { BodyOf } from "@student-deals/shared/contracts/endpoint";
import { SIGN_IN_CODE, SIGN_IN_LINK } from "@student-deals/shared/rules/limits";
import { and, eq, gt, isNotNull, lt, lte, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context";
import { signInLinks, users } from "../db/schema";
import { lockName } from "../db/sql";
import type { Db } from "../db/types";
import { RequestError } from "../errors";
import { after } from "../services/clock";
import { keyedHash } from "../services/keyedHash";
import { digest, newToken, randomDigits } from "../utils/secrets";
import { checkMaySignUp } from "./accounts";
import { checkUnclaimed, findClaimed } from "./claims";
import { openSession } from "./sessions";
import { write } from "./transactions";

/** In demo mode, every email signs in as this student. */
export const DEMO_STUDENT_EMAIL = "student@demo.example";

type LinkRequest = BodyOf<typeof accountApi.requestLink>;

const hasToken = (token: string) => eq(signInLinks.tokenHash, digest(token));
const isUsable = (now: Date) => and(eq(signInLinks.spent, false), gt(signInLinks.expiresAt, now));

async function addLink(tx: Db, email: string, signUp: SignUp, now: Date) {
  const token = newToken();
  const expiresAt = after(now, SIGN_IN_LINK.lifetimeMs);
  await tx.insert(signInLinks).values({ tokenHash: digest(token), email, signUp, expiresAt });
  return token;
}

async function checkLinkLimit(tx: Db, email: string, now: Date) {
  await lockName(tx, "email", email);
  const recent = await tx
    .select({ expiresAt: signInLinks.expiresAt })
    .from(signInLinks)
    .where(and(eq(signInLinks.email, email), gt(signInLinks.expiresAt, now)))
    .orderBy(signInLinks.expiresAt);
  if (recent.length < SIGN_IN_LINK.perLifetime) return;
  throw new RequestError(
    429,
    "too_many_links",
    "We've already sent several links. Check your inbox and spam folder.",
    {
      retryAt: recent[0]?.expiresAt,
    },
  );
}

const hashCode = ({ settings }: Context, email: string, code: string) =>
  keyedHash(settings.dataDir, `${code} ${email}`);

export async function requestLink(
  context: Context,
  { email, fromApp, isHolder }: LinkRequest,
  signUp: SignUp,
): Promise<{ demoLinkToken?: string }> {
  const { db, settings, mailer, publicUrl } = context;
  if (settings.demoCampus) {
    return { demoLinkToken: await write(context, (tx, now) => addLink(tx, DEMO_STUDENT_EMAIL, {}, now)) };
  }
  const code = randomDigits(SIGN_IN_CODE.digits);
  const codeHash = await hashCode(context, email, code);
  const token = await write(context, async (tx, now) => {
    await checkMaySignUp(tx, settings, email, signUp);
    const restaurantId = await findClaimed(tx, signUp);
    if (restaurantId && !signUp.dispute && !isHolder) await checkUnclaimed(tx, restaurantId);
    await checkLinkLimit(tx, email, now);
    return addLink(tx, email, signUp, now);
  });
  try {
    const link = `${publicUrl}/sign-in/link?token=${token}${fromApp ? "&from=app" : ""}`;
    await mailer.sendLink({ to: email, link, code, asRestaurant: signUp.role === "restaurant" });
  } catch (error) {
    // A mail that never left does not count towards the limit.
    await db.delete(signInLinks).where(hasToken(token));
    throw error;
  }
  // Only now, or every mail that fails would give free guesses while it is being sent.
  await db.update(signInLinks).set({ codeHash }).where(hasToken(token));
  return {};
}

export async function inspectLink({ db, clock }: Context, token: string) {
  const { email, signUp, expiresAt, spent } = signInLinks;
  const [link] = await db
    .select({ email, signUp, userId: users.id, hasExpired: sql<boolean>`${lte(expiresAt, clock.now())}` })
    .from(signInLinks)
    .leftJoin(users, eq(users.email, email))
    .where(and(hasToken(token), eq(spent, false)));
  return { link: link ?? null };
}

/** The caller holds the address's lock, so that a link and a code take their locks in one order. */
async function spend(tx: Db, { settings }: Context, which: SQL | undefined, now: Date) {
  const [link] = await tx
    .update(signInLinks)
    .set({ spent: true })
    .where(and(which, isUsable(now)))
    .returning();
  return link && openSession(tx, settings, link.email, link.signUp, now);
}

// No refusal here is a 401, which would sign out someone who taps their link a second time.
export function spendLink(context: Context, token: string): Promise<Session> {
  return write(context, async (tx, now) => {
    const [link] = await tx.select({ email: signInLinks.email }).from(signInLinks).where(hasToken(token));
    if (link) await lockName(tx, "email", link.email);
    const session = await spend(tx, context, hasToken(token), now);
    if (session) return session;
    const message = "That link has expired or was already used. Ask for a new one.";
    throw new RequestError(400, "bad_link", message, { field: "token" });
  });
}

/**
 * A wrong try counts against every code that the address has, so none is tried more than five times. The links stay,
 * or anyone could keep a person from signing in.
 */
export async function spendCode(context: Context, email: string, code: string): Promise<Session> {
  const { codeHash, wrongCodes } = signInLinks;
  const isRight = eq(codeHash, await hashCode(context, email, code));
  const mayBeTried = and(
    eq(signInLinks.email, email),
    isNotNull(codeHash),
    lt(wrongCodes, SIGN_IN_CODE.wrongTries),
  );
  const { session, hasTriesLeft } = await write(context, async (tx, now) => {
    await lockName(tx, "email", email);
    const opened = await spend(tx, context, and(mayBeTried, isRight), now);
    if (opened) return { session: opened };
    const tried = await tx
      .update(signInLinks)
      .set({ wrongCodes: sql`${wrongCodes} + 1` })
      .where(and(mayBeTried, isUsable(now)))
      .returning({ wrongCodes });
    return { hasTriesLeft: tried.some((link) => link.wrongCodes < SIGN_IN_CODE.wrongTries) };
  });
  if (session) return session;
  // Thrown outside the transaction, which would otherwise forget the try.
  const [reason, message] = hasTriesLeft
    ? ["wrong_code", "That code isn't right. Check it against the newest mail."]
    : ["bad_code", "That code has expired, was used, or had too many wrong tries. Ask for a new one."];
  throw new RequestError(400, reason, message, { field: "code" });
}
