import { accountApi, type Session } from "@student-deals/shared/contracts/account";
import { levelFor } from "@student-deals/shared/rules/points";
import { router } from "expo-router";
import { AppState } from "react-native";

import { call } from "@/api/call";
import { openAccount, useAccount } from "@/stores/account";
import { discardDraftsExcept } from "@/stores/draft";
import { eraseAccountData } from "@/stores/eraseAccount";
import { resetSearch } from "@/stores/filters";
import { moveMarksInto, useMarkStore } from "@/stores/marks";
import { celebrate, showToast } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";

export async function signOutHere(): Promise<void> {
  // With no connection the token cannot be revoked, but its only copy is about to be erased.
  const revoked = call(accountApi.signOut).catch(() => undefined);
  await eraseAccountData();
  await revoked;
}

export function goSignIn(afterSignIn: string): void {
  usePreferences.setState({ afterSignIn });
  router.push("/sign-in");
}

export async function beginSession(session: Session): Promise<void> {
  const { id, role, displayName, email } = session.user;
  const previous = useAccount.getState().user;
  if (previous && previous.id !== id) await signOutHere();
  await discardDraftsExcept(id);
  const { signedOut } = useMarkStore.getState();
  if (signedOut && signedOut.accountId !== id) resetSearch();
  if (previous?.id !== id) moveMarksInto(id);
  openAccount(session);
  usePreferences.setState({ signInAttempt: null });
  showToast({ message: `Signed in as ${role === "restaurant" ? email : displayName}.` });
}

/** The server lets only the first device to notice a level celebrate it. */
export async function celebrateLevel(): Promise<void> {
  if (AppState.currentState === "background" || useAccount.getState().user?.role === "restaurant") return;
  const answer = await call(accountApi.celebrate).catch(() => undefined);
  const { user } = useAccount.getState();
  if (answer?.isFirst && user) celebrate(levelFor(user.points));
}
