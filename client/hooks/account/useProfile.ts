import { accountApi } from "@student-deals/shared/contracts/account";
import { useQuery } from "@tanstack/react-query";

import { call } from "@/api/call";
import { useKey } from "@/data/queryClient";
import { updateViewer, useAccount, useViewer } from "@/stores/account";

import { usePages } from "../usePages";

/** Keeps the stored user in step with the server: points earned elsewhere, a suspension, a new role. */
export function useViewerSync(): void {
  useQuery({
    queryKey: useKey("me"),
    queryFn: async ({ signal }) => {
      const before = useAccount.getState().user;
      const { user } = await call(accountApi.read, { signal });
      // A vote that was answered meanwhile knows the balance better.
      if (useAccount.getState().user === before) updateViewer(user);
      return user.id;
    },
    enabled: useViewer() !== null,
  });
}

export const useMyStats = () =>
  useQuery({ queryKey: useKey("stats"), queryFn: ({ signal }) => call(accountApi.stats, { signal }) });

export const useMyDeals = () =>
  usePages(useKey("myDeals"), (cursor, signal) => call(accountApi.deals, { query: { cursor }, signal }));

export const usePointEvents = () =>
  usePages(useKey("points"), (cursor, signal) => call(accountApi.points, { query: { cursor }, signal }));
