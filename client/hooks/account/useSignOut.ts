import { ACCOUNT_DELETED, accountApi } from "@student-deals/shared/contracts/account";
import { useMutation } from "@tanstack/react-query";

import { signOutHere } from "@/actions/account";
import { call } from "@/api/call";
import { isClientError } from "@/api/errors";
import { sendMarks } from "@/data/outbox";
import { returnTo } from "@/services/navigation";
import { eraseDeletedAccount } from "@/stores/eraseAccount";
import { useMarkStore } from "@/stores/marks";
import { confirmFirst, showFailure, showToast } from "@/stores/overlays";
import { pluralize } from "@/utils/countText";

function leave(message: string) {
  showToast({ message });
  returnTo("/profile");
}

export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      await sendMarks();
      const unsent = useMarkStore.getState().outbox.length;
      const warning = `${pluralize(unsent, "change")} to your saves, hides or blocks couldn't be sent yet, and would be lost.`;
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
      await call(accountApi.delete).catch((error: unknown) => {
        // An earlier try, whose answer was lost, has done it.
        if (!isClientError(error) || error.code !== ACCOUNT_DELETED) throw error;
      });
      await eraseDeletedAccount();
      leave("Your account and all its data are deleted.");
    },
  });
}
