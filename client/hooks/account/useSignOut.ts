import { accountApi } from "@student-deals/shared/contracts/account";
import { useMutation } from "@tanstack/react-query";

import { eraseAccountData, signOutHere } from "@/actions/account";
import { call } from "@/api/call";
import { syncMarks } from "@/data/outbox";
import { returnTo } from "@/services/navigation";
import { useMarks } from "@/stores/marks";
import { confirmFirst, showFailure, showToast } from "@/stores/overlays";
import { pluralize } from "@/utils/countText";

function leave(message: string) {
  showToast({ message });
  returnTo("/profile");
}

export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      await syncMarks();
      const unsent = useMarks.getState().marks.filter(({ syncedAt }) => syncedAt === null).length;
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
      await call(accountApi.delete);
      await eraseAccountData();
      leave("Your account and all its data are deleted.");
    },
  });
}
