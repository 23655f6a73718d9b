import { accountApi, type Session } from "@student-deals/shared/contracts/account";
import { router } from "expo-router";

import { call } from "@/api/call";
import { syncMarks } from "@/data/outbox";
import { closeAccount, openAccount, useAccount } from "@/stores/account";
import { discardDraft, useDraft } from "@/stores/draft";
import { eraseMarks, startMove } from "@/stores/marks";
import { showToast } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";
import { eraseStash, useStash } from "@/stores/stash";

/** Leaves nothing of the account for the next person on this device. The cache follows the account by itself. */
export async function eraseAccountData(): Promise<void> {
  eraseMarks();
  eraseStash();
  closeAccount();
  usePreferences.setState({ noticeTimes: {}, afterSignIn: "/" });
  await discardDraft();
}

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
  const { id, displayName } = session.user;
  const previous = useAccount.getState().user;
  if (previous && previous.id !== id) await signOutHere();
  if (useDraft.getState().draft?.ownerId !== id) await discardDraft();
  if (previous?.id !== id) {
    // Favorites left behind by another account's refused token are not this one's to take.
    const saved = useStash.getState().saved.filter(({ ownerId }) => ownerId === null || ownerId === id);
    useStash.setState({ saved });
    const savedAsGuest = saved.filter(({ ownerId }) => ownerId === null);
    startMove(id, savedAsGuest.map(({ deal }) => deal.id).reverse());
  }
  openAccount(session);
  void syncMarks();
  showToast({ message: `Signed in as ${displayName}.` });
}
