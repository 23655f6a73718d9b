import { accountApi, type GivenSignUp, type Session } from "@student-deals/shared/contracts/account";
import { router } from "expo-router";
import { Platform } from "react-native";

import { call } from "@/api/call";
import { ask } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";
import { signInValuesOf, type SignInValues, signUpOf } from "@/utils/signInForm";

import { beginSession } from "./account";
import { confirmLosingUnsent } from "./confirmLosingUnsent";
import { confirmRestaurant } from "./confirmRestaurant";

/** Without `mailedAt` the sign-in screen shows the form, and with it the field for the code. */
export function keepAttempt(values: SignInValues, mailedAt: number | null = null): void {
  usePreferences.setState({ signInAttempt: { values, mailedAt } });
}

/** Tells whether the user goes on to the account that the address already has. If not, the form is filled in again. */
async function explainUnusedSignUp({ email, role }: Session["user"], signUp: GivenSignUp): Promise<boolean> {
  const kind = role === "restaurant" ? "another restaurant's account" : `a ${role} account`;
  const answer = await ask({
    title: "That email is in use",
    message: `${email} has ${kind}. ${signUp.restaurant?.name} needs an email of its own, and its details are kept.`,
    choices: [
      { answer: "other", label: "Use another email", variant: "primary" },
      { answer: "existing", label: "Sign in to that account" },
    ],
  });
  if (answer !== "existing") keepAttempt(signInValuesOf(answer ? "" : email, signUp));
  return answer === "existing";
}

/** A session that the user turns down is dropped, and its token with it. */
async function offerSession(session: Session): Promise<void> {
  const { user, unusedSignUp } = session;
  if (unusedSignUp && !(await explainUnusedSignUp(user, unusedSignUp))) return;
  if (await confirmLosingUnsent(user)) return beginSession(session);
  usePreferences.setState({ signInAttempt: null });
}

/** A typed restaurant may be one that is on the map, with the pin a block out. Null when the user backs out. */
export async function withRestaurantConfirmed(values: SignInValues): Promise<SignInValues | null> {
  if (values.role === "student") return values;
  const meant = await confirmRestaurant(values.restaurant);
  return meant && { ...values, restaurant: { ...values.restaurant, id: meant.id, name: meant.name } };
}

/** With `isHolder`, the user says that the restaurant's account is their own. */
export async function requestMail(values: SignInValues, isHolder: boolean): Promise<void> {
  const body = { ...signUpOf(values), email: values.email, isHolder, fromApp: Platform.OS !== "web" };
  const { demoLinkToken: token } = await call(accountApi.requestLink, { body });
  if (token) await offerSession(await call(accountApi.spendLink, { body: { token } }));
  else keepAttempt(values, Date.now());
}

export async function signInByCode(email: string, code: string): Promise<void> {
  await offerSession(await call(accountApi.spendLink, { body: { email, code } }));
}

export async function signInByGoogle(values: SignInValues, idToken: string): Promise<void> {
  await offerSession(await call(accountApi.google, { body: { ...signUpOf(values), idToken } }));
}

/** `again` keeps the form open for someone who is signed in to another account. */
const openForm = (again: boolean) => router.replace(again ? "/sign-in?again=1" : "/sign-in");

/** A link that was cut short has no token, and the server tells of that when it is spent. */
const inspectLink = async (token: string) =>
  token.trim() ? (await call(accountApi.inspectLink, { body: { token } })).link : null;

/** Tells whether the user is now signed in by it. It asks before the link is spent, so that a No leaves it working. */
export async function signInByLink(token: string): Promise<boolean> {
  const link = await inspectLink(token);
  if (link?.hasExpired === false && !(await confirmLosingUnsent({ id: link.userId, email: link.email })))
    return false;
  const session = await call(accountApi.spendLink, { body: { token } });
  if (session.unusedSignUp && !(await explainUnusedSignUp(session.user, session.unusedSignUp))) {
    openForm(true);
    return false;
  }
  await beginSession(session);
  return true;
}

/** The details come from the server, since the link may have been asked for on another device. */
export async function replaceLink(token: string): Promise<void> {
  const link = await inspectLink(token);
  const values = link
    ? signInValuesOf(link.email, link.signUp)
    : usePreferences.getState().signInAttempt?.values;
  if (values) keepAttempt(values);
  openForm(link !== null);
}
