import { accountApi } from "@student-deals/shared/contracts/account";
import { useMutation } from "@tanstack/react-query";

import { call } from "@/api/call";
import { closeAccount } from "@/stores/account";
import { discardDraft } from "@/stores/draft";
import { eraseMarks, useMarks } from "@/stores/marks";
import { confirmFirst, showFailure, showToast } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";
import { eraseStash } from "@/stores/stash";
import { counted } from "@/utils/countText";

import { syncMarks } from "../marks/syncMarks";
import { returnTo } from "../navigation";

/** Leaves nothing of the account for the next person on this device. The cache follows the account by itself. */
async function eraseAccountData(): Promise<void> {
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

function leave(message: string) {
  showToast({ message });
  returnTo("/profile");
}

export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      await syncMarks();
      const unsent = useMarks.getState().marks.filter(({ syncedAt }) => syncedAt === null).length;
      const warning = `${counted(unsent, "change")} to your saves, hides or blocks couldn't be sent yet, and would be lost.`;
      if (unsent > 0 && !(await confirmFirst("Sign out now?", warning, "Sign out anyway"))) return;
      await signOutHere();
      leave("Signed out.");
    },
    onError: showFailure,
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: async () => {
      await call(accountApi.delete);
      await eraseAccountData();
      leave("Your account and all its data are deleted.");
    },
  });
}
