import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { syncAccount } from "@/data/outbox";
import { useViewerId } from "@/stores/account";
import { currentMarks, useMarkStore } from "@/stores/marks";

import { useKey } from "../useLiveQuery";

/** The saved, hidden and blocked ids, with the changes that are yet to be sent. */
export function useMarks() {
  const state = useMarkStore();
  return useMemo(() => currentMarks(state), [state]);
}

export const useIsSaved = (dealId: string) => useMarks().save.includes(dealId);

/** The query that sends the outbox, and keeps the account and its marks current. */
export function useAccountSync() {
  const { error, refetch } = useQuery({
    queryKey: useKey("account"),
    queryFn: ({ signal }) => syncAccount(signal),
  });
  const isSignedIn = useViewerId() !== undefined;
  const isLoaded = useMarkStore((state) => state.isLoaded);
  return { isLoading: isSignedIn && !isLoaded, error, reload: refetch };
}
