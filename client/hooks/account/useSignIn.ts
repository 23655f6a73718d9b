import { accountApi, type Session, type SignUp } from "@student-deals/shared/contracts/account";
import { useMutation } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";

import { call } from "@/api/call";
import { openAccount, useAccount } from "@/stores/account";
import { discardDraft, useDraft } from "@/stores/draft";
import { startMove } from "@/stores/marks";
import { showToast } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";
import { useStash } from "@/stores/stash";

import { syncMarks } from "../marks/syncMarks";
import { returnTo } from "../navigation";
import { signOutHere } from "./useSignOut";

export function goSignIn(afterSignIn: string): void {
  usePreferences.setState({ afterSignIn });
  router.push("/sign-in");
}

async function beginSession(session: Session): Promise<void> {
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

const spendLink = async (token: string) =>
  beginSession(await call(accountApi.spendLink, { body: { token } }));

export const useSpendLink = () => useMutation({ mutationFn: spendLink });

export function useRequestLink() {
  return useMutation({
    mutationFn: async (body: SignUp & { email: string }) => {
      const { demoLinkToken } = await call(accountApi.requestLink, { body });
      if (demoLinkToken) await spendLink(demoLinkToken);
    },
  });
}

export function useGoogleSignIn() {
  return useMutation({
    mutationFn: async (body: SignUp & { idToken: string }) =>
      beginSession(await call(accountApi.google, { body })),
  });
}

/** Goes back to whatever asked for the sign-in. */
export function useLeaveWhen(isSignedIn: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSignedIn && isFocused) returnTo(usePreferences.getState().afterSignIn);
  }, [isSignedIn, isFocused]);
}
