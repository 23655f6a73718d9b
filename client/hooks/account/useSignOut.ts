import { ACCOUNT_DELETED, accountApi } from "@student-deals/shared/contracts/account";
import { useMutation } from "@tanstack/react-query";

import { signOutHere } from "@/actions/account";
import { confirmLosingUnsent } from "@/actions/confirmLosingUnsent";
import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { returnTo } from "@/services/navigation";
import { eraseDeletedAccount } from "@/stores/eraseAccount";
import { showFailure, showToast } from "@/stores/overlays";

function leave(message: string) {
  showToast({ message });
  returnTo("/profile");
}

export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      if (!(await confirmLosingUnsent(null))) return;
      await signOutHere();
      leave("Signed out.");
    },
    onError: showFailure,
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: async () => {
      await call(accountApi.delete).catch((error: unknown) => {
        // An earlier try, whose answer was lost, has done it.
        if (!isClientError(error) || error.code !== ACCOUNT_DELETED) throw error;
      });
      await eraseDeletedAccount();
      leave("Your account and all its data are deleted.");
    },
  });
}
