import type { Session, SignUp } from "@student-deals/shared/contracts/account";
import { SIGN_IN_LINK } from "@student-deals/shared/rules/limits";
import { and, eq, gt } from "drizzle-orm";

import type { Context } from "../context";
import { signInLinks } from "../db/schema";
import { lockName } from "../db/sql";
import type { Db } from "../db/types";
import { RequestError } from "../errors";
import { after } from "../services/clock";
import { digest, newToken } from "../utils/secrets";
import { checkMaySignUp } from "./accounts";
import { checkClaimable } from "./claims";
import { openSession } from "./sessions";
import { write } from "./transactions";

/** In demo mode, every email signs in as this student. */
export const DEMO_STUDENT_EMAIL = "student@demo.example";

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

export async function requestLink(
  context: Context,
  email: string,
  signUp: SignUp,
): Promise<{ demoLinkToken?: string }> {
  const { db, settings, mailer, publicUrl } = context;
  if (settings.demoCampus) {
    return { demoLinkToken: await write(context, (tx, now) => addLink(tx, DEMO_STUDENT_EMAIL, {}, now)) };
  }
  const token = await write(context, async (tx, now) => {
    await checkMaySignUp(tx, settings, email, signUp);
    await checkClaimable(tx, email, signUp);
    await checkLinkLimit(tx, email, now);
    return addLink(tx, email, signUp, now);
  });
  try {
    const link = `${publicUrl}/sign-in/link?token=${token}`;
    await mailer.sendLink({ to: email, link, asRestaurant: signUp.role === "restaurant" });
  } catch (error) {
    // A mail that never left does not count towards the limit.
    await db.delete(signInLinks).where(eq(signInLinks.tokenHash, digest(token)));
    throw error;
  }
  return {};
}

export function spendLink(context: Context, token: string): Promise<Session> {
  return write(context, async (tx, now) => {
    const [link] = await tx
      .update(signInLinks)
      .set({ spent: true })
      .where(
        and(
          eq(signInLinks.tokenHash, digest(token)),
          eq(signInLinks.spent, false),
          gt(signInLinks.expiresAt, now),
        ),
      )
      .returning();
    // Not a 401, which would sign out someone who taps their link a second time.
    if (!link)
      throw new RequestError(
        400,
        "bad_link",
        "That link has expired or was already used. Ask for a new one.",
        {
          field: "token",
        },
      );
    return openSession(tx, context.settings, link.email, link.signUp, now);
  });
}
