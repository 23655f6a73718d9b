import { accountApi } from "@student-deals/shared/contracts/account";
import { useQuery } from "@tanstack/react-query";

import { call } from "@/api/call";
import { updateViewer, useAccount, useViewer } from "@/stores/account";
import { showToast } from "@/stores/overlays";

import { refreshDeals } from "../cache/cachedDeals";
import { refresh, useKey } from "../cache/queryClient";
import { usePages } from "../cache/usePages";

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

export const refreshProfile = () => refresh("me", "stats", "myDeals");

export const useMyDeals = () =>
  usePages(useKey("myDeals"), (cursor, signal) => call(accountApi.deals, { query: { cursor }, signal }));

export const usePointEvents = () =>
  usePages(useKey("points"), (cursor, signal) => call(accountApi.points, { query: { cursor }, signal }));

export async function renameViewer(displayName: string): Promise<void> {
  updateViewer((await call(accountApi.rename, { body: { displayName } })).user);
  refreshDeals("fewer");
  showToast({ message: "Name saved." });
}

export async function setMenuLink(restaurantId: string, menuUrl: string): Promise<void> {
  await call(accountApi.setMenu, { path: { id: restaurantId }, body: { menuUrl } });
  refreshDeals("fewer");
  showToast({ message: "Menu link saved." });
}
